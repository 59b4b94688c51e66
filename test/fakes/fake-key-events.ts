import { useEffect } from "react";

import { createEmitter } from "@/core/shared/emitter";
import type { KeyEvents, KeyListenerProps, KeyPress } from "@/services/reader/key-events";

export interface FakeKeyEvents extends KeyEvents {
  pressKey(key: string, options?: { isRepeat: boolean }): void;
  /** Drops every key until a listener mounts again, as a focused text field does. */
  loseFocus(): void;
}

export function createFakeKeyEvents(): FakeKeyEvents {
  const keyPresses = createEmitter<KeyPress>();
  const focus = { isHeld: false };

  function takeFocus(): void {
    focus.isHeld = true;
  }

  return {
    KeyListener({ onKeyPress }: KeyListenerProps) {
      useEffect(() => takeFocus(), []);
      useEffect(() => keyPresses.subscribe(onKeyPress), [onKeyPress]);
      return null;
    },
    pressKey(key, { isRepeat } = { isRepeat: false }) {
      if (focus.isHeld) keyPresses.emit({ key, isRepeat });
    },
    loseFocus() {
      focus.isHeld = false;
    },
  };
}
