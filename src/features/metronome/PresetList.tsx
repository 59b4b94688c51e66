import Check from "lucide-react-native/icons/check";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import ListMusic from "lucide-react-native/icons/list-music";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { Icon } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { formatPresetDetails } from "@/core/metronome/labels";
import type { MetronomePreset } from "@/core/metronome/preset";
import { useMetronomeStore, usePresetStore, useStores } from "@/stores/store-hooks";
import { SPACING } from "@/theme/metrics";

import { PresetActions } from "./PresetActions";
import { useLoadedPreset } from "./useLoadedPreset";

/** Pressing a preset loads it and calls `onLoad`. */
export function PresetList({ onLoad }: { onLoad?(): void }): ReactElement {
  const { applyPreset, loadPresets } = useStores().presets.getState();
  const presets = usePresetStore((state) => state.presets);
  const hasFailed = usePresetStore((state) => state.loadStatus === "failed");
  const isLocked = useMetronomeStore((state) => state.isLocked);
  const { preset: loadedPreset, isModified } = useLoadedPreset();
  const [managedPreset, setManagedPreset] = useState<MetronomePreset | null>(null);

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
    <>
      <RowGroup>
        {presets.map((preset) => {
          const isLoaded = preset === loadedPreset;
          return (
            <View key={preset.id} style={styles.row}>
              <Row
                role="radio"
                aria-checked={isLoaded}
                title={preset.name}
                description={formatPresetDetails(preset)}
                value={isLoaded && isModified ? "Edited" : undefined}
                trailing={isLoaded ? <Icon icon={Check} color="primary" /> : null}
                disabled={isLocked}
                style={styles.option}
                onPress={() => selectPreset(preset.id)}
              />
              <IconButton
                icon={Ellipsis}
                label={`Options for ${preset.name}`}
                disabled={isLocked}
                onPress={() => setManagedPreset(preset)}
              />
            </View>
          );
        })}
      </RowGroup>
      <PresetActions preset={managedPreset} onClose={() => setManagedPreset(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingRight: SPACING.xxs },
  option: { flex: 1, paddingRight: 0 },
});
