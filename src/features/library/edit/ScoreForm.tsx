import { zodResolver } from "@hookform/resolvers/zod";
import Trash2 from "lucide-react-native/icons/trash-2";
import { type ReactElement, useState } from "react";
import { Controller, useForm } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { useUnsavedChanges } from "@/components/sheet-context";
import { createScoreFormInput, type ScoreFormOutput, scoreFormSchema } from "@/core/library/library-forms";
import type { Score } from "@/core/library/score";
import { useStores } from "@/stores/store-hooks";
import { SPACING } from "@/theme/metrics";

import { CategoryFields } from "./CategoryFields";
import { PresetField } from "./PresetField";
import { ScoreTextField } from "./ScoreTextField";
import { SetsField } from "./SetsField";
import { DeleteScoresDialog } from "../scores/DeleteScoresDialog";

interface ScoreFormProps {
  score: Score;
  /** The score was saved or deleted. */
  onFinish(): void;
}

export function ScoreForm({ score, onFinish }: ScoreFormProps): ReactElement {
  const { library } = useStores();
  const [isConfirmingDeletion, setConfirmingDeletion] = useState(false);
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(scoreFormSchema),
    defaultValues: createScoreFormInput(score, library.getState().sets.values()),
  });
  useUnsavedChanges(formState.isDirty);

  async function saveScore(changes: ScoreFormOutput): Promise<void> {
    if (await library.getState().editScore(score.id, changes)) onFinish();
  }

  return (
    <>
      <ScoreTextField control={control} name="title" label="Title" />
      <ScoreTextField control={control} name="composer" label="Composer" />
      <CategoryFields
        control={control}
        onSuggestion={(field, name) => setValue(field, name, { shouldDirty: true, shouldValidate: true })}
      />
      <Controller
        control={control}
        name="setIds"
        render={({ field }) => <SetsField setIds={field.value} onChange={field.onChange} />}
      />
      <Controller
        control={control}
        name="presetId"
        render={({ field }) => <PresetField presetId={field.value} onChange={field.onChange} />}
      />
      <View style={styles.actions}>
        <Button label="Delete" variant="destructive" icon={Trash2} onPress={() => setConfirmingDeletion(true)} />
        <Button
          label="Save"
          variant="primary"
          isBusy={formState.isSubmitting}
          style={styles.saveButton}
          onPress={() => handleSubmit(saveScore)()}
        />
      </View>
      <DeleteScoresDialog
        isOpen={isConfirmingDeletion}
        scoreIds={[score.id]}
        onConfirm={() => {
          setConfirmingDeletion(false);
          onFinish();
        }}
        onCancel={() => setConfirmingDeletion(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.xs },
  saveButton: { flexGrow: 1 },
});
