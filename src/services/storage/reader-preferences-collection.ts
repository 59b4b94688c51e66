import { type ReaderPreferences, readerPreferencesSchema } from "@/core/reader/reader-data";

import type { Collection } from "./repository";

export const READER_PREFERENCES_COLLECTION: Collection<ReaderPreferences> = {
  name: "reader-preferences",
  schema: readerPreferencesSchema,
  migrations: [],
};
