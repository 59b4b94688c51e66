import Eraser from "lucide-react-native/icons/eraser";
import Highlighter from "lucide-react-native/icons/highlighter";
import PenLine from "lucide-react-native/icons/pen-line";
import type { ReactElement } from "react";
import { View } from "react-native";

import { IconButton } from "@/components/IconButton";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { type StrokeTool, TOOL_COLOURS } from "@/core/reader/annotations";
import { useAnnotationStore } from "@/stores/store-hooks";
import { MIN_TOUCH_SIZE, RADII } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme-context";

import { INKS } from "./ink";

const TOOLS = [
  { tool: "pen", label: "Pen", icon: PenLine },
  { tool: "highlighter", label: "Highlighter", icon: Highlighter },
  { tool: "eraser", label: "Eraser", icon: Eraser },
] as const;

export function ToolPicker(): ReactElement {
  const styles = useStyles();
  const selectedTool = useAnnotationStore((state) => state.tool);
  const selectTool = useAnnotationStore((state) => state.selectTool);

  return (
    <View style={styles.picker}>
      <View role="radiogroup" aria-label="Tool" style={styles.group}>
        {TOOLS.map(({ tool, label, icon }) => (
          <IconButton
            key={tool}
            role="radio"
            aria-checked={tool === selectedTool}
            icon={icon}
            label={label}
            color={tool === selectedTool ? "background" : "foregroundHigh"}
            backgroundColor={tool === selectedTool ? "foregroundHigh" : undefined}
            onPress={() => selectTool(tool)}
          />
        ))}
      </View>
      {selectedTool === "eraser" ? (
        <Text variant="caption" color="foregroundMedium" isCentered maxFontSizeMultiplier={1.2} style={styles.hint}>
          Rub to erase
        </Text>
      ) : (
        <ColourPicker tool={selectedTool} />
      )}
    </View>
  );
}

function ColourPicker({ tool }: { tool: StrokeTool }): ReactElement {
  const styles = useStyles();
  const selectedColour = useAnnotationStore((state) => state.colours[tool]);
  const selectColour = useAnnotationStore((state) => state.selectColour);

  return (
    <View role="radiogroup" aria-label="Colour" style={styles.group}>
      {TOOL_COLOURS[tool].map((colour) => (
        <Touchable
          key={colour}
          role="radio"
          aria-label={INKS[colour].name}
          aria-checked={colour === selectedColour}
          style={styles.swatchTarget}
          onPress={() => selectColour(tool, colour)}
        >
          <View style={[styles.ring, colour === selectedColour && styles.selectedRing]}>
            <View style={[styles.swatch, { backgroundColor: INKS[colour].color }]} />
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  picker: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  group: { flexDirection: "row" },
  hint: { width: TOOL_COLOURS.pen.length * MIN_TOUCH_SIZE },
  swatchTarget: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: "center", justifyContent: "center" },
  ring: { padding: 3, borderWidth: 2, borderColor: "transparent", borderRadius: RADII.full },
  selectedRing: { borderColor: colors.foregroundHigh },
  swatch: { width: 24, height: 24, borderRadius: RADII.full, borderWidth: 1, borderColor: colors.foregroundLow },
}));
