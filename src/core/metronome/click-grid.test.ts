import { buildTimeline } from "@test/support/timeline-builder";

import { listClicks } from "./click-grid";

const listTimesMs = (timeline, startMs, endMs) => listClicks(timeline, startMs, endMs).map(({ timeMs }) => timeMs);
const listLevels = (timeline, endMs) => listClicks(timeline, 0, endMs).map(({ level }) => level);

test("plays 216 clicks a minute in 9/8 at a dotted quarter of 72", () => {
  expect(listClicks(buildTimeline({ bpm: 3 * 72, beatsPerBar: 9, beatUnit: 8 }), 0, 60_000)).toHaveLength(216);
});

test("divides each beat into triplets", () => {
  const expectedLevels = ["downbeat", "subdivision", "subdivision", "beat", "subdivision", "subdivision"];
  expect(listLevels(buildTimeline({ subdivision: "triplet" }), 1000)).toEqual(expectedLevels);
});

test("mutes the subdivisions of a muted beat", () => {
  const timeline = buildTimeline({ beatsPerBar: 2, subdivision: "eighth", accents: ["mute", "normal"] });
  expect(listTimesMs(timeline, 0, 1000)).toEqual([500, 750]);
});

test("gives the strongest level only to an accented beat 1", () => {
  const timeline = buildTimeline({ beatsPerBar: 2, accents: ["normal", "accent"] });
  expect(listLevels(timeline, 1000)).toEqual(["beat", "accent"]);
});

test("counts in every beat, also a muted one", () => {
  const timeline = buildTimeline({ beatsPerBar: 2, accents: ["mute", "mute"], countInBars: 1 });
  expect(listTimesMs(timeline, 0, 5000)).toEqual([0, 500]);
});

test("returns in phase after 3 bars on and 1 off", () => {
  const timeline = buildTimeline({ mutedBarCycle: { audibleBars: 3, mutedBars: 1 } });
  expect(listTimesMs(timeline, 5000, 9000)).toEqual([5000, 5500, 8000, 8500]);
});

test("computes a click after a day from the origin, with no accumulated error", () => {
  const timeline = buildTimeline({ bpm: 97, subdivision: "quintuplet" });
  expect(listTimesMs(timeline, 86_399_999, 86_400_001)).toEqual([expect.closeTo(86_400_000, 6)]);
});
