import type { Unsubscribe } from "@/core/shared/emitter";

export interface RandomSource {
  /** Returns a UUID. */
  createId(): string;
  /** Returns a number in [0, 1). Not for secrets. */
  getFraction(): number;
}

export interface AppLifecycle {
  isInForeground(): boolean;
  subscribe(listener: (isInForeground: boolean) => void): Unsubscribe;
}

export interface Network {
  /** Calls `listener` with the current state as soon as it is known, then on each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export type HapticEffect = "selection" | "light" | "heavy" | "success";

export interface Haptics {
  playEffect(effect: HapticEffect): void;
}

export interface KeepAwake {
  /** Keeps the screen on until the returned function is called. Each feature has its own `tag`. */
  acquireLock(tag: string): () => void;
}

export interface Clipboard {
  readText(): Promise<string>;
  writeText(text: string): Promise<void>;
}

export interface SystemUi {
  openAppSettings(): Promise<void>;
  shareText(text: string): Promise<void>;
}
