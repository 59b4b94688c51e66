import type { PeriodCandidate } from "./period-candidates";

/** A quarter tone. */
const SAME_PERIOD_RATIO = 0.03;

/** How much more aperiodic than another a candidate may be and still count as its equal. */
interface Tolerance {
  /** Covers noise, which raises all minima and scatters them in proportion. */
  factor: number;
  /** Covers interpolation error, and other strings that ring faintly. */
  margin: number;
}

/** Half the period is refused while the odd harmonics hold more than 1.5% of the power. */
const NEW_NOTE_TOLERANCE: Tolerance = { factor: 1.3, margin: 0.03 };
/** As a note dies, other resonances gain on it and favour a multiple of its period. */
const HELD_NOTE_TOLERANCE: Tolerance = { factor: 2, margin: 0.08 };
/** The odd harmonics often die first. Only their complete absence means that the note has changed. */
const ABOVE_HELD_NOTE_TOLERANCE: Tolerance = { factor: 1.1, margin: 0.005 };

export function isSamePeriod(period: number, otherPeriod: number): boolean {
  return Math.abs(period / otherPeriod - 1) < SAME_PERIOD_RATIO;
}

function isWithinTolerance(candidate: PeriodCandidate, other: PeriodCandidate, tolerance: Tolerance): boolean {
  return candidate.aperiodicity <= other.aperiodicity * tolerance.factor + tolerance.margin;
}

export function findBestCandidate(candidates: readonly PeriodCandidate[]): PeriodCandidate | undefined {
  return candidates.reduce<PeriodCandidate | undefined>(
    (best, candidate) => (best && best.aperiodicity <= candidate.aperiodicity ? best : candidate),
    undefined,
  );
}

/**
 * A signal also repeats at each multiple of its period, so this returns the shortest period that is about as good
 * as `best`. The period of a note that is already sounding, `heldPeriod`, is favoured in both directions.
 */
export function selectPeriod(
  candidates: readonly PeriodCandidate[],
  best: PeriodCandidate,
  heldPeriod: number | null,
): number {
  const held = heldPeriod === null ? undefined : candidates.find(({ period }) => isSamePeriod(period, heldPeriod));

  function isAcceptable(candidate: PeriodCandidate): boolean {
    if (candidate === held) return isWithinTolerance(candidate, best, HELD_NOTE_TOLERANCE);
    if (held && candidate.period < held.period && !isWithinTolerance(candidate, held, ABOVE_HELD_NOTE_TOLERANCE)) {
      return false;
    }
    return isWithinTolerance(candidate, best, NEW_NOTE_TOLERANCE);
  }

  return (candidates.find(isAcceptable) ?? best).period;
}
