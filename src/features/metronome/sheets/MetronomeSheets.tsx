import { type ReactElement, type ReactNode, useEffect } from "react";

import { Sheet } from "@/components/Sheet";
import { useMetronomeStore } from "@/stores/store-hooks";

import { MeterEditor } from "./MeterEditor";
import { MetronomeMenu } from "./MetronomeMenu";
import { PracticeEditor } from "./PracticeEditor";
import type { SheetSelection } from "./sheet-selection";
import { PresetSheets } from "../presets/PresetSheets";
import { SoundSheet } from "../SoundSheet";
import { SubdivisionOptions } from "./SubdivisionOptions";
import { TempoForm } from "../tempo/TempoForm";

interface MetronomeSheetsProps extends SheetSelection {
  menuFooter?: ReactNode;
}

/** Every sheet that edits the metronome. Edits apply at once, so that they can be heard. */
export function MetronomeSheets({ sheetName, menuFooter, onChangeSheet }: MetronomeSheetsProps): ReactElement {
  const soundId = useMetronomeStore((state) => state.settings.soundId);
  const isLocked = useMetronomeStore((state) => state.isLocked);
  const updateSettings = useMetronomeStore((state) => state.updateSettings);
  const closeSheet = (): void => onChangeSheet(null);

  useEffect(() => {
    // A name that is being typed can still be saved while the controls are locked.
    if (isLocked && sheetName !== "new-preset") onChangeSheet(null);
  }, [isLocked, sheetName, onChangeSheet]);

  return (
    <>
      <Sheet isOpen={sheetName === "menu"} title="Metronome" onClose={closeSheet}>
        <MetronomeMenu onOpenSheet={onChangeSheet} />
        {menuFooter}
      </Sheet>
      <Sheet isOpen={sheetName === "tempo"} title="Tempo" onClose={closeSheet}>
        <TempoForm onDone={closeSheet} />
      </Sheet>
      <Sheet isOpen={sheetName === "meter"} title="Time signature" onClose={closeSheet}>
        <MeterEditor />
      </Sheet>
      <Sheet isOpen={sheetName === "subdivision"} title="Subdivision" onClose={closeSheet}>
        <SubdivisionOptions onDone={closeSheet} />
      </Sheet>
      <Sheet isOpen={sheetName === "practice"} title="Practice" onClose={closeSheet}>
        <PracticeEditor />
      </Sheet>
      <SoundSheet
        isOpen={sheetName === "sound"}
        selectedId={soundId}
        onSelect={(selectedId) => updateSettings({ soundId: selectedId })}
        onClose={closeSheet}
      />
      <PresetSheets sheetName={sheetName} onChangeSheet={onChangeSheet} />
    </>
  );
}
