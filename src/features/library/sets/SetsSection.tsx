import ListMusic from "lucide-react-native/icons/list-music";
import type { ReactElement } from "react";
import { FlatList, View } from "react-native";

import { EmptyState } from "@/components/EmptyState";
import { SPACING } from "@/theme/metrics";
import { useWindowLayout, type WidthClass } from "@/theme/useWindowLayout";

import { openSet } from "../library-navigation";
import { NewSetButton } from "./NewSetButton";
import { SetCard } from "./SetCard";
import { useSortedSets } from "./useSortedSets";

const COLUMN_COUNTS: Record<WidthClass, number> = { narrow: 1, regular: 2, wide: 3 };

export function SetsSection(): ReactElement {
  const { gutter, widthClass } = useWindowLayout();
  const columnCount = COLUMN_COUNTS[widthClass];
  const sets = useSortedSets();

  if (sets.length === 0) {
    return (
      <EmptyState
        icon={ListMusic}
        title="No sets yet"
        description="Put scores in order for a concert or a lesson, then play through them in the reader."
      >
        <NewSetButton variant="primary" />
      </EmptyState>
    );
  }
  return (
    <FlatList
      key={columnCount}
      data={sets}
      numColumns={columnCount}
      renderItem={({ item }) => (
        <View style={{ width: `${100 / columnCount}%` }}>
          <SetCard performanceSet={item} onPress={() => openSet(item.id)} />
        </View>
      )}
      contentContainerStyle={{ paddingHorizontal: gutter - SPACING.xxs, paddingVertical: SPACING.xxs }}
    />
  );
}
