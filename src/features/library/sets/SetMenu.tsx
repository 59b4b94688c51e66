import Ellipsis from "lucide-react-native/icons/ellipsis";
import Pencil from "lucide-react-native/icons/pencil";
import Trash2 from "lucide-react-native/icons/trash-2";
import { type ReactElement, useState } from "react";

import { ConfirmDialog } from "@/components/ConfirmDialog";
import { IconButton } from "@/components/IconButton";
import { NameSheet } from "@/components/NameSheet";
import { navigateBack } from "@/components/navigation";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { Sheet } from "@/components/Sheet";
import { setNameSchema } from "@/core/library/library-forms";
import type { PerformanceSet } from "@/core/library/performance-set";
import { useStores } from "@/stores/store-hooks";

export function SetMenu({ performanceSet: { id, name } }: { performanceSet: PerformanceSet }): ReactElement {
  const { renameSet, deleteSet } = useStores().library.getState();
  const [step, setStep] = useState<"menu" | "rename" | "delete" | null>(null);
  const closeMenu = (): void => setStep(null);

  async function submitName(newName: string): Promise<void> {
    if (await renameSet(id, newName)) closeMenu();
  }

  function confirmDeletion(): void {
    closeMenu();
    navigateBack();
    void deleteSet(id);
  }

  return (
    <>
      <IconButton icon={Ellipsis} label="Set options" onPress={() => setStep("menu")} />
      <Sheet isOpen={step === "menu"} title={name} onClose={closeMenu}>
        <RowGroup>
          <Row icon={Pencil} title="Rename" onPress={() => setStep("rename")} />
          <Row icon={Trash2} title="Delete" isDestructive trailing={null} onPress={() => setStep("delete")} />
        </RowGroup>
      </Sheet>
      <NameSheet
        isOpen={step === "rename"}
        title="Rename set"
        initialName={name}
        submitLabel="Save"
        schema={setNameSchema}
        onSubmit={submitName}
        onClose={closeMenu}
      />
      <ConfirmDialog
        isOpen={step === "delete"}
        title={`Delete “${name}”?`}
        message="Its scores stay in your library."
        confirmLabel="Delete set"
        onConfirm={confirmDeletion}
        onCancel={closeMenu}
      />
    </>
  );
}
