import LogIn from "lucide-react-native/icons/log-in";
import Radio from "lucide-react-native/icons/radio";
import { type ReactElement, useState } from "react";

import { Button } from "@/components/Button";
import { useIsCompact } from "@/features/metronome/useIsCompact";
import { useSyncStore } from "@/stores/store-hooks";

import { Callout } from "./Callout";
import { EnsembleIllustration } from "./EnsembleIllustration";
import { JoinSheet } from "./JoinSheet";
import { useHasLargeText } from "./layout-hooks";
import { PromptLayout } from "./PromptLayout";
import { FAILURE_MESSAGES } from "./sync-messages";

export function StartView(): ReactElement {
  const isConnecting = useSyncStore((state) => state.status === "connecting");
  const role = useSyncStore((state) => state.role);
  const failure = useSyncStore((state) => state.failure);
  const hostSession = useSyncStore((state) => state.hostSession);
  const quitSession = useSyncStore((state) => state.quitSession);
  const isCompact = useIsCompact();
  const hasIllustration = !useHasLargeText() && (failure === null || !isCompact);
  const [isSheetOpen, setSheetOpen] = useState(false);

  function openSheet(): void {
    quitSession();
    setSheetOpen(true);
  }

  function closeSheet(): void {
    quitSession();
    setSheetOpen(false);
  }

  return (
    <PromptLayout
      figure={hasIllustration && <EnsembleIllustration />}
      title="One click for the whole ensemble"
      description="The leader hosts and sets the tempo. Everyone else joins with a code and hears the same beat."
    >
      {failure !== null && !isSheetOpen && <Callout status="error" message={FAILURE_MESSAGES[failure]} />}
      {isConnecting && !isSheetOpen ? (
        <>
          <Button label={role === "leader" ? "Starting…" : "Joining…"} variant="primary" isBusy />
          <Button label="Cancel" onPress={quitSession} />
        </>
      ) : (
        <>
          <Button label="Host session" variant="primary" icon={Radio} onPress={hostSession} />
          <Button label="Join session" icon={LogIn} onPress={openSheet} />
        </>
      )}
      <JoinSheet isOpen={isSheetOpen} onClose={closeSheet} />
    </PromptLayout>
  );
}
