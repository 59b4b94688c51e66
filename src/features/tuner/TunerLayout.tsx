import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { MAX_WIDTHS, RADII, SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme-context";
import { useWindowLayout } from "@/theme/useWindowLayout";

import { Gauge } from "./gauge/Gauge";
import { GuidanceMessage } from "./GuidanceMessage";
import { MeasurementRow } from "./MeasurementRow";
import { PitchTrace } from "./PitchTrace";
import { StabilityBar } from "./StabilityBar";
import { StringRow } from "./StringRow";

const COMPACT_MAX_HEIGHT = 700;

/** The gauge above the details, or beside them in a landscape window. It scrolls only when nothing else fits. */
export function TunerLayout({ toolbar }: { toolbar: ReactNode }): ReactElement {
  const styles = useStyles();
  const { width, height, gutter, widthClass } = useWindowLayout();
  const hasColumns = width > height;
  const isCompact = height < COMPACT_MAX_HEIGHT;
  const isLarge = widthClass !== "narrow" && !isCompact;
  const gap = isCompact ? SPACING.xs : isLarge ? SPACING.lg : SPACING.md;

  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={[
        styles.content,
        hasColumns && styles.columns,
        { paddingHorizontal: gutter, paddingBottom: gap },
      ]}
    >
      {!hasColumns && toolbar}
      <View style={[styles.gaugeArea, hasColumns && { flexGrow: isCompact ? 3 : 4, flexBasis: 0 }]}>
        <View style={[styles.gauge, { maxHeight: isLarge ? 440 : 260 }]}>
          <Gauge />
        </View>
        <GuidanceMessage isLarge={isLarge} />
      </View>
      <View style={[hasColumns ? styles.detailColumn : styles.detailRows, { gap }]}>
        {hasColumns && toolbar}
        <MeasurementRow />
        <View style={[styles.card, isCompact && styles.compactCard, { maxHeight: isLarge ? 240 : 170 }]}>
          <PitchTrace />
          <StabilityBar />
        </View>
        <StringRow maxButtonSize={isCompact ? 48 : isLarge ? 72 : 60} />
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { flexGrow: 1 },
  columns: { flexDirection: "row", columnGap: SPACING.xl },
  gaugeArea: { flexGrow: 3, justifyContent: "center" },

  gauge: { flexGrow: 1, minHeight: 110 },
  detailColumn: { flex: 3, justifyContent: "center" },
  detailRows: {
    flexGrow: 1,
    width: "100%",
    maxWidth: MAX_WIDTHS.text,
    alignSelf: "center",
    justifyContent: "flex-end",
    marginTop: SPACING.xxs,
  },
  card: {
    flexGrow: 1,
    gap: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colors.backgroundElevated,
  },
  compactCard: { gap: SPACING.xxs, paddingVertical: SPACING.xs },
}));
