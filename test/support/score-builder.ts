import { createScore, type Score } from "@/core/library/score";

export function buildScore(fields: Partial<Score> = {}): Score {
  const { id = "score-1", title = "Etude", importedAt = "2026-01-01T00:00:00.000Z" } = fields;
  return { ...createScore({ id, title, importedAt, pageCount: 3, pageAspectRatio: 0.7, contentHash: id }), ...fields };
}
