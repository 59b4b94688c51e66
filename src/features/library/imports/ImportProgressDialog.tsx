import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { Overlay } from "@/components/Overlay";
import { useOverlayRegistration } from "@/components/OverlayProvider";
import { ProgressBar } from "@/components/ProgressBar";
import { Text } from "@/components/Text";
import { useDialogStyles } from "@/components/useDialogStyles";
import type { ImportProgress } from "@/stores/import-store";
import { useImportStore, useStores } from "@/stores/store-hooks";
import { SPACING } from "@/theme/metrics";
import { useWindowLayout } from "@/theme/useWindowLayout";

import { InspectionViews } from "./InspectionViews";

function formatProgressTitle({ kind, completedCount, totalCount }: ImportProgress): string {
  if (kind === "thumbnail") return "Refreshing thumbnail";
  const verb = kind === "recovery" ? "Recovering" : "Importing";
  return totalCount === 1 ? `${verb} PDF` : `${verb} ${completedCount + 1} of ${totalCount}`;
}

/** Stays mounted while it is closed, because its page views must outlive the import. */
export function ImportProgressDialog(): ReactElement {
  const dialogStyles = useDialogStyles();
  const { isLow } = useWindowLayout();
  const { cancelImport } = useStores().imports.getState();
  const progress = useImportStore((state) => (state.prompt === null ? state.progress : null));
  const isCancelled = useImportStore((state) => state.isCancelled);
  const isOpen = progress !== null;
  const isTopmost = useOverlayRegistration(isOpen, cancelImport);

  return (
    <Overlay>
      <View
        aria-modal={isTopmost}
        aria-hidden={!isTopmost}
        collapsable={false}
        style={[dialogStyles.overlay, styles.overlay, !isOpen && styles.closedOverlay]}
      >
        <View collapsable={false} style={[dialogStyles.card, styles.dialog, isLow && styles.lowDialog]}>
          <InspectionViews />
          {isOpen && (
            <View style={[styles.status, isLow && styles.lowStatus]}>
              <View>
                <Text
                  variant="title"
                  role="heading"
                  aria-live="polite"
                  isCentered
                  isTabular
                  maxFontSizeMultiplier={1.5}
                >
                  {formatProgressTitle(progress)}
                </Text>
                <Text color="foregroundMedium" isCentered numberOfLines={1} ellipsizeMode="middle">
                  {progress.fileName}
                </Text>
              </View>
              {progress.totalCount > 1 && (
                <ProgressBar label="Files done" fraction={progress.completedCount / progress.totalCount} />
              )}
              <Button label={isCancelled ? "Cancelling" : "Cancel"} isBusy={isCancelled} onPress={cancelImport} />
            </View>
          )}
        </View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  // Sheets mount after this overlay, and would cover an import or recovery that starts while one is open.
  overlay: { zIndex: 1 },
  closedOverlay: { opacity: 0, pointerEvents: "none" },
  dialog: { alignItems: "center", gap: SPACING.md, padding: SPACING.lg },
  lowDialog: { maxWidth: 480, flexDirection: "row", gap: SPACING.lg },
  status: { alignSelf: "stretch", justifyContent: "center", gap: SPACING.md },
  lowStatus: { flex: 1 },
});
