import { type ReactElement, useRef } from "react";

import { useIsOverlayOpen } from "@/components/OverlayProvider";
import type { Size } from "@/core/reader/geometry";
import { getKeyDirection } from "@/core/reader/turn-input";
import type { KeyPress } from "@/services/reader/key-events";
import { useServices } from "@/services/services-context";
import { useReaderStore } from "@/stores/store-hooks";

/** A shorter interval is contact bounce, or a pedal that repeats by sending whole presses. */
const MIN_KEY_INTERVAL_MS = 60;

export function PedalListener({ viewport }: { viewport: Size }): ReactElement | null {
  const { keyEvents, clock } = useServices();
  const turnPage = useReaderStore((state) => state.turnPage);
  const isOverlayOpen = useIsOverlayOpen();
  const lastKeyTimeMs = useRef(-Infinity);

  function handleKeyPress({ key, isRepeat }: KeyPress): void {
    const timeMs = clock.getMonotonicTimeMs();
    const isNewPress = !isRepeat && timeMs - lastKeyTimeMs.current >= MIN_KEY_INTERVAL_MS;
    lastKeyTimeMs.current = timeMs;
    const direction = getKeyDirection(key);
    if (isNewPress && direction !== null) turnPage(direction, viewport);
  }

  // A sheet's text field takes the keyboard focus, and mounting again takes it back.
  return isOverlayOpen ? null : <keyEvents.KeyListener onKeyPress={handleKeyPress} />;
}
