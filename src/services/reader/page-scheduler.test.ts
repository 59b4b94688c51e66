import { getPageStart } from "@/core/reader/layout";
import { getRequiredPages } from "@/core/reader/page-pool";
import { createScene } from "@/core/reader/scene";
import { DEFAULT_ZOOM } from "@/core/reader/zoom";
import { createFakeRandomSource } from "@test/fakes/fake-system-services";
import { createVirtualClock } from "@test/fakes/virtual-clock";
import { createTestScore, PHONE_PORTRAIT } from "@test/support/reader-library";

import { createPageScheduler } from "./page-scheduler";

const SCORES = [createTestScore("quartet", 27), createTestScore("encore", 5)];

function createHarness(layoutPreference = "whole-page") {
  const clock = createVirtualClock();
  const harness = { slots: [], assignedPages: [], showPage };
  const scheduler = createPageScheduler({ clock, random: createFakeRandomSource() }, (slots) => {
    harness.assignedPages.push(...slots.filter((slot) => !harness.slots.includes(slot)).map(({ page }) => page));
    harness.slots = slots;
  });

  async function showPage(page, { score = SCORES[0], durationMs = 5000 } = {}) {
    const options = { score, position: getPageStart(page), layoutPreference, viewport: PHONE_PORTRAIT };
    scheduler.requirePages(getRequiredPages(SCORES, score, createScene({ ...options, scoreZoom: DEFAULT_ZOOM })));
    await clock.advanceTime(durationMs);
  }

  return harness;
}

test.each([
  ["whole-page", [9, 10, 8, 11]],
  ["two-pages", [9, 10, 11, 12, 7, 8]],
])("the %s layout loads the visible pages, then the next, then the previous", async (layout, expectedPages) => {
  const harness = createHarness(layout);
  await harness.showPage(9);
  expect(harness.assignedPages).toEqual(expectedPages);
});

test("a jump gets its page at once", async () => {
  const harness = createHarness();
  await harness.showPage(1);
  await harness.showPage(20, { durationMs: 0 });
  expect(harness.assignedPages.at(-1)).toBe(20);
});

test("a run of fast turns renders only its final page", async () => {
  const harness = createHarness();
  await harness.showPage(1);
  for (let page = 2; page <= 11; page++) await harness.showPage(page, { durationMs: page < 11 ? 100 : 300 });
  expect(harness.assignedPages).toEqual([1, 2, 3, 11]);
});

test("the last page of a piece renders the start of the next piece ahead", async () => {
  const harness = createHarness();
  await harness.showPage(27);
  expect(harness.slots.map(({ score, page }) => `${score.id} ${page}`)).toEqual([
    "quartet 27",
    "encore 1",
    "quartet 26",
    "encore 2",
  ]);
});

test("a piece that is no longer adjacent releases its slots", async () => {
  const harness = createHarness();
  await harness.showPage(27);
  await harness.showPage(2, { score: SCORES[1] });
  expect(harness.slots.map(({ score }) => score.id)).toEqual(["encore", "encore", "encore", "encore"]);
});
