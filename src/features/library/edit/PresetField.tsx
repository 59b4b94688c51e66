import { type ReactElement, useState } from "react";

import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { Section } from "@/components/Section";
import { formatPresetSummary } from "@/core/metronome/labels";
import { usePresetStore } from "@/stores/store-hooks";

import { ChoiceSheet } from "../ChoiceSheet";

interface PresetFieldProps {
  presetId: string | null;
  onChange(presetId: string | null): void;
}

export function PresetField({ presetId, onChange }: PresetFieldProps): ReactElement {
  const presets = usePresetStore((state) => state.presets);
  const [isChoosing, setChoosing] = useState(false);
  const linkedPreset = presets.find(({ id }) => id === presetId);
  const title = linkedPreset?.name ?? "None";
  const choices = presets.map((preset) => ({
    value: preset.id,
    title: preset.name,
    detail: formatPresetSummary(preset),
  }));
  return (
    <Section title="Linked preset">
      <RowGroup>
        <Row
          title={title}
          value={linkedPreset && formatPresetSummary(linkedPreset)}
          aria-label={`Linked preset: ${title}`}
          onPress={() => setChoosing(true)}
        />
      </RowGroup>
      <ChoiceSheet
        isOpen={isChoosing}
        title="Linked preset"
        hint="Save a preset on the Metronome tab. Once linked, it loads whenever you open this score."
        choices={[{ value: null, title: "None" }, ...choices]}
        value={linkedPreset?.id ?? null}
        onChange={onChange}
        onClose={() => setChoosing(false)}
      />
    </Section>
  );
}
