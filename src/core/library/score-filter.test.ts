import { buildScore } from "@test/support/score-builder";

import { EMPTY_FILTER, filterScores } from "./score-filter";
import { createScoreIndexer } from "./score-index";

const SCORES = createScoreIndexer()([
  buildScore({
    id: "humoresque",
    title: "Humoresque, Op. 101",
    composer: "Dvořák",
    genre: "Romantic",
    instrument: "Violin",
    favourite: true,
  }),
  buildScore({
    id: "nocturne",
    title: "Nocturne in C# minor",
    composer: "Chopin",
    genre: "romantic",
    instrument: "Piano",
  }),
  buildScore({ id: "rag", title: "Pineapple Rag", genre: "Ragtime", instrument: "Piano", favourite: true }),
]);
const SETS = new Map([["recital", { id: "recital", name: "Recital", createdAt: "", scoreIds: ["rag", "nocturne"] }]]);

function findIds(filter) {
  return filterScores(SCORES, { ...EMPTY_FILTER, ...filter }, SETS).map(({ id }) => id);
}

describe("filterScores", () => {
  it.each([
    ["a title", "NOCT", ["nocturne"]],
    ["a composer without accents", "dvorak", ["humoresque"]],
    ["a genre", "ragtime", ["rag"]],
    ["an instrument", "piano", ["nocturne", "rag"]],
    ["words of several fields in any order", "piano chopin", ["nocturne"]],
    ["an opus number without its space", "op.101", ["humoresque"]],
    ["a sharp sign", "c♯", ["nocturne"]],
    ["nothing for pattern syntax", "(.*", []],
    ["everything for spaces alone", "  ", ["humoresque", "nocturne", "rag"]],
  ])("finds %s", (_description, query, expectedIds) => {
    expect(findIds({ query })).toEqual(expectedIds);
  });

  it("matches a genre in any letter case", () => {
    expect(findIds({ genre: "Romantic" })).toEqual(["humoresque", "nocturne"]);
  });

  it("keeps only the scores of a set", () => {
    expect(findIds({ setId: "recital" })).toEqual(["nocturne", "rag"]);
  });

  it("combines filters", () => {
    expect(findIds({ isFavouritesOnly: true, instrument: "Piano" })).toEqual(["rag"]);
  });
});
