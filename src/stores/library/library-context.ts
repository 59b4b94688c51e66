import type { PerformanceSet } from "@/core/library/performance-set";
import type { Score } from "@/core/library/score";
import { isDeepEqual } from "@/core/shared/is-deep-equal";
import type { LibraryContents, LibraryStorage } from "@/services/library/library-storage";
import type { Services } from "@/services/services";

/** What the library store gives to each group of its actions. */
export interface LibraryContext {
  services: Pick<Services, "clock" | "random" | "appLifecycle">;
  storage: LibraryStorage;
  getContents(): LibraryContents;
  setContents(changes: Partial<LibraryContents>): void;
  /** Runs `change` on the loaded library, after all earlier changes. Rejects if the load or `change` does. */
  runChange<Result>(change: () => Promise<Result>): Promise<Result>;
  /** Like `runChange`, but shows a failure to the user and resolves to whether `change` succeeded. */
  tryChange(failureMessage: string, change: () => Promise<void>): Promise<boolean>;
}

export function getCurrentIsoTime({ services }: LibraryContext): string {
  return new Date(services.clock.getWallTimeMs()).toISOString();
}

/** Writes nothing if the score no longer exists or `update` leaves it as it is. */
export async function writeScore(
  context: LibraryContext,
  scoreId: string,
  update: (score: Score) => Score,
): Promise<void> {
  const { scores } = context.getContents();
  const score = scores.get(scoreId);
  const updatedScore = score && update(score);
  if (updatedScore === undefined || isDeepEqual(score, updatedScore)) return;
  await context.storage.saveScore(updatedScore);
  context.setContents({ scores: new Map(scores).set(scoreId, updatedScore) });
}

/** Writes nothing if the set no longer exists or `update` leaves it as it is. */
export async function writeSet(
  context: LibraryContext,
  setId: string,
  update: (performanceSet: PerformanceSet) => PerformanceSet,
): Promise<void> {
  const { sets } = context.getContents();
  const performanceSet = sets.get(setId);
  const updatedSet = performanceSet && update(performanceSet);
  if (updatedSet === undefined || isDeepEqual(performanceSet, updatedSet)) return;
  await context.storage.saveSet(updatedSet);
  context.setContents({ sets: new Map(sets).set(setId, updatedSet) });
}
