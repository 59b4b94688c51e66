import type { ReactElement } from "react";
import { View } from "react-native";
import { useShallow } from "zustand/react/shallow";

import { useMetronomeStore } from "@/stores/store-hooks";
import { RADII, SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme-context";

import { BeatLight } from "./BeatLight";
import { selectShownAccents } from "../selectors";
import { useBeatPosition } from "./useBeatPosition";

const MAX_SINGLE_ROW_BEATS = 6;
const CELL_WIDTH = 17;

/** The beat at the size of a toolbar. It shrinks with its row. */
export function BeatDots(): ReactElement {
  const styles = useStyles();
  const accents = useMetronomeStore(useShallow(selectShownAccents));
  const position = useBeatPosition();
  const columnCount = accents.length > MAX_SINGLE_ROW_BEATS ? Math.ceil(accents.length / 2) : accents.length;

  return (
    <View aria-hidden style={[styles.dots, { width: Math.min(columnCount, MAX_SINGLE_ROW_BEATS) * CELL_WIDTH }]}>
      {accents.map((accent, beatIndex) => (
        <View key={beatIndex} style={[styles.cell, { width: `${Math.floor(100 / columnCount)}%` }]}>
          <View style={[styles.dot, accent === "accent" && styles.accentedDot]}>
            <BeatLight beatIndex={beatIndex} accent={accent} position={position} />
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dots: {
    flexShrink: 1,
    maxWidth: "100%",
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    rowGap: SPACING.xxs,
  },
  cell: { alignItems: "center" },
  dot: { width: "56%", aspectRatio: 1, borderRadius: RADII.full, backgroundColor: colors.outline },
  accentedDot: { width: "78%" },
}));
