import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import X from "lucide-react-native/icons/x";
import { memo, type ReactElement, type ReactNode, useEffect, useEffectEvent, useRef, useState } from "react";
import { Keyboard, Pressable, StyleSheet, View } from "react-native";
import Animated, { Easing, interpolate, useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MAX_WIDTHS, RADII, SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme-context";

import { ConfirmDialog } from "./ConfirmDialog";
import { IconButton } from "./IconButton";
import { useOverlayRegistration } from "./OverlayProvider";
import { SheetContext } from "./sheet-context";
import { Text } from "./Text";

export const SHEET_ANIMATION_MS = 240;
const ANIMATION_CONFIG = { duration: SHEET_ANIMATION_MS, easing: Easing.out(Easing.cubic) };
/** A drag that starts sideways belongs to a slider or a row of chips. */
const DRAG_THRESHOLD: [number, number] = [-8, 8];

export interface SheetProps {
  isOpen: boolean;
  title: string;
  /** Shown before the Close button. */
  headerAction?: ReactNode;
  /** False while work is running that the user must cancel explicitly. */
  isDismissible?: boolean;
  children: ReactNode;
  /** The user dismissed the sheet; the caller sets `isOpen` to false. */
  onClose(): void;
}

/** Keeps its last children while `isFrozen`, so that a closing sheet does not go blank when its subject is cleared. */
const FreezableContent = memo(
  function FreezableContent({ children }: { isFrozen: boolean; children: ReactNode }): ReactNode {
    return children;
  },
  (_previousProps, nextProps) => nextProps.isFrozen,
);

export function SheetPanel({
  isOpen,
  title,
  headerAction,
  isDismissible = true,
  children,
  onClose,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const [hasSlidOut, setHasSlidOut] = useState(false);
  const [hasUnsavedChanges, setHasUnsavedChanges] = useState(false);
  const [isConfirmingDiscard, setConfirmingDiscard] = useState(false);
  const snapIndex = useSharedValue(-1);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: interpolate(snapIndex.get(), [-1, 0], [0, 1], "clamp") }));

  function requestClose(): void {
    if (!isDismissible) return;
    if (hasUnsavedChanges) setConfirmingDiscard(true);
    else onClose();
  }

  const isTopmost = useOverlayRegistration(isOpen, requestClose);

  useEffect(() => {
    if (isOpen) return;
    Keyboard.dismiss();
    sheetRef.current?.forceClose();
  }, [isOpen]);

  // The library reports the end of any closing animation. Only one that the user's drag started is a dismissal.
  const reportDismissal = useEffectEvent(() => isOpen && onClose());
  useEffect(() => {
    if (hasSlidOut) reportDismissal();
  }, [hasSlidOut]);

  return (
    <View
      aria-modal={isTopmost}
      aria-hidden={!isTopmost}
      collapsable={false}
      style={[styles.overlay, !isOpen && styles.closingOverlay]}
      onAccessibilityEscape={requestClose}
    >
      <Animated.View style={[styles.scrim, scrimStyle]}>
        <Pressable aria-hidden focusable={false} style={StyleSheet.absoluteFill} onPress={requestClose} />
      </Animated.View>
      {/* Not `topInset`: once that prop changes, as in a rotation, the library misses changes of the height. */}
      <View pointerEvents="box-none" style={[styles.column, { marginTop: insets.top + SPACING.xs }]}>
        <BottomSheet
          ref={sheetRef}
          // The default merges all content into one screen reader element on iOS.
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          animatedIndex={snapIndex}
          animationConfigs={ANIMATION_CONFIG}
          enablePanDownToClose={isDismissible && !hasUnsavedChanges}
          activeOffsetY={DRAG_THRESHOLD}
          failOffsetX={DRAG_THRESHOLD}
          keyboardBlurBehavior="restore"
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          onClose={() => setHasSlidOut(true)}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled" stickyHeaderIndices={[0]}>
            <View>
              <FreezableContent isFrozen={!isOpen}>
                <View style={styles.header}>
                  <Text variant="title" role="heading" numberOfLines={2} style={styles.title}>
                    {title}
                  </Text>
                  {headerAction}
                  {isDismissible && <IconButton icon={X} label="Close" onPress={requestClose} />}
                </View>
              </FreezableContent>
            </View>
            <View style={[styles.content, { paddingBottom: insets.bottom + SPACING.md }]}>
              <SheetContext value={setHasUnsavedChanges}>
                <FreezableContent isFrozen={!isOpen}>{children}</FreezableContent>
              </SheetContext>
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
      <ConfirmDialog
        isOpen={isOpen && isConfirmingDiscard}
        title="Discard your changes?"
        message="What you entered hasn't been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={onClose}
        onCancel={() => setConfirmingDiscard(false)}
      />
    </View>
  );
}

// The library's own background and handle are screen reader elements that do nothing.
function SheetBackground(): ReactElement {
  return <View style={useStyles().background} />;
}

function SheetHandle(): ReactElement {
  return <View style={useStyles().handle} />;
}

const useStyles = createThemedStyles((colors) => ({
  overlay: { position: "absolute", inset: 0 },
  column: { flex: 1, width: "100%", maxWidth: MAX_WIDTHS.text, alignSelf: "center" },
  closingOverlay: { pointerEvents: "none" },
  scrim: { position: "absolute", inset: 0, backgroundColor: colors.scrim },
  background: {
    position: "absolute",
    inset: 0,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.backgroundOverlay,
  },
  handle: {
    alignSelf: "center",
    width: 36,
    height: 4,
    marginTop: SPACING.xs,
    marginBottom: SPACING.xxs,
    borderRadius: RADII.full,
    backgroundColor: colors.outline,
  },
  header: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xxs,
    backgroundColor: colors.backgroundOverlay,
  },
  title: { flex: 1 },
  content: { gap: SPACING.md, paddingTop: SPACING.xxs, paddingHorizontal: SPACING.md },
}));
