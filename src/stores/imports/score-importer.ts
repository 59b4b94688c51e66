import { getScorePath, getTemporaryPath } from "@/core/library/file-layout";
import { createTitleFromFileName } from "@/core/library/file-names";
import type { ImportFailureReason } from "@/core/library/import-checks";
import { findScoreByHash, RECOVERED_SCORE_TITLE, type Score, type ScoreFileProperties } from "@/core/library/score";
import type { PdfInspector } from "@/services/library/pdf-inspector";
import { stagePdf } from "@/services/library/pdf-staging";
import type { Services } from "@/services/services";
import type { ExternalFile } from "@/services/storage/file-exchange";

import type { CommitStatus } from "../library/score-file-actions";
import type { LibraryStore } from "../library-store";

export type ImportOutcome =
  | { status: "imported"; scoreId: string }
  | { status: "failed"; reason: ImportFailureReason }
  | { status: "duplicate" | "cancelled" };

/** Takes one PDF at a time into the library. No method rejects or leaves a temporary file. */
export interface ScoreImporter {
  /** `confirmDuplicate` resolves to whether to add a file that `existingScore` already holds. */
  importFile(file: ExternalFile, confirmDuplicate: (existingScore: Score) => Promise<boolean>): Promise<ImportOutcome>;
  replaceFile(scoreId: string, file: ExternalFile): Promise<ImportOutcome>;
  /** Keeps the PDF whatever the outcome. */
  recoverScore(scoreId: string): Promise<ImportOutcome>;
  /** Keeps the current thumbnail unless the outcome is `imported`. */
  refreshThumbnail(scoreId: string): Promise<ImportOutcome>;
}

interface ScoreImporterDependencies {
  services: Pick<Services, "fileStore" | "fileExchange" | "random">;
  library: LibraryStore;
  inspector: PdfInspector;
  isCancelled(): boolean;
}

interface PdfCandidate {
  scoreId: string;
  path: string;
  contentHash: string;
}

const STORAGE_FAILURE: ImportOutcome = { status: "failed", reason: "storage-failed" };

export function createScoreImporter(dependencies: ScoreImporterDependencies): ScoreImporter {
  const { services, library, inspector, isCancelled } = dependencies;
  const { fileStore, fileExchange, random } = services;

  async function withTemporaryPath<Result>(
    extension: string,
    task: (path: string) => Promise<Result>,
  ): Promise<Result> {
    const path = getTemporaryPath(`${random.createId()}.${extension}`);
    try {
      return await task(path);
    } finally {
      // If this fails, the next launch empties the directory.
      await fileStore.deleteFile(path).catch(() => {});
    }
  }

  function saveThumbnail(scoreId: string, imageUri: string): Promise<void> {
    return withTemporaryPath("jpg", async (path) => {
      await fileStore.copyFromUri(imageUri, path);
      await library.getState().saveThumbnail(scoreId, path);
    });
  }

  async function validateAndCommit(
    { scoreId, path, contentHash }: PdfCandidate,
    commit: (properties: ScoreFileProperties) => Promise<CommitStatus>,
  ): Promise<ImportOutcome> {
    const inspection = isCancelled() ? null : await inspector.inspectPdf(path);
    if (isCancelled()) return { status: "cancelled" };
    if (inspection === null) return { status: "failed", reason: "unopenable" };
    const { document, thumbnailUri } = inspection;
    const status = await commit({ pageCount: document.pageCount, pageAspectRatio: document.aspectRatio, contentHash });
    if (status === "duplicate") return { status };
    // A score without a thumbnail shows a placeholder.
    if (thumbnailUri !== null) await saveThumbnail(scoreId, thumbnailUri).catch(() => {});
    return { status: "imported", scoreId };
  }

  async function withStagedFile(
    scoreId: string,
    file: ExternalFile,
    handleCandidate: (candidate: PdfCandidate) => Promise<ImportOutcome>,
  ): Promise<ImportOutcome> {
    try {
      if (isCancelled()) return { status: "cancelled" };
      return await withTemporaryPath<ImportOutcome>("pdf", async (path) => {
        const reason = await stagePdf(fileStore, file, path);
        if (reason !== null) return { status: "failed", reason };
        return handleCandidate({ scoreId, path, contentHash: await fileStore.computeHash(path) });
      });
    } catch {
      return STORAGE_FAILURE;
    } finally {
      await fileExchange.releaseFile(file);
    }
  }

  function commitReplacement(candidate: PdfCandidate): Promise<ImportOutcome> {
    return validateAndCommit(candidate, (properties) =>
      library.getState().replaceScoreFile(candidate.scoreId, properties, candidate.path),
    );
  }

  return {
    importFile: (file, confirmDuplicate) =>
      withStagedFile(random.createId(), file, async (candidate) => {
        const existingScore = findScoreByHash(library.getState().scores, candidate.contentHash);
        if (existingScore !== undefined) {
          const isMissingFile = library.getState().missingFileScoreIds.has(existingScore.id);
          if (isMissingFile) return commitReplacement({ ...candidate, scoreId: existingScore.id });
          if (!(await confirmDuplicate(existingScore))) return { status: "duplicate" };
        }
        const fields = { id: candidate.scoreId, title: createTitleFromFileName(file.name) };
        const allowsDuplicate = existingScore !== undefined;
        return validateAndCommit(candidate, (properties) =>
          library.getState().addScore({ ...fields, ...properties }, candidate.path, { allowsDuplicate }),
        );
      }),
    replaceFile: (scoreId, file) => withStagedFile(scoreId, file, commitReplacement),
    async recoverScore(scoreId) {
      if (isCancelled()) return { status: "cancelled" };
      const path = getScorePath(scoreId);
      try {
        const candidate = { scoreId, path, contentHash: await fileStore.computeHash(path) };
        return await validateAndCommit(candidate, (properties) =>
          library.getState().addRecoveredScore({ id: scoreId, title: RECOVERED_SCORE_TITLE, ...properties }),
        );
      } catch {
        return STORAGE_FAILURE;
      }
    },
    async refreshThumbnail(scoreId) {
      const inspection = await inspector.inspectPdf(getScorePath(scoreId));
      if (isCancelled()) return { status: "cancelled" };
      if (!inspection?.thumbnailUri) return { status: "failed", reason: "unopenable" };
      try {
        await saveThumbnail(scoreId, inspection.thumbnailUri);
        return { status: "imported", scoreId };
      } catch {
        return STORAGE_FAILURE;
      }
    },
  };
}
