import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "@/components/Text";
import type { MetronomeMode } from "@/stores/metronome-state";
import { useMetronomeStore } from "@/stores/store-hooks";
import { RADII, SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme-context";

const MERGE_STEP = "Adjust until the two clicks merge.";
const STEPS: Record<MetronomeMode, string[]> = {
  solo: ["Play the click and watch the orbs.", "Adjust until you hear each click just as its orb lights."],
  leader: ["Play the click, next to a member's phone.", MERGE_STEP],
  member: ["Ask the leader to play aloud.", "Stand close, with one ear free.", MERGE_STEP],
};

export function CalibrationSteps(): ReactElement {
  const styles = useStyles();
  const mode = useMetronomeStore((state) => state.mode);
  return (
    <View role="list" style={styles.list}>
      {STEPS[mode].map((step, index) => (
        <View key={step} accessible role="listitem" style={styles.step}>
          <View style={styles.badge}>
            <Text variant="captionStrong" allowFontScaling={false}>
              {index + 1}
            </Text>
          </View>
          <Text color="foregroundMedium" style={styles.text}>
            {step}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { gap: SPACING.xs },
  step: { flexDirection: "row", gap: SPACING.sm },
  badge: {
    width: 22,
    height: 22,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.full,
    backgroundColor: colors.backgroundControl,
  },
  text: { flex: 1 },
}));
