import type { ReactElement } from "react";

import { Sheet } from "@/components/Sheet";
import { useLibraryStore } from "@/stores/store-hooks";

import { ScoreForm } from "./ScoreForm";
import { FavouriteButton } from "../scores/FavouriteButton";

interface ScoreEditSheetProps {
  /** `null` closes the sheet. */
  scoreId: string | null;
  onClose(): void;
}

export function ScoreEditSheet({ scoreId, onClose }: ScoreEditSheetProps): ReactElement {
  const score = useLibraryStore((state) => state.scores.get(scoreId ?? ""));
  return (
    <Sheet
      isOpen={score !== undefined}
      title="Edit score"
      headerAction={score && <FavouriteButton score={score} />}
      onClose={onClose}
    >
      {score && <ScoreForm score={score} onFinish={onClose} />}
    </Sheet>
  );
}
