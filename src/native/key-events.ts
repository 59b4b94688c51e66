import { useKeyEventListener } from "expo-key-event";
import { useEffect, useState } from "react";
import { Platform } from "react-native";

import type { KeyEvents, KeyListenerProps } from "@/services/reader/key-events";

function NativeKeyListener({ onKeyPress }: KeyListenerProps): null {
  const [focusLossCount, setFocusLossCount] = useState(0);
  const { startListening, stopListening } = useKeyEventListener(
    ({ key, repeat = false }) => {
      onKeyPress({ key, isRepeat: repeat });
      // The library does not consume keys, so on Android an arrow also moves the focus to a button.
      if (Platform.OS === "android" && key.startsWith("Arrow")) setFocusLossCount((count) => count + 1);
    },
    // `repeat` is reported only with `captureModifiers`.
    { listenOnMount: false, captureModifiers: true, preventReload: true },
  );

  useEffect(() => {
    startListening();
    return () => stopListening();
  }, [focusLossCount, startListening, stopListening]);

  return null;
}

export function createNativeKeyEvents(): KeyEvents {
  return { KeyListener: NativeKeyListener };
}
