import { createMetronomeHarness, getIntervalsMs } from "@test/support/metronome-harness";
import { buildSettings } from "@test/support/timeline-builder";

const SHARED_CLOCK_LEAD_MS = 7_000_000;

/** A device whose offset to the shared clock is known exactly. Its times are in reference time, from 0. */
async function createDevice(options) {
  const harness = await createMetronomeHarness({ clock: { offsetMs: 123_456 }, ...options });
  const { referenceClock, services, audioDevice, getState } = harness;
  const sentStates = [];
  return {
    ...harness,
    sentStates,
    enterSync: (role) =>
      getState().enterSync({
        role,
        getClockOffsetMs: () =>
          SHARED_CLOCK_LEAD_MS + referenceClock.getMonotonicTimeMs() - services.clock.getMonotonicTimeMs(),
        sendState: (state) => sentStates.push({ ...state, startAt: state.startAt - SHARED_CLOCK_LEAD_MS }),
      }),
    receiveState: (startAt, overrides) =>
      getState().applyRemoteState({
        ...buildSettings(overrides),
        running: true,
        startAt: SHARED_CLOCK_LEAD_MS + startAt,
      }),
    advanceTo: (timeMs) => referenceClock.advanceTime(timeMs - referenceClock.getMonotonicTimeMs()),
    /** Rounds to 2 ms, which hides the error of the audio clock mapping. */
    getClickTimesMs: () => audioDevice.getClickOnsets().map(({ timeMs }) => 2 * Math.round(timeMs / 2)),
  };
}

/** Plays 120 BPM from 1000 ms. The time is then 1100 ms. */
async function createPlayingDevice(role, options) {
  const device = await createDevice(options);
  device.enterSync(role);
  await device.advanceTo(400);
  if (role === "leader") device.getState().startPlayback();
  else device.receiveState(1000);
  await device.advanceTo(1100);
  return device;
}

describe("leader", () => {
  test("plays a change on the bar line that it sends", async () => {
    const { getState, advanceTo, sentStates, getClickTimesMs } = await createPlayingDevice("leader");
    getState().updateSettings({ bpm: 60 });
    await advanceTo(4100);
    expect(sentStates.map(({ bpm, startAt }) => [bpm, startAt])).toEqual([
      [120, 1000],
      [60, 3000],
    ]);
    expect(getClickTimesMs()).toEqual([1000, 1500, 2000, 2500, 3000, 4000]);
  });

  test("shows a change as pending until its bar line", async () => {
    const { getState, advanceTo } = await createPlayingDevice("leader");
    getState().updateSettings({ bpm: 60 });
    await advanceTo(2995);
    expect(getState()).toMatchObject({ pendingChange: "settings", activeSettings: { bpm: 120 } });

    await advanceTo(3005);
    expect(getState()).toMatchObject({ pendingChange: null, activeSettings: { bpm: 60 } });
  });

  test("sends one state for a drag, however slow", async () => {
    const { getState, advanceTime, sentStates } = await createPlayingDevice("leader");
    getState().setDragging(true);
    for (let step = 0; step < 10; step += 1) {
      getState().adjustBpm(1);
      await advanceTime(400);
    }
    getState().setDragging(false);
    await advanceTime(300);
    expect(sentStates.map(({ bpm }) => bpm)).toEqual([120, 130]);
  });

  test("stops on the bar line, or 600 ms after a second press", async () => {
    const { getState, advanceTo, sentStates, getClickTimesMs } = await createPlayingDevice("leader");
    getState().togglePlayback();
    getState().togglePlayback();
    await advanceTo(4000);
    expect(sentStates.slice(1).map(({ startAt }) => startAt)).toEqual([3000, 1700]);
    expect(getClickTimesMs()).toEqual([1000, 1500]);
  });

  test("carries a solo click into the sync session", async () => {
    const { startClick, enterSync, getState, advanceTime, getClickOffsetsMs } = await createDevice();
    await startClick();
    await advanceTime(420);
    enterSync("leader");
    getState().broadcastState();
    await advanceTime(2200);
    expect(getClickOffsetsMs()).toEqual(
      [0, 500, 1000, 1500, 2000, 2500].map((offsetMs) => expect.closeTo(offsetMs, -1)),
    );
  });

  test("can change nothing while reconnecting", async () => {
    const { getState, advanceTime, sentStates } = await createPlayingDevice("leader");
    getState().setReconnecting(true);
    getState().updateSettings({ bpm: 60 });
    getState().stopPlayback();
    await advanceTime(1000);
    expect(sentStates).toHaveLength(1);
  });
});

