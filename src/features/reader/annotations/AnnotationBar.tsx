import Check from "lucide-react-native/icons/check";
import PanelBottom from "lucide-react-native/icons/panel-bottom";
import PanelTop from "lucide-react-native/icons/panel-top";
import Redo2 from "lucide-react-native/icons/redo-2";
import Undo2 from "lucide-react-native/icons/undo-2";
import { type ReactElement, useEffect, useState } from "react";
import { BackHandler, StyleSheet, View } from "react-native";

import { IconButton } from "@/components/IconButton";
import { Text } from "@/components/Text";
import type { Scene } from "@/core/reader/scene";
import type { PageEdit } from "@/stores/annotation-state";
import { useAnnotationStore, useStores } from "@/stores/store-hooks";
import { SPACING } from "@/theme/metrics";

import { ToolPicker } from "./ToolPicker";
import { BlurredBar, useIsSingleRowBar } from "../controls/BlurredBar";

/** Can move to the other edge, so that every part of the page can be reached. */
export function AnnotationBar({ scene }: { scene: Scene }): ReactElement {
  const { reader, annotations } = useStores();
  const { setMode, showPage } = reader.getState();
  const { undoEdit, redoEdit } = annotations.getState();
  const canUndo = useAnnotationStore((state) => state.undoStack.length > 0);
  const canRedo = useAnnotationStore((state) => state.redoStack.length > 0);
  const isSingleRow = useIsSingleRowBar();
  const [isAtTop, setAtTop] = useState(false);

  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      setMode("toolbars");
      return true;
    });
    return () => subscription.remove();
  }, [setMode]);

  function showEditedPage(edit: PageEdit | undefined): void {
    if (edit && !scene.frames.some(({ page }) => page === edit.page)) showPage(edit.page);
  }

  return (
    <BlurredBar edge={isAtTop ? "top" : "bottom"} style={styles.bar}>
      {!isSingleRow && <ToolPicker />}
      <View style={styles.row}>
        <View style={styles.side}>
          <IconButton
            icon={Undo2}
            label="Undo"
            color="foregroundHigh"
            disabled={!canUndo}
            onPress={() => showEditedPage(undoEdit())}
          />
          <IconButton
            icon={Redo2}
            label="Redo"
            color="foregroundHigh"
            disabled={!canRedo}
            onPress={() => showEditedPage(redoEdit())}
          />
        </View>
        {isSingleRow ? (
          <ToolPicker />
        ) : (
          <Text variant="caption" color="foregroundMedium" isCentered maxFontSizeMultiplier={1.2} style={styles.hint}>
            Two fingers to zoom
          </Text>
        )}
        <View style={[styles.side, styles.trailingSide]}>
          <IconButton
            icon={isAtTop ? PanelBottom : PanelTop}
            label={isAtTop ? "Move tools to the bottom" : "Move tools to the top"}
            onPress={() => setAtTop(!isAtTop)}
          />
          <IconButton
            icon={Check}
            label="Done"
            color="background"
            backgroundColor="primary"
            onPress={() => setMode("toolbars")}
          />
        </View>
      </View>
    </BlurredBar>
  );
}

const styles = StyleSheet.create({
  bar: { gap: SPACING.xs, paddingVertical: SPACING.xs },
  row: { flexDirection: "row", alignItems: "center" },
  side: { flexGrow: 1, flexDirection: "row", alignItems: "center" },
  hint: { flexShrink: 1 },
  trailingSide: { justifyContent: "flex-end", gap: SPACING.xxs },
});
