import { z } from "zod";

import { SORT_ORDERS, type SortOrder } from "@/core/library/score-sort";

import type { Collection } from "./repository";

export const SORT_ORDER_COLLECTION: Collection<SortOrder> = {
  name: "sort-order",
  schema: z.enum(SORT_ORDERS),
  migrations: [],
};
