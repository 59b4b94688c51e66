import type { KeyEvents } from "@/services/reader/key-events";

export function createNativeKeyEvents(): KeyEvents {
  return {};
}
