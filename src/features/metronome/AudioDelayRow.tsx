import { router } from "expo-router";
import Headphones from "lucide-react-native/icons/headphones";
import Speaker from "lucide-react-native/icons/speaker";
import type { ReactElement } from "react";

import { Row } from "@/components/Row";
import { OUTPUT_ROUTE_NAMES } from "@/core/settings/settings";
import { useMetronomeStore, useSettingsStore } from "@/stores/store-hooks";

export function AudioDelayRow(): ReactElement {
  const outputRoute = useMetronomeStore((state) => state.outputRoute);
  const outputLatencyMs = useSettingsStore((state) => state.settings.outputLatencyMs[outputRoute]);
  return (
    <Row
      icon={outputRoute === "speaker" ? Speaker : Headphones}
      title="Audio delay"
      value={`${OUTPUT_ROUTE_NAMES[outputRoute]} · ${outputLatencyMs} ms`}
      onPress={() => router.navigate("/audio-delay")}
    />
  );
}
