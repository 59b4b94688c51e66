import { expect, test } from "@playwright/test";

import { pressButtons } from "@dev/page-actions";

function getDial(page) {
  return page.getByRole("slider", { name: "Tempo" });
}

test.beforeEach(({ page }) => page.goto("/"));

test("dragging the dial a quarter turn clockwise adds 15 BPM", async ({ page }) => {
  // Waits until the layout is stable.
  await page.getByRole("button", { name: "Increase tempo" }).hover();
  const { x, y, width } = await getDial(page).boundingBox();
  function moveToAngle(degrees) {
    const radians = (degrees * Math.PI) / 180;
    return page.mouse.move(x + width * (0.5 + 0.45 * Math.sin(radians)), y + width * (0.5 - 0.45 * Math.cos(radians)));
  }

  await moveToAngle(0);
  await page.mouse.down();
  for (let degrees = 3; degrees <= 93; degrees += 10) await moveToAngle(degrees);
  await page.mouse.up();

  await expect(getDial(page)).toHaveAttribute("aria-valuenow", "135");
});

test("holding minus repeats down to 50 BPM", async ({ page }) => {
  await pressButtons(page, /BPM in/);
  await page.getByRole("textbox", { name: /^Beats per minute/ }).fill("60");
  await page.keyboard.press("Enter");
  await page.getByRole("button", { name: "Decrease tempo" }).hover();
  await page.mouse.down();
  await expect(getDial(page)).toHaveAttribute("aria-valuenow", "50");
});

test("a saved preset loads after a reload", async ({ page }) => {
  await pressButtons(page, "Increase tempo", "Save preset");
  await page.getByRole("textbox", { name: "Name" }).fill("Scales");
  await pressButtons(page, "Save", "Increase tempo");

  await page.reload();
  await pressButtons(page, /^Presets/);
  await page.getByRole("radio", { name: /^Scales/ }).click();

  await expect(getDial(page)).toHaveAttribute("aria-valuenow", "121");
});
