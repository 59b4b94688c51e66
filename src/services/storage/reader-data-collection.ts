import { type ReaderData, readerDataSchema } from "@/core/reader/reader-data";

import type { Collection } from "./repository";

/** One record per score that has a zoom or a bookmark, under the score's id. */
export const READER_DATA_COLLECTION: Collection<ReaderData> = {
  name: "reader-data",
  schema: readerDataSchema,
  migrations: [],
};
