import FileQuestionMark from "lucide-react-native/icons/file-question-mark";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { LoadingState } from "@/components/LoadingState";
import { navigateBack } from "@/components/navigation";
import { useReaderStore } from "@/stores/store-hooks";

import { BackBar } from "./controls/TitleBar";

/** A score usually opens sooner, and a spinner would only flash. */
const SPINNER_DELAY_MS = 400;

const FAILURES = {
  "score-not-found": {
    icon: FileQuestionMark,
    title: "This score isn't in your library",
    description: "It may have been deleted.",
  },
  "library-failed": {
    icon: TriangleAlert,
    title: "Your library couldn't be read",
    description: "Nothing has been changed. Go back and try again.",
  },
};

/** What the reader shows while it has no score. */
export function ReaderStatus(): ReactElement | null {
  const status = useReaderStore((state) => state.status);
  if (status === "closed" || status === "open") return null;
  if (status === "loading") {
    return (
      <Animated.View entering={FadeIn.delay(SPINNER_DELAY_MS)} style={StyleSheet.absoluteFill}>
        <LoadingState label="Opening score…" />
        <BackBar />
      </Animated.View>
    );
  }
  return (
    <EmptyState {...FAILURES[status]} isError={status === "library-failed"}>
      <Button label="Go back" variant="primary" onPress={navigateBack} />
    </EmptyState>
  );
}
