import { createSharedClock } from "./shared-clock";

/** Adds `count` round trips of 100 ms, one after another, whose midpoints indicate `offsetMs`. */
function addRoundTrips(sharedClock, { startTimeMs, count, offsetMs }) {
  for (let sendTimeMs = startTimeMs; sendTimeMs < startTimeMs + count * 100; sendTimeMs += 100) {
    sharedClock.addRoundTrip({ sendTimeMs, serverTimeMs: sendTimeMs + 50 + offsetMs, receiveTimeMs: sendTimeMs + 100 });
  }
}

function createMeasuredClock(roundTripCount, { isClickPlaying = true } = {}) {
  let isMeasured = false;
  const sharedClock = createSharedClock(() => isMeasured && isClickPlaying);
  sharedClock.restartEstimate();
  addRoundTrips(sharedClock, { startTimeMs: 0, count: roundTripCount, offsetMs: 30 });
  isMeasured = true;
  return sharedClock;
}

test("a correction applies at once while the click is silent", () => {
  const sharedClock = createMeasuredClock(8, { isClickPlaying: false });

  sharedClock.addRoundTrip({ sendTimeMs: 998, serverTimeMs: 1009, receiveTimeMs: 1000 });

  expect(sharedClock.getOffsetMs(1000)).toBeCloseTo(10);
});

test("a correction of 20 ms is spread over 2 s while the click plays", () => {
  const sharedClock = createMeasuredClock(8);

  sharedClock.addRoundTrip({ sendTimeMs: 998, serverTimeMs: 1009, receiveTimeMs: 1000 });

  const offsetsMs = [1000, 2000, 3000, 4000].map((timeMs) => sharedClock.getOffsetMs(timeMs));
  expect(offsetsMs).toEqual([30, 20, 10, 10].map((offsetMs) => expect.closeTo(offsetMs)));
});

test("the offset jumps after the local clock has stood still", () => {
  const sharedClock = createMeasuredClock(100);

  addRoundTrips(sharedClock, { startTimeMs: 10_000, count: 1, offsetMs: 5030 });

  expect(sharedClock.getOffsetMs(10_100)).toBe(5030);
});

test("pings slow from 20 a second to one after 100 round trips", () => {
  expect([99, 100].map((count) => createMeasuredClock(count).getPingIntervalMs())).toEqual([50, 1000]);
});

test("a jump starts a new burst of pings", () => {
  const sharedClock = createMeasuredClock(100);

  addRoundTrips(sharedClock, { startTimeMs: 10_000, count: 1, offsetMs: 5030 });

  expect(sharedClock.getPingIntervalMs()).toBe(50);
});

test("a restart forgets the earlier round trips once its burst is complete", () => {
  const sharedClock = createMeasuredClock(100);

  sharedClock.restartEstimate();
  addRoundTrips(sharedClock, { startTimeMs: 10_000, count: 100, offsetMs: 40 });

  expect(sharedClock.getOffsetMs(25_000)).toBeCloseTo(40);
});
