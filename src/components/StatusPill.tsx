import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { RADII, SPACING } from "@/theme/metrics";
import { useColors } from "@/theme/theme-context";

import { Icon } from "./Icon";
import { Text } from "./Text";

interface StatusPillProps {
  status: "success" | "warning" | "error";
  label: string;
  /** Replaces the dot. */
  icon?: LucideIcon;
}

export function StatusPill({ status, label, icon }: StatusPillProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-live="polite" style={[styles.pill, { backgroundColor: colors[`${status}Background`] }]}>
      {icon ? (
        <Icon icon={icon} size={14} color={status} />
      ) : (
        <View style={[styles.dot, { backgroundColor: colors[status] }]} />
      )}
      <Text variant="captionStrong" color={status} isTabular maxFontSizeMultiplier={1.3} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xxs,
    borderRadius: RADII.full,
  },
  dot: { width: 8, height: 8, borderRadius: RADII.full },
  label: { flexShrink: 1 },
});
