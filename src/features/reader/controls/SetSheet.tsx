import type { ReactElement } from "react";

import { OptionRow } from "@/components/OptionRow";
import { RowGroup } from "@/components/RowGroup";
import { Sheet } from "@/components/Sheet";
import type { Score } from "@/core/library/score";
import { formatCount } from "@/core/shared/format-count";
import type { ReaderSession } from "@/stores/reader-state";
import { useReaderStore } from "@/stores/store-hooks";

interface SetSheetProps {
  session: ReaderSession;
  title: string;
  isOpen: boolean;
  onClose(): void;
}

export function SetSheet({ session, ...sheetProps }: SetSheetProps): ReactElement {
  const showScore = useReaderStore((state) => state.showScore);

  function selectScore(score: Score): void {
    showScore(score);
    sheetProps.onClose();
  }

  return (
    <Sheet {...sheetProps}>
      <RowGroup>
        {session.scores.map((score, index) => (
          <OptionRow
            key={score.id}
            title={`${index + 1}. ${score.title}`}
            description={[score.composer, formatCount(score.pageCount, "page")].filter(Boolean).join(" · ")}
            isSelected={score === session.score}
            onPress={() => selectScore(score)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
