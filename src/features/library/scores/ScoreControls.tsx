import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { IconButton } from "@/components/IconButton";
import { useStores } from "@/stores/store-hooks";
import { SPACING } from "@/theme/metrics";
import { useWindowLayout } from "@/theme/useWindowLayout";

import { TOOLBAR_BUTTON_STYLE } from "../LibraryToolbar";
import { SearchField } from "./SearchField";

/** In a narrower window, at the user's text size, the import button's label would crowd out the search field. */
const MIN_WIDTH_FOR_LABEL = 350;

interface ScoreControlsProps {
  query: string;
  onQueryChange(query: string): void;
}

export function ScoreControls({ query, onQueryChange }: ScoreControlsProps): ReactElement {
  const { width, fontScale } = useWindowLayout();
  const { pickAndImportFiles } = useStores().imports.getState();
  const importProps = { label: "Import PDF", icon: Plus, style: TOOLBAR_BUTTON_STYLE, onPress: pickAndImportFiles };
  return (
    <View style={styles.controls}>
      <SearchField query={query} onChange={onQueryChange} />
      {width / fontScale >= MIN_WIDTH_FOR_LABEL ? (
        <Button {...importProps} />
      ) : (
        <IconButton
          {...importProps}
          size={TOOLBAR_BUTTON_STYLE.minHeight}
          color="foregroundHigh"
          backgroundColor="backgroundControl"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexGrow: 1, flexShrink: 1, flexDirection: "row", alignItems: "center", gap: SPACING.xs },
});
