import type { BackupFailure } from "@/core/backup/backup-error";
import type { BackupSummary, RestoreSummary } from "@/core/backup/backup-summary";
import { formatCount } from "@/core/shared/format-count";
import type { RunningStep } from "@/stores/backup-store";

interface FailureText {
  title: string;
  description: string;
}

const REFUSAL_TEXTS = {
  foreign: {
    title: "This isn't an Attacca backup",
    description: "Choose the .zip file as Attacca made it, not unzipped or zipped again. Nothing was changed.",
  },
  damaged: {
    title: "This backup is damaged",
    description: "It may not have been copied in full. Download it again, or choose another. Nothing was changed.",
  },
  "unsafe-path": {
    title: "This file isn't safe to restore",
    description: "It tries to write outside your library, which an Attacca backup never does. Nothing was changed.",
  },
  "newer-version": {
    title: "This backup needs a newer Attacca",
    description: "Update the app, then restore it again. Nothing was changed.",
  },
} satisfies Record<string, FailureText>;

const STORAGE_FAILURE_TEXTS: Record<RunningStep, FailureText> = {
  creating: {
    title: "The backup couldn't be made",
    description: "Check that your device has free space, then try again. Your library is unchanged.",
  },
  checking: {
    title: "The file couldn't be read",
    description: "Check that it has downloaded and that your device has free space. Nothing was changed.",
  },
  restoring: {
    title: "The restore didn't finish",
    description: "Nothing was lost. Check that your device has free space, then restore the same file to add the rest.",
  },
};

/** Decimal units, as both platforms' storage settings use. Rounds up, so that freeing this much is enough. */
export function formatByteCount(byteCount: number): string {
  if (byteCount > 999e6) return `${(Math.ceil(byteCount / 1e8) / 10).toFixed(1)} GB`;
  return byteCount > 999e3 ? `${Math.ceil(byteCount / 1e6)} MB` : `${Math.ceil(byteCount / 1e3)} kB`;
}

export function formatDate(isoTime: string): string {
  return new Date(isoTime).toLocaleDateString("en-GB", { day: "numeric", month: "long", year: "numeric" });
}

export function describeFailure(failedStep: RunningStep, failure: BackupFailure): FailureText {
  if (failure.reason === "storage-full") {
    const description = `Free up ${formatByteCount(failure.shortfallByteCount)} on this device, then try again.`;
    return { title: "Not enough space", description };
  }
  return failure.reason === "storage-failed" ? STORAGE_FAILURE_TEXTS[failedStep] : REFUSAL_TEXTS[failure.reason];
}

/** Empty if the backup is complete. */
export function describeOmissions({ missingFileCount, unreadableRecordCount }: BackupSummary): string {
  const omissions = [
    missingFileCount > 0 && `${formatCount(missingFileCount, "PDF")} missing from this device`,
    unreadableRecordCount > 0 && `${formatCount(unreadableRecordCount, "item")} that couldn't be read`,
  ].filter(Boolean);
  return omissions.length > 0 ? `Not included: ${omissions.join(", and ")}.` : "";
}

export function describeRestore({ recordCounts, addedCounts, replacedFileCount }: RestoreSummary): string {
  const existingCount = recordCounts.scores - addedCounts.scores;
  return [
    "Markings, bookmarks and settings were merged with yours.",
    existingCount > 0 && `You already had ${formatCount(existingCount, "score")}.`,
    replacedFileCount > 0 && `${formatCount(replacedFileCount, "missing PDF")} came back.`,
  ]
    .filter(Boolean)
    .join(" ");
}
