import Mic from "lucide-react-native/icons/mic";
import { type ReactElement, useState } from "react";
import { type LayoutChangeEvent, StyleSheet, View } from "react-native";

import { Icon } from "@/components/Icon";
import { useTunerStore } from "@/stores/store-hooks";

import { DetectedNote } from "../DetectedNote";
import { GAUGE_HEIGHT, GAUGE_WIDTH } from "./gauge-geometry";
import { GaugeNeedle } from "./GaugeNeedle";
import { GaugeScale } from "./GaugeScale";

const NOTE_FONT_SIZE = 124;
const NOTE_AREA_HEIGHT = 124;
const IDLE_ICON_SIZE = 52;
/** Half the width of the octave, so that the letter and not the whole label is under the needle. */
const NOTE_SHIFT = 14;

/** Fills its parent, and stands on its lower edge. */
export function Gauge(): ReactElement {
  const [scale, setScale] = useState(1);

  function fitToLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden tab reports an empty layout.
    if (layout.width > 0) setScale(Math.min(layout.width / GAUGE_WIDTH, layout.height / GAUGE_HEIGHT));
  }

  return (
    <View style={styles.container} onLayout={fitToLayout}>
      <View style={styles.gauge}>
        <GaugeScale scale={scale} />
        <GaugeNeedle scale={scale} />
        <GaugeNote scale={scale} />
      </View>
    </View>
  );
}

function GaugeNote({ scale }: { scale: number }): ReactElement {
  const midi = useTunerStore(({ display }) => display.measurement?.midi);
  return (
    <View style={[styles.note, { height: NOTE_AREA_HEIGHT * scale }]}>
      {midi === undefined ? (
        <Icon icon={Mic} size={IDLE_ICON_SIZE * scale} color="outline" />
      ) : (
        <View style={{ left: NOTE_SHIFT * scale }}>
          <DetectedNote midi={midi} fontSize={NOTE_FONT_SIZE * scale} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: "center", justifyContent: "flex-end" },
  gauge: { position: "absolute", bottom: 0 },
  note: { position: "absolute", left: 0, right: 0, bottom: 0, alignItems: "center", justifyContent: "center" },
});
