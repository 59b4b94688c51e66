import Copy from "lucide-react-native/icons/copy";
import Share from "lucide-react-native/icons/share";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { createJoinLink, formatJoinCode } from "@/core/sync/join-code";
import { useServices } from "@/services/services-context";
import { useStores } from "@/stores/store-hooks";
import { SPACING } from "@/theme/metrics";

export function ShareButtons({ code, isStacked }: { code: string; isStacked?: boolean }): ReactElement {
  const { clipboard, systemUi } = useServices();
  const { showInfo, showError } = useStores().notices.getState();
  const buttonStyle = !isStacked && styles.growingButton;

  function copyCode(): void {
    clipboard.writeText(code).then(
      () => showInfo("Join code copied"),
      () => showError("The code couldn't be copied. Read it out instead."),
    );
  }

  function shareCode(): void {
    systemUi
      .shareText(`Join my Attacca session with the code ${formatJoinCode(code)}, or open ${createJoinLink(code)}`)
      .catch(() => showError("The code couldn't be shared. Copy it instead."));
  }

  return (
    <View style={isStacked ? styles.column : styles.row}>
      <Button label="Copy" icon={Copy} style={buttonStyle} onPress={copyCode} />
      <Button label="Share" icon={Share} style={buttonStyle} onPress={shareCode} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.xs },
  column: { flexGrow: 1, flexShrink: 1, justifyContent: "center", gap: SPACING.xs },
  growingButton: { flexGrow: 1 },
});
