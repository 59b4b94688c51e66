import SearchX from "lucide-react-native/icons/search-x";
import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";

export function NoMatchState({ onClearFilter }: { onClearFilter(): void }): ReactElement {
  return (
    <EmptyState icon={SearchX} title="No matching scores" description="Try other words, or fewer filters.">
      <Button label="Show all scores" onPress={onClearFilter} />
    </EmptyState>
  );
}
