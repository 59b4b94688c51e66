import { EMPTY_PRACTICE_PLAN } from "@/core/metronome/practice-plan";
import { createFakeServices } from "@test/fakes/fake-services";
import {
  createEnsemble,
  getClickTimesMs,
  getDownbeatTimesMs,
  getIntervalsMs,
  getMetronome,
  getSync,
  LEADER_OPTIONS,
  MAX_ERROR_MS,
  MEMBER_OPTIONS,
  SETTLED_ERROR_MS,
} from "@test/support/ensemble";
import { storeReaderLibrary } from "@test/support/reader-library";

let ensemble;
let clock;
let leader;

beforeEach(async () => {
  ensemble = createEnsemble();
  clock = ensemble.clock;
  leader = await ensemble.addLeader(LEADER_OPTIONS);
});

describe("joining", () => {
  test("a member who joins in bar 37 of 7/8, after two tempo changes, has the leader's beat 1", async () => {
    getMetronome(leader).updateSettings({ bpm: 420, beatsPerBar: 7, beatUnit: 8 });
    getMetronome(leader).startPlayback();
    for (const bpm of [350, 400]) {
      await clock.advanceTime(10_000);
      getMetronome(leader).updateSettings({ bpm });
    }
    while (getDownbeatTimesMs(leader, 0).length < 37) await clock.advanceTime(500);

    const member = await ensemble.addMember(MEMBER_OPTIONS);
    const startTimeMs = getDownbeatTimesMs(leader, 0).at(-1) + 500;
    await clock.advanceTime(5000);

    const [memberDownbeatMs] = getDownbeatTimesMs(member, startTimeMs);
    expect(Math.abs(memberDownbeatMs - getDownbeatTimesMs(leader, startTimeMs)[0])).toBeLessThan(MAX_ERROR_MS);
  });

  test.each(["a", "b", "c"])("a late joiner on a congested network starts within 10 ms (seed %s)", async (seed) => {
    await ensemble.playUntilBarLine(leader, 0);

    const { maxErrorMs } = await ensemble.measureJoin(leader, { seed, profileName: "congested" }, 4000);

    expect(maxErrorMs).toBeLessThan(MAX_ERROR_MS);
  });

  test.each([
    ["change", (metronome) => metronome.updateSettings({ bpm: 90 })],
    ["stop", (metronome) => metronome.stopPlayback()],
  ])(
    "a member who joins while a %s is pending clicks at once, then changes with everyone",
    async (_name, makeChange) => {
      getMetronome(leader).updateSettings({ beatsPerBar: 16 });
      getMetronome(leader).startPlayback();
      await clock.advanceTime(1000);
      makeChange(getMetronome(leader));
      await clock.advanceTime(500);

      const member = await ensemble.addMember(MEMBER_OPTIONS);

      expect(getClickTimesMs(member)).not.toEqual([]);
      expect(await ensemble.measureMaxErrorMs(leader, member, 10_000)).toBeLessThan(MAX_ERROR_MS);
    },
  );

  test("a click that plays solo carries on when its device hosts", async () => {
    const device = await ensemble.addDevice({ seed: "soloist" });
    getMetronome(device).startPlayback();
    await clock.advanceTime(1000);

    getSync(device).hostSession();
    await clock.advanceTime(6000);

    expect(new Set(getIntervalsMs(device, 0))).toEqual(new Set([500]));
  });

  test("a failed join leaves the metronome in solo mode", async () => {
    const device = await ensemble.addDevice({ seed: "member" });

    getSync(device).joinSession("AAAAAA");
    await clock.advanceTime(1000);

    expect(getSync(device)).toMatchObject({ status: "idle", failure: "session-not-found" });
    expect(getMetronome(device)).toMatchObject({ mode: "solo", isLocked: false });
  });

  test("a member who opens a score with a linked preset still follows the leader", async () => {
    const previousServices = await storeReaderLibrary(createFakeServices());
    const member = await ensemble.addMember({ ...MEMBER_OPTIONS, previousServices });
    getMetronome(leader).startPlayback();

    await member.stores.reader.getState().openReader("gigue");

    expect(await ensemble.measureMaxErrorMs(leader, member, 5000)).toBeLessThan(MAX_ERROR_MS);
  });

  test("a member who joins another session leaves the first", async () => {
    const member = await ensemble.addMember(MEMBER_OPTIONS);
    const otherLeader = await ensemble.addLeader({ seed: "other leader" });

    getSync(member).joinSession(getSync(otherLeader).code);
    await clock.advanceTime(2000);

    expect([getSync(leader).memberCount, getSync(otherLeader).memberCount]).toEqual([0, 1]);
  });
});

