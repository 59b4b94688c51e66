import { DEFAULT_METRONOME_SETTINGS } from "@/core/metronome/metronome-settings";
import { TOKEN_LIFETIME_MS } from "@/core/sync/protocol";
import { toStateMessage } from "@/core/sync/state-message";
import { createFakeSyncServer } from "@dev/fake-sync-server/fake-sync-server";
import { createFakeServices } from "@test/fakes/fake-services";
import { createVirtualClock } from "@test/fakes/virtual-clock";
import { interruptNetwork } from "@test/support/sync-devices";

import { startSyncClient } from "./sync-client";

const CODE = "K7M4QX";
const LISTENER_NAMES = ["onLive", "onReconnecting", "onState", "onMemberCount", "onStateRefused", "onFailure", "onEnd"];

let clock;
let server;
let serverClockOffsetMs;

beforeEach(() => {
  clock = createVirtualClock();
  serverClockOffsetMs = 0;
  server = createFakeSyncServer({
    ...clock,
    getMonotonicTimeMs: () => clock.getMonotonicTimeMs() + serverClockOffsetMs,
  });
});

/** Every device has its timers suspended, as Android does while the screen is locked. */
function startDevice(role, request, link = server.createLink()) {
  const services = createFakeServices({ referenceClock: clock, clock: { offsetMs: 70_000 } });
  const listeners = Object.fromEntries(LISTENER_NAMES.map((name) => [name, jest.fn()]));
  services.clock.suspendTimers();
  services.socketFactory.connectTo(link);
  const subscribeToTick = (listener) => clock.startInterval(listener, 100);
  const client = startSyncClient({ services, subscribeToTick, isClickPlaying: () => false, role, request, listeners });
  return { services, link, client, ...listeners };
}

async function startSession() {
  const leader = startDevice("leader", { type: "host" });
  await clock.advanceTime(1000);
  const member = startDevice("member", { type: "join", code: CODE });
  await clock.advanceTime(15_000);
  return { leader, member };
}

function getClockOffsetMs({ client, services }) {
  return client.getClockOffsetMs(services.clock.getMonotonicTimeMs());
}

function createState(bpm, delayMs) {
  const startAt = clock.getMonotonicTimeMs() + delayMs;
  return toStateMessage({ ...DEFAULT_METRONOME_SETTINGS, bpm, running: true, startAt });
}

describe("connecting", () => {
  test("a host goes live with its code and token", async () => {
    const { leader } = await startSession();

    expect(leader.onLive.mock.calls).toEqual([[{ code: CODE, token: expect.any(String) }]]);
  });

  test("the leader learns that the server refused a state", async () => {
    const { leader } = await startSession();

    leader.client.sendState(createState(601, 600));
    await clock.advanceTime(100);

    expect(leader.onStateRefused).toHaveBeenCalled();
  });

  test("a joiner gets the state in effect only once the clock offset is known", async () => {
    const { leader } = await startSession();
    leader.client.sendState(createState(100, 0));
    const joiner = startDevice("member", { type: "join", code: CODE });
    joiner.onState.mockImplementation(() => joiner.client.getClockOffsetMs(0));

    await clock.advanceTime(1000);

    expect(joiner.onState.mock.results.map(({ value }) => value)).toEqual([-70_000]);
  });

  test("too many tries fail with rate-limited", async () => {
    server.setRateLimited(true);
    const member = startDevice("member", { type: "join", code: CODE });

    await clock.advanceTime(100);

    expect(member.onFailure.mock.calls).toEqual([["rate-limited"]]);
  });

  test("a server that never answers is unreachable after 8 s", async () => {
    const link = server.createLink();
    link.blackhole();
    const leader = startDevice("leader", { type: "host" }, link);

    await clock.advanceTime(7900);
    expect(leader.onFailure).not.toHaveBeenCalled();
    await clock.advanceTime(100);
    expect(leader.onFailure.mock.calls).toEqual([["unreachable"]]);
  });
});

