import fc from "fast-check";

import { buildSettings, buildTimeline } from "@test/support/timeline-builder";

import { getBeatPosition } from "./beat-position";
import { listClicks } from "./click-grid";
import { SUBDIVISIONS } from "./metronome-settings";
import { applySoloChange } from "./solo-change";

function applyChange(timeline, overrides, earliestAt, keepsTempo = false) {
  return applySoloChange(timeline, { settings: buildSettings(overrides), keepsTempo }, earliestAt);
}

function listTimesMs(timeline, endMs, expectedLevel) {
  const clicks = listClicks(timeline, 0, endMs).filter(({ level }) => level === (expectedLevel ?? level));
  return clicks.map(({ timeMs }) => timeMs);
}

test("changes the tempo on the next beat", () => {
  expect(listTimesMs(applyChange(buildTimeline(), { bpm: 60 }, 600), 3500)).toEqual([0, 500, 1000, 2000, 3000]);
});

test("keeps the position in the bar through a tempo change", () => {
  expect(listTimesMs(applyChange(buildTimeline(), { bpm: 60 }, 600), 8000, "downbeat")).toEqual([0, 3000, 7000]);
});

test("changes the meter on the next bar line", () => {
  const timeline = applyChange(buildTimeline(), { beatsPerBar: 3 }, 600);
  expect(listTimesMs(timeline, 5500, "downbeat")).toEqual([0, 2000, 3500, 5000]);
});

test("keeps a pending meter when the tempo changes before its bar line", () => {
  const withMeter = applyChange(buildTimeline(), { beatsPerBar: 3 }, 100);
  const timeline = applyChange(withMeter, { beatsPerBar: 3, bpm: 60 }, 600);
  expect(listTimesMs(timeline, 6500, "downbeat")).toEqual([0, 3000, 6000]);
});

test("finishes the count-in at a new tempo", () => {
  const timeline = applyChange(buildTimeline({ countInBars: 1 }), { countInBars: 1, bpm: 60 }, 600);
  expect(getBeatPosition(timeline, 3000)).toMatchObject({ barIndex: 0, beatIndex: 0, isCountIn: false });
});

test("keeps counting towards the stop through a tempo change", () => {
  const stopCondition = { unit: "bars", count: 4 };
  const timeline = applyChange(buildTimeline({ stopCondition }), { stopCondition, bpm: 60 }, 4100);
  expect(timeline.at(-1)).toMatchObject({ running: false, barIndex: 4 });
});

test("counts an edited plan from the next whole bar, even in the old plan's last bar", () => {
  const started = buildTimeline({ stopCondition: { unit: "bars", count: 1 } });
  const timeline = applyChange(started, { stopCondition: { unit: "bars", count: 2 } }, 600);
  expect(timeline.at(-1)).toMatchObject({ running: false, startAt: 6000 });
});

test("keeps the tempo that a ramp has reached when another field changes", () => {
  const tempoRamp = { endBpm: 200, stepBpm: 30, intervalBars: 1 };
  const timeline = applyChange(buildTimeline({ tempoRamp }), { tempoRamp, soundId: "wood" }, 2100, true);
  expect(timeline.map(({ settings }) => settings.bpm)).toEqual([120, 150, 150, 180, 200]);
});

describe("for any sequence of changes", () => {
  const bpmArbitrary = fc.integer({ min: 50, max: 600 });
  const countArbitrary = fc.integer({ min: 1, max: 4 });
  const overridesArbitrary = fc.record({
    bpm: bpmArbitrary,
    beatsPerBar: fc.integer({ min: 1, max: 16 }),
    subdivision: fc.constantFrom(...SUBDIVISIONS),
    countInBars: fc.integer({ min: 0, max: 2 }),
    tempoRamp: fc.option(fc.record({ endBpm: bpmArbitrary, stepBpm: fc.constant(25), intervalBars: countArbitrary })),
  });
  const historyArbitrary = fc
    .tuple(overridesArbitrary, fc.array(fc.tuple(overridesArbitrary, fc.nat(3000), fc.boolean()), { maxLength: 10 }))
    .map(([initial, changes]) => {
      const history = [{ timeline: buildTimeline(initial), changedAt: 0 }];
      for (const [overrides, delayMs, keepsTempo] of changes) {
        const changedAt = history.at(-1).changedAt + delayMs;
        history.push({ timeline: applyChange(history.at(-1).timeline, overrides, changedAt, keepsTempo), changedAt });
      }
      return history;
    });

  function listBeats(history) {
    const { timeline, changedAt } = history.at(-1);
    const beats = listClicks(timeline, 0, changedAt + 5000).filter(({ level }) => level !== "subdivision");
    return beats.map(({ timeMs }) => ({ timeMs, ...getBeatPosition(timeline, timeMs) }));
  }

  test("click times increase by at least the shortest interval", () => {
    const property = fc.property(historyArbitrary, (history) => {
      const timesMs = listTimesMs(history.at(-1).timeline, history.at(-1).changedAt + 5000);
      return timesMs.slice(1).every((timeMs, index) => timeMs - timesMs[index] > 19.999);
    });
    fc.assert(property);
  });

  test("each beat lasts exactly its own duration, so none is doubled or lost", () => {
    const property = fc.property(historyArbitrary.map(listBeats), (beats) =>
      beats
        .slice(1)
        .every(({ timeMs }, index) => Math.abs(timeMs - beats[index].timeMs - beats[index].beatDurationMs) < 1e-6),
    );
    fc.assert(property);
  });

  test("every bar is played in full", () => {
    const property = fc.property(historyArbitrary.map(listBeats), (beats) =>
      beats
        .slice(1)
        .every(({ beatIndex }, index) => beatIndex === (beats[index].beatIndex + 1) % beats[index].beatsPerBar),
    );
    fc.assert(property);
  });

  test("no click before a change moves", () => {
    const property = fc.property(historyArbitrary, (history) => {
      history.slice(1).forEach(({ timeline, changedAt }, index) => {
        expect(listClicks(timeline, 0, changedAt)).toEqual(listClicks(history[index].timeline, 0, changedAt));
      });
    });
    fc.assert(property, { numRuns: 30 });
  });
});
