import {
  analyzeSignal,
  createNoise,
  createSawtooth,
  getMaxCentsError,
  listNotes,
  mixSignals,
} from "@test/support/tuner-signals";

const FREQUENCIES_HZ = { E2: 82.41, A2: 110, D3: 146.83, G3: 196, B3: 246.94, E4: 329.63 };

/** A string that decays by 9 dB a second until `endTimeS`. */
function createPluck(frequencyHz, startTimeS, endTimeS = Infinity) {
  const tone = createSawtooth(frequencyHz, 6);
  return (timeS) => (timeS >= startTimeS && timeS < endTimeS ? tone(timeS) * Math.exp(startTimeS - timeS) : 0);
}

test.each([
  ["E2", "A2"],
  ["D3", "A2"],
  ["G3", "B3"],
  ["B3", "E4"],
])("while %s still rings, a newly plucked %s is read", (firstNote, secondNote) => {
  const signal = mixSignals(createPluck(FREQUENCIES_HZ[firstNote], 0), createPluck(FREQUENCIES_HZ[secondNote], 0.4));
  expect(listNotes(analyzeSignal(signal), 700)).toEqual([secondNote]);
});

test("a ringing string does not pull the needle", () => {
  const signal = mixSignals(createPluck(FREQUENCIES_HZ.A2, 0), createPluck(FREQUENCIES_HZ.D3 * 2 ** (-20 / 1200), 0.4));
  expect(getMaxCentsError(analyzeSignal(signal), 850, -20)).toBeLessThan(1);
});

describe("after A2 and then D3", () => {
  const { A2, D3, G3 } = FREQUENCIES_HZ;
  const listLastNotes = (...signals) => listNotes(analyzeSignal(mixSignals(...signals), { durationS: 1.8 }), 1500);

  test("a third string is read over both", () => {
    expect(listLastNotes(createPluck(A2, 0), createPluck(D3, 0.5), createPluck(G3, 1.1))).toEqual(["G3"]);
  });

  test("a second pluck of D3 stays D3", () => {
    expect(listLastNotes(createPluck(A2, 0), createPluck(D3, 0.5, 1.1), createPluck(D3, 1.1))).toEqual(["D3"]);
  });

  test("a second pluck of A2 returns to A2", () => {
    expect(listLastNotes(createPluck(A2, 0, 1.1), createPluck(D3, 0.5), createPluck(A2, 1.1))).toEqual(["A2"]);
  });

  test("muting D3 returns to A2 within 200 ms", () => {
    expect(listLastNotes(createPluck(A2, 0), createPluck(D3, 0.5, 1.3))).toEqual(["A2"]);
  });
});

test("a cancelled note is read again after a pause, also in noise", () => {
  const { A2, D3 } = FREQUENCIES_HZ;
  const noise = createNoise(0.14);
  const tone = createSawtooth(A2);
  const noisyTone = (timeS) => (timeS > 2 ? tone(timeS) + noise(timeS) : 0);
  const signal = mixSignals(createPluck(A2, 0, 0.9), createPluck(D3, 0.4, 0.9), noisyTone);
  expect(listNotes(analyzeSignal(signal, { durationS: 2.4 }), 2200)).toEqual(["A2"]);
});
