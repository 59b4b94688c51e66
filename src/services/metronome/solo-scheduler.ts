import { applyScheduledState } from "@/core/metronome/scheduled-state";
import { applySoloChange } from "@/core/metronome/solo-change";
import { findNextBoundary, isRunning } from "@/core/metronome/timeline";

import type { Scheduler } from "./scheduler";
import type { TimelinePlayer } from "./timeline-player";

export interface SoloScheduler extends Scheduler {
  /** Abandons a start that still waits for the audio clock. */
  cancelStart(): void;
}

/** Takes over whatever `player` is playing. `openOutput` resolves to whether the audio clock runs. */
export function createSoloScheduler(player: TimelinePlayer, openOutput: () => Promise<boolean>): SoloScheduler {
  let status: "stopped" | "starting" | "started" = "started";
  let startCount = 0;
  let latestChangeAt = -Infinity;

  const isPlaying = (): boolean => status === "started" && isRunning(player.getTimeline(), player.getHeardTimeMs());

  return {
    isRunning: () => status === "starting" || isPlaying(),
    getLatestChangeAt: () => latestChangeAt,
    getPendingChange: () => null,
    cancelStart: () => void (startCount += 1),
    async scheduleStart(getSettings) {
      const startIndex = (startCount += 1);
      status = "starting";
      const isOpen = await openOutput();
      if (!isOpen || status !== "starting" || startIndex !== startCount) return;

      status = "started";
      latestChangeAt = player.getEarliestChangeAt();
      const state = { ...getSettings(), running: true, startAt: latestChangeAt };
      player.setTimeline(applyScheduledState(player.getTimeline(), state));
    },
    scheduleChange(change) {
      if (!isPlaying()) return;
      const earliestAt = player.getEarliestChangeAt();
      latestChangeAt = findNextBoundary(player.getTimeline(), earliestAt, "beat")?.startAt ?? earliestAt;
      player.setTimeline(applySoloChange(player.getTimeline(), change, earliestAt));
    },
    scheduleStop(settings) {
      status = "stopped";
      const state = { ...settings, running: false, startAt: player.getRenderTimeMs() };
      player.setTimeline(applyScheduledState(player.getTimeline(), state));
    },
  };
}
