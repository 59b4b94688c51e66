import type { ReactElement } from "react";
import { type AccessibilityActionEvent, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import type { SharedValue } from "react-native-reanimated";

import type { Direction } from "@/core/reader/page-turns";
import type { Scene } from "@/core/reader/scene";
import { getTapDirection } from "@/core/reader/turn-input";
import type { Zoom } from "@/core/reader/zoom";
import type { ReaderSession } from "@/stores/reader-state";
import { useReaderStore, useStores } from "@/stores/store-hooks";

import { formatVisiblePages } from "./page-label";
import { useSideMargin } from "./useScene";
import { DRAG_THRESHOLD, useZoomGesture } from "./useZoomGesture";
import { useStrokeGesture } from "../annotations/useStrokeGesture";

/** A player may rest a finger on the edge and lift it at the bar line. */
const MAX_TAP_DURATION_MS = 5000;
const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }, { name: "activate" }];
const ACTION_DIRECTIONS: Record<string, Direction> = { increment: 1, decrement: -1 };

interface PageGesturesProps {
  session: ReaderSession;
  scene: Scene;
  zoom: SharedValue<Zoom>;
}

/** The surface that receives every touch on the pages, and stands for them in a screen reader. */
export function PageGestures({ session: { score }, scene, zoom }: PageGesturesProps): ReactElement {
  const { turnPage, setMode } = useStores().reader.getState();
  const mode = useReaderStore((state) => state.mode);
  const sideMargin = useSideMargin();
  const isAnnotating = mode === "annotating";

  function turnOrToggleToolbars(direction: Direction | null): void {
    if (direction !== null) turnPage(direction, scene.viewport);
    else setMode(mode === "toolbars" ? "fullscreen" : "toolbars");
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    turnOrToggleToolbars(ACTION_DIRECTIONS[nativeEvent.actionName] ?? null);
  }

  const tapGesture = Gesture.Tap()
    .withTestId("page-tap")
    .enabled(!isAnnotating)
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .maxDuration(MAX_TAP_DURATION_MS)
    .onStart(({ x }) => turnOrToggleToolbars(getTapDirection(x, scene.viewport.width)));
  const zoomGesture = useZoomGesture(scene, zoom, isAnnotating);
  const strokeGesture = useStrokeGesture(score.id, scene).enabled(isAnnotating);

  return (
    <GestureDetector gesture={Gesture.Race(tapGesture, Gesture.Simultaneous(zoomGesture, strokeGesture))}>
      <View
        accessible
        // `role="slider"` gives no adjustable trait on iOS.
        accessibilityRole="adjustable"
        aria-label="Score"
        aria-valuetext={`Page ${formatVisiblePages(scene)} of ${score.pageCount}`}
        accessibilityHint="Shows or hides the toolbars"
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        collapsable={false}
        style={[styles.surface, { left: sideMargin, right: sideMargin }]}
        onAccessibilityAction={handleAccessibilityAction}
      />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  surface: { position: "absolute", top: 0, bottom: 0 },
});
