import type { Page } from "@playwright/test";

import { pressButtons, waitForText } from "../../page-actions";
import type { Scene } from "../scene";

const SCORE_PATH = "/reader/canon-in-d?samples=1";
const SET_PATH = "/reader/prelude-in-c?setId=spring-recital&samples=1";

function waitForDrawnPage(page: Page): Promise<void> {
  return page.getByTestId("visible-page").locator("canvas").first().waitFor();
}

/** A scene that waits for the page to be drawn, and then presses `buttonNames`. */
function createScoreScene(name: string, path: string, ...buttonNames: (string | RegExp)[]): Scene {
  return {
    name,
    path,
    async prepare(page) {
      await waitForDrawnPage(page);
      await pressButtons(page, ...buttonNames);
    },
  };
}

function selectOption(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole("radio", { name, exact: true }).click();
}

async function drawLine(page: Page, ...points: [x: number, y: number][]): Promise<void> {
  for (const [index, [x, y]] of points.entries()) {
    await page.mouse.move(x, y, { steps: 3 });
    if (index === 0) await page.mouse.down();
  }
  await page.mouse.up();
}

async function drawMarkings(page: Page): Promise<void> {
  await waitForDrawnPage(page);
  await pressButtons(page, "Markings");
  await selectOption(page, "Highlighter");
  await drawLine(page, [210, 312], [360, 312]);
  await selectOption(page, "Pen");
  await drawLine(page, [100, 205], [105, 217], [110, 205]);
  await drawLine(page, [190, 282], [110, 288], [190, 294]);
}

async function showEraserAtTop(page: Page): Promise<void> {
  await drawMarkings(page);
  await selectOption(page, "Eraser");
  await pressButtons(page, "Move tools to the top");
}

async function showHalfPageTurn(page: Page): Promise<void> {
  await pressButtons(page, "Page layout");
  await selectOption(page, /^Half-page turns/);
  await pressButtons(page, "Close");
  await page.getByText("Half-page turns").waitFor({ state: "detached" });
  await page.keyboard.press("PageDown");
  await waitForText(page, "1–2 / 2");
}

async function showLayoutSheetEnd(page: Page): Promise<void> {
  await pressButtons(page, "Page layout", "Increase Zoom");
  await selectOption(page, "Portrait");
}

async function openScoreFromLibrary(page: Page): Promise<void> {
  await page.getByRole("tab", { name: "Library" }).click();
  await pressButtons(page, /^Canon in D/);
  await waitForDrawnPage(page);
}

async function showBeatMarker(page: Page): Promise<void> {
  await pressButtons(page, "Settings");
  await page.getByRole("switch", { name: "Beat marker in fullscreen" }).click();
  await pressButtons(page, "Back");
  await openScoreFromLibrary(page);
  await pressButtons(page, "Start metronome", "Fullscreen");
}

async function showMemberToolbar(page: Page): Promise<void> {
  await pressButtons(page, "Join");
  await waitForText(page, "Following the leader");
  await openScoreFromLibrary(page);
}

export const scenes: Scene[] = [
  createScoreScene("reader-set", SET_PATH),
  createScoreScene("reader-tools", `${SCORE_PATH}&tone=440.3`, "Start metronome", "Tuner"),
  createScoreScene("reader-microphone-denied", `${SCORE_PATH}&microphone=denied`, "Tuner"),
  createScoreScene("reader-long-title", "/reader/canon-in-d?samples=damaged"),
  createScoreScene("reader-one-page", "/reader/minuet-in-g?samples=1"),
  createScoreScene("reader-fullscreen", SET_PATH, "Fullscreen"),
  createScoreScene("reader-layout-sheet", SCORE_PATH, "Page layout"),
  createScoreScene("reader-metronome-menu", "/reader/etude?samples=1", /^Metronome settings/),
  createScoreScene("reader-set-sheet", SET_PATH, /1 of 5/),
  createScoreScene("reader-bookmarks-empty", SET_PATH, "Bookmarks"),
  createScoreScene("reader-bookmarks", SCORE_PATH, "Bookmarks", "Bookmark page 1", "Save bookmark"),
  { name: "reader-zoom", path: SCORE_PATH, prepare: showLayoutSheetEnd },
  { name: "reader-half-page", path: SET_PATH, prepare: showHalfPageTurn },
  { name: "reader-markings", path: SET_PATH, prepare: drawMarkings },
  { name: "reader-eraser", path: SET_PATH, prepare: showEraserAtTop },
  { name: "reader-beat-marker", path: "/?samples=1", prepare: showBeatMarker },
  { name: "reader-member", path: "/join/K7M4QX?syncPeers=leader&samples=1", prepare: showMemberToolbar },
  { name: "reader-loading", path: `${SCORE_PATH}&storage=slow` },
  { name: "reader-library-failed", path: "/reader/canon-in-d?storage=unreadable" },
  { name: "reader-missing-file", path: "/reader/greensleeves?setId=spring-recital&samples=damaged" },
  { name: "reader-not-found", path: "/reader/deleted?samples=1" },
];
