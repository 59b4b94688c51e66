import fc from "fast-check";

import { SOUND_IDS } from "@/core/metronome/click-sounds";
import { SUBDIVISIONS } from "@/core/metronome/metronome-settings";
import { createVirtualClock } from "@test/fakes/virtual-clock";
import { createMetronomeHarness, getIntervalsMs } from "@test/support/metronome-harness";
import { buildSettings } from "@test/support/timeline-builder";

const roundLevel = ({ level }) => Number(level.toFixed(2));

function getMaxGridErrorMs(onsets, intervalMs) {
  return Math.max(...onsets.map(({ timeMs }, index) => Math.abs(timeMs - onsets[0].timeMs - index * intervalMs)));
}

describe("timing", () => {
  test("plays click 5600 of sixteenths at 140 BPM at 600.000 s", async () => {
    const { startClick, advanceTime, audioDevice } = await createMetronomeHarness();
    const startMs = await startClick({ bpm: 140, subdivision: "sixteenth" });
    await advanceTime(600_050);

    expect(audioDevice.getScheduledOnsets()[5600].timeMs - startMs).toBeCloseTo(600_000, 1);
  });

  test.each([16_000, 44_100, 48_000])("stays within 0.1 ms or 3 frames of the grid at %i Hz", async (sampleRate) => {
    const { startClick, advanceTime, audioDevice } = await createMetronomeHarness({ audioDevice: { sampleRate } });
    await startClick({ bpm: 97 });
    await advanceTime(120_000);

    expect(getMaxGridErrorMs(audioDevice.getScheduledOnsets(), 60_000 / 97)).toBeLessThan(
      Math.max(0.1, 3000 / sampleRate),
    );
  });

  test("plays the first click in full and the first interval exactly after a long idle", async () => {
    const { startClick, advanceTime, audioDevice, getState } = await createMetronomeHarness();
    await startClick();
    getState().stopPlayback();
    await advanceTime(3_600_000);

    await startClick();
    await advanceTime(2100);

    const [, first, second, , , nextDownbeat] = audioDevice.getClickOnsets();
    expect([first.level, first.durationMs]).toEqual([nextDownbeat.level, nextDownbeat.durationMs]);
    expect(second.timeMs - first.timeMs).toBeCloseTo(500, 3);
  });

  test("keeps a practice plan on the grid through a 5 s JavaScript stall", async () => {
    const { startClick, advanceTime, audioDevice, services, getClickOffsetsMs } = await createMetronomeHarness();
    await startClick(buildSettings({ beatsPerBar: 2, mutedBarCycle: { audibleBars: 1, mutedBars: 1 } }));

    services.clock.suspendTimers();
    audioDevice.isTickBlocked = true;
    await advanceTime(5000);

    expect(getClickOffsetsMs()).toEqual([0, 500, 2000, 2500, 4000, 4500]);
  });

  test("returns in phase, with no burst, after a stall longer than the lookahead", async () => {
    const { startClick, advanceTime, audioDevice, services, getClickOffsetsMs } = await createMetronomeHarness();
    await startClick(buildSettings({ beatsPerBar: 2, mutedBarCycle: { audibleBars: 1, mutedBars: 1 } }));
    services.clock.suspendTimers();
    audioDevice.isTickBlocked = true;
    await advanceTime(20_200);

    audioDevice.isTickBlocked = false;
    await advanceTime(2500);

    expect(getClickOffsetsMs().filter((offsetMs) => offsetMs > 20_000)).toEqual([20_500, 22_000, 22_500]);
  });

  test("replaces a loop that started late", async () => {
    const virtualClock = createVirtualClock();
    let blockedMs = 0;
    const referenceClock = { ...virtualClock, getMonotonicTimeMs: () => virtualClock.getMonotonicTimeMs() + blockedMs };
    const { startClick, advanceTime, audioDevice, getState, getClickOffsetsMs } = await createMetronomeHarness({
      referenceClock,
    });
    await startClick();
    const { createBuffer } = audioDevice.getGraph();
    // The next beat passes while JavaScript builds the loop for it.
    jest.spyOn(audioDevice.getGraph(), "createBuffer").mockImplementationOnce((...parameters) => {
      blockedMs = 530;
      return createBuffer(...parameters);
    });

    getState().updateSettings({ soundId: "wood" });
    await advanceTime(1700);

    expect(getClickOffsetsMs().slice(2)).toEqual([1000, 1500, 2000]);
  });

  test("runs a speed trainer and its stop condition with the screen locked", async () => {
    const { startClick, advanceTime, audioDevice, services, getState } = await createMetronomeHarness();
    const tempoRamp = { endBpm: 120, stepBpm: 20, intervalBars: 8 };
    await startClick(buildSettings({ bpm: 80, tempoRamp, stopCondition: { unit: "bars", count: 30 } }));

    services.appLifecycle.setInForeground(false);
    services.clock.suspendTimers();
    await advanceTime(90_000);

    const expectedIntervalsMs = [...Array(32).fill(750), ...Array(32).fill(600), ...Array(55).fill(500)];
    expect(getIntervalsMs(audioDevice.getScheduledOnsets()).map(Math.round)).toEqual(expectedIntervalsMs);
    expect(getState().running).toBe(false);
  });
});

