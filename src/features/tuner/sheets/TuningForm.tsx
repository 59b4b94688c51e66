import { zodResolver } from "@hookform/resolvers/zod";
import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useState } from "react";
import { useController, useForm } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { ConfirmDialog } from "@/components/ConfirmDialog";
import { useUnsavedChanges } from "@/components/sheet-context";
import { TextField } from "@/components/TextField";
import { createTuningFormSchema, type CustomTuning } from "@/core/tuner/custom-tuning";
import { useTuningStore } from "@/stores/store-hooks";
import { SPACING } from "@/theme/metrics";

import { StringListField } from "./StringListField";

interface TuningFormProps {
  /** A stored tuning, or the starting point of a new one, which has no name yet. */
  tuning: CustomTuning;
  onSaved(): void;
  onDeleted(): void;
}

export function TuningForm({ tuning, onSaved, onDeleted }: TuningFormProps): ReactElement {
  const { tunings, saveTuning, deleteTuning } = useTuningStore((state) => state);
  const [isConfirmingDeletion, setConfirmingDeletion] = useState(false);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createTuningFormSchema(tunings.filter(({ id }) => id !== tuning.id))),
    defaultValues: { name: tuning.name, strings: tuning.strings },
  });
  const { field: nameField } = useController({ control, name: "name" });
  const { field: stringsField } = useController({ control, name: "strings" });
  useUnsavedChanges(formState.isDirty);

  const submitForm = handleSubmit(async (values) => {
    if (await saveTuning({ ...values, id: tuning.id })) onSaved();
  });

  async function confirmDeletion(): Promise<void> {
    setConfirmingDeletion(false);
    if (await deleteTuning(tuning.id)) onDeleted();
  }

  return (
    <>
      <StringListField strings={stringsField.value} onChange={stringsField.onChange} />
      {/* Beside Save, so that its error is in view when the strings fill the sheet. */}
      <TextField
        label="Name"
        placeholder="Open D"
        value={nameField.value}
        errorMessage={formState.errors.name?.message}
        returnKeyType="done"
        onChangeText={nameField.onChange}
      />
      <View style={styles.actions}>
        {tuning.name !== "" && (
          <Button label="Delete" variant="destructive" icon={Trash} onPress={() => setConfirmingDeletion(true)} />
        )}
        <Button
          label="Save"
          variant="primary"
          isBusy={formState.isSubmitting}
          style={styles.saveButton}
          onPress={() => submitForm()}
        />
      </View>
      <ConfirmDialog
        isOpen={isConfirmingDeletion}
        title={`Delete “${tuning.name}”?`}
        message="This can't be undone."
        confirmLabel="Delete tuning"
        onConfirm={confirmDeletion}
        onCancel={() => setConfirmingDeletion(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", gap: SPACING.xs },
  saveButton: { flex: 1 },
});
