import { act, fireEvent, screen } from "@testing-library/react-native";

import { createTone } from "@dev/tone-signal";
import { createFakePdf } from "@test/fakes/fake-pdf-renderer";
import { createFakeServices } from "@test/fakes/fake-services";
import { storeReaderLibrary } from "@test/support/reader-library";
import {
  advanceFrames,
  drawStroke,
  getDrawnPages,
  getPageLabel,
  HIDDEN,
  renderReader,
  tapPage,
} from "@test/support/reader-screen";
import { advanceTime, pressControl } from "@test/support/render-app";

async function pressKey(services, key, options?) {
  act(() => services.keyEvents.pressKey(key, options));
  await advanceTime(100);
}

describe("toolbars", () => {
  test("the screen stays awake in fullscreen, until the reader closes", async () => {
    const { services } = await renderReader("quartet");
    await pressControl("Fullscreen");
    expect(services.keepAwake.activeTags).toContain("reader");
    await tapPage("middle");
    await pressControl("Back");
    expect(services.keepAwake.activeTags).not.toContain("reader");
  });

  test.each([
    [false, 0],
    [true, 1],
  ])("with fullscreenBeatMarker %s, fullscreen shows %d beat markers", async (fullscreenBeatMarker, expectedCount) => {
    const { stores } = await renderReader("quartet");
    act(() => stores.settings.getState().updateSettings({ fullscreenBeatMarker }));
    await pressControl("Start metronome");
    await pressControl("Fullscreen");
    expect(screen.queryAllByTestId("beat-marker", HIDDEN)).toHaveLength(expectedCount);
  });

  test("the tuner panel shows the note, and stops listening when it closes", async () => {
    const { services } = await renderReader("quartet");
    services.microphone.signal = createTone(440);
    await pressControl("Tuner");
    await advanceFrames(500);
    expect(screen.getByRole("img", { name: "A 4" })).toBeOnTheScreen();
    await pressControl("Tuner");
    expect(services.microphone.listener).toBeNull();
  });

  test("a member's mini-bar is locked", async () => {
    const { stores } = await renderReader("quartet");
    act(() => stores.metronome.getState().enterSync({ role: "member", getClockOffsetMs: () => 0, sendState() {} }));
    expect(screen.getByRole("button", { name: "Start metronome" })).toBeDisabled();
  });

  test("the loaded preset can be linked to the score from the mini-bar", async () => {
    const { stores } = await renderReader("quartet");
    act(() => stores.presets.getState().applyPreset("presto"));
    await pressControl(/^Metronome settings/);
    await pressControl("Load with this score", "switch");
    expect(stores.library.getState().scores.get("quartet").presetId).toBe("presto");
  });

  test("the title shows the position in a set and jumps within it", async () => {
    await renderReader("prelude?setId=recital");
    await pressControl("prelude, 1 of 3 in Recital");
    await pressControl(/3\. gigue/, "radio");
    expect(screen.getByRole("button", { name: "gigue, 3 of 3 in Recital" })).toBeVisible();
  });

  test("a named bookmark is listed with the outline and returns to its page", async () => {
    await renderReader("quartet");
    await pressControl("Bookmarks");
    await pressControl("Bookmark page 1");
    fireEvent.changeText(screen.getByLabelText("Name"), " Exposition ");
    await pressControl("Save bookmark");
    await pressControl(/II\. Poco adagio/);
    expect(getPageLabel()).toBe("Page 11 of 27");

    await pressControl("Bookmarks");
    await pressControl(/^Exposition/);
    expect(getPageLabel()).toBe("Page 1 of 27");
  });

  test("an orientation lock ends with the reader", async () => {
    const { services } = await renderReader("quartet");
    await pressControl("Page layout");
    await pressControl("Landscape", "radio");
    expect(services.display.lockedOrientation).toBe("landscape");
    await pressControl("Close");
    await pressControl("Back");
    expect(services.display.lockedOrientation).toBeNull();
  });
});

describe("markings", () => {
  test("one finger draws a stroke, which Undo removes", async () => {
    await renderReader("quartet");
    await pressControl("Markings");
    await drawStroke({ x: 100, y: 400 }, { x: 200, y: 400 });
    expect(screen.queryAllByTestId("annotation-stroke", HIDDEN)).toHaveLength(1);
    await pressControl("Undo");
    expect(screen.queryAllByTestId("annotation-stroke", HIDDEN)).toEqual([]);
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

describe("errors", () => {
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

  test("a score that never finishes opening can be left", async () => {
    const services = await storeReaderLibrary(createFakeServices());
    services.fileStore.listFiles = () => new Promise(() => {});
    const { stores } = await renderReader("quartet", services);
    expect(screen.getByText("Opening score…")).toBeOnTheScreen();
    await pressControl("Back");
    expect(stores.reader.getState().status).toBe("closed");
  });

  test("a link to an unknown score offers the way back", async () => {
    await renderReader("deleted");
    expect(screen.getByText("This score isn't in your library")).toBeVisible();
    expect(screen.getByRole("button", { name: "Go back" })).toBeVisible();
  });
});
