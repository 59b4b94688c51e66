import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";

import { MANIFEST_NAME } from "@/core/backup/archive-format";
import {
  createArchive,
  createDevice,
  createFixtureDevice,
  getStoredData,
  readBackupFixture,
  restoreArchive,
} from "@test/support/backup-devices";

function editArchive(edit) {
  const entries = unzipSync(readBackupFixture());
  const manifest = JSON.parse(strFromU8(entries[MANIFEST_NAME]));
  edit(entries, manifest);
  return Buffer.from(zipSync({ ...entries, [MANIFEST_NAME]: strToU8(JSON.stringify(manifest)) }, { level: 0 }));
}

function corruptPdf() {
  const archive = editArchive(() => {});
  archive[archive.indexOf("%PDF-") + 100] ^= 1;
  return archive;
}

function getTemporaryPaths({ services }) {
  return [...services.fileStore.files.keys()].filter((path) => path.startsWith("temporary/"));
}

/** Fails the storage operation with this 1-based number and, for a kill, every later one. Returns whether it did. */
function injectFailure({ services }, failingNumber, isKill = false) {
  let operationCount = 0;
  services.keyValueStore.onOperation = services.fileStore.onOperation = () => {
    operationCount += 1;
    if (operationCount === failingNumber || (isKill && operationCount > failingNumber)) throw new Error("I/O failure");
  };
  return () => {
    services.keyValueStore.onOperation = services.fileStore.onOperation = () => {};
    return operationCount >= failingNumber;
  };
}

describe("backup", () => {
  test("restores on another device to the same data, without what belongs to one device", async () => {
    const [source, target] = [createFixtureDevice(), createDevice()];
    await restoreArchive(target, await createArchive(source));

    const expectedEntries = Object.entries(getStoredData(source)).filter(
      ([key]) => !/^(leader-token|metronome|sort-order)\//.test(key),
    );
    expect(getStoredData(target)).toEqual(Object.fromEntries(expectedEntries));
  });

  test("leaves out the sync token", async () => {
    const entries = unzipSync(await createArchive(createFixtureDevice()));

    expect(strFromU8(entries[MANIFEST_NAME])).not.toContain("fixture-leader-token");
  });

  test("includes a page turn that was not written yet", async () => {
    const [source, target] = [createFixtureDevice(), createDevice()];
    source.stores.library.getState().saveReadingPosition("etude", 3);
    await restoreArchive(target, await createArchive(source));

    expect(target.stores.library.getState().scores.get("etude").lastPage).toBe(3);
  });

  test("includes a PDF that has lost its record", async () => {
    const [source, target] = [createFixtureDevice(), createDevice()];
    source.services.keyValueStore.entries.delete("scores/etude");
    await restoreArchive(target, await createArchive(source));

    expect(target.stores.library.getState().recoverableScoreIds).toEqual(["etude"]);
  });

  test("counts a missing PDF and an unreadable record", async () => {
    const device = createFixtureDevice();
    device.services.fileStore.files.delete("scores/etude.pdf");
    device.services.keyValueStore.entries.set("sets/recital", "{");
    await createArchive(device);

    expect(device.stores.backup.getState().status.summary).toMatchObject({
      missingFileCount: 1,
      unreadableRecordCount: 1,
    });
  });

  test("fails if a file changes while it is archived, since a restore would refuse the archive", async () => {
    const device = createFixtureDevice();
    const { fileStore } = device.services;
    fileStore.onOperation = (_operation, path) => {
      if (path.endsWith(MANIFEST_NAME)) fileStore.files.set("thumbnails/etude.jpg", Buffer.from("Another image"));
    };
    await createArchive(device);

    expect(device.stores.backup.getState().status.step).toBe("failed");
  });

  test("writes nothing without enough free space", async () => {
    const device = createFixtureDevice();
    device.services.fileStore.freeByteCount = 1_000;
    await createArchive(device);

    expect(device.stores.backup.getState().status.failure.reason).toBe("storage-full");
    expect(getTemporaryPaths(device)).toEqual([]);
  });

  test("a cancelled backup leaves no status and no file", async () => {
    const device = createFixtureDevice();
    const creation = device.stores.backup.getState().createBackup();
    device.stores.backup.getState().dismissStatus();
    await creation;

    expect(device.stores.backup.getState().status.step).toBe("idle");
    expect(getTemporaryPaths(device)).toEqual([]);
  });

  test("a failure at any storage step gives a complete archive or none", async () => {
    const expectedEntries = unzipSync(await createArchive(createFixtureDevice()));
    for (let failingNumber = 1, hasFailed = true; hasFailed; failingNumber += 1) {
      const device = createFixtureDevice();
      const removeFailure = injectFailure(device, failingNumber);
      const archive = await createArchive(device);
      hasFailed = removeFailure();

      if (archive) expect(unzipSync(archive)).toEqual(expectedEntries);
      else expect(device.stores.backup.getState().status.step).toBe("failed");
    }
  });
});

