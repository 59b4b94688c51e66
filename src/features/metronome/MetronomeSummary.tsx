import type { ReactElement } from "react";

import { SOUND_NAMES } from "@/core/metronome/click-sounds";
import { formatMeter, getSubdivisionName } from "@/core/metronome/labels";
import { useMetronomeStore } from "@/stores/store-hooks";

import { selectShownSettings } from "./selectors";
import type { SheetName } from "./sheets/sheet-selection";
import { SummaryBar } from "./SummaryBar";

/** The meter, subdivision and sound, each of which opens its sheet unless the controls are locked. */
export function MetronomeSummary({ onOpenSheet }: { onOpenSheet(name: SheetName): void }): ReactElement {
  const settings = useMetronomeStore(selectShownSettings);
  const isLocked = useMetronomeStore((state) => state.isLocked);
  const items = [
    { label: "Time", value: formatMeter(settings), onPress: () => onOpenSheet("meter") },
    { label: "Subdivision", value: getSubdivisionName(settings), onPress: () => onOpenSheet("subdivision") },
    { label: "Sound", value: SOUND_NAMES[settings.soundId], onPress: () => onOpenSheet("sound") },
  ];
  return <SummaryBar items={isLocked ? items.map(({ label, value }) => ({ label, value })) : items} />;
}
