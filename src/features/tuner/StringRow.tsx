import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { clamp } from "@/core/shared/clamp";
import { getStringMidis, getWrittenName } from "@/core/tuner/tuner-setup";
import { useTunerStore } from "@/stores/store-hooks";
import { MIN_TOUCH_SIZE, SPACING } from "@/theme/metrics";

import { StringButton } from "./StringButton";

const MIN_GAP = SPACING.xxs;

/** Splits the strings into rows of equal length when one row cannot hold them at the minimum touch size. */
function getColumnCount(stringCount: number, width: number): number {
  const maxColumnCount = Math.max(1, Math.floor((width + MIN_GAP) / (MIN_TOUCH_SIZE + MIN_GAP)));
  return Math.ceil(stringCount / Math.ceil(stringCount / maxColumnCount));
}

export function StringRow({ maxButtonSize }: { maxButtonSize: number }): ReactElement | null {
  const setup = useTunerStore((state) => state.setup);
  const [width, setWidth] = useState(0);
  const midis = getStringMidis(setup.instrument);
  if (midis.length === 0) return null;

  const columnCount = width === 0 ? midis.length : getColumnCount(midis.length, width);
  const size = clamp(Math.floor(width / columnCount) - 2 * MIN_GAP, MIN_TOUCH_SIZE, maxButtonSize);
  return (
    <View style={styles.row} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {midis.map((midi, index) => (
        <View key={index} style={[styles.cell, { width: `${Math.floor(1000 / columnCount) / 10}%` }]}>
          <StringButton index={index} name={getWrittenName(midi, setup)} size={size} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", rowGap: MIN_GAP },
  cell: { alignItems: "center" },
});
