import { useEffect } from "react";

import { useServices } from "@/services/services-context";
import { useReaderStore, useSettingsStore } from "@/stores/store-hooks";

/** Applies the keep-awake setting, fullscreen and the orientation lock while the caller is mounted. */
export function useReadingDisplay(): void {
  const { keepAwake, display } = useServices();
  const isKeptAwake = useSettingsStore((state) => state.settings.keepAwake);
  // Without the title bar's scrim, the status bar would be illegible over the page.
  const hasTitleBar = useReaderStore((state) => state.mode === "toolbars");
  const orientation = useReaderStore((state) => state.preferences.orientation);

  useEffect(() => {
    if (isKeptAwake) return keepAwake.acquireLock("reader");
  }, [keepAwake, isKeptAwake]);

  useEffect(() => {
    if (!hasTitleBar) return display.hideSystemBars();
  }, [display, hasTitleBar]);

  useEffect(() => {
    if (orientation !== "automatic") return display.lockOrientation(orientation);
  }, [display, orientation]);
}
