import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { StackScreen } from "@/components/StackScreen";
import { BackupSection } from "@/features/backup/BackupSection";
import { SPACING } from "@/theme/metrics";
import { useWindowLayout } from "@/theme/useWindowLayout";

import { AboutSection } from "./AboutSection";
import { BeatSection } from "./BeatSection";
import { ScreenSection } from "./ScreenSection";
import { SoundSection } from "./SoundSection";

export function SettingsScreen(): ReactElement {
  const { widthClass, gutter } = useWindowLayout();
  const hasTwoColumns = widthClass !== "narrow";
  return (
    <StackScreen title="Settings">
      <ScrollView
        contentContainerStyle={[styles.content, hasTwoColumns && styles.columns, { paddingHorizontal: gutter }]}
      >
        <View style={[styles.column, hasTwoColumns && styles.halfColumn]}>
          <SoundSection />
          <BeatSection />
        </View>
        <View style={[styles.column, hasTwoColumns && styles.halfColumn]}>
          <ScreenSection />
          <BackupSection />
          <AboutSection />
        </View>
      </ScrollView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
  columns: { flexDirection: "row" },
  column: { gap: SPACING.lg },
  halfColumn: { flex: 1 },
});
