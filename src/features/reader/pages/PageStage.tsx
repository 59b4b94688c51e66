import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";

import type { PageFrame } from "@/core/reader/layout";
import type { PageSlot } from "@/core/reader/page-pool";
import type { Scene } from "@/core/reader/scene";
import { getContentOrigin, type Zoom } from "@/core/reader/zoom";
import { useRetainedPageViews } from "@/services/reader/useRetainedPageViews";
import type { ReaderSession } from "@/stores/reader-state";
import { useReaderStore } from "@/stores/store-hooks";
import { createThemedStyles } from "@/theme/theme-context";

import { PagePlaceholder } from "./PagePlaceholder";
import { PooledPage } from "./PooledPage";
import { usePageSlots } from "./usePageSlots";
import { useSideMargin } from "./useScene";

const EMPTY_SIZE = { width: 0, height: 0 };

interface PageStageProps {
  session: ReaderSession | null;
  scene: Scene | null;
  zoom: SharedValue<Zoom>;
}

/** Places the pooled page views, and zooms them together with their markings. */
export function PageStage({ session, scene, zoom }: PageStageProps): ReactElement {
  const styles = useStyles();
  const sideMargin = useSideMargin();
  const { views, postponeUnmount } = useRetainedPageViews(usePageSlots(session, scene));
  const hasFileError = useReaderStore((state) => session !== null && state.fileErrorsByScoreId.has(session.score.id));
  const frames = scene === null || hasFileError ? [] : scene.frames;
  const { viewport = EMPTY_SIZE, contentSize = EMPTY_SIZE } = scene ?? {};

  const zoomStyle = useAnimatedStyle(() => {
    const { scale } = zoom.get();
    const origin = getContentOrigin(zoom.get(), { viewport, contentSize });
    // A view scales about its centre.
    const translateX = origin.x + ((scale - 1) * viewport.width) / 2;
    const translateY = origin.y + ((scale - 1) * viewport.height) / 2;
    return { transform: [{ translateX }, { translateY }, { scale }] };
  });

  function findFrame({ score, page }: PageSlot): PageFrame | undefined {
    return score.id === session?.score.id ? frames.find((frame) => frame.page === page) : undefined;
  }

  return (
    <View aria-hidden collapsable={false} style={[styles.viewport, { left: sideMargin, right: sideMargin }]}>
      <Animated.View collapsable={false} style={[StyleSheet.absoluteFill, zoomStyle]}>
        <View collapsable={false}>
          {frames.map((frame, index) => (
            <PagePlaceholder key={index} frame={frame} />
          ))}
        </View>
        {views.map(({ item, isHidden }) => (
          <PooledPage
            key={item.key}
            slot={item}
            frame={isHidden ? undefined : findFrame(item)}
            waitingBounds={isHidden ? undefined : frames[0]?.rect}
            isRetired={isHidden}
            onLoad={postponeUnmount}
          />
        ))}
        {frames[0]?.visiblePart === "bottom" && (
          <View style={[styles.halfPageDivider, { top: contentSize.height / 2, width: contentSize.width }]} />
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  viewport: { position: "absolute", top: 0, bottom: 0, pointerEvents: "none" },
  halfPageDivider: { position: "absolute", left: 0, height: 2, marginTop: -1, backgroundColor: colors.primary },
}));
