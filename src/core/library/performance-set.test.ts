import { buildScore } from "@test/support/score-builder";

import { addSetEntries, getSetScores, moveSetEntry } from "./performance-set";

const SET = { id: "set", name: "Recital", createdAt: "2026-01-01T00:00:00.000Z", scoreIds: ["a", "b", "c"] };

describe("performance sets", () => {
  it("appends only the scores that the set lacks", () => {
    expect(addSetEntries(SET, ["e", "a", "d"]).scoreIds).toEqual(["a", "b", "c", "e", "d"]);
  });

  it.each([
    ["a", "c", ["b", "c", "a"]],
    ["c", "a", ["c", "a", "b"]],
    ["b", "b", ["a", "b", "c"]],
    ["removed", "a", ["a", "b", "c"]],
    ["a", "removed", ["a", "b", "c"]],
  ])("moves %s to the index of %s", (scoreId, targetScoreId, expectedIds) => {
    expect(moveSetEntry(SET, scoreId, targetScoreId).scoreIds).toEqual(expectedIds);
  });

  it("lists scores in the set's order, without an entry that has no score", () => {
    const scores = new Map(["c", "a"].map((id) => [id, buildScore({ id })]));
    expect(getSetScores(SET, scores).map(({ id }) => id)).toEqual(["a", "c"]);
  });
});
