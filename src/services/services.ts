import type { AudioDevice } from "./audio/audio-device";
import type { Microphone } from "./audio/microphone";
import type { Display } from "./reader/display";
import type { KeyEvents } from "./reader/key-events";
import type { PdfRenderer } from "./reader/pdf-renderer";
import type { Archiver } from "./storage/archiver";
import type { FileExchange } from "./storage/file-exchange";
import type { FileStore } from "./storage/file-store";
import type { KeyValueStore } from "./storage/key-value-store";
import type { SocketFactory } from "./sync/socket-factory";
import type { Clock } from "./system/clock";
import type {
  AppLifecycle,
  Clipboard,
  Haptics,
  KeepAwake,
  Network,
  RandomSource,
  SystemUi,
} from "./system/system-services";

/** The device boundary. An entry point hands in one implementation of each member. */
export interface Services {
  clock: Clock;
  random: RandomSource;
  appLifecycle: AppLifecycle;
  network: Network;
  haptics: Haptics;
  keepAwake: KeepAwake;
  clipboard: Clipboard;
  systemUi: SystemUi;
  keyValueStore: KeyValueStore;
  audioDevice: AudioDevice;
  microphone: Microphone;
  socketFactory: SocketFactory;
  fileStore: FileStore;
  fileExchange: FileExchange;
  archiver: Archiver;
  pdfRenderer: PdfRenderer;
  keyEvents: KeyEvents;
  display: Display;
}
