import AudioLines from "lucide-react-native/icons/audio-lines";
import Blend from "lucide-react-native/icons/blend";
import Gauge from "lucide-react-native/icons/gauge";
import { type ReactElement, useState } from "react";

import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { Section } from "@/components/Section";
import { SwitchRow } from "@/components/SwitchRow";
import { SOUND_NAMES } from "@/core/metronome/click-sounds";
import { AudioDelayRow } from "@/features/metronome/AudioDelayRow";
import { SoundSheet } from "@/features/metronome/SoundSheet";
import { VolumeRow } from "@/features/metronome/VolumeRow";
import { ReferencePitchSheet } from "@/features/tuner/ReferencePitchSheet";
import { useSettingsStore } from "@/stores/store-hooks";

export function SoundSection(): ReactElement {
  const { settings, updateSettings } = useSettingsStore((state) => state);
  const [openSheet, setOpenSheet] = useState<"sound" | "reference-pitch" | null>(null);
  return (
    <Section title="Sound">
      <RowGroup>
        <VolumeRow />
        <Row
          icon={AudioLines}
          title="Default sound"
          value={SOUND_NAMES[settings.defaultSoundId]}
          onPress={() => setOpenSheet("sound")}
        />
        <AudioDelayRow />
        <Row
          icon={Gauge}
          title="Reference A4"
          value={`${settings.referenceA4} Hz`}
          onPress={() => setOpenSheet("reference-pitch")}
        />
        <SwitchRow
          icon={Blend}
          title="Play along with other apps"
          description="Keeps a backing track playing. On iOS, turn this off for lock screen controls."
          isOn={settings.mixWithOtherApps}
          onChange={(mixWithOtherApps) => updateSettings({ mixWithOtherApps })}
        />
      </RowGroup>
      <SoundSheet
        isOpen={openSheet === "sound"}
        title="Default sound"
        selectedId={settings.defaultSoundId}
        onSelect={(defaultSoundId) => updateSettings({ defaultSoundId })}
        onClose={() => setOpenSheet(null)}
      />
      <ReferencePitchSheet isOpen={openSheet === "reference-pitch"} onClose={() => setOpenSheet(null)} />
    </Section>
  );
}
