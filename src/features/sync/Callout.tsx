import { type ReactElement, useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";

import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { RADII, SPACING } from "@/theme/metrics";
import { useColors } from "@/theme/theme-context";

import type { SyncMessage } from "./sync-messages";

interface CalloutProps {
  status: "warning" | "error";
  message: SyncMessage;
}

/** A problem, shown beside the controls that it concerns. */
export function Callout({ status, message }: CalloutProps): ReactElement {
  const backgroundColor = useColors()[`${status}Background`];
  // iOS has no live regions.
  useEffect(() => AccessibilityInfo.announceForAccessibility(`${message.title}. ${message.description}`), [message]);
  return (
    <View accessible role="alert" style={[styles.callout, { backgroundColor }]}>
      <Icon icon={message.icon} color={status} />
      <View style={styles.texts}>
        <Text variant="bodyStrong" color={status}>
          {message.title}
        </Text>
        <Text variant="caption">{message.description}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  callout: { flexDirection: "row", gap: SPACING.sm, padding: SPACING.sm, borderRadius: RADII.control },
  texts: { flex: 1 },
});
