/** `dismissed` means that the user closed the system's dialog without an answer. */
export type PermissionResult = "granted" | "denied" | "dismissed";

export interface MicrophoneListener {
  /** Receives consecutive mono blocks of any length. */
  onBlock(samples: Float32Array, sampleRateHz: number): void;
  onError(): void;
}

/** Wait for `start` or `stop` to settle before calling either again. */
export interface Microphone {
  /** Never shows a dialog. */
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<PermissionResult>;
  /** Rejects if the input cannot be opened, for example while another app holds it. */
  start(listener: MicrophoneListener): Promise<void>;
  /** Never rejects, and does nothing if the microphone is off. */
  stop(): Promise<void>;
}
