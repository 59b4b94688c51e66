import { DEFAULT_METRONOME_SETTINGS, mergeSettings } from "./metronome-settings";
import { createPresetNameSchema, matchesPreset } from "./preset";

const PRESET = { id: "preset-1", name: "Étude", ...DEFAULT_METRONOME_SETTINGS };

test("a preset matches the settings that it was made from", () => {
  expect(matchesPreset(DEFAULT_METRONOME_SETTINGS, PRESET)).toBe(true);
});

test("a change of the practice plan no longer matches", () => {
  const practice = { ...PRESET.practice, countInBars: 1 };
  expect(matchesPreset(mergeSettings(DEFAULT_METRONOME_SETTINGS, { practice }), PRESET)).toBe(false);
});

test("a name is stored without surplus whitespace", () => {
  expect(createPresetNameSchema([]).parse("  Slow   scales ")).toBe("Slow scales");
});

test.each([
  ["   ", "Enter a name"],
  ["x".repeat(61), "Use 60 characters or fewer"],
  ["etude ", "Another preset has this name"],
])("the name %j is refused with %j", (name, expectedMessage) => {
  expect(createPresetNameSchema([PRESET]).safeParse(name).error.issues[0].message).toBe(expectedMessage);
});
