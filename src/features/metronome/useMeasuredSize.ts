import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

export interface Size {
  width: number;
  height: number;
}

/** Returns `estimatedSize` until the view that receives the returned `onLayout` handler has been laid out. */
export function useMeasuredSize(estimatedSize: Size): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState(estimatedSize);
  function updateSize({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // The views of a hidden tab can report an empty layout.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }
  return [size, updateSize];
}
