import { getStringAsync, setStringAsync } from "expo-clipboard";
import { randomUUID } from "expo-crypto";
import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from "expo-haptics";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";
import { AppState, Linking, Share } from "react-native";

import type {
  AppLifecycle,
  Clipboard,
  HapticEffect,
  Haptics,
  KeepAwake,
  Network,
  RandomSource,
  SystemUi,
} from "@/services/system/system-services";

function ignoreError(): void {}

export function createNativeRandomSource(): RandomSource {
  return { createId: randomUUID, getFraction: Math.random };
}

export function createNativeAppLifecycle(): AppLifecycle {
  // iOS is "inactive" under a permission prompt or the Control Centre, while the app is still visible.
  function isInForeground(): boolean {
    return AppState.currentState !== "background";
  }

  return {
    isInForeground,
    subscribe(listener) {
      let wasInForeground = isInForeground();
      const subscription = AppState.addEventListener("change", () => {
        if (isInForeground() === wasInForeground) return;
        wasInForeground = isInForeground();
        listener(wasInForeground);
      });
      return () => subscription.remove();
    },
  };
}

export function createNativeNetwork(): Network {
  return {
    subscribe(listener) {
      let isInitialStateNeeded = true;
      // isInternetReachable is not used: a rehearsal room's network may reach the server and nothing else.
      const subscription = addNetworkStateListener(({ isConnected }) => {
        isInitialStateNeeded = false;
        listener(isConnected !== false);
      });
      getNetworkStateAsync().then(({ isConnected }) => {
        if (isInitialStateNeeded) listener(isConnected !== false);
      }, ignoreError);
      return () => {
        isInitialStateNeeded = false;
        subscription.remove();
      };
    },
  };
}

const HAPTIC_PLAYERS: Record<HapticEffect, () => Promise<void>> = {
  selection: () => selectionAsync(),
  light: () => impactAsync(ImpactFeedbackStyle.Light),
  heavy: () => impactAsync(ImpactFeedbackStyle.Heavy),
  success: () => notificationAsync(NotificationFeedbackType.Success),
};

export function createNativeHaptics(): Haptics {
  return { playEffect: (effect) => void HAPTIC_PLAYERS[effect]().catch(ignoreError) };
}

export function createNativeKeepAwake(): KeepAwake {
  return {
    acquireLock(tag) {
      // Android rejects both calls while there is no activity, and so no screen to keep on.
      activateKeepAwakeAsync(tag).catch(ignoreError);
      return () => void deactivateKeepAwake(tag).catch(ignoreError);
    },
  };
}

export function createNativeClipboard(): Clipboard {
  return {
    readText: () => getStringAsync(),
    async writeText(text) {
      await setStringAsync(text);
    },
  };
}

export function createNativeSystemUi(): SystemUi {
  return {
    openAppSettings: () => Linking.openSettings(),
    async shareText(text) {
      await Share.share({ message: text });
    },
  };
}
