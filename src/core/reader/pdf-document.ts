import { z } from "zod";

import { clamp } from "@/core/shared/clamp";

export const A4_ASPECT_RATIO = 210 / 297;
const MIN_ASPECT_RATIO = 0.4;
const MAX_ASPECT_RATIO = 2.5;

export interface OutlineEntry {
  title: string;
  /** 1-based. */
  page: number;
  /** 0 for a top-level entry. */
  depth: number;
}

export interface PdfDocument {
  pageCount: number;
  /** Width over height. An estimate, because each platform measures a different page. */
  aspectRatio: number;
  /** The table of contents, flattened in document order. */
  outline: OutlineEntry[];
}

/** Falls back to A4 if the renderer reports no usable size. */
export function estimateAspectRatio(width: number, height: number): number {
  return width > 0 && height > 0 ? clamp(width / height, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO) : A4_ASPECT_RATIO;
}

// iOS sends `pageIdx` as a string. A node without a destination keeps its children.
const outlineNodesSchema = z
  .array(
    z.object({
      title: z.string().trim().catch(""),
      pageIdx: z.coerce.number().int().catch(-1),
      children: z.unknown().optional(),
    }),
  )
  .catch([]);

/** Flattens a tree of `{ title, pageIdx, children }`, without the nodes that lack a title or a valid 0-based index. */
export function parseOutline(nodes: unknown, pageCount: number, depth = 0): OutlineEntry[] {
  return outlineNodesSchema.parse(nodes).flatMap(({ title, pageIdx, children }) => {
    const isValid = title !== "" && pageIdx >= 0 && pageIdx < pageCount;
    const entries = isValid ? [{ title, page: pageIdx + 1, depth }] : [];
    return [...entries, ...parseOutline(children, pageCount, depth + 1)];
  });
}
