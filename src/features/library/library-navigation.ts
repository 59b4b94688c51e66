import { router } from "expo-router";

/** With `setId`, the reader continues into the set's next scores. */
export function openReader(params: { scoreId: string; setId?: string }): void {
  router.navigate({ pathname: "/reader/[scoreId]", params });
}

export function openSet(setId: string): void {
  router.navigate({ pathname: "/sets/[setId]", params: { setId } });
}
