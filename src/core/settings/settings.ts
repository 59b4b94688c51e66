import { z } from "zod";

import { DEFAULT_SOUND_ID, SOUND_IDS } from "@/core/metronome/click-sounds";

export const MIN_REFERENCE_A4_HZ = 415;
export const MAX_REFERENCE_A4_HZ = 466;
export const MIN_OUTPUT_LATENCY_MS = -100;
export const MAX_OUTPUT_LATENCY_MS = 500;

export const ORB_STYLES = ["ring", "bounce", "sweep"] as const;
export const APPEARANCES = ["system", "light", "dark"] as const;
export const OUTPUT_ROUTES = ["speaker", "wired", "bluetooth"] as const;

export type OrbStyle = (typeof ORB_STYLES)[number];
export type Appearance = (typeof APPEARANCES)[number];
export type OutputRoute = (typeof OUTPUT_ROUTES)[number];

export const OUTPUT_ROUTE_NAMES: Record<OutputRoute, string> = {
  speaker: "Speaker",
  wired: "Wired",
  bluetooth: "Bluetooth",
};

export const settingsSchema = z.object({
  defaultSoundId: z.enum(SOUND_IDS),
  volume: z.number().min(0).max(1),
  orbStyle: z.enum(ORB_STYLES),
  haptics: z.boolean(),
  keepAwake: z.boolean(),
  referenceA4: z.int().min(MIN_REFERENCE_A4_HZ).max(MAX_REFERENCE_A4_HZ),
  appearance: z.enum(APPEARANCES),
  mixWithOtherApps: z.boolean(),
  outputLatencyMs: z.record(z.enum(OUTPUT_ROUTES), z.int().min(MIN_OUTPUT_LATENCY_MS).max(MAX_OUTPUT_LATENCY_MS)),
  /** `null` follows the route that the platform reports. */
  outputRouteOverride: z.enum(OUTPUT_ROUTES).nullable(),
  fullscreenBeatMarker: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  defaultSoundId: DEFAULT_SOUND_ID,
  volume: 0.8,
  orbStyle: "ring",
  haptics: false,
  keepAwake: true,
  referenceA4: 440,
  appearance: "system",
  mixWithOtherApps: true,
  outputLatencyMs: { speaker: 0, wired: 0, bluetooth: 180 },
  outputRouteOverride: null,
  fullscreenBeatMarker: false,
};
