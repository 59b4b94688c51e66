import { BlurView } from "expo-blur";
import { LinearGradient } from "expo-linear-gradient";
import { createContext, type ReactElement, type ReactNode, type RefObject, useContext } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACING } from "@/theme/metrics";
import { useActiveColorScheme, useColors } from "@/theme/theme-context";
import { useWindowLayout } from "@/theme/useWindowLayout";

/** Hexadecimal alpha. Even the lower value keeps secondary text at 4.5:1 over a page without blur. */
const SCRIM_ALPHAS = { outer: "f7", inner: "e6" };
/** Below this window width, seven touch targets in a row leave almost no padding. */
const COMPACT_WIDTH = 340;

/** The view that Android blurs. iOS blurs whatever is beneath. */
export const BlurTargetContext = createContext<RefObject<View | null> | undefined>(undefined);

/** True where a bar has the width, or lacks the height, for more than one row of controls. */
export function useIsSingleRowBar(): boolean {
  const { widthClass, isLow } = useWindowLayout();
  return isLow || widthClass !== "narrow";
}

interface BlurredBarProps {
  edge: "top" | "bottom";
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A toolbar over the page, with its content inside the safe area. */
export function BlurredBar({ edge, style, children }: BlurredBarProps): ReactElement {
  const { background } = useColors();
  const insets = useSafeAreaInsets();
  const { width } = useWindowLayout();
  const [outerColor, innerColor] = [background + SCRIM_ALPHAS.outer, background + SCRIM_ALPHAS.inner];
  const gutter = width < COMPACT_WIDTH ? SPACING.xxs : SPACING.sm;
  const edgeStyle = edge === "top" ? { top: 0, paddingTop: insets.top } : { bottom: 0, paddingBottom: insets.bottom };

  return (
    <View style={[styles.bar, edgeStyle, { paddingLeft: insets.left + gutter, paddingRight: insets.right + gutter }]}>
      <BlurView
        blurTarget={useContext(BlurTargetContext)}
        blurMethod="dimezisBlurViewSdk31Plus"
        tint={useActiveColorScheme()}
        intensity={30}
        style={StyleSheet.absoluteFill}
      />
      {/* On Android this view also keeps a touch on the bar from the page's gestures, which pass through containers. */}
      <LinearGradient
        colors={edge === "top" ? [outerColor, innerColor] : [innerColor, outerColor]}
        style={StyleSheet.absoluteFill}
      />
      <View style={style}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { position: "absolute", left: 0, right: 0 },
});
