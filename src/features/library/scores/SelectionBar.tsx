import { useFocusEffect } from "expo-router";
import ListPlus from "lucide-react-native/icons/list-plus";
import Trash2 from "lucide-react-native/icons/trash-2";
import { type ReactElement, useCallback, useState } from "react";
import { BackHandler } from "react-native";

import { Button } from "@/components/Button";

import { ActionBar } from "../ActionBar";
import { DeleteScoresDialog } from "./DeleteScoresDialog";
import { AddToSetSheet } from "../sets/AddToSetSheet";

interface SelectionBarProps {
  scoreIds: readonly string[];
  /** Must be referentially stable, or its back handler would displace that of an open sheet. */
  onEndSelection(): void;
}

export function SelectionBar({ scoreIds, onEndSelection }: SelectionBarProps): ReactElement {
  const [action, setAction] = useState<"add-to-set" | "delete" | null>(null);
  const isEmpty = scoreIds.length === 0;
  const cancelAction = (): void => setAction(null);

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        onEndSelection();
        return true;
      });
      return () => subscription.remove();
    }, [onEndSelection]),
  );

  return (
    <>
      <ActionBar>
        <Button
          label="Delete"
          variant="destructive"
          icon={Trash2}
          disabled={isEmpty}
          onPress={() => setAction("delete")}
        />
        <Button
          label="Add to set"
          variant="primary"
          icon={ListPlus}
          disabled={isEmpty}
          onPress={() => setAction("add-to-set")}
        />
      </ActionBar>
      <AddToSetSheet
        isOpen={action === "add-to-set"}
        scoreIds={scoreIds}
        onAdded={onEndSelection}
        onClose={cancelAction}
      />
      <DeleteScoresDialog
        isOpen={action === "delete"}
        scoreIds={scoreIds}
        onConfirm={onEndSelection}
        onCancel={cancelAction}
      />
    </>
  );
}
