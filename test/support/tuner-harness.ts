import { type AppStores, createAppStores, loadStartupData } from "@/stores/app-stores";
import type { TunerState } from "@/stores/tuner-store";
import { createTone } from "@dev/tone-signal";
import type { FakeMicrophone } from "@test/fakes/fake-microphone";
import { createFakeServices, type FakeServices } from "@test/fakes/fake-services";
import { createVirtualClock } from "@test/fakes/virtual-clock";

export interface TunerHarness {
  services: FakeServices;
  stores: AppStores;
  microphone: FakeMicrophone;
  getState(): TunerState;
  advanceTime(durationMs: number): Promise<void>;
  /** Opens a tuner, waits for a first reading, and returns the function that closes it. */
  openTuner(): Promise<() => void>;
  /** Returns the MIDI number of the note that is sounding now. */
  getLiveMidi(): number | undefined;
}

/** One device's stores in simulated time, with 440 Hz at the microphone. */
export async function createTunerHarness(previousServices?: FakeServices): Promise<TunerHarness> {
  const referenceClock = createVirtualClock();
  const services = createFakeServices({ referenceClock, previousServices });
  const stores = createAppStores(services);
  const { getState } = stores.tuner;
  services.microphone.signal = createTone(440);
  await loadStartupData(stores);

  return {
    services,
    stores,
    microphone: services.microphone,
    getState,
    advanceTime: referenceClock.advanceTime,
    async openTuner() {
      const closeTuner = getState().openTuner();
      await referenceClock.advanceTime(500);
      return closeTuner;
    },
    getLiveMidi: () => (getState().display.isLive ? getState().display.measurement?.midi : undefined),
  };
}
