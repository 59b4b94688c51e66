import type { ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MetronomeToolbar } from "@/features/metronome/MetronomeToolbar";
import { useMetronomeStore } from "@/stores/store-hooks";
import { MAX_WIDTHS, SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme-context";

/** Takes its own row above the tab bar, so that it never covers a screen's content. */
export function FloatingMetronome({ activeRouteName }: { activeRouteName: string | undefined }): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isRunning = useMetronomeStore((state) => state.running);
  const isMember = useMetronomeStore((state) => state.mode === "member");
  const isBeatOnScreen = activeRouteName === "index" || (activeRouteName === "sync" && isMember);

  if (!isRunning || isBeatOnScreen) return null;
  return (
    <View style={[styles.row, { paddingLeft: insets.left, paddingRight: insets.right }]}>
      <View style={styles.column}>
        <MetronomeToolbar variant="floating" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { alignItems: "center", backgroundColor: colors.background },
  column: { width: "100%", maxWidth: MAX_WIDTHS.text, paddingHorizontal: SPACING.xs, paddingVertical: SPACING.xxs },
}));
