import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { Text } from "@/components/Text";
import { getBeatDurationMs } from "@/core/metronome/tempo";
import { useMetronomeStore } from "@/stores/store-hooks";

import { canFlashEachBeat } from "./screen-flash";
import { isBeatVisible } from "../beat/beat-motion";
import type { SharedBeatPosition } from "../beat/useBeatPosition";
import { selectShownAccents, selectShownBpm } from "../selectors";
import { type Size, useMeasuredSize } from "../useMeasuredSize";

const DIGIT_WIDTH_EM = 0.68;
const LINE_HEIGHT_EM = 1.1;

/**
 * The number of the current beat, as large as the free space allows. It shows the tempo instead while stopped, and
 * where changing so large a number on each beat would be a flash.
 */
export function BeatCounter({ position }: { position: SharedBeatPosition }): ReactElement {
  const bpm = useMetronomeStore(selectShownBpm);
  const beatCount = useMetronomeStore((state) => selectShownAccents(state).length);
  const isCounting = useMetronomeStore(
    (state) => state.running && canFlashEachBeat(getBeatDurationMs(state.activeSettings.bpm)),
  );
  const [area, handleLayout] = useMeasuredSize({ width: 200, height: 200 });

  return (
    <View aria-hidden style={styles.area} onLayout={handleLayout}>
      {isCounting ? (
        Array.from({ length: beatCount }, (_, beatIndex) => (
          <BeatNumber
            key={beatIndex}
            beatIndex={beatIndex}
            fontSize={getFontSize(area, String(beatCount).length)}
            position={position}
          />
        ))
      ) : (
        <Numeral value={bpm} fontSize={getFontSize(area, 3)} />
      )}
    </View>
  );
}

function getFontSize(area: Size, digitCount: number): number {
  return Math.floor(Math.min(area.height / LINE_HEIGHT_EM, area.width / (digitCount * DIGIT_WIDTH_EM)));
}

interface BeatNumberProps {
  beatIndex: number;
  fontSize: number;
  position: SharedBeatPosition;
}

function BeatNumber({ beatIndex, fontSize, position }: BeatNumberProps): ReactElement {
  const animatedStyle = useAnimatedStyle(() => {
    const current = position.get();
    return { opacity: isBeatVisible(current) && current.beatIndex === beatIndex ? 1 : 0 };
  });
  return (
    <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
      <Numeral value={beatIndex + 1} fontSize={fontSize} />
    </Animated.View>
  );
}

function Numeral({ value, fontSize }: { value: number; fontSize: number }): ReactElement {
  return (
    <View style={styles.numeral}>
      <Text variant="heading" allowFontScaling={false} style={{ fontSize, lineHeight: LINE_HEIGHT_EM * fontSize }}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  numeral: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "center" },
});
