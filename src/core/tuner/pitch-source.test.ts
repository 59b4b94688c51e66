import fc from "fast-check";

import { createTone } from "@dev/tone-signal";
import {
  analyzeSignal,
  createNoise,
  createSawtooth,
  getMaxCentsError,
  listNotes,
  mixSignals,
  switchSignal,
} from "@test/support/tuner-signals";

import { createHighPassFilter } from "./detection/biquad-filter";
import { getCents, getFrequencyHz, MAX_MIDI, MIN_MIDI } from "./pitch";

describe("accuracy", () => {
  test.each([16_000, 22_050, 44_100, 48_000, 96_000])("reads B0 to C8 within half a cent at %d Hz", (sampleRateHz) => {
    const midiArbitrary = fc.integer({ min: MIN_MIDI, max: MAX_MIDI });
    const property = fc.property(midiArbitrary, fc.integer({ min: -45, max: 45 }), (midi, cents) => {
      const frequencyHz = getFrequencyHz(midi + cents / 100, 440);
      const { reading } = analyzeSignal(createTone(frequencyHz), { sampleRateHz, durationS: 0.4 }).at(-1);
      expect(Math.abs(getCents(reading.frequencyHz, frequencyHz))).toBeLessThan(0.5);
    });
    fc.assert(property, {
      numRuns: 12,
      examples: [
        [MIN_MIDI, -45],
        [MAX_MIDI, 45],
      ],
    });
  });

  test.each([1, 333, 4800])("gives the same readings for blocks of %d samples", (blockLength) => {
    const getReadings = (options) =>
      analyzeSignal(createTone(440), { durationS: 0.3, ...options }).map(({ reading }) => reading);
    expect(getReadings({ blockLength })).toEqual(getReadings({}));
  });

  test("442 Hz is A4 at 0 cents when A4 is 442", () => {
    const { reading } = analyzeSignal(createTone(442), { getReferenceA4: () => 442 }).at(-1);
    expect(reading).toMatchObject({ note: "A", octave: 4, cents: expect.closeTo(0, 1) });
  });

  test("the first reading comes within 100 ms", () => {
    expect(listNotes(analyzeSignal(createSawtooth(196)), 100)).toEqual(["G3"]);
  });
});

describe("octaves", () => {
  test("a decaying 196 Hz with its second harmonic 12 dB louder is G3 throughout", () => {
    const tone = createTone(196, { harmonics: [1, 4] });
    const frames = analyzeSignal((timeS) => tone(timeS) * Math.exp(-2 * timeS), { durationS: 2 });
    expect(listNotes(frames)).toEqual([null, "G3"]);
  });

  test("a note keeps its octave while its fundamental dies first", () => {
    const fundamental = createTone(196);
    const signal = mixSignals((timeS) => fundamental(timeS) * Math.exp(-2.5 * timeS), createTone(392));
    expect(listNotes(analyzeSignal(signal))).toEqual([null, "G3"]);
  });

  test.each([
    [41.2, "E1"],
    [30.87, "B0"],
  ])("a %d Hz sawtooth through a 100 Hz high-pass is %s", (frequencyHz, note) => {
    const frames = analyzeSignal(createSawtooth(frequencyHz, 30), { alterSamples: createHighPassFilter(100, 48_000) });
    expect(listNotes(frames)).toEqual([null, note]);
  });

  test.each([
    [220, 440, "A4"],
    [440, 220, "A3"],
    [440, 466.16, "A♯4"],
  ])("a slur from %d to %d Hz shows %s within 150 ms", (firstHz, secondHz, note) => {
    const frames = analyzeSignal(switchSignal(createSawtooth(firstHz), 0.5, createSawtooth(secondHz)));
    expect(listNotes(frames, 650)).toEqual([note]);
  });
});

describe("steadiness", () => {
  const vibratoTone = createTone(440, { vibratoCents: 20 });

  test("±20 cents of vibrato at 6 Hz leaves the needle within a cent of 0", () => {
    expect(getMaxCentsError(analyzeSignal(vibratoTone, { durationS: 2 }), 700)).toBeLessThan(1);
  });

  test("a steady tone has a stability of 1", () => {
    expect(analyzeSignal(createTone(440)).at(-1).reading.stability).toBeCloseTo(1);
  });

  test("vibrato lowers the stability", () => {
    expect(analyzeSignal(vibratoTone).at(-1).reading.stability).toBeLessThan(0.65);
  });

  test("a pitch that wavers between two notes keeps one name", () => {
    const signal = switchSignal(createTone(getFrequencyHz(69.46, 440)), 0.4, createTone(getFrequencyHz(69.54, 440)));
    expect(listNotes(analyzeSignal(signal))).toEqual([null, "A4"]);
  });
});

describe("bad input", () => {
  const tone = createTone(440);

  test.each([
    ["silence", () => 0],
    ["noise", createNoise(0.2)],
    ["a tone at -80 dBFS", createTone(440, { amplitude: 1e-4 })],
    ["a tone below a confidence of 0.8", mixSignals(tone, createNoise(0.35))],
    ["a constant", () => 0.5],
  ])("%s gives no reading", (_description, signal) => {
    expect(listNotes(analyzeSignal(signal))).toEqual([null]);
  });

  test.each([
    ["clipped input", (timeS) => Math.max(-1, Math.min(1, 100 * tone(timeS)))],
    ["a DC offset", (timeS) => tone(timeS) + 0.7],
  ])("%s reads correctly", (_description, signal) => {
    expect(listNotes(analyzeSignal(signal))).toEqual([null, "A4"]);
  });

  test.each([NaN, Infinity, -Infinity, 1e30])("a run of %d gives a gap and then the note again", (value) => {
    const frames = analyzeSignal(tone, { alterSamples: (samples) => samples.fill(value, 20_000, 25_000) });
    expect(listNotes(frames)).toEqual([null, "A4", null, "A4"]);
  });
});
