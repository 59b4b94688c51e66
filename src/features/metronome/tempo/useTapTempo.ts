import { useRef } from "react";

import { appendTap, getTapsPerMinute } from "@/core/metronome/tap-tempo";
import { useServices } from "@/services/services-context";
import { useMetronomeStore } from "@/stores/store-hooks";

/** Returns a function that records one tap. From the second tap on, it sets the tempo. */
export function useTapTempo(): () => void {
  const { clock, haptics } = useServices();
  const updateSettings = useMetronomeStore((state) => state.updateSettings);
  const tapTimesMs = useRef<number[]>([]);

  return function recordTap() {
    tapTimesMs.current = appendTap(tapTimesMs.current, clock.getMonotonicTimeMs());
    haptics.playEffect("selection");
    const bpm = getTapsPerMinute(tapTimesMs.current);
    if (bpm !== null) updateSettings({ bpm });
  };
}
