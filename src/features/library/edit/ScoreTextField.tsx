import type { ReactElement } from "react";
import { type Control, useController } from "react-hook-form";

import { TextField, type TextFieldProps } from "@/components/TextField";
import type { CategoryField } from "@/core/library/categories";
import type { ScoreFormInput, ScoreFormOutput } from "@/core/library/library-forms";

export type ScoreFormControl = Control<ScoreFormInput, unknown, ScoreFormOutput>;

interface ScoreTextFieldProps extends TextFieldProps {
  control: ScoreFormControl;
  name: "title" | "composer" | CategoryField;
}

export function ScoreTextField({ control, name, ...props }: ScoreTextFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  return (
    <TextField
      {...props}
      // The form focuses the first invalid field, which scrolls it into view.
      ref={ref}
      value={value}
      errorMessage={fieldState.error?.message}
      autoCapitalize="words"
      // Autocorrection rewrites the names of composers and works.
      autoCorrect={false}
      returnKeyType="done"
      onChangeText={onChange}
    />
  );
}
