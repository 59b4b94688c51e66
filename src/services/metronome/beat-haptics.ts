import type { Services } from "../services";
import type { TimelinePlayer } from "./timeline-player";
import type { CancelTimer } from "../system/clock";

/** Longer than the interval between two updates of the player. */
const LOOKAHEAD_MS = 250;
/** A pulse later than this would contradict the click. */
const MAX_LATENESS_MS = 40;
/** An Android pulse lasts up to 60 ms; closer ones merge into a buzz. */
const MIN_INTERVAL_MS = 150;

/** Plays a pulse when each accented beat is heard, while `isEnabled()` and the app is in the foreground. */
export function startBeatHaptics(
  { clock, haptics, appLifecycle }: Pick<Services, "clock" | "haptics" | "appLifecycle">,
  player: TimelinePlayer,
  isEnabled: () => boolean,
): void {
  let cancelPulse: CancelTimer | undefined;
  let lastPulseTimeMs = -Infinity;

  function schedulePulse(): void {
    cancelPulse?.();
    if (!isEnabled() || !appLifecycle.isInForeground()) return;

    const nowMs = clock.getMonotonicTimeMs();
    const click = player
      .listLocalClicks(Math.max(nowMs - MAX_LATENESS_MS, lastPulseTimeMs + MIN_INTERVAL_MS), nowMs + LOOKAHEAD_MS)
      .find(({ level }) => level === "downbeat" || level === "accent");
    if (click === undefined) return;

    cancelPulse = clock.startTimeout(() => {
      lastPulseTimeMs = click.timeMs;
      if (clock.getMonotonicTimeMs() > click.timeMs + MAX_LATENESS_MS) return;
      haptics.playEffect(click.level === "downbeat" ? "heavy" : "light");
    }, click.timeMs - nowMs);
  }

  player.subscribe(schedulePulse);
}
