import type { ReactNode } from "react";

interface ReferencePitchSheetProps {
  isOpen: boolean;
  onClose(): void;
}

export function ReferencePitchSheet(props: ReferencePitchSheetProps): ReactNode {
  return null;
}
