import type { LucideIcon } from "lucide-react-native";
import Pointer from "lucide-react-native/icons/pointer";
import TrendingUp from "lucide-react-native/icons/trending-up";
import Volume2 from "lucide-react-native/icons/volume-2";
import VolumeX from "lucide-react-native/icons/volume-x";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable, type TouchableProps } from "@/components/Touchable";
import { formatPracticePlan } from "@/core/metronome/labels";
import { useMetronomeStore } from "@/stores/store-hooks";
import { RADII, SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme-context";

import { PlayButton } from "./PlayButton";
import { useTapTempo } from "./tempo/useTapTempo";
import { useIsCompact } from "./useIsCompact";

export function TransportControls({ onPressPractice }: { onPressPractice(): void }): ReactElement {
  const styles = useStyles();
  const isCompact = useIsCompact();
  const isLocked = useMetronomeStore((state) => state.isLocked);
  const planText = useMetronomeStore((state) => formatPracticePlan(state.settings));
  return (
    <View style={[styles.row, isCompact && styles.compactRow]}>
      {isLocked ? <MuteButton /> : <TapButton />}
      <PlayButton style={styles.playButton} />
      <SideButton
        icon={TrendingUp}
        label="Practice"
        accessibilityHint={planText}
        hasBadge={planText !== ""}
        disabled={isLocked}
        onPress={onPressPractice}
      />
    </View>
  );
}

function TapButton(): ReactElement {
  const recordTap = useTapTempo();
  // Timed at touch-down, which is steadier than the release. A screen reader sends an action and no touch.
  return (
    <SideButton
      icon={Pointer}
      label="Tap"
      aria-label="Tap tempo"
      accessibilityActions={[{ name: "activate" }]}
      onAccessibilityAction={recordTap}
      onAccessibilityTap={recordTap}
      onPressIn={recordTap}
    />
  );
}

function MuteButton(): ReactElement {
  const isMuted = useMetronomeStore((state) => state.isMuted);
  const setMuted = useMetronomeStore((state) => state.setMuted);
  return (
    <SideButton
      icon={isMuted ? VolumeX : Volume2}
      label={isMuted ? "Unmute" : "Mute"}
      onPress={() => setMuted(!isMuted)}
    />
  );
}

interface SideButtonProps extends Omit<TouchableProps, "children"> {
  icon: LucideIcon;
  label: string;
  hasBadge?: boolean;
}

function SideButton({ icon, label, hasBadge, ...props }: SideButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} {...props} style={styles.sideButton}>
      <Icon icon={icon} size={22} color="foregroundHigh" />
      <Text variant="captionStrong" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
      {hasBadge && <View style={styles.badge} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { minHeight: 72, flexDirection: "row", gap: SPACING.sm },
  compactRow: { minHeight: 56, gap: SPACING.xs },
  playButton: { flex: 1.7, borderRadius: RADII.sheet },
  sideButton: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    borderRadius: RADII.card,
    backgroundColor: colors.backgroundElevated,
  },
  badge: {
    position: "absolute",
    top: 10,
    right: 10,
    width: 8,
    height: 8,
    borderRadius: RADII.full,
    backgroundColor: colors.primary,
  },
}));
