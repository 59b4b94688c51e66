import PanelTop from "lucide-react-native/icons/panel-top";
import Vibrate from "lucide-react-native/icons/vibrate";
import type { ReactElement } from "react";

import { RowGroup } from "@/components/RowGroup";
import { Section } from "@/components/Section";
import { SegmentedControl } from "@/components/SegmentedControl";
import { SwitchRow } from "@/components/SwitchRow";
import { ORB_STYLES, type OrbStyle } from "@/core/settings/settings";
import { useSettingsStore } from "@/stores/store-hooks";

const ORB_STYLE_TEXTS: Record<OrbStyle, { label: string; description: string }> = {
  ring: { label: "Ring", description: "A ring closes in on the next orb and meets it on the click." },
  bounce: { label: "Bounce", description: "A ball hops from orb to orb and lands on the click." },
  sweep: { label: "Sweep", description: "A line crosses the orbs and reaches each on its click." },
};
const ORB_STYLE_OPTIONS = ORB_STYLES.map((value) => ({ value, label: ORB_STYLE_TEXTS[value].label }));

export function BeatSection(): ReactElement {
  const { settings, updateSettings } = useSettingsStore((state) => state);
  return (
    <>
      <Section title="Orb style" footnote={ORB_STYLE_TEXTS[settings.orbStyle].description}>
        <SegmentedControl
          label="Orb style"
          options={ORB_STYLE_OPTIONS}
          value={settings.orbStyle}
          onChange={(orbStyle) => updateSettings({ orbStyle })}
        />
      </Section>
      <Section title="Beat">
        <RowGroup>
          <SwitchRow
            icon={Vibrate}
            title="Haptic accents"
            description="Feel each accented beat."
            isOn={settings.haptics}
            onChange={(haptics) => updateSettings({ haptics })}
          />
          <SwitchRow
            icon={PanelTop}
            title="Beat marker in fullscreen"
            description="A thin strip at the edge of the score."
            isOn={settings.fullscreenBeatMarker}
            onChange={(fullscreenBeatMarker) => updateSettings({ fullscreenBeatMarker })}
          />
        </RowGroup>
      </Section>
    </>
  );
}
