import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { RADII, SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme-context";
import { useWindowLayout } from "@/theme/useWindowLayout";

import { useIsCompact } from "./useIsCompact";

interface SummaryItem {
  label: string;
  value: string;
  /** Makes the cell a button. */
  onPress?(): void;
}

/** A strip of labelled values. */
export function SummaryBar({ items }: { items: SummaryItem[] }): ReactElement {
  const styles = useStyles();
  const isCompact = useIsCompact();
  const cellWidthStyle = useWindowLayout().fontScale > 1 ? styles.fittedCell : styles.equalCell;
  return (
    <View style={styles.bar}>
      {items.map(({ label, value, onPress }, index) => {
        const Cell = onPress ? Touchable : View;
        return (
          <Cell
            key={label}
            accessible
            aria-label={`${label}, ${value}`}
            style={[styles.cell, cellWidthStyle, index > 0 && styles.dividedCell, isCompact && styles.compactCell]}
            {...(onPress && { onPress })}
          >
            <Text variant="label" color="foregroundLow" numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {label}
            </Text>
            <Text
              variant={isCompact ? "bodyStrong" : "title"}
              isTabular
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.4}
            >
              {value}
            </Text>
          </Cell>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { flexDirection: "row", borderRadius: RADII.card, backgroundColor: colors.backgroundElevated },
  cell: { alignItems: "center", gap: 2, paddingHorizontal: SPACING.xxs, paddingVertical: SPACING.sm },
  equalCell: { flex: 1 },
  fittedCell: { flexGrow: 1, flexShrink: 1 },
  compactCell: { gap: 0, paddingVertical: SPACING.xs },
  dividedCell: { borderLeftWidth: 1, borderLeftColor: colors.divider },
}));
