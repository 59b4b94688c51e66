import { router } from "expo-router";
import ListMusic from "lucide-react-native/icons/list-music";
import Maximize from "lucide-react-native/icons/maximize";
import { type ReactElement, useState } from "react";

import { IconButton } from "@/components/IconButton";
import { TabScreen } from "@/components/TabScreen";
import { useMetronomeStore } from "@/stores/store-hooks";
import { useWindowLayout } from "@/theme/useWindowLayout";

import { LandscapeLayout, PortraitLayout, WideLayout } from "./MetronomeLayouts";
import { MetronomeSheets } from "./sheets/MetronomeSheets";
import type { SheetName } from "./sheets/sheet-selection";
import { SyncStatusPill } from "./SyncStatusPill";

/** Below this height a phone has no row for the preset chips, and the header opens the presets. */
const PRESET_ROW_MIN_HEIGHT = 640;
const STATUS_PILL_MIN_WIDTH = 360;

export function MetronomeScreen(): ReactElement {
  const { width, height, widthClass, isLow } = useWindowLayout();
  const isLocked = useMetronomeStore((state) => state.isLocked);
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const hasPresetRow = isLow || height >= PRESET_ROW_MIN_HEIGHT;

  const actions = (
    <>
      {!isLocked && width >= STATUS_PILL_MIN_WIDTH && <SyncStatusPill />}
      {!isLocked && !hasPresetRow && (
        <IconButton icon={ListMusic} label="Presets" onPress={() => setSheetName("presets")} />
      )}
      <IconButton icon={Maximize} label="Full-screen beat" onPress={() => router.navigate("/beat")} />
    </>
  );

  function renderLayout(): ReactElement {
    if (isLow) return <LandscapeLayout onOpenSheet={setSheetName} />;
    if (widthClass === "wide" && !isLocked) return <WideLayout onOpenSheet={setSheetName} />;
    return <PortraitLayout hasPresetRow={hasPresetRow} onOpenSheet={setSheetName} />;
  }

  return (
    <TabScreen title="Metronome" actions={actions}>
      {renderLayout()}
      <MetronomeSheets sheetName={sheetName} onChangeSheet={setSheetName} />
    </TabScreen>
  );
}