describe("changes while playing", () => {
  const editArbitrary = fc.record(
    {
      bpm: fc.integer({ min: 50, max: 600 }),
      beatsPerBar: fc.integer({ min: 1, max: 16 }),
      subdivision: fc.constantFrom(...SUBDIVISIONS),
      soundId: fc.constantFrom(...SOUND_IDS),
    },
    { requiredKeys: [] },
  );

  test("renders each click of the timeline once, for any edits", async () => {
    const stepsArbitrary = fc.array(fc.tuple(editArbitrary, fc.integer({ min: 0, max: 400 })), { maxLength: 12 });
    const property = fc.asyncProperty(
      stepsArbitrary,
      fc.constantFrom(96, 256, 1024),
      async (steps, bufferFrameCount) => {
        const { startClick, advanceTime, audioDevice, getState, referenceClock } = await createMetronomeHarness({
          audioDevice: { bufferFrameCount },
        });
        await startClick({ bpm: 300 });
        const expectedTimesMs = [];
        async function listClicksFor(durationMs) {
          await advanceTime(durationMs);
          const startMs = (expectedTimesMs.at(-1) ?? -5) + 5;
          expectedTimesMs.push(...getState().getClickTimesMs(startMs, referenceClock.getMonotonicTimeMs() - 30));
        }

        for (const [edit, delayMs] of steps) {
          getState().updateSettings(edit);
          await listClicksFor(delayMs);
        }
        await listClicksFor(1500);

        const onsets = audioDevice.getClickOnsets();
        const errorsMs = expectedTimesMs.map((timeMs, index) => Math.abs(onsets[index].timeMs - timeMs));
        expect(Math.max(...errorsMs)).toBeLessThan(1.1);
      },
    );
    await fc.assert(property, { numRuns: 40 });
  });

  test("never cuts a click while the dial is dragged", async () => {
    const { startClick, advanceTime, audioDevice, getState } = await createMetronomeHarness();
    await startClick({ soundId: "cowbell", accents: ["normal", "normal", "normal", "normal"] });

    for (let bpm = 121; bpm <= 600; bpm += 1) {
      getState().updateSettings({ bpm });
      await advanceTime(16);
    }

    const completeOnsets = audioDevice.getClickOnsets().slice(0, -1);
    expect(new Set(completeOnsets.map(({ durationMs }) => durationMs)).size).toBe(1);
  });

  test("starts at most about ten sources a second during a drag", async () => {
    const { startClick, advanceTime, audioDevice, getState } = await createMetronomeHarness();
    await startClick();

    for (let frame = 0; frame < 125; frame += 1) {
      getState().adjustBpm(1);
      await advanceTime(16);
    }

    expect(audioDevice.playedSources.length).toBeLessThanOrEqual(25);
  });

  test("releases every replaced source, and none before it has finished", async () => {
    const { startClick, advanceTime, audioDevice, getState } = await createMetronomeHarness();
    await startClick();
    for (let step = 0; step < 20; step += 1) {
      getState().adjustBpm(1);
      await advanceTime(150);
    }

    getState().stopPlayback();
    await advanceTime(2000);

    expect(audioDevice.playedSources.filter(({ isReleased, isLeaked }) => !isReleased || isLeaked)).toEqual([]);
  });

  test("plays no click after Stop, even one that was 20 ms away", async () => {
    const { startClick, advanceTime, getState, getClickOffsetsMs } = await createMetronomeHarness();
    await startClick();
    await advanceTime(970);

    getState().stopPlayback();
    await advanceTime(2000);

    expect(getClickOffsetsMs()).toEqual([0, 500]);
  });
});

describe("sounds", () => {
  test("plays 7/8 as 2+2+3 strongest on 1, and at the middle level on 3 and 5", async () => {
    const { startClick, advanceTime, audioDevice } = await createMetronomeHarness();
    const accents = ["accent", "normal", "accent", "normal", "accent", "normal", "normal"];
    await startClick({ beatsPerBar: 7, beatUnit: 8, accents });
    await advanceTime(3200);

    const levels = audioDevice.getClickOnsets().map(roundLevel);
    const [strongest, normal, middle] = levels;
    expect(levels).toEqual([strongest, normal, middle, normal, middle, normal, normal]);
    expect([strongest > middle, middle > normal]).toEqual([true, true]);
  });

  test.each(SOUND_IDS)("keeps the clicks of %s apart at 600 BPM quintuplets", async (soundId) => {
    const { startClick, advanceTime, audioDevice } = await createMetronomeHarness();
    await startClick({ bpm: 600, subdivision: "quintuplet", soundId });
    await advanceTime(500);

    expect(new Set(getIntervalsMs(audioDevice.getClickOnsets()).map(Math.round))).toEqual(new Set([20]));
  });

  test("plays the count-in with its own sound and without subdivisions", async () => {
    const { startClick, advanceTime, audioDevice, getClickOffsetsMs } = await createMetronomeHarness();
    await startClick(buildSettings({ beatsPerBar: 2, subdivision: "eighth", countInBars: 1 }));
    await advanceTime(1600);

    const [countInDownbeat, , downbeat] = audioDevice.getClickOnsets();
    expect(getClickOffsetsMs()).toEqual([0, 500, 1000, 1250, 1500]);
    expect(countInDownbeat.durationMs).toBeGreaterThan(2 * downbeat.durationMs);
  });

  test("applies the volume while playing", async () => {
    const { startClick, advanceTime, audioDevice, updateAppSettings } = await createMetronomeHarness();
    await startClick({ beatsPerBar: 1 });
    await advanceTime(100);

    updateAppSettings({ volume: 0.4 });
    await advanceTime(500);

    const [before, after] = audioDevice.getClickOnsets();
    expect(after.level / before.level).toBeCloseTo(0.5);
  });
});
