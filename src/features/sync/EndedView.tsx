import { useFocusEffect } from "expo-router";
import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import type { SessionEndReason } from "@/services/sync/sync-client";
import { useNoticeStore, useSyncStore } from "@/stores/store-hooks";

import { END_MESSAGES } from "./sync-messages";

export function EndedView({ endReason }: { endReason: SessionEndReason }): ReactElement {
  const role = useSyncStore((state) => state.role);
  const code = useSyncStore((state) => state.code);
  const hostSession = useSyncStore((state) => state.hostSession);
  const joinSession = useSyncStore((state) => state.joinSession);
  const dismissOutcome = useSyncStore((state) => state.dismissOutcome);
  // After any other reason, the session itself is known to be over.
  const canRejoin = role === "member" && (endReason === "connection-lost" || endReason === "token-rejected");

  // The notice about the end is for a user on another screen.
  useFocusEffect(useNoticeStore((state) => state.dismissNotice));

  return (
    <EmptyState {...END_MESSAGES[endReason]}>
      {role === "leader" && <Button label="Host a new session" variant="primary" onPress={hostSession} />}
      {canRejoin && code !== null && <Button label="Join again" variant="primary" onPress={() => joinSession(code)} />}
      <Button label="Done" onPress={dismissOutcome} />
    </EmptyState>
  );
}
