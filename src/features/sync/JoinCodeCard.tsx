import Copy from "lucide-react-native/icons/copy";
import Share from "lucide-react-native/icons/share";
import type { ReactElement } from "react";
import { View } from "react-native";
import QRCode from "react-native-qrcode-svg";

import { Button } from "@/components/Button";
import { createJoinLink, formatJoinCode } from "@/core/sync/join-code";
import { useServices } from "@/services/services-context";
import { useNoticeStore } from "@/stores/store-hooks";
import { COLORS } from "@/theme/colors";
import { RADII, SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme-context";
import { useWindowLayout, type WindowLayout } from "@/theme/useWindowLayout";

import { JoinCodeText } from "./JoinCodeText";

/** Cameras expect dark modules on a light ground, in either appearance. */
const QR_COLOR = COLORS.light.foregroundHigh;
const QR_BACKGROUND_COLOR = COLORS.light.backgroundOverlay;

function getSizes({ width, height, widthClass, isLow }: WindowLayout): { fontSize: number; qrSize: number } {
  if (isLow) return { fontSize: 44, qrSize: 116 };
  if (widthClass === "narrow") return { fontSize: Math.min(width * 0.16, 80), qrSize: height * 0.19 };
  return { fontSize: Math.min(width * 0.09, 112), qrSize: Math.min(width * 0.3, height * 0.33) };
}

export function JoinCodeCard({ code }: { code: string }): ReactElement {
  const styles = useStyles();
  const layout = useWindowLayout();
  const { clipboard, systemUi } = useServices();
  const showInfo = useNoticeStore((state) => state.showInfo);
  const showError = useNoticeStore((state) => state.showError);
  const { fontSize, qrSize } = getSizes(layout);
  const link = createJoinLink(code);

  function copyCode(): void {
    clipboard.writeText(code).then(
      () => showInfo("Join code copied"),
      () => showError("The code couldn't be copied. Read it out instead."),
    );
  }

  function shareCode(): void {
    systemUi
      .shareText(`Join my Attacca session with the code ${formatJoinCode(code)}, or open ${link}`)
      .catch(() => showError("The code couldn't be shared. Copy it instead."));
  }

  return (
    <View style={styles.card}>
      <View style={[styles.codes, layout.isLow && styles.lowCodes]}>
        <JoinCodeText code={code} fontSize={fontSize} />
        <View accessible role="img" aria-label="QR code to join" style={[styles.qrFrame, { padding: qrSize * 0.1 }]}>
          <QRCode value={link} size={qrSize} color={QR_COLOR} backgroundColor={QR_BACKGROUND_COLOR} />
        </View>
      </View>
      <View style={styles.actions}>
        <Button label="Copy" icon={Copy} style={styles.action} onPress={copyCode} />
        <Button label="Share" icon={Share} style={styles.action} onPress={shareCode} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexGrow: 1,
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colors.backgroundElevated,
  },
  codes: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: SPACING.sm },
  lowCodes: { flexDirection: "row", flexWrap: "wrap", alignContent: "center", justifyContent: "space-evenly" },
  qrFrame: { borderRadius: RADII.control, backgroundColor: QR_BACKGROUND_COLOR },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.xs },
  action: { flexGrow: 1 },
}));
