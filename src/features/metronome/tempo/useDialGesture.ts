import { useEffect, useMemo } from "react";
import { Gesture, type PanGesture } from "react-native-gesture-handler";

import { useServices } from "@/services/services-context";
import type { Haptics } from "@/services/system/system-services";
import type { MetronomeStore } from "@/stores/metronome-store";
import { useStores } from "@/stores/store-hooks";

import { advanceDialDrag, type DialDrag, type DialPoint } from "./dial-rotation";

/** Below the distance at which a scroll view takes the touch. */
const ACTIVATION_DISTANCE = 3;

function createDialGesture(dialSize: number, metronome: MetronomeStore, haptics: Haptics): PanGesture {
  const { adjustBpm, setDragging } = metronome.getState();
  // The worklets plugin gives each gesture callback its own copy of a captured `let`, even with `runOnJS`.
  const state: { drag: DialDrag } = { drag: { point: { x: 0, y: 0 }, remainderDegrees: 0 } };

  function getDialPoint({ x, y }: DialPoint): DialPoint {
    return { x: x - dialSize / 2, y: y - dialSize / 2 };
  }

  function beginDrag(touch: DialPoint): void {
    state.drag = { point: getDialPoint(touch), remainderDegrees: 0 };
    setDragging(true);
  }

  function continueDrag(touch: DialPoint): void {
    const result = advanceDialDrag(state.drag, getDialPoint(touch));
    state.drag = result.drag;
    if (result.detentCount === 0) return;
    const previousBpm = metronome.getState().displayedBpm;
    adjustBpm(result.detentCount);
    if (metronome.getState().displayedBpm !== previousBpm) haptics.playEffect("selection");
  }

  return Gesture.Pan()
    .withTestId("tempo-dial")
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(ACTIVATION_DISTANCE)
    .onBegin(beginDrag)
    .onUpdate(continueDrag)
    .onFinalize(() => setDragging(false));
}

/** Turns rotation around a square view of `dialSize` into tempo steps, each with a haptic detent. */
export function useDialGesture(dialSize: number, isEnabled: boolean): PanGesture {
  const { metronome } = useStores();
  const { haptics } = useServices();
  // A dial that unmounts during a drag, as on rotation, reports no end.
  useEffect(() => () => metronome.getState().setDragging(false), [metronome]);
  return useMemo(
    () => createDialGesture(dialSize, metronome, haptics).enabled(isEnabled),
    [dialSize, metronome, haptics, isEnabled],
  );
}
