import Play from "lucide-react-native/icons/play";
import Square from "lucide-react-native/icons/square";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable, type TouchableProps } from "@/components/Touchable";
import { useMetronomeStore } from "@/stores/store-hooks";
import { SPACING } from "@/theme/metrics";
import { useColors } from "@/theme/theme-context";

import { selectPlaybackAction } from "./selectors";

/** The wide Play and Stop button. The caller's `style` gives it its size and shape. */
export function PlayButton({ style }: Pick<TouchableProps, "style">): ReactElement {
  const colors = useColors();
  const action = useMetronomeStore(selectPlaybackAction);
  const isLocked = useMetronomeStore((state) => state.isLocked);
  const togglePlayback = useMetronomeStore((state) => state.togglePlayback);
  const backgroundColor = isLocked ? colors.backgroundControl : colors.primary;
  return (
    <Touchable
      aria-label={action}
      disabled={isLocked}
      style={[styles.button, { backgroundColor }, style]}
      onPress={togglePlayback}
    >
      <Icon
        icon={action === "Play" ? Play : Square}
        size={action === "Stop now" ? 20 : 28}
        color={isLocked ? "foregroundHigh" : "background"}
        isFilled
      />
      {action === "Stop now" && !isLocked && (
        <Text variant="bodyStrong" color="background" maxFontSizeMultiplier={1.2}>
          {action}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: SPACING.xs },
});
