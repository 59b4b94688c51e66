import { z } from "zod";

import { LAYOUT_PREFERENCES } from "./layout";
import { DEFAULT_ZOOM, zoomSchema } from "./zoom";

export const MAX_BOOKMARK_NAME_LENGTH = 60;
export const ORIENTATION_PREFERENCES = ["automatic", "portrait", "landscape"] as const;

export const readerPreferencesSchema = z.object({
  layout: z.enum(LAYOUT_PREFERENCES),
  orientation: z.enum(ORIENTATION_PREFERENCES),
});

const bookmarkSchema = z.object({
  id: z.string(),
  name: z.string().min(1).max(MAX_BOOKMARK_NAME_LENGTH),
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
