import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";

import { Icon } from "./Icon";
import { Row, type RowProps } from "./Row";

interface OptionRowProps extends Omit<RowProps, "trailing"> {
  isSelected: boolean;
}

/** One choice of a list. Pass `role="checkbox"` where several can be selected. */
export function OptionRow({ isSelected, ...props }: OptionRowProps): ReactElement {
  return (
    <Row
      role="radio"
      aria-checked={isSelected}
      {...props}
      trailing={isSelected ? <Icon icon={Check} color="primary" /> : null}
    />
  );
}
