import { getStateSettings } from "@/core/metronome/scheduled-state";
import type { AudioSession } from "@/services/audio/audio-session";
import type { Playback } from "@/services/metronome/playback";
import type { TimelinePlayer } from "@/services/metronome/timeline-player";

import type { MetronomeSyncActions, MetronomeValues } from "./metronome-state";

interface SyncActionDependencies {
  audioSession: AudioSession;
  player: TimelinePlayer;
  playback: Playback;
  getValues(): MetronomeValues;
  publishValues(changes: Partial<MetronomeValues>): void;
  saveSettings(): void;
}

/** Apart from `enterSync`, the actions do nothing in solo mode. */
export function createSyncActions(dependencies: SyncActionDependencies): MetronomeSyncActions {
  const { audioSession, player, playback, getValues, publishValues, saveSettings } = dependencies;
  const isSolo = (): boolean => getValues().mode === "solo";

  return {
    enterSync(link) {
      playback.enterSync(link);
      const isMember = link.role === "member";
      publishValues({ mode: link.role, isLocked: isMember, presetId: isMember ? null : getValues().presetId });
    },
    broadcastState: playback.broadcastState,
    applyRemoteState(state) {
      if (isSolo()) return;
      playback.applyRemoteState(state);
      publishValues({ settings: getStateSettings(state) });
    },
    setReconnecting(isReconnecting) {
      if (getValues().mode === "leader") publishValues({ isLocked: isReconnecting });
    },
    setMuted(isMuted) {
      if (isSolo()) return;
      publishValues({ isMuted });
      player.setMuted(isMuted);
      // The interruption that muted this device may never report its end.
      if (!isMuted) audioSession.recoverAudio();
    },
    leaveSync() {
      if (isSolo()) return;
      const { isMuted, hasAudioError } = getValues();
      playback.leaveSync();
      // Solo mode has no mute, and a silent device must not start to click by itself.
      if (isMuted || hasAudioError) playback.stopPlayback();
      player.setMuted(false);
      publishValues({ mode: "solo", isLocked: false, isMuted: false });
      saveSettings();
    },
  };
}
