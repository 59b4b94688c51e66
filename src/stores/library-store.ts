import { createStore, type StoreApi } from "zustand/vanilla";

import type { Score } from "@/core/library/score";
import type { SortOrder } from "@/core/library/score-sort";
import { createTaskQueue } from "@/core/shared/task-queue";
import { createLibraryStorage, type LibraryContents, type LibraryStorage } from "@/services/library/library-storage";
import { sharePdf } from "@/services/library/pdf-sharing";
import type { Services } from "@/services/services";
import { SORT_ORDER_COLLECTION } from "@/services/storage/sort-order-collection";

import type { LibraryContext } from "./library/library-context";
import { createReadingPositionActions, type ReadingPositionActions } from "./library/reading-position-actions";
import { clearLinkedPreset, createScoreActions, type ScoreActions } from "./library/score-actions";
import { createScoreFileActions, type ScoreFileActions } from "./library/score-file-actions";
import { createSetActions, type SetActions } from "./library/set-actions";
import type { NoticeStore } from "./notice-store";
import type { PresetState } from "./preset-store";
import { createStoredValue } from "./stored-value";

export interface LibraryState
  extends LibraryContents, ScoreActions, ScoreFileActions, SetActions, ReadingPositionActions {
  status: "idle" | "loading" | "ready" | "failed";
  sortOrder: SortOrder;
  /** Loads once; a later call only retries a failed load. Never rejects: read `status`. */
  loadLibrary(): Promise<void>;
  /** Runs a restore's writes between other changes, then reads the storage again, also after a failure. */
  changeStorage<Result>(change: (storage: LibraryStorage) => Promise<Result>): Promise<Result>;
  setSortOrder(sortOrder: SortOrder): void;
  shareScore(score: Score): Promise<void>;
}

export type LibraryStore = StoreApi<LibraryState>;

interface LibraryStoreDependencies {
  services: Pick<Services, "keyValueStore" | "fileStore" | "fileExchange" | "clock" | "random" | "appLifecycle">;
  notices: NoticeStore;
  presets: { getState(): Pick<PresetState, "subscribeToDeletions"> };
}

const EMPTY_CONTENTS: LibraryContents = {
  scores: new Map(),
  sets: new Map(),
  missingFileScoreIds: new Set(),
  recoverableScoreIds: [],
  thumbnailRevisions: new Map(),
  unreadableRecords: [],
};

/** Loads and changes run one at a time, and the state changes only after the storage has. */
export function createLibraryStore({ services, notices, presets }: LibraryStoreDependencies): LibraryStore {
  const storage = createLibraryStorage(services);
  const enqueueTask = createTaskQueue();
  const storedSortOrder = createStoredValue({
    services,
    notices,
    collection: SORT_ORDER_COLLECTION,
    displayName: "sorting preferences",
  });

  function showStorageError(message: string): void {
    notices.getState().showError(`${message} Check that your device has free space, then try again.`);
  }

  return createStore<LibraryState>((set, get) => {
    async function readStorage(): Promise<void> {
      try {
        const contents = await storage.loadContents();
        set({ ...contents, sortOrder: (await storedSortOrder.loadValue()) ?? get().sortOrder, status: "ready" });
      } catch {
        set({ status: "failed" });
      }
    }

    async function ensureLoaded(): Promise<void> {
      if (get().status === "ready") return;
      set({ status: "loading" });
      await readStorage();
    }

    function runChange<Result>(change: () => Promise<Result>): Promise<Result> {
      return enqueueTask(async () => {
        await ensureLoaded();
        if (get().status !== "ready") throw new Error("Library change before a successful load");
        return change();
      });
    }

    const context: LibraryContext = {
      services,
      storage,
      getContents: get,
      setContents: set,
      runChange,
      async tryChange(failureMessage, change) {
        try {
          await runChange(change);
          return true;
        } catch {
          showStorageError(failureMessage);
          return false;
        }
      },
    };
    presets.getState().subscribeToDeletions((presetId) => void clearLinkedPreset(context, presetId));

    return {
      ...EMPTY_CONTENTS,
      ...createScoreActions(context),
      ...createScoreFileActions(context),
      ...createSetActions(context, notices),
      ...createReadingPositionActions(context),
      status: "idle",
      sortOrder: "title",
      loadLibrary: () => enqueueTask(ensureLoaded),
      changeStorage: (change) => enqueueTask(() => change(storage).finally(readStorage)),
      setSortOrder(sortOrder) {
        set({ sortOrder });
        storedSortOrder.saveValue(sortOrder);
      },
      shareScore: (score) => sharePdf(services, score).catch(() => showStorageError("The PDF couldn't be shared.")),
    };
  });
}
