import { useEffect } from "react";

import type { KeyEvents, KeyListenerProps } from "@/services/reader/key-events";

function PreviewKeyListener({ onKeyPress }: KeyListenerProps): null {
  useEffect(() => {
    // The phone's listener holds the keyboard focus, so Space and Enter press no button.
    function handleKeyDown(event: KeyboardEvent): void {
      if (event.code !== "Tab" && document.activeElement instanceof HTMLElement) document.activeElement.blur();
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
