import type { ReactElement } from "react";

import { OptionRow } from "@/components/OptionRow";
import { RowGroup } from "@/components/RowGroup";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";

export interface Choice<Value> {
  value: Value;
  title: string;
  detail?: string;
}

interface ChoiceSheetProps<Value> {
  isOpen: boolean;
  title: string;
  choices: readonly Choice<Value>[];
  value: Value;
  /** Shown while there is only one choice, to say how to get more. */
  hint?: string;
  onChange(value: Value): void;
  onClose(): void;
}

/** Closes on a choice. */
export function ChoiceSheet<Value extends string | null>(props: ChoiceSheetProps<Value>): ReactElement {
  const { isOpen, title, choices, value, hint, onChange, onClose } = props;
  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose}>
      <RowGroup>
        {choices.map((choice) => (
          <OptionRow
            key={choice.value ?? ""}
            title={choice.title}
            description={choice.detail}
            isSelected={choice.value === value}
            onPress={() => {
              onChange(choice.value);
              onClose();
            }}
          />
        ))}
      </RowGroup>
      {choices.length === 1 && <Text color="foregroundMedium">{hint}</Text>}
    </Sheet>
  );
}
