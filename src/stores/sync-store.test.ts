import { EMPTY_PRACTICE_PLAN } from "@/core/metronome/practice-plan";
import { createEnsemble, getClickTimesMs } from "@test/support/ensemble";
import { JOIN_CODE } from "@test/support/sync-devices";

/** The specification's limit. It applies from the first click. */
const MAX_ERROR_MS = 10;
/** The limit once the clock estimate has settled. */
const SETTLED_ERROR_MS = 1.5;
const BAR_MS = 2000;

let ensemble;
let leader;

const getTimeMs = () => ensemble.clock.getMonotonicTimeMs();
const advanceTime = (durationMs) => ensemble.clock.advanceTime(durationMs);
const getMetronome = (device) => device.stores.metronome.getState();
const getSync = (device) => device.stores.sync.getState();
const addMember = (options) =>
  ensemble.addMember({ seed: "member", clockDriftPpm: -40, outputLatencyMs: 150, ...options });

async function measureMaxErrorMs(first, second, durationMs) {
  return Math.max(...(await ensemble.measureErrorsMs(first, second, durationMs)));
}

/** Rounded to 10 ms. */
function getIntervalsMs(device, startTimeMs) {
  const timesMs = getClickTimesMs(device, startTimeMs);
  return timesMs.slice(1).map((timeMs, index) => 10 * Math.round((timeMs - timesMs[index]) / 10));
}

function getDownbeatTimesMs(device, startTimeMs) {
  const onsets = device.services.audioDevice.getScheduledOnsets().filter(({ timeMs }) => timeMs >= startTimeMs);
  const maxLevel = Math.max(...onsets.map(({ level }) => level));
  return onsets.filter(({ level }) => level > 0.95 * maxLevel).map(({ timeMs }) => timeMs);
}

/** Starts 120 BPM in 4/4, and stops the time `leadTimeMs` before the eighth bar line, which it returns. */
async function playUntilBarLine(leadTimeMs) {
  getMetronome(leader).startPlayback();
  await advanceTime(6 * BAR_MS);
  const barLineTimeMs = getDownbeatTimesMs(leader, 0).at(-1) + 2 * BAR_MS;
  await advanceTime(barLineTimeMs - leadTimeMs - getTimeMs());
  return barLineTimeMs;
}

beforeEach(async () => {
  ensemble = createEnsemble();
  leader = await ensemble.addLeader({ seed: "leader", clockDriftPpm: 30, outputLatencyMs: 24 });
});

describe("joining", () => {
  test("a member who joins in bar 37 of 7/8, after two tempo changes, has the leader's beat 1", async () => {
    getMetronome(leader).updateSettings({ bpm: 420, beatsPerBar: 7, beatUnit: 8 });
    getMetronome(leader).startPlayback();
    for (const bpm of [350, 400]) {
      await advanceTime(10_000);
      getMetronome(leader).updateSettings({ bpm });
    }
    while (getDownbeatTimesMs(leader, 0).length < 37) await advanceTime(500);

    const member = await addMember();
    const startTimeMs = getDownbeatTimesMs(leader, 0).at(-1) + 500;
    await advanceTime(5000);

    const [memberDownbeatMs] = getDownbeatTimesMs(member, startTimeMs);
    expect(Math.abs(memberDownbeatMs - getDownbeatTimesMs(leader, startTimeMs)[0])).toBeLessThan(MAX_ERROR_MS);
  });

  test.each([
    ["change", (metronome) => metronome.updateSettings({ bpm: 90 })],
    ["stop", (metronome) => metronome.stopPlayback()],
  ])(
    "a member who joins while a %s is pending clicks at once, then changes with everyone",
    async (_name, makeChange) => {
      getMetronome(leader).updateSettings({ beatsPerBar: 16 });
      getMetronome(leader).startPlayback();
      await advanceTime(1000);
      makeChange(getMetronome(leader));
      await advanceTime(500);

      const member = await addMember();

      expect(getClickTimesMs(member)).not.toEqual([]);
      expect(await measureMaxErrorMs(leader, member, 10_000)).toBeLessThan(MAX_ERROR_MS);
    },
  );

  test("a click that plays solo carries on when its device hosts", async () => {
    const device = await ensemble.addDevice({ seed: "soloist" });
    getMetronome(device).startPlayback();
    await advanceTime(1000);

    getSync(device).hostSession();
    await advanceTime(6000);

    expect(new Set(getIntervalsMs(device, 0))).toEqual(new Set([500]));
  });

  test("a failed join leaves the metronome in solo mode", async () => {
    const device = await ensemble.addDevice({ seed: "member" });

    getSync(device).joinSession("AAAAAA");
    await advanceTime(1000);

    expect(getSync(device)).toMatchObject({ status: "idle", failure: "session-not-found" });
    expect(getMetronome(device)).toMatchObject({ mode: "solo", isLocked: false });
  });

  test("a member who joins another session leaves the first", async () => {
    const member = await addMember();
    const otherLeader = await ensemble.addLeader({ seed: "other leader" });

    getSync(member).joinSession(getSync(otherLeader).code);
    await advanceTime(2000);

    expect([getSync(leader).memberCount, getSync(otherLeader).memberCount]).toEqual([0, 1]);
  });
});

