import type { BeatAnchor } from "@/core/metronome/beat-position";
import type { SoundId } from "@/core/metronome/click-sounds";
import type { PendingChange } from "@/core/metronome/leader-states";
import type { MetronomeSettings } from "@/core/metronome/metronome-settings";
import type { ScheduledState } from "@/core/metronome/scheduled-state";
import type { OutputRoute } from "@/core/settings/settings";
import type { SyncLink } from "@/services/metronome/playback";

export type MetronomeMode = "solo" | "leader" | "member";

export interface MetronomeValues {
  /** What the controls show: the latest edit, or the leader's latest state. */
  settings: MetronomeSettings;
  /** What is heard now, with the tempo that a ramp has reached. Equals `settings` while stopped. */
  activeSettings: MetronomeSettings;
  /** The large number: `settings.bpm`, or the tempo that a ramp has reached. */
  displayedBpm: number;
  /** The preset that was last loaded or saved. Edits keep it. */
  presetId: string | null;
  /** True from a start until its stop takes effect. */
  running: boolean;
  /** What waits for its time in a sync session. Always `null` in solo mode. */
  pendingChange: PendingChange | null;
  mode: MetronomeMode;
  /** True for a member and for a reconnecting leader. Edits, start and stop are then ignored. */
  isLocked: boolean;
  /** Silences this device in a sync session. The orbs continue. */
  isMuted: boolean;
  /** True after the audio output failed, until it runs again. */
  hasAudioError: boolean;
  /** Replaced when the timeline or a clock mapping changes, not on each beat. */
  beatAnchor: BeatAnchor;
  /** The route that the platform reports. */
  detectedOutputRoute: OutputRoute;
  /** The route whose `outputLatencyMs` applies: the override in the settings, or else the detected one. */
  outputRoute: OutputRoute;
}

export interface MetronomeActions {
  /** Restores the last settings, stopped. */
  loadMetronome(): Promise<void>;
  /** Clamps `bpm`, and fits the accents to a new meter unless `changes` has its own. */
  updateSettings(changes: Partial<MetronomeSettings>): void;
  /** Adds `deltaBpm` to `displayedBpm`. */
  adjustBpm(deltaBpm: number): void;
  /** While true, a leader's edits wait, so that one drag or held button sends one change. */
  setDragging(isDragging: boolean): void;
  /** Applies the settings of `preset` and never starts playback. Ignored while locked. */
  loadPreset(preset: MetronomeSettings & { id: string }): void;
  setPresetId(presetId: string | null): void;
  startPlayback(): void;
  /** A leader stops on the next bar line; a second call stops after the scheduling delay. */
  stopPlayback(): void;
  togglePlayback(): void;
  /** Starts the audio output again after `hasAudioError`. In solo mode this starts playback. */
  retryAudio(): void;
  /** Plays `soundId` once. Does nothing while the click is audible. */
  previewSound(soundId: SoundId): void;
  /** Returns when clicks are heard in [`startTimeMs`, `endTimeMs`), on the local monotonic clock, up to 2 s back. */
  getClickTimesMs(startTimeMs: number, endTimeMs: number): number[];
}

/** The actions of a sync session, through which the sync store drives the metronome. */
export interface MetronomeSyncActions {
  /** Call once the clock offset is known. A leader's click carries on; a member's waits for the first state. */
  enterSync(link: SyncLink): void;
  /** Schedules and sends the leader's current settings. Call it after `enterSync` for a new sync session. */
  broadcastState(): void;
  /** Applies a state from the server, as a member or as a leader who resumes. Sends nothing. */
  applyRemoteState(state: ScheduledState): void;
  /** Locks a leader. A member is locked throughout. */
  setReconnecting(isReconnecting: boolean): void;
  setMuted(isMuted: boolean): void;
  /** Returns to solo mode. The click carries on in phase until `stopPlayback`. */
  leaveSync(): void;
}

export type MetronomeState = MetronomeValues & MetronomeActions & MetronomeSyncActions;
