import { Children, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import { MAX_WIDTHS, SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme-context";
import { useWindowLayout } from "@/theme/useWindowLayout";

/** The buttons below a list. They share its width, and wrap when large text needs it. */
export function ActionBar({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { gutter } = useWindowLayout();
  return (
    <View style={styles.bar}>
      <View style={[styles.actions, { paddingHorizontal: gutter }]}>
        {Children.map(children, (child) => (
          <View style={styles.action}>{child}</View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.divider },
  actions: {
    width: "100%",
    maxWidth: MAX_WIDTHS.text,
    alignSelf: "center",
    flexDirection: "row",
    flexWrap: "wrap",
    gap: SPACING.xs,
    paddingVertical: SPACING.xs,
  },
  action: { flexGrow: 1 },
}));
