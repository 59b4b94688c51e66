import type { FakeSyncServer } from "@dev/fake-sync-server/fake-sync-server";
import { createVirtualClock, type VirtualClock } from "@test/fakes/virtual-clock";

import { getAlignmentErrorsMs } from "./click-alignment";
import { createSyncServer, JOIN_CODE, startSyncDevice, type SyncDevice, type SyncDeviceOptions } from "./sync-devices";

/** Longer than connecting and the first estimate take on any network profile. */
const CONNECT_TIME_MS = 2000;

/** Simulated devices and their server on one virtual clock, without screens. */
export interface Ensemble {
  clock: VirtualClock;
  server: FakeSyncServer;
  addDevice(options: SyncDeviceOptions): Promise<SyncDevice>;
  addLeader(options: SyncDeviceOptions): Promise<SyncDevice>;
  addMember(options: SyncDeviceOptions): Promise<SyncDevice>;
  /** Plays on for `durationMs`, and returns how far each click was from the other device's. */
  measureErrorsMs(first: SyncDevice, second: SyncDevice, durationMs: number): Promise<number[]>;
}

/** Returns when the clicks of `device` were heard, in reference time. */
export function getClickTimesMs(device: SyncDevice, startTimeMs = 0): number[] {
  const timesMs = device.services.audioDevice.getScheduledOnsets().map(({ timeMs }) => timeMs);
  return timesMs.filter((timeMs) => timeMs >= startTimeMs);
}

export function createEnsemble(): Ensemble {
  const clock = createVirtualClock();
  const server = createSyncServer(clock);
  const addDevice: Ensemble["addDevice"] = (options) => startSyncDevice(clock, server, options);

  return {
    clock,
    server,
    addDevice,
    async addLeader(options) {
      const device = await addDevice(options);
      device.stores.sync.getState().hostSession();
      await clock.advanceTime(CONNECT_TIME_MS);
      return device;
    },
    async addMember(options) {
      const device = await addDevice(options);
      device.stores.sync.getState().joinSession(JOIN_CODE);
      await clock.advanceTime(CONNECT_TIME_MS);
      return device;
    },
    async measureErrorsMs(first, second, durationMs) {
      const startTimeMs = clock.getMonotonicTimeMs();
      // The extra time lets both devices finish a click that falls on the end of the range.
      await clock.advanceTime(durationMs + 100);
      return getAlignmentErrorsMs(
        getClickTimesMs(first),
        getClickTimesMs(second),
        startTimeMs,
        startTimeMs + durationMs,
      );
    },
  };
}
