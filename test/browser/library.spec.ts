import { expect, test } from "@playwright/test";

import { pressButtons } from "@dev/page-actions";
import { getSamplePath, pickFiles } from "@dev/pick-files";

/** The share of the visible page's pixels that are dark. */
function measureInkFraction(page) {
  return page
    .getByTestId("visible-page")
    .locator("canvas")
    .evaluate((canvas) => {
      const { data } = canvas.getContext("2d").getImageData(0, 0, canvas.width, canvas.height);
      return data.filter((value, index) => index % 4 === 0 && value < 128).length / (data.length / 4);
    });
}

test("an imported PDF survives a reload, and shows its first page", async ({ page }) => {
  await page.goto("/library");
  await pickFiles(page, "Import PDF", getSamplePath("etude.pdf"));
  await pressButtons(page, "Save");

  await page.reload();
  await expect(page.getByTestId("score-thumbnail")).toBeVisible();
  await pressButtons(page, "Etude 3 pages");

  await expect(page.getByTestId("visible-page").getByTestId("page-view")).toHaveAttribute("data-drawn-page", "1");
  const inkFraction = await measureInkFraction(page);
  expect(inkFraction).toBeGreaterThan(0.02);
  expect(inkFraction).toBeLessThan(0.3);
});

test("dragging a score reorders its set for good", async ({ page }) => {
  await page.goto("/sets/lessons?samples=1");
  const titles = page.getByTestId("score-title");
  await expect(titles).toHaveText(["Etude", "Minuet in G"]);

  const handle = page.getByTestId("drag-handle").first();
  // The list ignores touches for its first 100 ms, until it has measured its rows and positioned them absolutely.
  await expect(page.locator("[style*='position: absolute'][style*='z-index']", { has: handle }).first()).toBeAttached();
  await handle.hover();
  const { x, y } = await handle.boundingBox();
  await page.mouse.down();
  // The list picks a row up shortly after the press.
  await page.waitForTimeout(300);
  await page.mouse.move(x, y + 140, { steps: 20 });
  await page.mouse.up();
  await expect(page.getByRole("button", { name: /^1 Minuet in G/ })).toBeVisible();

  await page.reload();
  await expect(titles).toHaveText(["Minuet in G", "Etude"]);
});

test("saving without a title moves the focus to that field", async ({ page }) => {
  await page.goto("/library?samples=1");
  await pressButtons(page, "More options, Etude", "Edit details");
  const titleField = page.getByRole("textbox", { name: "Title" });
  await titleField.fill("");
  await pressButtons(page, "Save");

  await expect(titleField).toBeFocused();
});
