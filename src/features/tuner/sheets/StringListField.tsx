import Plus from "lucide-react-native/icons/plus";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/IconButton";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { Section } from "@/components/Section";
import { Stepper } from "@/components/Stepper";
import { MAX_STRING_COUNT } from "@/core/tuner/custom-tuning";
import { formatNoteName, getNoteName } from "@/core/tuner/note-names";
import { convertMidiToPitch, convertPitchToMidi, MAX_MIDI, MIN_MIDI, type Pitch } from "@/core/tuner/pitch";
import { useTunerStore } from "@/stores/store-hooks";
import { SPACING } from "@/theme/metrics";

/** A new string starts a fourth above the last. */
const NEW_STRING_SEMITONES = 5;

interface StringListFieldProps {
  /** At least one. */
  strings: Pitch[];
  onChange(strings: Pitch[]): void;
}

/** Correct up to 20. */
function formatOrdinal(stringNumber: number): string {
  return ["1st", "2nd", "3rd"][stringNumber - 1] ?? `${stringNumber}th`;
}

export function StringListField({ strings, onChange }: StringListFieldProps): ReactElement {
  const noteNaming = useTunerStore((state) => state.preferences.noteNaming);
  const midis = strings.map(convertPitchToMidi);
  const setMidis = (nextMidis: number[]): void => onChange(nextMidis.map(convertMidiToPitch));

  // Players count from the last string: a guitar's low E is its sixth.
  const getStringNumber = (index: number): number => strings.length - index;

  return (
    <Section title="Strings" footnote="They appear on the tuner in this order, from left to right.">
      <RowGroup>
        {midis.map((midi, index) => (
          <Row
            key={index}
            title={formatOrdinal(getStringNumber(index))}
            style={styles.row}
            trailing={
              <View style={styles.controls}>
                <Stepper
                  label={`string ${getStringNumber(index)}`}
                  value={midi}
                  valueText={formatNoteName(getNoteName(midi, noteNaming))}
                  minimum={MIN_MIDI}
                  maximum={MAX_MIDI}
                  onChange={(nextMidi) =>
                    setMidis(midis.map((otherMidi, otherIndex) => (otherIndex === index ? nextMidi : otherMidi)))
                  }
                />
                <IconButton
                  icon={X}
                  label={`Remove string ${getStringNumber(index)}`}
                  disabled={midis.length === 1}
                  onPress={() => setMidis(midis.filter((_, otherIndex) => otherIndex !== index))}
                />
              </View>
            }
          />
        ))}
        <Row
          title="Add string"
          icon={Plus}
          trailing={null}
          disabled={midis.length === MAX_STRING_COUNT}
          onPress={() => setMidis([...midis, Math.min(MAX_MIDI, midis.at(-1)! + NEW_STRING_SEMITONES)])}
        />
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: SPACING.xxs, gap: 0 },
  controls: { flexDirection: "row", alignItems: "center" },
});
