import { getAnnotationPath } from "@/core/library/file-layout";
import { MAX_SET_SCORE_COUNT } from "@/core/library/performance-set";
import { launchLibrary } from "@test/support/library-harness";

import { READING_POSITION_DELAY_MS } from "./library/reading-position-actions";

const DETAILS = { title: "Etude", composer: null, genre: null, instrument: null, presetId: null, setIds: [] };

let app, etudeId, sonataId;

beforeEach(async () => {
  app = await launchLibrary();
  [etudeId, sonataId] = await app.addScores("Etude", "Sonata");
  app.services.keyValueStore.writtenKeys.length = 0;
});

function failOperations(store) {
  store.onOperation = () => {
    throw new Error("Injected failure");
  };
}

describe("loading", () => {
  it("reads the storage only once", async () => {
    failOperations(app.services.keyValueStore);
    await app.getLibrary().loadLibrary();
    expect(app.getLibrary().status).toBe("ready");
  });

  it("writes nothing after a failed load", async () => {
    failOperations(app.services.fileStore);
    app = await app.restart();

    expect(await app.getLibrary().createSet("Recital")).toBeNull();
    expect(app.services.keyValueStore.writtenKeys).toEqual([]);
  });

  it("retries a failed load", async () => {
    failOperations(app.services.keyValueStore);
    app = await app.restart();
    expect(app.getLibrary().status).toBe("failed");

    app.services.keyValueStore.onOperation = () => {};
    await app.getLibrary().loadLibrary();
    expect(app.getTitles()).toEqual(["Etude", "Sonata"]);
  });

  it.each([
    ["invalid", "{not JSON"],
    ["newer-version", JSON.stringify({ version: 99, data: {} })],
  ])("reports a record that is %s, and keeps it, its file and its set entry", async (reason, text) => {
    const setId = await app.getLibrary().createSet("Recital", [etudeId]);
    app.services.keyValueStore.entries.set(`scores/${etudeId}`, text);
    app = await app.restart();
    await app.getLibrary().addScoresToSet(setId, [sonataId]);

    expect(app.getLibrary().unreadableRecords).toEqual([{ id: etudeId, reason }]);
    expect(app.services.keyValueStore.entries.get(`scores/${etudeId}`)).toBe(text);
    expect(app.services.fileStore.files.has(`scores/${etudeId}.pdf`)).toBe(true);
    expect(app.getLibrary().sets.get(setId).scoreIds).toEqual([etudeId, sonataId]);
  });

  it("remembers the sort order", async () => {
    app.getLibrary().setSortOrder("composer");
    await app.clock.advanceTime(1000);
    expect((await app.restart()).getLibrary().sortOrder).toBe("composer");
  });
});

describe("editing", () => {
  it("writes one record for an edit", async () => {
    const setId = await app.getLibrary().createSet("Recital", [etudeId]);
    app.services.keyValueStore.writtenKeys.length = 0;
    await app.getLibrary().editScore(etudeId, { ...DETAILS, composer: "Chopin", setIds: [setId] });
    expect(app.services.keyValueStore.writtenKeys).toEqual([`scores/${etudeId}`]);
  });

  it("moves a score between sets", async () => {
    const oldSetId = await app.getLibrary().createSet("Old", [etudeId]);
    const newSetId = await app.getLibrary().createSet("New", [sonataId]);
    await app.getLibrary().editScore(etudeId, { ...DETAILS, setIds: [newSetId] });

    const { sets } = (await app.restart()).getLibrary();
    expect([sets.get(oldSetId).scoreIds, sets.get(newSetId).scoreIds]).toEqual([[], [sonataId, etudeId]]);
  });

  it("refuses to grow a set beyond its limit", async () => {
    const setId = await app.getLibrary().createSet("Recital", [etudeId]);
    const scoreIds = Array.from({ length: MAX_SET_SCORE_COUNT }, (_, index) => `score-${index}`);
    await app.getLibrary().addScoresToSet(setId, scoreIds);

    expect(app.stores.notices.getState().notice.message).toBe(
      "A set holds up to 200 scores. Choose fewer, or use another set.",
    );
    expect(app.getLibrary().sets.get(setId).scoreIds).toEqual([etudeId]);
  });

  it("uses the library's spelling of a genre", async () => {
    await app.getLibrary().editScore(sonataId, { ...DETAILS, title: "Sonata", genre: "Jazz" });
    await app.getLibrary().editScore(etudeId, { ...DETAILS, genre: "jazz" });
    expect(app.getScore("Etude").genre).toBe("Jazz");
  });

  it("lets the only score of a genre change its spelling", async () => {
    await app.getLibrary().editScore(etudeId, { ...DETAILS, genre: "jazz" });
    await app.getLibrary().editScore(etudeId, { ...DETAILS, genre: "Jazz" });
    expect(app.getScore("Etude").genre).toBe("Jazz");
  });

  it("keeps both of two simultaneous changes", async () => {
    await Promise.all([
      app.getLibrary().toggleFavourite(etudeId),
      app.getLibrary().editScore(etudeId, { ...DETAILS, composer: "Chopin" }),
    ]);
    expect((await app.restart()).getScore("Etude")).toMatchObject({ favourite: true, composer: "Chopin" });
  });

  it("shows a failed write, and keeps the stored value on screen", async () => {
    failOperations(app.services.keyValueStore);
    await app.getLibrary().toggleFavourite(etudeId);

    expect(app.stores.notices.getState().notice.message).toMatch("Your changes couldn't be saved");
    expect(app.getScore("Etude").favourite).toBe(false);
  });

  it("unlinks a deleted preset", async () => {
    await app.stores.presets.getState().createPreset("Warm-up");
    const [{ id: presetId }] = app.stores.presets.getState().presets;
    await app.getLibrary().linkPreset(etudeId, presetId);
    expect(app.getScore("Etude").presetId).toBe(presetId);

    await app.stores.presets.getState().deletePreset(presetId);
    await app.clock.advanceTime(0);
    expect((await app.restart()).getScore("Etude").presetId).toBeNull();
  });
});

