import { ExpoRoot } from "expo-router";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { type ReactElement, useEffect, useState } from "react";

import { AppProviders } from "@/features/shell/AppProviders";
import type { Services } from "@/services/services";
import { createAppStores, loadStartupData } from "@/stores/app-stores";
import { useAppFonts } from "@/theme/useAppFonts";

const routeContext = require.context("../app");

/** Renders nothing, which leaves the splash screen up, until the fonts and the stored settings are ready. */
export function Root({ services }: { services: Services }): ReactElement | null {
  const [stores] = useState(() => createAppStores(services));
  const [isDataLoaded, setDataLoaded] = useState(false);
  const isReady = useAppFonts() && isDataLoaded;

  useEffect(() => {
    void loadStartupData(stores).finally(() => setDataLoaded(true));
  }, [stores]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppProviders services={services} stores={stores}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
