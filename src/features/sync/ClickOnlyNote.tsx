import type { ReactElement } from "react";

import { Text } from "@/components/Text";

export function ClickOnlyNote(): ReactElement {
  return (
    <Text variant="caption" color="foregroundLow" isCentered>
      {"Only the click is shared, not the players' sound."}
    </Text>
  );
}
