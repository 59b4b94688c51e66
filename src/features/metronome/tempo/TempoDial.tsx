import type { ReactElement } from "react";
import { type AccessibilityActionEvent, StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import { MAX_BPM, MIN_BPM } from "@/core/metronome/tempo";
import { useMetronomeStore } from "@/stores/store-hooks";

import { getDialLayout } from "./dial-layout";
import { DialFace } from "./DialFace";
import { selectShownBpm, selectShownSettings } from "../selectors";
import { TempoReadout } from "./TempoReadout";
import { TempoStepButton } from "./TempoStepButton";
import { useDialGesture } from "./useDialGesture";
import { useMeasuredSize } from "../useMeasuredSize";

const MIN_DIAL_SIZE = 128;
const ADJUST_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

/** The dial between its minus and plus buttons, as large as the free space allows. */
export function TempoDial({ onPressTempo }: { onPressTempo(): void }): ReactElement {
  const bpm = useMetronomeStore(selectShownBpm);
  const settings = useMetronomeStore(selectShownSettings);
  const isLocked = useMetronomeStore((state) => state.isLocked);
  const adjustBpm = useMetronomeStore((state) => state.adjustBpm);
  const [area, handleLayout] = useMeasuredSize({ width: 358, height: 260 });
  const { dialSize, buttonSize, buttonGap, numberSize } = getDialLayout(area);
  const buttonStyle = [styles.button, buttonGap < 0 && { marginTop: dialSize - buttonSize }];
  const gesture = useDialGesture(dialSize, !isLocked);

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    adjustBpm(nativeEvent.actionName === "increment" ? 1 : -1);
  }

  return (
    <View style={styles.area} onLayout={handleLayout}>
      <View style={styles.row}>
        <View style={buttonStyle}>
          <TempoStepButton direction="decrease" size={buttonSize} />
        </View>
        <View style={[styles.dial, { width: dialSize, height: dialSize, marginHorizontal: buttonGap }]}>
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
          <TempoReadout bpm={bpm} meter={settings} numberSize={numberSize} disabled={isLocked} onPress={onPressTempo} />
        </View>
        <View style={buttonStyle}>
          <TempoStepButton direction="increase" size={buttonSize} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, minHeight: MIN_DIAL_SIZE },
  // Absolute, so that the dial's size never feeds back into the area that it is measured from.
  row: { position: "absolute", inset: 0, flexDirection: "row", alignItems: "center", justifyContent: "center" },
  button: { zIndex: 1 },
  dial: { alignItems: "center", justifyContent: "center" },
});
