import type { ReactElement } from "react";
import { View } from "react-native";

import { BeatMarker } from "@/features/metronome/BeatMarker";
import { useMetronomeStore } from "@/stores/store-hooks";
import { createThemedStyles } from "@/theme/theme-context";

/** Has its own background, because in the dark appearance a lit beat is as white as the page. */
export function BeatMarkerBar(): ReactElement | null {
  const styles = useStyles();
  const running = useMetronomeStore((state) => state.running);
  if (!running) return null;
  return (
    <View style={styles.bar}>
      <BeatMarker />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    padding: 3,
    backgroundColor: colors.background,
    pointerEvents: "none",
  },
}));
