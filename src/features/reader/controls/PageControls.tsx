import BookOpen from "lucide-react-native/icons/book-open";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/IconButton";
import { Slider } from "@/components/Slider";
import { Text } from "@/components/Text";
import type { Scene } from "@/core/reader/scene";
import type { ReaderSession } from "@/stores/reader-state";
import { useReaderStore } from "@/stores/store-hooks";
import { SPACING } from "@/theme/metrics";

import { LayoutSheet } from "./LayoutSheet";
import { formatVisiblePages } from "../pages/page-label";

interface PageControlsProps {
  session: ReaderSession;
  scene: Scene;
}

export function PageControls({ session: { score, position }, scene }: PageControlsProps): ReactElement {
  const showPage = useReaderStore((state) => state.showPage);
  const [isSheetOpen, setSheetOpen] = useState(false);
  const { pageCount } = score;
  return (
    <View style={styles.row}>
      {pageCount > 1 && (
        <Slider
          label="Page"
          value={position.page}
          minimum={1}
          maximum={pageCount}
          step={1}
          focusable={false}
          style={styles.slider}
          onChange={showPage}
        />
      )}
      <Text variant="mono" color="foregroundMedium" maxFontSizeMultiplier={1.4}>
        {/* The padding keeps the slider's length constant under the finger. */}
        {formatVisiblePages(scene).padStart(getMaxLabelLength(scene, pageCount), "\u00a0")} / {pageCount}
      </Text>
      <IconButton icon={BookOpen} label="Page layout" color="foregroundHigh" onPress={() => setSheetOpen(true)} />
      <LayoutSheet scene={scene} isOpen={isSheetOpen} onClose={() => setSheetOpen(false)} />
    </View>
  );
}

function getMaxLabelLength({ layout }: Scene, pageCount: number): number {
  return (layout === "two-pages" ? `${pageCount}–${pageCount}` : `${pageCount}`).length;
}

const styles = StyleSheet.create({
  row: { minHeight: 48, flexDirection: "row", alignItems: "center", justifyContent: "space-between", gap: SPACING.xs },
  slider: { flex: 1 },
});
