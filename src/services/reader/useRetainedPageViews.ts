import { useCallback, useEffect, useRef, useState } from "react";

import { useServices } from "../services-context";
import type { CancelTimer } from "../system/clock";

/** PDFium crashes on Android if a view is unmounted in mid-render, and no event reports the end of a render. */
export const UNMOUNT_DELAY_MS = 10_000;
/** Bounds memory. Beyond it the oldest hidden view, which has had the longest to finish, is unmounted early. */
const MAX_HIDDEN_VIEW_COUNT = 12;

interface KeyedItem {
  key: string;
}

interface RetainedPageView<Item> {
  item: Item;
  /** A hidden view keeps its last `item`. Render it with the same parent and key, at opacity 0. */
  isHidden: boolean;
}

interface RetainedPageViews<Item> {
  /** In mount order, because Android closes the document of a view that is reordered. */
  views: RetainedPageView<Item>[];
  /** Call from each view's `onLoad`, because a load starts a render. */
  postponeUnmount(key: string): void;
}

function mergeViews<Item extends KeyedItem>(
  views: RetainedPageView<Item>[],
  activeItems: readonly Item[],
): RetainedPageView<Item>[] {
  const keptViews = views.map(({ item }) => {
    const activeItem = activeItems.find(({ key }) => key === item.key);
    return { item: activeItem ?? item, isHidden: activeItem === undefined };
  });
  const addedViews = activeItems
    .filter(({ key }) => !views.some(({ item }) => item.key === key))
    .map((item) => ({ item, isHidden: false }));
  const evictedViews = keptViews.filter(({ isHidden }) => isHidden).slice(0, -MAX_HIDDEN_VIEW_COUNT);
  return [...keptViews.filter((view) => !evictedViews.includes(view)), ...addedViews];
}

/**
 * Keeps each item that leaves `activeItems` as a hidden view for `UNMOUNT_DELAY_MS`.
 * The calling component must outlive routes and sheets, and the items must be referentially stable.
 */
export function useRetainedPageViews<Item extends KeyedItem>(activeItems: readonly Item[]): RetainedPageViews<Item> {
  const { clock } = useServices();
  const [views, setViews] = useState<RetainedPageView<Item>[]>([]);
  const unmountTimers = useRef(new Map<string, CancelTimer>());

  const shownItems = views.filter(({ isHidden }) => !isHidden).map(({ item }) => item);
  if (shownItems.length !== activeItems.length || activeItems.some((item) => !shownItems.includes(item))) {
    setViews(mergeViews(views, activeItems));
  }

  const restartUnmountTimer = useCallback(
    (key: string) => {
      const removeView = (): void => setViews((current) => current.filter(({ item }) => item.key !== key));
      unmountTimers.current.get(key)?.();
      unmountTimers.current.set(key, clock.startTimeout(removeView, UNMOUNT_DELAY_MS));
    },
    [clock],
  );

  useEffect(() => {
    const hiddenKeys = views.filter(({ isHidden }) => isHidden).map(({ item }) => item.key);
    for (const [key, cancelTimer] of unmountTimers.current) {
      if (hiddenKeys.includes(key)) continue;
      cancelTimer();
      unmountTimers.current.delete(key);
    }
    hiddenKeys.filter((key) => !unmountTimers.current.has(key)).forEach(restartUnmountTimer);
  }, [views, restartUnmountTimer]);

  const postponeUnmount = useCallback(
    (key: string) => {
      if (unmountTimers.current.has(key)) restartUnmountTimer(key);
    },
    [restartUnmountTimer],
  );

  return { views, postponeUnmount };
}
