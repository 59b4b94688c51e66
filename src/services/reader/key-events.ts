import type { ComponentType } from "react";

export interface KeyPress {
  /** A `KeyboardEvent.code` name, such as "PageDown". */
  key: string;
  /** The key is being held down. */
  isRepeat: boolean;
}

export interface KeyListenerProps {
  onKeyPress(keyPress: KeyPress): void;
}

/** Hardware keyboards, and Bluetooth pedals, which present themselves as keyboards. */
export interface KeyEvents {
  /** Takes the keyboard focus when it mounts, and loses it to a text field. Mount one at a time. */
  KeyListener: ComponentType<KeyListenerProps>;
}
