import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { RADII } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme-context";

import { Row, type RowProps } from "./Row";

const TRACK_WIDTH = 46;
const TRACK_PADDING = 3;
const THUMB_SIZE = 22;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

interface SwitchRowProps extends Pick<RowProps, "title" | "description" | "icon" | "disabled"> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch, so it is one touch target and one screen reader element. */
export function SwitchRow({ isOn, onChange, ...props }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 140 }) }],
  }));
  const track = (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
  return (
    <Row
      {...props}
      role="switch"
      aria-label={props.title}
      accessibilityHint={props.description}
      aria-checked={isOn}
      trailing={track}
      onPress={() => onChange(!isOn)}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { width: TRACK_WIDTH, padding: TRACK_PADDING, borderRadius: RADII.full, backgroundColor: colors.outline },
  activeTrack: { backgroundColor: colors.primary },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADII.full, backgroundColor: colors.thumb },
}));
