import { renderSignal } from "@dev/tone-signal";
import {
  analyzeSignal,
  createNoise,
  createSawtooth,
  getMaxCentsError,
  listNotes,
  mixSignals,
  switchSignal,
} from "@test/support/tuner-signals";

import { createAnalysisFormat } from "./analysis-format";
import { createPreviousNoteFilter } from "./previous-note-filter";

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
    expect(listLastNotes(createPluck(A2, 0.3), createPluck(D3, 0.7), createPluck(G3, 1.1))).toEqual(["G3"]);
  });

  test("a second pluck of D3, with 20 ms of pick noise, stays D3", () => {
    const noise = createNoise(0.6);
    const pickNoise = (timeS) => (timeS >= 1.1 && timeS < 1.12 ? noise(timeS) : 0);
    const plucks = [createPluck(A2, 0), createPluck(D3, 0.5, 1.1), createPluck(D3, 1.1)];
    expect(listLastNotes(...plucks, pickNoise)).toEqual(["D3"]);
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
  const noisyPart = mixSignals(
    noise,
    switchSignal(() => 0, 2, createSawtooth(A2)),
  );
  const signal = switchSignal(mixSignals(createPluck(A2, 0), createPluck(D3, 0.4)), 0.9, noisyPart);
  expect(listNotes(analyzeSignal(signal, { durationS: 2.4 }), 2200)).toEqual(["A2"]);
});

test("the samples pass unchanged once the previous string is muted", () => {
  const { A2, D3 } = FREQUENCIES_HZ;
  const format = createAnalysisFormat(48_000);
  const filter = createPreviousNoteFilter(format);
  const signal = mixSignals(createPluck(A2, 0, 0.3), createPluck(D3, 0.09), createNoise(0.005));
  const startSamples = renderSignal(signal, 48_000, format.bufferLength);
  const laterSamples = renderSignal(signal, 48_000, format.bufferLength, 0.4);
  filter.updatePreviousNotes(startSamples, 48_000 / A2);
  expect(filter.removePreviousNotes(laterSamples).at(-1)).not.toBe(laterSamples.at(-1));
  filter.updatePreviousNotes(laterSamples, 48_000 / D3);
  expect(filter.removePreviousNotes(laterSamples).at(-1)).toBe(laterSamples.at(-1));
});
