export type Orientation = "portrait" | "landscape";

export interface Display {
  /** Hides the status and navigation bars until the returned function is called. */
  hideSystemBars(): () => void;
  /** Holds `orientation` until the returned function is called. Tablets ignore it. */
  lockOrientation(orientation: Orientation): () => void;
}
