import { DEFAULT_SETTINGS } from "@/core/settings/settings";
import { createFakeServices } from "@test/fakes/fake-services";
import { createVirtualClock } from "@test/fakes/virtual-clock";

import { createAudioSession } from "./audio-session";

function createSession() {
  const referenceClock = createVirtualClock();
  const services = createFakeServices({ referenceClock });
  const session = createAudioSession(services);
  const { advanceTime } = referenceClock;
  const events = [];
  session.subscribe((event) => events.push(event));

  async function acquireReadyLease(use) {
    const lease = session.acquireLease(use);
    await advanceTime(200);
    return lease;
  }
  return { ...services, session, events, advanceTime, acquireReadyLease };
}

describe("leases", () => {
  test("a lease is ready only once the audio clock advances", async () => {
    const { session, audioDevice, advanceTime } = createSession();
    const onReady = jest.fn();
    audioDevice.pauseClock();
    session.acquireLease("click").ready.then(onReady);
    await advanceTime(500);
    expect(onReady).not.toHaveBeenCalled();

    audioDevice.resumeClock();
    await advanceTime(200);
    expect(onReady).toHaveBeenCalledWith(true);
  });

  test("the click takes focus and shows the notification until it is released", async () => {
    const { audioDevice, acquireReadyLease, advanceTime } = createSession();
    const lease = await acquireReadyLease("click");
    expect(audioDevice).toMatchObject({ focus: "shared", notificationTitle: "Metronome" });

    lease.release();
    await advanceTime(0);
    expect(audioDevice).toMatchObject({ focus: "none", notificationTitle: null });
  });

  test("the tuner records without focus or a notification", async () => {
    const { audioDevice, acquireReadyLease } = createSession();
    await acquireReadyLease("tuner");
    expect(audioDevice).toMatchObject({ category: { isRecording: true }, focus: "none", notificationTitle: null });
  });

  test("the recording category ends with the tuner's lease", async () => {
    const { audioDevice, acquireReadyLease, advanceTime } = createSession();
    (await acquireReadyLease("tuner")).release();
    await advanceTime(0);
    expect(audioDevice.category.isRecording).toBe(false);
  });

  test("turning mixing off takes exclusive audio while playing", async () => {
    const { session, audioDevice, acquireReadyLease, advanceTime } = createSession();
    await acquireReadyLease("click");
    session.applySettings({ ...DEFAULT_SETTINGS, mixWithOtherApps: false });
    await advanceTime(0);
    expect(audioDevice).toMatchObject({ category: { mixWithOtherApps: false }, focus: "exclusive" });
  });

  test("the session stays active while another lease is held", async () => {
    const { session, acquireReadyLease, advanceTime } = createSession();
    await acquireReadyLease("sync");
    (await acquireReadyLease("click")).release();
    await advanceTime(60_000);
    expect(session.isClockRunning()).toBe(true);
  });

  test("the session is deactivated after the last lease, also under Android's lock screen", async () => {
    const { audioDevice, clock, acquireReadyLease, advanceTime } = createSession();
    const lease = await acquireReadyLease("click");
    clock.suspendTimers();
    lease.release();
    await advanceTime(6000);
    expect(audioDevice.category).toBeNull();
  });

  test("a failed notification does not fail the sound", async () => {
    const { audioDevice, acquireReadyLease } = createSession();
    jest.spyOn(audioDevice, "setNotification").mockRejectedValue(new Error("No activity"));
    expect(await (await acquireReadyLease("click")).ready).toBe(true);
  });

  test("a notification whose controls failed is still hidden on release", async () => {
    const { audioDevice, acquireReadyLease, advanceTime } = createSession();
    jest.spyOn(audioDevice, "setNotification").mockImplementationOnce(async (title) => {
      audioDevice.notificationTitle = title;
      throw new Error("enableControl failed");
    });
    (await acquireReadyLease("click")).release();
    await advanceTime(0);
    expect(audioDevice.notificationTitle).toBeNull();
  });
});

