import type { ReactElement } from "react";
import { View } from "react-native";

import { RADII } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme-context";

import { PlayButton } from "../PlayButton";
import { PracticeCards } from "./PracticeCards";
import { ProgressText } from "../beat/ProgressText";

export function PracticeEditor(): ReactElement {
  const styles = useStyles();
  return (
    <>
      <View style={styles.playback}>
        <View style={styles.progress}>
          <ProgressText idleText="Ready" />
        </View>
        <PlayButton style={styles.playButton} />
      </View>
      <PracticeCards />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  playback: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: RADII.card,
    backgroundColor: colors.backgroundElevated,
  },
  progress: { flex: 1 },
  playButton: { width: "34%", minHeight: 52, borderRadius: RADII.card },
}));
