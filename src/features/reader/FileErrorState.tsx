import FileX from "lucide-react-native/icons/file-x";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import type { FileError, ReaderSession } from "@/stores/reader-state";
import { useStores } from "@/stores/store-hooks";

import { TITLE_BAR_HEIGHT } from "./controls/TitleBar";

const MESSAGES: Record<FileError, { title: string; description: string }> = {
  missing: {
    title: "This score's file is missing",
    description: "Choose the PDF again. The score keeps its sets, bookmarks and markings.",
  },
  unreadable: {
    title: "This PDF can't be opened",
    description: "The file may be damaged. Replace it, and the score keeps its sets, bookmarks and markings.",
  },
};

interface FileErrorStateProps {
  session: ReaderSession;
  fileError: FileError;
}

export function FileErrorState({ session: { scores, score }, fileError }: FileErrorStateProps): ReactElement {
  const { reader, imports } = useStores();
  const { reloadScore, showScore } = reader.getState();
  const insets = useSafeAreaInsets();
  const nextScore = scores[scores.indexOf(score) + 1];

  async function replaceFile(): Promise<void> {
    await imports.getState().replaceFile(score.id);
    reloadScore();
  }

  return (
    <View style={[StyleSheet.absoluteFill, { top: insets.top + TITLE_BAR_HEIGHT, bottom: insets.bottom }]}>
      <EmptyState icon={FileX} isError {...MESSAGES[fileError]}>
        <Button label="Replace file" variant="primary" onPress={replaceFile} />
        {fileError === "unreadable" && <Button label="Try again" onPress={reloadScore} />}
        {nextScore && <Button label="Next piece" onPress={() => showScore(nextScore)} />}
      </EmptyState>
    </View>
  );
}