describe("refusal", () => {
  const newerRecord = JSON.stringify({ version: 99, data: {} });
  const addEntry = (path) => () => editArchive((entries) => (entries[path] = strToU8("text")));
  const setRecord = (key, text) => () => editArchive((_entries, { data }) => (data.records[key] = text));

  test.each([
    ["an empty file", "foreign", () => Buffer.alloc(0)],
    ["a PDF", "foreign", () => Buffer.from("%PDF-1.7")],
    ["another zip file", "foreign", () => Buffer.from(zipSync({ "photo.jpg": strToU8("text") }))],
    ["a truncated backup", "damaged", () => readBackupFixture().subarray(0, -100)],
    ["a changed bit in a PDF", "damaged", corruptPdf],
    ["a removed PDF", "damaged", () => editArchive((entries) => delete entries["etude.pdf"])],
    ["an unlisted entry", "damaged", addEntry("extra.pdf")],
    ["an invalid manifest", "damaged", () => editArchive((_entries, { data }) => delete data.records)],
    ["an invalid record", "damaged", setRecord("scores/etude", "{")],
    ["a newer manifest", "newer-version", () => editArchive((_entries, manifest) => (manifest.version = 99))],
    ["a newer record", "newer-version", setRecord("scores/etude", newerRecord)],
    ["an unknown collection", "newer-version", setRecord("recordings/first", newerRecord)],
    ["a parent path", "unsafe-path", addEntry("../../scores/etude.pdf")],
    ["a parent path with backslashes", "unsafe-path", addEntry("a\\..\\..\\etude.pdf")],
    ["an absolute path", "unsafe-path", addEntry("/scores/etude.pdf")],
  ])("refuses %s as %s and changes nothing", async (_description, expectedReason, createContent) => {
    const device = createDevice();
    const status = await restoreArchive(device, createContent());

    expect(status.failure).toEqual({ reason: expectedReason });
    expect([...device.services.keyValueStore.entries, ...device.services.fileStore.files]).toEqual([]);
  });

  test("refuses a backup that does not fit", async () => {
    const device = createDevice();
    device.services.fileStore.freeByteCount = 1_000;

    expect((await restoreArchive(device, readBackupFixture())).failure.reason).toBe("storage-full");
  });

  test("refuses a backup whose extraction truncates a file without an error", async () => {
    const device = createDevice();
    const { files } = device.services.fileStore;
    device.services.fileStore.onOperation = (_operation, path) => {
      if (path.endsWith("content/etude.pdf") && files.has(path)) files.set(path, Buffer.from("%PDF-"));
    };

    expect((await restoreArchive(device, readBackupFixture())).failure.reason).toBe("storage-failed");
    expect(getStoredData(device)).toEqual({});
  });

  test("a record cannot redirect its PDF onto another score's", async () => {
    const device = createDevice();
    const archive = editArchive((_entries, { data }) => {
      data.records["scores/humoresque"] = data.records["scores/humoresque"].replace("humoresque.pdf", "etude.pdf");
    });
    await restoreArchive(device, archive);

    expect(device.services.fileStore.files).toEqual(createFixtureDevice().services.fileStore.files);
  });

  test("a checked backup that is dismissed changes nothing", async () => {
    const { services, stores } = createDevice();
    services.fileExchange.setNextSelection([{ name: "backup.zip", content: readBackupFixture() }]);
    await stores.backup.getState().chooseBackup();
    stores.backup.getState().dismissStatus();
    await stores.backup.getState().restoreBackup();

    expect([...services.keyValueStore.entries, ...services.fileStore.files]).toEqual([]);
  });
});

describe.each([
  ["a failure", false],
  ["a kill", true],
])("%s at any storage step of a restore", (_description, isKill) => {
  /** Has one of the backup's scores, so that a restore both adds and merges. */
  function createPartialDevice() {
    const device = createFixtureDevice();
    const { keyValueStore, fileStore } = device.services;
    for (const key of keyValueStore.entries.keys()) if (key !== "scores/etude") keyValueStore.entries.delete(key);
    for (const path of fileStore.files.keys()) if (path !== "scores/etude.pdf") fileStore.files.delete(path);
    fileStore.files.set("annotations/etude.json", Buffer.from('{"version":1,"data":{}}'));
    return device;
  }

  async function* restartAfterEachFailure() {
    for (let failingNumber = 1; ; failingNumber += 1) {
      const device = createPartialDevice();
      const removeFailure = injectFailure(device, failingNumber, isKill);
      await restoreArchive(device, readBackupFixture());
      if (!removeFailure()) return;
      const restartedDevice = createDevice(device);
      await restartedDevice.stores.library.getState().loadLibrary();
      yield restartedDevice;
    }
  }

  test("leaves a consistent library", async () => {
    expect.hasAssertions();
    for await (const device of restartAfterEachFailure()) {
      const { scores, sets, missingFileScoreIds, recoverableScoreIds } = device.stores.library.getState();
      const fileIds = [...device.services.fileStore.files.keys()].map((path) => path.split(/[/.]/)[1]);

      expect(missingFileScoreIds.size).toBe(0);
      expect(new Set(fileIds)).toEqual(new Set(["etude", ...scores.keys(), ...recoverableScoreIds]));
      expect([...scores.keys()]).toEqual(expect.arrayContaining(sets.get("recital")?.scoreIds ?? []));
    }
  });

  test("is completed by restoring again", async () => {
    expect.hasAssertions();
    const expectedDevice = createPartialDevice();
    await restoreArchive(expectedDevice, readBackupFixture());
    for await (const device of restartAfterEachFailure()) {
      await restoreArchive(device, readBackupFixture());

      expect(getStoredData(device)).toEqual(getStoredData(expectedDevice));
    }
  });
});
