import type { Page } from "@playwright/test";

/** One screen or state. Each capture starts from a fresh install. */
export interface Scene {
  /** Starts with the feature's name: "tuner-denied". */
  name: string;
  /** The route and the preview's query parameters: "/tuner?microphone=denied". */
  path: string;
  /** Brings the loaded page into the state. It runs at 390 x 844; the window is then resized for each capture. */
  prepare?(page: Page): Promise<unknown>;
}
