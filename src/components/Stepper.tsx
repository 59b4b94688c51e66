import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/theme/metrics";

import { RepeatButton } from "./RepeatButton";
import { Text } from "./Text";

interface StepperProps {
  /** Names the value for screen readers: the buttons are "Decrease <label>" and "Increase <label>". */
  label: string;
  value: number;
  minimum: number;
  maximum: number;
  /** The text between the buttons. The default is `value`. */
  valueText?: string;
  disabled?: boolean;
  onChange(value: number): void;
}

export function Stepper({
  label,
  value,
  minimum,
  maximum,
  valueText = String(value),
  disabled,
  onChange,
}: StepperProps): ReactElement {
  return (
    <View style={styles.stepper}>
      <RepeatButton
        icon={Minus}
        label={`Decrease ${label}`}
        disabled={disabled || value <= minimum}
        onStep={() => onChange(Math.max(minimum, value - 1))}
      />
      <Text variant="title" isCentered isTabular aria-live="polite" style={styles.value}>
        {valueText}
      </Text>
      <RepeatButton
        icon={Plus}
        label={`Increase ${label}`}
        disabled={disabled || value >= maximum}
        onStep={() => onChange(Math.min(maximum, value + 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: "row", alignItems: "center", gap: SPACING.xxs },
  value: { minWidth: 44 },
});
