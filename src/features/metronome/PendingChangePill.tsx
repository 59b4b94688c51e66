import ArrowRight from "lucide-react-native/icons/arrow-right";
import type { ReactElement } from "react";

import { StatusPill } from "@/components/StatusPill";
import { useMetronomeStore } from "@/stores/store-hooks";

import { selectPendingChangeText } from "./selectors";

/** Names the change that waits for its bar line in a sync session. Renders nothing without one. */
export function PendingChangePill(): ReactElement | null {
  const text = useMetronomeStore(selectPendingChangeText);
  return text === null ? null : <StatusPill status="warning" icon={ArrowRight} label={text} />;
}
