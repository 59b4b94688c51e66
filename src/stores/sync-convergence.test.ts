import fc from "fast-check";

import { SUBDIVISIONS } from "@/core/metronome/metronome-settings";
import { createEnsemble, MAX_ERROR_MS } from "@test/support/ensemble";

const MAX_MEMBER_COUNT = 4;
/** A drop is noticed after 10 s and a hanging attempt ends after 8 s, which must stay under the leader's 30 s. */
const MAX_OUTAGE_MS = 6000;
const RECOVERY_TIME_MS = 25_000;

const profileNameArbitrary = fc.constantFrom("wifi", "cellular", "congested");
const changesArbitrary = fc.record(
  {
    bpm: fc.integer({ min: 60, max: 240 }),
    beatsPerBar: fc.integer({ min: 1, max: 7 }),
    subdivision: fc.constantFrom(...SUBDIVISIONS),
  },
  { requiredKeys: [] },
);
const eventArbitrary = fc.oneof(
  fc.record({
    type: fc.constant("join"),
    profileName: profileNameArbitrary,
    driftPpm: fc.integer({ min: -50, max: 50 }),
  }),
  fc.record({ type: fc.constant("change"), changes: changesArbitrary }),
  fc.record({ type: fc.constant("toggle") }),
  fc.record({
    type: fc.constantFrom("blackhole", "reset"),
    deviceIndex: fc.nat(MAX_MEMBER_COUNT),
    durationMs: fc.nat(MAX_OUTAGE_MS),
  }),
);
const scriptArbitrary = fc.array(fc.record({ event: eventArbitrary, waitMs: fc.nat(3000) }), {
  minLength: 12,
  maxLength: 25,
});

function interruptNetwork(ensemble, device, { type, durationMs }) {
  if (device.stores.sync.getState().status !== "live") return;
  if (type === "blackhole") device.link.blackhole();
  else device.link.refuseConnections();
  if (type === "reset") device.link.closeSockets();
  ensemble.clock.startTimeout(device.link.restore, durationMs);
}

async function applyEvent(ensemble, devices, event) {
  const metronome = devices[0].stores.metronome.getState();
  if (event.type === "change") metronome.updateSettings(event.changes);
  else if (event.type === "toggle") metronome.togglePlayback();
  else if (event.type !== "join") interruptNetwork(ensemble, devices[event.deviceIndex % devices.length], event);
  else if (devices.length <= MAX_MEMBER_COUNT) {
    const { profileName, driftPpm } = event;
    const seed = `member ${devices.length}`;
    devices.push(await ensemble.addMember({ seed, profileName, clockDriftPpm: driftPpm, audioDriftPpm: -driftPpm }));
  }
}

test("after any joins, changes, drops and delays, every device plays the leader's clicks", async () => {
  await fc.assert(
    fc.asyncProperty(scriptArbitrary, async (script) => {
      const ensemble = createEnsemble();
      const devices = [await ensemble.addLeader({ seed: "leader" }), await ensemble.addMember({ seed: "member" })];
      const [leader] = devices;
      leader.stores.metronome.getState().startPlayback();
      for (const { event, waitMs } of script) {
        await applyEvent(ensemble, devices, event);
        await ensemble.clock.advanceTime(waitMs);
      }
      await ensemble.clock.advanceTime(RECOVERY_TIME_MS);

      const { running, settings } = leader.stores.metronome.getState();
      for (const member of devices.slice(1)) {
        expect(member.stores.sync.getState()).toMatchObject({ status: "live", memberCount: devices.length - 1 });
        expect(member.stores.metronome.getState()).toMatchObject({ running, settings });
        if (running) expect(await ensemble.measureMaxErrorMs(leader, member, 3000)).toBeLessThan(MAX_ERROR_MS);
      }
    }),
    { numRuns: 10 },
  );
});
