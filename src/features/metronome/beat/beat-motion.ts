import type { BeatPosition } from "@/core/metronome/beat-position";
import type { OrbStyle } from "@/core/settings/settings";

import type { Orb, OrbLayout } from "./orb-layout";

/** `fade` replaces each orb style under reduced motion. */
export type CueStyle = OrbStyle | "fade";

/** The centre, scale and opacity of the shape that announces the next beat. */
interface CueFrame {
  x: number;
  y: number;
  scale: number;
  opacity: number;
}

// Fractions of the layout's `maxDiameter`.
export const BALL_DIAMETER_RATIO = 0.18;
const ARC_HEIGHT_RATIOS = { beat: 0.22, downbeat: 0.36 };
/** How far the highest arc rises above the cells of the first row. */
export const BALL_OVERSHOOT_RATIO = 0.2;
const RING_TRAVEL_RATIO = 0.42;

/** A silent bar hides the beat from the eye as well. */
export function isBeatVisible(position: BeatPosition | null): position is BeatPosition {
  "worklet";
  return position !== null && !position.isMutedBar;
}

/** 1 when beat `beatIndex` is heard, falling to 0 at the next beat. */
export function getBeatBrightness(position: BeatPosition | null, beatIndex: number): number {
  "worklet";
  return isBeatVisible(position) && position.beatIndex === beatIndex ? 1 - position.phase ** 4 : 0;
}

/** 0 when the downbeat is heard, rising to 1 at the next one. */
export function getBarPhase(position: BeatPosition): number {
  "worklet";
  return (position.beatIndex + position.phase) / position.beatsPerBar;
}

export function isDownbeatNext(position: BeatPosition): boolean {
  "worklet";
  return position.beatIndex === position.beatsPerBar - 1;
}

/** Closes on the next orb at a constant speed. At scale 1 the ring has the layout's `maxDiameter`. */
function getRingFrame(layout: OrbLayout, nextOrb: Orb, phase: number): CueFrame {
  "worklet";
  const scale = nextOrb.diameter / layout.maxDiameter + RING_TRAVEL_RATIO * (1 - phase);
  return { x: nextOrb.x, y: nextOrb.y, scale, opacity: Math.min(1, 1.5 * phase) };
}

/** Follows a parabola from the top of one orb to the top of the next, and a higher one to the downbeat. */
function getBallFrame(layout: OrbLayout, orb: Orb, nextOrb: Orb, position: BeatPosition): CueFrame {
  "worklet";
  const { phase } = position;
  const startY = orb.y - orb.diameter / 2;
  const endY = nextOrb.y - nextOrb.diameter / 2;
  const arcHeight =
    layout.maxDiameter * (isDownbeatNext(position) ? ARC_HEIGHT_RATIOS.downbeat : ARC_HEIGHT_RATIOS.beat);
  const ballRadius = (layout.maxDiameter * BALL_DIAMETER_RATIO) / 2;
  return {
    x: orb.x + (nextOrb.x - orb.x) * phase,
    y: startY + (endY - startY) * phase - 4 * arcHeight * phase * (1 - phase) - ballRadius,
    scale: 1,
    opacity: 1,
  };
}

/** Crosses one cell per beat. At the end of a row it fades out, and enters the next row from the left. */
function getLineFrame(layout: OrbLayout, orb: Orb, nextOrb: Orb, phase: number): CueFrame {
  "worklet";
  const nearestOrb = phase < 0.5 ? orb : nextOrb;
  const isWrapping = nextOrb.x <= orb.x;
  return {
    x: nearestOrb.x + (phase - Math.round(phase)) * layout.cell.width,
    y: nearestOrb.y,
    scale: 1,
    opacity: isWrapping ? Math.min(1, 8 * Math.abs(phase - 0.5)) : 1,
  };
}

/** Every style reaches the next orb exactly when its click is heard. */
export function getCueFrame(style: CueStyle, layout: OrbLayout, position: BeatPosition): CueFrame | null {
  "worklet";
  const orb = layout.orbs[position.beatIndex];
  const nextOrb = layout.orbs[(position.beatIndex + 1) % position.beatsPerBar];
  // After a meter change, the position can be a few frames ahead of the layout.
  if (orb === undefined || nextOrb === undefined) return null;

  switch (style) {
    case "ring":
      return getRingFrame(layout, nextOrb, position.phase);
    case "fade":
      return { ...getRingFrame(layout, nextOrb, 0.7), opacity: position.phase };
    case "bounce":
      return getBallFrame(layout, orb, nextOrb, position);
    case "sweep":
      return getLineFrame(layout, orb, nextOrb, position.phase);
  }
}
