import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";

import { IN_TUNE_CENTS } from "@/core/tuner/measurement";
import { TRACE_POINT_COUNT, type TunerDisplay } from "@/core/tuner/tuner-display";
import { MAX_CENTS } from "@/core/tuner/tuner-reading";
import { useTunerStore } from "@/stores/store-hooks";
import { useColors } from "@/theme/theme-context";

const STROKE_WIDTH = 2;

interface Size {
  width: number;
  height: number;
}

function getY(cents: number, { height }: Size): number {
  return height / 2 - (cents / MAX_CENTS) * (height / 2 - STROKE_WIDTH);
}

/** The newest point is at the right edge. The line breaks at a gap and at a change of note. */
function getTracePath(trace: TunerDisplay["trace"], size: Size): string {
  const stepX = (size.width - 2 * STROKE_WIDTH) / (TRACE_POINT_COUNT - 1);
  const commands = trace.map((point, index) => {
    if (point === null) return "";
    const x = size.width - STROKE_WIDTH - (trace.length - 1 - index) * stepX;
    return `${trace[index - 1]?.midi === point.midi ? "L" : "M"}${x.toFixed(1)} ${getY(point.cents, size).toFixed(1)}`;
  });
  return commands.join("");
}

/** The last six seconds, against the in-tune band. */
export function PitchTrace(): ReactElement {
  const colors = useColors();
  const trace = useTunerStore(({ display }) => display.trace);
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const bandTop = getY(IN_TUNE_CENTS, size);
  const bandHeight = Math.abs(getY(-IN_TUNE_CENTS, size) - bandTop);
  return (
    <View aria-hidden style={styles.container} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <Svg width={size.width} height={size.height} style={StyleSheet.absoluteFill}>
        <Rect y={bandTop} width={size.width} height={bandHeight} rx={3} fill={colors.success} fillOpacity={0.22} />
        <Path
          d={getTracePath(trace, size)}
          stroke={colors.foregroundHigh}
          strokeWidth={STROKE_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
          fill="none"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, minHeight: 28 },
});
