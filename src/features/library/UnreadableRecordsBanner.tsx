import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import X from "lucide-react-native/icons/x";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { Icon } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { Text } from "@/components/Text";
import { formatCount } from "@/core/shared/format-count";
import { useLibraryStore } from "@/stores/store-hooks";
import { RADII, SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme-context";
import { useWindowLayout } from "@/theme/useWindowLayout";

export function UnreadableRecordsBanner(): ReactElement | null {
  const styles = useStyles();
  const { gutter } = useWindowLayout();
  const unreadableRecords = useLibraryStore((state) => state.unreadableRecords);
  const [isDismissed, setDismissed] = useState(false);
  if (unreadableRecords.length === 0 || isDismissed) return null;

  const needsUpdate = unreadableRecords.some(({ reason }) => reason === "newer-version");
  return (
    <View role="alert" style={[styles.banner, { marginHorizontal: gutter }]}>
      <Icon icon={TriangleAlert} size={18} color="warning" />
      <Text variant="caption" style={styles.message}>
        {formatCount(unreadableRecords.length, "library item")} couldn’t be read. Nothing was deleted.
        {needsUpdate && " Update Attacca to see everything."}
      </Text>
      <IconButton icon={X} label="Dismiss warning" onPress={() => setDismissed(true)} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    marginBottom: SPACING.xs,
    paddingLeft: SPACING.sm,
    borderRadius: RADII.control,
    backgroundColor: colors.warningBackground,
  },
  message: { flex: 1, paddingVertical: SPACING.xs },
}));
