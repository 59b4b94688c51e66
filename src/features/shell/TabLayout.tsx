import { Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";

import { useColors } from "@/theme/theme-context";

import { FloatingMetronome } from "./FloatingMetronome";
import { TabBar } from "./TabBar";

export function TabLayout(): ReactElement {
  const colors = useColors();
  return (
    <Tabs
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.background } }}
      tabBar={({ state, navigation }) => {
        const activeRouteName = state.routes[state.index]?.name;
        return (
          <>
            <FloatingMetronome activeRouteName={activeRouteName} />
            <TabBar activeRouteName={activeRouteName} onSelect={(routeName) => navigation.navigate(routeName)} />
          </>
        );
      }}
    />
  );
}
