import { EMPTY_PRACTICE_PLAN } from "@/core/metronome/practice-plan";
import { createHubHarness, createStateMessage } from "@test/support/hub-harness";

function startSession() {
  const harness = createHubHarness();
  const leader = harness.hostSession();
  return { ...harness, leader, member: harness.joinSession(leader.code) };
}

describe("joining", () => {
  test("answers a ping with the server's time before any session", async () => {
    const { clock, connectClient } = createHubHarness();
    await clock.advanceTime(1234.5);

    expect(connectClient().sendMessage({ type: "ping", id: 7 })).toEqual([{ type: "pong", id: 7, serverTime: 1234.5 }]);
  });

  test("draws another code when one is in use", () => {
    const codes = ["AAAAAA", "AAAAAA", "BBBBBB"];
    const { hostSession } = createHubHarness({
      secrets: { createJoinCode: () => codes.shift(), createToken: () => "" },
    });

    expect([hostSession().code, hostSession().code]).toEqual(["AAAAAA", "BBBBBB"]);
  });

  test.each(["ZZZZZZ", "", "not a code"])("refuses the code %j as not found", (code) => {
    expect(startSession().connectClient().sendMessage({ type: "join", code })).toEqual([
      { type: "error", reason: "session-not-found", message: "Session not found" },
    ]);
  });

  test("accepts a corrected code, in any case, on the same socket", () => {
    const { connectClient, leader } = startSession();
    const client = connectClient();
    client.sendMessage({ type: "join", code: "ZZZZZZ" });

    expect(client.sendMessage({ type: "join", code: leader.code.toLowerCase() })[0].type).toBe("joined");
  });

  test("refuses a second session on one socket", () => {
    expect(startSession().member.sendMessage({ type: "host" })).toMatchObject([{ reason: "invalid-message" }]);
  });
});

describe("states", () => {
  test("relays a state to the members, without its unknown fields", () => {
    const { leader, member } = startSession();
    const state = createStateMessage({ startAt: 600.25, soundId: "gong", practice: EMPTY_PRACTICE_PLAN });

    expect(leader.sendMessage({ ...state, colour: "red" })).toEqual([]);
    expect(member.getMessages("state")).toEqual([state]);
  });

  test("a late joiner receives the state in effect and the pending one", async () => {
    const { clock, leader, joinSession } = startSession();
    const states = [100, 200, 5000].map((startAt) => createStateMessage({ startAt }));
    for (const state of states) leader.sendMessage(state);
    await clock.advanceTime(1000);

    expect(joinSession(leader.code).getMessages("state")).toEqual(states.slice(1));
  });

  test("a state replaces those that start at or after it", () => {
    const { leader, joinSession } = startSession();
    for (const startAt of [0, 2000, 3000]) leader.sendMessage(createStateMessage({ startAt }));
    leader.sendMessage(createStateMessage({ startAt: 2000, bpm: 140 }));

    expect(joinSession(leader.code).getMessages("state")).toMatchObject([{ startAt: 0 }, { startAt: 2000, bpm: 140 }]);
  });

  test.each([createStateMessage(), { type: "end" }])("refuses $type from a member", (message) => {
    const { leader, member, joinSession } = startSession();
    const otherMember = joinSession(leader.code);

    expect(member.sendMessage(message)).toMatchObject([{ reason: "not-leader" }]);
    expect(otherMember.messages).toMatchObject([{ type: "joined" }]);
  });
});

describe("member count", () => {
  test("counts connected members without the leader", async () => {
    const { clock, leader, member, joinSession } = startSession();
    joinSession(leader.code);
    await clock.advanceTime(1000);
    member.close();

    expect(leader.getMessages("members").map(({ count }) => count)).toEqual([1, 2, 1]);
  });

  test("is sent at most four times a second", async () => {
    const { clock, leader, joinSession } = startSession();
    for (let index = 0; index < 99; index += 1) {
      await clock.advanceTime(10);
      joinSession(leader.code);
    }

    expect(leader.getMessages("members")).toHaveLength(4);
  });
});

describe("resuming", () => {
  test.each(["leader", "member"])("restores the role and the state of a %s", (role) => {
    const session = startSession();
    const { code, token } = session[role];
    session.leader.sendMessage(createStateMessage());

    expect(session.connectClient().sendMessage({ type: "resume", code, token })).toEqual([
      { type: "resumed", role },
      createStateMessage(),
    ]);
  });

  test("closes the token's older socket", () => {
    const { connectClient, leader } = startSession();
    connectClient().sendMessage({ type: "resume", code: leader.code, token: leader.token });

    expect(leader.isOpen).toBe(false);
  });

  test("refuses the token of another session", () => {
    const { connectClient, hostSession, leader } = startSession();
    const message = { type: "resume", code: leader.code, token: hostSession().token };

    expect(connectClient().sendMessage(message)).toMatchObject([{ reason: "invalid-token" }]);
  });
});

describe("leaving and ending", () => {
  test("leave closes the socket and revokes the token", () => {
    const { connectClient, member } = startSession();
    member.sendMessage({ type: "leave" });

    expect(member.isOpen).toBe(false);
    expect(connectClient().sendMessage({ type: "resume", code: member.code, token: member.token })).toMatchObject([
      { reason: "invalid-token" },
    ]);
  });

  test("end tells everyone and closes their sockets", () => {
    const { leader, member } = startSession();
    leader.sendMessage({ type: "end" });

    for (const client of [leader, member]) {
      expect(client.messages.at(-1)).toEqual({ type: "ended", reason: "leader-ended" });
      expect(client.isOpen).toBe(false);
    }
  });

  test("the code of an ended session is not found", () => {
    const { connectClient, leader } = startSession();
    leader.sendMessage({ type: "end" });

    expect(connectClient().sendMessage({ type: "join", code: leader.code })).toMatchObject([
      { reason: "session-not-found" },
    ]);
  });
});
