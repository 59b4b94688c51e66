import type { ReactElement } from "react";

import { StatusPill } from "@/components/StatusPill";
import { useSyncStore } from "@/stores/store-hooks";

/** Renders nothing outside a sync session. */
export function SyncStatusPill(): ReactElement | null {
  const status = useSyncStore((state) => state.status);
  if (status === "live") return <StatusPill status="success" label="Live" />;
  return status === "reconnecting" ? <StatusPill status="warning" label="Reconnecting" /> : null;
}
