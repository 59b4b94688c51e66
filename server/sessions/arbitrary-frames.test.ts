import fc from "fast-check";

import { parseServerMessage } from "@/core/sync/protocol";
import { createHubHarness, createStateMessage } from "@test/support/hub-harness";

const CLIENT_COUNT = 5;
const TYPES = ["host", "join", "resume", "ping", "state", "end", "leave", "ended", "__proto__"];
const FIELD_NAMES = [...Object.keys(createStateMessage()), "id", "code", "token", "role", "practice", "__proto__"];

const messageArbitrary = fc
  .tuple(fc.constantFrom(...TYPES), fc.dictionary(fc.constantFrom(...FIELD_NAMES), fc.jsonValue(), { maxKeys: 1 }))
  .map(([type, fields]) => ({ type, ...fields }));

const stepsArbitrary = fc.array(
  fc.record({
    clientIndex: fc.nat(CLIENT_COUNT - 1),
    action: fc.oneof(
      { weight: 8, arbitrary: fc.record({ message: messageArbitrary }) },
      fc.record({ frame: fc.oneof(fc.json(), fc.string({ unit: "binary" }), fc.constant(null)) }),
      fc.record({ delayMs: fc.nat(1_000) }),
      fc.constant({ reconnects: true }),
    ),
  }),
  { maxLength: 60, size: "max" },
);

/** Runs `steps` on clients that know the code and a member token of one session, and nothing of a second one. */
async function runSteps(steps) {
  const harness = createHubHarness();
  const [leader, otherLeader] = [harness.hostSession(), harness.hostSession()];
  const observer = harness.joinSession(leader.code);
  for (const client of [leader, otherLeader, observer]) client.startPinging();
  const validFields = {
    ...createStateMessage(),
    id: 1,
    code: leader.code,
    token: harness.joinSession(leader.code).token,
  };
  const clients = Array.from({ length: CLIENT_COUNT }, () => harness.connectClient());
  const closedClients = [];

  for (const { clientIndex, action } of steps) {
    const client = clients[clientIndex];
    if ("message" in action) client.sendMessage({ ...validFields, ...action.message });
    else if ("frame" in action) client.sendFrame(action.frame);
    else if ("delayMs" in action) await harness.clock.advanceTime(action.delayMs);
    else {
      client.close();
      closedClients.push(...clients.splice(clientIndex, 1, harness.connectClient(`192.0.2.${10 + clientIndex}`)));
    }
  }
  return { ...harness, leader, otherLeader, observer, clients: [...clients, ...closedClients] };
}

function assertAfterArbitrarySteps(assertResult) {
  return fc.assert(fc.asyncProperty(stepsArbitrary, async (steps) => assertResult(await runSteps(steps))));
}

test("every reply is a valid server message", () =>
  assertAfterArbitrarySteps(({ clients }) => {
    const replies = clients.flatMap(({ messages }) => messages);

    expect(replies.map((reply) => parseServerMessage(JSON.stringify(reply)))).toEqual(replies);
  }));

test("nobody without the leader's token changes or ends a session", () =>
  assertAfterArbitrarySteps(({ observer }) => {
    expect([...observer.getMessages("state"), ...observer.getMessages("ended")]).toEqual([]);
  }));

test("nobody without its code receives a session's state", () =>
  assertAfterArbitrarySteps(({ otherLeader, clients }) => {
    otherLeader.sendMessage(createStateMessage({ soundId: "private" }));

    expect(JSON.stringify(clients.map(({ messages }) => messages))).not.toContain('"private"');
  }));

test("no session or connection outlives its time limit", () =>
  assertAfterArbitrarySteps(async ({ hub, clock, leader, otherLeader }) => {
    leader.close();
    otherLeader.close();
    await clock.advanceTime(31_000);

    expect(hub.getCounts()).toEqual({ sessionCount: 0, connectionCount: 0 });
  }));
