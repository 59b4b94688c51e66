import { BlurTargetView } from "expo-blur";
import { type ReactElement, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useReaderStore } from "@/stores/store-hooks";
import { createThemedStyles } from "@/theme/theme-context";

import { BlurTargetContext } from "./controls/BlurredBar";
import { PageStage } from "./pages/PageStage";
import { useAnimatedZoom } from "./pages/useAnimatedZoom";
import { useScene } from "./pages/useScene";
import { ReaderOverlay } from "./ReaderOverlay";
import { ReaderStatus } from "./ReaderStatus";

/** Mounts the reader when it first opens and keeps it, because the page views must outlive the reader's route. */
export function ReaderHost(): ReactElement | null {
  const isClosed = useReaderStore((state) => state.status === "closed");
  const [hasOpened, setHasOpened] = useState(false);
  if (!isClosed && !hasOpened) setHasOpened(true);
  return hasOpened ? <ReaderLayers isClosed={isClosed} /> : null;
}

function ReaderLayers({ isClosed }: { isClosed: boolean }): ReactElement {
  const styles = useStyles();
  const session = useReaderStore((state) => state.session);
  const scene = useScene(session);
  const zoom = useAnimatedZoom(session, scene);
  const blurTargetRef = useRef<View>(null);

  return (
    <View
      testID="reader-host"
      aria-hidden={isClosed}
      collapsable={false}
      style={[styles.host, isClosed && styles.closedHost]}
    >
      <BlurTargetView ref={blurTargetRef} style={StyleSheet.absoluteFill}>
        <PageStage session={session} scene={scene} zoom={zoom} />
      </BlurTargetView>
      <BlurTargetContext value={blurTargetRef}>
        {session && scene ? <ReaderOverlay session={session} scene={scene} zoom={zoom} /> : <ReaderStatus />}
      </BlurTargetContext>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  host: { position: "absolute", inset: 0, overflow: "hidden", backgroundColor: colors.background },
  closedHost: { opacity: 0, pointerEvents: "none" },
}));
