import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { MIN_TOUCH_SIZE, RADII, SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme-context";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

interface ChipProps extends Omit<TouchableProps, "children"> {
  label: string;
  isSelected?: boolean;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
}

/** A 34 pt pill inside a 44 pt touch target, so wrapped rows of chips need no vertical gap. */
export function Chip({ label, isSelected, icon, trailingIcon, style, ...props }: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? "background" : "foregroundMedium";
  return (
    <Touchable aria-selected={isSelected} {...props} style={[styles.target, style]}>
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        {icon && <Icon icon={icon} size={15} color={color} />}
        <Text
          variant="captionStrong"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
          isTabular
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size={15} color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { minHeight: MIN_TOUCH_SIZE, maxWidth: "100%", justifyContent: "center", paddingVertical: SPACING.xxs },
  pill: {
    minHeight: 34,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.full,
    backgroundColor: colors.backgroundControl,
  },
  selectedPill: { backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
