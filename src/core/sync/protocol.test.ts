import { createStateMessage } from "@test/support/hub-harness";

import { parseClientMessage, parseServerMessage } from "./protocol";

test.each([
  { bpm: 601 },
  { bpm: "120" },
  { beats: 3 },
  { unit: 3 },
  { subdivision: "septuplet" },
  { soundId: "a".repeat(65) },
  { startAt: null },
  { startAt: 1e300 },
  { practice: { countInBars: 1000 } },
])("rejects a state with %j", (changes) => {
  expect(parseClientMessage(JSON.stringify(createStateMessage(changes)))).toBeNull();
});

test.each(["", "{", "null", "[]", '{"type":"pong","id":1,"serverTime":1}'])("rejects the client frame %j", (text) => {
  expect(parseClientMessage(text)).toBeNull();
});

test("ignores an unknown field in a server message", () => {
  expect(parseServerMessage('{"type":"members","count":2,"names":[]}')).toEqual({ type: "members", count: 2 });
});
