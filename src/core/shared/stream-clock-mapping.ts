/** Long enough to hold a reading taken just after a hardware buffer, short enough to follow drift. */
const WINDOW_MS = 4000;
/** Longer than any hardware buffer, so a larger rise means that the stream paused. */
const PAUSE_THRESHOLD_MS = 100;

/** Maps the clock of an audio stream, which advances in steps, to the local monotonic clock. */
export interface StreamClockMapping {
  /** `localTimeMs` must be read after `streamTimeMs`. */
  addReading(streamTimeMs: number, localTimeMs: number): void;
  /** Local time minus stream time. */
  getOffsetMs(): number;
  /** Forgets the readings. The last offset applies until the next one. */
  clearReadings(): void;
}

export function createStreamClockMapping(): StreamClockMapping {
  let readings: { localTimeMs: number; offsetMs: number }[] = [];
  let minimumOffsetMs = 0;

  return {
    addReading(streamTimeMs, localTimeMs) {
      const offsetMs = localTimeMs - streamTimeMs;
      const hasPaused = offsetMs > minimumOffsetMs + PAUSE_THRESHOLD_MS;
      readings = hasPaused ? [] : readings.filter((reading) => reading.localTimeMs > localTimeMs - WINDOW_MS);
      readings.push({ localTimeMs, offsetMs });
      // Steps and delivery delays only ever raise a reading, so the minimum is the best estimate.
      minimumOffsetMs = Math.min(...readings.map((reading) => reading.offsetMs));
    },
    getOffsetMs: () => minimumOffsetMs,
    clearReadings() {
      readings = [];
    },
  };
}
