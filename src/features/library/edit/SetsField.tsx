import Check from "lucide-react-native/icons/check";
import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Chip } from "@/components/Chip";
import { Section } from "@/components/Section";
import { SPACING } from "@/theme/metrics";

import { NewSetSheet } from "../sets/NewSetSheet";
import { useSortedSets } from "../sets/useSortedSets";

interface SetsFieldProps {
  setIds: readonly string[];
  onChange(setIds: string[]): void;
}

export function SetsField({ setIds, onChange }: SetsFieldProps): ReactElement {
  const sets = useSortedSets();
  const [isCreating, setCreating] = useState(false);
  return (
    <Section title="Sets">
      <View style={styles.chips}>
        {sets.map(({ id, name }) => {
          const isSelected = setIds.includes(id);
          return (
            <Chip
              key={id}
              label={name}
              isSelected={isSelected}
              icon={isSelected ? Check : undefined}
              onPress={() => onChange(isSelected ? setIds.filter((setId) => setId !== id) : [...setIds, id])}
            />
          );
        })}
        <Chip label="New set" icon={Plus} onPress={() => setCreating(true)} />
      </View>
      <NewSetSheet
        isOpen={isCreating}
        onCreated={(setId) => onChange([...setIds, setId])}
        onClose={() => setCreating(false)}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  // The chips' touch targets already add space above and below.
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.xs, marginVertical: -SPACING.xxs },
});
