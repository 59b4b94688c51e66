import { Gesture, type PanGesture } from "react-native-gesture-handler";

import { findFrameAt, getViewportRect, type Scene } from "@/core/reader/scene";
import { useStores } from "@/stores/store-hooks";

/** Draws or erases with one finger, on the page where it lands. */
export function useStrokeGesture(scoreId: string, scene: Scene): PanGesture {
  const { startStroke, extendStroke, cancelStroke, finishStroke } = useStores().annotations.getState();

  return Gesture.Pan()
    .withTestId("page-stroke")
    .runOnJS(true)
    .minDistance(0)
    .onBegin(({ x, y }) => {
      const frame = findFrameAt(scene, { x, y });
      if (frame) startStroke({ scoreId, page: frame.page }, getViewportRect(scene, frame), { x, y });
    })
    .onTouchesDown(({ numberOfTouches }) => {
      // The first finger of a pinch lands a moment before the second.
      if (numberOfTouches > 1) cancelStroke();
    })
    .onUpdate(({ x, y }) => extendStroke({ x, y }))
    .onFinalize(() => finishStroke());
}
