import type { LucideIcon } from "lucide-react-native";
import { type ReactElement, useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";

import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import type { ColorToken } from "@/theme/colors";
import { RADII, SPACING } from "@/theme/metrics";
import { useColors } from "@/theme/theme-context";

const TONE_COLORS = {
  neutral: { icon: "foregroundMedium", fill: "backgroundControl" },
  success: { icon: "success", fill: "successBackground" },
  warning: { icon: "warning", fill: "warningBackground" },
  error: { icon: "error", fill: "errorBackground" },
} satisfies Record<string, { icon: ColorToken; fill: ColorToken }>;

interface StatusHeaderProps {
  icon: LucideIcon;
  tone?: keyof typeof TONE_COLORS;
  title: string;
  description: string;
}

export function StatusHeader({ icon, tone = "neutral", title, description }: StatusHeaderProps): ReactElement {
  const colors = useColors();
  // The sheet's content changes without a move of the screen reader's focus.
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  return (
    <View style={styles.header}>
      <View style={[styles.badge, { backgroundColor: colors[TONE_COLORS[tone].fill] }]}>
        <Icon icon={icon} size={22} color={TONE_COLORS[tone].icon} />
      </View>
      <View style={styles.texts}>
        <Text variant="bodyStrong" role="heading">
          {title}
        </Text>
        <Text color="foregroundMedium">{description}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "flex-start", gap: SPACING.sm },
  badge: { padding: SPACING.sm, borderRadius: RADII.full },
  texts: { flex: 1 },
});
