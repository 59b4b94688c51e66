import { Platform } from "react-native";
import BlobUtil from "react-native-blob-util";

import { disk } from "@test/fakes/fake-expo-file-system";

import { createNativeFileStore } from "./file-store";

jest.mock("expo-file-system", () => jest.requireActual("@test/fakes/fake-expo-file-system"));
jest.mock("react-native-blob-util", () => ({
  fs: { dirs: { DocumentDir: "/container/Documents" }, ls: jest.fn(), hash: jest.fn() },
  ios: { excludeFromBackupKey: jest.fn() },
}));

const fileStore = createNativeFileStore();

beforeEach(() => {
  jest.clearAllMocks();
  disk.files.clear();
  disk.directories.clear();
  disk.onStep = () => {};
  BlobUtil.fs.ls.mockRejectedValue(new Error("ENOENT"));
});

it("copies a content URI into a directory that does not exist yet", async () => {
  disk.files.set("content://downloads/42", Buffer.from("%PDF-1.7 and more"));
  await fileStore.copyFromUri("content://downloads/42", "temporary/new.pdf");
  expect(String(await fileStore.readHeader("temporary/new.pdf", 8))).toBe("%PDF-1.7");
});

it("moves a file over an existing one", async () => {
  await fileStore.writeText("temporary/new.jpg", "new");
  await fileStore.writeText("thumbnails/a.jpg", "old");
  await fileStore.moveFile("temporary/new.jpg", "thumbnails/a.jpg");

  expect([...disk.files.keys()]).toEqual([fileStore.getUri("thumbnails/a.jpg")]);
  expect(await fileStore.readText("thumbnails/a.jpg")).toBe("new");
});

it.each([
  ["listFiles", []],
  ["getByteCount", null],
  ["readText", null],
  ["deleteFile", undefined],
  ["deleteDirectory", undefined],
])("resolves %s of a missing path to %j", async (method, expected) => {
  expect(await fileStore[method]("missing")).toEqual(expected);
});

it("measures a text file whose write a kill left before its last step", async () => {
  await fileStore.writeText("annotations/a.json.pending", "new");
  expect(await fileStore.getByteCount("annotations/a.json")).toBe(3);
});

it("hashes natively, by plain path", async () => {
  await fileStore.computeHash("scores/a.pdf");
  expect(BlobUtil.fs.hash).toHaveBeenCalledWith("/container/Documents/scores/a.pdf", "sha256");
});

it("excludes the directory of each write from backups on iOS only", async () => {
  await fileStore.writeText("annotations/a.json", "{}");
  const expectedCalls = Platform.OS === "ios" ? [["/container/Documents/annotations"]] : [];
  expect(BlobUtil.ios.excludeFromBackupKey.mock.calls).toEqual(expectedCalls);
});

it("keeps the whole old or new text after a kill at any step of a write", async () => {
  const texts = [];
  for (let killedStep = 0, isWritten = false; !isWritten; killedStep++) {
    await fileStore.writeText("annotations/a.json", "old");
    let stepCount = 0;
    disk.onStep = () => {
      if (stepCount++ >= killedStep) throw new Error("Killed");
    };
    isWritten = await fileStore.writeText("annotations/a.json", "new").then(
      () => true,
      () => false,
    );
    disk.onStep = () => {};
    texts.push(await fileStore.readText("annotations/a.json"));
  }
  expect(texts).toEqual(["old", "old", "old", "new", "new", "new"]);
});
