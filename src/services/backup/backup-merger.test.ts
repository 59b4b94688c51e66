import { createScore, RECOVERED_SCORE_TITLE } from "@/core/library/score";
import { DEFAULT_SETTINGS } from "@/core/settings/settings";
import {
  createArchive,
  createDevice,
  createFixtureDevice,
  getStoredData,
  readBackupFixture,
  restoreArchive,
} from "@test/support/backup-devices";

import { createAnnotationFiles } from "../storage/annotation-files";

function readRecord({ services }, key) {
  return JSON.parse(services.keyValueStore.entries.get(key)).data;
}

function writeRecord({ services }, key, data) {
  services.keyValueStore.entries.set(key, JSON.stringify({ version: 1, data }));
}

function updateRecord(device, key, changes) {
  writeRecord(device, key, { ...readRecord(device, key), ...changes });
}

function restoreFixture(device) {
  return restoreArchive(device, readBackupFixture());
}

/** A device that has imported the backup's Etude by itself. */
function createDeviceWithEtude(fields) {
  const [device, source] = [createDevice(), createFixtureDevice()];
  const { importedAt, pageCount, contentHash } = readRecord(source, "scores/etude");
  const score = createScore({ importedAt, pageCount, contentHash, pageAspectRatio: 0.75, ...fields });
  writeRecord(device, `scores/${score.id}`, score);
  device.services.fileStore.files.set(score.fileUri, source.services.fileStore.files.get("scores/etude.pdf"));
  return device;
}

test("a restore onto the backup's own device changes nothing", async () => {
  const device = createFixtureDevice();
  const { summary } = await restoreFixture(device);

  expect(summary.addedCounts).toEqual({ scores: 0, sets: 0, presets: 0, tunings: 0 });
  expect(getStoredData(device)).toEqual(getStoredData(createFixtureDevice()));
});

test("the stores show the restored data at once", async () => {
  const { services, stores } = createDevice();
  await restoreFixture({ services, stores });

  expect(stores.library.getState().scores.size).toBe(2);
  expect(stores.presets.getState().presets).toMatchObject([{ name: "Warm-up" }]);
  expect(stores.settings.getState().settings.referenceA4).toBe(442);
});

describe("a score with the same PDF under another id", () => {
  async function restoreOntoCopy() {
    const device = createDeviceWithEtude({ id: "copy", title: "Hanon 1-3" });
    await restoreFixture(device);
    return device;
  }

  test("is not added again", async () => {
    expect([...(await restoreOntoCopy()).stores.library.getState().scores.keys()]).toEqual(["copy", "humoresque"]);
  });

  test("keeps its title and gains the details that it lacks", async () => {
    expect(readRecord(await restoreOntoCopy(), "scores/copy")).toMatchObject({
      title: "Hanon 1-3",
      composer: "Hanon",
      presetId: "warm-up",
    });
  });

  test("takes the backup's set entries and bookmarks", async () => {
    const device = await restoreOntoCopy();

    expect(readRecord(device, "sets/recital").scoreIds).toEqual(["humoresque", "copy"]);
    expect(readRecord(device, "reader-data/copy").bookmarks).toMatchObject([{ name: "Coda" }]);
  });

  test("takes the backup's markings with their page box", async () => {
    const device = await restoreOntoCopy();

    expect(device.services.fileStore.files.has("annotations/copy.json")).toBe(true);
    expect(readRecord(device, "scores/copy").pageAspectRatio).toBe(0.7071);
  });
});

test("a PDF without a record is not recovered beside a score that has the same PDF", async () => {
  const [source, device] = [createFixtureDevice(), createDeviceWithEtude({ id: "copy", title: "Hanon 1-3" })];
  source.services.keyValueStore.entries.delete("scores/etude");
  await restoreArchive(device, await createArchive(source));

  expect(device.stores.library.getState().recoverableScoreIds).toEqual([]);
  expect(device.services.fileStore.files.has("annotations/copy.json")).toBe(true);
});

