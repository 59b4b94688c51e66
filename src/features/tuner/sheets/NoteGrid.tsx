import type { ReactElement } from "react";
import { View } from "react-native";

import { Touchable } from "@/components/Touchable";
import { formatSpokenNoteName, type NoteName } from "@/core/tuner/note-names";
import { MIN_TOUCH_SIZE, RADII } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme-context";

import { NoteLabel } from "../NoteLabel";

const CELL_PADDING = 2;

interface NoteGridProps {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { midi: number; name: NoteName }[];
  selectedMidi: number;
  onSelect(midi: number): void;
}

/** Notes to choose from, six to a row. */
export function NoteGrid({ label, options, selectedMidi, onSelect }: NoteGridProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map(({ midi, name }, index) => {
        const isSelected = midi === selectedMidi;
        return (
          <Touchable
            key={index}
            role="radio"
            aria-label={formatSpokenNoteName(name)}
            aria-checked={isSelected}
            style={styles.cell}
            onPress={() => onSelect(midi)}
          >
            <View aria-hidden style={[styles.key, isSelected && styles.selectedKey]}>
              <NoteLabel
                name={name}
                fontSize={name.base.length > 2 ? 13 : 16}
                color={isSelected ? "background" : "foregroundHigh"}
              />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -CELL_PADDING },
  cell: { width: "16.66%", padding: CELL_PADDING },
  key: {
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.control,
    backgroundColor: colors.backgroundControl,
  },
  selectedKey: { backgroundColor: colors.primary },
}));
