import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";

import { createNativeServices } from "@/native/native-services";
import { createRoot } from "@/Root";

void preventAutoHideAsync();
registerRootComponent(createRoot(createNativeServices()));
