import { CAPTURE_DELAY_MS, LOAD_TIMEOUT_MS } from "@/services/library/pdf-inspector";
import { createFakePdf } from "@test/fakes/fake-pdf-renderer";
import { CORRUPT_PDF, createPdfDocument, launchLibrary } from "@test/support/library-harness";

const ETUDE = createPdfDocument("Etude");
const SONATA = createPdfDocument("Sonata", 8);

let app;

beforeEach(async () => {
  app = await launchLibrary();
});

function getPrompt() {
  return app.stores.imports.getState().prompt;
}

function getSummary() {
  return getPrompt().results.map(({ fileName, status, reason }) => `${fileName}: ${reason ?? status}`);
}

async function answerPrompt(answer) {
  app.stores.imports.getState().answerPrompt(answer);
  await app.clock.advanceTime(5 * CAPTURE_DELAY_MS);
}

describe("importing one file", () => {
  it("stores the PDF and a thumbnail, and opens the edit sheet", async () => {
    await app.importDocuments(ETUDE);
    const { id, pageCount } = app.getScore("Etude");

    expect(pageCount).toBe(3);
    expect([...app.services.fileStore.files.keys()]).toEqual([`scores/${id}.pdf`, `thumbnails/${id}.jpg`]);
    expect(getPrompt()).toEqual({ type: "edit", scoreId: id });
  });

  it("accepts a PDF whose name and size are unhelpful", async () => {
    await app.importDocuments({ name: "download", content: createFakePdf(), byteCount: null });
    expect(app.getTitles()).toEqual(["Download"]);
  });

  it.each([
    ["unopenable", CORRUPT_PDF],
    ["unopenable", createPdfDocument("No pages", 0)],
    ["not-pdf", { name: "Page.pdf", content: "<!doctype html>" }],
    ["not-pdf", { name: "Empty.pdf", content: "" }],
    ["too-large", { ...ETUDE, byteCount: 3e9 }],
  ])("refuses a file as %s, and stores nothing", async (reason, document) => {
    await app.importDocuments(document);

    expect(getSummary()).toEqual([`${document.name}: ${reason}`]);
    expect(app.services.fileStore.files.size).toBe(0);
    expect(app.getTitles()).toEqual([]);
  });

  it("refuses a file whose copy is too large, if its provider reports no size", async () => {
    jest.spyOn(app.services.fileStore, "getByteCount").mockResolvedValue(3e9);
    await app.importDocuments({ ...ETUDE, byteCount: null });
    expect(getSummary()).toEqual(["Etude.pdf: too-large"]);
  });

  it("refuses a file that is larger than the free space", async () => {
    app.services.fileStore.freeByteCount = 10;
    await app.importDocuments(ETUDE);
    expect(getSummary()).toEqual(["Etude.pdf: storage-full"]);
  });

  it("refuses a file whose page view never reports", async () => {
    app.handleInspection = () => {};
    await app.importDocuments(ETUDE);
    await app.clock.advanceTime(LOAD_TIMEOUT_MS);
    expect(getSummary()).toEqual(["Etude.pdf: unopenable"]);
  });

  it.each([
    ["fails", () => Promise.reject(new Error("Capture failed"))],
    ["never ends", () => new Promise(() => {})],
  ])("adds the score without a thumbnail if the capture %s", async (_description, captureImage) => {
    app.handleInspection = (request) => request.reportLoad({ pageCount: 3, aspectRatio: 0.7 }, captureImage);
    await app.importDocuments(ETUDE);

    expect(app.getTitles()).toEqual(["Etude"]);
    expect(app.getLibrary().thumbnailRevisions.size).toBe(0);
  });

  it("shows nothing if the picker is cancelled", async () => {
    await app.importDocuments();
    expect(app.stores.imports.getState()).toMatchObject({ progress: null, prompt: null });
  });

  it("holds a second import until the edit sheet of the first is dismissed", async () => {
    await app.importDocuments(ETUDE);
    await app.importDocuments(SONATA);
    expect(app.getTitles()).toEqual(["Etude"]);

    await answerPrompt("dismiss");
    expect(app.getTitles()).toEqual(["Etude", "Sonata"]);
  });
});

describe("importing many files", () => {
  it("continues after a bad file, and names it", async () => {
    await app.importDocuments(ETUDE, CORRUPT_PDF, SONATA);
    expect(getSummary()).toEqual(["Etude.pdf: imported", "Corrupt.pdf: unopenable", "Sonata.pdf: imported"]);
  });

  it("keeps the finished scores after a cancellation, and no part of the others", async () => {
    const { handleInspection } = app;
    app.handleInspection = (request) => app.getTitles().length === 0 && handleInspection(request);
    await app.importDocuments(ETUDE, SONATA, createPdfDocument("Waltz"));
    expect(app.stores.imports.getState().progress).toMatchObject({
      fileName: "Sonata.pdf",
      completedCount: 1,
      totalCount: 3,
    });

    app.stores.imports.getState().cancelImport();
    await app.clock.advanceTime(0);
    expect(getSummary()).toEqual(["Etude.pdf: imported", "Sonata.pdf: cancelled", "Waltz.pdf: cancelled"]);
    expect([...app.services.fileStore.files.keys()].filter((path) => !path.includes(app.getScore("Etude").id))).toEqual(
      [],
    );
  });

  it("releases the system's copy of each file", async () => {
    await app.importDocuments(ETUDE, CORRUPT_PDF);
    expect([...app.services.fileStore.externalFiles.keys()].filter((uri) => uri.startsWith("content:"))).toEqual([]);
  });
});

describe("a duplicate", () => {
  const RENAMED_ETUDE = { ...ETUDE, name: "Study.pdf" };

  beforeEach(() => app.addScores("Etude"));

  it("is pointed out before it is added, whatever its name", async () => {
    await app.importDocuments(RENAMED_ETUDE);

    expect(getPrompt()).toMatchObject({ type: "duplicate", fileName: "Study.pdf", existingScore: { title: "Etude" } });
    expect(app.getTitles()).toEqual(["Etude"]);
  });

  it.each([
    ["dismiss", ["Etude"]],
    ["add-duplicate", ["Etude", "Study"]],
  ])("follows the answer %s", async (answer, expectedTitles) => {
    await app.importDocuments(RENAMED_ETUDE);
    await answerPrompt(answer);
    expect(app.getTitles()).toEqual(expectedTitles);
  });

  it("is skipped without another question after skip-all-duplicates", async () => {
    await app.importDocuments(RENAMED_ETUDE, SONATA, SONATA);
    await answerPrompt("skip-all-duplicates");
    expect(getSummary()).toEqual(["Study.pdf: duplicate", "Sonata.pdf: imported", "Sonata.pdf: duplicate"]);
  });
});
