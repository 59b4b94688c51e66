import type { ReactElement } from "react";

import { EmptyState } from "@/components/EmptyState";
import { TabScreen } from "@/components/TabScreen";
import { useSyncStore } from "@/stores/store-hooks";
import { isInSession } from "@/stores/sync-store";

import { EndedView } from "./EndedView";
import { LeaderView } from "./LeaderView";
import { MemberView } from "./MemberView";
import { StartView } from "./StartView";
import { OFFLINE_MESSAGE } from "./sync-messages";
import { useIsOnline } from "./useIsOnline";

export function SyncScreen(): ReactElement {
  return (
    <TabScreen title="Sync">
      <SyncContent />
    </TabScreen>
  );
}

function SyncContent(): ReactElement {
  const hasSession = useSyncStore(isInSession);
  const role = useSyncStore((state) => state.role);
  const code = useSyncStore((state) => state.code);
  const endReason = useSyncStore((state) => state.endReason);
  const isOnline = useIsOnline();

  if (hasSession && code !== null) return role === "leader" ? <LeaderView code={code} /> : <MemberView />;
  if (!isOnline) return <EmptyState {...OFFLINE_MESSAGE} />;
  if (endReason !== null) return <EndedView endReason={endReason} />;
  return <StartView />;
}
