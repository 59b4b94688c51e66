import { ATTEMPTS_PER_ADDRESS, createHubHarness, createStateMessage } from "@test/support/hub-harness";

import { FRAME_RATE_WINDOW_MS, MAX_FRAMES_PER_WINDOW, MAX_STORED_STATES } from "./limits";

function sendRepeatedly(client, message, count) {
  for (let index = 0; index < count; index += 1) client.sendMessage(message);
}

describe("time limits", () => {
  test.each([
    [9_000, true],
    [11_000, false],
  ])("after %d ms of silence, a socket is open: %s", async (durationMs, isOpen) => {
    const { clock, hostSession } = createHubHarness();
    const leader = hostSession();
    await clock.advanceTime(durationMs);

    expect(leader.isOpen).toBe(isOpen);
  });

  test("closes a socket that pings but never joins", async () => {
    const { clock, connectClient } = createHubHarness();
    const client = connectClient();
    client.startPinging();
    await clock.advanceTime(31_000);

    expect(client.isOpen).toBe(false);
  });

  test.each([
    [29_000, []],
    [31_000, [{ type: "ended", reason: "leader-timeout" }]],
  ])("%d ms after the leader's last frame, members have received %j", async (durationMs, expectedMessages) => {
    const { clock, hostSession, joinSession } = createHubHarness();
    const member = joinSession(hostSession().code);
    member.startPinging();
    await clock.advanceTime(durationMs);

    expect(member.getMessages("ended")).toEqual(expectedMessages);
  });

  test.each([
    [59_000, { type: "resumed" }],
    [61_000, { reason: "invalid-token" }],
  ])("a member that resumes %d ms after its last frame receives %j", async (durationMs, expectedReply) => {
    const { clock, connectClient, hostSession, joinSession } = createHubHarness();
    const leader = hostSession();
    leader.startPinging();
    const { code, token } = joinSession(leader.code);
    await clock.advanceTime(durationMs);

    expect(connectClient().sendMessage({ type: "resume", code, token })[0]).toMatchObject(expectedReply);
  });

  test("a session expires after 12 hours", async () => {
    const { clock, hostSession } = createHubHarness();
    const leader = hostSession();
    leader.startPinging();

    await clock.advanceTime(12 * 3_600_000 - 1_000);
    expect(leader.getMessages("ended")).toEqual([]);
    await clock.advanceTime(2_000);
    expect(leader.getMessages("ended")).toEqual([{ type: "ended", reason: "expired" }]);
  });
});

describe("limits per socket", () => {
  test("refuses and closes a socket over the frame limit", () => {
    const client = createHubHarness().connectClient();
    sendRepeatedly(client, { type: "ping", id: 0 }, MAX_FRAMES_PER_WINDOW + 10);

    expect(client.messages.slice(MAX_FRAMES_PER_WINDOW)).toMatchObject([{ reason: "rate-limited" }]);
    expect(client.isOpen).toBe(false);
  });

  test("counts frames afresh in each window", async () => {
    const { clock, connectClient } = createHubHarness();
    const client = connectClient();
    sendRepeatedly(client, { type: "ping", id: 0 }, MAX_FRAMES_PER_WINDOW);
    await clock.advanceTime(FRAME_RATE_WINDOW_MS);

    expect(client.sendMessage({ type: "ping", id: 0 })).toMatchObject([{ type: "pong" }]);
  });

  test("refuses a state when too many are pending", () => {
    const leader = createHubHarness().hostSession();
    for (let startAt = 0; startAt <= MAX_STORED_STATES; startAt += 1) {
      leader.sendMessage(createStateMessage({ startAt }));
    }

    expect(leader.getMessages("error")).toMatchObject([{ reason: "rate-limited" }]);
  });
});

describe("limits per address", () => {
  function exhaustFailedJoins() {
    const harness = createHubHarness();
    const leader = harness.hostSession();
    sendRepeatedly(harness.connectClient(), { type: "join", code: "ZZZZZZ" }, ATTEMPTS_PER_ADDRESS);
    return { ...harness, code: leader.code, token: leader.token };
  }

  test("refuses even a correct code after too many failed joins", () => {
    const { connectClient, code } = exhaustFailedJoins();

    expect(connectClient().sendMessage({ type: "join", code })).toMatchObject([{ reason: "rate-limited" }]);
  });

  test("resume does not reveal live codes to an exhausted address", () => {
    const { connectClient, code } = exhaustFailedJoins();

    expect(connectClient().sendMessage({ type: "resume", code, token: "wrong" })).toEqual(
      connectClient().sendMessage({ type: "resume", code: "ZZZZZZ", token: "wrong" }),
    );
  });

  test("an exhausted address can resume with a valid token", () => {
    const { connectClient, code, token } = exhaustFailedJoins();

    expect(connectClient().sendMessage({ type: "resume", code, token })[0].type).toBe("resumed");
  });

  test("another address can still join", () => {
    const { connectClient, code } = exhaustFailedJoins();

    expect(connectClient("192.0.2.2").sendMessage({ type: "join", code })[0].type).toBe("joined");
  });

  test("successful joins are unlimited", async () => {
    const { clock, hostSession, joinSession } = createHubHarness();
    const leader = hostSession();
    for (let index = 0; index < 500; index += 1) joinSession(leader.code);
    await clock.advanceTime(1_000);

    expect(leader.messages.at(-1)).toEqual({ type: "members", count: 500 });
  });

  test("refuses too many new sessions", () => {
    const { connectClient, hostSession } = createHubHarness();
    for (let index = 0; index < ATTEMPTS_PER_ADDRESS; index += 1) hostSession();

    expect(connectClient().sendMessage({ type: "host" })).toMatchObject([{ reason: "rate-limited" }]);
  });
});
