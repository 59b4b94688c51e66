import { useLayoutEffect, useRef } from "react";
import { Easing, type SharedValue, useSharedValue, withTiming } from "react-native-reanimated";

import type { Scene } from "@/core/reader/scene";
import { DEFAULT_ZOOM, type Zoom } from "@/core/reader/zoom";
import type { ReaderSession } from "@/stores/reader-state";

const STEP_ANIMATION = { duration: 180, easing: Easing.out(Easing.cubic) };

/** The zoom on screen. It follows the scene, and a gesture moves it on the UI thread until the store takes over. */
export function useAnimatedZoom(session: ReaderSession | null, scene: Scene | null): SharedValue<Zoom> {
  const zoom = useSharedValue(DEFAULT_ZOOM);
  const { scale, x, y } = scene?.zoom ?? DEFAULT_ZOOM;
  const contentKey = [session?.score.id, session?.position.page, scene?.layout].join();
  const lastContentKey = useRef(contentKey);

  useLayoutEffect(() => {
    // The eye follows a step down the same page. A new page appears at once.
    const isSameContent = contentKey === lastContentKey.current;
    lastContentKey.current = contentKey;
    zoom.set(isSameContent ? withTiming({ scale, x, y }, STEP_ANIMATION) : { scale, x, y });
  }, [zoom, contentKey, scale, x, y]);

  return zoom;
}
