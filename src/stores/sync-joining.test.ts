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

  test("a late joiner on a congested network clicks within 1.6 s", async () => {
    await ensemble.playUntilBarLine(leader, 0);

    const { firstClickDelayMs } = await ensemble.measureJoin(leader, { seed: "a", profileName: "congested" }, 4000);

    expect(firstClickDelayMs).toBeLessThan(1600);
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

  test("a member follows a click that began before its leader hosted", async () => {
    const otherLeader = await ensemble.addDevice({ seed: "soloist" });
    getMetronome(otherLeader).startPlayback();
    getSync(otherLeader).hostSession();
    const member = await ensemble.addDevice(MEMBER_OPTIONS);
    await clock.advanceTime(2000);

    getSync(member).joinSession(getSync(otherLeader).code);
    await clock.advanceTime(2000);

    expect(await ensemble.measureMaxErrorMs(otherLeader, member, 2000)).toBeLessThan(MAX_ERROR_MS);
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
