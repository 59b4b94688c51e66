import type { Page } from "@playwright/test";

import { pressButtons } from "../../page-actions";
import { getSamplePath, pickFiles } from "../../pick-files";
import type { Scene } from "../scene";

const LIBRARY_PATH = "/library?samples=1";
const DAMAGED_LIBRARY_PATH = "/library?samples=damaged";
const SET_PATH = "/sets/spring-recital?samples=1";

function importSamples(fileNames: string[], expectedHeading: string | RegExp): (page: Page) => Promise<void> {
  return async (page) => {
    await pickFiles(page, "Import PDF", fileNames.map(getSamplePath));
    await page.getByRole("heading", { name: expectedHeading }).waitFor();
  };
}

/** Stops the timers that end an inspection, which keeps the progress dialog open. Requires `page.clock.install`. */
async function pauseAtDrawnPage(page: Page, fileIndex: number): Promise<void> {
  await page.locator("[data-drawn-page='1']").nth(fileIndex).waitFor();
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 300));
}

function showSets(page: Page): Promise<void> {
  return page.getByRole("radio", { name: "Sets" }).click();
}

export const scenes: Scene[] = [
  { name: "library", path: LIBRARY_PATH },
  { name: "library-empty", path: "/library" },
  { name: "library-loading", path: `${LIBRARY_PATH}&storage=slow` },
  { name: "library-error", path: "/library?storage=unreadable" },
  { name: "library-damaged", path: DAMAGED_LIBRARY_PATH },
  { name: "library-missing-file", path: DAMAGED_LIBRARY_PATH, prepare: (page) => pressButtons(page, /^Greensleeves/) },
  { name: "library-no-match", path: LIBRARY_PATH, prepare: (page) => page.getByLabel("Search scores").fill("Mahler") },
  { name: "library-filter", path: LIBRARY_PATH, prepare: (page) => pressButtons(page, "Instrument: any") },
  { name: "library-sort", path: LIBRARY_PATH, prepare: (page) => pressButtons(page, /^Sort by/) },
  {
    name: "library-selection",
    path: LIBRARY_PATH,
    async prepare(page) {
      await pressButtons(page, "Select scores");
      for (const name of [/^Canon/, /^Greensleeves/]) await page.getByRole("checkbox", { name }).click();
    },
  },
  { name: "library-menu", path: LIBRARY_PATH, prepare: (page) => pressButtons(page, "More options, Etude") },
  {
    name: "library-add-to-set",
    path: LIBRARY_PATH,
    prepare: (page) => pressButtons(page, "More options, Etude", "Add to set"),
  },
  {
    name: "library-delete",
    path: LIBRARY_PATH,
    prepare: (page) => pressButtons(page, "More options, Etude", "Delete from library"),
  },
  {
    name: "library-edit",
    path: LIBRARY_PATH,
    prepare: (page) => pressButtons(page, "More options, Etude", "Edit details"),
  },
  {
    name: "library-edit-invalid",
    path: LIBRARY_PATH,
    async prepare(page) {
      await pressButtons(page, "More options, Etude", "Edit details");
      await page.getByRole("textbox", { name: "Title" }).fill("");
      await page.getByRole("textbox", { name: "Instrument" }).fill("");
      await pressButtons(page, "Save");
    },
  },
  {
    name: "library-import-progress",
    path: "/library",
    async prepare(page) {
      await page.clock.install();
      await importSamples(["greensleeves.pdf", "etude.pdf", "canon-in-d.pdf"], "Importing 2 of 3")(page);
      await pauseAtDrawnPage(page, 1);
    },
  },
  {
    name: "library-recovery",
    path: "/?samples=1",
    async prepare(page) {
      await page.evaluate(() => ["etude", "canon-in-d"].forEach((id) => localStorage.removeItem(`scores/${id}`)));
      await page.clock.install();
      await page.getByRole("tab", { name: "Library" }).click();
      await pauseAtDrawnPage(page, 0);
    },
  },
  {
    name: "library-import-duplicate",
    path: LIBRARY_PATH,
    prepare: importSamples(["etude.pdf", "canon-in-d.pdf"], /^Already/),
  },
  { name: "library-import-rejected", path: "/library", prepare: importSamples(["etude.jpg"], /can't be opened/) },
  {
    name: "library-import-storage-full",
    path: "/library?storage=full",
    prepare: importSamples(["etude.pdf"], "Not enough space"),
  },
  {
    name: "library-import-summary",
    path: "/library",
    prepare: importSamples(["etude.pdf", "etude.jpg", "minuet-in-g.pdf"], "Import finished"),
  },
  { name: "library-sets", path: LIBRARY_PATH, prepare: showSets },
  { name: "library-sets-empty", path: "/library", prepare: showSets },
  { name: "library-set", path: SET_PATH },
  {
    name: "library-set-entry-menu",
    path: SET_PATH,
    prepare: (page) => pressButtons(page, "More options, Prelude in C"),
  },
  { name: "library-set-rename", path: SET_PATH, prepare: (page) => pressButtons(page, "Set options", "Rename") },
  { name: "library-set-not-found", path: "/sets/unknown" },
  {
    name: "library-set-empty",
    path: "/library",
    async prepare(page) {
      await showSets(page);
      await pressButtons(page, "New set");
      await page.getByRole("textbox", { name: "Name" }).fill("Wedding at St Mary’s");
      await pressButtons(page, "Create set");
    },
  },
  {
    name: "library-set-add-scores",
    path: "/sets/lessons?samples=1",
    async prepare(page) {
      await pressButtons(page, "Add scores");
      await page.getByRole("checkbox", { name: /^Canon/ }).click();
    },
  },
];
