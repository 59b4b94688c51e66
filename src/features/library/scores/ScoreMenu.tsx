import FileUp from "lucide-react-native/icons/file-up";
import ImageIcon from "lucide-react-native/icons/image";
import ListPlus from "lucide-react-native/icons/list-plus";
import Pencil from "lucide-react-native/icons/pencil";
import Share from "lucide-react-native/icons/share";
import Trash2 from "lucide-react-native/icons/trash-2";
import { type ReactElement, type ReactNode, useState } from "react";

import { Button } from "@/components/Button";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";
import { useLibraryStore, useStores } from "@/stores/store-hooks";

import { DeleteScoresDialog } from "./DeleteScoresDialog";
import { ScoreEditSheet } from "../edit/ScoreEditSheet";
import { AddToSetSheet } from "../sets/AddToSetSheet";

type MenuStep = "menu" | "edit" | "add-to-set" | "delete";

interface ScoreMenuProps {
  /** `null` closes the menu. */
  scoreId: string | null;
  /** The screen's own actions, shown first. */
  children?: ReactNode;
  onClose(): void;
}

/** The actions on one score, and the sheets that they open. */
export function ScoreMenu({ scoreId, children, onClose }: ScoreMenuProps): ReactElement {
  const { library, imports } = useStores();
  const score = useLibraryStore((state) => state.scores.get(scoreId ?? ""));
  const isFileMissing = useLibraryStore((state) => state.missingFileScoreIds.has(scoreId ?? ""));
  const [step, setStep] = useState<MenuStep>("menu");
  const openStep = score === undefined ? null : step;
  const scoreIds = score === undefined ? [] : [score.id];

  function closeMenu(): void {
    setStep("menu");
    onClose();
  }

  function closeAndRun(action: () => Promise<void>): void {
    closeMenu();
    void action();
  }

  return (
    <>
      <Sheet isOpen={openStep === "menu"} title={score?.title ?? ""} onClose={closeMenu}>
        {score && isFileMissing && (
          <>
            <Text color="foregroundMedium">
              This score’s PDF is missing from your device. Choose the file again to keep its details, sets and
              markings.
            </Text>
            <Button
              label="Replace file"
              variant="primary"
              icon={FileUp}
              onPress={() => closeAndRun(() => imports.getState().replaceFile(score.id))}
            />
          </>
        )}
        {children}
        <RowGroup>
          <Row icon={Pencil} title="Edit details" onPress={() => setStep("edit")} />
          <Row icon={ListPlus} title="Add to set" onPress={() => setStep("add-to-set")} />
          {score && !isFileMissing && (
            <Row
              icon={Share}
              title="Share PDF"
              trailing={null}
              onPress={() => closeAndRun(() => library.getState().shareScore(score))}
            />
          )}
          {score && !isFileMissing && (
            <Row
              icon={ImageIcon}
              title="Refresh thumbnail"
              trailing={null}
              onPress={() => closeAndRun(() => imports.getState().refreshThumbnail(score))}
            />
          )}
          <Row
            icon={Trash2}
            title="Delete from library"
            isDestructive
            trailing={null}
            onPress={() => setStep("delete")}
          />
        </RowGroup>
      </Sheet>
      <ScoreEditSheet scoreId={openStep === "edit" ? scoreId : null} onClose={closeMenu} />
      <AddToSetSheet isOpen={openStep === "add-to-set"} scoreIds={scoreIds} onAdded={closeMenu} onClose={closeMenu} />
      <DeleteScoresDialog
        isOpen={openStep === "delete"}
        scoreIds={scoreIds}
        onConfirm={closeMenu}
        onCancel={closeMenu}
      />
    </>
  );
}
