import { isDeepEqual } from "@/core/shared/is-deep-equal";
import { createTaskQueue } from "@/core/shared/task-queue";

import type { AudioClock } from "./audio-clock";
import type { AudioCategory, AudioDevice, AudioFocus } from "./audio-device";

export type AudioUse = "click" | "preview" | "drone" | "tuner" | "sync";

/** The uses that continue in the background, in the order in which they name the notification. */
const NOTIFICATION_TITLES: [AudioUse, string][] = [
  ["sync", "Ensemble sync"],
  ["click", "Metronome"],
  ["drone", "Drone"],
];

/** Applies the platform's audio settings. Calls run one at a time, in order, and reject if the platform refuses. */
export interface DeviceController {
  /** Sets the category, focus and notification for `uses`, and resumes the context. */
  activateDevice(uses: readonly AudioUse[], mixWithOtherApps: boolean): Promise<void>;
  /** Suspends the context and gives up the session. */
  deactivateDevice(): Promise<void>;
  /** Makes the next activation set everything again, since an interruption or a stall undoes it. */
  invalidateActivation(): void;
}

export function createDeviceController(audioDevice: AudioDevice, audioClock: AudioClock): DeviceController {
  const enqueueTask = createTaskQueue();
  let activeCategory: AudioCategory | null = null;
  let activeFocus: AudioFocus | null = "none";
  /** `undefined` after a failed update, which may have left the notification on screen. */
  let activeTitle: string | null | undefined = null;

  function applyFocus(focus: AudioFocus): void {
    if (focus !== activeFocus) audioDevice.setFocus(focus);
    activeFocus = focus;
  }

  async function applyNotification(title: string | null): Promise<void> {
    if (title === activeTitle) return;
    activeTitle = undefined;
    await audioDevice.setNotification(title);
    activeTitle = title;
  }

  async function applyCategory(category: AudioCategory): Promise<void> {
    if (isDeepEqual(category, activeCategory)) return;
    audioClock.startMonitoring();
    // After a stall the context still reports that it runs, and would ignore `resume`.
    if (!audioClock.isRunning()) await audioDevice.getGraph().suspend();
    await audioDevice.activateSession(category);
    await audioClock.startClock();
    audioClock.resetMapping();
    activeCategory = category;
  }

  return {
    activateDevice(uses, mixWithOtherApps) {
      const title = NOTIFICATION_TITLES.find(([use]) => uses.includes(use))?.[1] ?? null;
      const heldFocus = mixWithOtherApps ? "shared" : "exclusive";
      const activation = enqueueTask(async () => {
        applyFocus(title === null ? "none" : heldFocus);
        // The recording category ends with the tuner, not with the idle timeout.
        if (uses.length > 0 || activeCategory?.isRecording) {
          await applyCategory({ isRecording: uses.includes("tuner"), mixWithOtherApps });
        }
      });
      // The sound neither waits for the notification nor fails with it. The next activation tries again.
      enqueueTask(() => applyNotification(title)).catch(() => {});
      return activation;
    },
    deactivateDevice: () =>
      enqueueTask(async () => {
        activeCategory = null;
        await audioClock.stopClock();
        await audioDevice.deactivateSession();
      }),
    invalidateActivation() {
      activeCategory = null;
      activeFocus = null;
    },
  };
}