describe("member", () => {
  test("stops its solo click on joining", async () => {
    const { startClick, enterSync, advanceTime, getClickOffsetsMs } = await createDevice();
    await startClick();
    enterSync("member");
    await advanceTime(2000);
    expect(getClickOffsetsMs()).toEqual([0]);
  });

  test("ignores edits, presets and Stop", async () => {
    const { getState } = await createPlayingDevice("member");
    getState().adjustBpm(5);
    getState().loadPreset({ ...buildSettings({ bpm: 72 }), id: "slow" });
    getState().stopPlayback();
    expect(getState()).toMatchObject({ settings: { bpm: 120 }, presetId: null, running: true, pendingChange: null });
  });

  test("snaps to the grid of a late state, with no burst of clicks", async () => {
    const { receiveState, advanceTo, getClickTimesMs } = await createPlayingDevice("member");
    await advanceTo(3700);
    receiveState(3000, { bpm: 200 });
    await advanceTo(4300);
    expect(getClickTimesMs().slice(4)).toEqual([3000, 3500, 3900, 4200]);
  });

  test("is unaffected by a repeated state", async () => {
    const { receiveState, advanceTo, getClickTimesMs } = await createPlayingDevice("member");
    for (let timeMs = 1400; timeMs < 1600; timeMs += 10) {
      await advanceTo(timeMs);
      receiveState(1000);
    }
    await advanceTo(2100);
    expect(getClickTimesMs()).toEqual([1000, 1500, 2000]);
  });

  test("is heard on the grid when its output latency is set", async () => {
    const { updateAppSettings, advanceTo, getClickTimesMs } = await createPlayingDevice("member", {
      audioDevice: { outputLatencyMs: 200 },
    });
    updateAppSettings({ outputLatencyMs: { speaker: 200, wired: 0, bluetooth: 0 } });
    await advanceTo(2100);
    expect(getClickTimesMs()).toEqual([1200, 1500, 2000]);
  });

  test("neither doubles nor drops a click while the audio delay is dragged", async () => {
    const { updateAppSettings, advanceTime, audioDevice } = await createPlayingDevice("member");
    for (let step = 0; step < 400; step += 1) {
      updateAppSettings({
        outputLatencyMs: { speaker: 4 * Math.abs((step % 100) - 50) - 100, wired: 0, bluetooth: 0 },
      });
      await advanceTime(20);
    }
    const intervalsMs = getIntervalsMs(audioDevice.getClickOnsets());
    expect(intervalsMs.filter((intervalMs) => Math.abs(intervalMs - 500) > 150)).toEqual([]);
  });

  test("stays within 1 ms with an audio clock 50 ppm fast", async () => {
    const { advanceTo, audioDevice } = await createPlayingDevice("member", { audioDevice: { driftPpm: 50 } });
    await advanceTo(180_000);
    const errorsMs = audioDevice.getScheduledOnsets().map(({ timeMs }, index) => Math.abs(timeMs - 1000 - 500 * index));
    expect(Math.max(...errorsMs)).toBeLessThan(1);
  });

  test("is back on the grid for the next click after an audio clock pause", async () => {
    const { advanceTo, audioDevice, getClickTimesMs } = await createPlayingDevice("member");
    audioDevice.pauseClock();
    await advanceTo(1730);
    audioDevice.resumeClock();
    await advanceTo(2600);
    expect(getClickTimesMs()).toEqual([1000, 2000, 2500]);
  });

  test("is muted by a call and returns in phase after it", async () => {
    const { advanceTo, audioDevice, getClickTimesMs } = await createPlayingDevice("member");
    audioDevice.emitEvent("interruption-began");
    audioDevice.stallClock();
    await advanceTo(9700);
    audioDevice.emitEvent("interruption-ended");
    await advanceTo(10_600);
    expect(getClickTimesMs()).toEqual([1000, 10_000, 10_500]);
  });

  test("stays muted after a call if it was muted before", async () => {
    const { audioDevice, getState } = await createPlayingDevice("member");
    audioDevice.emitEvent("stop-requested");
    audioDevice.emitEvent("interruption-began");
    audioDevice.emitEvent("interruption-ended");
    expect(getState()).toMatchObject({ isMuted: true, running: true });
  });

  test("shows an audio failure until the clock runs again", async () => {
    const { advanceTime, audioDevice, getState } = await createPlayingDevice("member");
    audioDevice.pauseClock();
    await advanceTime(4000);
    expect(getState().hasAudioError).toBe(true);

    audioDevice.resumeClock();
    await advanceTime(300);
    expect(getState().hasAudioError).toBe(false);
  });

  test("follows the leader's start on screen when the audio is refused", async () => {
    const { audioDevice, enterSync, receiveState, advanceTo, getState } = await createDevice();
    audioDevice.isActivationRefused = true;
    enterSync("member");
    receiveState(1000);
    await advanceTo(1100);
    expect(getState()).toMatchObject({ hasAudioError: true, running: true, pendingChange: null });
  });

  test("carries on in phase, unlocked, after leaving", async () => {
    const { advanceTo, getState, getClickTimesMs } = await createPlayingDevice("member");
    getState().leaveSync();
    await advanceTo(2100);
    expect(getClickTimesMs()).toEqual([1000, 1500, 2000]);
    expect(getState()).toMatchObject({ mode: "solo", isLocked: false });
  });

  test("stays stopped when the audio returns after a call in which the sync session ended", async () => {
    const { advanceTo, audioDevice, audioSession, getState, getClickTimesMs } = await createPlayingDevice("member");
    audioDevice.emitEvent("interruption-began");
    audioDevice.pauseClock();
    getState().applyRemoteState({ ...buildSettings(), running: false, startAt: SHARED_CLOCK_LEAD_MS + 9000 });
    await advanceTo(10_000);
    getState().leaveSync();

    audioDevice.resumeClock();
    audioSession.acquireLease("tuner");
    await advanceTo(12_000);

    expect([getState().running, getClickTimesMs()]).toEqual([false, [1000]]);
  });

  test("stays silent after leaving while muted", async () => {
    const { advanceTo, getState, getClickTimesMs } = await createPlayingDevice("member");
    getState().setMuted(true);
    getState().leaveSync();
    await advanceTo(3000);
    expect([getState().running, getClickTimesMs()]).toEqual([false, [1000]]);
  });
});
