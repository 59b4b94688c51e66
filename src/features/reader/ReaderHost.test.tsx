import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { createFakePdf } from "@test/fakes/fake-pdf-renderer";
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
import { advanceTime, pressControl } from "@test/support/render-app";

async function pressKey(services, key, options?) {
  act(() => services.keyEvents.pressKey(key, options));
  await advanceTime(100);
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
    await advanceFrames(5000 - POOL_FILL_TIME_MS);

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
    await advanceFrames(5000);
    expect(getDrawnPages()).toEqual(expectedPages);
    expect(stores.library.getState().scores.get("quartet").lastPage).toBe(5);
    expect(services.pdfRenderer.violations).toEqual([]);
  });
});

describe("pedals", () => {
  test("Page Down held for 2 s turns once", async () => {
    const { services } = await renderReader("quartet");
    for (let count = 0; count < 20; count++) await pressKey(services, "PageDown", { isRepeat: count > 0 });
    expect(getPageLabel()).toBe("Page 2 of 27");
  });

  test("contact bounce turns once", async () => {
    const { services } = await renderReader("quartet");
    act(() => services.keyEvents.pressKey("Space"));
    await advanceTime(20);
    await pressKey(services, "Space");
    expect(getPageLabel()).toBe("Page 2 of 27");
  });

  test("keys pause while a sheet is open and work after it closes", async () => {
    const { services } = await renderReader("quartet");
    await pressControl("Bookmarks");
    await pressKey(services, "Space");
    services.keyEvents.loseFocus();
    await pressControl("Close");
    await pressKey(services, "ArrowRight");
    expect(getPageLabel()).toBe("Page 2 of 27");
  });
});

describe("links and errors", () => {
  test("a link to another score replaces the open one", async () => {
    await renderReader("quartet");
    act(() => router.push("/reader/minuet"));
    await advanceFrames(500);
    expect(getPageLabel()).toBe("Page 1 of 2");
  });

  test("a missing file can be replaced without leaving the reader", async () => {
    const services = await storeReaderLibrary(createFakeServices());
    services.fileStore.files.delete("scores/minuet.pdf");
    await renderReader("minuet", services);
    expect(screen.getByText("This score's file is missing")).toBeVisible();

    services.fileExchange.setNextSelection([{ name: "minuet.pdf", content: createFakePdf({ pageCount: 3 }) }]);
    await pressControl("Replace file");
    await advanceFrames(3000);
    expect(getPageLabel()).toBe("Page 1 of 3");
    expect(getDrawnPages()).toEqual([1]);
  });

  test("an unreadable file in a set says so, and one pedal press skips it", async () => {
    const services = await storeReaderLibrary(createFakeServices());
    services.fileStore.files.set("scores/minuet.pdf", Buffer.from("damaged"));
    await renderReader("minuet?setId=recital", services);
    expect(screen.getByText("This PDF can't be opened")).toBeVisible();
    await pressKey(services, "PageDown");
    expect(getPageLabel()).toBe("Page 1 of 4");
  });

  test("a link to an unknown score offers the way back", async () => {
    await renderReader("deleted");
    expect(screen.getByText("This score isn't in your library")).toBeVisible();
    expect(screen.getByRole("button", { name: "Go back" })).toBeVisible();
  });
});