describe("changes", () => {
  test("a tempo change 50 ms before a bar line takes effect on the following one, for everyone", async () => {
    const member = await ensemble.addMember(MEMBER_OPTIONS);
    const barLineTimeMs = await ensemble.playUntilBarLine(leader, 50);

    getMetronome(leader).updateSettings({ bpm: 150 });
    await clock.advanceTime(3000);

    for (const device of [leader, member]) {
      expect(getIntervalsMs(device, barLineTimeMs - 20)).toEqual([500, 500, 500, 500, 400, 400]);
    }
  });

  test("both sides show a change as pending until its bar line", async () => {
    const member = await ensemble.addMember(MEMBER_OPTIONS);
    await ensemble.playUntilBarLine(leader, 1500);
    const getPendingChanges = () => [leader, member].map((device) => getMetronome(device).pendingChange);

    getMetronome(leader).updateSettings({ bpm: 150 });
    await clock.advanceTime(1000);
    expect(getPendingChanges()).toEqual(["settings", "settings"]);
    await clock.advanceTime(1000);
    expect(getPendingChanges()).toEqual([null, null]);
  });

  test("dragging the dial sends one change", async () => {
    const member = await ensemble.addMember(MEMBER_OPTIONS);
    await ensemble.playUntilBarLine(leader, 0);
    const receivedBpms = new Set();
    member.stores.metronome.subscribe(({ settings }) => receivedBpms.add(settings.bpm));

    getMetronome(leader).setDragging(true);
    for (let bpm = 121; bpm <= 160; bpm++) {
      getMetronome(leader).updateSettings({ bpm });
      await clock.advanceTime(50);
    }
    getMetronome(leader).setDragging(false);
    await clock.advanceTime(1000);

    expect([...receivedBpms].filter((bpm) => bpm !== 120)).toEqual([160]);
  });

  test("the leader's count-in, speed trainer and silent bars apply to everyone", async () => {
    const member = await ensemble.addMember(MEMBER_OPTIONS);
    const tempoRamp = { endBpm: 200, stepBpm: 20, intervalBars: 2 };
    const mutedBarCycle = { audibleBars: 2, mutedBars: 1 };
    getMetronome(leader).updateSettings({
      practice: { ...EMPTY_PRACTICE_PLAN, countInBars: 1, tempoRamp, mutedBarCycle },
    });

    getMetronome(leader).startPlayback();

    expect(await ensemble.measureMaxErrorMs(leader, member, 22_000)).toBeLessThan(MAX_ERROR_MS);
    expect(getIntervalsMs(member, 0)).toEqual(expect.arrayContaining([500, 300, 1500]));
  });

  test("a state that arrives after its startAt snaps to the new grid without a burst of clicks", async () => {
    const member = await ensemble.addMember(MEMBER_OPTIONS);
    await ensemble.playUntilBarLine(leader, 1000);
    member.link.refuseConnections();
    member.link.closeSockets();
    getMetronome(leader).updateSettings({ bpm: 170 });
    await clock.advanceTime(4000);

    member.link.restore();
    await clock.advanceTime(6000);

    expect(await ensemble.measureMaxErrorMs(leader, member, 4000)).toBeLessThan(SETTLED_ERROR_MS);
    expect(Math.min(...getIntervalsMs(member, 0))).toBeGreaterThanOrEqual(170);
  });
});

describe("clocks", () => {
  test("an audio clock that is 50 ppm fast stays within 1.5 ms for 45 minutes", async () => {
    const member = await ensemble.addMember({ ...MEMBER_OPTIONS, audioDriftPpm: 50 });
    await ensemble.playUntilBarLine(leader, 0);

    const errorsMs = await ensemble.measureErrorsMs(leader, member, 45 * 60_000);

    expect(errorsMs.filter((errorMs) => errorMs > SETTLED_ERROR_MS).length / errorsMs.length).toBeLessThan(0.05);
    expect(Math.max(...errorsMs)).toBeLessThan(MAX_ERROR_MS);
  });

  test("a member returns in phase after its audio clock pauses", async () => {
    const member = await ensemble.addMember(MEMBER_OPTIONS);
    await ensemble.playUntilBarLine(leader, 0);

    member.services.audioDevice.pauseClock();
    await clock.advanceTime(730);
    member.services.audioDevice.resumeClock();
    await clock.advanceTime(5000);

    expect(await ensemble.measureMaxErrorMs(leader, member, 4000)).toBeLessThan(SETTLED_ERROR_MS);
  });

  test("a step of the audio delay is heard within two beats", async () => {
    const member = await ensemble.addMember(MEMBER_OPTIONS);
    await ensemble.playUntilBarLine(leader, 0);
    const { settings, updateSettings } = member.stores.settings.getState();

    updateSettings({ outputLatencyMs: { ...settings.outputLatencyMs, speaker: 155 } });
    await clock.advanceTime(700);

    expect(await ensemble.measureMaxErrorMs(leader, member, 500)).toBeGreaterThan(5 - SETTLED_ERROR_MS);
  });
});
