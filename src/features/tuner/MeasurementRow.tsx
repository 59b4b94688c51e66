import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/Text";
import { useTunerStore } from "@/stores/store-hooks";
import { SPACING } from "@/theme/metrics";

import { formatCents } from "./tuner-text";

export function MeasurementRow(): ReactElement {
  const frequencyText = useTunerStore(({ display }) => display.measurement?.frequencyHz.toFixed(1));
  const centsText = useTunerStore(({ display: { measurement } }) =>
    measurement ? formatCents(measurement.cents, 1) : undefined,
  );
  return (
    <View style={styles.row}>
      <Quantity value={frequencyText} unit="Hz" />
      <Quantity value={centsText} unit="cents" />
    </View>
  );
}

function Quantity({ value, unit }: { value?: string; unit: string }): ReactElement {
  return (
    <Text
      variant="mono"
      color={value ? "foregroundHigh" : "foregroundLow"}
      maxFontSizeMultiplier={1.3}
      style={styles.value}
    >
      {value ?? "–"}
      <Text variant="mono" color="foregroundMedium" maxFontSizeMultiplier={1.3}>
        {` ${unit}`}
      </Text>
    </Text>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", justifyContent: "space-between", paddingHorizontal: SPACING.xxs },
  value: { fontSize: 20, lineHeight: 26 },
});
