import { type ReactElement, useEffect, useEffectEvent, useState } from "react";

import { IconButton, type IconButtonProps } from "./IconButton";

const HOLD_DELAY_MS = 400;
const REPEAT_INTERVAL_MS = 70;

interface RepeatButtonProps extends Omit<IconButtonProps, "onPress"> {
  onStep(): void;
  /** Reports the start and the end of a run of repeated steps. */
  onHoldChange?(isHeld: boolean): void;
}

/** Steps once on a tap, and repeatedly while held. */
export function RepeatButton({ onStep, onHoldChange, disabled, ...props }: RepeatButtonProps): ReactElement {
  const [isHeld, setHeld] = useState(false);
  const repeatStep = useEffectEvent(onStep);
  const reportHold = useEffectEvent((isRepeating: boolean) => onHoldChange?.(isRepeating));

  useEffect(() => {
    if (!isHeld || disabled) return;
    reportHold(true);
    repeatStep();
    const timer = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      reportHold(false);
      // A button that is disabled while held reports no release.
      setHeld(false);
    };
  }, [isHeld, disabled]);

  return (
    <IconButton
      color="foregroundHigh"
      backgroundColor="backgroundControl"
      {...props}
      disabled={disabled}
      delayLongPress={HOLD_DELAY_MS}
      onPress={() => onStep()}
      onLongPress={() => setHeld(true)}
      onPressOut={() => setHeld(false)}
    />
  );
}
