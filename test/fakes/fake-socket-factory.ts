import type { SocketFactory } from "@/services/sync/socket-factory";
import type { Clock } from "@/services/system/clock";

export type FakeSocketFactory = SocketFactory;

export function createFakeSocketFactory(referenceClock: Clock): FakeSocketFactory {
  return {};
}
