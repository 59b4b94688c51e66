import type { ReactElement } from "react";

import { ConfirmDialog } from "@/components/ConfirmDialog";
import { useLibraryStore, useStores } from "@/stores/store-hooks";

interface DeleteScoresDialogProps {
  isOpen: boolean;
  scoreIds: readonly string[];
  /** Called as the deletion starts. */
  onConfirm(): void;
  onCancel(): void;
}

export function DeleteScoresDialog({ isOpen, scoreIds, onConfirm, onCancel }: DeleteScoresDialogProps): ReactElement {
  const { deleteScores } = useStores().library.getState();
  const firstTitle = useLibraryStore((state) => state.scores.get(scoreIds[0] ?? "")?.title);
  const isSingle = scoreIds.length === 1;
  return (
    <ConfirmDialog
      isOpen={isOpen}
      title={isSingle ? `Delete “${firstTitle}”?` : `Delete ${scoreIds.length} scores?`}
      message={`${isSingle ? "Its PDF" : "Their PDFs"} and markings will be removed from Attacca and from every set. This can't be undone.`}
      confirmLabel={isSingle ? "Delete score" : "Delete scores"}
      onConfirm={() => {
        void deleteScores(scoreIds);
        onConfirm();
      }}
      onCancel={onCancel}
    />
  );
}
