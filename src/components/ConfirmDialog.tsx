import { type ReactElement, useEffect } from "react";
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from "react-native";

import { SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme-context";

import { Button } from "./Button";
import { Overlay } from "./Overlay";
import { useOverlayRegistration } from "./OverlayProvider";
import { Text } from "./Text";
import { useDialogStyles } from "./useDialogStyles";

interface ConfirmDialogProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): void;
  onCancel(): void;
}

/** Confirms an action that cannot be undone. Every other choice belongs in a `Sheet`. */
export function ConfirmDialog({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement | null {
  const styles = useStyles();
  const dialogStyles = useDialogStyles();
  const isTopmost = useOverlayRegistration(isOpen, onCancel);
  useEffect(() => {
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);

  if (!isOpen) return null;
  return (
    <Overlay>
      <View
        aria-modal={isTopmost}
        aria-hidden={!isTopmost}
        style={dialogStyles.overlay}
        onAccessibilityEscape={onCancel}
      >
        <Pressable aria-hidden focusable={false} style={StyleSheet.absoluteFill} onPress={onCancel} />
        <ScrollView
          role="alertdialog"
          aria-label={title}
          style={dialogStyles.card}
          contentContainerStyle={styles.content}
          alwaysBounceVertical={false}
        >
          <Text variant="title" role="heading">
            {title}
          </Text>
          <Text color="foregroundMedium">{message}</Text>
          <View style={styles.actions}>
            <Button label={cancelLabel} style={styles.action} onPress={onCancel} />
            <Button
              label={confirmLabel}
              variant="destructive"
              style={[styles.action, styles.confirmAction]}
              onPress={onConfirm}
            />
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { gap: SPACING.xs, padding: SPACING.lg },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.xs, marginTop: SPACING.md },
  action: { flexGrow: 1 },
  confirmAction: { backgroundColor: colors.errorBackground },
}));
