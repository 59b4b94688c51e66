import Minimize from "lucide-react-native/icons/minimize";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { SafeAreaView } from "react-native-safe-area-context";

import { IconButton } from "@/components/IconButton";
import { navigateBack } from "@/components/navigation";
import { Text } from "@/components/Text";
import { formatMeter } from "@/core/metronome/labels";
import { useMetronomeStore } from "@/stores/store-hooks";
import { MAX_WIDTHS, RADII, SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme-context";
import { useWindowLayout } from "@/theme/useWindowLayout";

import { BeatCounter } from "./BeatCounter";
import { useBeatPosition } from "../beat/useBeatPosition";
import { BeatOrbs } from "../BeatOrbs";
import { PlaybackStatus } from "../PlaybackStatus";
import { PlayButton } from "../PlayButton";
import { ScreenFlashLayer } from "./ScreenFlashLayer";
import { selectShownBpm, selectShownSettings } from "../selectors";
import { TempoStepButton } from "../tempo/TempoStepButton";

/** The beat at the size of the screen, for a room in which the click cannot be heard. */
export function FullscreenBeatScreen(): ReactElement {
  const styles = useStyles();
  const { height, gutter, isLow } = useWindowLayout();
  const bpm = useMetronomeStore(selectShownBpm);
  const meter = useMetronomeStore((state) => formatMeter(selectShownSettings(state)));
  const position = useBeatPosition();
  const isMotionReduced = useReducedMotion();

  return (
    <View style={styles.screen}>
      {!isMotionReduced && <ScreenFlashLayer position={position} />}
      <SafeAreaView style={[styles.content, { paddingHorizontal: gutter }]}>
        <View style={styles.header}>
          <Text
            variant="heading"
            role="heading"
            isTabular
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            style={styles.title}
          >
            {bpm} BPM · {meter}
          </Text>
          <IconButton
            icon={Minimize}
            label="Exit full screen"
            color="foregroundHigh"
            backgroundColor="backgroundControl"
            onPress={navigateBack}
          />
        </View>
        <View style={[styles.body, isLow && styles.lowBody]}>
          <BeatCounter position={position} />
          <View style={isLow && styles.sideColumn}>
            <BeatOrbs height={isLow ? 0.38 * height : 0.2 * height} />
            <PlaybackStatus />
            <View style={styles.controls}>
              <TempoStepButton direction="decrease" size={56} />
              <PlayButton style={styles.playButton} />
              <TempoStepButton direction="increase" size={56} />
            </View>
          </View>
        </View>
      </SafeAreaView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  header: { flexDirection: "row", alignItems: "center" },
  title: { flex: 1 },
  body: { flex: 1 },
  lowBody: { flexDirection: "row" },
  sideColumn: { flex: 1.6, justifyContent: "flex-end" },
  controls: { width: "100%", maxWidth: MAX_WIDTHS.text, alignSelf: "center", flexDirection: "row", gap: SPACING.sm },
  playButton: { flex: 1, borderRadius: RADII.full },
}));
