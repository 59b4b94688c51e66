import Gauge from "lucide-react-native/icons/gauge";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/IconButton";
import type { Scene } from "@/core/reader/scene";
import { MetronomeToolbar } from "@/features/metronome/MetronomeToolbar";
import { TunerPanel } from "@/features/tuner/TunerPanel";
import type { ReaderSession } from "@/stores/reader-state";
import { SPACING } from "@/theme/metrics";
import { useWindowLayout } from "@/theme/useWindowLayout";

import { BlurredBar, useIsSingleRowBar } from "./BlurredBar";
import { LinkedPresetSwitch } from "./LinkedPresetSwitch";
import { PageControls } from "./PageControls";

interface PracticeBarProps {
  session: ReaderSession;
  scene: Scene;
  isTunerOpen: boolean;
  onTunerOpenChange(isTunerOpen: boolean): void;
}

/** The page slider, the tuner and the metronome. In a single row that lacks the width, the tuner replaces the slider. */
export function PracticeBar({ session, scene, isTunerOpen, onTunerOpenChange }: PracticeBarProps): ReactElement {
  const isSingleRow = useIsSingleRowBar();
  const { widthClass } = useWindowLayout();
  const hasSlider = !isTunerOpen || !isSingleRow || widthClass === "wide";
  const cellStyle = isSingleRow && styles.flexibleCell;
  return (
    <BlurredBar edge="bottom" style={[styles.bar, isSingleRow && styles.singleRowBar]}>
      {hasSlider && (
        <View style={cellStyle}>
          <PageControls session={session} scene={scene} />
        </View>
      )}
      {isTunerOpen && (
        <View style={cellStyle}>
          <TunerPanel />
        </View>
      )}
      <View style={[styles.tools, isSingleRow && styles.singleRowTools]}>
        <MetronomeToolbar variant="reader" menuFooter={<LinkedPresetSwitch scoreId={session.score.id} />} />
        <IconButton
          icon={Gauge}
          label="Tuner"
          aria-expanded={isTunerOpen}
          color={isTunerOpen ? "background" : "foregroundHigh"}
          backgroundColor={isTunerOpen ? "foregroundHigh" : "backgroundControl"}
          onPress={() => onTunerOpenChange(!isTunerOpen)}
        />
      </View>
    </BlurredBar>
  );
}

const styles = StyleSheet.create({
  bar: { gap: SPACING.xxs, paddingHorizontal: SPACING.xxs, paddingBottom: SPACING.xs },
  singleRowBar: { flexDirection: "row", alignItems: "center", gap: SPACING.md, paddingTop: SPACING.xs },
  flexibleCell: { flex: 1 },
  tools: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  singleRowTools: { width: 360, maxWidth: "58%" },
});
