import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SegmentedControl } from "@/components/SegmentedControl";
import { SPACING } from "@/theme/metrics";
import { useWindowLayout } from "@/theme/useWindowLayout";

const SECTIONS = [
  { value: "scores", label: "Scores" },
  { value: "sets", label: "Sets" },
] as const;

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
      {children && <View style={[styles.controls, isInline && styles.inlineControls]}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: SPACING.xs, paddingBottom: SPACING.xxs },
  inlineToolbar: { flexDirection: "row" },
  inlineSections: { width: 220 },
  controls: { flexDirection: "row", gap: SPACING.xs },
  inlineControls: { flex: 1 },
});
