import { getPulseBpm } from "./compound-meter";
import { MAX_BPM, MIN_BPM } from "./tempo";
import { parseTempo } from "./tempo-entry";

test.each([
  ["120", 120],
  [" 96 ", 96],
  ["72.6", 73],
  ["72,6", 73],
  ["700", 600],
  ["0", 50],
  ["9".repeat(400), 600],
])("%j is %d BPM", (text, expectedBpm) => {
  expect(parseTempo(text, "beat")).toBe(expectedBpm);
});

test.each(["", "fast", "-80", "1e2", "0x50", "1.2.3"])("%j is not a tempo", (text) => {
  expect(parseTempo(text, "beat")).toBeNull();
});

test("a dotted-quarter tempo is converted before it is clamped", () => {
  expect(parseTempo("40", "dotted-quarter")).toBe(120);
});

test("typing the dotted-quarter tempo that is shown gives the same bpm", () => {
  for (let bpm = MIN_BPM; bpm <= MAX_BPM; bpm++) {
    const shownText = String(getPulseBpm(bpm, { beatsPerBar: 6, beatUnit: 8 }));
    expect(parseTempo(shownText, "dotted-quarter")).toBe(bpm);
  }
});
