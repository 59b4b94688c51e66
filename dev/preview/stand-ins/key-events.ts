import { useEffect } from "react";

import { getKeyDirection } from "@/core/reader/turn-input";
import type { KeyEvents, KeyListenerProps } from "@/services/reader/key-events";

function PreviewKeyListener({ onKeyPress }: KeyListenerProps): null {
  useEffect(() => {
    // The phone's listener holds the keyboard focus, so Space and Enter press no button.
    function handleKeyDown(event: KeyboardEvent): void {
      if (getKeyDirection(event.code) !== null) {
        event.preventDefault();
        event.stopPropagation();
      }
      onKeyPress({ key: event.code, isRepeat: event.repeat });
    }
    window.addEventListener("keydown", handleKeyDown, { capture: true });
    return () => window.removeEventListener("keydown", handleKeyDown, { capture: true });
  }, [onKeyPress]);
  return null;
}

export function createPreviewKeyEvents(): KeyEvents {
  return { KeyListener: PreviewKeyListener };
}
