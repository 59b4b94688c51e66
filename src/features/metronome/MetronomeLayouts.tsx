import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { clamp } from "@/core/shared/clamp";
import { useMetronomeStore } from "@/stores/store-hooks";
import { SPACING } from "@/theme/metrics";
import { useWindowLayout } from "@/theme/useWindowLayout";

import { BeatOrbs } from "./BeatOrbs";
import { FollowerBanner } from "./FollowerBanner";
import { MetronomeSummary } from "./MetronomeSummary";
import { PlaybackStatus } from "./PlaybackStatus";
import { PresetChips } from "./PresetChips";
import { PresetList } from "./PresetList";
import type { SheetName } from "./sheet-selection";
import { TempoDial } from "./TempoDial";
import { TransportControls } from "./TransportControls";
import { useIsCompact } from "./useIsCompact";

interface LayoutProps {
  onOpenSheet(name: SheetName): void;
}

export function PortraitLayout({ hasPresetRow, onOpenSheet }: LayoutProps & { hasPresetRow: boolean }): ReactElement {
  const { height, gutter } = useWindowLayout();
  const isLocked = useMetronomeStore((state) => state.isLocked);
  return (
    <>
      <ScrollingColumn gutter={gutter}>
        {isLocked ? <FollowerBanner /> : hasPresetRow && <PresetChips onOpenSheet={onOpenSheet} />}
        <BeatOrbs height={clamp(0.22 * height - 50, 72, 220)} />
        <TempoDial onPressTempo={() => onOpenSheet("tempo")} />
        <PlaybackStatus />
      </ScrollingColumn>
      <View style={{ paddingHorizontal: gutter }}>
        <MainControls onOpenSheet={onOpenSheet} />
      </View>
    </>
  );
}

/** A phone in landscape: the dial on the left, the beat and the controls on the right. */
export function LandscapeLayout({ onOpenSheet }: LayoutProps): ReactElement {
  const { gutter } = useWindowLayout();
  return (
    <View style={styles.columns}>
      <ScrollingColumn gutter={gutter}>
        <PresetRow onOpenSheet={onOpenSheet} />
        <TempoDial onPressTempo={() => onOpenSheet("tempo")} />
      </ScrollingColumn>
      <View style={styles.flexible}>
        <ScrollingColumn gutter={gutter}>
          <BeatOrbs height={88} />
          <PlaybackStatus />
        </ScrollingColumn>
        <View style={{ paddingHorizontal: gutter }}>
          <MainControls onOpenSheet={onOpenSheet} />
        </View>
      </View>
    </View>
  );
}

/** A tablet in landscape has room to list the presets beside the dial. */
export function WideLayout({ onOpenSheet }: LayoutProps): ReactElement {
  const { gutter } = useWindowLayout();
  return (
    <View style={styles.columns}>
      <ScrollingColumn gutter={gutter}>
        <BeatOrbs height={190} />
        <TempoDial onPressTempo={() => onOpenSheet("tempo")} />
        <PlaybackStatus />
      </ScrollingColumn>
      <View style={[styles.sidePanel, { marginRight: gutter }]}>
        <PresetRow onOpenSheet={onOpenSheet} />
        <ScrollingColumn gutter={0}>
          <PresetList />
        </ScrollingColumn>
        <MainControls onOpenSheet={onOpenSheet} />
      </View>
    </View>
  );
}

function PresetRow({ onOpenSheet }: LayoutProps): ReactElement {
  const isLocked = useMetronomeStore((state) => state.isLocked);
  return isLocked ? <FollowerBanner /> : <PresetChips onOpenSheet={onOpenSheet} />;
}

/** Scrolls only when sixteen beats or large text do not fit. */
function ScrollingColumn({ gutter, children }: { gutter: number; children: ReactNode }): ReactElement {
  return (
    <ScrollView
      style={styles.flexible}
      contentContainerStyle={[styles.scrollContent, { paddingHorizontal: gutter }]}
      alwaysBounceVertical={false}
    >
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
  columns: { flex: 1, flexDirection: "row" },
  flexible: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  sidePanel: { width: 380, gap: SPACING.sm },
});
