import { type ReactElement, useState } from "react";
import type { ZodType } from "zod";

import { Button } from "./Button";
import { Sheet } from "./Sheet";
import { useUnsavedChanges } from "./sheet-context";
import { TextField } from "./TextField";

interface NameFormProps {
  initialName?: string;
  placeholder?: string;
  submitLabel: string;
  /** The first issue's message is shown under the field, so write it for users. */
  schema: ZodType<string>;
  /** The caller closes the sheet on success. Otherwise the typed name stays. */
  onSubmit(name: string): unknown;
}

interface NameSheetProps extends NameFormProps {
  isOpen: boolean;
  title: string;
  onClose(): void;
}

/** Asks for one name. */
export function NameSheet({ isOpen, title, onClose, ...formProps }: NameSheetProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose}>
      <NameForm {...formProps} />
    </Sheet>
  );
}

function NameForm({ initialName = "", placeholder, submitLabel, schema, onSubmit }: NameFormProps): ReactElement {
  const [name, setName] = useState(initialName);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isSaving, setSaving] = useState(false);
  const result = schema.safeParse(name);
  useUnsavedChanges(name !== initialName);

  async function submitName(): Promise<void> {
    setHasSubmitted(true);
    if (!result.success || isSaving) return;
    setSaving(true);
    await onSubmit(result.data);
    setSaving(false);
  }

  return (
    <>
      <TextField
        label="Name"
        value={name}
        placeholder={placeholder}
        errorMessage={hasSubmitted ? result.error?.issues[0]?.message : undefined}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={setName}
        onSubmitEditing={submitName}
      />
      <Button label={submitLabel} variant="primary" isBusy={isSaving} onPress={submitName} />
    </>
  );
}
