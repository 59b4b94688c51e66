import { useEffect, useState } from "react";

import { useServices } from "@/services/services-context";

export function useIsOnline(): boolean {
  const { network } = useServices();
  const [isOnline, setOnline] = useState(true);
  useEffect(() => network.subscribe(setOnline), [network]);
  return isOnline;
}
