import { type ReactElement, useState } from "react";
import { Dimensions, PixelRatio, Platform, StyleSheet, View, type ViewStyle } from "react-native";

import type { Rect, Size } from "@/core/reader/geometry";
import type { PageFrame } from "@/core/reader/layout";
import type { PageSlot } from "@/core/reader/page-pool";
import { getPageViewSize } from "@/core/reader/page-view-size";
import type { PdfDocument } from "@/core/reader/pdf-document";
import { useServices } from "@/services/services-context";
import { useStores } from "@/stores/store-hooks";

import { AnnotationLayer } from "../annotations/AnnotationLayer";

/**
 * A waiting view can lie above the visible one, because views are never reordered. Android renders a transparent view
 * and iOS does not, so iOS gets one step of an 8-bit alpha channel.
 */
const WAITING_OPACITY = Platform.OS === "ios" ? 0.005 : 0;
/** The clipping view moves by this fraction of the page height, and its content moves back. */
const CLIP_OFFSETS = { whole: 0, top: -0.5, bottom: 0.5 };

interface PooledPageProps {
  slot: PageSlot;
  /** Where the page is shown, if it is visible. */
  frame: PageFrame | undefined;
  /** Where the view renders ahead while it is not visible. */
  waitingBounds: Rect | undefined;
  /** The view has left the pool and only waits to be unmounted. */
  isRetired: boolean;
  onLoad(slotKey: string): void;
}

function getTransform(size: Size, bounds: Rect, clipOffset: number): ViewStyle["transform"] {
  return [
    { translateX: bounds.x + (bounds.width - size.width) / 2 },
    { translateY: bounds.y + (bounds.height - size.height) / 2 },
    { scale: Math.min(bounds.width / size.width, bounds.height / size.height) },
    { translateY: clipOffset },
  ];
}

/** One page view at a fixed size, with its markings. Turns and layouts change only its opacity and transforms. */
export function PooledPage({ slot, frame, waitingBounds, isRetired, onLoad }: PooledPageProps): ReactElement {
  const { score, page } = slot;
  const { pdfRenderer, fileStore } = useServices();
  const { reportOutline, reportUnreadableFile } = useStores().reader.getState();
  const [fileUri] = useState(() => fileStore.getUri(score.fileUri));
  const [size] = useState(() => getPageViewSize(score.pageAspectRatio, Dimensions.get("screen"), PixelRatio.get()));

  const bounds = frame?.rect ?? waitingBounds;
  const clipOffset = CLIP_OFFSETS[frame?.visiblePart ?? "whole"] * size.height;
  const placement = bounds && {
    opacity: frame ? 1 : WAITING_OPACITY,
    transform: getTransform(size, bounds, clipOffset),
  };

  function handleLoad({ outline }: PdfDocument): void {
    onLoad(slot.key);
    if (!isRetired) reportOutline(score.id, outline);
  }

  function handleError(): void {
    if (!isRetired) reportUnreadableFile(score.id);
  }

  return (
    <View testID={frame ? "visible-page" : "hidden-page"} collapsable={false} style={[styles.clip, size, placement]}>
      <View collapsable={false} style={[size, { transform: [{ translateY: -clipOffset }] }]}>
        <pdfRenderer.PageView
          fileUri={fileUri}
          page={page}
          pageCount={score.pageCount}
          {...size}
          onLoad={handleLoad}
          onError={handleError}
        />
        {!isRetired && <AnnotationLayer scoreId={score.id} page={page} size={size} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { position: "absolute", left: 0, top: 0, overflow: "hidden", opacity: 0 },
});
