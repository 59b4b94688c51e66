import { DEFAULT_METRONOME_SETTINGS, mergeSettings, metronomeSettingsSchema } from "./metronome-settings";

const settings = { ...DEFAULT_METRONOME_SETTINGS, accents: ["mute", "accent", "normal", "mute"] };

test.each([
  [700, 600],
  [12, 50],
  [99.6, 100],
])("sets a tempo of %d to %d", (bpm, expectedBpm) => {
  expect(mergeSettings(settings, { bpm }).bpm).toBe(expectedBpm);
});

test("accents beat 1 and makes new beats normal when the meter changes", () => {
  const expectedAccents = ["accent", "accent", "normal", "mute", "normal", "normal"];
  expect(mergeSettings(settings, { beatsPerBar: 6 }).accents).toEqual(expectedAccents);
});

test("drops the accents of removed beats", () => {
  expect(mergeSettings(settings, { beatsPerBar: 2 }).accents).toEqual(["accent", "accent"]);
});

test("keeps the accents while the meter stays", () => {
  expect(mergeSettings(settings, { bpm: 90, beatsPerBar: 4 }).accents).toEqual(settings.accents);
});

test("keeps accents that come with a new meter", () => {
  expect(mergeSettings(settings, { beatsPerBar: 2, accents: ["mute", "normal"] }).accents).toEqual(["mute", "normal"]);
});

test("rejects accents whose count differs from beatsPerBar", () => {
  expect(metronomeSettingsSchema.safeParse({ ...settings, beatsPerBar: 3 }).success).toBe(false);
});
