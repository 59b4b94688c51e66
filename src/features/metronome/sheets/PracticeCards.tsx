import EarOff from "lucide-react-native/icons/ear-off";
import ListOrdered from "lucide-react-native/icons/list-ordered";
import Timer from "lucide-react-native/icons/timer";
import TrendingUp from "lucide-react-native/icons/trending-up";
import type { ReactElement } from "react";
import { View } from "react-native";

import { RowGroup } from "@/components/RowGroup";
import { SegmentedControl } from "@/components/SegmentedControl";
import { SwitchRow } from "@/components/SwitchRow";
import {
  MAX_COUNT_IN_BARS,
  MAX_CYCLE_BARS,
  MAX_RAMP_INTERVAL_BARS,
  MAX_RAMP_STEP_BPM,
  MAX_STOP_COUNT,
  type PracticePlan,
} from "@/core/metronome/practice-plan";
import { clampBpm, MAX_BPM, MIN_BPM } from "@/core/metronome/tempo";
import { useMetronomeStore, useStores } from "@/stores/store-hooks";
import { SPACING } from "@/theme/metrics";

import { StepperRow } from "./StepperRow";

const DEFAULT_RAMP_RANGE_BPM = 40;
const STOP_UNIT_OPTIONS = [
  { value: "bars", label: "Bars" },
  { value: "minutes", label: "Minutes" },
] as const;

/** Returns one field of the practice plan and its setter. */
function usePracticeField<Key extends keyof PracticePlan>(
  key: Key,
): [PracticePlan[Key], (value: PracticePlan[Key]) => void] {
  const practice = useMetronomeStore((state) => state.settings.practice);
  const updateSettings = useMetronomeStore((state) => state.updateSettings);
  return [practice[key], (value) => updateSettings({ practice: { ...practice, [key]: value } })];
}

/** One card per practice tool. A card shows its values while its switch is on. */
export function PracticeCards(): ReactElement {
  return (
    <View style={{ gap: SPACING.xs }}>
      <CountInCard />
      <TempoRampCard />
      <MutedBarCycleCard />
      <StopConditionCard />
    </View>
  );
}

function CountInCard(): ReactElement {
  const [barCount, setBarCount] = usePracticeField("countInBars");
  return (
    <RowGroup>
      <SwitchRow
        icon={ListOrdered}
        title="Count-in"
        description="With its own sound"
        isOn={barCount > 0}
        onChange={(isOn) => setBarCount(isOn ? 1 : 0)}
      />
      {barCount > 0 && (
        <StepperRow
          title="Bars"
          label="count-in bars"
          value={barCount}
          minimum={1}
          maximum={MAX_COUNT_IN_BARS}
          onChange={setBarCount}
        />
      )}
    </RowGroup>
  );
}

function TempoRampCard(): ReactElement {
  const { updateSettings } = useStores().metronome.getState();
  const startBpm = useMetronomeStore((state) => state.settings.bpm);
  const [ramp, setRamp] = usePracticeField("tempoRamp");
  const defaultRamp = { endBpm: clampBpm(startBpm + DEFAULT_RAMP_RANGE_BPM), stepBpm: 4, intervalBars: 4 };
  const bpmRange = { minimum: MIN_BPM, maximum: MAX_BPM };
  return (
    <RowGroup>
      <SwitchRow
        icon={TrendingUp}
        title="Speed trainer"
        description="Tempo moves in steps"
        isOn={ramp !== null}
        onChange={(isOn) => setRamp(isOn ? defaultRamp : null)}
      />
      {ramp && [
        <StepperRow
          key="start"
          title="From BPM"
          label="starting tempo"
          value={startBpm}
          {...bpmRange}
          onChange={(bpm) => updateSettings({ bpm })}
        />,
        <StepperRow
          key="end"
          title="To BPM"
          label="target tempo"
          value={ramp.endBpm}
          {...bpmRange}
          onChange={(endBpm) => setRamp({ ...ramp, endBpm })}
        />,
        <StepperRow
          key="step"
          title="BPM per step"
          label="BPM per step"
          value={ramp.stepBpm}
          minimum={1}
          maximum={MAX_RAMP_STEP_BPM}
          onChange={(stepBpm) => setRamp({ ...ramp, stepBpm })}
        />,
        <StepperRow
          key="interval"
          title="Bars per step"
          label="bars per step"
          value={ramp.intervalBars}
          minimum={1}
          maximum={MAX_RAMP_INTERVAL_BARS}
          onChange={(intervalBars) => setRamp({ ...ramp, intervalBars })}
        />,
      ]}
    </RowGroup>
  );
}

function MutedBarCycleCard(): ReactElement {
  const [cycle, setCycle] = usePracticeField("mutedBarCycle");
  const barRange = { minimum: 1, maximum: MAX_CYCLE_BARS };
  return (
    <RowGroup>
      <SwitchRow
        icon={EarOff}
        title="Silent bars"
        description="Keep time on your own"
        isOn={cycle !== null}
        onChange={(isOn) => setCycle(isOn ? { audibleBars: 3, mutedBars: 1 } : null)}
      />
      {cycle && [
        <StepperRow
          key="audible"
          title="Bars on"
          label="bars on"
          value={cycle.audibleBars}
          {...barRange}
          onChange={(audibleBars) => setCycle({ ...cycle, audibleBars })}
        />,
        <StepperRow
          key="muted"
          title="Bars off"
          label="bars off"
          value={cycle.mutedBars}
          {...barRange}
          onChange={(mutedBars) => setCycle({ ...cycle, mutedBars })}
        />,
      ]}
    </RowGroup>
  );
}

function StopConditionCard(): ReactElement {
  const [condition, setCondition] = usePracticeField("stopCondition");
  return (
    <RowGroup>
      <SwitchRow
        icon={Timer}
        title="Stop after"
        description="Bars or minutes"
        isOn={condition !== null}
        onChange={(isOn) => setCondition(isOn ? { unit: "bars", count: 16 } : null)}
      />
      {condition && [
        <SegmentedControl
          key="unit"
          label="Stop after"
          options={STOP_UNIT_OPTIONS}
          value={condition.unit}
          onChange={(unit) => setCondition({ ...condition, unit })}
        />,
        <StepperRow
          key="count"
          title={`Number of ${condition.unit}`}
          label={`${condition.unit} to play`}
          value={condition.count}
          minimum={1}
          maximum={MAX_STOP_COUNT}
          onChange={(count) => setCondition({ ...condition, count })}
        />,
      ]}
    </RowGroup>
  );
}
