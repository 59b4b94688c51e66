import { createStore, type StoreApi } from "zustand/vanilla";

import type { Score } from "@/core/library/score";
import { formatCount } from "@/core/shared/format-count";
import { createTaskQueue } from "@/core/shared/task-queue";
import { createPdfInspector, type InspectionRequest } from "@/services/library/pdf-inspector";
import type { Services } from "@/services/services";
import type { ExternalFile } from "@/services/storage/file-exchange";

import { createScoreImporter, type ImportOutcome } from "./imports/score-importer";
import type { LibraryStore } from "./library-store";
import type { NoticeStore } from "./notice-store";

export interface ImportProgress {
  kind: "import" | "recovery" | "thumbnail";
  fileName: string;
  completedCount: number;
  totalCount: number;
}

export type ImportResult = ImportOutcome & { fileName: string };

/** An import waits while its prompt is shown. */
export type ImportPrompt =
  | { type: "duplicate"; fileName: string; existingScore: Score; hasMoreFiles: boolean }
  | { type: "edit"; scoreId: string }
  | { type: "summary"; results: ImportResult[] };

/** `dismiss` answers any prompt, and skips a duplicate. */
export type PromptAnswer = "dismiss" | "add-duplicate" | "skip-all-duplicates";

export interface ImportState {
  progress: ImportProgress | null;
  isCancelled: boolean;
  inspectionRequest: InspectionRequest | null;
  prompt: ImportPrompt | null;
  pickAndImportFiles(): Promise<void>;
  /** Starts after any earlier import has ended, and resolves once its last prompt is answered. */
  importFiles(files: readonly ExternalFile[]): Promise<void>;
  /** Lets the user pick a PDF for a score whose file is missing or unreadable. */
  replaceFile(scoreId: string): Promise<void>;
  /** Captures the first page again, because a capture can fail, or be blank without an error. */
  refreshThumbnail(score: Score): Promise<void>;
  /** Drops the current file and those after it. Scores that are already imported stay. */
  cancelImport(): void;
  answerPrompt(answer: PromptAnswer): void;
}

export type ImportStore = StoreApi<ImportState>;

interface ImportStoreDependencies {
  services: Pick<Services, "clock" | "random" | "fileStore" | "fileExchange" | "keepAwake">;
  notices: NoticeStore;
  library: LibraryStore;
}

interface BatchStep {
  fileName: string;
  run(): Promise<ImportOutcome>;
}

export function createImportStore({ services, notices, library }: ImportStoreDependencies): ImportStore {
  const { showError, showInfo } = notices.getState();
  const enqueueBatch = createTaskQueue();
  let resolvePrompt: ((answer: PromptAnswer) => void) | undefined;
  let isPickerOpen = false;

  return createStore<ImportState>((set, get) => {
    const inspector = createPdfInspector(services, (inspectionRequest) => set({ inspectionRequest }));
    const importer = createScoreImporter({ services, library, inspector, isCancelled: () => get().isCancelled });

    function showPrompt(prompt: ImportPrompt): Promise<PromptAnswer> {
      return new Promise((resolve) => {
        resolvePrompt = resolve;
        set({ prompt });
      });
    }

    async function pickFiles(allowsMultiple: boolean): Promise<ExternalFile[]> {
      // A second picker throws while the first is opening, as after a double tap.
      if (isPickerOpen) return [];
      isPickerOpen = true;
      try {
        return await services.fileExchange.pickFiles({ type: "pdf", allowsMultiple });
      } catch {
        showError("Your files couldn't be opened. Try again.");
        return [];
      } finally {
        isPickerOpen = false;
      }
    }

    async function runSteps(kind: ImportProgress["kind"], steps: BatchStep[]): Promise<ImportResult[]> {
      await library.getState().loadLibrary();
      // A locked phone draws no page view, so a long import would stall.
      const releaseLock = services.keepAwake.acquireLock("import");
      const results: ImportResult[] = [];
      for (const { fileName, run } of steps) {
        set({ progress: { kind, fileName, completedCount: results.length, totalCount: steps.length } });
        results.push({ ...(await run()), fileName });
      }
      releaseLock();
      set({ progress: null, isCancelled: false });
      return results;
    }

    async function importBatch(files: readonly ExternalFile[]): Promise<void> {
      let answer: PromptAnswer | undefined;
      async function confirmDuplicate(file: ExternalFile, existingScore: Score): Promise<boolean> {
        if (answer === "skip-all-duplicates" || get().isCancelled) return false;
        const hasMoreFiles = file !== files[files.length - 1];
        answer = await showPrompt({ type: "duplicate", fileName: file.name, existingScore, hasMoreFiles });
        return answer === "add-duplicate";
      }
      const steps = files.map((file) => ({
        fileName: file.name,
        run: () => importer.importFile(file, (existingScore) => confirmDuplicate(file, existingScore)),
      }));
      const results = await runSteps("import", steps);
      const [result] = results;
      if (results.length > 1 || result?.status === "failed") await showPrompt({ type: "summary", results });
      else if (result?.status === "imported") await showPrompt({ type: "edit", scoreId: result.scoreId });
    }

    async function replaceScoreFile(scoreId: string, file: ExternalFile): Promise<void> {
      const step = { fileName: file.name, run: () => importer.replaceFile(scoreId, file) };
      const results = await runSteps("import", [step]);
      if (results[0]?.status === "failed") await showPrompt({ type: "summary", results });
      else if (results[0]?.status === "imported") showInfo("File replaced");
    }

    async function refreshThumbnail({ id, title }: Score): Promise<void> {
      const [result] = await runSteps("thumbnail", [{ fileName: title, run: () => importer.refreshThumbnail(id) }]);
      if (result?.status === "failed") showError("The thumbnail couldn't be refreshed. The score hasn't changed.");
    }

    async function recoverScores(): Promise<void> {
      const steps = library.getState().recoverableScoreIds.map((scoreId) => ({
        fileName: "Found on this device",
        run: () => importer.recoverScore(scoreId),
      }));
      const results = await runSteps("recovery", steps);
      const failedCount = results.filter(({ status }) => status === "failed").length;
      const recoveredCount = results.filter(({ status }) => status === "imported").length;
      if (failedCount > 0) showError(`${formatCount(failedCount, "PDF")} couldn't be recovered. Nothing was deleted.`);
      else if (recoveredCount > 0) showInfo(`${formatCount(recoveredCount, "score")} recovered`);
    }

    library.subscribe(({ recoverableScoreIds }, previousState) => {
      if (recoverableScoreIds.length > previousState.recoverableScoreIds.length) void enqueueBatch(recoverScores);
    });

    return {
      progress: null,
      isCancelled: false,
      inspectionRequest: null,
      prompt: null,
      pickAndImportFiles: async () => get().importFiles(await pickFiles(true)),
      importFiles: (files) => enqueueBatch(() => importBatch(files)),
      async replaceFile(scoreId) {
        const [file] = await pickFiles(false);
        if (file !== undefined) await enqueueBatch(() => replaceScoreFile(scoreId, file));
      },
      refreshThumbnail: (score) => enqueueBatch(() => refreshThumbnail(score)),
      cancelImport() {
        set({ isCancelled: get().progress !== null });
        inspector.cancelInspection();
      },
      answerPrompt(answer) {
        set({ prompt: null });
        resolvePrompt?.(answer);
      },
    };
  });
}
