import Lock from "lucide-react-native/icons/lock";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { useMetronomeStore } from "@/stores/store-hooks";
import { MIN_TOUCH_SIZE, RADII, SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme-context";

import { SyncStatusPill } from "./SyncStatusPill";

/** Says why the controls are locked: for a member, and for a leader who is reconnecting. */
export function FollowerBanner(): ReactElement {
  const styles = useStyles();
  const isLeader = useMetronomeStore((state) => state.mode === "leader");
  return (
    <View style={styles.banner}>
      <Icon icon={Lock} size={18} />
      <Text variant="bodyStrong" maxFontSizeMultiplier={1.3} style={styles.title}>
        {isLeader ? "Controls locked" : "Following the leader"}
      </Text>
      <SyncStatusPill />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 9,
    borderRadius: RADII.card,
    backgroundColor: colors.backgroundElevated,
  },
  title: { flexGrow: 1, flexShrink: 1 },
}));
