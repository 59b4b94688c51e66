import { act, fireEvent, screen } from "@testing-library/react-native";

import { UNMOUNT_DELAY_MS } from "@/services/reader/useRetainedPageViews";
import { createPdfDocument } from "@test/support/library-harness";
import {
  createLibraryDevice,
  FILE_IMPORT_DURATION_MS,
  getListedTitles,
  importDocuments,
  renderLibrary,
  typeText,
} from "@test/support/library-screen";
import { advanceFrames } from "@test/support/reader-screen";
import { advanceTime, pressControl } from "@test/support/render-app";

const HIDDEN = { includeHiddenElements: true };

let services;

beforeEach(async () => {
  services = await createLibraryDevice(
    [
      { title: "Humoresque", composer: "Dvořák", genre: "Romantic" },
      { title: "Rag", composer: "Joplin", genre: "Jazz" },
      { title: "Waltz", composer: "Chopin", genre: "Romantic" },
    ],
    { Recital: ["Waltz", "Rag", "Humoresque"] },
  );
});

async function chooseMenuAction(title, action) {
  await pressControl(`More options, ${title}`);
  await pressControl(action);
}

describe("the list", () => {
  it("shows thumbnails, and mounts no page view", async () => {
    await renderLibrary(services);

    expect(screen.getAllByTestId("score-thumbnail", HIDDEN)).toHaveLength(3);
    expect(services.pdfRenderer.mountCount).toBe(0);
  });

  it("combines a search with a filter", async () => {
    await renderLibrary(services);
    await pressControl("Genre: any");
    await pressControl(/^Romantic/, "radio");
    await typeText("Search scores", "op");
    expect(getListedTitles()).toEqual(["Waltz"]);
  });

  it("offers a way out of a search without matches", async () => {
    await renderLibrary(services);
    await typeText("Search scores", "Mahler");
    await pressControl("Show all scores");
    expect(getListedTitles()).toEqual(["Humoresque", "Rag", "Waltz"]);
  });

  it("sorts by the chosen order", async () => {
    await renderLibrary(services);
    await pressControl("Sort by: Title");
    await pressControl("Composer", "radio");
    expect(getListedTitles()).toEqual(["Waltz", "Humoresque", "Rag"]);
  });

  it("deletes the selected scores after a confirmation", async () => {
    await renderLibrary(services);
    fireEvent(screen.getByRole("button", { name: /^Rag/ }), "longPress");
    await pressControl(/^Waltz/, "checkbox");
    await pressControl("Delete");
    await pressControl("Delete scores");
    expect(getListedTitles()).toEqual(["Humoresque"]);
  });

  it("loads again after a failure", async () => {
    services.fileStore.onOperation = jest.fn().mockImplementationOnce(() => {
      throw new Error("Injected failure");
    });
    await renderLibrary(services);
    await pressControl("Try again");
    expect(getListedTitles()).toHaveLength(3);
  });

  it("shows a refreshed thumbnail under a URI that no cache holds", async () => {
    await renderLibrary(await createLibraryDevice([{ title: "Rag" }]));
    const getThumbnailUri = () => screen.getByTestId("score-thumbnail", HIDDEN).props.source.uri;
    const previousUri = getThumbnailUri();
    await chooseMenuAction("Rag", "Refresh thumbnail");
    await advanceFrames(FILE_IMPORT_DURATION_MS);
    expect(getThumbnailUri()).not.toBe(previousUri);
  });

  it("replaces a missing file", async () => {
    services.fileStore.files.delete("scores/Rag.pdf");
    await renderLibrary(services);
    services.fileExchange.setNextSelection([createPdfDocument("Another edition", 7)]);
    await pressControl(/File missing/);
    await pressControl("Replace file");
    await advanceFrames(FILE_IMPORT_DURATION_MS);
    expect(screen.getByText(/7 pages/)).toBeOnTheScreen();
  });
});

