import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { SegmentedControl } from "@/components/SegmentedControl";
import { useUnsavedChanges } from "@/components/sheet-context";
import { TextField } from "@/components/TextField";
import { getPulseBpm, isCompoundMeter } from "@/core/metronome/compound-meter";
import { MAX_BPM, MIN_BPM } from "@/core/metronome/tempo";
import { parseTempo, type TempoUnit } from "@/core/metronome/tempo-entry";
import { useMetronomeStore, useStores } from "@/stores/store-hooks";
import { SPACING } from "@/theme/metrics";
import { FONTS } from "@/theme/typography";

import { NoteGlyph } from "../NoteGlyph";

const UNIT_OPTIONS = [
  { value: "beat", label: "Eighth" },
  { value: "dotted-quarter", label: "Dotted quarter" },
] as const;

/** Typed entry. The tempo is clamped when it is committed, and empty text leaves it unchanged. */
export function TempoForm({ onDone }: { onDone(): void }): ReactElement {
  const { updateSettings } = useStores().metronome.getState();
  const settings = useMetronomeStore((state) => state.settings);
  const bpm = useMetronomeStore((state) => state.displayedBpm);
  const [text, setText] = useState("");
  const [unit, setUnit] = useState<TempoUnit>("beat");
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const isDotted = unit === "dotted-quarter";
  const isEmpty = text.trim() === "";
  const typedBpm = parseTempo(text, unit);
  useUnsavedChanges(!isEmpty);

  function commitTempo(): void {
    setHasSubmitted(true);
    if (typedBpm !== null) updateSettings({ bpm: typedBpm });
    if (typedBpm !== null || isEmpty) onDone();
  }

  function convertToUnit(beatBpm: number): number {
    return isDotted ? getPulseBpm(beatBpm, settings) : beatBpm;
  }

  return (
    <>
      {isCompoundMeter(settings) && (
        <SegmentedControl label="Note value" options={UNIT_OPTIONS} value={unit} onChange={setUnit} />
      )}
      <TextField
        label={`Beats per minute, ${convertToUnit(MIN_BPM)} to ${convertToUnit(MAX_BPM)}`}
        value={text}
        placeholder={String(convertToUnit(bpm))}
        errorMessage={hasSubmitted && !isEmpty && typedBpm === null ? "Enter a number, such as 120" : undefined}
        trailing={
          <View style={styles.unit}>
            <NoteGlyph noteValue={isDotted ? 4 : settings.beatUnit} isDotted={isDotted} height={28} />
          </View>
        }
        autoFocus
        inputMode={isCompoundMeter(settings) ? "decimal" : "numeric"}
        returnKeyType="done"
        style={styles.input}
        onChangeText={setText}
        onSubmitEditing={commitTempo}
      />
      <Button label="Set tempo" variant="primary" onPress={commitTempo} />
    </>
  );
}

const styles = StyleSheet.create({
  unit: { paddingRight: SPACING.md },
  input: { minHeight: 60, fontFamily: FONTS.semibold, fontSize: 32, fontVariant: ["tabular-nums"] },
});
