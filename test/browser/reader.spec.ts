import { expect, test } from "@playwright/test";

import { pressButtons } from "@dev/page-actions";

const SCORE_URL = "/reader/canon-in-d?samples=1";

function getVisiblePage(page) {
  return page.getByTestId("visible-page").getByTestId("page-view");
}

async function expectDrawnPage(page, pageNumber) {
  await expect(getVisiblePage(page)).toHaveAttribute("data-drawn-page", String(pageNumber));
}

/** Moves each finger from its first point to its second, with real touch events. */
async function dragFingers(page, ...fingers) {
  const devtools = await page.context().newCDPSession(page);
  const stepCount = 10;
  for (let step = 0; step <= stepCount; step++) {
    const touchPoints = fingers.map(([[startX, startY], [endX, endY]], id) => ({
      id,
      x: startX + ((endX - startX) * step) / stepCount,
      y: startY + ((endY - startY) * step) / stepCount,
    }));
    await devtools.send("Input.dispatchTouchEvent", { type: step === 0 ? "touchStart" : "touchMove", touchPoints });
  }
  await devtools.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}

/** The centre of the only stroke, as fractions of the rendered page. */
async function getMarkPosition(page) {
  const pageBox = await getVisiblePage(page).boundingBox();
  const markBox = await page.getByTestId("visible-page").getByTestId("annotation-stroke").boundingBox();
  return {
    x: (markBox.x + markBox.width / 2 - pageBox.x) / pageBox.width,
    y: (markBox.y + markBox.height / 2 - pageBox.y) / pageBox.height,
  };
}

async function getPageWidth(page) {
  return (await getVisiblePage(page).boundingBox()).width;
}

test.use({ hasTouch: true });

test.beforeEach(async ({ page }) => {
  await page.goto(SCORE_URL);
  await expectDrawnPage(page, 1);
});

test("pages turn by tap, swipe and key", async ({ page }) => {
  await page.touchscreen.tap(370, 420);
  await expectDrawnPage(page, 2);
  await dragFingers(page, [
    [280, 420],
    [120, 425],
  ]);
  await expectDrawnPage(page, 3);
  await page.keyboard.press("PageDown");
  await expectDrawnPage(page, 4);
  await page.touchscreen.tap(20, 420);
  await expectDrawnPage(page, 3);
});

test("a tap on a toolbar's background turns no page", async ({ page }) => {
  await page.touchscreen.tap(388, 842);
  await page.touchscreen.tap(370, 420);
  await expect(page.getByRole("slider", { name: "Score" })).toHaveAttribute("aria-valuetext", "Page 2 of 11");
});

test("a run of taps loses none", async ({ page }) => {
  for (let count = 0; count < 10; count++) await page.touchscreen.tap(370, 420);
  await expectDrawnPage(page, 11);
});

test("a mark stays on its note after zoom, rotation and reopening", async ({ page }) => {
  const pageBox = await getVisiblePage(page).boundingBox();
  const expectedPosition = {
    x: expect.closeTo((150 - pageBox.x) / pageBox.width, 2),
    y: expect.closeTo((300 - pageBox.y) / pageBox.height, 2),
  };
  await pressButtons(page, "Markings");
  await dragFingers(page, [
    [110, 300],
    [190, 300],
  ]);
  expect(await getMarkPosition(page)).toEqual(expectedPosition);

  await dragFingers(
    page,
    [
      [150, 360],
      [150, 280],
    ],
    [
      [150, 480],
      [150, 560],
    ],
  );
  await expect.poll(() => getPageWidth(page)).toBeGreaterThan(1.4 * 390);
  expect(await getMarkPosition(page)).toEqual(expectedPosition);

  await page.setViewportSize({ width: 844, height: 390 });
  await expect.poll(() => getPageWidth(page)).toBeGreaterThan(1.4 * 844);
  expect(await getMarkPosition(page)).toEqual(expectedPosition);

  await page.reload();
  await expectDrawnPage(page, 1);
  expect(await getPageWidth(page)).toBeGreaterThan(1.4 * 844);
  expect(await getMarkPosition(page)).toEqual(expectedPosition);
});
