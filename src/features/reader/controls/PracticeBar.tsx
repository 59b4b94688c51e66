import Gauge from "lucide-react-native/icons/gauge";
import { type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/IconButton";
import type { Scene } from "@/core/reader/scene";
import { MetronomeToolbar } from "@/features/metronome/MetronomeToolbar";
import { TunerPanel } from "@/features/tuner/TunerPanel";
import type { ReaderSession } from "@/stores/reader-state";
import { SPACING } from "@/theme/metrics";

import { BlurredBar, useIsSingleRowBar } from "./BlurredBar";
import { PageControls } from "./PageControls";

interface PracticeBarProps {
  session: ReaderSession;
  scene: Scene;
  isTunerOpen: boolean;
  onTunerOpenChange(isTunerOpen: boolean): void;
}

/** The page slider, the tuner and the metronome. In a single row, the open tuner takes the slider's place. */
export function PracticeBar({ session, scene, isTunerOpen, onTunerOpenChange }: PracticeBarProps): ReactElement {
  const isSingleRow = useIsSingleRowBar();
  return (
    <BlurredBar edge="bottom" style={[styles.bar, isSingleRow && styles.singleRowBar]}>
      <View style={isSingleRow && styles.flexibleColumn}>
        {!(isSingleRow && isTunerOpen) && <PageControls session={session} scene={scene} />}
        {isTunerOpen && <TunerPanel />}
      </View>
      <View style={[styles.tools, isSingleRow && styles.singleRowTools]}>
        <MetronomeToolbar variant="reader" />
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
  flexibleColumn: { flex: 1 },
  tools: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  singleRowTools: { width: 360, maxWidth: "58%" },
});
