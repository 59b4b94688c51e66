import type { Services } from "@/services/services";
import { createSystemClock } from "@/services/system/clock";

import { createPreviewArchiver } from "./stand-ins/archiver";
import { createPreviewAudioDevice } from "./stand-ins/audio-device";
import { createPreviewDisplay } from "./stand-ins/display";
import { createPreviewFileExchange } from "./stand-ins/file-exchange";
import { createPreviewFileStore } from "./stand-ins/file-store";
import { createPreviewKeyEvents } from "./stand-ins/key-events";
import { createPreviewKeyValueStore } from "./stand-ins/key-value-store";
import { createPreviewMicrophone } from "./stand-ins/microphone";
import { createPreviewPdfRenderer } from "./stand-ins/pdf-renderer";
import { createPreviewSocketFactory } from "./stand-ins/socket-factory";
import { createPreviewSystemServices } from "./stand-ins/system-services";

/** `parameters` force states; dev/README.md lists them. */
export function createPreviewServices(parameters: URLSearchParams): Services {
  const fileStore = createPreviewFileStore(parameters);
  const fileExchange = createPreviewFileExchange(fileStore);
  // The root layout subscribes when it mounts, so this failure reaches the error boundary.
  if (parameters.has("crash")) {
    fileExchange.subscribeToIncomingFiles = () => {
      throw new Error("Failure forced by crash=1");
    };
  }
  return {
    ...createPreviewSystemServices(parameters),
    clock: createSystemClock(),
    keyValueStore: createPreviewKeyValueStore(parameters),
    audioDevice: createPreviewAudioDevice(parameters),
    microphone: createPreviewMicrophone(parameters),
    socketFactory: createPreviewSocketFactory(parameters),
    fileStore,
    fileExchange,
    archiver: createPreviewArchiver(fileStore),
    pdfRenderer: createPreviewPdfRenderer(parameters),
    keyEvents: createPreviewKeyEvents(),
    display: createPreviewDisplay(),
  };
}
