import Volume2 from "lucide-react-native/icons/volume-2";
import VolumeX from "lucide-react-native/icons/volume-x";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/Icon";
import { Slider } from "@/components/Slider";
import { useSettingsStore } from "@/stores/store-hooks";
import { SPACING } from "@/theme/metrics";

/** `leading` replaces the icon, for a screen that has a Mute button there. */
export function VolumeRow({ leading }: { leading?: ReactNode }): ReactElement {
  const volume = useSettingsStore((state) => state.settings.volume);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  return (
    <View style={styles.row}>
      {leading ?? <Icon icon={volume === 0 ? VolumeX : Volume2} />}
      <Slider
        label="Volume"
        value={Math.round(volume * 100)}
        minimum={0}
        maximum={100}
        step={5}
        style={styles.slider}
        onChange={(percent) => updateSettings({ volume: percent / 100 })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xxs,
  },
  slider: { flex: 1 },
});
