import BookmarkPlus from "lucide-react-native/icons/bookmark-plus";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Undo2 from "lucide-react-native/icons/undo-2";
import { type ReactElement, useState } from "react";

import { Button } from "@/components/Button";
import { NameSheet } from "@/components/NameSheet";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { Sheet } from "@/components/Sheet";
import { createPresetNameSchema, type MetronomePreset } from "@/core/metronome/preset";
import { usePresetStore, useStores } from "@/stores/store-hooks";

import { PresetActions } from "./PresetActions";
import { PresetList } from "./PresetList";
import { useLoadedPreset } from "./useLoadedPreset";
import type { SheetSelection } from "../sheets/sheet-selection";

/** The list of presets, and the two sheets that save the current settings. */
export function PresetSheets({ sheetName, onChangeSheet }: SheetSelection): ReactElement {
  const { applyPreset, createPreset, updatePreset } = useStores().presets.getState();
  const presets = usePresetStore((state) => state.presets);
  const { preset, isModified } = useLoadedPreset();
  const [managedPreset, setManagedPreset] = useState<MetronomePreset | null>(null);
  const closeSheet = (): void => onChangeSheet(null);

  async function closeWhenSaved(save: Promise<boolean>): Promise<void> {
    if (await save) closeSheet();
  }

  function revertChanges({ id }: MetronomePreset): void {
    applyPreset(id);
    closeSheet();
  }

  return (
    <>
      <Sheet isOpen={sheetName === "presets"} title="Presets" onClose={closeSheet}>
        <PresetList onLoad={closeSheet} onPressOptions={setManagedPreset} />
        <Button
          icon={BookmarkPlus}
          label="Save current settings"
          onPress={() => onChangeSheet(isModified ? "preset-changes" : "new-preset")}
        />
      </Sheet>
      <PresetActions preset={managedPreset} onClose={() => setManagedPreset(null)} />
      <Sheet isOpen={sheetName === "preset-changes"} title="Save preset" onClose={closeSheet}>
        {preset && (
          <RowGroup>
            <Row
              icon={RefreshCw}
              title={`Update “${preset.name}”`}
              trailing={null}
              onPress={() => closeWhenSaved(updatePreset(preset))}
            />
            <Row
              icon={BookmarkPlus}
              title="Save as a new preset"
              trailing={null}
              onPress={() => onChangeSheet("new-preset")}
            />
            <Row icon={Undo2} title="Undo my changes" trailing={null} onPress={() => revertChanges(preset)} />
          </RowGroup>
        )}
      </Sheet>
      <NameSheet
        isOpen={sheetName === "new-preset"}
        title="New preset"
        placeholder="Bach warm-up"
        submitLabel="Save"
        schema={createPresetNameSchema(presets)}
        onSubmit={(name) => closeWhenSaved(createPreset(name))}
        onClose={closeSheet}
      />
    </>
  );
}
