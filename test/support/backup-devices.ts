import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { TEMPORARY_DIRECTORY } from "@/core/library/file-layout";
import { type AppStores, createAppStores } from "@/stores/app-stores";
import type { BackupStatus } from "@/stores/backup-store";
import { createFakeServices, type FakeServices } from "@test/fakes/fake-services";
import { createVirtualClock } from "@test/fakes/virtual-clock";

const FIXTURE_DIRECTORY = join(__dirname, "../fixtures/format-1");

export interface Device {
  services: FakeServices;
  stores: AppStores;
}

export function readBackupFixture(): Buffer {
  return readFileSync(join(FIXTURE_DIRECTORY, "backup.zip"));
}

/** Fills the storage with the format 1 store, from which the backup fixture was made. */
export function installStoreFixture({ keyValueStore, fileStore }: FakeServices): void {
  const records: object = JSON.parse(readFileSync(join(FIXTURE_DIRECTORY, "records.json"), "utf8"));
  for (const [key, record] of Object.entries(records)) keyValueStore.entries.set(key, JSON.stringify(record));
  const fileDirectory = join(FIXTURE_DIRECTORY, "files");
  for (const directory of readdirSync(fileDirectory)) {
    for (const name of readdirSync(join(fileDirectory, directory))) {
      fileStore.files.set(`${directory}/${name}`, readFileSync(join(fileDirectory, directory, name)));
    }
  }
}

/** A fresh install, or a restart of `previousDevice`. Nothing is loaded yet. */
export function createDevice(previousDevice?: Device): Device {
  const referenceClock = createVirtualClock();
  const services = createFakeServices({ referenceClock, previousServices: previousDevice?.services });
  return { services, stores: createAppStores(services) };
}

export function createFixtureDevice(): Device {
  const device = createDevice();
  installStoreFixture(device.services);
  return device;
}

/** Returns the archive that the share sheet receives. */
export async function createArchive({ services, stores }: Device): Promise<Buffer | undefined> {
  await stores.backup.getState().createBackup();
  await stores.backup.getState().shareBackup();
  return services.fileExchange.sharedFiles.at(-1)?.content;
}

/** Chooses `content` in the picker, confirms if asked, and returns the final status. */
export async function restoreArchive({ services, stores }: Device, content: Buffer): Promise<BackupStatus> {
  stores.backup.getState().dismissStatus();
  services.fileExchange.setNextSelection([{ name: "backup.zip", content }]);
  await stores.backup.getState().chooseBackup();
  await stores.backup.getState().restoreBackup();
  return stores.backup.getState().status;
}

/** Every record and every file outside the temporary directory. */
export function getStoredData({ services }: Device): Record<string, string> {
  const files = [...services.fileStore.files].filter(([path]) => !path.startsWith(TEMPORARY_DIRECTORY));
  return Object.fromEntries([
    ...services.keyValueStore.entries,
    ...files.map(([path, content]) => [path, content.toString("latin1")]),
  ]);
}
