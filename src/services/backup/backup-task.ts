import type { Services } from "../services";

/** What the backup store gives to one backup or restore. */
export interface BackupTask {
  services: Pick<Services, "keyValueStore" | "fileStore" | "archiver" | "clock" | "random">;
  /** An empty `FileStore` directory for this task alone. The store deletes it. */
  workDirectory: string;
  signal: AbortSignal;
  onProgress(fraction: number): void;
}
