import { router } from "expo-router";
import Bluetooth from "lucide-react-native/icons/bluetooth";
import type { ReactElement } from "react";

import { Row } from "@/components/Row";
import { RADII } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme-context";

export function BluetoothOffer(): ReactElement {
  const styles = useStyles();
  return (
    <Row
      icon={Bluetooth}
      title="Set your audio delay"
      description="Bluetooth plays the click late."
      style={styles.offer}
      onPress={() => router.navigate("/audio-delay")}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  offer: { borderRadius: RADII.card, backgroundColor: colors.warningBackground },
}));
