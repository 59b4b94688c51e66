import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { SPACING } from "@/theme/metrics";
import { useWindowLayout } from "@/theme/useWindowLayout";

import { useHasLargeText } from "./layout-hooks";

interface PanelLayoutProps {
  /** What is read from a distance. It takes the spare room. */
  main: ReactNode;
  details: ReactNode;
  /** A row of buttons. It scrolls only with large text, when it would take too much of the window. */
  actions: ReactNode;
}

/** One column in a narrow window; otherwise `main` beside `details` and `actions`. */
export function PanelLayout({ main, details, actions }: PanelLayoutProps): ReactElement {
  const { widthClass, gutter, isLow } = useWindowLayout();
  const isActionRowPinned = !useHasLargeText();
  const actionRow = <View style={styles.actions}>{actions}</View>;
  // The gutter is inside the scroll view, which would otherwise clip the rings around the orbs.
  const mainContentStyle = [styles.content, { paddingHorizontal: gutter }];

  if (widthClass === "narrow") {
    return (
      <>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={mainContentStyle}>
          {main}
          {details}
          {!isActionRowPinned && actionRow}
        </ScrollView>
        {isActionRowPinned && <View style={{ paddingHorizontal: gutter }}>{actionRow}</View>}
      </>
    );
  }
  return (
    <View style={[styles.columns, { paddingRight: gutter }, !isLow && styles.tallColumns]}>
      <View style={styles.mainColumn}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={mainContentStyle}>
          {main}
        </ScrollView>
      </View>
      <View style={styles.sideColumn}>
        <ScrollView
          alwaysBounceVertical={false}
          style={!isLow && styles.fittedDetails}
          contentContainerStyle={styles.content}
        >
          {details}
          {!isActionRowPinned && actionRow}
        </ScrollView>
        {isActionRowPinned && actionRow}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: "row" },
  tallColumns: { paddingBottom: SPACING.md },
  mainColumn: { flex: 1.35, paddingBottom: SPACING.xs },
  sideColumn: { flex: 1, justifyContent: "center" },
  fittedDetails: { flexGrow: 0 },
  content: { flexGrow: 1, gap: SPACING.sm },
  actions: { flexDirection: "row", gap: SPACING.sm, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
});
