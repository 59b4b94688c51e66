import type { KeyEvents } from "@/services/reader/key-events";

export function createPreviewKeyEvents(): KeyEvents {
  return {};
}
