import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import { type ReactElement, useState } from "react";

import { IconButton } from "@/components/IconButton";
import { SORT_ORDERS, type SortOrder } from "@/core/library/score-sort";
import { useLibraryStore, useStores } from "@/stores/store-hooks";

import { ChoiceSheet } from "../ChoiceSheet";

const SORT_ORDER_NAMES: Record<SortOrder, string> = {
  title: "Title",
  composer: "Composer",
  "recently-opened": "Recently opened",
  "recently-added": "Recently added",
};

export function SortButton(): ReactElement {
  const { setSortOrder } = useStores().library.getState();
  const sortOrder = useLibraryStore((state) => state.sortOrder);
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <IconButton icon={ArrowUpDown} label={`Sort by: ${SORT_ORDER_NAMES[sortOrder]}`} onPress={() => setOpen(true)} />
      <ChoiceSheet
        isOpen={isOpen}
        title="Sort by"
        choices={SORT_ORDERS.map((value) => ({ value, title: SORT_ORDER_NAMES[value] }))}
        value={sortOrder}
        onChange={setSortOrder}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
