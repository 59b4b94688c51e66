import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactElement } from "react";

import { createNativeServices } from "@/native/native-services";
import { Root } from "@/Root";

void preventAutoHideAsync();
const services = createNativeServices();

registerRootComponent(function App(): ReactElement {
  return <Root services={services} />;
});
