import { router } from "expo-router";
import Users from "lucide-react-native/icons/users";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { ConfirmDialog } from "@/components/ConfirmDialog";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { Text } from "@/components/Text";
import { formatCount } from "@/core/shared/format-count";
import { AudioDelayRow } from "@/features/metronome/AudioDelayRow";
import { SyncStatusPill } from "@/features/metronome/SyncStatusPill";
import { useSyncStore } from "@/stores/store-hooks";
import { SPACING } from "@/theme/metrics";

import { Callout } from "./Callout";
import { ClickOnlyNote } from "./ClickOnlyNote";
import { JoinCodeCard } from "./JoinCodeCard";
import { useIsSmallPhone } from "./layout-hooks";
import { PanelLayout } from "./PanelLayout";
import { RECONNECTING_MESSAGES } from "./sync-messages";

export function LeaderView({ code }: { code: string }): ReactElement {
  const isReconnecting = useSyncStore((state) => state.status === "reconnecting");
  const memberCount = useSyncStore((state) => state.memberCount);
  const quitSession = useSyncStore((state) => state.quitSession);
  const [isConfirmingEnd, setConfirmingEnd] = useState(false);
  const isSmallPhone = useIsSmallPhone();

  return (
    <>
      <PanelLayout
        main={
          <>
            <View style={styles.statusLine}>
              <SyncStatusPill />
              <Text variant="caption" color="foregroundMedium">
                {isSmallPhone && !isReconnecting
                  ? `You lead ${formatCount(memberCount, "member")}`
                  : "You are the leader"}
              </Text>
            </View>
            <JoinCodeCard code={code} />
          </>
        }
        details={
          isReconnecting ? (
            <Callout status="warning" message={RECONNECTING_MESSAGES.leader} />
          ) : (
            <>
              <RowGroup>
                {!isSmallPhone && <Row icon={Users} title="Members" value={String(memberCount)} />}
                <AudioDelayRow />
              </RowGroup>
              <ClickOnlyNote />
            </>
          )
        }
        actions={
          <>
            <Button label="End" variant="destructive" style={styles.endButton} onPress={() => setConfirmingEnd(true)} />
            <Button
              label="Open metronome"
              variant="primary"
              style={styles.openButton}
              onPress={() => router.navigate("/")}
            />
          </>
        }
      />
      <ConfirmDialog
        isOpen={isConfirmingEnd}
        title="End the session?"
        message={
          isReconnecting
            ? "Your click stops. You're not connected, so the members will have to stop their own."
            : "The click stops for everyone, and the code no longer works."
        }
        confirmLabel="End session"
        onConfirm={quitSession}
        onCancel={() => setConfirmingEnd(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  statusLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.xs,
  },
  endButton: { flexGrow: 1 },
  openButton: { flexGrow: 2, flexShrink: 1 },
});
