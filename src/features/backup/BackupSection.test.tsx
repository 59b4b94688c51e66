import { screen } from "@testing-library/react-native";

import { createFakeServices } from "@test/fakes/fake-services";
import { installStoreFixture, readBackupFixture } from "@test/support/backup-devices";
import { advanceTime, pressControl, renderApp } from "@test/support/render-app";

async function openSettings({ hasLibrary = false } = {}) {
  const services = createFakeServices();
  if (hasLibrary) installStoreFixture(services);
  await renderApp({ services, initialUrl: "/settings" });
  return services;
}

test("backs up to one file through the share sheet", async () => {
  const { fileExchange } = await openSettings({ hasLibrary: true });
  await pressControl(/Back up everything/);
  expect(screen.getByLabelText("2 scores")).toBeOnTheScreen();
  await pressControl("Save or share");

  expect(fileExchange.sharedFiles).toMatchObject([{ name: expect.stringMatching(/^Attacca-backup-[\d-]{10}\.zip$/) }]);
});

test("shows the progress of a backup until it is cancelled", async () => {
  const { archiver, fileStore } = await openSettings({ hasLibrary: true });
  const totalByteCount = [...fileStore.files.values()].reduce((sum, { length }) => sum + length, 0);
  archiver.createArchive = (_filePaths, archivePath) =>
    new Promise(() => fileStore.files.set(archivePath, Buffer.alloc(Math.round(totalByteCount / 2))));
  await pressControl(/Back up everything/);
  await advanceTime(1000);
  expect(screen.getByRole("progressbar")).toHaveAccessibilityValue({ now: 50 });

  await pressControl("Cancel");
  await advanceTime(1000);

  expect(screen.queryByRole("progressbar")).toBeNull();
});

test("says how much space a backup lacks", async () => {
  const { fileStore } = await openSettings({ hasLibrary: true });
  fileStore.freeByteCount = 5e6;
  await pressControl(/Back up everything/);

  expect(screen.getByText("Free up 16 MB on this device, then try again.")).toBeOnTheScreen();
});

test("restores after a confirmation and says what was added", async () => {
  const { fileExchange } = await openSettings();
  fileExchange.setNextSelection([{ name: "backup.zip", content: readBackupFixture() }]);
  await pressControl(/Restore from a backup/);
  await pressControl("Restore");

  expect(screen.getByLabelText("2 scores added")).toBeOnTheScreen();
});

test("offers another file after a refusal", async () => {
  const { fileExchange } = await openSettings();
  fileExchange.setNextSelection([{ name: "backup.zip", content: "<html>" }]);
  await pressControl(/Restore from a backup/);
  expect(screen.getByText("This isn't an Attacca backup")).toBeOnTheScreen();

  fileExchange.setNextSelection([{ name: "backup.zip", content: readBackupFixture() }]);
  await pressControl("Choose another file");

  expect(screen.getByText(/^Backup from /)).toBeOnTheScreen();
});
