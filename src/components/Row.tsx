import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/theme/metrics";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

export interface RowProps extends Omit<TouchableProps, "children"> {
  title: string;
  description?: string;
  icon?: LucideIcon;
  /** Artwork in the position of `icon`. */
  leading?: ReactNode;
  /** The current value, shown after the title. */
  value?: string;
  /** Replaces the chevron of a pressable row; `null` removes it. A control belongs only in a row without `onPress`. */
  trailing?: ReactNode;
  isDestructive?: boolean;
}

export function Row({
  title,
  description,
  icon,
  leading,
  value,
  trailing,
  isDestructive,
  style,
  ...props
}: RowProps): ReactElement {
  const chevron = props.onPress && <Icon icon={ChevronRight} size={18} color="foregroundLow" />;
  const content = (
    <>
      {icon && <Icon icon={icon} color={isDestructive ? "error" : "foregroundMedium"} />}
      {leading}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text variant="bodyMedium" color={isDestructive ? "error" : "foregroundHigh"} style={styles.shrinkable}>
            {title}
          </Text>
          {value !== undefined && (
            <Text color="foregroundMedium" isTabular style={styles.shrinkable}>
              {value}
            </Text>
          )}
        </View>
        {description !== undefined && (
          <Text variant="caption" color="foregroundMedium">
            {description}
          </Text>
        )}
      </View>
      {trailing === undefined ? chevron : trailing}
    </>
  );
  if (!props.onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Touchable {...props} style={[styles.row, style]}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xxs,
  },
  texts: { flex: 1, paddingVertical: SPACING.xs },
  // A value that does not fit beside the title moves below it.
  titleLine: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: SPACING.sm },
  shrinkable: { flexShrink: 1 },
});
