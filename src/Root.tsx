import { ExpoRoot } from "expo-router";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { type ComponentType, type ReactElement, useEffect, useState } from "react";

import { AppProviders } from "@/features/shell/AppProviders";
import type { Services } from "@/services/services";
import { createAppStores, loadStartupData } from "@/stores/app-stores";
import { useAppFonts } from "@/theme/useAppFonts";

const routeContext = require.context("../app");

/**
 * Starts the app on `services` and returns its root component. The stores live outside the component, because Android
 * mounts it again when it recreates the activity, and the click and a sync session play on meanwhile.
 */
export function createRoot(services: Services): ComponentType {
  const stores = createAppStores(services);
  const startupLoad = loadStartupData(stores);

  return function Root(): ReactElement | null {
    const [isDataLoaded, setDataLoaded] = useState(false);
    const isReady = useAppFonts() && isDataLoaded;

    useEffect(() => void startupLoad.finally(() => setDataLoaded(true)), []);
    useEffect(() => {
      if (isReady) hideSplashScreen();
    }, [isReady]);

    if (!isReady) return null;
    return (
      <AppProviders services={services} stores={stores}>
        <ExpoRoot context={routeContext} />
      </AppProviders>
    );
  };
}
