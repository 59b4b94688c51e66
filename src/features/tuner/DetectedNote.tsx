import type { ReactElement } from "react";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { getWrittenName } from "@/core/tuner/tuner-setup";
import { useTunerStore } from "@/stores/store-hooks";

import { NoteLabel } from "./NoteLabel";
import { useLiveOpacity } from "./useAnimatedReading";

const RETAINED_OPACITY = 0.35;
/** "Sol" and "Fis" need the width of a letter and a half. */
const LONG_NAME_SCALE = 0.72;

/** The note as the player reads it. It dims when the note dies. */
export function DetectedNote({ midi, fontSize }: { midi: number; fontSize: number }): ReactElement {
  const setup = useTunerStore((state) => state.setup);
  const opacity = useLiveOpacity(RETAINED_OPACITY);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const name = getWrittenName(midi, setup);
  return (
    <Animated.View testID="detected-note" style={fadeStyle}>
      <NoteLabel name={name} fontSize={name.base.length > 1 ? fontSize * LONG_NAME_SCALE : fontSize} isProminent />
    </Animated.View>
  );
}
