import {
  formatPracticePlan,
  formatProgress,
  formatSettingsChange,
  formatTempoForSpeech,
  getSubdivisionName,
} from "./labels";
import { DEFAULT_METRONOME_SETTINGS, mergeSettings } from "./metronome-settings";

test.each([
  [2, "eighth", "Quarters"],
  [4, "eighth", "Eighths"],
  [8, "eighth", "Sixteenths"],
  [8, "sixteenth", "32nds"],
  [8, "triplet", "Triplets"],
])("with beat unit %d, subdivision %s is named %s", (beatUnit, subdivision, expectedName) => {
  expect(getSubdivisionName({ beatUnit, subdivision })).toBe(expectedName);
});

test.each([
  [9, 8, "216 BPM in eighth notes, 72 in dotted quarters"],
  [7, 8, "216 BPM in eighth notes"],
  [6, 4, "216 BPM in quarter notes"],
])("the tempo in %d/%d is spoken as %j", (beatsPerBar, beatUnit, expectedText) => {
  expect(formatTempoForSpeech(216, { beatsPerBar, beatUnit })).toBe(expectedText);
});

test.each([
  [{ bpm: 140 }, "140"],
  [{ beatsPerBar: 3 }, "3/4"],
  [{ bpm: 140, beatUnit: 8 }, "140 · 4/8"],
  [{ soundId: "wood" }, "Change"],
])("the change %j is named %j", (changes, expectedText) => {
  const next = mergeSettings(DEFAULT_METRONOME_SETTINGS, changes);
  expect(formatSettingsChange(DEFAULT_METRONOME_SETTINGS, next)).toBe(expectedText);
});

test("a practice plan lists each tool that is on", () => {
  const practice = {
    countInBars: 1,
    tempoRamp: { endBpm: 160, stepBpm: 4, intervalBars: 4 },
    mutedBarCycle: { audibleBars: 3, mutedBars: 1 },
    stopCondition: { unit: "minutes", count: 5 },
  };
  expect(formatPracticePlan({ ...DEFAULT_METRONOME_SETTINGS, practice })).toBe(
    "Count-in · 120 to 160 · 3 on, 1 off · 5 min",
  );
});

test.each([
  [{ barIndex: 0, elapsedMs: 0 }, "Bar 1 · 0:00"],
  [{ barIndex: 32, elapsedMs: 65_999 }, "Bar 33 · 1:05"],
  [{ barIndex: 1922, elapsedMs: 3_845_000 }, "Bar 1923 · 1:04:05"],
  [{ barIndex: -1, isCountIn: true }, "Count-in"],
  [{ barIndex: 3, isMutedBar: true }, "Silent bar"],
])("the position %j reads %j", (position, expectedText) => {
  expect(formatProgress(position)).toBe(expectedText);
});
