import { router, useLocalSearchParams } from "expo-router";
import Unlink from "lucide-react-native/icons/unlink";
import { type ReactElement, useEffect } from "react";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { navigateBack } from "@/components/navigation";
import { StackScreen } from "@/components/StackScreen";
import { parseJoinCode } from "@/core/sync/join-code";
import { useSyncStore } from "@/stores/store-hooks";
import { isInSession } from "@/stores/sync-store";
import { useWindowLayout } from "@/theme/useWindowLayout";

import { Callout } from "./Callout";
import { JoinCodeText } from "./JoinCodeText";
import { PromptLayout } from "./PromptLayout";
import { FAILURE_MESSAGES, OFFLINE_MESSAGE, SWITCH_MESSAGES } from "./sync-messages";
import { useIsOnline } from "./useIsOnline";

function openSyncTab(): void {
  router.dismissTo("/sync");
}

/** Opened by attacca://join/CODE. Any app or page can open a link, so it asks before it joins. */
export function JoinLinkScreen(): ReactElement {
  const code = parseJoinCode(String(useLocalSearchParams().code));
  return (
    <StackScreen title="Join session">
      {code === null ? (
        <EmptyState
          icon={Unlink}
          isError
          title="This link has no join code"
          description="Ask your leader for the code, and type it on the Sync tab."
        >
          <Button label="Open Sync" variant="primary" onPress={openSyncTab} />
        </EmptyState>
      ) : (
        <JoinPrompt code={code} />
      )}
    </StackScreen>
  );
}

function JoinPrompt({ code }: { code: string }): ReactElement {
  const { width } = useWindowLayout();
  const isOnline = useIsOnline();
  const sync = useSyncStore((state) => state);
  const isThisSession = sync.code === code;
  const hasJoined = isThisSession && isInSession(sync);
  const isJoining = isThisSession && sync.status === "connecting";
  const failure = isThisSession ? sync.failure : null;
  const roleInOtherSession = !isThisSession && isInSession(sync) ? sync.role : null;

  useEffect(() => {
    if (hasJoined) openSyncTab();
  }, [hasJoined]);

  function declineLink(): void {
    if (isThisSession) sync.quitSession();
    navigateBack();
  }

  return (
    <PromptLayout
      figure={<JoinCodeText code={code} fontSize={Math.min(width * 0.16, 72)} />}
      title="Join this session?"
      description="Its leader will start, stop and set your metronome until you leave."
    >
      {!isOnline && <Callout status="warning" message={OFFLINE_MESSAGE} />}
      {isOnline && failure !== null && <Callout status="error" message={FAILURE_MESSAGES[failure]} />}
      {roleInOtherSession !== null && <Callout status="warning" message={SWITCH_MESSAGES[roleInOtherSession]} />}
      <Button
        label={isJoining ? "Joining…" : "Join"}
        variant="primary"
        isBusy={isJoining}
        disabled={!isOnline}
        onPress={() => sync.joinSession(code)}
      />
      <Button label="Not now" onPress={declineLink} />
    </PromptLayout>
  );
}
