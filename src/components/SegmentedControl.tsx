import type { ReactElement } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { MIN_TOUCH_SIZE, RADII, SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme-context";

import { Text } from "./Text";
import { Touchable } from "./Touchable";

const TRACK_PADDING = 3;

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onChange(value: Value): void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  disabled,
  style,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            disabled={disabled}
            style={styles.target}
            onPress={() => onChange(option.value)}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text
                variant="bodyMedium"
                color={isSelected ? "foregroundHigh" : "foregroundMedium"}
                isCentered
                maxFontSizeMultiplier={1.25}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { flexDirection: "row", borderRadius: RADII.control, backgroundColor: colors.backgroundElevated },
  target: { flexGrow: 1, flexShrink: 1, flexBasis: "auto", minHeight: MIN_TOUCH_SIZE, padding: TRACK_PADDING },
  segment: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.control - TRACK_PADDING,
  },
  selectedSegment: { backgroundColor: colors.backgroundSelected },
}));
