import { router } from "expo-router";
import Unlink from "lucide-react-native/icons/unlink";
import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { StackScreen } from "@/components/StackScreen";

export function NotFoundScreen(): ReactElement {
  return (
    <StackScreen title="Attacca">
      <EmptyState
        icon={Unlink}
        title="This link leads nowhere"
        description="It may be incomplete. If it was an invitation, ask the leader for the join code."
      >
        <Button label="Open metronome" variant="primary" onPress={() => router.dismissTo("/")} />
      </EmptyState>
    </StackScreen>
  );
}
