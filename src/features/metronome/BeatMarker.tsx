import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useShallow } from "zustand/react/shallow";

import { useMetronomeStore } from "@/stores/store-hooks";
import { RADII, SPACING } from "@/theme/metrics";
import { useColors } from "@/theme/theme-context";

import { BeatLight } from "./beat/BeatLight";
import { useBeatPosition } from "./beat/useBeatPosition";
import { selectShownAccents } from "./selectors";

/** A thin strip with one segment per beat, for the edge of a fullscreen score. Renders nothing while stopped. */
export function BeatMarker(): ReactElement | null {
  const { outline } = useColors();
  const running = useMetronomeStore((state) => state.running);
  const accents = useMetronomeStore(useShallow(selectShownAccents));
  const position = useBeatPosition();

  if (!running) return null;
  return (
    <View aria-hidden testID="beat-marker" style={styles.strip}>
      {accents.map((accent, beatIndex) => (
        <View key={beatIndex} style={[styles.segment, { backgroundColor: outline }]}>
          <BeatLight beatIndex={beatIndex} accent={accent} position={position} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { alignSelf: "stretch", height: 4, flexDirection: "row", gap: SPACING.xxs, pointerEvents: "none" },
  segment: { flex: 1, borderRadius: RADII.full },
});
