import { createAddressLimit } from "./address-limit";

const ADDRESS = "192.0.2.1";

test("an address is exhausted until its window has passed", async () => {
  const limit = createAddressLimit(1, 0.05);
  const windowEnd = limit.recordAttempt(ADDRESS);
  await Promise.resolve();
  expect(limit.isExhausted(ADDRESS)).toBe(true);

  await windowEnd;

  expect(limit.isExhausted(ADDRESS)).toBe(false);
});
