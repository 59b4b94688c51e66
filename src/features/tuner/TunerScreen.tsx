import { useFocusEffect } from "expo-router";
import AudioWaveform from "lucide-react-native/icons/audio-waveform";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import CircleStop from "lucide-react-native/icons/circle-stop";
import Guitar from "lucide-react-native/icons/guitar";
import Music from "lucide-react-native/icons/music";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { type ReactElement, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Button } from "@/components/Button";
import { Chip } from "@/components/Chip";
import { EmptyState } from "@/components/EmptyState";
import { IconButton } from "@/components/IconButton";
import { TabScreen } from "@/components/TabScreen";
import { formatNoteName } from "@/core/tuner/note-names";
import { getWrittenName } from "@/core/tuner/tuner-setup";
import { useTunerStore } from "@/stores/store-hooks";
import { SPACING } from "@/theme/metrics";
import { useWindowLayout } from "@/theme/useWindowLayout";

import { ReferencePitchSheet } from "./ReferencePitchSheet";
import { InstrumentSheet } from "./sheets/InstrumentSheet";
import { ReferenceToneSheet } from "./sheets/ReferenceToneSheet";
import { TunerOptionsSheet } from "./sheets/TunerOptionsSheet";
import { TunerLayout } from "./TunerLayout";
import { useMicrophoneProblem } from "./useMicrophoneProblem";

/** In a narrower window, or with larger text, the instrument's name needs the room of its icon and of "A4 =". */
const FULL_TOOLBAR_MIN_WIDTH = 360;
const FULL_TOOLBAR_MAX_FONT_SCALE = 1.2;

type SheetName = "instrument" | "reference-pitch" | "reference-tone" | "options";

interface ControlsProps {
  onOpenSheet(name: SheetName): void;
}

export function TunerScreen(): ReactElement {
  const { gutter } = useWindowLayout();
  const isLoaded = useTunerStore((state) => state.isLoaded);
  const problem = useMicrophoneProblem();
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const toolbar = <Toolbar onOpenSheet={setOpenSheet} />;
  useFocusEffect(useTunerStore((state) => state.openTuner));

  return (
    <TabScreen title="Tuner" actions={isLoaded && <HeaderActions onOpenSheet={setOpenSheet} />}>
      {isLoaded && !problem && <TunerLayout toolbar={toolbar} />}
      {isLoaded && problem && (
        <>
          <View style={{ paddingHorizontal: gutter }}>{toolbar}</View>
          <EmptyState
            icon={problem.icon}
            title={problem.title}
            description={problem.description}
            isError={problem.isError}
          >
            <Button label={problem.actionLabel} variant="primary" onPress={problem.onAction} />
          </EmptyState>
        </>
      )}
      <InstrumentSheet isOpen={openSheet === "instrument"} onClose={closeSheet} />
      <ReferencePitchSheet isOpen={openSheet === "reference-pitch"} onClose={closeSheet} />
      <ReferenceToneSheet isOpen={openSheet === "reference-tone"} onClose={closeSheet} />
      <TunerOptionsSheet isOpen={openSheet === "options"} onClose={closeSheet} />
    </TabScreen>
  );
}

function HeaderActions({ onOpenSheet }: ControlsProps): ReactElement {
  const isToneOn = useTunerStore((state) => state.isReferenceToneOn);
  const setToneOn = useTunerStore((state) => state.setReferenceToneOn);
  const toneName = useTunerStore(({ preferences, setup }) =>
    formatNoteName(getWrittenName(preferences.referenceToneMidi, setup)),
  );
  return (
    <>
      {isToneOn && (
        <Chip label={toneName} aria-label="Stop drone" icon={CircleStop} isSelected onPress={() => setToneOn(false)} />
      )}
      <IconButton
        icon={AudioWaveform}
        label="Drone"
        color={isToneOn ? "primary" : undefined}
        onPress={() => onOpenSheet("reference-tone")}
      />
      <IconButton icon={SlidersHorizontal} label="Tuner options" onPress={() => onOpenSheet("options")} />
    </>
  );
}

function Toolbar({ onOpenSheet }: ControlsProps): ReactElement {
  const { instrument, referenceA4, pureFifths } = useTunerStore((state) => state.setup);
  const { width, fontScale } = useWindowDimensions();
  const isCompact = width < FULL_TOOLBAR_MIN_WIDTH || fontScale > FULL_TOOLBAR_MAX_FONT_SCALE;
  const referencePitchLabel = `A4 = ${referenceA4} Hz`;
  const instrumentIcon = instrument.strings.length > 0 && !instrument.isBowed ? Guitar : Music;
  const instrumentLabel = instrument.isBowed && pureFifths ? `${instrument.name} · Pure fifths` : instrument.name;
  return (
    <View style={styles.toolbar}>
      <Chip
        label={instrumentLabel}
        aria-label={`Instrument: ${instrumentLabel}`}
        icon={isCompact ? undefined : instrumentIcon}
        trailingIcon={ChevronDown}
        style={styles.instrumentChip}
        onPress={() => onOpenSheet("instrument")}
      />
      <Chip
        label={isCompact ? `${referenceA4} Hz` : referencePitchLabel}
        aria-label={referencePitchLabel}
        trailingIcon={ChevronDown}
        onPress={() => onOpenSheet("reference-pitch")}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: "row", justifyContent: "space-between", gap: SPACING.xs },
  instrumentChip: { flexShrink: 1 },
});