describe("changes", () => {
  test("a tempo change 50 ms before a bar line takes effect on the following one, for everyone", async () => {
    const member = await addMember();
    const barLineTimeMs = await playUntilBarLine(50);

    getMetronome(leader).updateSettings({ bpm: 150 });
    await advanceTime(3000);

    for (const device of [leader, member]) {
      expect(getIntervalsMs(device, barLineTimeMs - 20)).toEqual([500, 500, 500, 500, 400, 400]);
    }
  });

  test("both sides show a change as pending until its bar line", async () => {
    const member = await addMember();
    await playUntilBarLine(1500);
    const getPendingChanges = () => [leader, member].map((device) => getMetronome(device).pendingChange);

    getMetronome(leader).updateSettings({ bpm: 150 });
    await advanceTime(1000);
    expect(getPendingChanges()).toEqual(["settings", "settings"]);
    await advanceTime(1000);
    expect(getPendingChanges()).toEqual([null, null]);
  });

  test("dragging the dial sends one change", async () => {
    const member = await addMember();
    await playUntilBarLine(0);
    const receivedBpms = new Set();
    member.stores.metronome.subscribe(({ settings }) => receivedBpms.add(settings.bpm));

    getMetronome(leader).setDragging(true);
    for (let bpm = 121; bpm <= 160; bpm++) {
      getMetronome(leader).updateSettings({ bpm });
      await advanceTime(50);
    }
    getMetronome(leader).setDragging(false);
    await advanceTime(1000);

    expect([...receivedBpms].filter((bpm) => bpm !== 120)).toEqual([160]);
  });

  test("the leader's count-in, speed trainer and silent bars apply to everyone", async () => {
    const member = await addMember();
    const tempoRamp = { endBpm: 200, stepBpm: 20, intervalBars: 2 };
    const mutedBarCycle = { audibleBars: 2, mutedBars: 1 };
    getMetronome(leader).updateSettings({
      practice: { ...EMPTY_PRACTICE_PLAN, countInBars: 1, tempoRamp, mutedBarCycle },
    });

    getMetronome(leader).startPlayback();

    expect(await measureMaxErrorMs(leader, member, 22_000)).toBeLessThan(MAX_ERROR_MS);
    expect(getIntervalsMs(member, 0)).toEqual(expect.arrayContaining([500, 300, 1500]));
  });

  test("a state that arrives after its startAt snaps to the new grid without a burst of clicks", async () => {
    const member = await addMember();
    await playUntilBarLine(1000);
    member.link.refuseConnections();
    member.link.closeSockets();
    getMetronome(leader).updateSettings({ bpm: 170 });
    await advanceTime(4000);

    member.link.restore();
    await advanceTime(6000);

    expect(await measureMaxErrorMs(leader, member, 4000)).toBeLessThan(SETTLED_ERROR_MS);
    expect(Math.min(...getIntervalsMs(member, 0))).toBeGreaterThanOrEqual(170);
  });
});

describe("clocks", () => {
  test("an audio clock that is 50 ppm fast stays within 1.5 ms for 45 minutes", async () => {
    const member = await addMember({ audioDriftPpm: 50 });
    await playUntilBarLine(0);

    const errorsMs = await ensemble.measureErrorsMs(leader, member, 45 * 60_000);

    expect(errorsMs.filter((errorMs) => errorMs > SETTLED_ERROR_MS).length / errorsMs.length).toBeLessThan(0.05);
    expect(Math.max(...errorsMs)).toBeLessThan(MAX_ERROR_MS);
  });

  test("a member returns in phase after its audio clock pauses", async () => {
    const member = await addMember();
    await playUntilBarLine(0);

    member.services.audioDevice.pauseClock();
    await advanceTime(730);
    member.services.audioDevice.resumeClock();
    await advanceTime(5000);

    expect(await measureMaxErrorMs(leader, member, 4000)).toBeLessThan(SETTLED_ERROR_MS);
  });

  test("a step of the audio delay is heard within two beats", async () => {
    const member = await addMember();
    await playUntilBarLine(0);
    const { settings, updateSettings } = member.stores.settings.getState();

    updateSettings({ outputLatencyMs: { ...settings.outputLatencyMs, speaker: 155 } });
    await advanceTime(700);

    expect(await measureMaxErrorMs(leader, member, 500)).toBeGreaterThan(5 - SETTLED_ERROR_MS);
  });
});

