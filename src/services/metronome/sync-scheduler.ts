import {
  createChangeState,
  createStartState,
  createStopState,
  getPendingChange,
  type PendingChange,
} from "@/core/metronome/leader-states";
import { applyScheduledState, type ScheduledState } from "@/core/metronome/scheduled-state";
import { isRunning } from "@/core/metronome/timeline";

import type { Scheduler } from "./scheduler";
import type { TimelinePlayer } from "./timeline-player";

export interface SyncScheduler extends Scheduler {
  /** Puts `state` on the timeline without sending it. */
  applyState(state: ScheduledState): void;
}

/** The leader plays the states that it sends, exactly as each member does. */
export function createSyncScheduler(player: TimelinePlayer, sendState: (state: ScheduledState) => void): SyncScheduler {
  let latestState: ScheduledState | null = null;

  function applyState(state: ScheduledState): void {
    latestState = state;
    player.setTimeline(applyScheduledState(player.getTimeline(), state));
  }

  function publishState(state: ScheduledState): void {
    sendState(state);
    applyState(state);
  }

  function getLatestPendingChange(): PendingChange | null {
    return latestState && getPendingChange(player.getTimeline(), latestState, player.getHeardTimeMs());
  }

  return {
    applyState,
    isRunning: () => isRunning(player.getTimeline(), player.getHeardTimeMs()),
    getPendingChange: getLatestPendingChange,
    getLatestChangeAt: () => latestState?.startAt ?? -Infinity,
    scheduleStart: (getSettings) => publishState(createStartState(getSettings(), player.getHeardTimeMs())),
    scheduleChange: (change) => publishState(createChangeState(player.getTimeline(), change, player.getHeardTimeMs())),
    scheduleStop(settings) {
      const waitsForBarLine = getLatestPendingChange() !== "stop";
      publishState(createStopState(player.getTimeline(), { settings, waitsForBarLine }, player.getHeardTimeMs()));
    },
  };
}
