import { CAPTURE_DELAY_MS } from "@/services/library/pdf-inspector";
import { createArchive, restoreArchive } from "@test/support/backup-devices";
import { createPdfDocument, launchLibrary } from "@test/support/library-harness";

let app;
let archive;
let scoreId;

/** The app's library and `archive` both hold one score, "Etude". */
beforeEach(async () => {
  app = await launchLibrary();
  [scoreId] = await app.addScores("Etude");
  archive = await createArchive(app);
});

/** Holds the next inspection, and returns the function that completes it. */
function suspendInspection() {
  const { handleInspection } = app;
  app.handleInspection = () => {};
  return async () => {
    app.handleInspection = handleInspection;
    handleInspection(app.stores.imports.getState().inspectionRequest);
    await app.clock.advanceTime(CAPTURE_DELAY_MS);
  };
}

/** Removes the records of all scores, and reloads, which starts their recovery. */
async function startRecovery() {
  for (const id of app.getLibrary().scores.keys()) app.services.keyValueStore.entries.delete(`scores/${id}`);
  await app.getLibrary().changeStorage(async () => {});
  await app.clock.advanceTime(0);
}

function getLibraryPaths() {
  return [...app.services.fileStore.files.keys()].filter((path) => !path.startsWith("temporary/backup/"));
}

it("adds a PDF once if a restore brings it while its import runs", async () => {
  app = await launchLibrary();
  const resumeInspection = suspendInspection();
  await app.importDocuments(createPdfDocument("Etude"));
  await restoreArchive(app, archive);
  await resumeInspection();

  expect(app.getTitles()).toEqual(["Etude"]);
  expect(getLibraryPaths()).toEqual([`scores/${scoreId}.pdf`, `thumbnails/${scoreId}.jpg`]);
});

it("completes an import during which another score is restored", async () => {
  app = await launchLibrary();
  const resumeInspection = suspendInspection();
  await app.importDocuments(createPdfDocument("Sonata"));
  await restoreArchive(app, archive);
  await resumeInspection();

  expect(app.getTitles()).toEqual(["Etude", "Sonata"]);
});

it("keeps the record that a restore brings while its PDF is being recovered", async () => {
  const resumeInspection = suspendInspection();
  await startRecovery();
  await restoreArchive(app, archive);
  await resumeInspection();

  expect(app.getTitles()).toEqual(["Etude"]);
});

it("reads no further PDF after a recovery is cancelled", async () => {
  await app.addScores("Sonata");
  suspendInspection();
  await startRecovery();
  app.services.fileStore.onOperation = jest.fn();
  app.stores.imports.getState().cancelImport();
  await app.clock.advanceTime(0);

  expect(app.stores.imports.getState().progress).toBeNull();
  expect(app.services.fileStore.onOperation).not.toHaveBeenCalled();
});

it("leaves no file if a score is deleted while its file is being replaced", async () => {
  const resumeInspection = suspendInspection();
  app.services.fileExchange.setNextSelection([createPdfDocument("Other edition")]);
  void app.stores.imports.getState().replaceFile(scoreId);
  await app.clock.advanceTime(0);
  await app.getLibrary().deleteScores([scoreId]);
  await resumeInspection();

  expect(getLibraryPaths()).toEqual([]);
});

it("leaves no file if a score is deleted while its thumbnail is being refreshed", async () => {
  void app.stores.imports.getState().refreshThumbnail(app.getScore("Etude"));
  await app.clock.advanceTime(0);
  await app.getLibrary().deleteScores([scoreId]);
  await app.clock.advanceTime(CAPTURE_DELAY_MS);

  expect(getLibraryPaths()).toEqual([]);
});

it("restores a whole score whose deletion has just started", async () => {
  await Promise.all([app.getLibrary().deleteScores([scoreId]), restoreArchive(app, archive)]);
  app = await app.restart();

  expect(app.getTitles()).toEqual(["Etude"]);
  expect(getLibraryPaths()).toEqual([`scores/${scoreId}.pdf`, `thumbnails/${scoreId}.jpg`]);
});
