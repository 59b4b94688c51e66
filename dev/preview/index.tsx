import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import { type ReactElement, useEffect, useState } from "react";

import { Root } from "@/Root";

import { applyFontScale } from "./font-scale";
import { prepareStorage } from "./prepare-storage";
import { createPreviewServices } from "./preview-services";
import { completeReactNativeWeb } from "./react-native-web-gaps";

const parameters = new URLSearchParams(window.location.search);
completeReactNativeWeb();
if (parameters.has("fontScale")) applyFontScale(Number(parameters.get("fontScale")));
const services = createPreviewServices(parameters);
const storagePreparation = prepareStorage(services, parameters);

registerRootComponent(function Preview(): ReactElement | null {
  const [isStorageReady, setStorageReady] = useState(false);
  useEffect(() => void storagePreparation.then(() => setStorageReady(true)), []);
  return isStorageReady ? <Root services={services} /> : null;
});
