import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/Text";
import { formatJoinCode } from "@/core/sync/join-code";
import { SPACING } from "@/theme/metrics";
import { FONTS } from "@/theme/typography";

interface JoinCodeTextProps {
  code: string;
  fontSize: number;
}

export function JoinCodeText({ code, fontSize }: JoinCodeTextProps): ReactElement {
  return (
    <View style={styles.container}>
      <Text aria-hidden variant="label" color="foregroundLow">
        Join code
      </Text>
      <Text
        aria-label={`Join code ${[...code].join(" ")}`}
        allowFontScaling={false}
        numberOfLines={1}
        style={[styles.code, { fontSize, lineHeight: fontSize * 1.2 }]}
      >
        {formatJoinCode(code)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", gap: SPACING.xxs },
  code: { fontFamily: FONTS.monoSemibold },
});
