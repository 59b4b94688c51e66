import { getRetryDelayMs } from "./retry-delay";

test("the delay doubles with each failure, up to 4 s", () => {
  const delaysMs = [1, 2, 3, 4, 5, 2000].map((failureCount) => getRetryDelayMs(failureCount, 0));

  expect(delaysMs).toEqual([500, 1000, 2000, 4000, 4000, 4000]);
});

test("jitter shortens the delay by up to a half", () => {
  expect([0, 0.5, 1].map((randomFraction) => getRetryDelayMs(4, randomFraction))).toEqual([4000, 3000, 2000]);
});
