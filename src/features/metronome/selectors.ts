import { formatSettingsChange } from "@/core/metronome/labels";
import type { Accent, MetronomeSettings } from "@/core/metronome/metronome-settings";
import type { MetronomeValues } from "@/stores/metronome-state";

/** A member sees what is heard now; a player who edits sees the edit at once. */
export function selectShownSettings(state: MetronomeValues): MetronomeSettings {
  return state.mode === "member" ? state.activeSettings : state.settings;
}

export function selectShownBpm(state: MetronomeValues): number {
  return state.mode === "member" ? state.activeSettings.bpm : state.displayedBpm;
}

/** True while a new number of beats waits for the bar line. */
export function selectIsBeatCountPending(state: MetronomeValues): boolean {
  return state.settings.beatsPerBar !== state.activeSettings.beatsPerBar;
}

/** The accents of the bar that is playing, one per beat. */
export function selectShownAccents(state: MetronomeValues): Accent[] {
  return (selectIsBeatCountPending(state) ? state.activeSettings : selectShownSettings(state)).accents;
}

export function selectPendingChangeText({ pendingChange, activeSettings, settings }: MetronomeValues): string | null {
  switch (pendingChange) {
    case "start":
      return "Starting";
    case "stop":
      return "Stopping at the next bar";
    case "settings":
      return `${formatSettingsChange(activeSettings, settings)} at the next bar`;
    case null:
      return null;
  }
}

/** What the play button does next. A leader's first Stop waits for the bar line, and a second does not. */
export function selectPlaybackAction({ running, pendingChange }: MetronomeValues): "Play" | "Stop" | "Stop now" {
  if (!running) return "Play";
  return pendingChange === "stop" ? "Stop now" : "Stop";
}

/** Why the click is not what the controls suggest, in a word or two for a toolbar. */
export function selectAlertText(state: MetronomeValues, isReconnecting: boolean): string | null {
  if (state.hasAudioError) return "No sound";
  if (isReconnecting) return "Reconnecting";
  if (state.pendingChange === "stop") return "Stopping";
  if (state.pendingChange === "settings") return `${formatSettingsChange(state.activeSettings, state.settings)} next`;
  return state.isMuted ? "Muted" : null;
}
