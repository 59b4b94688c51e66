import type { Accent } from "@/core/metronome/metronome-settings";
import { clamp } from "@/core/shared/clamp";
import { MIN_TOUCH_SIZE } from "@/theme/metrics";

import type { Size } from "../useMeasuredSize";

const MAX_COLUMN_COUNT = 12;
/** Room for the rings of the outer orbs, unless the touch targets need it. */
const ROW_MARGIN = 18;
/** Larger orbs would cover enough of the screen to count as a flash. */
const MAX_DIAMETER = 136;
/** The rest of a cell is for the cue above the orb and the subdivision dots below it. */
const DIAMETER_PER_CELL = { width: 0.84, height: 0.64 };
const DIAMETER_RATIOS: Record<Accent, number> = { accent: 0.88, normal: 0.76, mute: 0.76 };

/** `x` and `y` are the centre of both the orb and its cell. */
export interface Orb {
  x: number;
  y: number;
  diameter: number;
  accent: Accent;
}

export interface OrbLayout {
  orbs: Orb[];
  /** The touch target of each orb. */
  cell: Size;
  /** The diameter of the first orb, which is the largest. */
  maxDiameter: number;
  height: number;
}

/** Wraps one orb per accent into centred rows. The result is taller than `size` only if the targets need it. */
export function getOrbLayout(accents: readonly Accent[], size: Size): OrbLayout {
  const maxColumnCount = clamp(Math.floor(size.width / MIN_TOUCH_SIZE), 1, MAX_COLUMN_COUNT);
  const rowCount = Math.ceil(accents.length / maxColumnCount);
  const columnCount = Math.ceil(accents.length / rowCount);
  const cellHeight = Math.max(MIN_TOUCH_SIZE, size.height / rowCount);
  const cellWidth = clamp((size.width - 2 * ROW_MARGIN) / columnCount, MIN_TOUCH_SIZE, 1.5 * cellHeight);
  const cell = { width: cellWidth, height: cellHeight };
  const maxDiameter = Math.min(
    cell.width * DIAMETER_PER_CELL.width,
    cell.height * DIAMETER_PER_CELL.height,
    MAX_DIAMETER,
  );

  const orbs = accents.map((accent, beatIndex) => {
    const rowIndex = Math.floor(beatIndex / columnCount);
    const rowLength = Math.min(columnCount, accents.length - rowIndex * columnCount);
    return {
      x: size.width / 2 + ((beatIndex % columnCount) - (rowLength - 1) / 2) * cell.width,
      y: (rowIndex + 0.5) * cell.height,
      diameter: Math.round(maxDiameter * (beatIndex === 0 ? 1 : DIAMETER_RATIOS[accent])),
      accent,
    };
  });
  return { orbs, cell, maxDiameter, height: rowCount * cell.height };
}
