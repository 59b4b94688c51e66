import { getBeatPosition } from "@/core/metronome/beat-position";
import { createMetronomeHarness } from "@test/support/metronome-harness";
import { buildSettings } from "@test/support/timeline-builder";

const PRESET = { ...buildSettings({ bpm: 72, beatsPerBar: 3, soundId: "rim" }), id: "waltz", name: "Waltz" };
const TEMPO_RAMP = { endBpm: 200, stepBpm: 10, intervalBars: 1 };

async function restartApp({ advanceTime, services }) {
  await advanceTime(1000);
  const restarted = await createMetronomeHarness({ previousServices: services });
  await restarted.advanceTime(1000);
  return restarted;
}

describe("settings", () => {
  test("the last settings return on launch, stopped", async () => {
    const harness = await createMetronomeHarness();
    await harness.startClick({ bpm: 88, beatsPerBar: 5 });
    expect((await restartApp(harness)).getState()).toMatchObject({
      settings: { bpm: 88, beatsPerBar: 5 },
      running: false,
    });
  });

  test("a launch with a changed default sound leaves the stored settings intact", async () => {
    const harness = await createMetronomeHarness();
    harness.updateAppSettings({ defaultSoundId: "wood" });
    harness.getState().updateSettings({ bpm: 88 });
    expect((await restartApp(await restartApp(harness))).getState().settings.bpm).toBe(88);
  });

  test("the default sound applies when it is changed", async () => {
    const { updateAppSettings, getState } = await createMetronomeHarness();
    updateAppSettings({ defaultSoundId: "wood" });
    expect(getState().settings.soundId).toBe("wood");
  });

  test("the default sound applies at launch", async () => {
    const harness = await createMetronomeHarness();
    harness.getState().updateSettings({ soundId: "beep" });
    expect((await restartApp(harness)).getState().settings.soundId).toBe("click");
  });

  test("a loaded preset keeps its sound", async () => {
    const harness = await createMetronomeHarness();
    harness.getState().loadPreset(PRESET);
    harness.updateAppSettings({ defaultSoundId: "wood" });
    expect((await restartApp(harness)).getState().settings.soundId).toBe("rim");
  });

  test("loading a preset does not start playback", async () => {
    const { getState } = await createMetronomeHarness();
    getState().loadPreset(PRESET);
    expect(getState()).toMatchObject({ settings: { bpm: 72 }, presetId: "waltz", running: false });
  });
});

describe("solo playback", () => {
  test("a stop before the audio clock has started cancels the start", async () => {
    const { getState, advanceTime, audioDevice } = await createMetronomeHarness();
    getState().togglePlayback();
    getState().togglePlayback();
    await advanceTime(2000);
    expect(audioDevice.getClickOnsets()).toEqual([]);
  });

  test("start, stop and start in quick succession play one click track", async () => {
    const { getState, advanceTime, getClickOffsetsMs } = await createMetronomeHarness();
    for (let count = 0; count < 3; count += 1) getState().togglePlayback();
    await advanceTime(1400);
    expect(getClickOffsetsMs()).toEqual([0, 500, 1000]);
  });

  test("the displayed tempo follows a ramp and returns to its start on stop", async () => {
    const { startClick, getState, advanceTime } = await createMetronomeHarness();
    await startClick(buildSettings({ tempoRamp: TEMPO_RAMP }));
    await advanceTime(2005);
    expect(getState().displayedBpm).toBe(130);

    getState().stopPlayback();
    expect(getState().displayedBpm).toBe(120);
  });

  test("repeated steps during a ramp add to the tempo that it has reached", async () => {
    const { startClick, getState, advanceTime } = await createMetronomeHarness();
    await startClick(buildSettings({ tempoRamp: TEMPO_RAMP }));
    await advanceTime(2100);

    for (let count = 0; count < 3; count += 1) {
      getState().adjustBpm(1);
      await advanceTime(70);
    }
    await advanceTime(400);
    expect(getState().activeSettings.bpm).toBe(133);
  });

  test("a tempo edit during a ramp survives another edit in the same throttle interval", async () => {
    const { startClick, getState, advanceTime } = await createMetronomeHarness();
    await startClick(buildSettings({ tempoRamp: TEMPO_RAMP }));

    for (const changes of [{ soundId: "wood" }, { bpm: 150 }, { soundId: "rim" }]) getState().updateSettings(changes);
    await advanceTime(600);

    expect(getState().activeSettings).toMatchObject({ bpm: 150, soundId: "rim" });
  });

  test("the store does not change from beat to beat", async () => {
    const { startClick, store, advanceTime } = await createMetronomeHarness();
    await startClick();
    await advanceTime(100);
    const listener = jest.fn();
    store.subscribe(listener);
    await advanceTime(20_000);
    expect(listener).not.toHaveBeenCalled();
  });

  test("the last clicks are still listed after a stop, and no later ones", async () => {
    const { startClick, getState, advanceTime } = await createMetronomeHarness();
    const startMs = await startClick();
    await advanceTime(600);
    getState().stopPlayback();
    const offsetsMs = getState()
      .getClickTimesMs(0, 5000)
      .map((timeMs) => timeMs - startMs);
    expect(offsetsMs).toEqual([expect.closeTo(0, -1), expect.closeTo(500, -1)]);
  });

  test("a preview plays the sound once", async () => {
    const { getState, advanceTime, audioDevice } = await createMetronomeHarness();
    getState().previewSound("cowbell");
    await advanceTime(10_000);
    expect(audioDevice.getClickOnsets().map(({ durationMs }) => Math.round(durationMs))).toEqual([49]);
  });

  test.each([true, false])("with keepAwake %s the screen lock follows playback", async (keepAwake) => {
    const { startClick, getState, services, updateAppSettings } = await createMetronomeHarness();
    updateAppSettings({ keepAwake });
    await startClick();
    expect(services.keepAwake.activeTags.has("metronome")).toBe(keepAwake);

    getState().stopPlayback();
    expect(services.keepAwake.activeTags.size).toBe(0);
  });
});

