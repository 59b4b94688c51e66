import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useShallow } from "zustand/shallow";

import { Text } from "@/components/Text";
import { useTunerStore } from "@/stores/store-hooks";

import { getGuidanceText } from "./tuner-text";

/** Says in words what to do. Both lines keep their height, so that the gauge does not move. */
export function GuidanceMessage({ isLarge }: { isLarge: boolean }): ReactElement {
  const { title, detail, color } = useTunerStore(useShallow(getGuidanceText));
  return (
    <View accessible aria-live="polite" style={styles.container}>
      <Text variant={isLarge ? "heading" : "title"} color={color} isCentered maxFontSizeMultiplier={1.5}>
        {title}
      </Text>
      <Text variant={isLarge ? "title" : "body"} color="foregroundMedium" isCentered maxFontSizeMultiplier={1.5}>
        {detail || "\u00a0"}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center" },
});
