import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";
import type { ImportPrompt, PromptAnswer } from "@/stores/import-store";
import { SPACING } from "@/theme/metrics";

import { ScoreSummary } from "../scores/ScoreSummary";

interface DuplicateSheetProps {
  prompt: Extract<ImportPrompt, { type: "duplicate" }> | null;
  onAnswer(answer: PromptAnswer): void;
}

export function DuplicateSheet({ prompt, onAnswer }: DuplicateSheetProps): ReactElement {
  return (
    <Sheet isOpen={prompt !== null} title="Already in your library" onClose={() => onAnswer("dismiss")}>
      {prompt && (
        <>
          <Text color="foregroundMedium">“{prompt.fileName}” is the same PDF as this score.</Text>
          <ScoreSummary score={prompt.existingScore} />
          <View style={styles.actions}>
            <Button label="Skip" variant="primary" onPress={() => onAnswer("dismiss")} />
            {prompt.hasMoreFiles && (
              <Button label="Skip all duplicates" onPress={() => onAnswer("skip-all-duplicates")} />
            )}
            <Button label="Add a second copy" onPress={() => onAnswer("add-duplicate")} />
          </View>
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.xs },
});
