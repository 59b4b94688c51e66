import { useCallback, useEffect } from "react";
import { type SharedValue, useFrameCallback, useSharedValue } from "react-native-reanimated";

import { type BeatAnchor, type BeatPosition, getBeatPosition } from "@/core/metronome/beat-position";
import { useMetronomeStore, useStores } from "@/stores/store-hooks";

export type SharedBeatPosition = SharedValue<BeatPosition | null>;

/** Follows the beat on the UI thread, without a React render. It does no work while stopped or not `isVisible`. */
export function useBeatPosition(isVisible = true): SharedBeatPosition {
  const { metronome } = useStores();
  const isActive = useMetronomeStore((state) => state.running) && isVisible;
  const anchor = useSharedValue<BeatAnchor>([]);
  const position = useSharedValue<BeatPosition | null>(null);

  const updatePosition = useCallback(() => {
    "worklet";
    position.set(getBeatPosition(anchor.get(), Date.now()));
  }, [anchor, position]);
  const frameCallback = useFrameCallback(updatePosition, false);

  useEffect(() => {
    if (!isActive) return;
    anchor.set(metronome.getState().beatAnchor);
    const unsubscribe = metronome.subscribe((state, previousState) => {
      if (state.beatAnchor !== previousState.beatAnchor) anchor.set(state.beatAnchor);
    });
    frameCallback.setActive(true);
    return () => {
      unsubscribe();
      frameCallback.setActive(false);
      position.set(null);
    };
  }, [isActive, metronome, anchor, position, frameCallback]);

  return position;
}
