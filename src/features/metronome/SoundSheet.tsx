import type { ReactNode } from "react";

import type { SoundId } from "@/core/metronome/click-sounds";

interface SoundSheetProps {
  isOpen: boolean;
  title?: string;
  selectedId: SoundId;
  onSelect(soundId: SoundId): void;
  onClose(): void;
}

export function SoundSheet(_props: SoundSheetProps): ReactNode {
  return null;
}
