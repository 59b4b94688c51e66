import type { ReactElement } from "react";

import { RowGroup } from "@/components/RowGroup";
import { SwitchRow } from "@/components/SwitchRow";
import { useLoadedPreset } from "@/features/metronome/presets/useLoadedPreset";
import { useLibraryStore } from "@/stores/store-hooks";

function getDescription({ preset, isModified }: ReturnType<typeof useLoadedPreset>): string {
  if (preset === undefined) return "Save these settings under Presets first";
  return isModified ? `${preset.name}, without your unsaved changes` : preset.name;
}

/** Links the metronome's loaded preset to the score, so that a practice set-up returns with it. */
export function LinkedPresetSwitch({ scoreId }: { scoreId: string }): ReactElement {
  const loadedPreset = useLoadedPreset();
  const presetId = loadedPreset.preset?.id ?? null;
  const linkedPresetId = useLibraryStore((state) => state.scores.get(scoreId)?.presetId);
  const linkPreset = useLibraryStore((state) => state.linkPreset);
  return (
    <RowGroup>
      <SwitchRow
        title="Load with this score"
        description={getDescription(loadedPreset)}
        disabled={presetId === null}
        isOn={presetId !== null && presetId === linkedPresetId}
        onChange={(isOn) => linkPreset(scoreId, isOn ? presetId : null)}
      />
    </RowGroup>
  );
}
