import { buildScore } from "@test/support/score-builder";

import { createScoreIndexer } from "./score-index";
import { sortScores } from "./score-sort";

const SCORES = createScoreIndexer()([
  buildScore({ title: "Etude 10", composer: "Chopin", importedAt: "2026-03-01T00:00:00.000Z" }),
  buildScore({ title: "Air", importedAt: "2026-02-01T00:00:00.000Z", lastOpenedAt: "2026-05-01T00:00:00.000Z" }),
  buildScore({ title: "Étude 2", composer: "Chopin", importedAt: "2026-04-01T00:00:00.000Z" }),
  buildScore({ title: "Gigue", composer: "Bach", lastOpenedAt: "2026-06-01T00:00:00.000Z" }),
]);

describe("sortScores", () => {
  it.each([
    ["title", ["Air", "Étude 2", "Etude 10", "Gigue"]],
    ["composer", ["Gigue", "Étude 2", "Etude 10", "Air"]],
    ["recently-opened", ["Gigue", "Air", "Étude 2", "Etude 10"]],
    ["recently-added", ["Étude 2", "Etude 10", "Air", "Gigue"]],
  ])("sorts by %s", (order, expectedTitles) => {
    expect(sortScores(SCORES, order).map(({ score }) => score.title)).toEqual(expectedTitles);
  });
});
