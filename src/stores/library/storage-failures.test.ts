import { getAnnotationPath, getScoreFilePaths } from "@/core/library/file-layout";
import { parseFakePdf } from "@test/fakes/fake-pdf-renderer";
import { createPdfDocument, launchLibrary } from "@test/support/library-harness";

/** A single failure lets the app clean up. After a kill, no later operation reaches the storage. */
const FAULTS = {
  failure: (operationIndex, faultIndex) => operationIndex === faultIndex,
  kill: (operationIndex, faultIndex) => operationIndex >= faultIndex,
};

async function launchWithScores() {
  const app = await launchLibrary();
  const scoreIds = await app.addScores("Etude", "Sonata", "Waltz");
  await app.getLibrary().createSet("Recital", scoreIds);
  await app.getLibrary().createSet("Lessons");
  await app.services.fileStore.writeText(getAnnotationPath(scoreIds[0]), "{}");
  return app;
}

/** Runs `action` once for each of its storage operations, with a fault at that operation, and restarts after it. */
async function injectFaults(faultName, action) {
  const runs = [];
  for (let faultIndex = 0; ; faultIndex++) {
    const app = await launchWithScores();
    const { fileStore, keyValueStore } = app.services;
    let operationCount = 0;
    fileStore.onOperation = keyValueStore.onOperation = () => {
      if (FAULTS[faultName](operationCount++, faultIndex)) throw new Error("Injected fault");
    };
    await action(app);
    if (operationCount <= faultIndex) return runs;
    fileStore.onOperation = keyValueStore.onOperation = () => {};
    runs.push({ faultyApp: app, restartedApp: await app.restart() });
  }
}

function expectConsistentLibrary(app) {
  const { fileStore } = app.services;
  const { status, scores, sets, unreadableRecords } = app.getLibrary();
  const ownedPaths = [...scores.keys()].flatMap(getScoreFilePaths);
  const entryIds = [...sets.values()].flatMap(({ scoreIds }) => scoreIds);

  expect({ status, unreadableRecords }).toEqual({ status: "ready", unreadableRecords: [] });
  expect([...fileStore.files.keys()].filter((path) => !ownedPaths.includes(path))).toEqual([]);
  expect(entryIds.filter((scoreId) => !scores.has(scoreId))).toEqual([]);
  for (const { fileUri, pageCount } of scores.values()) {
    expect(parseFakePdf(fileStore.files.get(fileUri))).toMatchObject({ pageCount });
  }
}

function collectOutcomes(runs) {
  return new Set(runs.map(({ restartedApp }) => restartedApp.getTitles().join(", ")));
}

function importMarch(app) {
  return app.importDocuments(createPdfDocument("March", 5));
}

function editEtude(app) {
  const lessons = [...app.getLibrary().sets.values()].find(({ name }) => name === "Lessons");
  const details = { title: "Study", composer: "Chopin", genre: null, instrument: null, presetId: null };
  return app.getLibrary().editScore(app.getScore("Etude").id, { ...details, setIds: [lessons.id] });
}

function deleteTwoScores(app) {
  return app.getLibrary().deleteScores([app.getScore("Etude").id, app.getScore("Sonata").id]);
}

it.each([
  ["failure", importMarch, ["Etude, Sonata, Waltz", "Etude, March, Sonata, Waltz"]],
  [
    "kill",
    importMarch,
    ["Etude, Sonata, Waltz", "Etude, Recovered score, Sonata, Waltz", "Etude, March, Sonata, Waltz"],
  ],
  ["failure", editEtude, ["Etude, Sonata, Waltz", "Sonata, Study, Waltz"]],
  ["kill", editEtude, ["Etude, Sonata, Waltz", "Sonata, Study, Waltz"]],
  ["failure", deleteTwoScores, ["Etude, Sonata, Waltz", "Sonata, Waltz", "Waltz"]],
  ["kill", deleteTwoScores, ["Etude, Sonata, Waltz", "Sonata, Waltz", "Waltz"]],
])("leaves a consistent library after a %s at any step of %p", async (faultName, action, expectedOutcomes) => {
  const runs = await injectFaults(faultName, action);

  for (const { restartedApp } of runs) expectConsistentLibrary(restartedApp);
  expect(collectOutcomes(runs)).toEqual(new Set(expectedOutcomes));
});

it.each([importMarch, editEtude, deleteTwoScores])(
  "shows what is stored after a failure at any step of %p",
  async (action) => {
    for (const { faultyApp, restartedApp } of await injectFaults("failure", action)) {
      expect(faultyApp.getLibrary().scores).toEqual(restartedApp.getLibrary().scores);
      expect(faultyApp.getLibrary().sets).toEqual(restartedApp.getLibrary().sets);
    }
  },
);

it("reports each failure that keeps an import from adding its score", async () => {
  for (const { faultyApp } of await injectFaults("failure", importMarch)) {
    const expectedPromptType = faultyApp.getTitles().includes("March") ? "edit" : "summary";
    expect(faultyApp.stores.imports.getState().prompt.type).toBe(expectedPromptType);
  }
});

it("opens every score after the document directory has moved", async () => {
  const app = await launchWithScores();
  const { fileStore } = app.services;
  fileStore.documentDirectoryUri = "file:///container-2/Documents/";
  const { scores } = (await app.restart()).getLibrary();

  const labels = [...scores.values()].map(
    ({ fileUri }) => parseFakePdf(fileStore.readUri(fileStore.getUri(fileUri))).label,
  );
  expect(labels).toEqual(["Etude", "Sonata", "Waltz"]);
});
