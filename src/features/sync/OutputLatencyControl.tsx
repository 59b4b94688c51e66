import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { View } from "react-native";

import { RepeatButton } from "@/components/RepeatButton";
import { Slider } from "@/components/Slider";
import { Text } from "@/components/Text";
import {
  MAX_OUTPUT_LATENCY_MS,
  MIN_OUTPUT_LATENCY_MS,
  OUTPUT_ROUTE_NAMES,
  type OutputRoute,
} from "@/core/settings/settings";
import { useSettingsStore } from "@/stores/store-hooks";
import { RADII, SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme-context";
import { FONTS } from "@/theme/typography";

import { useIsSmallPhone } from "./layout-hooks";

const STEP_BUTTON_SIZE = 56;

export function OutputLatencyControl({ route }: { route: OutputRoute }): ReactElement {
  const styles = useStyles();
  const isSmallPhone = useIsSmallPhone();
  const latenciesMs = useSettingsStore((state) => state.settings.outputLatencyMs);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const latencyMs = latenciesMs[route];

  function setLatency(newLatencyMs: number): void {
    updateSettings({ outputLatencyMs: { ...latenciesMs, [route]: newLatencyMs } });
  }

  return (
    <View style={[styles.card, isSmallPhone && styles.smallCard]}>
      <View style={styles.line}>
        <RepeatButton
          icon={Minus}
          label="Decrease the delay"
          size={STEP_BUTTON_SIZE}
          disabled={latencyMs <= MIN_OUTPUT_LATENCY_MS}
          onStep={() => setLatency(latencyMs - 1)}
        />
        <Text aria-live="polite" allowFontScaling={false} style={styles.value}>
          {latencyMs}
          <Text variant="title" color="foregroundMedium" allowFontScaling={false}>
            {" ms"}
          </Text>
        </Text>
        <RepeatButton
          icon={Plus}
          label="Increase the delay"
          size={STEP_BUTTON_SIZE}
          disabled={latencyMs >= MAX_OUTPUT_LATENCY_MS}
          onStep={() => setLatency(latencyMs + 1)}
        />
      </View>
      <Slider
        label={`${OUTPUT_ROUTE_NAMES[route]} delay`}
        value={latencyMs}
        minimum={MIN_OUTPUT_LATENCY_MS}
        maximum={MAX_OUTPUT_LATENCY_MS}
        step={1}
        onChange={setLatency}
      />
      <View style={styles.line}>
        <Text variant="caption" color="foregroundMedium" style={styles.hint}>
          − if your click is early
        </Text>
        <Text variant="caption" color="foregroundMedium" style={styles.hint}>
          {"+ if it's late"}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: SPACING.md, borderRadius: RADII.card, backgroundColor: colors.backgroundElevated },
  smallCard: { paddingVertical: SPACING.xs },
  line: { flexDirection: "row", alignItems: "center", justifyContent: "space-between", gap: SPACING.xs },
  value: { fontFamily: FONTS.monoSemibold, fontSize: 40, lineHeight: 48 },
  hint: { flexShrink: 1 },
}));
