import { getThumbnailPath } from "@/core/library/file-layout";
import { CAPTURE_DELAY_MS } from "@/services/library/pdf-inspector";
import { CORRUPT_PDF, createPdfDocument, launchLibrary } from "@test/support/library-harness";

let app;

beforeEach(async () => {
  app = await launchLibrary();
});

describe("a PDF without a record", () => {
  it("comes back as a recovered score in its set", async () => {
    const [scoreId] = await app.addScores("Etude");
    const setId = await app.getLibrary().createSet("Recital", [scoreId]);
    app.services.keyValueStore.entries.delete(`scores/${scoreId}`);
    app = await app.restart();

    expect(app.getScore("Recovered score")).toMatchObject({ id: scoreId, pageCount: 3 });
    expect(app.getLibrary().sets.get(setId).scoreIds).toEqual([scoreId]);
  });

  it("is kept and reported if it does not open", async () => {
    app.services.fileStore.files.set("scores/damaged.pdf", Buffer.from(CORRUPT_PDF.content));
    app = await app.restart();

    expect(app.stores.notices.getState().notice.message).toBe("1 PDF couldn't be recovered. Nothing was deleted.");
    expect(app.services.fileStore.files.has("scores/damaged.pdf")).toBe(true);
  });
});

describe("refreshing a thumbnail", () => {
  let score;

  beforeEach(async () => {
    await app.addScores("Etude");
    score = app.getScore("Etude");
    app.services.fileStore.files.set(getThumbnailPath(score.id), Buffer.from("Blank"));
  });

  async function refreshThumbnail() {
    void app.stores.imports.getState().refreshThumbnail(score);
    await app.clock.advanceTime(CAPTURE_DELAY_MS);
    return app.services.fileStore.readText(getThumbnailPath(score.id));
  }

  it("stores the new capture", async () => {
    expect(await refreshThumbnail()).toBe("JPEG");
  });

  it("keeps the old image and reports a PDF that does not open", async () => {
    app.handleInspection = (request) => request.reportError();

    expect(await refreshThumbnail()).toBe("Blank");
    expect(app.stores.notices.getState().notice.message).toMatch(/couldn't be refreshed/);
  });
});

describe("a record without a PDF", () => {
  let scoreId;

  beforeEach(async () => {
    [scoreId] = await app.addScores("Sonata");
    app.getLibrary().saveReadingPosition(scoreId, 3);
    await app.getLibrary().flushReadingPosition();
    app.services.fileStore.files.delete(`scores/${scoreId}.pdf`);
    app = await app.restart();
  });

  async function replaceFile(document) {
    app.services.fileExchange.setNextSelection([document]);
    void app.stores.imports.getState().replaceFile(scoreId);
    await app.clock.advanceTime(CAPTURE_DELAY_MS);
  }

  it("takes a shorter replacement, and keeps its details and sets", async () => {
    const setId = await app.getLibrary().createSet("Recital", [scoreId]);
    await replaceFile(createPdfDocument("Other edition", 2));
    app = await app.restart();

    expect(app.getLibrary().missingFileScoreIds.size).toBe(0);
    expect(app.getScore("Sonata")).toMatchObject({ id: scoreId, pageCount: 2, lastPage: 2 });
    expect(app.getLibrary().sets.get(setId).scoreIds).toEqual([scoreId]);
  });

  it("stays missing after a corrupt replacement", async () => {
    await replaceFile(CORRUPT_PDF);

    expect(app.stores.imports.getState().prompt.results).toMatchObject([{ reason: "unopenable" }]);
    expect([...app.getLibrary().missingFileScoreIds]).toEqual([scoreId]);
  });

  it("stays missing if its record cannot take the replacement's page count", async () => {
    app.services.keyValueStore.onOperation = jest.fn().mockImplementationOnce(() => {
      throw new Error("Injected failure");
    });
    await replaceFile(createPdfDocument("Other edition", 2));
    app = await app.restart();

    expect([...app.getLibrary().missingFileScoreIds]).toEqual([scoreId]);
  });

  it("gets its file back when the same PDF is imported again", async () => {
    await app.importDocuments(createPdfDocument("Sonata"));

    expect([...app.getLibrary().scores.keys()]).toEqual([scoreId]);
    expect(app.getLibrary().missingFileScoreIds.size).toBe(0);
  });
});
