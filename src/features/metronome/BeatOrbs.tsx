import { useIsFocused } from "expo-router";
import { type ReactElement, useMemo } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, useReducedMotion } from "react-native-reanimated";
import { useShallow } from "zustand/react/shallow";

import { type Accent, CLICKS_PER_BEAT } from "@/core/metronome/metronome-settings";
import { useMetronomeStore, useSettingsStore } from "@/stores/store-hooks";
import { useWindowLayout } from "@/theme/useWindowLayout";

import { BALL_OVERSHOOT_RATIO } from "./beat/beat-motion";
import { BeatCue } from "./beat/BeatCue";
import { BeatOrb } from "./beat/BeatOrb";
import { getOrbLayout } from "./beat/orb-layout";
import { useBeatPosition } from "./beat/useBeatPosition";
import { selectIsBeatCountPending, selectShownAccents, selectShownSettings } from "./selectors";
import { useMeasuredSize } from "./useMeasuredSize";

const NEXT_ACCENTS: Record<Accent, Accent> = { accent: "normal", normal: "mute", mute: "accent" };
/** The touch targets reach into the gutter, which fits seven in a row at 320 pt and eight at 375 pt. */
const OVERHANG = 10;
const MUTED_BAR_OPACITY = 0.15;

interface BeatOrbsProps {
  /** Exceeded only where 44 pt touch targets need more rows. The width is the parent's. */
  height: number;
}

/** One orb per beat. Pressing an orb changes its accent. Render it inside a screen. */
export function BeatOrbs({ height }: BeatOrbsProps): ReactElement {
  const accents = useMetronomeStore(useShallow(selectShownAccents));
  const subdivision = useMetronomeStore((state) => selectShownSettings(state).subdivision);
  const isReadOnly = useMetronomeStore((state) => state.isLocked || selectIsBeatCountPending(state));
  const updateSettings = useMetronomeStore((state) => state.updateSettings);
  const orbStyle = useSettingsStore((state) => state.settings.orbStyle);
  const cueStyle = useReducedMotion() ? "fade" : orbStyle;
  const position = useBeatPosition(useIsFocused());
  const windowLayout = useWindowLayout();
  const [{ width }, handleLayout] = useMeasuredSize({
    width: windowLayout.width - 2 * (windowLayout.gutter - OVERHANG),
    height,
  });
  // A new layout restarts every animated style that reads it.
  const layout = useMemo(() => getOrbLayout(accents, { width, height }), [accents, width, height]);
  const marginTop = cueStyle === "bounce" ? BALL_OVERSHOOT_RATIO * layout.maxDiameter : 0;
  const animatedStyle = useAnimatedStyle(() => ({ opacity: position.get()?.isMutedBar ? MUTED_BAR_OPACITY : 1 }));

  function cycleAccent(beatIndex: number): void {
    updateSettings({ accents: accents.map((accent, index) => (index === beatIndex ? NEXT_ACCENTS[accent] : accent)) });
  }

  return (
    <Animated.View
      style={[styles.container, { height: layout.height, marginTop }, animatedStyle]}
      onLayout={handleLayout}
    >
      <BeatCue cueStyle={cueStyle} layout={layout} position={position} isForDownbeat />
      <BeatCue cueStyle={cueStyle} layout={layout} position={position} isForDownbeat={false} />
      {layout.orbs.map((orb, beatIndex) => (
        <BeatOrb
          key={beatIndex}
          beatIndex={beatIndex}
          orb={orb}
          layout={layout}
          clicksPerBeat={CLICKS_PER_BEAT[subdivision]}
          position={position}
          disabled={isReadOnly}
          onPress={() => cycleAccent(beatIndex)}
        />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: "stretch", marginHorizontal: -OVERHANG },
});
