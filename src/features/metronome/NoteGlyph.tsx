import type { ReactElement } from "react";
import Svg, { Circle, Ellipse, G, Path } from "react-native-svg";

import type { ColorToken } from "@/theme/colors";
import { useColors } from "@/theme/theme-context";

// Coordinates in a view box that is GLYPH_HEIGHT high.
const GLYPH_HEIGHT = 24;
const NOTE_SPACING = 10;
const HEAD_X = 4.6;
const HEAD_Y = 20;
const STEM_X = 7.7;
const BEAM_SPACING = 3.4;

interface NoteGlyphProps {
  /** The denominator of the note value: 4 is a quarter note. */
  noteValue: number;
  /** Several notes are beamed together. */
  noteCount?: number;
  isDotted?: boolean;
  height: number;
  color?: ColorToken;
}

function getFlagPath(y: number): string {
  return `M${STEM_X} ${y}c.6 3.6 5.8 4.4 4.9 10.6c-.5-4-2.6-5.4-4.9-6.4z`;
}

function getBeamPath(y: number, noteCount: number): string {
  return `M${STEM_X} ${y}h${(noteCount - 1) * NOTE_SPACING}v2.2H${STEM_X}z`;
}

/** Draws note values, which the bundled fonts lack. */
export function NoteGlyph({
  noteValue,
  noteCount = 1,
  isDotted,
  height,
  color = "foregroundMedium",
}: NoteGlyphProps): ReactElement {
  const ink = useColors()[color];
  const beamYs = Array.from({ length: Math.max(0, Math.log2(noteValue) - 2) }, (_, index) => 1 + index * BEAM_SPACING);
  const hasFlagOrDot = isDotted || (noteCount === 1 && beamYs.length > 0);
  const width = noteCount * NOTE_SPACING + (hasFlagOrDot ? 4 : 0);

  return (
    <Svg aria-hidden width={(width * height) / GLYPH_HEIGHT} height={height} viewBox={`0 0 ${width} ${GLYPH_HEIGHT}`}>
      {Array.from({ length: noteCount }, (_, noteIndex) => (
        <G key={noteIndex} transform={`translate(${noteIndex * NOTE_SPACING} 0)`} stroke={ink} strokeWidth={1.3}>
          <Ellipse
            cx={HEAD_X}
            cy={HEAD_Y}
            rx={3.3}
            ry={2.2}
            fill={noteValue === 2 ? "none" : ink}
            transform={`rotate(-24 ${HEAD_X} ${HEAD_Y})`}
          />
          <Path d={`M${STEM_X} 1V${HEAD_Y - 1}`} />
        </G>
      ))}
      {beamYs.map((y) => (
        <Path key={y} d={noteCount === 1 ? getFlagPath(y) : getBeamPath(y, noteCount)} fill={ink} />
      ))}
      {isDotted && <Circle cx={12} cy={HEAD_Y} r={1.5} fill={ink} />}
    </Svg>
  );
}
