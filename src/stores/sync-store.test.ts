import { EMPTY_PRACTICE_PLAN } from "@/core/metronome/practice-plan";
import {
  createEnsemble,
  getIntervalsMs,
  getMetronome,
  LEADER_OPTIONS,
  MAX_ERROR_MS,
  MEMBER_OPTIONS,
  SETTLED_ERROR_MS,
} from "@test/support/ensemble";

let ensemble;
let clock;
let leader;

beforeEach(async () => {
  ensemble = createEnsemble();
  clock = ensemble.clock;
  leader = await ensemble.addLeader(LEADER_OPTIONS);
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
