import { NavigationBar } from "expo-navigation-bar";
import { lockAsync, OrientationLock, unlockAsync } from "expo-screen-orientation";
import { Platform, StatusBar } from "react-native";

import type { Display } from "@/services/reader/display";

const ORIENTATION_LOCKS = { portrait: OrientationLock.PORTRAIT_UP, landscape: OrientationLock.LANDSCAPE };

function setNavigationBarHidden(isHidden: boolean): void {
  if (Platform.OS === "android") NavigationBar.setHidden(isHidden);
}

/** A device that refuses a lock keeps rotating, and the reader lays out for either orientation. */
function ignoreRefusal(): void {}

export function createNativeDisplay(): Display {
  return {
    hideSystemBars() {
      // A stack entry, unlike `setHidden`, survives a render of the app's own `StatusBar`.
      const statusBarEntry = StatusBar.pushStackEntry({ hidden: true, animated: true });
      setNavigationBarHidden(true);
      return () => {
        StatusBar.popStackEntry(statusBarEntry);
        setNavigationBarHidden(false);
      };
    },
    lockOrientation(orientation) {
      lockAsync(ORIENTATION_LOCKS[orientation]).catch(ignoreRefusal);
      return () => void unlockAsync().catch(ignoreRefusal);
    },
  };
}
