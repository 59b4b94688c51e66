import { router } from "expo-router";
import Bluetooth from "lucide-react-native/icons/bluetooth";
import type { ReactElement } from "react";

import { Row } from "@/components/Row";
import { DEFAULT_SETTINGS } from "@/core/settings/settings";
import { useMetronomeStore, useSettingsStore } from "@/stores/store-hooks";
import { RADII } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme-context";

/** Offers the audio delay screen on Bluetooth, while its delay is still the default guess. */
export function BluetoothOffer(): ReactElement | null {
  const styles = useStyles();
  const isOnBluetooth = useMetronomeStore((state) => state.outputRoute === "bluetooth");
  const latencyMs = useSettingsStore((state) => state.settings.outputLatencyMs.bluetooth);
  if (!isOnBluetooth || latencyMs !== DEFAULT_SETTINGS.outputLatencyMs.bluetooth) return null;
  return (
    <Row
      icon={Bluetooth}
      title="Line up your Bluetooth click"
      description="Every headset adds its own delay."
      style={styles.offer}
      onPress={() => router.navigate("/audio-delay")}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  offer: { borderRadius: RADII.card, backgroundColor: colors.warningBackground },
}));
