import { type ReactElement, useState } from "react";
import { useWatch } from "react-hook-form";
import { ScrollView, StyleSheet, View } from "react-native";

import { Chip } from "@/components/Chip";
import { type CategoryField, suggestCategoryNames } from "@/core/library/categories";
import { SPACING } from "@/theme/metrics";
import { useWindowLayout } from "@/theme/useWindowLayout";

import { type ScoreFormControl, ScoreTextField } from "./ScoreTextField";
import { useCategories } from "../scores/useCategories";

const MAX_SUGGESTION_COUNT = 8;
const MIN_FIELD_WIDTH = 120;

interface CategoryFieldsProps {
  control: ScoreFormControl;
  onSuggestion(field: CategoryField, name: string): void;
}

/** Genre and instrument, over the library's existing values for whichever had the focus last. */
export function CategoryFields({ control, onSuggestion }: CategoryFieldsProps): ReactElement {
  const [activeField, setActiveField] = useState<CategoryField | null>(null);
  // With large text the fields wrap onto a line each.
  const fieldStyle = { flexGrow: 1, flexBasis: MIN_FIELD_WIDTH * useWindowLayout().fontScale };
  return (
    <View style={styles.container}>
      <View style={styles.fields}>
        <ScoreTextField
          control={control}
          name="genre"
          label="Genre"
          containerStyle={fieldStyle}
          onFocus={() => setActiveField("genre")}
        />
        <ScoreTextField
          control={control}
          name="instrument"
          label="Instrument"
          containerStyle={fieldStyle}
          onFocus={() => setActiveField("instrument")}
        />
      </View>
      {activeField !== null && <Suggestions control={control} field={activeField} onSuggestion={onSuggestion} />}
    </View>
  );
}

function Suggestions({ control, field, onSuggestion }: CategoryFieldsProps & { field: CategoryField }): ReactElement {
  const text = useWatch({ control })[field] ?? "";
  const names = suggestCategoryNames(useCategories(field), text).slice(0, MAX_SUGGESTION_COUNT);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.suggestions, field === "instrument" && styles.trailingSuggestions]}
    >
      {names.map((name) => (
        <Chip key={name} label={name} aria-label={`Use ${field} ${name}`} onPress={() => onSuggestion(field, name)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xxs },
  fields: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  suggestions: { flexGrow: 1, gap: SPACING.xs },
  trailingSuggestions: { justifyContent: "flex-end" },
});
