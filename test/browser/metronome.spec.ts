import { expect, test } from "@playwright/test";

function getDial(page) {
  return page.getByRole("slider", { name: "Tempo" });
}

function getButton(page, name) {
  return page.getByRole("button", { name, exact: true });
}

function getClickTimesMs(page) {
  return page.evaluate(() => (window.clickOnsets ?? []).map(({ audioTimeMs }) => audioTimeMs));
}

test.beforeEach(({ page }) => page.goto("/"));

test("a typed 700 plays a click every 100 ms", async ({ page }) => {
  await getButton(page, /BPM in/).click();
  await page.getByRole("textbox", { name: /^Beats per minute/ }).fill("700");
  await page.keyboard.press("Enter");
  await getButton(page, "Play").click();
  await expect.poll(async () => (await getClickTimesMs(page)).length).toBeGreaterThan(20);

  const timesMs = await getClickTimesMs(page);

  timesMs.forEach((timeMs, index) => expect(timeMs - timesMs[0]).toBeCloseTo(100 * index, 1));
});

test("dragging the dial a quarter turn clockwise adds 15 BPM", async ({ page }) => {
  // Waits until the layout is stable.
  await getButton(page, "Increase tempo").hover();
  const { x, y, width } = await getDial(page).boundingBox();
  function moveToAngle(degrees) {
    const radians = (degrees * Math.PI) / 180;
    return page.mouse.move(x + width * (0.5 + 0.45 * Math.sin(radians)), y + width * (0.5 - 0.45 * Math.cos(radians)));
  }

  await moveToAngle(0);
  await page.mouse.down();
  for (let degrees = 3; degrees <= 93; degrees += 3) await moveToAngle(degrees);
  await page.mouse.up();

  await expect(getDial(page)).toHaveAttribute("aria-valuenow", "135");
});

test("holding minus repeats down to 50 BPM", async ({ page }) => {
  await getButton(page, "Decrease tempo").hover();
  await page.mouse.down();
  await expect(getDial(page)).toHaveAttribute("aria-valuenow", "50");
});

test("the bar count advances while the click plays", async ({ page }) => {
  await getButton(page, "Play").click();
  await expect(page.getByLabel("Bar and elapsed time")).toHaveValue(/^Bar (?!1 )\d+ · 0:\d\d$/);
});

test("a saved preset loads after a reload", async ({ page }) => {
  await getButton(page, "Increase tempo").click();
  await getButton(page, "Save preset").click();
  await page.getByRole("textbox", { name: "Name" }).fill("Scales");
  await getButton(page, "Save").click();
  await getButton(page, "Increase tempo").click();

  await page.reload();
  await getButton(page, /^Presets/).click();
  await page.getByRole("radio", { name: /^Scales/ }).click();

  await expect(getDial(page)).toHaveAttribute("aria-valuenow", "121");
});
