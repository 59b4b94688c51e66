import type { KeyEvents } from "@/services/reader/key-events";

export type FakeKeyEvents = KeyEvents;

export function createFakeKeyEvents(): FakeKeyEvents {
  return {};
}
