import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/theme/metrics";

import { Text } from "./Text";

interface SectionProps {
  title: string;
  footnote?: string;
  children: ReactNode;
}

export function Section({ title, footnote, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <Text variant="label" color="foregroundLow" role="heading">
        {title}
      </Text>
      {children}
      {footnote !== undefined && (
        <Text variant="caption" color="foregroundLow">
          {footnote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.xs },
});
