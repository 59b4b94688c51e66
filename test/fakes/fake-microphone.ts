import type { PermissionResult } from "@/services/audio/microphone";
import type { Clock } from "@/services/system/clock";
import { createSignalMicrophone, type SignalMicrophone } from "@dev/signal-microphone";

export interface FakeMicrophone extends SignalMicrophone {
  isPermitted: boolean;
  /** What the user does with the system's dialog. */
  dialogResult: PermissionResult;
  dialogCount: number;
  /** Makes `start` reject. */
  isUnavailable: boolean;
}

/** Starts as on a fresh install, in silence. Set `signal` to play into it. */
export function createFakeMicrophone(referenceClock: Clock): FakeMicrophone {
  const signalMicrophone = createSignalMicrophone(referenceClock, () => 0);
  const startDelivery = signalMicrophone.start;
  const overrides: Omit<FakeMicrophone, "signal" | "sampleRateHz" | "listener" | "stop"> = {
    isPermitted: false,
    dialogResult: "granted",
    dialogCount: 0,
    isUnavailable: false,
    hasPermission: async () => microphone.isPermitted,
    async requestPermission() {
      microphone.dialogCount += 1;
      microphone.isPermitted = microphone.dialogResult === "granted";
      return microphone.dialogResult;
    },
    async start(listener) {
      if (microphone.isUnavailable || !microphone.isPermitted) throw new Error("The input cannot be opened");
      if (microphone.listener !== null) throw new Error("The microphone is already on");
      await startDelivery(listener);
    },
  };
  const microphone = Object.assign(signalMicrophone, overrides);
  return microphone;
}
