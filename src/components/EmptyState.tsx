import type { LucideIcon } from "lucide-react-native";
import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { RADII, SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme-context";
import { useWindowLayout } from "@/theme/useWindowLayout";

import { Icon } from "./Icon";
import { Text } from "./Text";

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  description?: string;
  isError?: boolean;
  /** The action, usually one button. */
  children?: ReactNode;
}

/** Fills its parent with an empty or error state, and scrolls when that is too small. */
export function EmptyState({ icon, title, description, isError, children }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  const { isLow } = useWindowLayout();
  return (
    <ScrollView
      contentContainerStyle={styles.container}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
    >
      {!isLow && (
        <View style={[styles.badge, isError && styles.errorBadge]}>
          <Icon icon={icon} size={30} color={isError ? "error" : "foregroundMedium"} />
        </View>
      )}
      <Text variant="title" role="heading" isCentered style={styles.text}>
        {title}
      </Text>
      {description !== undefined && (
        <Text color="foregroundMedium" isCentered style={styles.text}>
          {description}
        </Text>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: SPACING.xs, padding: SPACING.md },
  badge: {
    padding: 20,
    marginBottom: SPACING.xs,
    borderRadius: RADII.full,
    backgroundColor: colors.backgroundElevated,
  },
  errorBadge: { backgroundColor: colors.errorBackground },
  text: { maxWidth: 340 },
  actions: { minWidth: 200, gap: SPACING.xs, marginTop: SPACING.sm },
}));
