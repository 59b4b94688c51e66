import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { ColorToken } from "@/theme/colors";
import { MIN_TOUCH_SIZE, RADII } from "@/theme/metrics";
import { useColors } from "@/theme/theme-context";

import { Icon } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

export interface IconButtonProps extends Omit<TouchableProps, "children"> {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  color?: ColorToken;
  /** Draws a circle behind the icon. */
  backgroundColor?: ColorToken;
  isIconFilled?: boolean;
  size?: number;
}

export function IconButton({
  icon,
  label,
  color,
  backgroundColor,
  isIconFilled,
  size = MIN_TOUCH_SIZE,
  style,
  ...props
}: IconButtonProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      {...props}
      style={[
        styles.button,
        { width: size, height: size },
        backgroundColor && { backgroundColor: colors[backgroundColor] },
        style,
      ]}
    >
      <Icon icon={icon} size={22} color={color} isFilled={isIconFilled} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center", borderRadius: RADII.full },
});
