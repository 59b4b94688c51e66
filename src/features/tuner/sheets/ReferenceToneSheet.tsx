import Play from "lucide-react-native/icons/play";
import Square from "lucide-react-native/icons/square";
import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { Section } from "@/components/Section";
import { Sheet } from "@/components/Sheet";
import type { SheetProps } from "@/components/SheetPanel";
import { Stepper } from "@/components/Stepper";
import { formatNoteName } from "@/core/tuner/note-names";
import {
  convertMidiToPitch,
  convertPitchToMidi,
  foldIntoRange,
  MAX_MIDI,
  MIN_MIDI,
  NOTES,
  SEMITONES_PER_OCTAVE,
} from "@/core/tuner/pitch";
import {
  getSoundingName,
  getStringMidis,
  getTargetFrequencyHz,
  getWrittenName,
  type TunerSetup,
} from "@/core/tuner/tuner-setup";
import { useTunerStore } from "@/stores/store-hooks";

import { NoteGrid } from "./NoteGrid";

function describeTone(midi: number, setup: TunerSetup): string {
  const frequencyText = `${getTargetFrequencyHz(midi, setup).toFixed(1)} Hz`;
  const soundingName = getSoundingName(midi, setup);
  return soundingName ? `Sounding ${formatNoteName(soundingName)} · ${frequencyText}` : frequencyText;
}

/** Chooses the drone's note at written pitch. The drone carries on when the sheet closes. */
export function ReferenceToneSheet(props: Pick<SheetProps, "isOpen" | "onClose">): ReactElement {
  const setup = useTunerStore((state) => state.setup);
  const midi = useTunerStore((state) => state.preferences.referenceToneMidi);
  const isOn = useTunerStore((state) => state.isReferenceToneOn);
  const updatePreferences = useTunerStore((state) => state.updatePreferences);
  const setOn = useTunerStore((state) => state.setReferenceToneOn);

  const transpositionSemitones = setup.instrument.transpositionSemitones ?? 0;
  const { octave } = convertMidiToPitch(midi + transpositionSemitones);
  const stringOptions = getStringMidis(setup.instrument).map((stringMidi) => ({
    midi: stringMidi,
    name: getWrittenName(stringMidi, setup),
  }));
  const noteOptions = NOTES.map((note) => {
    const noteMidi = foldIntoRange(convertPitchToMidi({ note, octave }) - transpositionSemitones);
    return { midi: noteMidi, name: { ...getWrittenName(noteMidi, setup), octave: null } };
  });

  function playNote(referenceToneMidi: number): void {
    updatePreferences({ referenceToneMidi });
    setOn(true);
  }

  return (
    <Sheet title="Drone" {...props}>
      {stringOptions.length > 0 && (
        <Section title="Strings">
          <NoteGrid label="Strings" options={stringOptions} selectedMidi={midi} onSelect={playNote} />
        </Section>
      )}
      <Section title={transpositionSemitones === 0 ? "Notes" : "Written notes"}>
        <NoteGrid label="Notes" options={noteOptions} selectedMidi={midi} onSelect={playNote} />
      </Section>
      <RowGroup>
        <Row
          title="Octave"
          description={describeTone(midi, setup)}
          trailing={
            <Stepper
              label="octave"
              value={octave}
              minimum={octave - Math.floor((midi - MIN_MIDI) / SEMITONES_PER_OCTAVE)}
              maximum={octave + Math.floor((MAX_MIDI - midi) / SEMITONES_PER_OCTAVE)}
              onChange={(nextOctave) =>
                updatePreferences({ referenceToneMidi: midi + (nextOctave - octave) * SEMITONES_PER_OCTAVE })
              }
            />
          }
        />
      </RowGroup>
      <Button
        label={isOn ? "Stop drone" : "Play drone"}
        icon={isOn ? Square : Play}
        variant={isOn ? "secondary" : "primary"}
        onPress={() => setOn(!isOn)}
      />
    </Sheet>
  );
}
