import Constants from "expo-constants";
import { router } from "expo-router";
import Info from "lucide-react-native/icons/info";
import Scale from "lucide-react-native/icons/scale";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactElement } from "react";

import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { Section } from "@/components/Section";

const PRIVACY_STATEMENT =
  "Attacca has no account, adverts or analytics. Your scores and settings stay on this device, and the tuner records nothing. In a sync session, only the metronome's settings and timing go to the server.";

export function AboutSection(): ReactElement {
  return (
    <Section title="About">
      <RowGroup>
        <Row icon={Info} title="Version" value={Constants.expoConfig?.version} />
        <Row icon={ShieldCheck} title="Privacy" description={PRIVACY_STATEMENT} />
        <Row icon={Scale} title="Open-source licences" onPress={() => router.navigate("/licences")} />
      </RowGroup>
    </Section>
  );
}
