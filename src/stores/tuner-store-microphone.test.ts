import { createTunerHarness } from "@test/support/tuner-harness";

const A4 = 69;
let tuner;

beforeEach(async () => {
  tuner = await createTunerHarness();
});

async function setInForeground(isInForeground) {
  tuner.services.appLifecycle.setInForeground(isInForeground);
  await tuner.advanceTime(500);
}

describe("visibility", () => {
  test("the microphone stays off until a tuner opens", async () => {
    await tuner.advanceTime(1000);
    expect(tuner.microphone).toMatchObject({ listener: null, dialogCount: 0 });
  });

  test("closing the last tuner turns the microphone off", async () => {
    const closeTuner = await tuner.openTuner();
    closeTuner();
    await tuner.advanceTime(0);
    expect(tuner.microphone.listener).toBeNull();
  });

  test("the screen stays awake only while the tuner listens", async () => {
    const closeTuner = await tuner.openTuner();
    expect([...tuner.services.keepAwake.activeTags]).toEqual(["tuner"]);
    closeTuner();
    await tuner.advanceTime(0);
    expect([...tuner.services.keepAwake.activeTags]).toEqual([]);
  });

  test("a second tuner keeps listening when the first closes", async () => {
    const closeFirstTuner = await tuner.openTuner();
    await tuner.openTuner();
    closeFirstTuner();
    await tuner.advanceTime(200);
    expect(tuner.getLiveMidi()).toBe(A4);
  });

  test("closing before the recorder has started leaves it off", async () => {
    const closeTuner = tuner.getState().openTuner();
    await tuner.advanceTime(1);
    closeTuner();
    await tuner.advanceTime(500);
    expect(tuner.microphone.listener).toBeNull();
  });

  test("closing while the audio session starts never opens the microphone", async () => {
    const startSpy = jest.spyOn(tuner.microphone, "start");
    const closeTuner = tuner.getState().openTuner();
    jest.spyOn(tuner.services.audioDevice, "activateSession").mockImplementationOnce(async () => closeTuner());
    await tuner.advanceTime(500);
    expect(startSpy).not.toHaveBeenCalled();
  });

  test("the microphone is off in the background, and on again afterwards", async () => {
    await tuner.openTuner();
    await setInForeground(false);
    expect(tuner.microphone.listener).toBeNull();
    await setInForeground(true);
    expect(tuner.getLiveMidi()).toBe(A4);
  });
});

describe("permission", () => {
  test.each([
    ["denied", "denied"],
    ["dismissed", "needs-permission"],
  ])("a %s dialog gives the status %s", async (dialogResult, status) => {
    tuner.microphone.dialogResult = dialogResult;
    await tuner.openTuner();
    expect(tuner.getState().status).toBe(status);
  });

  test("returning to the app shows no second dialog", async () => {
    tuner.microphone.dialogResult = "denied";
    await tuner.openTuner();
    await setInForeground(false);
    await setInForeground(true);
    expect(tuner.microphone.dialogCount).toBe(1);
  });

  test("a denial stays on screen while the user is away, so the gauge does not flash on return", async () => {
    tuner.microphone.dialogResult = "denied";
    await tuner.openTuner();
    await setInForeground(false);
    expect(tuner.getState().status).toBe("denied");
  });

  test("a retry shows the dialog again", async () => {
    tuner.microphone.dialogResult = "dismissed";
    await tuner.openTuner();
    tuner.microphone.dialogResult = "granted";
    tuner.getState().retryMicrophone();
    await tuner.advanceTime(500);
    expect(tuner.getLiveMidi()).toBe(A4);
  });
});

describe("audio session", () => {
  test("the recording category is set before the recorder starts", async () => {
    const categories = [];
    jest
      .spyOn(tuner.microphone, "start")
      .mockImplementation(async () => void categories.push(tuner.services.audioDevice.category));
    await tuner.openTuner();
    expect(categories).toEqual([expect.objectContaining({ isRecording: true })]);
  });

  test("the click continues in the playback category after the tuner closes", async () => {
    tuner.stores.metronome.getState().togglePlayback();
    const closeTuner = await tuner.openTuner();
    closeTuner();
    await tuner.advanceTime(100);
    expect(tuner.services.audioDevice.category).toMatchObject({ isRecording: false });
    expect(tuner.stores.metronome.getState().running).toBe(true);
  });

  test("opening the tuner during a call gives the busy status", async () => {
    tuner.services.audioDevice.isActivationRefused = true;
    tuner.microphone.isUnavailable = true;
    await tuner.openTuner();
    expect(tuner.getState().status).toBe("busy");
  });

  test("opening the tuner plays no click", async () => {
    await tuner.openTuner();
    expect(tuner.services.audioDevice.getClickOnsets()).toEqual([]);
  });
});

describe("recovery", () => {
  beforeEach(() => tuner.openTuner());

  test("440 Hz reads A4 again after the input changes from 48 to 44.1 kHz", async () => {
    tuner.microphone.sampleRateHz = 44_100;
    await tuner.advanceTime(500);
    expect(tuner.getLiveMidi()).not.toBe(A4);
    await tuner.advanceTime(3500);
    expect(tuner.getLiveMidi()).toBe(A4);
  });

  test("a reported route change restarts the recorder at once", async () => {
    await tuner.advanceTime(1000);
    tuner.microphone.sampleRateHz = 16_000;
    tuner.services.audioDevice.emitEvent("route-changed");
    await tuner.advanceTime(300);
    expect(tuner.getLiveMidi()).toBe(A4);
  });

  test("the route change that starting the recorder causes does not restart it", async () => {
    const startSpy = jest.spyOn(tuner.microphone, "start");
    tuner.services.audioDevice.emitEvent("route-changed");
    await tuner.advanceTime(300);
    expect(startSpy).not.toHaveBeenCalled();
  });

  test("a recorder that stops delivering is restarted", async () => {
    tuner.microphone.listener = null;
    await tuner.advanceTime(3500);
    expect(tuner.microphone.listener).not.toBeNull();
  });

  test("one recorder error is recovered from", async () => {
    tuner.microphone.listener.onError();
    await tuner.advanceTime(500);
    expect(tuner.getLiveMidi()).toBe(A4);
  });

  test("repeated errors end in the failed status", async () => {
    for (let errorCount = 0; errorCount < 3; errorCount++) {
      tuner.microphone.listener.onError();
      await tuner.advanceTime(200);
    }
    expect([tuner.getState().status, tuner.microphone.listener]).toEqual(["failed", null]);
  });

  test("a call makes the tuner busy until it ends", async () => {
    tuner.services.audioDevice.emitEvent("interruption-began");
    await tuner.advanceTime(500);
    expect(tuner.getState().status).toBe("busy");
    tuner.services.audioDevice.emitEvent("interruption-ended");
    await tuner.advanceTime(500);
    expect(tuner.getLiveMidi()).toBe(A4);
  });

  test("blocks that queued up during a stall are not shown", async () => {
    const { listener } = tuner.microphone;
    tuner.microphone.listener = null;
    await tuner.advanceTime(1000);
    const { display } = tuner.getState();
    listener.onBlock(new Float32Array(9600), 48_000);
    expect(tuner.getState().display).toBe(display);
  });
});
