import type { ReactElement } from "react";

import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { formatPracticePlan } from "@/core/metronome/labels";
import { useMetronomeStore } from "@/stores/store-hooks";

import { MetronomeSummary } from "../MetronomeSummary";
import type { SheetName } from "./sheet-selection";
import { useLoadedPreset } from "../presets/useLoadedPreset";

/** Reaches every setting of the metronome from the reader. */
export function MetronomeMenu({ onOpenSheet }: { onOpenSheet(name: SheetName): void }): ReactElement {
  const bpm = useMetronomeStore((state) => state.displayedBpm);
  const planText = useMetronomeStore((state) => formatPracticePlan(state.settings));
  const { preset } = useLoadedPreset();
  return (
    <>
      <MetronomeSummary onOpenSheet={onOpenSheet} />
      <RowGroup>
        <Row title="Tempo" value={`${bpm} BPM`} onPress={() => onOpenSheet("tempo")} />
        <Row title="Practice" value={planText || "Off"} onPress={() => onOpenSheet("practice")} />
        <Row title="Presets" value={preset?.name} onPress={() => onOpenSheet("presets")} />
      </RowGroup>
    </>
  );
}
