import Check from "lucide-react-native/icons/check";
import Lock from "lucide-react-native/icons/lock";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { formatSpokenNoteName, type NoteName } from "@/core/tuner/note-names";
import { useTunerStore } from "@/stores/store-hooks";
import { RADII } from "@/theme/metrics";
import { createThemedStyles, useColors } from "@/theme/theme-context";

import { NoteLabel } from "./NoteLabel";
import { getStatusColor } from "./tuner-text";

const FONT_SIZE_RATIO = 0.29;
const LONG_NAME_FONT_SIZE_RATIO = 0.25;

interface StringButtonProps {
  index: number;
  name: NoteName;
  size: number;
}

export function StringButton({ index, name, size }: StringButtonProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const isLocked = useTunerStore((state) => state.lockedStringIndex === index);
  const isTuned = useTunerStore((state) => state.stringProgress.tunedIndexes.includes(index));
  const toggleStringLock = useTunerStore((state) => state.toggleStringLock);
  const statusColor = useTunerStore(({ display: { measurement } }) =>
    measurement?.string?.index === index ? getStatusColor(measurement.guidance === "in-tune") : null,
  );
  const ringColor = statusColor ?? (isLocked ? "foregroundHigh" : null);
  const states = [statusColor && "sounding", isLocked && "locked", isTuned && "tuned"].filter(Boolean);

  return (
    <Touchable
      aria-label={[`${formatSpokenNoteName(name)} string`, ...states].join(", ")}
      aria-selected={isLocked}
      accessibilityHint={isLocked ? "Follows the nearest string again" : "Locks the tuner to this string"}
      style={[
        styles.button,
        { width: size, height: size },
        isTuned && styles.tunedButton,
        ringColor && { borderColor: colors[ringColor] },
      ]}
      onPress={() => toggleStringLock(index)}
    >
      <View aria-hidden>
        <NoteLabel
          name={name}
          fontSize={size * (name.base.length > 1 ? LONG_NAME_FONT_SIZE_RATIO : FONT_SIZE_RATIO)}
          color={ringColor ?? (isTuned ? "success" : "foregroundMedium")}
        />
      </View>
      {isTuned && <Icon icon={Check} size={size * FONT_SIZE_RATIO} color="success" />}
      {isLocked && (
        <View style={styles.lockBadge}>
          <Icon icon={Lock} size={11} color="background" />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.full,
    borderWidth: 2,
    borderColor: "transparent",
    backgroundColor: colors.backgroundElevated,
  },
  tunedButton: { backgroundColor: colors.successBackground },
  lockBadge: {
    position: "absolute",
    top: -5,
    right: -5,
    padding: 4,
    borderRadius: RADII.full,
    backgroundColor: colors.foregroundHigh,
  },
}));
