import type { ReactNode } from "react";

interface SummaryBarProps {
  items: { label: string; value: string; onPress?: () => void }[];
}

export function SummaryBar(_props: SummaryBarProps): ReactNode {
  return null;
}