describe("an audio delay of 200 ms", () => {
  async function startDelayedClick() {
    const harness = await createMetronomeHarness();
    harness.updateAppSettings({ haptics: true, outputLatencyMs: { speaker: 200, wired: 0, bluetooth: 0 } });
    return { ...harness, renderedAtMs: await harness.startClick() };
  }

  test("puts the orb 200 ms after the rendered click", async () => {
    const { getState, referenceClock, renderedAtMs } = await startDelayedClick();
    const wallOffsetMs = referenceClock.getWallTimeMs() - referenceClock.getMonotonicTimeMs();
    const getBeatIndex = (offsetMs) =>
      getBeatPosition(getState().beatAnchor, wallOffsetMs + renderedAtMs + offsetMs).beatIndex;
    expect([getBeatIndex(695), getBeatIndex(705)]).toEqual([0, 1]);
  });

  test("puts the haptic 200 ms after the rendered click", async () => {
    const { advanceTime, services, renderedAtMs } = await startDelayedClick();
    await advanceTime(3000);
    const offsetsMs = services.haptics.playedEffects.map(({ referenceTimeMs }) => referenceTimeMs - renderedAtMs);
    expect(offsetsMs).toEqual([expect.closeTo(200, -1), expect.closeTo(2200, -1)]);
  });

  test("leaves the solo click in place when it is changed", async () => {
    const { advanceTime, updateAppSettings, getClickOffsetsMs } = await startDelayedClick();
    updateAppSettings({ outputLatencyMs: { speaker: 20, wired: 0, bluetooth: 0 } });
    await advanceTime(1100);
    expect(getClickOffsetsMs()).toEqual([0, 500, 1000]);
  });
});

describe("interruptions and failures in solo mode", () => {
  test.each(["interruption-began", "output-disconnected", "stop-requested"])("%s stops playback", async (event) => {
    const { startClick, getState, advanceTime, audioDevice, getClickOffsetsMs } = await createMetronomeHarness();
    await startClick();
    audioDevice.emitEvent(event);
    audioDevice.emitEvent("interruption-ended");
    await advanceTime(2000);
    expect([getState().running, getClickOffsetsMs()]).toEqual([false, [0]]);
  });

  test("the click continues after a stalled clock is recovered", async () => {
    const { startClick, advanceTime, audioDevice } = await createMetronomeHarness();
    await startClick();
    audioDevice.stallClock();
    await advanceTime(3000);
    expect(audioDevice.getClickOnsets()).toHaveLength(4);
  });

  test.each([
    ["a clock that never advances", (device) => device.pauseClock()],
    ["a refused session", (device) => (device.isActivationRefused = true)],
    ["an unreadable sound", (device) => jest.spyOn(device, "loadSample").mockRejectedValue(new Error("No such file"))],
  ])("%s stops playback with an error", async (_name, breakDevice) => {
    const { getState, advanceTime, audioDevice, notices } = await createMetronomeHarness();
    breakDevice(audioDevice);
    getState().startPlayback();
    await advanceTime(4000);
    expect(getState()).toMatchObject({ running: false, hasAudioError: true });
    expect(notices.getState().notice.kind).toBe("error");
  });

  test("a retry after a failure plays", async () => {
    const { getState, advanceTime, audioDevice, getClickOffsetsMs } = await createMetronomeHarness();
    audioDevice.isActivationRefused = true;
    getState().startPlayback();
    await advanceTime(100);

    audioDevice.isActivationRefused = false;
    getState().retryAudio();
    await advanceTime(1000);
    expect([getState().hasAudioError, getClickOffsetsMs()]).toEqual([false, [0, 500]]);
  });
});
