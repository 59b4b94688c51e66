import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { IconButton } from "@/components/IconButton";
import { useStores } from "@/stores/store-hooks";
import { RADII } from "@/theme/metrics";
import { useWindowLayout } from "@/theme/useWindowLayout";

import { SearchField } from "./SearchField";

/** In a narrower window, at the user's text size, the import button's label would crowd out the search field. */
const MIN_WIDTH_FOR_LABEL = 350;
const CONTROL_HEIGHT = 46;

interface ScoreControlsProps {
  query: string;
  onQueryChange(query: string): void;
}

export function ScoreControls({ query, onQueryChange }: ScoreControlsProps): ReactElement {
  const { width, fontScale } = useWindowLayout();
  const { pickAndImportFiles } = useStores().imports.getState();
  const importProps = { label: "Import PDF", icon: Plus, style: styles.importButton, onPress: pickAndImportFiles };
  return (
    <>
      <SearchField query={query} onChange={onQueryChange} />
      {width / fontScale >= MIN_WIDTH_FOR_LABEL ? (
        <Button {...importProps} />
      ) : (
        <IconButton {...importProps} size={CONTROL_HEIGHT} color="foregroundHigh" backgroundColor="backgroundControl" />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  importButton: { minHeight: CONTROL_HEIGHT, borderRadius: RADII.control },
});
