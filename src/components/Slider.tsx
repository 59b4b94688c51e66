import NativeSlider from "@react-native-community/slider";
import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { MIN_TOUCH_SIZE } from "@/theme/metrics";
import { useColors } from "@/theme/theme-context";

interface SliderProps {
  /** Read by screen readers. */
  label: string;
  value: number;
  minimum: number;
  maximum: number;
  step: number;
  disabled?: boolean;
  focusable?: boolean;
  style?: StyleProp<ViewStyle>;
  /** A screen reader's adjustment arrives only here, so this must apply the value. */
  onChange(value: number): void;
}

export function Slider({ label, value, minimum, maximum, style, onChange, ...props }: SliderProps): ReactElement {
  const colors = useColors();
  return (
    <NativeSlider
      {...props}
      // The library treats 0 as no value, and would leave the thumb where it was.
      value={value === 0 ? Number.EPSILON : value}
      accessibilityLabel={label}
      minimumValue={minimum}
      maximumValue={maximum}
      minimumTrackTintColor={colors.foregroundHigh}
      maximumTrackTintColor={colors.outline}
      thumbTintColor={colors.foregroundHigh}
      tapToSeek
      style={[styles.slider, style]}
      onValueChange={onChange}
    />
  );
}

const styles = StyleSheet.create({
  slider: { height: MIN_TOUCH_SIZE },
});
