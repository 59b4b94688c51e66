import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { ColorToken } from "@/theme/colors";
import { useColors } from "@/theme/theme-context";

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorToken;
  isFilled?: boolean;
}

export function Icon({ icon: Glyph, size = 20, color = "foregroundMedium", isFilled }: IconProps): ReactElement {
  const colorValue = useColors()[color];
  return (
    <Glyph
      aria-hidden
      size={size}
      color={colorValue}
      fill={isFilled ? colorValue : "none"}
      strokeWidth={1.9}
      style={styles.icon}
    />
  );
}

const styles = StyleSheet.create({
  icon: { flexShrink: 0 },
});
