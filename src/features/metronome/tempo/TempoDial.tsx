import type { ReactElement } from "react";
import { type AccessibilityActionEvent, StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import { MAX_BPM, MIN_BPM } from "@/core/metronome/tempo";
import { useMetronomeStore } from "@/stores/store-hooks";
import { MIN_TOUCH_SIZE, SPACING } from "@/theme/metrics";

import { DialFace } from "./DialFace";
import { selectShownBpm, selectShownSettings } from "../selectors";
import { TempoReadout } from "./TempoReadout";
import { TempoStepButton } from "./TempoStepButton";
import { useDialGesture } from "./useDialGesture";
import { useMeasuredSize } from "../useMeasuredSize";

const MIN_DIAL_SIZE = 128;
const MAX_DIAL_SIZE = 460;
/** From this size the dial has larger buttons, further away. */
const LARGE_DIAL_SIZE = 340;
const ADJUST_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

/** The dial between its minus and plus buttons, as large as the free space allows. */
export function TempoDial({ onPressTempo }: { onPressTempo(): void }): ReactElement {
  const bpm = useMetronomeStore(selectShownBpm);
  const settings = useMetronomeStore(selectShownSettings);
  const isLocked = useMetronomeStore((state) => state.isLocked);
  const adjustBpm = useMetronomeStore((state) => state.adjustBpm);
  const [area, handleLayout] = useMeasuredSize({ width: 358, height: 260 });
  const isLarge = Math.min(area.width / 1.5, area.height) >= LARGE_DIAL_SIZE;
  const buttonSize = isLarge ? 64 : MIN_TOUCH_SIZE;
  const gap = isLarge ? SPACING.lg : SPACING.xxs;
  const dialSize = Math.floor(Math.min(area.width - 2 * (buttonSize + gap), area.height, MAX_DIAL_SIZE));
  const gesture = useDialGesture(dialSize, !isLocked);

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    adjustBpm(nativeEvent.actionName === "increment" ? 1 : -1);
  }

  return (
    <View style={styles.area} onLayout={handleLayout}>
      <View style={[styles.row, { gap }]}>
        <TempoStepButton direction="decrease" size={buttonSize} />
        <View style={[styles.dial, { width: dialSize, height: dialSize }]}>
          <GestureDetector gesture={gesture}>
            <View
              accessible
              // iOS derives no adjustable trait from role="slider".
              accessibilityRole="adjustable"
              aria-label="Tempo"
              aria-disabled={isLocked}
              aria-valuemin={MIN_BPM}
              aria-valuemax={MAX_BPM}
              aria-valuenow={bpm}
              aria-valuetext={`${bpm} BPM`}
              accessibilityActions={ADJUST_ACTIONS}
              style={StyleSheet.absoluteFill}
              onAccessibilityAction={handleAccessibilityAction}
            >
              <DialFace bpm={bpm} isLocked={isLocked} />
            </View>
          </GestureDetector>
          <TempoReadout bpm={bpm} meter={settings} dialSize={dialSize} disabled={isLocked} onPress={onPressTempo} />
        </View>
        <TempoStepButton direction="increase" size={buttonSize} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, minHeight: MIN_DIAL_SIZE },
  // Absolute, so that the dial's size never feeds back into the area that it is measured from.
  row: { position: "absolute", inset: 0, flexDirection: "row", alignItems: "center", justifyContent: "center" },
  dial: { alignItems: "center", justifyContent: "center" },
});
