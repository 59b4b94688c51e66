import { checkFileSize, hasPdfSignature } from "./import-checks";

describe("hasPdfSignature", () => {
  it.each([
    ["%PDF-1.7\n", true],
    ["HTTP/1.1 200 OK\r\n\r\n%PDF-1.4", true],
    ["<!doctype html>", false],
    ["", false],
  ])("for %j is %s", (header, expected) => {
    expect(hasPdfSignature(Buffer.from(header))).toBe(expected);
  });
});

describe("checkFileSize", () => {
  it.each([
    [300e6, 1e9, null],
    [300e6, null, null],
    [null, 0, null],
    [300e6, 200e6, "storage-full"],
    [2e9 + 1, 64e9, "too-large"],
  ])("for %s bytes with %s free returns %s", (byteCount, freeByteCount, expected) => {
    expect(checkFileSize(byteCount, freeByteCount)).toBe(expected);
  });
});
