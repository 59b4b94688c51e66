import fc from "fast-check";

import { createJoinLink, formatJoinCode, generateJoinCode, normalizeJoinCode, parseJoinCode } from "./join-code";

test.each([
  [" k7m-4qx ", "K7M4QX"],
  ["K7M 4QX\n", "K7M4QX"],
  ["k7m\u20114qx", "K7M4QX"],
  ["Ｋ７Ｍ４ＱＸ", "K7M4QX"],
  ["01abcd", "OIABCD"],
  ["attacca://join/K7M4QX", "K7M4QX"],
  ["Join us at 7: attacca://join/k7m-4qx. See you!", "K7M4QX"],
])("parses %j as %s", (text, expectedCode) => {
  expect(parseJoinCode(text)).toBe(expectedCode);
});

test.each(["", "K7M4Q", "K7M4QXZ", "attacca://join/", "https://example.com/join/K7M4QX"])(
  "finds no join code in %j",
  (text) => {
    expect(parseJoinCode(text)).toBeNull();
  },
);

test("normalises an incomplete code", () => {
  expect(normalizeJoinCode("k7-0")).toBe("K7O");
});

test("the link of any generated code parses back to that code", () => {
  fc.assert(
    fc.property(fc.infiniteStream(fc.nat()), (integers) => {
      const code = generateJoinCode((length) => integers.next().value % length);

      expect(parseJoinCode(createJoinLink(code))).toBe(code);
    }),
  );
});

test.each([
  ["K7M4QX", "K7M 4QX"],
  ["K7M", "K7M"],
])("formats %s as %j", (code, expectedText) => {
  expect(formatJoinCode(code)).toBe(expectedText);
});
