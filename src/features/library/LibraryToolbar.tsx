import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SegmentedControl } from "@/components/SegmentedControl";
import { RADII, SPACING } from "@/theme/metrics";
import { useWindowLayout } from "@/theme/useWindowLayout";

const SECTIONS = [
  { value: "scores", label: "Scores" },
  { value: "sets", label: "Sets" },
] as const;

/** As high as the search field. */
export const TOOLBAR_BUTTON_STYLE = { minHeight: 46, borderRadius: RADII.control };

export type LibrarySection = (typeof SECTIONS)[number]["value"];

interface LibraryToolbarProps {
  section: LibrarySection;
  /** The section's controls. They go below the section switch, or beside it where the window allows. */
  children: ReactNode;
  onSectionChange(section: LibrarySection): void;
}

export function LibraryToolbar({ section, children, onSectionChange }: LibraryToolbarProps): ReactElement {
  const { gutter, widthClass, isLow } = useWindowLayout();
  const isInline = widthClass !== "narrow" || isLow;
  return (
    <View style={[styles.toolbar, isInline && styles.inlineToolbar, { paddingHorizontal: gutter }]}>
      <SegmentedControl
        label="Library section"
        options={SECTIONS}
        value={section}
        style={isInline && styles.inlineSections}
        onChange={onSectionChange}
      />
      <View style={isInline && styles.inlineControls}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: SPACING.xs, paddingBottom: SPACING.xxs },
  inlineToolbar: { flexDirection: "row" },
  inlineSections: { width: 220 },
  inlineControls: { flex: 1, flexDirection: "row", justifyContent: "flex-end" },
});
