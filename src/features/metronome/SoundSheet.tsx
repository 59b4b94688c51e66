import type { ReactElement } from "react";

import { OptionRow } from "@/components/OptionRow";
import { RowGroup } from "@/components/RowGroup";
import { Sheet } from "@/components/Sheet";
import { SOUND_IDS, SOUND_NAMES, type SoundId } from "@/core/metronome/click-sounds";
import { useMetronomeStore } from "@/stores/store-hooks";

const SOUND_DESCRIPTIONS: Record<SoundId, string> = {
  click: "Dry and unpitched",
  wood: "Warm, like a wood block",
  clave: "Bright and ringing",
  rim: "Sharp, like a side stick",
  cowbell: "Cuts through a band",
  beep: "Clean and electronic",
};

interface SoundSheetProps {
  isOpen: boolean;
  title?: string;
  selectedId: SoundId;
  onSelect(soundId: SoundId): void;
  onClose(): void;
}

/** Choosing a sound plays it, and leaves the sheet open for comparison. */
export function SoundSheet({ title = "Sound", selectedId, onSelect, ...sheetProps }: SoundSheetProps): ReactElement {
  const previewSound = useMetronomeStore((state) => state.previewSound);

  function selectSound(soundId: SoundId): void {
    onSelect(soundId);
    previewSound(soundId);
  }

  return (
    <Sheet {...sheetProps} title={title}>
      <RowGroup>
        {SOUND_IDS.map((soundId) => (
          <OptionRow
            key={soundId}
            title={SOUND_NAMES[soundId]}
            aria-label={SOUND_NAMES[soundId]}
            description={SOUND_DESCRIPTIONS[soundId]}
            isSelected={soundId === selectedId}
            onPress={() => selectSound(soundId)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
