import { getDocumentAsync } from "expo-document-picker";
import { shareAsync } from "expo-sharing";
import { Linking, Platform } from "react-native";

import { disk } from "@test/fakes/fake-expo-file-system";

import { createNativeFileExchange } from "./file-exchange";

jest.mock("expo-file-system", () => jest.requireActual("@test/fakes/fake-expo-file-system"));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const PICK_OPTIONS = { type: "pdf", allowsMultiple: true };

let fileExchange;

beforeEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
  disk.files.clear();
  jest.spyOn(Linking, "getInitialURL").mockResolvedValue(null);
  jest.spyOn(Linking, "addEventListener").mockReturnValue({ remove() {} });
  fileExchange = createNativeFileExchange();
});

describe("pickFiles", () => {
  it("takes files of an unknown type and size, without a cache copy", async () => {
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: "content://a/1", name: "Etude" }] });

    expect(await fileExchange.pickFiles(PICK_OPTIONS)).toEqual([
      { uri: "content://a/1", name: "Etude", byteCount: null },
    ]);
    expect(getDocumentAsync).toHaveBeenCalledWith({
      type: ["application/pdf", "application/octet-stream"],
      multiple: true,
      copyToCacheDirectory: false,
    });
  });

  it("resolves to no files after a cancellation", async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await fileExchange.pickFiles(PICK_OPTIONS)).toEqual([]);
  });
});

describe("subscribeToIncomingFiles", () => {
  function receiveUrl(url) {
    const listener = jest.fn();
    fileExchange.subscribeToIncomingFiles(listener);
    Linking.addEventListener.mock.lastCall[1]({ url });
    return listener.mock.calls.map(([file]) => file.name);
  }

  it.each([
    ["file:///container/Documents/Inbox/100%25%20S%C3%A9rieux%20%231.pdf", ["100% Sérieux #1.pdf"]],
    ["content://com.android.externalstorage.documents/document/primary%3AEtude.pdf", ["Etude.pdf"]],
    ["content://com.android.providers.downloads.documents/document/msf%3A42", ["Untitled score.pdf"]],
    ["attacca://join/ABC234", []],
  ])("reports %s as %j", (url, expectedNames) => {
    expect(receiveUrl(url)).toEqual(expectedNames);
  });

  it("deletes what earlier launches left in the iOS inbox, but not the file of this launch", async () => {
    const inboxUri = "file:///container/Documents/Inbox";
    disk.directories.add(inboxUri);
    disk.files.set(`${inboxUri}/Old.pdf`, Buffer.from("%PDF-")).set(`${inboxUri}/New.pdf`, Buffer.from("%PDF-"));
    jest.replaceProperty(Platform, "OS", "ios");
    Linking.getInitialURL.mockResolvedValue("file:///private/container/Documents/Inbox/New.pdf");
    fileExchange.subscribeToIncomingFiles(jest.fn());
    await jest.advanceTimersByTimeAsync(0);
    expect([...disk.files.keys()]).toEqual([`${inboxUri}/New.pdf`]);
  });

  it("reports the file that starts a new activity in the same runtime", async () => {
    const listener = jest.fn();
    for (const name of ["Etude.pdf", "Sonata.pdf"]) {
      Linking.getInitialURL.mockResolvedValue(`content://files/${name}`);
      fileExchange.subscribeToIncomingFiles(listener);
      await jest.advanceTimersByTimeAsync(0);
    }
    expect(listener.mock.calls.map(([file]) => file.name)).toEqual(["Etude.pdf", "Sonata.pdf"]);
  });

  it("reports the file that launched the app only once", async () => {
    Linking.getInitialURL.mockResolvedValue("content://files/Etude.pdf");
    const listener = jest.fn();
    fileExchange.subscribeToIncomingFiles(listener)();
    fileExchange.subscribeToIncomingFiles(listener);
    await jest.advanceTimersByTimeAsync(0);
    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe("releaseFile", () => {
  it.each([
    ["file:///container/Documents/Inbox/Etude.pdf", Platform.OS === "ios"],
    ["file:///container/tmp/app.attacca-Inbox/Etude.pdf", Platform.OS === "ios"],
    ["file:///container/Documents/scores/a.pdf", false],
    ["file:///shared/iCloud/Documents/Inbox/Etude.pdf", false],
    ["content://downloads/42", false],
  ])("deletes %s: %s", async (uri, isDeleted) => {
    disk.files.set(uri, Buffer.from("%PDF-"));
    await fileExchange.releaseFile({ uri });
    expect(disk.files.has(uri)).toBe(!isDeleted);
  });
});

it("shares a file by its encoded URI", async () => {
  await fileExchange.shareFile("temporary/C# minor.pdf", "pdf");
  expect(shareAsync).toHaveBeenCalledWith("file:///container/Documents/temporary/C%23%20minor.pdf", {
    mimeType: "application/pdf",
    UTI: "com.adobe.pdf",
  });
});
