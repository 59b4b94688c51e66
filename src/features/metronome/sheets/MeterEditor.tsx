import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { Chip } from "@/components/Chip";
import { RowGroup } from "@/components/RowGroup";
import { Section } from "@/components/Section";
import { SegmentedControl } from "@/components/SegmentedControl";
import type { Meter } from "@/core/metronome/compound-meter";
import { findGrouping, getGroupingAccents, getGroupings } from "@/core/metronome/groupings";
import { formatMeter } from "@/core/metronome/labels";
import { BEAT_UNITS, MAX_BEATS_PER_BAR, MIN_BEATS_PER_BAR } from "@/core/metronome/metronome-settings";
import { useMetronomeStore } from "@/stores/store-hooks";
import { SPACING } from "@/theme/metrics";

import { StepperRow } from "./StepperRow";

const COMMON_METERS: Meter[] = [
  { beatsPerBar: 2, beatUnit: 2 },
  { beatsPerBar: 2, beatUnit: 4 },
  { beatsPerBar: 3, beatUnit: 4 },
  { beatsPerBar: 4, beatUnit: 4 },
  { beatsPerBar: 5, beatUnit: 4 },
  { beatsPerBar: 3, beatUnit: 8 },
  { beatsPerBar: 6, beatUnit: 8 },
  { beatsPerBar: 7, beatUnit: 8 },
  { beatsPerBar: 9, beatUnit: 8 },
  { beatsPerBar: 12, beatUnit: 8 },
];
const CHIP_GAP = 6;
const BEAT_UNIT_OPTIONS = BEAT_UNITS.map((value) => ({ value, label: String(value) }));

export function MeterEditor(): ReactElement {
  const settings = useMetronomeStore((state) => state.settings);
  const updateSettings = useMetronomeStore((state) => state.updateSettings);
  const selectedGrouping = findGrouping(settings.accents);

  return (
    <>
      <View style={styles.chips}>
        {COMMON_METERS.map((meter) => {
          const label = formatMeter(meter);
          return (
            <Chip
              key={label}
              label={label}
              isSelected={label === formatMeter(settings)}
              style={styles.meterChip}
              onPress={() => updateSettings(meter)}
            />
          );
        })}
      </View>
      <RowGroup>
        <StepperRow
          title="Beats per bar"
          label="beats per bar"
          value={settings.beatsPerBar}
          minimum={MIN_BEATS_PER_BAR}
          maximum={MAX_BEATS_PER_BAR}
          onChange={(beatsPerBar) => updateSettings({ beatsPerBar })}
        />
      </RowGroup>
      <Section title="Beat unit">
        <SegmentedControl
          label="Beat unit"
          options={BEAT_UNIT_OPTIONS}
          value={settings.beatUnit}
          onChange={(beatUnit) => updateSettings({ beatUnit })}
        />
      </Section>
      <Section title="Grouping" footnote="Accents the first beat of each group. For any other pattern, tap the orbs.">
        {/* One row at all times: a sheet that changed its height would move the stepper from under a finger. */}
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.groupings}
          contentContainerStyle={styles.groupingRow}
        >
          {getGroupings(settings.beatsPerBar).map((grouping, index) => (
            <Chip
              key={grouping}
              label={index === 0 ? "None" : grouping}
              isSelected={grouping === selectedGrouping}
              onPress={() => updateSettings({ accents: getGroupingAccents(grouping) })}
            />
          ))}
        </ScrollView>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: CHIP_GAP },
  groupings: { marginHorizontal: -SPACING.md },
  groupingRow: { gap: CHIP_GAP, paddingHorizontal: SPACING.md },
  // Two even rows of five.
  meterChip: { flexGrow: 1, minWidth: "17%" },
});
