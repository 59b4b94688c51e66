import BookmarkPlus from "lucide-react-native/icons/bookmark-plus";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ListMusic from "lucide-react-native/icons/list-music";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Chip } from "@/components/Chip";
import { Text } from "@/components/Text";
import { SPACING } from "@/theme/metrics";

import { useLoadedPreset } from "./useLoadedPreset";
import type { SheetName } from "../sheets/sheet-selection";

export function PresetChips({ onOpenSheet }: { onOpenSheet(name: SheetName): void }): ReactElement {
  const { preset, isModified } = useLoadedPreset();
  return (
    <View style={styles.row}>
      <Chip
        icon={ListMusic}
        trailingIcon={ChevronDown}
        label={preset?.name ?? "Presets"}
        aria-label={preset ? `Presets, ${preset.name} loaded` : "Presets"}
        style={styles.presetChip}
        onPress={() => onOpenSheet("presets")}
      />
      <Text variant="caption" color="foregroundLow" maxFontSizeMultiplier={1.2} style={styles.modifiedMark}>
        {isModified && "Edited"}
      </Text>
      <Chip
        icon={BookmarkPlus}
        label="Save preset"
        style={styles.saveChip}
        onPress={() => onOpenSheet(isModified ? "preset-changes" : "new-preset")}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  presetChip: { flexShrink: 1 },
  modifiedMark: { flexGrow: 1, flexShrink: 0 },
  saveChip: { maxWidth: "50%" },
});
