import { createReconnectSchedule } from "./reconnect-schedule";

const DEADLINE_MS = 30_000;

/** Returns when attempts start, up to `endTimeMs`, if the connection drops at 0 and each attempt fails at once. */
function listAttemptTimesMs(randomFraction, endTimeMs) {
  const schedule = createReconnectSchedule();
  const timesMs = [];
  schedule.recordFailure(0, randomFraction);
  for (let timeMs = 0; timeMs <= endTimeMs; timeMs += 25) {
    if (!schedule.isAttemptDue(timeMs, DEADLINE_MS)) continue;
    timesMs.push(timeMs);
    schedule.recordAttempt(timeMs);
    schedule.recordFailure(timeMs, randomFraction);
  }
  return timesMs;
}

function createScheduleWithHangingAttempt() {
  const schedule = createReconnectSchedule();
  schedule.recordFailure(0, 0);
  schedule.recordAttempt(500);
  return schedule;
}

test("the delay doubles with each failure, up to 4 s", () => {
  expect(listAttemptTimesMs(0, 12_000)).toEqual([500, 1500, 3500, 7500, 11_500]);
});

test("jitter shortens each delay by up to a half", () => {
  expect(listAttemptTimesMs(1, 4000)).toEqual([250, 750, 1750, 3750]);
});

test("one final attempt starts 0.9 s before the deadline", () => {
  expect(listAttemptTimesMs(0, DEADLINE_MS).slice(-2)).toEqual([27_500, 29_100]);
});

test("a network that comes back replaces a hanging attempt", () => {
  const schedule = createScheduleWithHangingAttempt();

  schedule.recordNetworkState(false);
  schedule.recordNetworkState(true);

  expect(schedule.isAttemptDue(600, DEADLINE_MS)).toBe(true);
});

test("a repeated online state leaves an attempt alone", () => {
  const schedule = createScheduleWithHangingAttempt();

  schedule.recordNetworkState(true);

  expect(schedule.isAttemptDue(600, DEADLINE_MS)).toBe(false);
});

test("no attempt is due after a success", () => {
  const schedule = createScheduleWithHangingAttempt();

  schedule.recordSuccess();

  expect(schedule.isAttemptDue(DEADLINE_MS, DEADLINE_MS)).toBe(false);
});
