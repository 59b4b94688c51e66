import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useEffect, useRef } from "react";

import type { Score } from "@/core/library/score";
import { MAX_WIDTHS, SPACING } from "@/theme/metrics";
import { useWindowLayout, type WindowLayout } from "@/theme/useWindowLayout";

import { ScoreItem, type ScoreItemHandlers } from "./ScoreItem";

const MIN_CARD_WIDTH = 190;

interface ScoreListProps extends ScoreItemHandlers {
  scores: readonly Score[];
  /** `null` unless the list is selecting. */
  selectedIds: ReadonlySet<string> | null;
  /** The list returns to its top when this changes. */
  scrollResetKey: string;
}

function getListLayout({ width, widthClass, isLow, fontScale }: WindowLayout): {
  layout: "row" | "card";
  columnCount: number;
} {
  if (widthClass === "narrow") return { layout: "row", columnCount: 1 };
  if (isLow) return { layout: "row", columnCount: 2 };
  const columnCount = Math.floor(Math.min(width, MAX_WIDTHS.grid) / (MIN_CARD_WIDTH * Math.sqrt(fontScale)));
  return { layout: "card", columnCount };
}

export function ScoreList({ scores, selectedIds, scrollResetKey, ...handlers }: ScoreListProps): ReactElement {
  const windowLayout = useWindowLayout();
  const { layout, columnCount } = getListLayout(windowLayout);
  const listRef = useRef<FlashListRef<Score>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <FlashList
      key={`${layout}-${columnCount}`}
      ref={listRef}
      data={scores}
      numColumns={columnCount}
      keyExtractor={(score) => score.id}
      renderItem={({ item }) => (
        <ScoreItem score={item} layout={layout} isSelected={selectedIds?.has(item.id)} {...handlers} />
      )}
      // Each item has its own margin, which makes up the rest of the gutter.
      contentContainerStyle={{ paddingHorizontal: windowLayout.gutter - SPACING.xs, paddingBottom: SPACING.md }}
      // The default follows a row that a search or another order has moved.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}
