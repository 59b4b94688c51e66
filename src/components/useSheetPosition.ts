import type BottomSheet from "@gorhom/bottom-sheet";
import { type RefObject, useEffect, useEffectEvent, useRef, useState } from "react";
import { Dimensions, Keyboard } from "react-native";

export const SHEET_ANIMATION_MS = 240;
/** Covers a rotation's animation and the layout passes after it. */
const RESIZE_DURATION_MS = 1000;

interface SheetPosition {
  sheetRef: RefObject<BottomSheet | null>;
  /** For the bottom sheet's `onClose`, which it calls whenever it is out of view. */
  handleOutOfView(): void;
}

/** Keeps a bottom sheet in view while `isOpen`, slides it out afterwards, and reports a drag that dismissed it. */
export function useSheetPosition(isOpen: boolean, onDismiss: () => void): SheetPosition {
  const sheetRef = useRef<BottomSheet>(null);
  const resizeEndTimeMs = useRef(0);
  const [isDraggedOut, setDraggedOut] = useState(false);
  const reportDismissal = useEffectEvent(() => isOpen && onDismiss());

  useEffect(() => {
    if (isDraggedOut) reportDismissal();
  }, [isDraggedOut]);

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
      resizeEndTimeMs.current = Date.now() + RESIZE_DURATION_MS;
      clearTimeout(timer);
      timer = setTimeout(() => Keyboard.isVisible() || sheetRef.current?.snapToIndex(0), SHEET_ANIMATION_MS);
    });
    return () => {
      resizeEndTimeMs.current = 0;
      clearTimeout(timer);
      subscription.remove();
    };
  }, [isOpen]);

  function handleOutOfView(): void {
    // A window that shrinks can leave the sheet below its bottom edge.
    if (Date.now() < resizeEndTimeMs.current) sheetRef.current?.snapToIndex(0);
    else setDraggedOut(true);
  }

  return { sheetRef, handleOutOfView };
}
