import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import X from "lucide-react-native/icons/x";
import { type ReactElement, useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { Text } from "@/components/Text";
import { useNoticeStore } from "@/stores/store-hooks";
import { RADII, SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme-context";

const INFO_DURATION_MS = 3500;

/** Information disappears by itself; an error stays until it is dismissed. */
export function NoticeBanner(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const notice = useNoticeStore((state) => state.notice);
  const dismissNotice = useNoticeStore((state) => state.dismissNotice);

  useEffect(() => {
    if (notice === null) return;
    AccessibilityInfo.announceForAccessibility(notice.message);
    if (notice.kind === "error") return;
    const timer = setTimeout(dismissNotice, INFO_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notice, dismissNotice]);

  if (notice === null) return null;
  const isError = notice.kind === "error";
  return (
    <View pointerEvents="box-none" style={[styles.container, { top: insets.top + SPACING.xxs }]}>
      <View role="alert" style={styles.banner}>
        <Icon icon={isError ? CircleAlert : CircleCheck} color={isError ? "error" : "success"} />
        <Text variant="bodyMedium" style={styles.message}>
          {notice.message}
        </Text>
        <IconButton icon={X} label="Dismiss" onPress={dismissNotice} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { position: "absolute", left: SPACING.xs, right: SPACING.xs, alignItems: "center" },
  banner: {
    width: "100%",
    maxWidth: 480,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xxs,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADII.card,
    backgroundColor: colors.backgroundSelected,
  },
  message: { flex: 1, paddingVertical: SPACING.sm },
}));
