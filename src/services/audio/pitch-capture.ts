import type { Unsubscribe } from "@/core/shared/emitter";
import { createTaskQueue } from "@/core/shared/task-queue";

import type { Services } from "../services";
import type { AudioLease, AudioSession, AudioSessionEvent } from "./audio-session";
import type { PermissionResult } from "./microphone";
import { createPitchRecording, type PitchRecording, type PitchRecordingOptions } from "./pitch-recording";

/** A device change needs one restart. This many failures within the window will not be fixed by another. */
const MAX_FAILURE_COUNT = 3;
const FAILURE_WINDOW_MS = 15_000;
/** Starting the recorder changes the route itself, which must not restart it. */
const ROUTE_SETTLING_MS = 1000;

export type CaptureStatus =
  | "off"
  /** The system's dialog is open, or was closed without an answer. */
  | "needs-permission"
  | "denied"
  | "listening"
  /** A call or another app has the audio. */
  | "busy"
  | "failed";

export interface PitchCapture {
  /** Asks for a missing permission. After a refusal it only checks, because Android's dialog would loop. */
  setActive(isActive: boolean): void;
  /** Starts again at the user's request, and asks for permission if it is missing. */
  retry(): void;
}

interface PitchCaptureOptions extends Pick<PitchRecordingOptions, "inputs" | "onFrame"> {
  services: Pick<Services, "microphone" | "clock">;
  audioSession: AudioSession;
  onStatusChange(status: CaptureStatus): void;
}

/** Keeps the microphone running while active, and restarts it after whatever stops it. */
export function createPitchCapture(options: PitchCaptureOptions): PitchCapture {
  const { services, audioSession, inputs, onFrame, onStatusChange } = options;
  const { microphone, clock } = services;
  const enqueueTask = createTaskQueue();
  let isActive = false;
  let unsubscribeFromSession: Unsubscribe | undefined;
  let permission: PermissionResult | null = null;
  let lease: AudioLease | null = null;
  let recording: PitchRecording | null = null;
  let startTimeMs = 0;
  let failureTimesMs: number[] = [];

  async function updatePermission(): Promise<void> {
    if (await microphone.hasPermission()) {
      permission = "granted";
    } else if (permission === null || permission === "granted") {
      onStatusChange("needs-permission");
      permission = await microphone.requestPermission();
    }
  }

  async function stopRecording(): Promise<void> {
    if (recording === null) return;
    recording.close();
    recording = null;
    await microphone.stop();
    audioSession.resetClockMapping();
  }

  async function startIfActive(): Promise<CaptureStatus> {
    if (isActive) await updatePermission();
    if (permission === "denied") return "denied";
    if (permission === "dismissed") return "needs-permission";
    // Checked after each wait, because the user may have left meanwhile.
    if (!isActive) return "off";
    lease ??= audioSession.acquireLease("tuner");
    const isSessionReady = await lease.ready;
    return isActive ? startRecording(isSessionReady) : "off";
  }

  async function startRecording(isSessionReady: boolean): Promise<CaptureStatus> {
    recording = createPitchRecording({ clock, inputs, onFrame, onFailure: handleFailure });
    try {
      await microphone.start(recording);
    } catch {
      // During a call, the system refuses the audio session as well as the input.
      return isSessionReady ? "failed" : "busy";
    }
    audioSession.resetClockMapping();
    startTimeMs = clock.getMonotonicTimeMs();
    return "listening";
  }

  /** Stops the recorder, and then enters the status that `getNextStatus` resolves to. */
  function enqueueTransition(getNextStatus: () => Promise<CaptureStatus>): void {
    void enqueueTask(async () => {
      await stopRecording();
      const status = await getNextStatus().catch((): CaptureStatus => "failed");
      if (status !== "listening") {
        await stopRecording();
        lease?.release();
        lease = null;
      }
      onStatusChange(status);
    });
  }

  function handleFailure(): void {
    const timeMs = clock.getMonotonicTimeMs();
    failureTimesMs = [...failureTimesMs.filter((earlierMs) => timeMs - earlierMs < FAILURE_WINDOW_MS), timeMs];
    enqueueTransition(failureTimesMs.length < MAX_FAILURE_COUNT ? startIfActive : async () => "failed");
  }

  function handleSessionEvent(event: AudioSessionEvent): void {
    const isRouteSettled = recording !== null && clock.getMonotonicTimeMs() - startTimeMs > ROUTE_SETTLING_MS;
    if (event === "interruption-began" && recording !== null) enqueueTransition(async () => "busy");
    if (event === "interruption-ended") enqueueTransition(startIfActive);
    if (event === "route-changed" && isRouteSettled) enqueueTransition(startIfActive);
  }

  return {
    setActive(shouldBeActive) {
      if (shouldBeActive === isActive) return;
      isActive = shouldBeActive;
      if (isActive) unsubscribeFromSession = audioSession.subscribe(handleSessionEvent);
      else unsubscribeFromSession?.();
      enqueueTransition(startIfActive);
    },
    retry() {
      permission = null;
      failureTimesMs = [];
      enqueueTransition(startIfActive);
    },
  };
}
