import { type ReactElement, useState } from "react";
import type { SharedValue } from "react-native-reanimated";

import type { Scene } from "@/core/reader/scene";
import type { Zoom } from "@/core/reader/zoom";
import type { ReaderSession } from "@/stores/reader-state";
import { useReaderStore, useSettingsStore } from "@/stores/store-hooks";

import { AnnotationBar } from "./annotations/AnnotationBar";
import { BeatMarkerBar } from "./controls/BeatMarkerBar";
import { PracticeBar } from "./controls/PracticeBar";
import { TitleBar } from "./controls/TitleBar";
import { FileErrorState } from "./FileErrorState";
import { PageGestures } from "./pages/PageGestures";
import { PedalListener } from "./PedalListener";
import { useReadingDisplay } from "./useReadingDisplay";

interface ReaderOverlayProps {
  session: ReaderSession;
  scene: Scene;
  zoom: SharedValue<Zoom>;
}

/** Everything above the pages of an open score. None of it takes part in their layout. */
export function ReaderOverlay({ session, scene, zoom }: ReaderOverlayProps): ReactElement {
  const mode = useReaderStore((state) => state.mode);
  const fileError = useReaderStore((state) => state.fileErrorsByScoreId.get(session.score.id));
  const hasBeatMarker = useSettingsStore((state) => state.settings.fullscreenBeatMarker);
  const [isTunerOpen, setTunerOpen] = useState(false);
  const hasPages = fileError === undefined;
  useReadingDisplay();

  return (
    <>
      <PedalListener viewport={scene.viewport} />
      {hasPages ? (
        <PageGestures session={session} scene={scene} zoom={zoom} />
      ) : (
        <FileErrorState session={session} fileError={fileError} />
      )}
      {(mode === "toolbars" || !hasPages) && <TitleBar session={session} hasPages={hasPages} />}
      {mode === "toolbars" && hasPages && (
        <PracticeBar session={session} scene={scene} isTunerOpen={isTunerOpen} onTunerOpenChange={setTunerOpen} />
      )}
      {mode === "annotating" && hasPages && <AnnotationBar scene={scene} />}
      {mode === "fullscreen" && hasBeatMarker && <BeatMarkerBar />}
    </>
  );
}
