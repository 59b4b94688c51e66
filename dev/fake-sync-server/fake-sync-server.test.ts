import { createVirtualClock } from "@test/fakes/virtual-clock";

import { createFakeSyncServer } from "./fake-sync-server";

async function openSocket(linkOptions) {
  const clock = createVirtualClock();
  const link = createFakeSyncServer(clock).createLink(linkOptions);
  const events = [];
  const socket = link.openSocket({
    onOpen() {},
    onMessage: (text) => events.push(JSON.parse(text)),
    onClose: () => events.push("closed"),
  });
  await clock.advanceTime(100);
  return { clock, link, events, sendPing: (id) => socket.send(JSON.stringify({ type: "ping", id })) };
}

test("a slow frame holds back the one behind it", async () => {
  const delaysMs = [0, 50, 5];
  const { clock, events, sendPing } = await openSocket({ getUplinkDelayMs: () => delaysMs.shift() });
  sendPing(1);
  sendPing(2);
  await clock.advanceTime(100);

  expect(events).toMatchObject([
    { id: 1, serverTime: 150 },
    { id: 2, serverTime: 150 },
  ]);
});

test("a reset loses the frames in flight and tells the client", async () => {
  const { clock, link, events, sendPing } = await openSocket();
  sendPing(1);
  link.closeSockets();
  await clock.advanceTime(100);

  expect(events).toEqual(["closed"]);
});

test("a half-open socket reports nothing, even after the link is restored", async () => {
  const { clock, link, events, sendPing } = await openSocket();
  link.blackhole();
  link.restore();
  sendPing(1);
  await clock.advanceTime(60_000);

  expect(events).toEqual([]);
});
