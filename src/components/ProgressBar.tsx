import type { ReactElement } from "react";
import { View } from "react-native";

import { RADII } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme-context";

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: 6, borderRadius: RADII.full, backgroundColor: colors.backgroundControl },
  fill: { height: "100%", borderRadius: RADII.full, backgroundColor: colors.primary },
}));
