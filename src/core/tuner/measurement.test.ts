import { findInstrument } from "./instrument-presets";
import { measureReading } from "./measurement";
import { formatNoteName } from "./note-names";
import { getFrequencyHz } from "./pitch";
import { createReading } from "./tuner-reading";
import { getSoundingName, getWrittenName } from "./tuner-setup";

function createSetup(instrumentId, changes) {
  return {
    instrument: findInstrument(instrumentId, []),
    referenceA4: 440,
    noteNaming: "sharps",
    pureFifths: false,
    ...changes,
  };
}

function measureFrequency(frequencyHz, setup, lockedStringIndex = null) {
  return measureReading(
    createReading({ frequencyHz, confidence: 1, stability: 1 }, 440, null),
    setup,
    lockedStringIndex,
  );
}

test.each([
  [-5.1, "tune-up"],
  [-4.9, "in-tune"],
  [4.9, "in-tune"],
  [5.1, "tune-down"],
])("%d cents from a note is %s", (cents, guidance) => {
  expect(measureFrequency(getFrequencyHz(69 + cents / 100, 440), createSetup("chromatic")).guidance).toBe(guidance);
});

describe("strings", () => {
  test("a note that is no string is never in tune", () => {
    expect(measureFrequency(77.78, createSetup("guitar"))).toMatchObject({
      midi: 39,
      cents: expect.closeTo(0, 0),
      string: { index: 0 },
      guidance: "tune-up",
    });
  });

  test("a locked string wins over a nearer one", () => {
    expect(measureFrequency(82.41, createSetup("guitar"), 1)).toMatchObject({
      string: { index: 1 },
      guidance: "tune-up",
    });
  });

  test("the nearest string is found in a re-entrant tuning", () => {
    expect(measureFrequency(392, createSetup("ukulele-high-g")).string.index).toBe(0);
  });
});

describe("pure fifths", () => {
  test.each([
    ["violin", 660],
    ["violin", 440 / 1.5 ** 2],
    ["cello", 220 / 1.5 ** 3],
    ["double-bass", 55 * 0.75],
  ])("the %s's string at %d Hz is at 0 cents", (instrumentId, frequencyHz) => {
    expect(measureFrequency(frequencyHz, createSetup(instrumentId, { pureFifths: true })).cents).toBeCloseTo(0);
  });

  test.each([
    ["a fretted instrument", "mandolin", 76],
    ["a stopped note", "violin", 64],
  ])("%s keeps equal temperament", (_description, instrumentId, midi) => {
    const setup = createSetup(instrumentId, { pureFifths: true });
    expect(measureFrequency(getFrequencyHz(midi, 440), setup).cents).toBeCloseTo(0);
  });
});

test.each([
  ["b-flat", 70, "B♭4"],
  ["e-flat", 63, "E♭4"],
  ["f", 65, "F4"],
  ["a", 69, "A4"],
])("the %s instrument's written C5 is MIDI note %d, sounding %s", (instrumentId, midi, soundingName) => {
  const setup = createSetup(instrumentId);
  expect([getWrittenName(midi, setup), getSoundingName(midi, setup)].map(formatNoteName)).toEqual(["C5", soundingName]);
});
