import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { Platform, StyleSheet } from "react-native";

import { createFakeServices } from "@test/fakes/fake-services";
import { PHONE_LANDSCAPE, storeReaderLibrary, TABLET_LANDSCAPE } from "@test/support/reader-library";
import {
  advanceFrames,
  getDrawnPages,
  getPageLabel,
  HIDDEN,
  POOL_FILL_TIME_MS,
  renderReader,
  setWindowSize,
  swipePage,
  tapPage,
} from "@test/support/reader-screen";
import { advanceTime, pressControl, renderApp } from "@test/support/render-app";

const addUrlListener = jest.spyOn(jest.requireMock("expo-linking"), "addEventListener");

/** Delivers `url` to the router as the operating system does. */
async function openUrl(url) {
  const [, listener] = addUrlListener.mock.lastCall;
  await act(() => listener({ url }));
  await advanceFrames(300);
}

describe("page turns", () => {
  test("ten forward taps in one second reach page 11", async () => {
    await renderReader("quartet");
    for (let count = 0; count < 10; count++) {
      await tapPage("right");
      await advanceTime(100);
    }
    expect(getPageLabel()).toBe("Page 11 of 27");
    await advanceFrames(500);
    expect(getDrawnPages()).toEqual([11]);
  });

  test("a swipe to the left turns forward", async () => {
    await renderReader("quartet");
    await swipePage(-120);
    expect(getDrawnPages()).toEqual([2]);
  });

  test("a screen reader's increment turns forward", async () => {
    await renderReader("quartet");
    const event = { nativeEvent: { actionName: "increment" } };
    fireEvent(screen.getByRole("adjustable", { name: "Score" }), "accessibilityAction", event);
    expect(getDrawnPages()).toEqual([2]);
  });

  test("no turn shows a blank page when a render takes 3 s and turns are 5 s apart, across a set", async () => {
    const services = await storeReaderLibrary(createFakeServices());
    services.pdfRenderer.renderDurationMs = 3000;
    await renderReader("prelude?setId=recital", services);
    // The first turn comes 5 s after the first page has appeared.
    await advanceFrames(3000 + 5000 - POOL_FILL_TIME_MS);

    const drawnPages = [];
    for (const zone of [...Array(6).fill("right"), ...Array(6).fill("left")]) {
      await tapPage(zone);
      drawnPages.push(...getDrawnPages());
      await advanceFrames(5000);
    }
    expect(drawnPages).toEqual([1, 2, 1, 2, 3, 4, 3, 2, 1, 2, 1, 1]);
  });

  test("100 turns within one score remount and reload no page view", async () => {
    const { services } = await renderReader("quartet");
    await pressControl("Fullscreen");
    for (let count = 0; count < 100; count++) {
      await tapPage(count % 50 < 25 ? "right" : "left");
      await advanceFrames(300);
    }
    expect(services.pdfRenderer).toMatchObject({ mountCount: 4, violations: [] });
  });

  test("turns through a set never reorder the page views", async () => {
    await renderReader("prelude?setId=recital");
    for (const zone of ["right", "right", "right", "right", "left", "left", "left"]) {
      await tapPage(zone);
      await advanceFrames(600);
      const mountIndices = screen.getAllByTestId("page-view", HIDDEN).map(({ props }) => props.mountIndex);
      expect(mountIndices).toEqual(mountIndices.toSorted((first, second) => first - second));
      // Fabric applies a `zIndex` by reordering the native views.
      expect(screen.getByTestId("visible-page", HIDDEN)).toHaveStyle({ zIndex: undefined });
    }
  });

  test("a waiting page changes the visible one by at most one 8-bit step", async () => {
    await renderReader("quartet");
    const [waitingPage] = screen.getAllByTestId("hidden-page", HIDDEN);
    const alphaStepCount = Math.round(StyleSheet.flatten(waitingPage.props.style).opacity * 255);
    expect(alphaStepCount).toBe(Platform.OS === "ios" ? 1 : 0);
  });

  test("leaving straight after a turn unmounts no page view in mid-render", async () => {
    const { services } = await renderReader("quartet");
    await tapPage("right");
    await advanceFrames(400);
    await pressControl("Back");
    await advanceTime(9000);
    expect(screen.queryAllByTestId("page-view", HIDDEN)).toHaveLength(4);
    await advanceTime(2000);
    expect(screen.queryAllByTestId("page-view", HIDDEN)).toEqual([]);
    expect(services.pdfRenderer.violations).toEqual([]);
  });

  test.each([
    ["a phone", PHONE_LANDSCAPE, [5]],
    ["a tablet", TABLET_LANDSCAPE, [5, 6]],
  ])("rotating %s on page 5 keeps the view and lastPage at 5", async (_device, windowSize, expectedPages) => {
    const { stores, services } = await renderReader("quartet");
    fireEvent(screen.getByLabelText("Page"), "valueChange", 5);
    await advanceFrames(POOL_FILL_TIME_MS);
    setWindowSize(windowSize);
    await advanceFrames(2 * POOL_FILL_TIME_MS);
    expect(getDrawnPages()).toEqual(expectedPages);
    expect(stores.library.getState().scores.get("quartet").lastPage).toBe(5);
    expect(services.pdfRenderer.violations).toEqual([]);
  });
});

describe("above the navigator", () => {
  test("the reader mounts nothing at start-up", async () => {
    await renderApp();
    expect(screen.queryByTestId("reader-host", HIDDEN)).toBeNull();
  });

  test("a screen reader cannot reach the tabs beneath the reader", async () => {
    await renderReader("quartet");
    expect(screen.queryAllByRole("tab", HIDDEN)).toHaveLength(4);
    expect(screen.queryAllByRole("tab")).toEqual([]);
  });

  test("a closed reader is invisible and takes no touches", async () => {
    await renderReader("quartet");
    await pressControl("Back");
    expect(screen.getByTestId("reader-host", HIDDEN)).toHaveStyle({ opacity: 0, pointerEvents: "none" });
  });
});

describe("links", () => {
  test("declining a join link returns to the same page of the set, at the same tempo", async () => {
    const { stores } = await renderReader("minuet?setId=recital");
    for (let count = 0; count < 3; count++) await tapPage("right");
    act(() => stores.metronome.getState().updateSettings({ bpm: 80 }));
    await openUrl("attacca://join/ABC234");
    expect(getDrawnPages()).toEqual([]);

    await pressControl("Not now");
    expect(getPageLabel()).toBe("Page 2 of 4");
    expect(stores.metronome.getState().settings.bpm).toBe(80);
  });

  test("a file from another app replaces the reader with the library", async () => {
    await renderReader("quartet");
    await openUrl("content://downloads/etude.pdf");
    expect(getDrawnPages()).toEqual([]);
    expect(screen.getByRole("heading", { name: "Library" })).toBeVisible();
    expect(router.canDismiss()).toBe(false);
  });

  test("a link to another score replaces the open one", async () => {
    await renderReader("quartet");
    await openUrl("attacca://reader/minuet");
    expect(getPageLabel()).toBe("Page 1 of 2");
  });

  test("Back from a second reader route returns to the first", async () => {
    await renderReader("quartet");
    act(() => router.push("/reader/minuet"));
    await advanceFrames(500);
    await pressControl("Back");
    expect(getPageLabel()).toBe("Page 1 of 27");
  });
});
