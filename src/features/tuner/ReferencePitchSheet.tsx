import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Chip } from "@/components/Chip";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { Section } from "@/components/Section";
import { Sheet } from "@/components/Sheet";
import type { SheetProps } from "@/components/SheetPanel";
import { Slider } from "@/components/Slider";
import { Stepper } from "@/components/Stepper";
import { MAX_REFERENCE_A4_HZ, MIN_REFERENCE_A4_HZ } from "@/core/settings/settings";
import { useSettingsStore } from "@/stores/store-hooks";
import { SPACING } from "@/theme/metrics";

const COMMON_PITCHES_HZ = [415, 430, 440, 442, 443];
const RANGE = { minimum: MIN_REFERENCE_A4_HZ, maximum: MAX_REFERENCE_A4_HZ };

export function ReferencePitchSheet({ isOpen, onClose }: Pick<SheetProps, "isOpen" | "onClose">): ReactElement {
  const referenceA4 = useSettingsStore((state) => state.settings.referenceA4);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const setReferenceA4 = (frequencyHz: number): void => updateSettings({ referenceA4: frequencyHz });
  const controlProps = { ...RANGE, value: referenceA4, onChange: setReferenceA4 };

  return (
    <Sheet isOpen={isOpen} title="Reference pitch" onClose={onClose}>
      <RowGroup>
        <Row title="A4" trailing={<Stepper label="A4" valueText={`${referenceA4} Hz`} {...controlProps} />} />
      </RowGroup>
      <Slider label="A4 in hertz" step={1} {...controlProps} />
      <Section
        title="Common pitches"
        footnote="440 Hz is the standard. Many orchestras tune to 442, and baroque groups to 415."
      >
        <View style={styles.chips}>
          {COMMON_PITCHES_HZ.map((frequencyHz) => (
            <Chip
              key={frequencyHz}
              label={String(frequencyHz)}
              aria-label={`${frequencyHz} Hz`}
              style={styles.chip}
              isSelected={frequencyHz === referenceA4}
              onPress={() => setReferenceA4(frequencyHz)}
            />
          ))}
        </View>
      </Section>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.xs },
  chip: { flexGrow: 1, maxWidth: "25%" },
});