describe("the clock offset", () => {
  test("is corrected within 2 s after the local clock has stood still", async () => {
    const { member } = await startSession();

    serverClockOffsetMs = 5000;
    await clock.advanceTime(2000);

    expect(getClockOffsetMs(member)).toBeCloseTo(-65_000);
  });

  test("is measured anew after a return to the foreground", async () => {
    const { member } = await startSession();

    // Smaller than a round trip, so no single ping reveals it.
    serverClockOffsetMs = 8;
    member.services.appLifecycle.setInForeground(true);
    await clock.advanceTime(12_000);

    expect(getClockOffsetMs(member)).toBeCloseTo(-69_992);
  });

  test("is measured anew after a reconnect", async () => {
    const { member } = await startSession();

    serverClockOffsetMs = 8;
    member.link.closeSockets();
    await clock.advanceTime(12_000);

    expect(getClockOffsetMs(member)).toBeCloseTo(-69_992);
  });
});

describe("drops", () => {
  test("10 s without a frame is a drop", async () => {
    const { member } = await startSession();
    member.link.blackhole();

    await clock.advanceTime(member.services.socketFactory.lastFrameTimeMs + 9900 - clock.getMonotonicTimeMs());
    expect(member.onReconnecting).not.toHaveBeenCalled();
    await clock.advanceTime(200);
    expect(member.onReconnecting).toHaveBeenCalled();
  });

  test("retries back off while the server refuses connections", async () => {
    const { member } = await startSession();
    member.link.refuseConnections();
    member.link.closeSockets();

    await clock.advanceTime(20_000);

    expect(member.services.socketFactory.openedSocketCount).toBeGreaterThan(6);
    expect(member.services.socketFactory.openedSocketCount).toBeLessThan(14);
  });

  test("a network that returns is tried at once", async () => {
    const { member } = await startSession();
    member.link.blackhole();
    member.services.network.setOnline(false);
    await clock.advanceTime(12_000);

    member.link.restore();
    member.services.network.setOnline(true);
    await clock.advanceTime(700);

    expect(member.onLive).toHaveBeenCalledTimes(2);
  });

  test("a state sent into a half-open socket reaches the members after the resume", async () => {
    const { leader, member } = await startSession();
    leader.link.blackhole();
    leader.client.sendState(createState(140, 600));

    await interruptNetwork(clock, leader, 5000);
    await clock.advanceTime(5000);

    expect(member.onState).toHaveBeenLastCalledWith(expect.objectContaining({ bpm: 140 }));
  });

  test("a resuming leader ignores the older states that the server replays", async () => {
    const { leader } = await startSession();
    leader.client.sendState(createState(100, 600));
    await clock.advanceTime(1000);

    await interruptNetwork(clock, leader, 12_000);

    expect(leader.onState).not.toHaveBeenCalled();
  });

  test("a rejected token ends the session", async () => {
    await startSession();
    const leader = startDevice("leader", { type: "resume", code: CODE, token: "revoked" });

    await clock.advanceTime(100);

    expect(leader.onEnd.mock.calls).toEqual([["token-rejected"]]);
  });
});

describe("ending", () => {
  test("a member who leaves is no longer counted", async () => {
    const { leader, member } = await startSession();

    member.client.quitSession();
    await clock.advanceTime(500);

    expect(leader.onMemberCount.mock.calls).toEqual([[1], [0]]);
  });

  test("a server that shuts down gives its reason", async () => {
    const { member } = await startSession();

    server.shutDown();
    await clock.advanceTime(100);

    expect(member.onEnd.mock.calls).toEqual([["server-shutdown"]]);
  });

  test("a session that is 12 hours old expires", async () => {
    const leader = startDevice("leader", { type: "host" });
    await clock.advanceTime(2050);

    // The burst of pings renews the socket before the server's next sweep, so the step does not count as a drop.
    serverClockOffsetMs = TOKEN_LIFETIME_MS;
    await clock.advanceTime(1000);

    expect(leader.onEnd.mock.calls).toEqual([["expired"]]);
  });

  test("a member who wakes 12 hours later has its token rejected", async () => {
    const { member } = await startSession();

    serverClockOffsetMs = TOKEN_LIFETIME_MS;
    await clock.advanceTime(1000);

    expect(member.onEnd.mock.calls).toEqual([["token-rejected"]]);
  });

  test("no socket is opened after the client has quit", async () => {
    const { member } = await startSession();
    member.link.closeSockets();
    await clock.advanceTime(10);

    member.client.quitSession();
    await clock.advanceTime(10_000);

    expect(member.services.socketFactory.openedSocketCount).toBe(1);
  });
});
