import type { Display, Orientation } from "@/services/reader/display";

export interface FakeDisplay extends Display {
  areSystemBarsHidden: boolean;
  lockedOrientation: Orientation | null;
}

export function createFakeDisplay(): FakeDisplay {
  const display: FakeDisplay = {
    areSystemBarsHidden: false,
    lockedOrientation: null,
    hideSystemBars() {
      display.areSystemBarsHidden = true;
      return () => void (display.areSystemBarsHidden = false);
    },
    lockOrientation(orientation) {
      display.lockedOrientation = orientation;
      return () => void (display.lockedOrientation = null);
    },
  };
  return display;
}
