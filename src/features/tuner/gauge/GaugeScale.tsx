import type { ReactElement } from "react";
import Svg, { Line, Text as SvgText } from "react-native-svg";

import { clamp } from "@/core/shared/clamp";
import { isInTune } from "@/core/tuner/measurement";
import { MAX_CENTS } from "@/core/tuner/tuner-reading";
import { useColors } from "@/theme/theme-context";
import { FONTS } from "@/theme/typography";

import { formatCents } from "../tuner-text";
import { ARC_RADIUS, GAUGE_HEIGHT, GAUGE_WIDTH, MAX_ANGLE_DEGREES, PIVOT } from "./gauge-geometry";

const TICK_STEP_CENTS = 2.5;
const TICK_CENTS = Array.from(
  { length: (2 * MAX_CENTS) / TICK_STEP_CENTS + 1 },
  (_, index) => index * TICK_STEP_CENTS - MAX_CENTS,
);
const LABELLED_CENTS = [-50, -25, 0, 25, 50];
const LABEL_SIZE = 11;
/** Labels keep their size on a smaller gauge, down to the scale at which they would touch the ticks. */
const MIN_LABEL_SCALE = 0.65;

function getPoint(cents: number, radius: number): { x: number; y: number } {
  const radians = ((cents / MAX_CENTS) * MAX_ANGLE_DEGREES * Math.PI) / 180;
  return { x: PIVOT.x + radius * Math.sin(radians), y: PIVOT.y - radius * Math.cos(radians) };
}

function getLabelPoint(cents: number): { x: number; y: number } {
  if (Math.abs(cents) < MAX_CENTS) return getPoint(cents, ARC_RADIUS + 12);
  // Outside the ends of the arc there is no room, so their labels go below.
  const { x, y } = getPoint(cents, ARC_RADIUS - 14);
  return { x, y: y + 27 };
}

export function GaugeScale({ scale }: { scale: number }): ReactElement {
  const colors = useColors();
  return (
    <Svg
      aria-hidden
      width={GAUGE_WIDTH * scale}
      height={GAUGE_HEIGHT * scale}
      viewBox={`0 0 ${GAUGE_WIDTH} ${GAUGE_HEIGHT}`}
    >
      {TICK_CENTS.map((cents) => {
        const isMajor = LABELLED_CENTS.includes(cents);
        const outer = getPoint(cents, ARC_RADIUS);
        const inner = getPoint(cents, ARC_RADIUS - (isMajor ? 22 : cents % 5 === 0 ? 15 : 9));
        const color = isInTune(cents) ? colors.success : isMajor ? colors.foregroundMedium : colors.outline;
        return (
          <Line
            key={cents}
            x1={inner.x}
            y1={inner.y}
            x2={outer.x}
            y2={outer.y}
            stroke={color}
            strokeWidth={2}
            strokeLinecap="round"
          />
        );
      })}
      {LABELLED_CENTS.map((cents) => (
        <SvgText
          key={cents}
          {...getLabelPoint(cents)}
          fill={colors.foregroundLow}
          fontFamily={FONTS.mono}
          fontSize={LABEL_SIZE / clamp(scale, MIN_LABEL_SCALE, 1)}
          textAnchor="middle"
        >
          {formatCents(cents)}
        </SvgText>
      ))}
    </Svg>
  );
}
