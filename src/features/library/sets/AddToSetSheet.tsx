import ListMusic from "lucide-react-native/icons/list-music";
import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useState } from "react";

import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { Sheet } from "@/components/Sheet";
import { useStores } from "@/stores/store-hooks";

import { NewSetSheet } from "./NewSetSheet";
import { useSortedSets } from "./useSortedSets";

interface AddToSetSheetProps {
  isOpen: boolean;
  scoreIds: readonly string[];
  onAdded(): void;
  onClose(): void;
}

export function AddToSetSheet({ isOpen, scoreIds, onAdded, onClose }: AddToSetSheetProps): ReactElement {
  const { library, notices } = useStores();
  const sets = useSortedSets();
  const [isCreating, setCreating] = useState(false);

  function reportAddition(setId: string): void {
    notices.getState().showInfo(`Added to ${library.getState().sets.get(setId)?.name}`);
    onAdded();
  }

  async function addScores(setId: string): Promise<void> {
    if (await library.getState().addScoresToSet(setId, scoreIds)) reportAddition(setId);
  }

  return (
    <>
      <Sheet isOpen={isOpen} title="Add to set" onClose={onClose}>
        <RowGroup>
          <Row icon={Plus} title="New set" onPress={() => setCreating(true)} />
          {sets.map((set) => {
            const holdsAll = scoreIds.every((scoreId) => set.scoreIds.includes(scoreId));
            return (
              <Row
                key={set.id}
                icon={ListMusic}
                title={set.name}
                value={holdsAll ? "Already added" : undefined}
                disabled={holdsAll}
                trailing={null}
                onPress={() => addScores(set.id)}
              />
            );
          })}
        </RowGroup>
      </Sheet>
      <NewSetSheet
        isOpen={isCreating}
        scoreIds={scoreIds}
        onCreated={reportAddition}
        onClose={() => setCreating(false)}
      />
    </>
  );
}
