import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { SPACING } from "@/theme/metrics";
import { useColors } from "@/theme/theme-context";

import { Text } from "./Text";

export function LoadingState({ label }: { label: string }): ReactElement {
  const colors = useColors();
  return (
    <View aria-busy style={styles.container}>
      <ActivityIndicator aria-hidden color={colors.foregroundMedium} />
      <Text color="foregroundMedium" isCentered>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: SPACING.sm, padding: SPACING.lg },
});
