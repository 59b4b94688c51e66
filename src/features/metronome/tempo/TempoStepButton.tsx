import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";

import { RepeatButton } from "@/components/RepeatButton";
import type { TouchableProps } from "@/components/Touchable";
import { MAX_BPM, MIN_BPM } from "@/core/metronome/tempo";
import { useMetronomeStore, useStores } from "@/stores/store-hooks";

const STEPS = {
  decrease: { icon: Minus, label: "Decrease tempo", deltaBpm: -1, limitBpm: MIN_BPM },
  increase: { icon: Plus, label: "Increase tempo", deltaBpm: 1, limitBpm: MAX_BPM },
};

interface TempoStepButtonProps extends Pick<TouchableProps, "focusable" | "tabIndex"> {
  direction: keyof typeof STEPS;
  size?: number;
}

export function TempoStepButton({ direction, ...props }: TempoStepButtonProps): ReactElement {
  const { icon, label, deltaBpm, limitBpm } = STEPS[direction];
  const { adjustBpm, setDragging } = useStores().metronome.getState();
  const disabled = useMetronomeStore((state) => state.isLocked || state.displayedBpm === limitBpm);
  return (
    <RepeatButton
      {...props}
      icon={icon}
      label={label}
      disabled={disabled}
      onStep={() => adjustBpm(deltaBpm)}
      onHoldChange={setDragging}
    />
  );
}
