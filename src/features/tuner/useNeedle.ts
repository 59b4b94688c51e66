import type { ViewProps } from "react-native";
import type { SharedValue } from "react-native-reanimated";

import { isInTune } from "@/core/tuner/measurement";
import { MAX_CENTS } from "@/core/tuner/tuner-reading";
import { useTunerStore } from "@/stores/store-hooks";
import { useColors } from "@/theme/theme-context";

import { formatCents, getStatusColor } from "./tuner-text";
import { useDampedValue, useLiveOpacity } from "./useAnimatedReading";

interface Needle {
  /** From -1 to 1. */
  position: SharedValue<number>;
  opacity: SharedValue<number>;
  color: string;
  /** Makes the needle's container a meter for screen readers. */
  meterProps: ViewProps;
}

/** What the round needle and the reader's straight one have in common. */
export function useNeedle(): Needle {
  const colors = useColors();
  const cents = useTunerStore(({ display }) => display.measurement?.cents ?? null);
  return {
    position: useDampedValue(({ measurement }) => (measurement?.cents ?? 0) / MAX_CENTS),
    opacity: useLiveOpacity(0),
    color: colors[getStatusColor(cents !== null && isInTune(cents))],
    meterProps: {
      accessible: true,
      role: "meter",
      "aria-label": "Needle",
      "aria-valuemin": -MAX_CENTS,
      "aria-valuemax": MAX_CENTS,
      "aria-valuenow": Math.round(cents ?? 0),
      "aria-valuetext": cents === null ? "No note" : `${formatCents(cents)} cents`,
    },
  };
}
