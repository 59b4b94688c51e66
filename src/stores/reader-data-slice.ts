import type { StateCreator } from "zustand/vanilla";

import {
  type Bookmark,
  DEFAULT_READER_DATA,
  DEFAULT_READER_PREFERENCES,
  type ReaderData,
  type ReaderPreferences,
} from "@/core/reader/reader-data";
import type { Zoom } from "@/core/reader/zoom";
import { isDeepEqual } from "@/core/shared/is-deep-equal";
import type { Services } from "@/services/services";
import { READER_DATA_COLLECTION } from "@/services/storage/reader-data-collection";
import { READER_PREFERENCES_COLLECTION } from "@/services/storage/reader-preferences-collection";
import { createRepository } from "@/services/storage/repository";

import type { LibraryStore } from "./library-store";
import type { NoticeStore } from "./notice-store";
import { createStoredValue } from "./stored-value";

/** The stored part of the reader's state. A failed write is shown to the user. */
export interface ReaderDataSlice {
  preferences: ReaderPreferences;
  dataByScoreId: ReadonlyMap<string, ReaderData>;
  /** Always reads the storage, which a restore may have changed. Reports only the unreadable record of `scoreId`. */
  loadReaderData(scoreId: string): Promise<void>;
  updatePreferences(changes: Partial<ReaderPreferences>): void;
  saveZoom(scoreId: string, zoom: Zoom): void;
  /** Adds `bookmark`, or replaces the one with its id. Resolves to whether it was stored. */
  saveBookmark(scoreId: string, bookmark: Bookmark): Promise<boolean>;
  deleteBookmark(scoreId: string, bookmarkId: string): Promise<boolean>;
}

export interface ReaderDataDependencies {
  services: Pick<Services, "keyValueStore" | "clock">;
  notices: NoticeStore;
  library: LibraryStore;
}

export function selectReaderData(state: ReaderDataSlice, scoreId: string): ReaderData {
  return state.dataByScoreId.get(scoreId) ?? DEFAULT_READER_DATA;
}

export function createReaderDataSlice(dependencies: ReaderDataDependencies): StateCreator<ReaderDataSlice> {
  const { services, notices, library } = dependencies;
  const { showError } = notices.getState();
  const repository = createRepository(services.keyValueStore, READER_DATA_COLLECTION);
  const storedPreferences = createStoredValue({
    services,
    notices,
    collection: READER_PREFERENCES_COLLECTION,
    displayName: "reading options",
  });

  let firstLoad: Promise<unknown> | undefined;

  async function deleteReaderData(scoreId: string): Promise<void> {
    // The repository refuses writes before a load. One load serves a deletion of thousands of scores.
    firstLoad ??= repository.loadRecords();
    await firstLoad;
    await repository.deleteRecord(scoreId);
  }

  // A record that a failure leaves behind is never shown, so the user is not told.
  library.getState().subscribeToDeletions((scoreId) => void deleteReaderData(scoreId).catch(() => {}));

  return (set, get) => {
    function setData(scoreId: string, changes: Partial<ReaderData>): ReaderData {
      const data = { ...selectReaderData(get(), scoreId), ...changes };
      set({ dataByScoreId: new Map(get().dataByScoreId).set(scoreId, data) });
      return data;
    }

    async function saveBookmarks(scoreId: string, removedId: string, addedBookmarks: Bookmark[]): Promise<boolean> {
      const previousBookmarks = selectReaderData(get(), scoreId).bookmarks;
      const bookmarks = [...previousBookmarks.filter(({ id }) => id !== removedId), ...addedBookmarks];
      try {
        await repository.saveRecord(scoreId, setData(scoreId, { bookmarks }));
        return true;
      } catch {
        setData(scoreId, { bookmarks: previousBookmarks });
        showError("Your bookmarks couldn't be saved. Free up some storage and try again.");
        return false;
      }
    }

    return {
      preferences: DEFAULT_READER_PREFERENCES,
      dataByScoreId: new Map(),
      async loadReaderData(scoreId) {
        const [preferences, loaded] = await Promise.all([
          storedPreferences.loadValue(),
          repository.loadRecords().catch(() => null),
        ]);
        if (preferences !== null) set({ preferences });
        if (loaded !== null) set({ dataByScoreId: loaded.records });
        if (loaded === null || loaded.unreadableRecords.some(({ id }) => id === scoreId)) {
          showError("This score's bookmarks couldn't be read. They haven't been changed.");
        }
      },
      updatePreferences(changes) {
        set({ preferences: { ...get().preferences, ...changes } });
        storedPreferences.saveValue(get().preferences);
      },
      saveZoom(scoreId, zoom) {
        if (isDeepEqual(zoom, selectReaderData(get(), scoreId).zoom)) return;
        repository
          .saveRecord(scoreId, setData(scoreId, { zoom }))
          .catch(() => showError("The zoom couldn't be saved. It applies until you close this score."));
      },
      saveBookmark: (scoreId, bookmark) => saveBookmarks(scoreId, bookmark.id, [bookmark]),
      deleteBookmark: (scoreId, bookmarkId) => saveBookmarks(scoreId, bookmarkId, []),
    };
  };
}
