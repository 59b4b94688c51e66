import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MAX_WIDTHS, SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme-context";
import { useWindowLayout } from "@/theme/useWindowLayout";

import { Text } from "./Text";

/** Aligns the glyph of an icon button, not its touch target, with the gutter. */
const ICON_BUTTON_INSET = 11;

export interface ScreenProps {
  title: string;
  leadingAction?: ReactNode;
  actions?: ReactNode;
  maxWidth?: number;
  /** Children add the `gutter` of `useWindowLayout` themselves, so that lists can scroll from edge to edge. */
  children: ReactNode;
}

/** The header and the top and side safe areas. Screens use it through `TabScreen` or `StackScreen`. */
export function Screen({
  title,
  leadingAction,
  actions,
  maxWidth = MAX_WIDTHS.grid,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { gutter, isLow } = useWindowLayout();
  const isLarge = !isLow && !leadingAction;
  const buttonPadding = gutter - ICON_BUTTON_INSET;
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}>
      <View style={[styles.column, { maxWidth }]}>
        <View
          style={[
            styles.header,
            !isLow && styles.tallHeader,
            { paddingLeft: leadingAction ? buttonPadding : gutter, paddingRight: buttonPadding },
          ]}
        >
          {leadingAction}
          <Text
            variant={isLarge ? "heading" : "title"}
            role="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={isLarge ? 1 : 1.5}
            style={styles.title}
          >
            {title}
          </Text>
          {actions}
        </View>
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, alignItems: "center", backgroundColor: colors.background },
  column: { flex: 1, width: "100%" },
  header: { flexDirection: "row", alignItems: "center" },
  tallHeader: { paddingTop: SPACING.xs, paddingBottom: SPACING.xxs },
  title: { flex: 1 },
}));
