import type { Score } from "@/core/library/score";
import { formatCount } from "@/core/shared/format-count";

export function formatSetSummary(scores: readonly Score[]): string {
  if (scores.length === 0) return "No scores";
  const pageCount = scores.reduce((total, score) => total + score.pageCount, 0);
  return `${formatCount(scores.length, "score")} · ${formatCount(pageCount, "page")}`;
}
