import { createHash, randomUUID } from "node:crypto";

import { createEmitter } from "@/core/shared/emitter";
import type { Clock } from "@/services/system/clock";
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

/** Fractions repeat for the same `seed`. Ids stay unique across devices and restarts. */
export function createFakeRandomSource(seed = "attacca"): RandomSource {
  let state = createHash("sha256").update(seed).digest().readInt32LE() || 1;
  return {
    createId: randomUUID,
    getFraction() {
      // xorshift32
      state ^= state << 13;
      state ^= state >>> 17;
      state ^= state << 5;
      return (state >>> 0) / 2 ** 32;
    },
  };
}

export interface FakeAppLifecycle extends AppLifecycle {
  setInForeground(isInForeground: boolean): void;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const changes = createEmitter<boolean>();
  let isInForeground = true;
  return {
    isInForeground: () => isInForeground,
    subscribe: changes.subscribe,
    setInForeground(value) {
      isInForeground = value;
      changes.emit(value);
    },
  };
}

export interface FakeNetwork extends Network {
  setOnline(isOnline: boolean): void;
}

export function createFakeNetwork(): FakeNetwork {
  const changes = createEmitter<boolean>();
  let isOnline = true;
  return {
    subscribe(listener) {
      listener(isOnline);
      return changes.subscribe(listener);
    },
    setOnline(value) {
      isOnline = value;
      changes.emit(value);
    },
  };
}

export interface FakeHaptics extends Haptics {
  playedEffects: { effect: HapticEffect; referenceTimeMs: number }[];
}

export function createFakeHaptics(referenceClock: Clock): FakeHaptics {
  const playedEffects: FakeHaptics["playedEffects"] = [];
  return {
    playedEffects,
    playEffect: (effect) => void playedEffects.push({ effect, referenceTimeMs: referenceClock.getMonotonicTimeMs() }),
  };
}

export interface FakeKeepAwake extends KeepAwake {
  activeTags: Set<string>;
}

export function createFakeKeepAwake(): FakeKeepAwake {
  const activeTags = new Set<string>();
  return {
    activeTags,
    acquireLock(tag) {
      activeTags.add(tag);
      return () => void activeTags.delete(tag);
    },
  };
}

export function createFakeClipboard(): Clipboard {
  let clipboardText = "";
  return {
    readText: async () => clipboardText,
    async writeText(text) {
      clipboardText = text;
    },
  };
}

export interface FakeSystemUi extends SystemUi {
  appSettingsOpenCount: number;
  sharedTexts: string[];
}

export function createFakeSystemUi(): FakeSystemUi {
  const systemUi: FakeSystemUi = {
    appSettingsOpenCount: 0,
    sharedTexts: [],
    async openAppSettings() {
      systemUi.appSettingsOpenCount += 1;
    },
    async shareText(text) {
      systemUi.sharedTexts.push(text);
    },
  };
  return systemUi;
}
