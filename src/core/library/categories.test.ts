import { buildScore } from "@test/support/score-builder";

import { listCategories, suggestCategoryNames } from "./categories";

const SCORES = ["Jazz", "Baroque", "jazz", null, "Latin jazz"].map((genre) => buildScore({ genre }));
const CATEGORIES = listCategories(SCORES, "genre");

describe("listCategories", () => {
  it("counts spellings that differ in case as one category", () => {
    expect(CATEGORIES).toEqual([
      { name: "Baroque", scoreCount: 1 },
      { name: "Jazz", scoreCount: 2 },
      { name: "Latin jazz", scoreCount: 1 },
    ]);
  });
});

describe("suggestCategoryNames", () => {
  it("offers the most used names first for an empty field", () => {
    expect(suggestCategoryNames(CATEGORIES, "")).toEqual(["Jazz", "Baroque", "Latin jazz"]);
  });

  it("offers the names that contain the text", () => {
    expect(suggestCategoryNames(CATEGORIES, "ja")).toEqual(["Jazz", "Latin jazz"]);
  });

  it("omits the name that the field already holds", () => {
    expect(suggestCategoryNames(CATEGORIES, "Jazz")).toEqual(["Latin jazz"]);
  });
});
