import { buildScore } from "@test/support/score-builder";

import { createScoreFormInput, scoreFormSchema, setNameSchema } from "./library-forms";

function parseForm(changes) {
  return scoreFormSchema.safeParse({ ...createScoreFormInput(buildScore(), []), ...changes });
}

describe("scoreFormSchema", () => {
  it("trims text, and stores a blank field as null", () => {
    expect(parseForm({ genre: "jazz ", composer: "  " }).data).toMatchObject({ genre: "jazz", composer: null });
  });

  it.each([
    ["  ", "Enter a title"],
    ["x".repeat(121), "Use 120 characters or fewer"],
  ])("refuses an invalid title", (title, expectedMessage) => {
    expect(parseForm({ title }).error.issues[0].message).toBe(expectedMessage);
  });
});

describe("setNameSchema", () => {
  it.each([
    [0, false],
    [1, true],
    [60, true],
    [61, false],
  ])("for a name of %i characters succeeds: %s", (length, expected) => {
    expect(setNameSchema.safeParse("x".repeat(length)).success).toBe(expected);
  });
});
