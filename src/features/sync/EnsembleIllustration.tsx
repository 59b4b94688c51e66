import type { ReactElement } from "react";
import Svg, { Circle, G, Rect } from "react-native-svg";

import { useIsCompact } from "@/features/metronome/useIsCompact";
import { useColors } from "@/theme/theme-context";
import { useWindowLayout } from "@/theme/useWindowLayout";

const VIEW_WIDTH = 320;
const VIEW_HEIGHT = 190;
const COMPACT_HEIGHT = 112;
const MAX_HEIGHT = 240;
const WAVE_RADII = [62, 78, 94];
const DEVICES = [
  { x: 42, scale: 0.72 },
  { x: VIEW_WIDTH / 2, scale: 1 },
  { x: VIEW_WIDTH - 42, scale: 0.72 },
];

/** Three phones on the same downbeat. */
export function EnsembleIllustration(): ReactElement {
  const colors = useColors();
  const { width } = useWindowLayout();
  const height = useIsCompact() ? COMPACT_HEIGHT : Math.min(width / 2, MAX_HEIGHT);
  return (
    <Svg
      aria-hidden
      width={(height * VIEW_WIDTH) / VIEW_HEIGHT}
      height={height}
      viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
    >
      {WAVE_RADII.map((radius, index) => (
        <Circle
          key={radius}
          cx={VIEW_WIDTH / 2}
          cy={VIEW_HEIGHT / 2}
          r={radius}
          fill="none"
          stroke={colors.primary}
          strokeWidth={1.5}
          opacity={0.6 / 2 ** index}
        />
      ))}
      {DEVICES.map(({ x, scale }) => (
        <G key={x} transform={`translate(${x} ${VIEW_HEIGHT / 2}) scale(${scale})`}>
          <Rect
            x={-34}
            y={-62}
            width={68}
            height={124}
            rx={14}
            fill={colors.backgroundElevated}
            stroke={colors.outline}
            strokeWidth={2}
          />
          <Circle cy={-10} r={16} fill={colors.primary} />
          {[-14, 0, 14].map((cx) => (
            <Circle key={cx} cx={cx} cy={24} r={4} fill={colors.outline} />
          ))}
        </G>
      ))}
    </Svg>
  );
}
