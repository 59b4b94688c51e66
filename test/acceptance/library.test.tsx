import { screen } from "@testing-library/react-native";

import { createPdfDocument } from "@test/support/library-harness";
import {
  createLibraryDevice,
  getListedTitles,
  importDocuments,
  renderLibrary,
  typeText,
} from "@test/support/library-screen";
import { advanceFrames, getDrawnPages, POOL_FILL_TIME_MS } from "@test/support/reader-screen";
import { pressControl } from "@test/support/render-app";

test("check 6, import: a 3-page PDF is listed with 3 pages, and opens on page 1", async () => {
  const app = await renderLibrary();
  expect(screen.getByText("No scores yet — import a PDF")).toBeOnTheScreen();

  await importDocuments(app, createPdfDocument("Etude", 3));
  expect(screen.getByLabelText("Title")).toHaveDisplayValue("Etude");
  await pressControl("Save");
  expect(getListedTitles()).toEqual(["Etude"]);
  expect(screen.getByText("3 pages")).toBeOnTheScreen();

  await pressControl(/^Etude/);
  await advanceFrames(POOL_FILL_TIME_MS);
  expect(getDrawnPages()).toEqual([1]);
});

test("check 7, bad file: a corrupt PDF shows its message, and adds no score", async () => {
  const app = await renderLibrary();

  await importDocuments(app, { name: "Corrupt.pdf", content: "%PDF-1.7 truncated" });
  expect(screen.getByText("This PDF can't be opened")).toBeOnTheScreen();

  await pressControl("Done");
  expect(screen.getByText("No scores yet — import a PDF")).toBeOnTheScreen();
  expect(app.services.fileStore.files.size).toBe(0);
});

test("check 8, sets and favourites: the filter shows only the favourite, and the set lists both in order", async () => {
  await renderLibrary(await createLibraryDevice([{ title: "Etude" }, { title: "Sonata" }]));

  await pressControl("Sets", "radio");
  await pressControl("New set");
  await typeText("Name", "Recital");
  await pressControl("Create set");
  await pressControl("Add scores");
  await pressControl(/^Sonata/, "checkbox");
  await pressControl(/^Etude/, "checkbox");
  await pressControl("Add 2 scores");
  await pressControl("Back");

  await pressControl("Scores", "radio");
  await pressControl("Favourite, Etude", "checkbox");
  await pressControl("Favourites");
  expect(getListedTitles()).toEqual(["Etude"]);

  await pressControl("Sets", "radio");
  await pressControl(/^Recital/);
  expect(getListedTitles()).toEqual(["Sonata", "Etude"]);
});
