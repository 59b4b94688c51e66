import { z } from "zod";

import { LAYOUT_PREFERENCES } from "./layout";
import { DEFAULT_ZOOM, zoomSchema } from "./zoom";

const MAX_BOOKMARK_NAME_LENGTH = 60;
const ORIENTATION_PREFERENCES = ["automatic", "portrait", "landscape"] as const;

export const readerPreferencesSchema = z.object({
  layout: z.enum(LAYOUT_PREFERENCES),
  orientation: z.enum(ORIENTATION_PREFERENCES),
});

export const bookmarkNameSchema = z
  .string()
  .trim()
  .min(1, "Enter a name.")
  .max(MAX_BOOKMARK_NAME_LENGTH, `Use ${MAX_BOOKMARK_NAME_LENGTH} characters or fewer.`);

const bookmarkSchema = z.object({
  id: z.string(),
  name: bookmarkNameSchema,
  /** 1-based. */
  page: z.int().positive(),
});

/** What the reader remembers about one score. */
export const readerDataSchema = z.object({ zoom: zoomSchema, bookmarks: z.array(bookmarkSchema) });

export type ReaderPreferences = z.infer<typeof readerPreferencesSchema>;
export type Bookmark = z.infer<typeof bookmarkSchema>;
export type ReaderData = z.infer<typeof readerDataSchema>;

export const DEFAULT_READER_PREFERENCES: ReaderPreferences = { layout: "automatic", orientation: "automatic" };
export const DEFAULT_READER_DATA: ReaderData = { zoom: DEFAULT_ZOOM, bookmarks: [] };
