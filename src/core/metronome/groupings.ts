import { isDeepEqual } from "@/core/shared/is-deep-equal";

import type { Accent } from "./metronome-settings";

/** The beat counts of a bar's groups, in order: "2+2+3". */
export type Grouping = string;

/** The groupings in common use, by beats per bar. */
const GROUPINGS: Record<number, readonly Grouping[]> = {
  4: ["2+2"],
  5: ["3+2", "2+3"],
  6: ["3+3", "2+2+2"],
  7: ["2+2+3", "2+3+2", "3+2+2", "4+3", "3+4"],
  8: ["3+3+2", "3+2+3", "2+3+3", "4+4"],
  9: ["3+3+3", "2+2+2+3", "2+3+2+2", "3+2+2+2"],
  10: ["3+3+2+2", "3+2+2+3", "2+3+2+3", "5+5"],
  11: ["2+2+3+2+2", "2+2+2+2+3", "3+3+3+2", "4+4+3"],
  12: ["3+3+3+3", "4+4+4", "3+3+2+2+2"],
  13: ["3+3+3+2+2", "2+2+2+2+2+3", "4+4+5"],
  14: ["2+2+3+2+2+3", "4+4+3+3", "7+7"],
  15: ["3+3+3+3+3", "5+5+5", "4+4+4+3"],
  16: ["4+4+4+4", "3+3+3+3+4", "3+3+4+3+3"],
};

/** The first grouping is the undivided bar. */
export function getGroupings(beatsPerBar: number): Grouping[] {
  return [String(beatsPerBar), ...(GROUPINGS[beatsPerBar] ?? [])];
}

/** Accents the first beat of each group. */
export function getGroupingAccents(grouping: Grouping): Accent[] {
  return grouping.split("+").flatMap((beatCount) => ["accent", ...Array<Accent>(Number(beatCount) - 1).fill("normal")]);
}

/** Returns the offered grouping that gives exactly `accents`. */
export function findGrouping(accents: readonly Accent[]): Grouping | undefined {
  return getGroupings(accents.length).find((grouping) => isDeepEqual(getGroupingAccents(grouping), accents));
}
