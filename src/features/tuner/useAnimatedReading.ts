import { useEffect } from "react";
import { Easing, type SharedValue, useSharedValue, withTiming } from "react-native-reanimated";

import { clamp } from "@/core/shared/clamp";
import type { TunerDisplay } from "@/core/tuner/tuner-display";
import { useTunerStore } from "@/stores/store-hooks";

/** After a stall, a frame's time can precede the animation's start. Unclamped, that throws the needle off the scale. */
function easeOut(progress: number): number {
  "worklet";
  return 1 - (1 - clamp(progress, 0, 1)) ** 2;
}

/** About three updates of the display, which damps the motion without a visible lag. */
const DAMPING = { duration: 180, easing: easeOut };
const FADE_IN = { duration: 80 };
/** Starts slowly, so that a reading that drops out for a moment does not blink. */
const FADE_OUT = { duration: 700, easing: Easing.in(Easing.quad) };

/** Follows a number of the display on the UI thread. */
export function useDampedValue(selectValue: (display: TunerDisplay) => number): SharedValue<number> {
  const targetValue = useTunerStore(({ display }) => selectValue(display));
  const value = useSharedValue(targetValue);
  useEffect(() => value.set(withTiming(targetValue, DAMPING)), [value, targetValue]);
  return value;
}

/** 1 while a note is heard. Fades to `idleOpacity` when it dies. */
export function useLiveOpacity(idleOpacity: number): SharedValue<number> {
  const isLive = useTunerStore(({ display }) => display.isLive);
  const opacity = useSharedValue(idleOpacity);
  useEffect(() => {
    opacity.set(isLive ? withTiming(1, FADE_IN) : withTiming(idleOpacity, FADE_OUT));
  }, [opacity, isLive, idleOpacity]);
  return opacity;
}
