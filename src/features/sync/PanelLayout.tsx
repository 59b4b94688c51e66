import type { ReactElement, ReactNode } from "react";
import { ScrollView, type ScrollViewProps, StyleSheet, View } from "react-native";

import { SPACING } from "@/theme/metrics";
import { useWindowLayout } from "@/theme/useWindowLayout";

interface PanelLayoutProps {
  /** What is read from a distance. It takes the spare room. */
  main: ReactNode;
  details: ReactNode;
  /** A row of buttons that never scrolls out of view. */
  actions: ReactNode;
}

/** One column in a narrow window; otherwise `main` beside `details` and `actions`. */
export function PanelLayout({ main, details, actions }: PanelLayoutProps): ReactElement {
  const { widthClass, gutter, isLow } = useWindowLayout();
  const actionRow = <View style={styles.actions}>{actions}</View>;

  if (widthClass === "narrow") {
    return (
      <View style={[styles.column, { paddingHorizontal: gutter }]}>
        <ScrollingColumn>
          {main}
          {details}
        </ScrollingColumn>
        {actionRow}
      </View>
    );
  }
  return (
    <View style={[styles.columns, { paddingHorizontal: gutter, gap: gutter }, !isLow && styles.tallColumns]}>
      <View style={styles.mainColumn}>
        <ScrollingColumn>{main}</ScrollingColumn>
      </View>
      <View style={[styles.column, styles.sideColumn]}>
        <ScrollingColumn style={!isLow && styles.fittedColumn}>{details}</ScrollingColumn>
        {actionRow}
      </View>
    </View>
  );
}

function ScrollingColumn({ style, children }: Pick<ScrollViewProps, "style" | "children">): ReactElement {
  return (
    <ScrollView style={style} alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: "row" },
  tallColumns: { paddingBottom: SPACING.md },
  mainColumn: { flex: 1.3, paddingBottom: SPACING.xs },
  column: { flex: 1 },
  sideColumn: { justifyContent: "center" },
  fittedColumn: { flexGrow: 0 },
  content: { flexGrow: 1, gap: SPACING.sm },
  actions: { flexDirection: "row", gap: SPACING.sm, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
});
