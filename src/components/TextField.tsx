import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import type { LucideIcon } from "lucide-react-native";
import { type ReactElement, type ReactNode, useState } from "react";
import { type StyleProp, TextInput, type TextInputProps, View, type ViewStyle } from "react-native";

import { RADII, SPACING } from "@/theme/metrics";
import { createThemedStyles, useActiveColorScheme, useColors } from "@/theme/theme-context";
import { FONTS } from "@/theme/typography";

import { Icon } from "./Icon";
import { useIsInSheet } from "./sheet-context";
import { MAX_FONT_SCALE, Text } from "./Text";

export interface TextFieldProps extends TextInputProps {
  ref?(input: { focus(): void } | null | undefined): void;
  label: string;
  /** Leaves `label` to screen readers, for a field whose icon or placeholder names it. */
  isLabelHidden?: boolean;
  errorMessage?: string;
  icon?: LucideIcon;
  trailing?: ReactNode;
  containerStyle?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  isLabelHidden,
  errorMessage,
  icon,
  trailing,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const colorScheme = useActiveColorScheme();
  const [isFocused, setFocused] = useState(false);
  // The sheet's own input is what lifts it above the keyboard.
  const Input = useIsInSheet() ? BottomSheetTextInput : TextInput;

  return (
    <View style={[styles.container, containerStyle]}>
      {!isLabelHidden && (
        <Text aria-hidden variant="label" color="foregroundLow">
          {label}
        </Text>
      )}
      <View style={[styles.box, isFocused && styles.focusedBox, errorMessage !== undefined && styles.invalidBox]}>
        {icon && <Icon icon={icon} size={18} color="foregroundLow" />}
        <Input
          aria-label={label}
          placeholderTextColor={colors.foregroundLow}
          selectionColor={colors.primary}
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          disableFullscreenUI
          {...props}
          style={[styles.input, style]}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
        />
        {trailing}
      </View>
      {errorMessage !== undefined && (
        <Text role="alert" aria-live="polite" variant="caption" color="error">
          {errorMessage}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: SPACING.xs },
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingLeft: SPACING.sm,
    borderWidth: 1,
    borderColor: "transparent",
    borderRadius: RADII.control,
    backgroundColor: colors.backgroundControl,
  },
  focusedBox: { borderColor: colors.foregroundLow },
  invalidBox: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 44,
    paddingLeft: 0,
    paddingRight: SPACING.sm,
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: colors.foregroundHigh,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
}));
