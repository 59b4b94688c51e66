import { type ReactElement, useState } from "react";
import { FlatList, StyleSheet } from "react-native";

import { Row } from "@/components/Row";
import { Sheet } from "@/components/Sheet";
import { StackScreen } from "@/components/StackScreen";
import { Text } from "@/components/Text";
import { MAX_WIDTHS, SPACING } from "@/theme/metrics";
import { useWindowLayout } from "@/theme/useWindowLayout";
import licences from "@assets/licences.json";

type Licence = (typeof licences)[number];

/** Licence files are wrapped at 80 columns, which is wider than a phone. */
function unwrapParagraphs(text: string): string {
  return text.replace(/(\S) *\n *(?=\S)/g, "$1 ");
}

export function LicencesScreen(): ReactElement {
  const { gutter } = useWindowLayout();
  const [selected, setSelected] = useState<Licence | null>(null);
  return (
    <StackScreen title="Open-source licences" maxWidth={MAX_WIDTHS.text}>
      <FlatList
        data={licences}
        keyExtractor={({ name }) => name}
        initialNumToRender={16}
        contentContainerStyle={{ paddingHorizontal: gutter - SPACING.md }}
        ListHeaderComponent={
          <Text color="foregroundMedium" style={styles.introduction}>
            Attacca is built with this software and the Geist typefaces.
          </Text>
        }
        renderItem={({ item }) => (
          <Row title={item.name} description={item.licence} onPress={() => setSelected(item)} />
        )}
      />
      <Sheet isOpen={selected !== null} title={selected?.name ?? ""} onClose={() => setSelected(null)}>
        {selected && (
          <Text variant="caption" color="foregroundMedium" selectable>
            {unwrapParagraphs(selected.text) || `Published under the ${selected.licence} licence.`}
          </Text>
        )}
      </Sheet>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
});
