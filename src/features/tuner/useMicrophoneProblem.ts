import type { LucideIcon } from "lucide-react-native";
import Mic from "lucide-react-native/icons/mic";
import MicOff from "lucide-react-native/icons/mic-off";
import PhoneCall from "lucide-react-native/icons/phone-call";

import type { CaptureStatus } from "@/services/audio/pitch-capture";
import { useServices } from "@/services/services-context";
import { useTunerStore } from "@/stores/store-hooks";

interface MicrophoneProblem {
  icon: LucideIcon;
  title: string;
  description: string;
  actionLabel: string;
  isError?: boolean;
}

const PROBLEMS: Partial<Record<CaptureStatus, MicrophoneProblem>> = {
  "needs-permission": {
    icon: Mic,
    title: "The tuner needs the microphone",
    description: "It listens only while you can see it. Nothing is recorded, and no sound leaves this device.",
    actionLabel: "Allow microphone",
  },
  denied: {
    icon: MicOff,
    title: "Microphone access is off",
    description: "The tuner needs the microphone to hear your instrument. Allow it in your device's settings.",
    actionLabel: "Open settings",
  },
  busy: {
    icon: PhoneCall,
    title: "The microphone is busy",
    description: "A call or another app is using the audio. Try again when that ends.",
    actionLabel: "Try again",
  },
  failed: {
    icon: MicOff,
    title: "The microphone isn't working",
    description: "Close any app that is recording, or unplug your headset, and try again.",
    actionLabel: "Try again",
    isError: true,
  },
};

/** Returns what keeps the tuner from listening, with the action that resolves it. */
export function useMicrophoneProblem(): (MicrophoneProblem & { onAction(): void }) | null {
  const { systemUi } = useServices();
  const status = useTunerStore((state) => state.status);
  const retryMicrophone = useTunerStore((state) => state.retryMicrophone);
  const problem = PROBLEMS[status];
  if (problem === undefined) return null;
  return { ...problem, onAction: status === "denied" ? () => void systemUi.openAppSettings() : retryMicrophone };
}
