import { Children, isValidElement, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import { RADII } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme-context";

/** A card with a divider between its children. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.card}>
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && styles.dividedRow}>
          {row}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { borderRadius: RADII.card, backgroundColor: colors.backgroundElevated },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.divider },
}));
