import "@expo/metro-runtime";

import { registerRootComponent } from "expo";

import { createRoot } from "@/Root";

import { applyFontScale } from "./font-scale";
import { prepareStorage } from "./prepare-storage";
import { createPreviewServices } from "./preview-services";
import { completeReactNativeWeb } from "./react-native-web-gaps";

const parameters = new URLSearchParams(window.location.search);
completeReactNativeWeb();
if (parameters.has("fontScale")) applyFontScale(Number(parameters.get("fontScale")));
const services = createPreviewServices(parameters);
void prepareStorage(services, parameters).then(() => registerRootComponent(createRoot(services)));
