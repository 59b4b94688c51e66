import { type ComposedGesture, Gesture } from "react-native-gesture-handler";
import { type SharedValue, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import type { Scene } from "@/core/reader/scene";
import { getSwipeDirection } from "@/core/reader/turn-input";
import { DEFAULT_ZOOM, panZoom, scaleZoom, type Zoom } from "@/core/reader/zoom";
import { useStores } from "@/stores/store-hooks";

/** A touch that moves less than this, in points, is a tap. */
export const DRAG_THRESHOLD = 16;

/** Pinch, pan and swipe, on the UI thread. While annotating they take two fingers, and nothing is a swipe. */
export function useZoomGesture(scene: Scene, zoom: SharedValue<Zoom>, isAnnotating: boolean): ComposedGesture {
  const { applyZoom, turnPage } = useStores().reader.getState();
  const { viewport, contentSize } = scene;
  const bounds = { viewport, contentSize };
  const startZoom = useSharedValue(DEFAULT_ZOOM);
  const isSingleTouch = useSharedValue(true);

  const pan = Gesture.Pan()
    .withTestId("page-pan")
    .minDistance(DRAG_THRESHOLD)
    .minPointers(isAnnotating ? 2 : 1)
    .averageTouches(true)
    .onBegin(() => {
      startZoom.set(zoom.get());
      isSingleTouch.set(!isAnnotating);
    })
    .onChange(({ changeX, changeY, numberOfPointers }) => {
      if (numberOfPointers > 1) isSingleTouch.set(false);
      zoom.set(panZoom(zoom.get(), { x: changeX, y: changeY }, bounds));
    })
    .onEnd(({ translationX, translationY }, isCompleted) => {
      const direction = getSwipeDirection(startZoom.get(), { x: translationX, y: translationY }, bounds);
      if (direction !== null && isCompleted && isSingleTouch.get()) {
        zoom.set(startZoom.get());
        scheduleOnRN(turnPage, direction, viewport);
      } else {
        scheduleOnRN(applyZoom, zoom.get(), viewport);
      }
    });

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      isSingleTouch.set(false);
      zoom.set(scaleZoom(zoom.get(), scaleChange, { x: focalX, y: focalY }, bounds));
    })
    .onEnd(() => {
      scheduleOnRN(applyZoom, zoom.get(), viewport);
    });

  return Gesture.Simultaneous(pan, pinch);
}
