import { act, fireEvent, screen } from "@testing-library/react-native";

import { createTone } from "@dev/tone-signal";
import { advanceFrames, drawStroke, getPageLabel, HIDDEN, renderReader, tapPage } from "@test/support/reader-screen";
import { pressControl } from "@test/support/render-app";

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
