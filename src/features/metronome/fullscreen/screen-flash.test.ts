import fc from "fast-check";

import { getLatestFlash } from "./screen-flash";

const FRAME_DURATION_MS = 16;

/** Plays one beat at each of `tempos`, and returns when each flash is first drawn. */
function getFlashTimesMs(tempos, accents) {
  const flashTimesMs = [];
  let flash = null;
  let beatStartMs = 0;
  tempos.forEach((bpm, beatCount) => {
    const beatIndex = beatCount % accents.length;
    const beatDurationMs = 60_000 / bpm;
    for (let offsetMs = 0; offsetMs < beatDurationMs; offsetMs += FRAME_DURATION_MS) {
      const position = { beatIndex, beatDurationMs, phase: offsetMs / beatDurationMs, accent: accents[beatIndex] };
      const latestFlash = getLatestFlash(flash, position, beatStartMs + offsetMs);
      if (latestFlash !== flash) flashTimesMs.push(beatStartMs + offsetMs);
      flash = latestFlash;
    }
    beatStartMs += beatDurationMs;
  });
  return flashTimesMs;
}

test("at 120 BPM each audible beat flashes", () => {
  expect(getFlashTimesMs(Array(4).fill(120), ["accent", "normal", "mute", "normal"])).toEqual([0, 500, 1500]);
});

test("at 240 BPM only downbeats flash", () => {
  expect(getFlashTimesMs(Array(7).fill(240), ["accent", "normal", "normal"])).toEqual([0, 750, 1500]);
});

test("no second holds more than three flashes, for any meter and any tempo changes", () => {
  const tempos = fc.array(fc.integer({ min: 50, max: 600 }), { minLength: 40, maxLength: 60 });
  fc.assert(
    fc.property(tempos, fc.integer({ min: 1, max: 16 }), (beatTempos, beatsPerBar) => {
      const flashTimesMs = getFlashTimesMs(beatTempos, Array(beatsPerBar).fill("normal"));
      flashTimesMs.slice(3).forEach((timeMs, index) => expect(timeMs - flashTimesMs[index]).toBeGreaterThan(1000));
    }),
  );
});
