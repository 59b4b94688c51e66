import Sun from "lucide-react-native/icons/sun";
import type { ReactElement } from "react";

import { RowGroup } from "@/components/RowGroup";
import { Section } from "@/components/Section";
import { SegmentedControl } from "@/components/SegmentedControl";
import { SwitchRow } from "@/components/SwitchRow";
import { type Appearance, APPEARANCES } from "@/core/settings/settings";
import { useSettingsStore } from "@/stores/store-hooks";

const APPEARANCE_NAMES: Record<Appearance, string> = { system: "System", light: "Light", dark: "Dark" };
const APPEARANCE_OPTIONS = APPEARANCES.map((value) => ({ value, label: APPEARANCE_NAMES[value] }));

export function ScreenSection(): ReactElement {
  const { settings, updateSettings } = useSettingsStore((state) => state);
  return (
    <Section title="Screen">
      <SegmentedControl
        label="Appearance"
        options={APPEARANCE_OPTIONS}
        value={settings.appearance}
        onChange={(appearance) => updateSettings({ appearance })}
      />
      <RowGroup>
        <SwitchRow
          icon={Sun}
          title="Keep screen awake"
          description="While you play, tune or read."
          isOn={settings.keepAwake}
          onChange={(keepAwake) => updateSettings({ keepAwake })}
        />
      </RowGroup>
    </Section>
  );
}
