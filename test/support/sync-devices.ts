import type { Clock } from "@/services/system/clock";
import { type AppStores, createAppStores, loadStartupData } from "@/stores/app-stores";
import type { FakeLink } from "@dev/fake-sync-server/fake-link";
import { createFakeSyncServer, type FakeSyncServer } from "@dev/fake-sync-server/fake-sync-server";
import { createFakeServices, type FakeServices } from "@test/fakes/fake-services";
import { createFakeRandomSource } from "@test/fakes/fake-system-services";
import type { VirtualClock } from "@test/fakes/virtual-clock";

import { createNetworkDelays, type NetworkProfileName } from "./network-profiles";

export const JOIN_CODE = "K7M4QX";
const SERVER_CLOCK_OFFSET_MS = 86_400_000;
const RESUME_TIME_MS = 5000;
const AUDIO_BUFFER_FRAME_COUNT = 256;

export interface SyncDeviceOptions {
  /** Seeds the network delays, and the origin of the local clock. */
  seed: string;
  profileName?: NetworkProfileName;
  clockDriftPpm?: number;
  audioDriftPpm?: number;
  /** The true latency. The device's audio delay is set to it. */
  outputLatencyMs?: number;
  previousServices?: FakeServices;
}

export interface SyncDevice {
  services: FakeServices;
  stores: AppStores;
  link: FakeLink;
}

/** The shared clock differs from the reference clock, so that confusing the two shows. */
export function createSyncServer(referenceClock: Clock): FakeSyncServer {
  const getMonotonicTimeMs = (): number => referenceClock.getMonotonicTimeMs() + SERVER_CLOCK_OFFSET_MS;
  return createFakeSyncServer({ ...referenceClock, getMonotonicTimeMs }, { firstJoinCode: JOIN_CODE });
}

/** Starts the app's stores on a simulated phone with its own clocks, output latency and network. */
export async function startSyncDevice(
  referenceClock: Clock,
  server: FakeSyncServer,
  options: SyncDeviceOptions,
): Promise<SyncDevice> {
  const { seed, profileName = "wifi", clockDriftPpm, audioDriftPpm, outputLatencyMs = 0, previousServices } = options;
  const random = createFakeRandomSource(seed);
  const services = createFakeServices({
    referenceClock,
    previousServices,
    clock: { offsetMs: 1e7 * random.getFraction(), driftPpm: clockDriftPpm },
    audioDevice: { driftPpm: audioDriftPpm, outputLatencyMs, bufferFrameCount: AUDIO_BUFFER_FRAME_COUNT },
  });
  const link = server.createLink(createNetworkDelays(profileName, random));
  services.socketFactory.connectTo(link);
  const stores = createAppStores(services);
  await loadStartupData(stores);
  const { settings, updateSettings } = stores.settings.getState();
  updateSettings({ outputLatencyMs: { ...settings.outputLatencyMs, speaker: outputLatencyMs } });
  return { services, stores, link };
}

/**
 * Cuts the network without notice, until `durationMs` after the last frame that `device` received, which is where the
 * drop limits count from. Then allows time to resume.
 */
export async function interruptNetwork(
  clock: VirtualClock,
  device: Pick<SyncDevice, "services" | "link">,
  durationMs: number,
): Promise<void> {
  device.link.blackhole();
  await clock.advanceTime(device.services.socketFactory.lastFrameTimeMs + durationMs - clock.getMonotonicTimeMs());
  device.link.restore();
  await clock.advanceTime(RESUME_TIME_MS);
}