describe("the edit sheet", () => {
  let app;

  beforeEach(async () => {
    app = await renderLibrary(services);
    await chooseMenuAction("Rag", "Edit details");
  });

  it("requires a title", async () => {
    await typeText("Title", " ");
    await pressControl("Save");
    expect(screen.getByText("Enter a title")).toBeOnTheScreen();
  });

  it("saves a suggested genre", async () => {
    fireEvent(screen.getByLabelText("Genre"), "focus", { nativeEvent: { target: 1 } });
    await typeText("Genre", "rom");
    await pressControl("Use genre Romantic");
    await pressControl("Save");
    expect(app.stores.library.getState().scores.get("Rag").genre).toBe("Romantic");
  });

  it("puts the score in a set that is created there", async () => {
    await pressControl("New set");
    await typeText("Name", "Encores");
    await pressControl("Create set");
    await pressControl("Save");
    expect([...app.stores.library.getState().sets.values()].at(-1)).toMatchObject({
      name: "Encores",
      scoreIds: ["Rag"],
    });
  });

  it("deletes the score after a confirmation", async () => {
    await pressControl("Delete");
    await pressControl("Delete score");
    expect(getListedTitles()).toEqual(["Humoresque", "Waltz"]);
  });

  it("asks before it discards typed text", async () => {
    await typeText("Composer", "Scott Joplin");
    await pressControl("Close");
    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });

  it("keeps typed text after a failed save", async () => {
    services.keyValueStore.onOperation = () => {
      throw new Error("Injected failure");
    };
    await typeText("Composer", "Scott Joplin");
    await pressControl("Save");

    expect(screen.getByText(/Your changes couldn't be saved/, HIDDEN)).toBeOnTheScreen();
    expect(screen.getByLabelText("Composer")).toHaveDisplayValue("Scott Joplin");
  });
});

describe("importing", () => {
  it("keeps a file from another app when its edit sheet is dismissed", async () => {
    await renderLibrary(services);
    act(() => services.fileExchange.sendIncomingFile(createPdfDocument("Air")));
    await advanceFrames(FILE_IMPORT_DURATION_MS);
    await pressControl("Close");
    expect(getListedTitles()).toContain("Air");
  });

  it("names each failure of a batch", async () => {
    await importDocuments(
      await renderLibrary(services),
      { name: "Notes.pdf", content: "Text" },
      createPdfDocument("Air"),
    );

    expect(screen.getByText("1 score imported")).toBeOnTheScreen();
    expect(screen.getByText("Notes.pdf")).toBeOnTheScreen();
  });

  it("unmounts each page view only after its render must have ended", async () => {
    await importDocuments(await renderLibrary(services), createPdfDocument("Air"), createPdfDocument("Gigue"));
    await pressControl("Done");
    await advanceTime(UNMOUNT_DELAY_MS);

    expect(screen.queryAllByTestId("page-view", HIDDEN)).toEqual([]);
    expect(services.pdfRenderer).toMatchObject({ mountCount: 2, violations: [] });
  });
});

describe("a set", () => {
  beforeEach(() => renderLibrary(services, "/sets/Recital"));

  it("is reordered by a screen reader action", async () => {
    const action = { nativeEvent: { actionName: "moveUp" } };
    fireEvent(screen.getByRole("button", { name: "Humoresque" }), "accessibilityAction", action);
    await advanceTime(0);
    expect(getListedTitles()).toEqual(["Waltz", "Humoresque", "Rag"]);
  });

  it("loses a removed score", async () => {
    await chooseMenuAction("Rag", "Remove from set");
    expect(getListedTitles()).toEqual(["Waltz", "Humoresque"]);
  });

  it("is renamed", async () => {
    await pressControl("Set options");
    await pressControl("Rename");
    await typeText("Name", "Encores");
    await pressControl("Save");
    expect(screen.getByRole("heading", { name: "Encores" })).toBeOnTheScreen();
  });

  it("plays from its first score", async () => {
    await pressControl("Play set");
    await advanceFrames(500);
    expect(screen.getByLabelText("Waltz, 1 of 3 in Recital")).toBeOnTheScreen();
  });
});
