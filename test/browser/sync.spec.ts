import { expect, test } from "@playwright/test";

import { getMedian } from "@/core/shared/median";
import { pressButtons } from "@dev/page-actions";

import {
  hostSession,
  measureErrorsMs,
  openSyncPage,
  startClick,
  startLoopbackServer,
  submitJoinCode,
} from "./sync-pages";

/** A tenth of a beat shows that the pages share one grid. A loaded machine underruns; bench:sync has the figures. */
const MAX_MEDIAN_ERROR_MS = 50;

let server;
let leader;
let member;

test.beforeEach(async ({ browser, baseURL }) => {
  server = await startLoopbackServer();
  [leader, member] = await Promise.all([
    openSyncPage(browser, baseURL, server),
    openSyncPage(browser, baseURL, server),
  ]);
  await submitJoinCode(member, await hostSession(leader));
  await expect(member.getByText("Following the leader")).toBeVisible();
});

test.afterEach(async () => {
  await Promise.all([leader.close(), member.close(), server.stop()]);
});

test("a page that joins through the real server plays the leader's click", async () => {
  await startClick(leader);
  await member.waitForFunction(() => window.clickOnsets?.length > 2);

  expect(getMedian(await measureErrorsMs(leader, member, 4000))).toBeLessThan(MAX_MEDIAN_ERROR_MS);
});

test("the leader's End reaches the member through the real server", async () => {
  await pressButtons(leader, "End", "End session");

  await expect(member.getByRole("heading", { name: "The leader ended the session" })).toBeVisible();
});
