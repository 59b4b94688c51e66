import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/IconButton";
import { OptionRow } from "@/components/OptionRow";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { Section } from "@/components/Section";
import { Sheet } from "@/components/Sheet";
import type { SheetProps } from "@/components/SheetPanel";
import type { CustomTuning } from "@/core/tuner/custom-tuning";
import { INSTRUMENT_GROUPS, type InstrumentPreset, STANDARD_GUITAR_PRESET } from "@/core/tuner/instrument-presets";
import { useServices } from "@/services/services-context";
import { useTunerStore, useTuningStore } from "@/stores/store-hooks";
import { SPACING } from "@/theme/metrics";

import { formatStrings } from "../tuner-text";
import { TuningForm } from "./TuningForm";

export function InstrumentSheet({ isOpen, onClose }: Pick<SheetProps, "isOpen" | "onClose">): ReactElement {
  const { random } = useServices();
  const { instrument, noteNaming } = useTunerStore((state) => state.setup);
  const updatePreferences = useTunerStore((state) => state.updatePreferences);
  const tunings = useTuningStore((state) => state.tunings);
  const [editedTuning, setEditedTuning] = useState<CustomTuning | null>(null);

  function selectInstrument(instrumentId: string): void {
    updatePreferences({ instrumentId });
    setEditedTuning(null);
    onClose();
  }

  function startNewTuning(): void {
    const { strings } = instrument.strings.length > 0 ? instrument : STANDARD_GUITAR_PRESET;
    setEditedTuning({ id: random.createId(), name: "", strings: [...strings] });
  }

  function renderOption(preset: InstrumentPreset): ReactElement {
    return (
      <OptionRow
        key={preset.id}
        title={preset.name}
        description={preset.description ?? formatStrings(preset, noteNaming)}
        isSelected={preset.id === instrument.id}
        onPress={() => selectInstrument(preset.id)}
      />
    );
  }

  return (
    <>
      <Sheet isOpen={isOpen && editedTuning === null} title="Instrument" onClose={onClose}>
        <Section title="Your tunings">
          <RowGroup>
            {tunings.map((tuning) => (
              <View key={tuning.id} style={styles.tuningRow}>
                <View style={styles.option}>{renderOption(tuning)}</View>
                <IconButton icon={Pencil} label={`Edit ${tuning.name}`} onPress={() => setEditedTuning(tuning)} />
              </View>
            ))}
            <Row title="New tuning" icon={Plus} trailing={null} onPress={startNewTuning} />
          </RowGroup>
        </Section>
        {INSTRUMENT_GROUPS.map(({ name, presets }) => (
          <Section key={name} title={name}>
            <RowGroup>{presets.map(renderOption)}</RowGroup>
          </Section>
        ))}
      </Sheet>
      <Sheet
        isOpen={editedTuning !== null}
        title={editedTuning?.name ? "Edit tuning" : "New tuning"}
        onClose={() => setEditedTuning(null)}
      >
        {editedTuning && (
          <TuningForm
            tuning={editedTuning}
            onSaved={() => selectInstrument(editedTuning.id)}
            onDeleted={() => setEditedTuning(null)}
          />
        )}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  tuningRow: { flexDirection: "row", alignItems: "center", paddingRight: SPACING.xxs },
  option: { flex: 1 },
});
