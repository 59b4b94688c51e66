import { FlashList } from "@shopify/flash-list";
import { router } from "expo-router";
import ListMusic from "lucide-react-native/icons/list-music";
import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useState } from "react";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { SPACING } from "@/theme/metrics";
import { useWindowLayout, type WidthClass } from "@/theme/useWindowLayout";

import { ActionBar } from "../ActionBar";
import { NewSetSheet } from "./NewSetSheet";
import { SetCard } from "./SetCard";
import { useSortedSets } from "./useSortedSets";

const COLUMN_COUNTS: Record<WidthClass, number> = { narrow: 1, regular: 2, wide: 3 };

function openSet(setId: string): void {
  router.navigate({ pathname: "/sets/[setId]", params: { setId } });
}

export function SetsSection(): ReactElement {
  const { gutter, widthClass } = useWindowLayout();
  const sets = useSortedSets();
  const [isCreating, setCreating] = useState(false);
  const newSetProps = { label: "New set", icon: Plus, onPress: () => setCreating(true) };
  return (
    <>
      {sets.length === 0 ? (
        <EmptyState
          icon={ListMusic}
          title="No sets yet"
          description="Put scores in order for a concert or a lesson, then play through them without leaving the reader."
        >
          <Button {...newSetProps} variant="primary" />
        </EmptyState>
      ) : (
        <>
          <FlashList
            key={widthClass}
            data={sets}
            numColumns={COLUMN_COUNTS[widthClass]}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <SetCard performanceSet={item} onPress={() => openSet(item.id)} />}
            contentContainerStyle={{ paddingHorizontal: gutter - SPACING.xxs, paddingVertical: SPACING.xxs }}
            maintainVisibleContentPosition={{ disabled: true }}
          />
          <ActionBar>
            <Button {...newSetProps} />
          </ActionBar>
        </>
      )}
      <NewSetSheet isOpen={isCreating} onCreated={openSet} onClose={() => setCreating(false)} />
    </>
  );
}
