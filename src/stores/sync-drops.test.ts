import {
  createEnsemble,
  getClickTimesMs,
  getIntervalsMs,
  getMetronome,
  getSync,
  LEADER_OPTIONS,
  MAX_ERROR_MS,
  MEMBER_OPTIONS,
  SETTLED_ERROR_MS,
} from "@test/support/ensemble";
import { interruptNetwork, JOIN_CODE } from "@test/support/sync-devices";

let ensemble;
let clock;
let leader;

beforeEach(async () => {
  ensemble = createEnsemble();
  clock = ensemble.clock;
  leader = await ensemble.addLeader(LEADER_OPTIONS);
});

describe("drops, with the screens locked on Android", () => {
  let member;

  beforeEach(async () => {
    member = await ensemble.addMember(MEMBER_OPTIONS);
    await ensemble.playUntilBarLine(leader, 0);
    for (const { services } of [leader, member]) {
      services.appLifecycle.setInForeground(false);
      services.clock.suspendTimers();
    }
  });

  test("a leader away for 29 s resumes", async () => {
    await interruptNetwork(clock, leader, 29_000);

    expect([getSync(leader).status, getSync(member).status]).toEqual(["live", "live"]);
    expect(getMetronome(leader)).toMatchObject({ mode: "leader", isLocked: false });
  });

  test("a leader away for 31 s ends the session for all, and the click continues solo", async () => {
    await interruptNetwork(clock, leader, 31_000);

    expect([getSync(leader).endReason, getSync(member).endReason]).toEqual(["connection-lost", "leader-timeout"]);
    expect([getMetronome(leader).mode, getMetronome(member).mode]).toEqual(["solo", "solo"]);
    expect(await ensemble.measureMaxErrorMs(leader, member, 4000)).toBeLessThan(MAX_ERROR_MS);
  });

  test("a member away for 59 s resumes in phase", async () => {
    await interruptNetwork(clock, member, 59_000);

    expect(getSync(member).status).toBe("live");
    expect(await ensemble.measureMaxErrorMs(leader, member, 4000)).toBeLessThan(SETTLED_ERROR_MS);
  });

  test("a member away for 61 s plays on solo without a lost click", async () => {
    await interruptNetwork(clock, member, 61_000);

    expect(getMetronome(member)).toMatchObject({ mode: "solo", running: true, isLocked: false });
    expect(new Set(getIntervalsMs(member, 0))).toEqual(new Set([500]));
  });

  test("a reconnecting leader's controls are locked", async () => {
    leader.link.blackhole();
    await clock.advanceTime(11_000);

    expect(getSync(leader).status).toBe("reconnecting");
    expect(getMetronome(leader).isLocked).toBe(true);
  });
});

describe("ending", () => {
  test("the leader's End silences everyone", async () => {
    const member = await ensemble.addMember(MEMBER_OPTIONS);
    await ensemble.playUntilBarLine(leader, 0);

    getSync(leader).quitSession();
    const silenceTimeMs = clock.getMonotonicTimeMs() + 500;
    await clock.advanceTime(4000);

    expect([getClickTimesMs(leader, silenceTimeMs), getClickTimesMs(member, silenceTimeMs)]).toEqual([[], []]);
  });

  test("End gives up the audio focus, which kept the app running", async () => {
    getSync(leader).quitSession();
    await clock.advanceTime(6000);

    expect(leader.services.audioDevice.focus).toBe("none");
  });

  test("a member who leaves keeps the click, in solo mode", async () => {
    const member = await ensemble.addMember(MEMBER_OPTIONS);
    await ensemble.playUntilBarLine(leader, 0);

    getSync(member).quitSession();

    expect(getMetronome(member).mode).toBe("solo");
    expect(await ensemble.measureMaxErrorMs(leader, member, 4000)).toBeLessThan(MAX_ERROR_MS);
  });
});

describe("a restart of the leader's app", () => {
  async function restartLeader(closedDurationMs) {
    leader.link.blackhole();
    leader.services.clock.suspendTimers();
    leader.services.audioDevice.pauseClock();
    await clock.advanceTime(closedDurationMs);
    const restartedLeader = await ensemble.addDevice({ seed: "restarted", previousServices: leader.services });
    await clock.advanceTime(2000);
    return restartedLeader;
  }

  test("within 30 s gets the session back, in phase", async () => {
    const member = await ensemble.addMember(MEMBER_OPTIONS);
    await ensemble.playUntilBarLine(leader, 0);

    const restartedLeader = await restartLeader(27_000);

    expect(getSync(restartedLeader)).toMatchObject({ status: "live", role: "leader", code: JOIN_CODE, memberCount: 1 });
    expect(await ensemble.measureMaxErrorMs(restartedLeader, member, 4000)).toBeLessThan(MAX_ERROR_MS);
  });

  test("a minute later makes no request", async () => {
    const restartedLeader = await restartLeader(60_000);

    expect(restartedLeader.services.socketFactory.openedSocketCount).toBe(0);
  });

  test("after End makes no request", async () => {
    getSync(leader).quitSession();
    await clock.advanceTime(1000);

    const restartedLeader = await restartLeader(0);

    expect(restartedLeader.services.socketFactory.openedSocketCount).toBe(0);
  });
});
