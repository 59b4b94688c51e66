import Volume2 from "lucide-react-native/icons/volume-2";
import VolumeX from "lucide-react-native/icons/volume-x";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { IconButton } from "@/components/IconButton";
import { useMetronomeStore } from "@/stores/store-hooks";
import { SPACING } from "@/theme/metrics";

export function MuteButton(): ReactElement {
  const isMuted = useMetronomeStore((state) => state.isMuted);
  const setMuted = useMetronomeStore((state) => state.setMuted);
  return (
    <IconButton
      icon={isMuted ? VolumeX : Volume2}
      label="Mute"
      role="switch"
      aria-checked={isMuted}
      color={isMuted ? "warning" : "foregroundMedium"}
      style={styles.button}
      onPress={() => setMuted(!isMuted)}
    />
  );
}

const styles = StyleSheet.create({
  // Aligns the glyph, not the touch target, with the icons of other rows.
  button: { marginHorizontal: -SPACING.sm },
});
