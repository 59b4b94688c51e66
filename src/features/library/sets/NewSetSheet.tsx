import type { ReactElement } from "react";

import { NameSheet } from "@/components/NameSheet";
import { setNameSchema } from "@/core/library/library-forms";
import { useStores } from "@/stores/store-hooks";

interface NewSetSheetProps {
  isOpen: boolean;
  /** The new set's first entries. */
  scoreIds?: readonly string[];
  /** Called after `onClose`. */
  onCreated(setId: string): void;
  onClose(): void;
}

export function NewSetSheet({ isOpen, scoreIds, onCreated, onClose }: NewSetSheetProps): ReactElement {
  const { createSet } = useStores().library.getState();

  async function submitName(name: string): Promise<void> {
    const setId = await createSet(name, scoreIds);
    if (setId === null) return;
    onClose();
    onCreated(setId);
  }

  return (
    <NameSheet
      isOpen={isOpen}
      title="New set"
      placeholder="Spring recital"
      submitLabel="Create set"
      schema={setNameSchema}
      onSubmit={submitName}
      onClose={onClose}
    />
  );
}
