import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { Section } from "@/components/Section";
import { clamp } from "@/core/shared/clamp";
import { useMetronomeStore, usePresetStore } from "@/stores/store-hooks";
import { SPACING } from "@/theme/metrics";
import { useWindowLayout } from "@/theme/useWindowLayout";

import { BeatOrbs } from "./BeatOrbs";
import { FollowerBanner } from "./FollowerBanner";
import { MetronomeSummary } from "./MetronomeSummary";
import { PlaybackStatus } from "./PlaybackStatus";
import { PresetChips } from "./presets/PresetChips";
import { PresetList } from "./presets/PresetList";
import { PracticeCards } from "./sheets/PracticeCards";
import type { SheetName } from "./sheets/sheet-selection";
import { TempoDial } from "./tempo/TempoDial";
import { TransportControls } from "./TransportControls";
import { useIsCompact } from "./useIsCompact";

interface LayoutProps {
  onOpenSheet(name: SheetName): void;
}

export function PortraitLayout({ hasPresetRow, onOpenSheet }: LayoutProps & { hasPresetRow: boolean }): ReactElement {
  const { height, gutter, fontScale } = useWindowLayout();
  const isCompact = useIsCompact();
  const isLocked = useMetronomeStore((state) => state.isLocked);
  return (
    <View style={[styles.portraitColumn, { paddingHorizontal: gutter }]}>
      <ScrollingColumn>
        {(isLocked || hasPresetRow) && <PresetRow onOpenSheet={onOpenSheet} />}
        <BeatOrbs height={clamp(0.25 * height - 82, 60, 220)} />
        <View style={{ height: isCompact ? SPACING.xxs : SPACING.sm }} />
        <TempoDial onPressTempo={() => onOpenSheet("tempo")} />
      </ScrollingColumn>
      <PlaybackStatus isCompact={isCompact && fontScale <= 1} />
      <MainControls onOpenSheet={onOpenSheet} />
    </View>
  );
}

/** A phone in landscape: the dial on the left, the beat and the controls on the right. */
export function LandscapeLayout({ onOpenSheet }: LayoutProps): ReactElement {
  const { gutter } = useWindowLayout();
  return (
    <View style={[styles.columns, { paddingHorizontal: gutter, gap: gutter }]}>
      <View style={styles.dialColumn}>
        <PresetRow onOpenSheet={onOpenSheet} />
        <TempoDial onPressTempo={() => onOpenSheet("tempo")} />
      </View>
      <View style={styles.flexible}>
        <ScrollingColumn>
          <BeatOrbs height={96} />
        </ScrollingColumn>
        <PlaybackStatus />
        <MainControls onOpenSheet={onOpenSheet} />
      </View>
    </View>
  );
}

/** A tablet in landscape has room for the presets and the practice tools beside the dial. */
export function WideLayout({ onOpenSheet }: LayoutProps): ReactElement {
  const { gutter } = useWindowLayout();
  const hasPresets = usePresetStore((state) => state.presets.length > 0);
  return (
    <View style={[styles.columns, { paddingHorizontal: gutter, gap: gutter }]}>
      <View style={[styles.flexible, styles.beatColumn]}>
        <BeatOrbs height={190} />
        <TempoDial onPressTempo={() => onOpenSheet("tempo")} />
        <PlaybackStatus />
      </View>
      <View style={styles.sidePanel}>
        <PresetChips onOpenSheet={onOpenSheet} />
        <ScrollView contentContainerStyle={styles.sections}>
          {hasPresets && (
            <Section title="Presets">
              <PresetList />
            </Section>
          )}
          <Section title="Practice">
            <PracticeCards />
          </Section>
        </ScrollView>
        <MainControls onOpenSheet={onOpenSheet} />
      </View>
    </View>
  );
}

function PresetRow({ onOpenSheet }: LayoutProps): ReactElement {
  const isLocked = useMetronomeStore((state) => state.isLocked);
  return isLocked ? <FollowerBanner /> : <PresetChips onOpenSheet={onOpenSheet} />;
}

/** Scrolls only when many beats or large text do not fit. */
function ScrollingColumn({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView style={styles.scrollView} contentContainerStyle={styles.scrollContent} alwaysBounceVertical={false}>
      {children}
    </ScrollView>
  );
}

/** Stays outside the scroll views, so that Stop is always in reach and a tap is never delayed. */
function MainControls({ onOpenSheet }: LayoutProps): ReactElement {
  const spacing = useIsCompact() ? SPACING.xs : SPACING.md;
  return (
    <View style={{ gap: spacing, paddingBottom: spacing }}>
      <MetronomeSummary onOpenSheet={onOpenSheet} />
      <TransportControls onPressPractice={() => onOpenSheet("practice")} />
    </View>
  );
}

const styles = StyleSheet.create({
  portraitColumn: { flex: 1, width: "100%", maxWidth: 760, alignSelf: "center" },
  columns: { flex: 1, flexDirection: "row" },
  flexible: { flex: 1 },
  dialColumn: { flex: 1, gap: SPACING.xxs, paddingBottom: SPACING.xs },
  beatColumn: { gap: SPACING.sm, paddingBottom: SPACING.xs },
  sidePanel: { width: 380, gap: SPACING.sm },
  sections: { gap: SPACING.md },
  // A scroll view clips, so it reaches into the gutter, where the ring of the first orb begins.
  scrollView: { flex: 1, marginHorizontal: -SPACING.md },
  scrollContent: { flexGrow: 1, paddingHorizontal: SPACING.md },
});
