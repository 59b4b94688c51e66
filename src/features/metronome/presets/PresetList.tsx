import Ellipsis from "lucide-react-native/icons/ellipsis";
import ListMusic from "lucide-react-native/icons/list-music";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { IconButton } from "@/components/IconButton";
import { OptionRow } from "@/components/OptionRow";
import { RowGroup } from "@/components/RowGroup";
import { formatPresetDetails } from "@/core/metronome/labels";
import type { MetronomePreset } from "@/core/metronome/preset";
import { usePresetStore, useStores } from "@/stores/store-hooks";
import { SPACING } from "@/theme/metrics";

import { useLoadedPreset } from "./useLoadedPreset";

interface PresetListProps {
  /** Called after a press has loaded a preset. */
  onLoad?(): void;
  /** Adds an options button to each row. */
  onPressOptions?(preset: MetronomePreset): void;
}

export function PresetList({ onLoad, onPressOptions }: PresetListProps): ReactElement {
  const { applyPreset, loadPresets } = useStores().presets.getState();
  const presets = usePresetStore((state) => state.presets);
  const hasFailed = usePresetStore((state) => state.loadStatus === "failed");
  const { preset: loadedPreset, isModified } = useLoadedPreset();

  function selectPreset(id: string): void {
    applyPreset(id);
    onLoad?.();
  }

  if (presets.length === 0 && hasFailed) {
    return (
      <EmptyState
        icon={TriangleAlert}
        isError
        title="Your presets couldn't be read"
        description="Nothing has been deleted."
      >
        <Button label="Try again" onPress={loadPresets} />
      </EmptyState>
    );
  }
  if (presets.length === 0) {
    return (
      <EmptyState
        icon={ListMusic}
        title="No presets yet"
        description="Save a tempo, time signature and practice plan, and bring them back with one tap."
      />
    );
  }
  return (
    <RowGroup>
      {presets.map((preset) => {
        const isLoaded = preset === loadedPreset;
        return (
          <View key={preset.id} style={styles.row}>
            <OptionRow
              title={preset.name}
              description={formatPresetDetails(preset)}
              value={isLoaded && isModified ? "Edited" : undefined}
              isSelected={isLoaded}
              style={styles.option}
              onPress={() => selectPreset(preset.id)}
            />
            {onPressOptions && (
              <IconButton
                icon={Ellipsis}
                label={`Options for ${preset.name}`}
                style={styles.optionsButton}
                onPress={() => onPressOptions(preset)}
              />
            )}
          </View>
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  option: { flex: 1 },
  optionsButton: { marginLeft: -SPACING.sm, marginRight: SPACING.xxs },
});
