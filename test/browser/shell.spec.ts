import { expect, test } from "@playwright/test";

/** Longer than a sheet's animation. */
const SETTLE_TIME_MS = 1000;

test.describe("a sheet", () => {
  test.beforeEach(async ({ page }) => {
    await page.goto("/");
    await page.getByRole("button", { name: "Save preset" }).click();
    await page.waitForTimeout(SETTLE_TIME_MS);
  });

  test("stays in view with its typed text when the phone rotates", async ({ page }) => {
    await page.getByLabel("Name").fill("Warm-up");
    await page.setViewportSize({ width: 844, height: 390 });
    await page.waitForTimeout(SETTLE_TIME_MS);
    await expect(page.getByLabel("Name")).toBeInViewport({ ratio: 1 });
    await expect(page.getByLabel("Name")).toHaveValue("Warm-up");
  });

  test("closes when it is dragged down", async ({ page }) => {
    const { y } = await page.getByRole("button", { name: "Close" }).boundingBox();
    await page.mouse.move(195, y - 8);
    await page.mouse.down();
    await page.mouse.move(195, 840, { steps: 10 });
    await page.mouse.up();
    await expect(page.getByLabel("Name")).toHaveCount(0);
  });
});

test("no screen makes a network request before a sync session", async ({ page, baseURL }) => {
  const urls = [];
  page.on("request", (request) => urls.push(request.url()));
  page.on("websocket", (socket) => urls.push(socket.url()));

  await page.goto("/?samples=1&tone=440");
  await page.getByRole("button", { name: "Play", exact: true }).click();
  for (const name of ["Tuner", "Sync", "Library"]) await page.getByRole("tab", { name }).click();
  await page
    .getByRole("button", { name: /^Etude/ })
    .first()
    .click();
  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("button", { name: "Settings", exact: true }).click();
  await expect(page.getByRole("heading", { name: "Settings" })).toBeVisible();

  expect(urls.filter((url) => !url.includes(baseURL) && !url.startsWith("data:"))).toEqual([]);
});
