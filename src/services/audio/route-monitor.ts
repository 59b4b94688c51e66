import type { OutputRoute } from "@/core/settings/settings";

import type { AudioDevice } from "./audio-device";
import type { Clock } from "../system/clock";

/** Android reports no route changes. */
const POLL_INTERVAL_MS = 2000;

export interface RouteMonitor {
  getRoute(): OutputRoute;
  refreshRoute(): void;
  /** Refreshes the route unless that was done within the poll interval. */
  pollRoute(): void;
}

export function createRouteMonitor(audioDevice: AudioDevice, clock: Clock, onChange: () => void): RouteMonitor {
  let route: OutputRoute = "speaker";
  let nextPollTimeMs = 0;

  function refreshRoute(): void {
    nextPollTimeMs = clock.getMonotonicTimeMs() + POLL_INTERVAL_MS;
    // A failed query leaves the last known route in place until the next one.
    void audioDevice
      .detectOutputRoute()
      .catch(() => route)
      .then((detectedRoute) => {
        if (detectedRoute === route) return;
        route = detectedRoute;
        onChange();
      });
  }

  refreshRoute();
  return {
    getRoute: () => route,
    refreshRoute,
    pollRoute() {
      if (clock.getMonotonicTimeMs() >= nextPollTimeMs) refreshRoute();
    },
  };
}
