import { createStore, type StoreApi } from "zustand/vanilla";

import { sortByName } from "@/core/library/text-keys";
import type { CustomTuning } from "@/core/tuner/custom-tuning";
import type { Services } from "@/services/services";
import { createRepository } from "@/services/storage/repository";
import { TUNING_COLLECTION } from "@/services/storage/tuning-collection";

import type { NoticeStore } from "./notice-store";

/** Each action that writes resolves to whether it succeeded. A failure is shown, and changes nothing. */
export interface TuningState {
  /** Sorted by name. */
  tunings: CustomTuning[];
  loadTunings(): Promise<void>;
  /** Adds `tuning`, or replaces the one with its id. */
  saveTuning(tuning: CustomTuning): Promise<boolean>;
  deleteTuning(id: string): Promise<boolean>;
}

export type TuningStore = StoreApi<TuningState>;

interface TuningStoreDependencies {
  services: Pick<Services, "keyValueStore">;
  notices: NoticeStore;
}

export function createTuningStore({ services, notices }: TuningStoreDependencies): TuningStore {
  const repository = createRepository(services.keyValueStore, TUNING_COLLECTION);
  const { showError } = notices.getState();

  return createStore<TuningState>((set, get) => {
    const setTunings = (tunings: Iterable<CustomTuning>): void =>
      set({ tunings: sortByName(tunings, ({ name }) => name) });
    const getOtherTunings = (id: string): CustomTuning[] => get().tunings.filter((tuning) => tuning.id !== id);

    return {
      tunings: [],
      async loadTunings() {
        const loaded = await repository.loadRecords().catch(() => null);
        if (loaded !== null) setTunings(loaded.records.values());
        if (loaded?.unreadableRecords.length !== 0) {
          showError("Some tunings couldn't be read. They haven't been changed.");
        }
      },
      async saveTuning(tuning) {
        try {
          await repository.saveRecord(tuning.id, tuning);
        } catch {
          showError("The tuning couldn't be saved. Free up some storage and try again.");
          return false;
        }
        setTunings([...getOtherTunings(tuning.id), tuning]);
        return true;
      },
      async deleteTuning(id) {
        try {
          await repository.deleteRecord(id);
        } catch {
          showError("The tuning couldn't be deleted. Try again.");
          return false;
        }
        setTunings(getOtherTunings(id));
        return true;
      },
    };
  });
}
