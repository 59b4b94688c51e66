import type { SettingsChange } from "@/core/metronome/solo-change";

import type { CancelTimer, Clock } from "../system/clock";

/** Each solo change replaces a source, which a drag would do on every frame. */
const THROTTLE_INTERVAL_MS = 100;
/** Longer than the gap between repeated taps on one button. */
const DEBOUNCE_DELAY_MS = 250;

/** Merges rapid edits into few changes. */
export interface ChangeQueue {
  /** Applies `change` now, or at the end of the throttle interval. */
  throttleChange(change: SettingsChange): void;
  /** Applies `change` once no edit has followed for the debounce delay and no drag is in progress. */
  debounceChange(change: SettingsChange): void;
  setDragging(isDragging: boolean): void;
  /** Removes and returns the change that waits, if any. */
  takeChange(): SettingsChange | null;
  hasChange(): boolean;
}

export function createChangeQueue(clock: Clock, applyChange: (change: SettingsChange) => void): ChangeQueue {
  let queuedChange: SettingsChange | null = null;
  let cancelTimer: CancelTimer | undefined;
  let lastApplyTimeMs = -Infinity;
  let isDragging = false;

  function takeChange(): SettingsChange | null {
    const change = queuedChange;
    queuedChange = null;
    cancelTimer?.();
    return change;
  }

  function flushChange(): void {
    const change = takeChange();
    if (change === null) return;
    lastApplyTimeMs = clock.getMonotonicTimeMs();
    applyChange(change);
  }

  function enqueueChange({ settings, keepsTempo }: SettingsChange): void {
    const previous = takeChange();
    queuedChange = { settings, keepsTempo: keepsTempo && (previous?.keepsTempo ?? true) };
  }

  return {
    throttleChange(change) {
      enqueueChange(change);
      const delayMs = lastApplyTimeMs + THROTTLE_INTERVAL_MS - clock.getMonotonicTimeMs();
      if (delayMs <= 0) flushChange();
      else cancelTimer = clock.startTimeout(flushChange, delayMs);
    },
    debounceChange(change) {
      enqueueChange(change);
      if (!isDragging) cancelTimer = clock.startTimeout(flushChange, DEBOUNCE_DELAY_MS);
    },
    setDragging(value) {
      isDragging = value;
      if (isDragging || queuedChange === null) return;
      cancelTimer?.();
      cancelTimer = clock.startTimeout(flushChange, DEBOUNCE_DELAY_MS);
    },
    takeChange,
    hasChange: () => queuedChange !== null,
  };
}
