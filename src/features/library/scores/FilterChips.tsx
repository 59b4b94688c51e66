import ChevronDown from "lucide-react-native/icons/chevron-down";
import { type ReactElement, useState } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { Chip } from "@/components/Chip";
import type { Category } from "@/core/library/categories";
import { EMPTY_FILTER, type ScoreFilter } from "@/core/library/score-filter";
import { formatCount } from "@/core/shared/format-count";
import { SPACING } from "@/theme/metrics";
import { useWindowLayout } from "@/theme/useWindowLayout";

import { type Choice, ChoiceSheet } from "../ChoiceSheet";
import { useCategories } from "./useCategories";
import { useSortedSets } from "../sets/useSortedSets";

function createCategoryChoice({ name, scoreCount }: Category): Choice<string> {
  return { value: name, title: name, detail: formatCount(scoreCount, "score") };
}

interface FilterChipsProps {
  filter: ScoreFilter;
  onChange(filter: ScoreFilter): void;
}

export function FilterChips({ filter, onChange }: FilterChipsProps): ReactElement {
  const { gutter } = useWindowLayout();
  const genres = useCategories("genre");
  const instruments = useCategories("instrument");
  const sets = useSortedSets();
  const { query, isFavouritesOnly, genre, instrument, setId } = filter;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={[styles.chips, { paddingHorizontal: gutter }]}
    >
      <Chip
        label="All"
        isSelected={!isFavouritesOnly && genre === null && instrument === null && setId === null}
        onPress={() => onChange({ ...EMPTY_FILTER, query })}
      />
      <Chip
        label="Favourites"
        isSelected={isFavouritesOnly}
        onPress={() => onChange({ ...filter, isFavouritesOnly: !isFavouritesOnly })}
      />
      <ChoiceChip
        name="Genre"
        hint="Edit a score to give it a genre."
        choices={genres.map(createCategoryChoice)}
        value={genre}
        onChange={(value) => onChange({ ...filter, genre: value })}
      />
      <ChoiceChip
        name="Instrument"
        hint="Edit a score to give it an instrument."
        choices={instruments.map(createCategoryChoice)}
        value={instrument}
        onChange={(value) => onChange({ ...filter, instrument: value })}
      />
      <ChoiceChip
        name="Set"
        hint="Create a set under Sets, at the top of the library."
        choices={sets.map(({ id, name }) => ({ value: id, title: name }))}
        value={setId}
        onChange={(value) => onChange({ ...filter, setId: value })}
      />
    </ScrollView>
  );
}

interface ChoiceChipProps {
  name: string;
  hint: string;
  choices: Choice<string>[];
  value: string | null;
  onChange(value: string | null): void;
}

function ChoiceChip({ name, choices, ...sheetProps }: ChoiceChipProps): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const selectedTitle = choices.find(({ value }) => value === sheetProps.value)?.title;
  return (
    <>
      <Chip
        label={selectedTitle ?? name}
        aria-label={`${name}: ${selectedTitle ?? "any"}`}
        isSelected={sheetProps.value !== null}
        trailingIcon={ChevronDown}
        style={styles.choiceChip}
        onPress={() => setOpen(true)}
      />
      <ChoiceSheet
        {...sheetProps}
        isOpen={isOpen}
        title={name}
        choices={[{ value: null, title: `Any ${name.toLowerCase()}` }, ...choices]}
        onClose={() => setOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: SPACING.xs },
  choiceChip: { maxWidth: 220 },
});
