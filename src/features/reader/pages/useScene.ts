import { useMemo } from "react";
import { Platform, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createScene, type Scene } from "@/core/reader/scene";
import { selectReaderData } from "@/stores/reader-data-slice";
import type { ReaderSession } from "@/stores/reader-state";
import { useReaderStore } from "@/stores/store-hooks";

/** The margin at each side of the viewport, which keeps an iPhone's camera off the clefs in landscape. */
export function useSideMargin(): number {
  const { left } = useSafeAreaInsets();
  // Android's insets change with the system bars, and fullscreen must not move the page.
  return Platform.OS === "ios" ? left : 0;
}

export function useScene(session: ReaderSession | null): Scene | null {
  const { width: windowWidth, height } = useWindowDimensions();
  const width = windowWidth - 2 * useSideMargin();
  const layoutPreference = useReaderStore((state) => state.preferences.layout);
  const scoreZoom = useReaderStore((state) => session && selectReaderData(state, session.score.id).zoom);

  return useMemo(() => {
    if (session === null || scoreZoom === null) return null;
    const { score, position } = session;
    return createScene({ score, position, layoutPreference, viewport: { width, height }, scoreZoom });
  }, [session, layoutPreference, width, height, scoreZoom]);
}
