import { createStore, type StoreApi } from "zustand/vanilla";

import { BackupError, type BackupFailure } from "@/core/backup/backup-error";
import type { RecordCounts, RestoreSummary } from "@/core/backup/backup-summary";
import { getTemporaryPath } from "@/core/library/file-layout";
import { mergeBackup } from "@/services/backup/backup-merger";
import { openBackup, type OpenedBackup } from "@/services/backup/backup-reader";
import type { BackupTask } from "@/services/backup/backup-task";
import { writeBackup, type WrittenBackup } from "@/services/backup/backup-writer";
import { countRecords } from "@/services/backup/record-tables";
import type { Services } from "@/services/services";

import type { LibraryStore } from "./library-store";
import type { NoticeStore } from "./notice-store";
import type { PresetStore } from "./preset-store";
import type { SettingsStore } from "./settings-store";
import type { TunerStore } from "./tuner-store";
import type { TuningStore } from "./tuning-store";

const BACKUP_DIRECTORY = getTemporaryPath("backup");

export type RunningStep = "creating" | "checking" | "restoring";

/** A backup goes creating, created. A restore goes choosing, checking, checked, restoring, restored. */
export type BackupStatus =
  | { step: "idle" | "choosing" }
  | { step: RunningStep }
  | ({ step: "created" } & WrittenBackup)
  | { step: "checked"; createdAt: string; recordCounts: RecordCounts }
  | { step: "restored"; summary: RestoreSummary }
  | { step: "failed"; failedStep: RunningStep; failure: BackupFailure };

/** No action rejects. An action that does not fit the current step is ignored. */
export interface BackupState {
  status: BackupStatus;
  /** Of the running step, from 0 to 1. */
  progress: number;
  createBackup(): Promise<void>;
  shareBackup(): Promise<void>;
  /** Opens the file picker, then checks the chosen file without changing anything. */
  chooseBackup(): Promise<void>;
  /** Merges the checked backup. It cannot be cancelled. */
  restoreBackup(): Promise<void>;
  /** Cancels or closes the current step. */
  dismissStatus(): void;
}

export type BackupStore = StoreApi<BackupState>;

interface BackupStoreDependencies {
  services: BackupTask["services"] & Pick<Services, "fileExchange" | "keepAwake">;
  notices: NoticeStore;
  settings: SettingsStore;
  presets: PresetStore;
  tunings: TuningStore;
  tuner: TunerStore;
  library: LibraryStore;
}

export function createBackupStore(dependencies: BackupStoreDependencies): BackupStore {
  const { services, notices, settings, presets, tunings, tuner, library } = dependencies;
  const { fileStore, fileExchange } = services;
  let abortController = new AbortController();
  let checkedBackup: { task: BackupTask; backup: OpenedBackup } | null = null;

  /** What this leaves behind goes with the next launch. */
  function deleteDirectory(directory: string): Promise<void> {
    return fileStore.deleteDirectory(directory).catch(() => {});
  }

  async function prepareStorage(): Promise<void> {
    // The first load empties the temporary directory, and must not do so later.
    await library.getState().loadLibrary();
    if (library.getState().status !== "ready") throw new Error("Backup or restore before a successful library load");
    await library.getState().flushReadingPosition();
    // An archive stays until now, because the app that it was shared with can read it late.
    await deleteDirectory(BACKUP_DIRECTORY);
  }

  async function reloadStores(): Promise<void> {
    await settings.getState().loadSettings();
    await presets.getState().loadPresets();
    await tunings.getState().loadTunings();
    await tuner.getState().loadTuner();
  }

  return createStore<BackupState>((set, get) => {
    function createTask(): BackupTask {
      abortController = new AbortController();
      const { signal } = abortController;
      return {
        services,
        // A cancelled archiver can still be writing to the previous directory.
        workDirectory: `${BACKUP_DIRECTORY}/${services.random.createId()}`,
        signal,
        onProgress(fraction) {
          if (!signal.aborted) set({ progress: Math.round(fraction * 100) / 100 });
        },
      };
    }

    async function runStep(step: RunningStep, task: BackupTask, run: () => Promise<BackupStatus>): Promise<void> {
      set({ status: { step }, progress: 0 });
      const releaseLock = services.keepAwake.acquireLock(task.workDirectory);
      const status = await run().catch((error): BackupStatus => {
        const failure: BackupFailure = error instanceof BackupError ? error.failure : { reason: "storage-failed" };
        return { step: "failed", failedStep: step, failure };
      });
      releaseLock();
      const needsFiles = !task.signal.aborted && (status.step === "created" || status.step === "checked");
      if (!needsFiles) await deleteDirectory(task.workDirectory);
      if (!task.signal.aborted) set({ status });
    }

    const canStart = (): boolean => get().status.step === "idle" || get().status.step === "failed";

    return {
      status: { step: "idle" },
      progress: 0,
      async createBackup() {
        if (!canStart()) return;
        const task = createTask();
        await runStep("creating", task, async () => {
          await prepareStorage();
          return { step: "created", ...(await writeBackup(task)) };
        });
      },
      async shareBackup() {
        const { status } = get();
        if (status.step !== "created") return;
        await fileExchange
          .shareFile(status.archivePath, "zip")
          .catch(() => notices.getState().showError("The backup couldn't be shared. Try again."));
      },
      async chooseBackup() {
        if (!canStart()) return;
        set({ status: { step: "choosing" } });
        const files = await fileExchange.pickFiles({ type: "zip", allowsMultiple: false }).catch(() => null);
        if (files === null) notices.getState().showError("Your files couldn't be opened. Try again.");
        const file = files?.[0];
        if (file === undefined) return set({ status: { step: "idle" } });

        const task = createTask();
        await runStep("checking", task, async () => {
          await prepareStorage();
          const backup = await openBackup(task, file);
          if (!task.signal.aborted) checkedBackup = { task, backup };
          return { step: "checked", createdAt: backup.createdAt, recordCounts: countRecords(backup.tables) };
        });
        await fileExchange.releaseFile(file);
      },
      async restoreBackup() {
        if (checkedBackup === null) return;
        const { task, backup } = checkedBackup;
        checkedBackup = null;
        await runStep("restoring", task, async () => {
          const merge = library.getState().changeStorage((storage) => mergeBackup(task, storage, backup));
          return { step: "restored", summary: await merge.finally(reloadStores) };
        });
      },
      dismissStatus() {
        if (get().status.step === "restoring") return;
        abortController.abort();
        if (checkedBackup !== null) void deleteDirectory(checkedBackup.task.workDirectory);
        checkedBackup = null;
        set({ status: { step: "idle" } });
      },
    };
  });
}
