import type { Browser, Page } from "@playwright/test";
import pino from "pino";

import { pressButtons } from "@dev/page-actions";
import { parseConfig } from "@server/config";
import { startSyncServer, type SyncServer } from "@server/sync-server";
import { getAlignmentErrorsMs } from "@test/support/click-alignment";

export function startLoopbackServer(): Promise<SyncServer> {
  return startSyncServer(parseConfig({ PORT: "0", BIND_ADDRESS: "127.0.0.1" }), pino({ level: "silent" }));
}

/** Opens the preview's Sync tab as a separate device, with its own storage. */
export async function openSyncPage(browser: Browser, previewUrl: string, server: SyncServer): Promise<Page> {
  const page = await browser.newPage({ viewport: { width: 390, height: 844 }, reducedMotion: "reduce" });
  await page.goto(`${previewUrl}/sync?syncServer=ws://127.0.0.1:${server.port}`);
  return page;
}

/** Returns the join code as the leader's screen shows it. */
export async function hostSession(page: Page): Promise<string> {
  await pressButtons(page, "Host session");
  return page.getByLabel(/^Join code /).innerText();
}

export async function submitJoinCode(page: Page, code: string): Promise<void> {
  await pressButtons(page, "Join session");
  await page.getByRole("textbox", { name: "Join code" }).fill(code);
  await pressButtons(page, "Join");
}

export async function startClick(leaderPage: Page): Promise<void> {
  await pressButtons(leaderPage, "Open metronome", "Play");
}

function getClickTimesMs(page: Page): Promise<number[]> {
  return page.evaluate(() => (window.clickOnsets ?? []).map(({ wallTimeMs }) => wallTimeMs));
}

/** Plays on for `durationMs`, and returns how far each rendered click was from the other page's. */
export async function measureErrorsMs(firstPage: Page, secondPage: Page, durationMs: number): Promise<number[]> {
  const startTimeMs = Date.now();
  await firstPage.waitForTimeout(durationMs + 500);
  const [firstTimesMs, secondTimesMs] = await Promise.all([getClickTimesMs(firstPage), getClickTimesMs(secondPage)]);
  return getAlignmentErrorsMs(firstTimesMs, secondTimesMs, startTimeMs, startTimeMs + durationMs);
}