describe("drops, with the screens locked on Android", () => {
  let member;

  /** `durationMs` counts from the last frame that `device` received, as the limits do. */
  async function interruptNetwork(device, durationMs) {
    device.link.blackhole();
    await advanceTime(device.services.socketFactory.lastFrameTimeMs + durationMs - getTimeMs());
    device.link.restore();
    await advanceTime(3000);
  }

  beforeEach(async () => {
    member = await addMember();
    await playUntilBarLine(0);
    for (const { services } of [leader, member]) {
      services.appLifecycle.setInForeground(false);
      services.clock.suspendTimers();
    }
  });

  test("a leader away for 29 s resumes", async () => {
    await interruptNetwork(leader, 29_000);

    expect([getSync(leader).status, getSync(member).status]).toEqual(["live", "live"]);
    expect(getMetronome(leader)).toMatchObject({ mode: "leader", isLocked: false });
  });

  test("a leader away for 31 s ends the session for all, and the click continues solo", async () => {
    await interruptNetwork(leader, 31_000);

    expect([getSync(leader).endReason, getSync(member).endReason]).toEqual(["connection-lost", "leader-timeout"]);
    expect([getMetronome(leader).mode, getMetronome(member).mode]).toEqual(["solo", "solo"]);
    expect(await measureMaxErrorMs(leader, member, 4000)).toBeLessThan(MAX_ERROR_MS);
  });

  test("a member away for 59 s resumes in phase", async () => {
    await interruptNetwork(member, 59_000);

    expect(getSync(member).status).toBe("live");
    expect(await measureMaxErrorMs(leader, member, 4000)).toBeLessThan(SETTLED_ERROR_MS);
  });

  test("a member away for 61 s plays on solo without a lost click", async () => {
    await interruptNetwork(member, 61_000);

    expect(getMetronome(member)).toMatchObject({ mode: "solo", running: true, isLocked: false });
    expect(new Set(getIntervalsMs(member, 0))).toEqual(new Set([500]));
  });

  test("a reconnecting leader's controls are locked", async () => {
    leader.link.blackhole();
    await advanceTime(11_000);

    expect(getSync(leader).status).toBe("reconnecting");
    expect(getMetronome(leader).isLocked).toBe(true);
  });
});

describe("ending", () => {
  test("the leader's End silences everyone", async () => {
    const member = await addMember();
    await playUntilBarLine(0);

    getSync(leader).quitSession();
    const silenceTimeMs = getTimeMs() + 500;
    await advanceTime(4000);

    expect([getClickTimesMs(leader, silenceTimeMs), getClickTimesMs(member, silenceTimeMs)]).toEqual([[], []]);
  });

  test("a member who leaves keeps the click, in solo mode", async () => {
    const member = await addMember();
    await playUntilBarLine(0);

    getSync(member).quitSession();

    expect(getMetronome(member).mode).toBe("solo");
    expect(await measureMaxErrorMs(leader, member, 4000)).toBeLessThan(MAX_ERROR_MS);
  });
});

describe("a restart of the leader's app", () => {
  async function restartLeader(closedDurationMs) {
    leader.link.blackhole();
    leader.services.clock.suspendTimers();
    leader.services.audioDevice.pauseClock();
    await advanceTime(closedDurationMs);
    const restartedLeader = await ensemble.addDevice({ seed: "restarted", previousServices: leader.services });
    await advanceTime(2000);
    return restartedLeader;
  }

  test("within 30 s gets the session back, in phase", async () => {
    const member = await addMember();
    await playUntilBarLine(0);

    const restartedLeader = await restartLeader(27_000);

    expect(getSync(restartedLeader)).toMatchObject({ status: "live", role: "leader", code: JOIN_CODE, memberCount: 1 });
    expect(await measureMaxErrorMs(restartedLeader, member, 4000)).toBeLessThan(MAX_ERROR_MS);
  });

  test("a minute later makes no request", async () => {
    const restartedLeader = await restartLeader(60_000);

    expect(restartedLeader.services.socketFactory.openedSocketCount).toBe(0);
  });

  test("after End makes no request", async () => {
    getSync(leader).quitSession();
    await advanceTime(1000);

    const restartedLeader = await restartLeader(0);

    expect(restartedLeader.services.socketFactory.openedSocketCount).toBe(0);
  });
});
