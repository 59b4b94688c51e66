import { createStore, type StoreApi } from "zustand/vanilla";

import type { PerformanceSet } from "@/core/library/performance-set";
import type { Score } from "@/core/library/score";

export interface LibraryState {
  status: "idle" | "loading" | "ready" | "failed";
  scores: ReadonlyMap<string, Score>;
  sets: ReadonlyMap<string, PerformanceSet>;
  /** Scores whose record exists and whose PDF does not. */
  missingFileScoreIds: ReadonlySet<string>;
  /** Loads once; later calls share the result, or retry a failed load. Never rejects: read `status`. */
  loadLibrary(): Promise<void>;
  /** Reads the storage again, after a restore has written to it. */
  reloadLibrary(): Promise<void>;
  /** Sets `lastPage` and `lastOpenedAt` in one write after page turns pause, or when the app leaves the foreground. */
  saveReadingPosition(scoreId: string, page: number): void;
  /** Writes a pending reading position now. */
  flushReadingPosition(): Promise<void>;
}

export type LibraryStore = StoreApi<LibraryState>;

export function createLibraryStore(dependencies: object): LibraryStore {
  return createStore<LibraryState>(() => ({
    status: "idle",
    scores: new Map(),
    sets: new Map(),
    missingFileScoreIds: new Set(),
    async loadLibrary() {},
    async reloadLibrary() {},
    saveReadingPosition() {},
    async flushReadingPosition() {},
  }));
}
