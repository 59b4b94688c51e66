import Pencil from "lucide-react-native/icons/pencil";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useState } from "react";

import { ConfirmDialog } from "@/components/ConfirmDialog";
import { NameSheet } from "@/components/NameSheet";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { Sheet } from "@/components/Sheet";
import { formatPresetDetails } from "@/core/metronome/labels";
import { createPresetNameSchema, type MetronomePreset } from "@/core/metronome/preset";
import { useMetronomeStore, usePresetStore, useStores } from "@/stores/store-hooks";

interface PresetActionsProps {
  /** `null` closes the menu. */
  preset: MetronomePreset | null;
  onClose(): void;
}

/** The menu that updates, renames or deletes one preset. After a failed write it stays open. */
export function PresetActions({ preset, onClose }: PresetActionsProps): ReactElement {
  const { updatePreset, renamePreset, deletePreset } = useStores().presets.getState();
  const presets = usePresetStore((state) => state.presets);
  const currentDetails = useMetronomeStore((state) => formatPresetDetails(state.settings));
  const [step, setStep] = useState<"menu" | "rename" | "delete">("menu");

  function closeActions(): void {
    setStep("menu");
    onClose();
  }

  async function runAction(action: (target: MetronomePreset) => Promise<boolean>): Promise<void> {
    if (preset !== null && (await action(preset))) closeActions();
  }

  return (
    <>
      <Sheet isOpen={preset !== null && step === "menu"} title={preset?.name ?? ""} onClose={closeActions}>
        <RowGroup>
          <Row
            icon={RefreshCw}
            title="Update to current settings"
            description={currentDetails}
            trailing={null}
            onPress={() => runAction(updatePreset)}
          />
          <Row icon={Pencil} title="Rename" trailing={null} onPress={() => setStep("rename")} />
          <Row icon={Trash} title="Delete" isDestructive trailing={null} onPress={() => setStep("delete")} />
        </RowGroup>
      </Sheet>
      <NameSheet
        isOpen={step === "rename"}
        title="Rename preset"
        initialName={preset?.name}
        submitLabel="Save"
        schema={createPresetNameSchema(presets.filter(({ id }) => id !== preset?.id))}
        onSubmit={(name) => runAction((target) => renamePreset(target, name))}
        onClose={closeActions}
      />
      <ConfirmDialog
        isOpen={step === "delete"}
        title={`Delete “${preset?.name}”?`}
        message="Scores that are linked to it will open without a preset."
        confirmLabel="Delete"
        onConfirm={() => runAction(({ id }) => deletePreset(id))}
        onCancel={closeActions}
      />
    </>
  );
}
