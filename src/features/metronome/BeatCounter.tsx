import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { Text } from "@/components/Text";
import { useMetronomeStore } from "@/stores/store-hooks";

import { isBeatVisible } from "./beat-motion";
import { selectShownAccents } from "./selectors";
import type { SharedBeatPosition } from "./useBeatPosition";
import { useMeasuredSize } from "./useMeasuredSize";

/** The number of the current beat, as large as the free space allows. While stopped it shows a dimmed 1. */
export function BeatCounter({ position }: { position: SharedBeatPosition }): ReactElement {
  const beatCount = useMetronomeStore((state) => selectShownAccents(state).length);
  const [{ width, height }, handleLayout] = useMeasuredSize({ width: 200, height: 200 });
  const fontSize = Math.floor(Math.min(0.9 * height, (beatCount < 10 ? 1.1 : 0.72) * width));
  return (
    <View aria-hidden style={styles.area} onLayout={handleLayout}>
      {Array.from({ length: beatCount }, (_, beatIndex) => (
        <BeatNumber key={beatIndex} beatIndex={beatIndex} fontSize={fontSize} position={position} />
      ))}
    </View>
  );
}

interface BeatNumberProps {
  beatIndex: number;
  fontSize: number;
  position: SharedBeatPosition;
}

function BeatNumber({ beatIndex, fontSize, position }: BeatNumberProps): ReactElement {
  const animatedStyle = useAnimatedStyle(() => {
    const current = position.get();
    if (current === null) return { opacity: beatIndex === 0 ? 0.15 : 0 };
    return { opacity: isBeatVisible(current) && current.beatIndex === beatIndex ? 1 : 0 };
  });
  return (
    <Animated.View style={[styles.number, animatedStyle]}>
      <Text variant="heading" allowFontScaling={false} style={{ fontSize, lineHeight: 1.1 * fontSize }}>
        {beatIndex + 1}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  number: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "center" },
});
