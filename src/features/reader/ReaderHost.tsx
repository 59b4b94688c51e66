import { BlurTargetView } from "expo-blur";
import { type ReactElement, useRef } from "react";
import { StyleSheet, View } from "react-native";

import { useReaderStore } from "@/stores/store-hooks";
import { createThemedStyles } from "@/theme/theme-context";

import { BlurTargetContext } from "./controls/BlurredBar";
import { PageStage } from "./pages/PageStage";
import { useAnimatedZoom } from "./pages/useAnimatedZoom";
import { useScene } from "./pages/useScene";
import { ReaderOverlay } from "./ReaderOverlay";
import { ReaderStatus } from "./ReaderStatus";

/** Stays mounted above the navigator, because the page views must outlive the reader's route. */
export function ReaderHost(): ReactElement {
  const styles = useStyles();
  const isClosed = useReaderStore((state) => state.status === "closed");
  const session = useReaderStore((state) => state.session);
  const scene = useScene(session);
  const zoom = useAnimatedZoom(session, scene);
  const blurTargetRef = useRef<View>(null);

  return (
    <View collapsable={false} style={[styles.host, isClosed && styles.closedHost]}>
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
