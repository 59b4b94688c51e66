import { expect, test } from "@playwright/test";

import { pickFiles } from "@dev/pick-files";

test("a backup of the sample library restores on a fresh install", async ({ page, browser }) => {
  await page.goto("/settings?samples=1");
  await page.getByRole("button", { name: "Back up everything" }).click();
  const download = page.waitForEvent("download");
  await page.getByRole("button", { name: "Save or share" }).click();

  const freshPage = await browser.newPage();
  await freshPage.goto("/settings");
  await pickFiles(freshPage, "Restore from a backup", await (await download).path());
  await freshPage.getByRole("button", { name: "Restore", exact: true }).click();
  await freshPage.getByRole("button", { name: "Done" }).click();
  await freshPage.goto("/library");

  await expect(freshPage.getByText("Etude", { exact: true })).toBeVisible();
  await freshPage.close();
});
