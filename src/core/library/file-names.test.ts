import fc from "fast-check";

import { createFileNameFromTitle, createTitleFromFileName } from "./file-names";
import { scoreSchema } from "./score";

describe("createTitleFromFileName", () => {
  it.each([
    ["Etude.pdf", "Etude"],
    ["bach_cello_suite_1.PDF", "Bach cello suite 1"],
    ["joplin-pineapple-rag.pdf", "Joplin pineapple rag"],
    ["Saint-Saëns - The Swan.pdf", "Saint-Saëns - The Swan"],
    ["Glinka - La Se\u0301paration. Nocturne.pdf", "Glinka - La Séparation. Nocturne"],
    ["Prelude%20in%20C.pdf.pdf", "Prelude in C"],
    ["100% Swing in C# minor.pdf", "100% Swing in C# minor"],
    ["Op. 10 No. 3", "Op. 10 No. 3"],
    [" .pdf", "Untitled score"],
  ])("turns %s into %s", (fileName, expected) => {
    expect(createTitleFromFileName(fileName)).toBe(expected);
  });

  it("returns a valid title for any name", () => {
    fc.assert(
      fc.property(fc.string({ unit: "binary", maxLength: 300, size: "max" }), (fileName) => {
        expect(scoreSchema.shape.title.safeParse(createTitleFromFileName(fileName)).success).toBe(true);
      }),
    );
  });
});

describe("createFileNameFromTitle", () => {
  it.each([
    ["La Séparation", "La Séparation.pdf"],
    ["Study in 7/8: fast?", "Study in 7 8 fast.pdf"],
    ["...", "Untitled score.pdf"],
  ])("turns %s into %s", (title, expected) => {
    expect(createFileNameFromTitle(title)).toBe(expected);
  });

  it("stays within the 255 bytes that file systems allow", () => {
    expect(Buffer.byteLength(createFileNameFromTitle("月".repeat(120)))).toBeLessThanOrEqual(255);
  });
});
