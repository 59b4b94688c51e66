import type { ReactElement } from "react";
import type { ColorValue } from "react-native";
import Svg, { Path } from "react-native-svg";

/** Geist has neither glyph. Both are strokes in a 12 by 24 box. */
const PATHS = {
  sharp: "M4 3.5V22M8 2V20.5M1.2 9.8L10.8 7.2M1.2 16.8L10.8 14.2",
  flat: "M3 2V21.5C7.5 18.5 10.2 15.8 10.2 13.4C10.2 10.2 5.6 10 3 13.6",
};

interface AccidentalSymbolProps {
  accidental: keyof typeof PATHS;
  height: number;
  color?: ColorValue;
}

export function AccidentalSymbol({ accidental, height, color }: AccidentalSymbolProps): ReactElement {
  return (
    <Svg testID={`${accidental}-symbol`} width={height / 2} height={height} viewBox="0 0 12 24">
      <Path
        d={PATHS[accidental]}
        stroke={color}
        strokeWidth={1.9}
        strokeLinecap="round"
        strokeLinejoin="round"
        fill="none"
      />
    </Svg>
  );
}
