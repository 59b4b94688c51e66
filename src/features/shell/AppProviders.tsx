import { type ReactElement, type ReactNode } from "react";
import { StyleSheet, useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useStore } from "zustand";

import type { Services } from "@/services/services";
import { ServicesContext } from "@/services/services-context";
import type { AppStores } from "@/stores/app-stores";
import { StoresContext } from "@/stores/store-hooks";
import { ColorSchemeContext } from "@/theme/theme-context";

interface AppProvidersProps {
  services: Services;
  stores: AppStores;
  children: ReactNode;
}

export function AppProviders({ services, stores, children }: AppProvidersProps): ReactElement {
  const appearance = useStore(stores.settings, (state) => state.settings.appearance);
  const systemColorScheme = useColorScheme() === "light" ? "light" : "dark";
  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <ColorSchemeContext value={appearance === "system" ? systemColorScheme : appearance}>
          <GestureHandlerRootView style={styles.root}>{children}</GestureHandlerRootView>
        </ColorSchemeContext>
      </StoresContext>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
