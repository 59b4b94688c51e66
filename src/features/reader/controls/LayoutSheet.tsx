import type { LucideIcon } from "lucide-react-native";
import BookOpen from "lucide-react-native/icons/book-open";
import MoveHorizontal from "lucide-react-native/icons/move-horizontal";
import RectangleVertical from "lucide-react-native/icons/rectangle-vertical";
import Rows2 from "lucide-react-native/icons/rows-2";
import TabletSmartphone from "lucide-react-native/icons/tablet-smartphone";
import type { ReactElement } from "react";
import { Dimensions, StyleSheet, View } from "react-native";

import { OptionRow } from "@/components/OptionRow";
import { RowGroup } from "@/components/RowGroup";
import { Section } from "@/components/Section";
import { SegmentedControl } from "@/components/SegmentedControl";
import { Sheet } from "@/components/Sheet";
import { Stepper } from "@/components/Stepper";
import { LAYOUT_PREFERENCES, type LayoutPreference } from "@/core/reader/layout";
import { isTabletScreen } from "@/core/reader/page-view-size";
import type { Scene } from "@/core/reader/scene";
import { MAX_SCALE, MIN_SCALE } from "@/core/reader/zoom";
import { useReaderStore, useStores } from "@/stores/store-hooks";
import { SPACING } from "@/theme/metrics";

/** Steps of 5% are fine enough to trim a margin. */
const STEPS_PER_SCALE_UNIT = 20;

const LAYOUT_ROWS: Record<LayoutPreference, { icon: LucideIcon; title: string; description: string }> = {
  automatic: { icon: TabletSmartphone, title: "Automatic", description: "Suits how you hold the screen" },
  "whole-page": { icon: RectangleVertical, title: "Whole page", description: "One page at a time" },
  "fit-width": { icon: MoveHorizontal, title: "Fit to width", description: "Each turn steps down the page" },
  "two-pages": { icon: BookOpen, title: "Two pages", description: "Side by side, like an open book" },
  "half-page": { icon: Rows2, title: "Half-page turns", description: "The top half turns first" },
};

const ORIENTATION_OPTIONS = [
  { value: "automatic", label: "Automatic" },
  { value: "portrait", label: "Portrait" },
  { value: "landscape", label: "Landscape" },
] as const;

interface LayoutSheetProps {
  scene: Scene;
  isOpen: boolean;
  onClose(): void;
}

export function LayoutSheet({ scene: { zoom, viewport }, isOpen, onClose }: LayoutSheetProps): ReactElement {
  const { updatePreferences, applyZoom } = useStores().reader.getState();
  const preferences = useReaderStore((state) => state.preferences);

  return (
    <Sheet isOpen={isOpen} title="Page layout" onClose={onClose}>
      <RowGroup>
        {LAYOUT_PREFERENCES.map((layout) => (
          <OptionRow
            key={layout}
            {...LAYOUT_ROWS[layout]}
            isSelected={layout === preferences.layout}
            onPress={() => updatePreferences({ layout })}
          />
        ))}
      </RowGroup>
      <Section title="Zoom for this score">
        <RowGroup>
          <View style={styles.zoomRow}>
            <Stepper
              label="Zoom"
              value={Math.round(zoom.scale * STEPS_PER_SCALE_UNIT)}
              minimum={MIN_SCALE * STEPS_PER_SCALE_UNIT}
              maximum={MAX_SCALE * STEPS_PER_SCALE_UNIT}
              valueText={`${Math.round(zoom.scale * 100)}%`}
              onChange={(stepCount) => applyZoom({ ...zoom, scale: stepCount / STEPS_PER_SCALE_UNIT }, viewport)}
            />
          </View>
        </RowGroup>
      </Section>
      {!isTabletScreen(Dimensions.get("screen")) && (
        <Section title="Rotation while reading">
          <SegmentedControl
            label="Rotation"
            options={ORIENTATION_OPTIONS}
            value={preferences.orientation}
            onChange={(orientation) => updatePreferences({ orientation })}
          />
        </Section>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  zoomRow: { alignItems: "center", padding: SPACING.xs },
});
