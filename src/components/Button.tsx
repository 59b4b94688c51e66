import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import type { ColorToken } from "@/theme/colors";
import { RADII, SPACING } from "@/theme/metrics";
import { useColors } from "@/theme/theme-context";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

type ButtonVariant = "primary" | "secondary" | "destructive" | "plain";

const VARIANT_COLORS: Record<ButtonVariant, { label: ColorToken; fill?: ColorToken }> = {
  primary: { label: "background", fill: "primary" },
  secondary: { label: "foregroundHigh", fill: "backgroundControl" },
  destructive: { label: "error", fill: "backgroundElevated" },
  plain: { label: "foregroundMedium" },
};

interface ButtonProps extends Omit<TouchableProps, "children"> {
  label: string;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  variant = "secondary",
  icon,
  isBusy,
  disabled,
  style,
  ...props
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { label: labelColor, fill } = VARIANT_COLORS[variant];
  return (
    <Touchable
      {...props}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, fill && { backgroundColor: colors[fill] }, style]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[labelColor]} />
      ) : (
        icon && <Icon icon={icon} size={18} color={labelColor} />
      )}
      <Text variant="bodyStrong" color={labelColor} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
  },
  label: { flexShrink: 1 },
});