describe("recovery", () => {
  test("a refused activation resolves the lease to false", async () => {
    const { audioDevice, acquireReadyLease } = createSession();
    audioDevice.isActivationRefused = true;
    expect(await (await acquireReadyLease("click")).ready).toBe(false);
  });

  test("a stalled clock is restarted", async () => {
    const { audioDevice, events, acquireReadyLease, advanceTime } = createSession();
    await acquireReadyLease("click");
    audioDevice.stallClock();
    await advanceTime(1500);
    expect(events).toEqual(["clock-started", "clock-started"]);
  });

  test("a clock that cannot be restarted fails once", async () => {
    const { audioDevice, events, acquireReadyLease, advanceTime } = createSession();
    await acquireReadyLease("click");
    audioDevice.pauseClock();
    await advanceTime(20_000);
    expect(events).toEqual(["clock-started", "clock-failed"]);
  });

  test("a clock that a call has stopped is left alone", async () => {
    const { audioDevice, events, acquireReadyLease, advanceTime } = createSession();
    await acquireReadyLease("sync");
    audioDevice.emitEvent("interruption-began");
    audioDevice.stallClock();
    await advanceTime(20_000);
    expect(events).toEqual(["clock-started", "interruption-began"]);
  });

  test("an interruption that reports no end is recovered on the return to the foreground", async () => {
    const { session, audioDevice, appLifecycle, acquireReadyLease, advanceTime } = createSession();
    await acquireReadyLease("sync");
    audioDevice.emitEvent("interruption-began");
    audioDevice.stallClock();
    await advanceTime(5000);

    appLifecycle.setInForeground(true);
    await advanceTime(200);
    expect(session.isClockRunning()).toBe(true);
  });
});

describe("output route", () => {
  test("a change that the platform does not report is found by polling", async () => {
    const { session, audioDevice, acquireReadyLease, advanceTime } = createSession();
    await acquireReadyLease("click");
    audioDevice.setOutputRoute("bluetooth");
    await advanceTime(2100);
    expect(session.getOutputRoute()).toBe("bluetooth");
  });

  test("the override in the settings wins", () => {
    const { session } = createSession();
    session.applySettings({ ...DEFAULT_SETTINGS, outputRouteOverride: "wired" });
    expect([session.getDetectedRoute(), session.getOutputRoute()]).toEqual(["speaker", "wired"]);
  });
});

describe("background clock", () => {
  test("a timeout fires once while timers are suspended", async () => {
    const { session, clock, acquireReadyLease, advanceTime } = createSession();
    await acquireReadyLease("sync");
    const callback = jest.fn();
    clock.suspendTimers();
    session.backgroundClock.startTimeout(callback, 8000);
    await advanceTime(8110);
    expect(callback).toHaveBeenCalledTimes(1);

    clock.resumeTimers();
    expect(callback).toHaveBeenCalledTimes(1);
  });

  test("a timeout that an earlier one cancels on the same tick does not fire", async () => {
    const { session, clock, acquireReadyLease, advanceTime } = createSession();
    await acquireReadyLease("sync");
    const callback = jest.fn();
    clock.suspendTimers();
    session.backgroundClock.startTimeout(() => cancelSecond(), 1000);
    const cancelSecond = session.backgroundClock.startTimeout(callback, 1000);
    await advanceTime(2000);
    expect(callback).not.toHaveBeenCalled();
  });
});

test("a loop fades in and out without a step", async () => {
  const { session, audioDevice, acquireReadyLease, advanceTime } = createSession();
  await acquireReadyLease("drone");
  const stopLoop = session.playLoop(new Float32Array(4800).fill(0.25));
  await advanceTime(500);
  stopLoop();
  await advanceTime(500);

  const output = audioDevice.renderOutput();
  const steps = output.subarray(1).map((sample, index) => Math.abs(sample - output[index]));
  expect(Math.max(...output)).toBeCloseTo(0.25 * DEFAULT_SETTINGS.volume);
  expect(Math.max(...steps)).toBeLessThan(0.001);
  expect(output.at(-1)).toBe(0);
});