test("a recovered score gets its title back", async () => {
  const device = createDeviceWithEtude({ id: "etude", title: `${RECOVERED_SCORE_TITLE} 1` });
  await restoreFixture(device);

  expect(readRecord(device, "scores/etude").title).toBe("Etude");
});

test("a score gets its missing PDF back", async () => {
  const device = createFixtureDevice();
  device.services.fileStore.files.delete("scores/etude.pdf");
  const { summary } = await restoreFixture(device);

  expect(summary.replacedFileCount).toBe(1);
  expect(getStoredData(device)).toEqual(getStoredData(createFixtureDevice()));
});

test("a PDF that was replaced since the backup stays", async () => {
  const device = createFixtureDevice();
  device.services.fileStore.files.set("scores/etude.pdf", Buffer.from("%PDF- second edition"));
  updateRecord(device, "scores/etude", { contentHash: "other", pageCount: 5 });
  const expectedData = getStoredData(device);
  await restoreFixture(device);

  expect(getStoredData(device)).toEqual(expectedData);
});

test("an unreadable record is kept, and the backup's is added once beside it", async () => {
  const device = createFixtureDevice();
  device.services.keyValueStore.entries.set("scores/etude", "{");
  await restoreFixture(device);
  await restoreFixture(device);

  expect(device.services.keyValueStore.entries.get("scores/etude")).toBe("{");
  expect([...device.stores.library.getState().scores.values()].filter(({ title }) => title === "Etude")).toHaveLength(
    1,
  );
});

test("markings from both sides are kept", async () => {
  const device = createFixtureDevice();
  const annotationFiles = createAnnotationFiles(device.services.fileStore);
  await annotationFiles.writeAnnotations("etude", {
    1: [{ id: "dot", tool: "pen", colour: "blue", points: [[0, 0]] }],
  });
  await restoreFixture(device);

  expect(await annotationFiles.readAnnotations("etude")).toMatchObject({
    1: [{ id: "dot" }, { id: "slur" }],
    3: [{ id: "coda" }],
  });
});

test("unreadable markings on the device are not overwritten", async () => {
  const device = createFixtureDevice();
  device.services.fileStore.files.set("annotations/etude.json", Buffer.from("{"));
  await restoreFixture(device);

  expect(getStoredData(device)["annotations/etude.json"]).toBe("{");
});

test("a set with the same name keeps its order and gains the other entries", async () => {
  const device = createDevice();
  writeRecord(device, "sets/own", {
    id: "own",
    name: "recital",
    createdAt: "2027-01-01T00:00:00Z",
    scoreIds: ["etude"],
  });
  await restoreFixture(device);

  expect([...device.stores.library.getState().sets.values()]).toMatchObject([{ scoreIds: ["etude", "humoresque"] }]);
});

test.each([
  [{}, "own"],
  [{ bpm: 60 }, "warm-up"],
])("beside a preset of the same name with changes %j, the score links to %s", async (changes, expectedPresetId) => {
  const device = createDevice();
  writeRecord(device, "presets/own", {
    ...readRecord(createFixtureDevice(), "presets/warm-up"),
    id: "own",
    ...changes,
  });
  await restoreFixture(device);

  expect(readRecord(device, "scores/etude").presetId).toBe(expectedPresetId);
});

test("the tuner's selection follows an equal tuning under another id", async () => {
  const device = createDevice();
  writeRecord(device, "tunings/own", { ...readRecord(createFixtureDevice(), "tunings/cross"), id: "own" });
  await restoreFixture(device);

  expect(readRecord(device, "tuner-preferences/current").instrumentId).toBe("own");
});

test("a setting that was changed on the device stays, and the others are restored", async () => {
  const device = createDevice();
  writeRecord(device, "settings/current", { ...DEFAULT_SETTINGS, referenceA4: 415 });
  await restoreFixture(device);

  expect(readRecord(device, "settings/current")).toMatchObject({ referenceA4: 415, orbStyle: "bounce" });
});
