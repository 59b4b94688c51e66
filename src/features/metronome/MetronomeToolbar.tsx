import { router } from "expo-router";
import Lock from "lucide-react-native/icons/lock";
import Play from "lucide-react-native/icons/play";
import Square from "lucide-react-native/icons/square";
import { type ReactElement, type ReactNode, useState } from "react";
import { Pressable, View } from "react-native";

import { IconButton, type IconButtonProps } from "@/components/IconButton";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { formatRhythm } from "@/core/metronome/labels";
import { useMetronomeStore, useSyncStore } from "@/stores/store-hooks";
import { MIN_TOUCH_SIZE, RADII, SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme-context";

import { BeatDots } from "./beat/BeatDots";
import { selectAlertText, selectShownBpm, selectShownSettings } from "./selectors";
import { MetronomeSheets } from "./sheets/MetronomeSheets";
import type { SheetName } from "./sheets/sheet-selection";
import { TempoStepButton } from "./tempo/TempoStepButton";

/** A page-turn pedal sends keys, which would press a focused control. */
const NON_FOCUSABLE = { focusable: false, tabIndex: -1 } as const;

interface MetronomeToolbarProps {
  /** `floating` sits above the tabs and renders nothing while stopped. `reader` fills a row of the reader's overlay. */
  variant: "floating" | "reader";
  /** Ends the menu that the `reader` variant opens. */
  menuFooter?: ReactNode;
}

export function MetronomeToolbar({ variant, menuFooter }: MetronomeToolbarProps): ReactElement | null {
  const running = useMetronomeStore((state) => state.running);
  if (variant === "reader") return <ReaderToolbar menuFooter={menuFooter} />;
  return running ? <FloatingToolbar /> : null;
}

function useAlertText(): string | null {
  const isReconnecting = useSyncStore((state) => state.status === "reconnecting");
  return useMetronomeStore((state) => selectAlertText(state, isReconnecting));
}

function FloatingToolbar(): ReactElement {
  const styles = useStyles();
  const bpm = useMetronomeStore(selectShownBpm);
  const rhythm = useMetronomeStore((state) => formatRhythm(selectShownSettings(state)));
  const alertText = useAlertText();
  return (
    <View style={styles.card}>
      <Touchable
        aria-label={`Open metronome, ${bpm} BPM, ${alertText ?? rhythm}`}
        style={styles.summary}
        onPress={() => router.navigate("/")}
      >
        <BeatDots />
        <Text variant="bodyStrong" isTabular maxFontSizeMultiplier={1.4} style={styles.unshrinkable}>
          {bpm} BPM
        </Text>
        <Text
          variant="caption"
          color={alertText ? "warning" : "foregroundMedium"}
          numberOfLines={2}
          maxFontSizeMultiplier={1.2}
          style={styles.details}
        >
          {alertText ?? rhythm}
        </Text>
      </Touchable>
      <ToolbarPlayButton color="foregroundHigh" />
    </View>
  );
}

function ReaderToolbar({ menuFooter }: { menuFooter: ReactNode }): ReactElement {
  const styles = useStyles();
  const bpm = useMetronomeStore(selectShownBpm);
  const isLocked = useMetronomeStore((state) => state.isLocked);
  const alertText = useAlertText();
  const [sheetName, setSheetName] = useState<SheetName | null>(null);

  // Closing a sheet that the menu opened returns to the menu.
  function changeSheet(name: SheetName | null): void {
    setSheetName(name ?? (sheetName === "menu" || isLocked ? null : "menu"));
  }

  return (
    <View style={styles.row}>
      <ToolbarPlayButton {...NON_FOCUSABLE} size={48} color="background" backgroundColor="primary" />
      <View style={styles.beat}>
        <BeatDots />
        {alertText !== null && (
          <Text
            variant="caption"
            color="warning"
            isCentered
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.2}
          >
            {alertText}
          </Text>
        )}
      </View>
      <TempoStepButton {...NON_FOCUSABLE} direction="decrease" />
      <Pressable
        {...NON_FOCUSABLE}
        role="button"
        aria-label={`Metronome settings, ${bpm} BPM`}
        disabled={isLocked}
        style={({ pressed }) => [styles.tempo, pressed && styles.pressed]}
        onPress={() => setSheetName("menu")}
      >
        <Text variant="title" isTabular maxFontSizeMultiplier={1.2} style={styles.tempoText}>
          {bpm}
        </Text>
      </Pressable>
      <TempoStepButton {...NON_FOCUSABLE} direction="increase" />
      <MetronomeSheets sheetName={sheetName} menuFooter={menuFooter} onChangeSheet={changeSheet} />
    </View>
  );
}

function ToolbarPlayButton(props: Omit<IconButtonProps, "icon" | "label">): ReactElement {
  const running = useMetronomeStore((state) => state.running);
  const isLocked = useMetronomeStore((state) => state.isLocked);
  const togglePlayback = useMetronomeStore((state) => state.togglePlayback);
  const label = running ? "Stop metronome" : "Start metronome";
  if (isLocked) {
    return (
      <IconButton
        {...props}
        icon={Lock}
        label={label}
        color="foregroundHigh"
        backgroundColor="backgroundControl"
        disabled
      />
    );
  }
  return <IconButton {...props} icon={running ? Square : Play} label={label} isIconFilled onPress={togglePlayback} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    height: 56,
    flexDirection: "row",
    alignItems: "center",
    paddingRight: 6,
    borderRadius: RADII.card,
    backgroundColor: colors.backgroundElevated,
  },
  summary: {
    flex: 1,
    alignSelf: "stretch",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingLeft: SPACING.sm,
  },
  unshrinkable: { flexShrink: 0 },
  details: { flex: 1, minWidth: 72 },
  row: { flex: 1, flexDirection: "row", alignItems: "center" },
  beat: { flex: 1, alignItems: "center", gap: 2, paddingHorizontal: SPACING.xxs },
  tempo: {
    minWidth: 56,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.xxs,
    alignItems: "center",
    justifyContent: "center",
  },
  pressed: { opacity: 0.6 },
  tempoText: { fontSize: 24, lineHeight: 30 },
}));
