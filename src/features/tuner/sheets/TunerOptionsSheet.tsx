import type { ReactElement } from "react";

import { OptionRow } from "@/components/OptionRow";
import { RowGroup } from "@/components/RowGroup";
import { Section } from "@/components/Section";
import { Sheet } from "@/components/Sheet";
import type { SheetProps } from "@/components/SheetPanel";
import { SwitchRow } from "@/components/SwitchRow";
import { formatNoteName, getNoteName, NOTE_NAMINGS, type NoteNaming } from "@/core/tuner/note-names";
import { A4_MIDI } from "@/core/tuner/pitch";
import { useTunerStore } from "@/stores/store-hooks";

const NAMING_TITLES: Record<NoteNaming, string> = {
  sharps: "Sharps",
  flats: "Flats",
  solfege: "Solfège",
  german: "German",
};

/** A to C♯, where the namings differ most. */
function formatExample(naming: NoteNaming): string {
  return [0, 1, 2, 3, 4]
    .map((semitones) => formatNoteName({ ...getNoteName(A4_MIDI + semitones, naming), octave: null }))
    .join("  ");
}

export function TunerOptionsSheet(props: Pick<SheetProps, "isOpen" | "onClose">): ReactElement {
  const { noteNaming, pureFifths } = useTunerStore((state) => state.preferences);
  const updatePreferences = useTunerStore((state) => state.updatePreferences);
  return (
    <Sheet title="Tuner options" {...props}>
      <Section title="Note names">
        <RowGroup>
          {NOTE_NAMINGS.map((naming) => (
            <OptionRow
              key={naming}
              title={NAMING_TITLES[naming]}
              description={formatExample(naming)}
              isSelected={naming === noteNaming}
              onPress={() => updatePreferences({ noteNaming: naming })}
            />
          ))}
        </RowGroup>
      </Section>
      <Section title="Bowed strings">
        <RowGroup>
          <SwitchRow
            title="Pure fifths"
            description="Tunes the open strings of the violin, viola, cello and double bass outwards from the A, without beats"
            isOn={pureFifths}
            onChange={(isOn) => updatePreferences({ pureFifths: isOn })}
          />
        </RowGroup>
      </Section>
    </Sheet>
  );
}
