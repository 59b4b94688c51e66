import { foldText, sortByName, truncateText } from "./text-keys";

describe("foldText", () => {
  it.each([
    ["Dvořák", "dvorak"],
    ["Dvor\u030ca\u0301k", "dvorak"],
    ["Lutosławski", "lutoslawski"],
    ["Nørgård", "norgard"],
    ["Große Fuge", "grosse fuge"],
    ["L’Arlésienne", "l'arlesienne"],
    ["Sonata in B♭", "sonata in bb"],
    ["ЧАРДАШ", "чардаш"],
    ["荒城の月", "荒城の月"],
  ])("folds %s to %s", (text, expected) => {
    expect(foldText(text)).toBe(expected);
  });
});

describe("sortByName", () => {
  it("ignores case, accents and an opening quotation mark", () => {
    expect(sortByName(["Zart", "“Trout” Quintet", "Élégie", "aria"], String)).toEqual([
      "aria",
      "Élégie",
      "“Trout” Quintet",
      "Zart",
    ]);
  });
});

describe("truncateText", () => {
  it("does not split a surrogate pair", () => {
    expect(truncateText("ab𝄞", 3)).toBe("ab");
  });
});
