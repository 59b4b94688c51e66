import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";

import { createJoinLink } from "@/core/sync/join-code";
import { useMeasuredSize } from "@/features/metronome/useMeasuredSize";
import { COLORS } from "@/theme/colors";
import { RADII } from "@/theme/metrics";

const MIN_SIZE = 112;
/** The share of the light frame that the modules cover. The rest is the margin that a scanner needs. */
const MODULE_AREA_RATIO = 0.82;
/** Cameras expect dark modules on a light ground, in either appearance. */
const MODULE_COLOR = COLORS.light.foregroundHigh;
const FRAME_COLOR = COLORS.light.backgroundOverlay;

/** The join link, as the largest square that fits the spare room. */
export function JoinQrCode({ code }: { code: string }): ReactElement {
  const [{ width, height }, handleLayout] = useMeasuredSize({ width: MIN_SIZE, height: MIN_SIZE });
  const size = Math.min(width, height);
  return (
    <View accessible role="img" aria-label="QR code to join" style={styles.area} onLayout={handleLayout}>
      <View style={[styles.frame, { width: size, height: size }]}>
        <QRCode
          value={createJoinLink(code)}
          size={size * MODULE_AREA_RATIO}
          color={MODULE_COLOR}
          backgroundColor={FRAME_COLOR}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, minWidth: MIN_SIZE, minHeight: MIN_SIZE, alignItems: "center", justifyContent: "center" },
  // Out of the flow, so that its size does not feed back into the measured area.
  frame: {
    position: "absolute",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.control,
    backgroundColor: FRAME_COLOR,
  },
});
