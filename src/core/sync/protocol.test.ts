import { createStateMessage } from "@test/support/hub-harness";

import { parseClientMessage, parseServerMessage } from "./protocol";

test.each([
  ["bpm", { bpm: 601 }],
  ["bpm", { bpm: "120" }],
  ["accents", { beats: 3 }],
  ["unit", { unit: 3 }],
  ["subdivision", { subdivision: "septuplet" }],
  ["soundId", { soundId: "a".repeat(65) }],
  ["startAt", { startAt: null }],
  ["startAt", { startAt: 1e300 }],
  ["practice.countInBars", { practice: { countInBars: 1000 } }],
])("names %s as the problem of a state with %j", (fieldPath, changes) => {
  expect(parseClientMessage(JSON.stringify(createStateMessage(changes)))).toEqual({
    message: null,
    problem: expect.stringContaining(`${fieldPath}: `),
  });
});

test.each(["", "{", "null", "[]", '{"type":"pong","id":1,"serverTime":1}'])("rejects the client frame %j", (text) => {
  expect(parseClientMessage(text).message).toBeNull();
});

test("ignores an unknown field in a server message", () => {
  expect(parseServerMessage('{"type":"members","count":2,"names":[]}')).toEqual({ type: "members", count: 2 });
});
