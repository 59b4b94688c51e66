import type BottomSheet from "@gorhom/bottom-sheet";
import { type RefObject, useEffect, useRef } from "react";
import { Dimensions, Keyboard } from "react-native";

export const SHEET_ANIMATION_MS = 240;

/** Returns the ref of a bottom sheet that follows the window's size while `isOpen`, and then slides out. */
export function useSheetPosition(isOpen: boolean): RefObject<BottomSheet | null> {
  const sheetRef = useRef<BottomSheet>(null);

  useEffect(() => {
    if (isOpen) return;
    Keyboard.dismiss();
    sheetRef.current?.forceClose();
  }, [isOpen]);

  useEffect(() => {
    if (!isOpen) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    // A rotation changes the safe area and the window. The animation for the first can end at an outdated position.
    const subscription = Dimensions.addEventListener("change", () => {
      clearTimeout(timer);
      timer = setTimeout(() => Keyboard.isVisible() || sheetRef.current?.snapToIndex(0), SHEET_ANIMATION_MS);
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [isOpen]);

  return sheetRef;
}
