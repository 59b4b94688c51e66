import type { Microphone, MicrophoneListener } from "@/services/audio/microphone";
import type { CancelTimer, Clock } from "@/services/system/clock";

import { renderSignal, type Signal } from "./tone-signal";

const BLOCK_LENGTH = 1024;
const DELIVERY_INTERVAL_MS = 20;

export interface SignalMicrophone extends Microphone {
  /** What the microphone hears, over the time of its clock. */
  signal: Signal;
  /** The rate of the hardware. As on Android, a recording keeps reporting the rate that it started with. */
  sampleRateHz: number;
  /** `null` while the microphone is off. */
  listener: MicrophoneListener | null;
}

/** A microphone that is always permitted, and records a synthetic signal in real time. */
export function createSignalMicrophone(clock: Clock, signal: Signal): SignalMicrophone {
  let cancelDelivery: CancelTimer | undefined;

  const microphone: SignalMicrophone = {
    signal,
    sampleRateHz: 48_000,
    listener: null,
    hasPermission: async () => true,
    requestPermission: async () => "granted",
    async start(listener) {
      const reportedRateHz = microphone.sampleRateHz;
      let blockStartS = clock.getMonotonicTimeMs() / 1000;
      microphone.listener = listener;
      cancelDelivery = clock.startInterval(() => {
        const { sampleRateHz } = microphone;
        const blockDurationS = BLOCK_LENGTH / sampleRateHz;
        for (; blockStartS + blockDurationS <= clock.getMonotonicTimeMs() / 1000; blockStartS += blockDurationS) {
          const samples = renderSignal(microphone.signal, sampleRateHz, BLOCK_LENGTH, blockStartS);
          microphone.listener?.onBlock(samples, reportedRateHz);
        }
      }, DELIVERY_INTERVAL_MS);
    },
    async stop() {
      cancelDelivery?.();
      microphone.listener = null;
    },
  };
  return microphone;
}