describe("deleting", () => {
  it("removes a score's PDF, thumbnail and markings", async () => {
    await app.services.fileStore.writeText(getAnnotationPath(etudeId), "{}");
    await app.getLibrary().deleteScores([etudeId]);
    expect([...app.services.fileStore.files.keys()]).toEqual([`scores/${sonataId}.pdf`, `thumbnails/${sonataId}.jpg`]);
  });

  it("removes a score's set entries", async () => {
    const setId = await app.getLibrary().createSet("Recital", [etudeId, sonataId]);
    await app.getLibrary().deleteScores([etudeId]);
    expect((await app.restart()).getLibrary().sets.get(setId).scoreIds).toEqual([sonataId]);
  });

  it("keeps the scores of a deleted set", async () => {
    await app.getLibrary().deleteSet(await app.getLibrary().createSet("Recital", [etudeId, sonataId]));
    app = await app.restart();

    expect(app.getLibrary().sets.size).toBe(0);
    expect(app.getTitles()).toEqual(["Etude", "Sonata"]);
  });
});

describe("the reading position", () => {
  it("is written once, after a run of fast page turns", async () => {
    for (const page of [1, 2, 3, 2, 1, 2]) {
      app.getLibrary().saveReadingPosition(etudeId, page);
      await app.clock.advanceTime(READING_POSITION_DELAY_MS - 1);
    }
    expect(app.services.keyValueStore.writtenKeys).toEqual([]);

    await app.clock.advanceTime(1);
    expect(app.services.keyValueStore.writtenKeys).toEqual([`scores/${etudeId}`]);
    expect(app.getScore("Etude")).toMatchObject({ lastPage: 2, lastOpenedAt: expect.any(String) });
  });

  it.each([
    ["the app leaves the foreground", () => app.services.appLifecycle.setInForeground(false)],
    ["another score opens", () => app.getLibrary().saveReadingPosition(sonataId, 1)],
  ])("is written at once when %s", async (_description, triggerWrite) => {
    app.getLibrary().saveReadingPosition(etudeId, 3);
    triggerWrite();
    await app.clock.advanceTime(0);
    expect(app.getScore("Etude").lastPage).toBe(3);
  });

  it("does not bring back a deleted score", async () => {
    app.getLibrary().saveReadingPosition(etudeId, 2);
    await app.getLibrary().deleteScores([etudeId]);
    await app.clock.advanceTime(READING_POSITION_DELAY_MS);
    expect((await app.restart()).getTitles()).toEqual(["Sonata"]);
  });
});

describe("sharing", () => {
  it("shares the PDF under the score's title", async () => {
    const { fileStore, fileExchange } = app.services;
    await app.getLibrary().shareScore(app.getScore("Etude"));
    expect(fileExchange.sharedFiles).toEqual([
      { name: "Etude.pdf", content: fileStore.files.get(`scores/${etudeId}.pdf`) },
    ]);
  });

  it("leaves no copy after the next launch", async () => {
    await app.getLibrary().shareScore(app.getScore("Etude"));
    await app.restart();
    expect(await app.services.fileStore.listFiles("temporary")).toEqual([]);
  });
});
