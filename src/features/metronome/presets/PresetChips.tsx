import BookmarkPlus from "lucide-react-native/icons/bookmark-plus";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ListMusic from "lucide-react-native/icons/list-music";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Chip } from "@/components/Chip";
import { IconButton } from "@/components/IconButton";
import { Text } from "@/components/Text";
import { SPACING } from "@/theme/metrics";
import { useWindowLayout } from "@/theme/useWindowLayout";

import { useLoadedPreset } from "./useLoadedPreset";
import type { SheetName } from "../sheets/sheet-selection";

/** Above this text size, Save is an icon, which leaves the row to the preset's name. */
const SAVE_LABEL_MAX_FONT_SCALE = 1.2;

export function PresetChips({ onOpenSheet }: { onOpenSheet(name: SheetName): void }): ReactElement {
  const { preset, isModified } = useLoadedPreset();
  const hasSaveLabel = useWindowLayout().fontScale <= SAVE_LABEL_MAX_FONT_SCALE;
  const saveProps = {
    icon: BookmarkPlus,
    label: "Save preset",
    onPress: () => onOpenSheet(isModified ? "preset-changes" : "new-preset"),
  };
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
      {hasSaveLabel ? <Chip {...saveProps} /> : <IconButton {...saveProps} backgroundColor="backgroundControl" />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  presetChip: { flexShrink: 1 },
  modifiedMark: { flexGrow: 1, flexShrink: 0 },
});
