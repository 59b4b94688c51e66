import type { BeatAnchor } from "@/core/metronome/beat-position";
import type { SoundId } from "@/core/metronome/click-sounds";
import type { PendingChange } from "@/core/metronome/leader-states";
import type { MetronomeSettings } from "@/core/metronome/metronome-settings";
import type { ScheduledState } from "@/core/metronome/scheduled-state";
import type { SettingsChange } from "@/core/metronome/solo-change";
import { findSegment, isRunning } from "@/core/metronome/timeline";

import type { AudioSession } from "../audio/audio-session";
import type { Services } from "../services";
import { createChangeQueue } from "./change-queue";
import { createClickOutput } from "./click-output";
import type { Scheduler } from "./scheduler";
import { createSoloScheduler } from "./solo-scheduler";
import { createSyncScheduler, type SyncScheduler } from "./sync-scheduler";
import type { TimelinePlayer } from "./timeline-player";

const EMPTY_ANCHOR: BeatAnchor = [];

/** What the metronome needs from a sync session. */
export interface SyncLink {
  role: "leader" | "member";
  /** Shared clock minus local clock. Read on every audio clock tick; the click follows it. */
  getClockOffsetMs(): number;
  /** Receives each state that this device schedules as the leader. */
  sendState(state: ScheduledState): void;
}

export interface PlaybackStatus {
  running: boolean;
  pendingChange: PendingChange | null;
  beatAnchor: BeatAnchor;
  /** What is heard now, or `null` while nothing plays. */
  activeSettings: MetronomeSettings | null;
  /** The tempo that a ramp has reached, or that the latest change will set. `null` while a change is queued. */
  targetBpm: number | null;
}

/** Starts, changes and stops the click, by the solo rules or by those of a sync session. */
export interface Playback {
  getStatus(): PlaybackStatus;
  startPlayback(): void;
  changeSettings(change: SettingsChange): void;
  stopPlayback(): void;
  setDragging(isDragging: boolean): void;
  previewSound(soundId: SoundId): void;
  /** Opens the audio output again after a failure. */
  reopenOutput(): void;
  enterSync(link: SyncLink): void;
  broadcastState(): void;
  applyRemoteState(state: ScheduledState): void;
  leaveSync(): void;
}

interface PlaybackOptions {
  services: Pick<Services, "audioDevice">;
  audioSession: AudioSession;
  player: TimelinePlayer;
  getSettings(): MetronomeSettings;
  /** Receives the result of each attempt to open the audio output. */
  onOutputResult(isOpen: boolean): void;
}

export function createPlayback(options: PlaybackOptions): Playback {
  const { services, audioSession, player, getSettings, onOutputResult } = options;
  const output = createClickOutput(services.audioDevice, audioSession, player);
  const changeQueue = createChangeQueue(audioSession.backgroundClock, (change) =>
    getScheduler().scheduleChange(change),
  );
  let soloScheduler = createSoloScheduler(player, openOutput);
  let syncScheduler: SyncScheduler | null = null;

  function getScheduler(): Scheduler {
    return syncScheduler ?? soloScheduler;
  }

  async function openOutput(): Promise<boolean> {
    const isOpen = await output.openOutput();
    onOutputResult(isOpen);
    return isOpen;
  }

  function getStatus(): PlaybackStatus {
    const scheduler = getScheduler();
    if (!scheduler.isRunning()) {
      return { running: false, pendingChange: null, beatAnchor: EMPTY_ANCHOR, activeSettings: null, targetBpm: null };
    }
    const timeline = player.getTimeline();
    const heardTimeMs = player.getHeardTimeMs();
    const active = findSegment(timeline, heardTimeMs);
    const target = findSegment(timeline, Math.max(heardTimeMs, scheduler.getLatestChangeAt()));
    const queuedChange = syncScheduler !== null && changeQueue.hasChange() ? "settings" : null;
    return {
      running: true,
      pendingChange: scheduler.getPendingChange() ?? queuedChange,
      beatAnchor: player.getBeatAnchor(),
      activeSettings: active?.running ? active.settings : null,
      targetBpm: target?.running && !changeQueue.hasChange() ? target.settings.bpm : null,
    };
  }

  // A sync session keeps the output open while silent, so that a start finds the audio clock running.
  player.subscribe(() => {
    if (syncScheduler !== null || soloScheduler.isRunning()) return;
    output.closeOutput();
    // A paused audio clock has not reached the stop, and would play the rest of the timeline when it resumes.
    if (isRunning(player.getTimeline(), player.getRenderTimeMs())) soloScheduler.scheduleStop(getSettings());
  });

  return {
    getStatus,
    startPlayback() {
      if (getScheduler().isRunning()) return;
      changeQueue.takeChange();
      getScheduler().scheduleStart(getSettings);
    },
    changeSettings: (change) =>
      syncScheduler ? changeQueue.debounceChange(change) : changeQueue.throttleChange(change),
    stopPlayback() {
      if (!getScheduler().isRunning()) return;
      changeQueue.takeChange();
      getScheduler().scheduleStop(getSettings());
    },
    setDragging: changeQueue.setDragging,
    previewSound: (soundId) => void output.previewSound(soundId).then(onOutputResult),
    reopenOutput: () => void openOutput(),
    enterSync(link) {
      changeQueue.takeChange();
      soloScheduler.cancelStart();
      syncScheduler = createSyncScheduler(player, link.sendState);
      if (link.role === "member") player.setTimeline([]);
      player.setSharedClock(link.getClockOffsetMs);
      void openOutput();
    },
    broadcastState() {
      const settings = getSettings();
      syncScheduler?.scheduleChange({ settings, keepsTempo: settings.practice.tempoRamp !== null });
    },
    applyRemoteState: (state) => syncScheduler?.applyState(state),
    leaveSync() {
      syncScheduler = null;
      soloScheduler = createSoloScheduler(player, openOutput);
      player.setSharedClock(null);
    },
  };
}
