import type { ReactElement } from "react";
import { View } from "react-native";

import { useIsCompact } from "@/features/metronome/useIsCompact";
import { RADII, SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme-context";
import { useWindowLayout } from "@/theme/useWindowLayout";

import { JoinCodeText } from "./JoinCodeText";
import { JoinQrCode } from "./JoinQrCode";
import { ShareButtons } from "./ShareButtons";

const LOW_FONT_SIZE = 44;

export function JoinCodeCard({ code }: { code: string }): ReactElement {
  const styles = useStyles();
  const { width, widthClass, isLow } = useWindowLayout();
  const isCompact = useIsCompact();
  const fontSize = widthClass === "narrow" ? Math.min(width * 0.16, 80) : Math.min(width * 0.09, 112);

  if (isLow) {
    return (
      <View style={[styles.card, styles.compactCard, styles.row]}>
        <JoinQrCode code={code} />
        <View style={styles.lowColumn}>
          <JoinCodeText code={code} fontSize={LOW_FONT_SIZE} />
          <ShareButtons code={code} />
        </View>
      </View>
    );
  }
  return (
    <View style={[styles.card, isCompact && styles.compactCard]}>
      <JoinCodeText code={code} fontSize={fontSize} />
      <View style={[styles.sharing, isCompact && styles.row]}>
        <JoinQrCode code={code} />
        <ShareButtons code={code} isStacked={isCompact} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexGrow: 1,
    gap: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colors.backgroundElevated,
  },
  compactCard: { gap: SPACING.xxs, padding: SPACING.sm },
  sharing: { flexGrow: 1, gap: SPACING.md },
  row: { flexDirection: "row", gap: SPACING.sm },
  lowColumn: { flexShrink: 1, justifyContent: "center", gap: SPACING.xs },
}));
