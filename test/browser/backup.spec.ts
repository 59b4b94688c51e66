import { expect, test } from "@playwright/test";

import { pressButtons } from "@dev/page-actions";
import { pickFiles } from "@dev/pick-files";

test("a backup of the sample library restores on a fresh install", async ({ page, browser }) => {
  await page.goto("/settings?samples=1");
  await pressButtons(page, /^Back up everything/);
  const download = page.waitForEvent("download");
  await pressButtons(page, "Save or share");

  const freshPage = await browser.newPage();
  await freshPage.goto("/settings");
  await pickFiles(freshPage, "Restore from a backup", await (await download).path());
  await pressButtons(freshPage, "Restore");
  await pressButtons(freshPage, "Done");
  await freshPage.goto("/library");

  await expect(freshPage.getByText("Etude", { exact: true })).toBeVisible();
  await freshPage.close();
});
