import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from "react-native";

/** react-native-web builds its text components with `forwardRef`, which exposes the render function. */
interface ForwardRefComponent {
  render(props: TextProps, ref: unknown): unknown;
}

function scaleProps(props: TextProps, fontScale: number): TextProps {
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  if (props.allowFontScaling === false || fontSize === undefined) return props;
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  return {
    ...props,
    style: [props.style, { fontSize: fontSize * scale, lineHeight: lineHeight && lineHeight * scale }],
  };
}

/** Stands in for a phone's text size setting, which a browser lacks. */
export function applyFontScale(fontScale: number): void {
  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const { render } = component;
    component.render = (props, ref) => render(scaleProps(props, fontScale), ref);
  }
  function updateDimensions(): void {
    Dimensions.get("window").fontScale = fontScale;
  }
  updateDimensions();
  Dimensions.addEventListener("change", updateDimensions);
}
