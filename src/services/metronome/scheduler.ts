import type { PendingChange } from "@/core/metronome/leader-states";
import type { MetronomeSettings } from "@/core/metronome/metronome-settings";
import type { SettingsChange } from "@/core/metronome/solo-change";

/** Decides when a start, a change or a stop goes on the timeline. Solo play and a sync session each have one. */
export interface Scheduler {
  isRunning(): boolean;
  getPendingChange(): PendingChange | null;
  /** The time on the timeline at which the latest change takes effect. */
  getLatestChangeAt(): number;
  scheduleStart(getSettings: () => MetronomeSettings): void;
  scheduleChange(change: SettingsChange): void;
  scheduleStop(settings: MetronomeSettings): void;
}
