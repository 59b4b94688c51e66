import type { MetronomeState } from "@/stores/metronome-state";
import type { SyncState } from "@/stores/sync-store";
import { createVirtualClock, type VirtualClock } from "@test/fakes/virtual-clock";

import { getAlignmentErrorsMs } from "./click-alignment";
import { createSyncServer, JOIN_CODE, startSyncDevice, type SyncDevice, type SyncDeviceOptions } from "./sync-devices";

/** The specification's limit on the distance between two devices' clicks. */
export const MAX_ERROR_MS = 10;
/** The limit once the clock estimate has settled. */
export const SETTLED_ERROR_MS = 1.5;
export const LEADER_OPTIONS: SyncDeviceOptions = { seed: "leader", clockDriftPpm: 30, outputLatencyMs: 24 };
export const MEMBER_OPTIONS: SyncDeviceOptions = { seed: "member", clockDriftPpm: -40, outputLatencyMs: 150 };

/** Of the default settings: 120 BPM in 4/4. */
const BAR_DURATION_MS = 2000;
/** Longer than connecting and measuring the clock offset take on any network profile. */
const CONNECT_TIME_MS = 2000;

export interface JoinResult {
  firstClickDelayMs: number;
  maxErrorMs: number;
}

/** Simulated devices and their server on one virtual clock, without screens. */
export interface Ensemble {
  clock: VirtualClock;
  addDevice(options: SyncDeviceOptions): Promise<SyncDevice>;
  addLeader(options: SyncDeviceOptions): Promise<SyncDevice>;
  addMember(options: SyncDeviceOptions): Promise<SyncDevice>;
  /** Plays on for `durationMs`, and returns how far each click was from the other device's. */
  measureErrorsMs(first: SyncDevice, second: SyncDevice, durationMs: number): Promise<number[]>;
  measureMaxErrorMs(first: SyncDevice, second: SyncDevice, durationMs: number): Promise<number>;
  /** Joins a running click, and compares the clicks from the member's first one until `durationMs` after the join. */
  measureJoin(leader: SyncDevice, options: SyncDeviceOptions, durationMs: number): Promise<JoinResult>;
  /** Starts the click, and advances to `leadTimeMs` before the eighth bar line, whose time it returns. */
  playUntilBarLine(leader: SyncDevice, leadTimeMs: number): Promise<number>;
}

export function getMetronome(device: SyncDevice): MetronomeState {
  return device.stores.metronome.getState();
}

export function getSync(device: SyncDevice): SyncState {
  return device.stores.sync.getState();
}

/** Returns when the clicks of `device` were heard, in reference time. */
export function getClickTimesMs(device: SyncDevice, startTimeMs = 0): number[] {
  const timesMs = device.services.audioDevice.getScheduledOnsets().map(({ timeMs }) => timeMs);
  return timesMs.filter((timeMs) => timeMs >= startTimeMs);
}

/** Rounded to 10 ms. */
export function getIntervalsMs(device: SyncDevice, startTimeMs: number): number[] {
  const timesMs = getClickTimesMs(device, startTimeMs);
  return timesMs.slice(1).map((timeMs, index) => 10 * Math.round((timeMs - (timesMs[index] ?? NaN)) / 10));
}

/** Beat 1 is the loudest click. */
export function getDownbeatTimesMs(device: SyncDevice, startTimeMs: number): number[] {
  const onsets = device.services.audioDevice.getScheduledOnsets().filter(({ timeMs }) => timeMs >= startTimeMs);
  const maxLevel = Math.max(...onsets.map(({ level }) => level));
  return onsets.filter(({ level }) => level > 0.95 * maxLevel).map(({ timeMs }) => timeMs);
}

export function createEnsemble(): Ensemble {
  const clock = createVirtualClock();
  const server = createSyncServer(clock);
  const addDevice: Ensemble["addDevice"] = (options) => startSyncDevice(clock, server, options);

  const ensemble: Ensemble = {
    clock,
    addDevice,
    async addLeader(options) {
      const device = await addDevice(options);
      getSync(device).hostSession();
      await clock.advanceTime(CONNECT_TIME_MS);
      return device;
    },
    async addMember(options) {
      const device = await addDevice(options);
      getSync(device).joinSession(JOIN_CODE);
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
    async measureMaxErrorMs(first, second, durationMs) {
      return Math.max(...(await ensemble.measureErrorsMs(first, second, durationMs)));
    },
    async measureJoin(leader, options, durationMs) {
      const joinTimeMs = clock.getMonotonicTimeMs();
      const member = await ensemble.addMember(options);
      await clock.advanceTime(durationMs);
      const memberTimesMs = getClickTimesMs(member);
      const [firstTimeMs = Infinity] = memberTimesMs;
      const errorsMs = getAlignmentErrorsMs(
        getClickTimesMs(leader),
        memberTimesMs,
        firstTimeMs,
        joinTimeMs + durationMs,
      );
      return { firstClickDelayMs: firstTimeMs - joinTimeMs, maxErrorMs: Math.max(...errorsMs) };
    },
    async playUntilBarLine(leader, leadTimeMs) {
      getMetronome(leader).startPlayback();
      await clock.advanceTime(6 * BAR_DURATION_MS);
      const barLineTimeMs = Math.max(...getDownbeatTimesMs(leader, 0)) + 2 * BAR_DURATION_MS;
      await clock.advanceTime(barLineTimeMs - leadTimeMs - clock.getMonotonicTimeMs());
      return barLineTimeMs;
    },
  };
  return ensemble;
}
