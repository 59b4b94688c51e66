import type { ReactElement } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";
import Animated, { useAnimatedProps } from "react-native-reanimated";

import { formatProgress } from "@/core/metronome/labels";
import { useColors } from "@/theme/theme-context";
import { TEXT_STYLES } from "@/theme/typography";

import { useBeatPosition } from "./useBeatPosition";

const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

interface ProgressTextProps {
  isVisible?: boolean;
  /** Shown while nothing plays. */
  idleText?: string;
}

/** The bar count and elapsed time. It is a text input because the UI thread can set the text of no other view. */
export function ProgressText({ isVisible, idleText = "" }: ProgressTextProps): ReactElement {
  const { foregroundMedium } = useColors();
  const position = useBeatPosition(isVisible);
  const animatedProps = useAnimatedProps<TextInputProps & { text: string }>(() => {
    const current = position.get();
    const text = current === null ? idleText : formatProgress(current);
    // `text` is a prop of the native view only. React renders `defaultValue`, until the first frame.
    return { text, defaultValue: text };
  });

  return (
    <AnimatedTextInput
      readOnly
      aria-label="Bar and elapsed time"
      tabIndex={-1}
      maxFontSizeMultiplier={1.4}
      animatedProps={animatedProps}
      style={[styles.text, { color: foregroundMedium }]}
    />
  );
}

const styles = StyleSheet.create({
  text: { ...TEXT_STYLES.mono, alignSelf: "stretch", padding: 0, textAlign: "center", pointerEvents: "none" },
});
