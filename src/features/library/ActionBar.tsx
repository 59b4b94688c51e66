import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { MAX_WIDTHS, SPACING } from "@/theme/metrics";
import { useWindowLayout } from "@/theme/useWindowLayout";

/** The buttons below a list. They share its width, and wrap when large text needs it. */
export function ActionBar({ children }: { children: ReactNode }): ReactElement {
  const { gutter } = useWindowLayout();
  return (
    <View style={[styles.bar, { paddingHorizontal: gutter }]}>
      {Children.map(children, (child) => (
        <View style={styles.action}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    width: "100%",
    maxWidth: MAX_WIDTHS.text,
    alignSelf: "center",
    flexDirection: "row",
    flexWrap: "wrap",
    gap: SPACING.xs,
    paddingVertical: SPACING.xs,
  },
  action: { flexGrow: 1 },
});
