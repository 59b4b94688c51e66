import type { Scene } from "@/core/reader/scene";

/** "5", or "5–6" for a spread or a half-page turn. */
export function formatVisiblePages({ frames }: Scene): string {
  return frames.map(({ page }) => page).join("–");
}
