import type { Page } from "@playwright/test";
import { readFileSync } from "node:fs";
import { join } from "node:path";

import { pressButtons, waitForText } from "../../page-actions";
import { PROJECT_DIRECTORY } from "../../paths";
import { getSamplePath, pickFiles } from "../../pick-files";
import type { Scene } from "../scene";

const BACKUP_PATH = join(PROJECT_DIRECTORY, "test/fixtures/format-1/backup.zip");
/** The preview writes each extracted file through `fetch`, so this halts an extraction part of the way. */
const STALL_EXTRACTION_SCRIPT = `{
  const originalFetch = fetch;
  let callCount = 0;
  window.fetch = (url) => (++callCount > 5 ? new Promise(() => {}) : originalFetch(url));
}`;

async function createBackup(page: Page, expectedText: string): Promise<void> {
  await pressButtons(page, /^Back up everything/);
  await waitForText(page, expectedText);
}

async function chooseBackup(page: Page, file: Parameters<typeof pickFiles>[2], expectedText: string): Promise<void> {
  await pickFiles(page, "Restore from a backup", file);
  await waitForText(page, expectedText);
}

export const scenes: Scene[] = [
  { name: "backup-ready", path: "/settings?samples=1", prepare: (page) => createBackup(page, "Ready to save") },
  {
    name: "backup-incomplete",
    path: "/settings?samples=damaged",
    prepare: (page) => createBackup(page, "Not included"),
  },
  { name: "backup-storage-full", path: "/settings?storage=full", prepare: (page) => createBackup(page, "Free up") },
  {
    name: "backup-progress",
    path: "/settings",
    async prepare(page) {
      await page.evaluate(STALL_EXTRACTION_SCRIPT);
      await chooseBackup(page, BACKUP_PATH, "Checking the backup");
    },
  },
  { name: "backup-checked", path: "/settings", prepare: (page) => chooseBackup(page, BACKUP_PATH, "Backup from") },
  {
    name: "backup-restored",
    path: "/settings",
    async prepare(page) {
      await chooseBackup(page, BACKUP_PATH, "Backup from");
      await pressButtons(page, "Restore");
      await waitForText(page, "Backup restored");
    },
  },
  {
    name: "backup-foreign",
    path: "/settings",
    prepare: (page) => chooseBackup(page, getSamplePath("etude.pdf"), "This isn't an Attacca backup"),
  },
  {
    name: "backup-damaged",
    path: "/settings",
    prepare(page) {
      const buffer = readFileSync(BACKUP_PATH).subarray(0, 1_000);
      return chooseBackup(page, { name: "backup.zip", mimeType: "application/zip", buffer }, "This backup is damaged");
    },
  },
];
