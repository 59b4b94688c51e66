import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { RowGroup } from "@/components/RowGroup";
import { formatMeter, getSubdivisionName } from "@/core/metronome/labels";
import { AudioDelayRow } from "@/features/metronome/AudioDelayRow";
import { FollowerBanner } from "@/features/metronome/FollowerBanner";
import { SummaryBar } from "@/features/metronome/SummaryBar";
import { VolumeRow } from "@/features/metronome/VolumeRow";
import { useMetronomeStore, useSyncStore } from "@/stores/store-hooks";

import { BluetoothOffer } from "./BluetoothOffer";
import { Callout } from "./Callout";
import { FollowerBeat } from "./FollowerBeat";
import { useIsSmallPhone } from "./layout-hooks";
import { MuteButton } from "./MuteButton";
import { PanelLayout } from "./PanelLayout";
import { RECONNECTING_MESSAGES } from "./sync-messages";
import { useIsBluetoothDelayUnset } from "./useIsBluetoothDelayUnset";

export function MemberView(): ReactElement {
  const isReconnecting = useSyncStore((state) => state.status === "reconnecting");
  const quitSession = useSyncStore((state) => state.quitSession);
  const isOfferShown = useIsBluetoothDelayUnset();
  const isSmallPhone = useIsSmallPhone();
  // On a small phone, the banner takes a second line while reconnecting.
  const hasDelayRow = !isOfferShown && !(isSmallPhone && isReconnecting);

  return (
    <PanelLayout
      main={
        <>
          <FollowerBanner />
          <FollowerBeat />
        </>
      }
      details={
        <>
          {isOfferShown && <BluetoothOffer />}
          {!isSmallPhone && <SessionSummary />}
          <RowGroup>
            <VolumeRow leading={<MuteButton />} />
            {hasDelayRow && <AudioDelayRow />}
          </RowGroup>
        </>
      }
      actions={<Button label="Leave session" variant="destructive" style={styles.leaveButton} onPress={quitSession} />}
    />
  );
}

function SessionSummary(): ReactElement {
  const isReconnecting = useSyncStore((state) => state.status === "reconnecting");
  const memberCount = useSyncStore((state) => state.memberCount);
  const activeSettings = useMetronomeStore((state) => state.activeSettings);
  if (isReconnecting) return <Callout status="warning" message={RECONNECTING_MESSAGES.member} />;
  return (
    <SummaryBar
      items={[
        { label: "Time", value: formatMeter(activeSettings) },
        { label: "Subdivision", value: getSubdivisionName(activeSettings) },
        { label: "Members", value: String(memberCount) },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  leaveButton: { flex: 1 },
});
