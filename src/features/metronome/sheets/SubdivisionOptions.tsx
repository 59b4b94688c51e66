import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { OptionRow } from "@/components/OptionRow";
import { RowGroup } from "@/components/RowGroup";
import { getSubdivisionName } from "@/core/metronome/labels";
import { CLICKS_PER_BEAT, type Subdivision, SUBDIVISIONS } from "@/core/metronome/metronome-settings";
import { formatCount } from "@/core/shared/format-count";
import { useMetronomeStore } from "@/stores/store-hooks";

import { NoteGlyph } from "../NoteGlyph";

/** A tuplet is written in the note value of the next smaller even division. */
const WRITTEN_DIVISIONS: Record<Subdivision, number> = { none: 1, eighth: 2, triplet: 2, sixteenth: 4, quintuplet: 4 };

export function SubdivisionOptions({ onDone }: { onDone(): void }): ReactElement {
  const settings = useMetronomeStore((state) => state.settings);
  const updateSettings = useMetronomeStore((state) => state.updateSettings);

  function selectSubdivision(subdivision: Subdivision): void {
    updateSettings({ subdivision });
    onDone();
  }

  return (
    <RowGroup>
      {SUBDIVISIONS.map((subdivision) => {
        const name = getSubdivisionName({ ...settings, subdivision });
        const clickCount = CLICKS_PER_BEAT[subdivision];
        return (
          <OptionRow
            key={subdivision}
            title={name}
            aria-label={name}
            description={`${formatCount(clickCount, "click")} a beat`}
            leading={
              <View style={styles.glyph}>
                <NoteGlyph
                  noteValue={settings.beatUnit * WRITTEN_DIVISIONS[subdivision]}
                  noteCount={clickCount}
                  height={28}
                  color="foregroundHigh"
                />
              </View>
            }
            isSelected={subdivision === settings.subdivision}
            onPress={() => selectSubdivision(subdivision)}
          />
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  glyph: { width: 64, alignItems: "center" },
});
