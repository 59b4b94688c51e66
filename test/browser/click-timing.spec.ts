import { expect, type Page, test } from "@playwright/test";

import { pressButtons } from "@dev/page-actions";

const MAX_ERROR_MS = 0.05;

async function waitForOnsets(page: Page, count: number) {
  await page.waitForFunction((minimumCount) => (window.clickOnsets?.length ?? 0) >= minimumCount, count);
  return page.evaluate(() => window.clickOnsets!);
}

function getIntervalsMs(onsets) {
  return onsets.slice(1).map(({ audioTimeMs }, index) => audioTimeMs - onsets[index].audioTimeMs);
}

test.beforeEach(async ({ page }) => {
  await page.goto("/");
  await pressButtons(page, /BPM in/);
  await page.getByRole("textbox", { name: /^Beats per minute/ }).fill("700");
  await page.keyboard.press("Enter");
  await pressButtons(page, "Play");
  await waitForOnsets(page, 2);
});

test("a typed 700 plays a click every 100 ms, also while JavaScript is blocked", async ({ page }) => {
  await page.evaluate(() => {
    // Longer than one loop buffer.
    const endTimeMs = performance.now() + 2500;
    while (performance.now() < endTimeMs);
  });

  const onsets = await waitForOnsets(page, 30);

  const errorsMs = onsets.map(({ audioTimeMs }, index) => Math.abs(audioTimeMs - onsets[0].audioTimeMs - 100 * index));
  expect(Math.max(...errorsMs)).toBeLessThan(MAX_ERROR_MS);
});

test("a tempo change has no interval between the two tempos", async ({ page }) => {
  await pressButtons(page, "Decrease tempo");
  const { length } = await waitForOnsets(page, 2);

  const intervalsMs = getIntervalsMs(await waitForOnsets(page, length + 8));

  const tempos = intervalsMs.map((intervalMs) => Math.round(60_000 / intervalMs));
  expect([...new Set(tempos)]).toEqual([600, 599]);
});

test("the bar count advances while the click plays", async ({ page }) => {
  await expect(page.getByLabel("Bar and elapsed time")).toHaveValue(/^Bar (?!1 )\d+ · 0:\d\d$/);
});
