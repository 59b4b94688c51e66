import { DeviceEventEmitter, NativeModules } from "react-native";

import { createNativeArchiver } from "./archiver";

jest.mock("expo-file-system", () => ({ Paths: { document: { uri: "file:///My%20App/Documents/" } } }));

// The library's own JavaScript runs, on a fake of its native module.
const nativeModule = {
  zipFiles: jest.fn(),
  unzip: jest.fn(),
  listContents: jest.fn(),
  cancel: jest.fn(async () => {}),
  addListener() {},
  removeListeners() {},
};
NativeModules.RNZipArchive = nativeModule;

const archiver = createNativeArchiver();

function createNativeError(code, message) {
  return Object.assign(new Error(message), { code });
}

test("zips decoded plain paths without compression", async () => {
  await archiver.createArchive(["scores/a.pdf"], "temporary/b.zip", new AbortController().signal);

  expect(nativeModule.zipFiles).toHaveBeenCalledWith(
    ["/My App/Documents/scores/a.pdf"],
    "/My App/Documents/temporary/b.zip",
    0,
  );
});

test("lists the extracted size of each entry", async () => {
  nativeModule.listContents.mockResolvedValueOnce([{ path: "../a.pdf", size: 9, compressedSize: 1 }]);

  expect(await archiver.listEntries("b.zip")).toEqual([{ path: "../a.pdf", byteCount: 9 }]);
});

test("lists nothing for a file that is no zip file", async () => {
  nativeModule.listContents.mockRejectedValueOnce(createNativeError("ERR_FILE_NOT_FOUND", "failed to open zip file"));

  expect(await archiver.listEntries("b.zip")).toBeNull();
});

test("extracts a single entry", async () => {
  await archiver.extractArchive("b.zip", "out", { entryPath: "a.json" });

  expect(nativeModule.unzip).toHaveBeenLastCalledWith("/My App/Documents/b.zip", "/My App/Documents/out", "UTF-8", [
    "a.json",
  ]);
});

test("reports progress only while it extracts", async () => {
  const emitProgress = (progress) => DeviceEventEmitter.emit("zipArchiveProgressEvent", { progress });
  const onProgress = jest.fn();
  nativeModule.unzip.mockImplementationOnce(async () => emitProgress(0.5));
  await archiver.extractArchive("b.zip", "out", { onProgress });
  emitProgress(1);

  expect(onProgress.mock.calls).toEqual([[0.5]]);
});

test.each([
  ["ERR_CORRUPT_ARCHIVE", "failed to extract zip entry (wrong password or corrupt archive)"],
  ["ERR_UNZIP", "Reached end of entry, but crc verification failed for aEIO.pdf"],
])("takes %s with %j as corruption", async (code, message) => {
  nativeModule.unzip.mockRejectedValueOnce(createNativeError(code, message));

  expect(await archiver.extractArchive("b.zip", "out")).toBe("corrupt");
});

test.each(["failed to write extracted file", "write failed: ENOSPC (No space left on device)"])(
  "takes %j as a storage failure",
  async (message) => {
    nativeModule.unzip.mockRejectedValueOnce(createNativeError("ERR_UNZIP", message));

    await expect(archiver.extractArchive("b.zip", "out")).rejects.toThrow(message);
  },
);

test("cancels the native operation on abort", async () => {
  const abortController = new AbortController();
  nativeModule.unzip.mockImplementationOnce(() => new Promise(() => abortController.abort()));

  await expect(archiver.extractArchive("b.zip", "out", { signal: abortController.signal })).rejects.toThrow(
    "cancelled",
  );
  expect(nativeModule.cancel).toHaveBeenCalled();
});
