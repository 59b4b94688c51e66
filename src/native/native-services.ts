import type { Services } from "@/services/services";
import { createSystemClock } from "@/services/system/clock";

import { createNativeArchiver } from "./archiver";
import { createNativeAudioDevice } from "./audio-device";
import { createNativeDisplay } from "./display";
import { createNativeFileExchange } from "./file-exchange";
import { createNativeFileStore } from "./file-store";
import { createNativeKeyEvents } from "./key-events";
import { createNativeKeyValueStore } from "./key-value-store";
import { createNativeMicrophone } from "./microphone";
import { createNativePdfRenderer } from "./pdf-renderer";
import { createNativeSocketFactory } from "./socket-factory";
import {
  createNativeAppLifecycle,
  createNativeClipboard,
  createNativeHaptics,
  createNativeKeepAwake,
  createNativeNetwork,
  createNativeRandomSource,
  createNativeSystemUi,
} from "./system-services";

export function createNativeServices(): Services {
  return {
    clock: createSystemClock(),
    random: createNativeRandomSource(),
    appLifecycle: createNativeAppLifecycle(),
    network: createNativeNetwork(),
    haptics: createNativeHaptics(),
    keepAwake: createNativeKeepAwake(),
    clipboard: createNativeClipboard(),
    systemUi: createNativeSystemUi(),
    keyValueStore: createNativeKeyValueStore(),
    audioDevice: createNativeAudioDevice(),
    microphone: createNativeMicrophone(),
    socketFactory: createNativeSocketFactory(),
    fileStore: createNativeFileStore(),
    fileExchange: createNativeFileExchange(),
    archiver: createNativeArchiver(),
    pdfRenderer: createNativePdfRenderer(),
    keyEvents: createNativeKeyEvents(),
    display: createNativeDisplay(),
  };
}
