import type { Page } from "@playwright/test";

import type { Scene } from "../scene";

const SCORE_PATH = "/reader/canon-in-d?samples=1";
const SET_PATH = "/reader/prelude-in-c?setId=spring-recital&samples=1";

/** Waits for the page to be drawn, then presses each named control. */
async function pressControls(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  await page.locator("[data-testid=visible-page] canvas").first().waitFor();
  for (const name of names) {
    const options = { name, exact: true };
    await page.getByRole("button", options).or(page.getByRole("radio", options)).click();
  }
}

async function drawLine(page: Page, ...points: [x: number, y: number][]): Promise<void> {
  for (const [index, [x, y]] of points.entries()) {
    await page.mouse.move(x, y, { steps: 3 });
    if (index === 0) await page.mouse.down();
  }
  await page.mouse.up();
}

async function drawMarkings(page: Page): Promise<void> {
  await pressControls(page, "Markings", "Highlighter");
  await drawLine(page, [210, 322], [360, 322]);
  await pressControls(page, "Pen");
  await drawLine(page, [100, 205], [105, 217], [110, 205]);
  await drawLine(page, [300, 204], [210, 210], [300, 216]);
}

async function showHalfPageTurn(page: Page): Promise<void> {
  await pressControls(page, "Page layout", /^Half-page turns/, "Close");
  await page.keyboard.press("PageDown");
}

export const scenes: Scene[] = [
  { name: "reader-set", path: SET_PATH, prepare: (page) => pressControls(page) },
  {
    name: "reader-tools",
    path: `${SCORE_PATH}&tone=440.3`,
    prepare: (page) => pressControls(page, "Start metronome", "Tuner"),
  },
  { name: "reader-long-title", path: "/reader/canon-in-d?samples=damaged", prepare: (page) => pressControls(page) },
  { name: "reader-one-page", path: "/reader/minuet-in-g?samples=1", prepare: (page) => pressControls(page) },
  { name: "reader-fullscreen", path: SET_PATH, prepare: (page) => pressControls(page, "Fullscreen") },
  { name: "reader-half-page", path: SET_PATH, prepare: showHalfPageTurn },
  { name: "reader-markings", path: SET_PATH, prepare: drawMarkings },
  { name: "reader-layout-sheet", path: SCORE_PATH, prepare: (page) => pressControls(page, "Page layout") },
  {
    name: "reader-metronome-menu",
    path: "/reader/etude?samples=1",
    prepare: (page) => pressControls(page, /^Metronome settings/),
  },
  { name: "reader-set-sheet", path: SET_PATH, prepare: (page) => pressControls(page, /1 of 5/) },
  { name: "reader-bookmarks-empty", path: SET_PATH, prepare: (page) => pressControls(page, "Bookmarks") },
  {
    name: "reader-bookmarks",
    path: SCORE_PATH,
    prepare: (page) => pressControls(page, "Bookmarks", "Bookmark page 1", "Save bookmark"),
  },
  { name: "reader-missing-file", path: "/reader/greensleeves?setId=spring-recital&samples=damaged" },
  { name: "reader-not-found", path: "/reader/deleted?samples=1" },
];
