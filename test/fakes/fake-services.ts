import type { Services } from "@/services/services";
import { type Clock, createSystemClock } from "@/services/system/clock";

import { createFakeArchiver, type FakeArchiver } from "./fake-archiver";
import { createFakeAudioDevice, type FakeAudioDevice, type FakeAudioDeviceOptions } from "./fake-audio-device";
import { createFakeClock, type FakeClock, type FakeClockOptions } from "./fake-clock";
import { createFakeDisplay, type FakeDisplay } from "./fake-display";
import { createFakeFileExchange, type FakeFileExchange } from "./fake-file-exchange";
import { createFakeFileStore, type FakeFileStore } from "./fake-file-store";
import { createFakeKeyEvents, type FakeKeyEvents } from "./fake-key-events";
import { createFakeKeyValueStore, type FakeKeyValueStore } from "./fake-key-value-store";
import { createFakeMicrophone, type FakeMicrophone } from "./fake-microphone";
import { createFakePdfRenderer, type FakePdfRenderer } from "./fake-pdf-renderer";
import { createFakeSocketFactory, type FakeSocketFactory } from "./fake-socket-factory";
import {
  createFakeAppLifecycle,
  createFakeClipboard,
  createFakeHaptics,
  createFakeKeepAwake,
  createFakeNetwork,
  createFakeRandomSource,
  createFakeSystemUi,
  type FakeAppLifecycle,
  type FakeHaptics,
  type FakeKeepAwake,
  type FakeNetwork,
  type FakeSystemUi,
} from "./fake-system-services";

export interface FakeServices extends Services {
  clock: FakeClock;
  appLifecycle: FakeAppLifecycle;
  network: FakeNetwork;
  haptics: FakeHaptics;
  keepAwake: FakeKeepAwake;
  systemUi: FakeSystemUi;
  keyValueStore: FakeKeyValueStore;
  audioDevice: FakeAudioDevice;
  microphone: FakeMicrophone;
  socketFactory: FakeSocketFactory;
  fileStore: FakeFileStore;
  fileExchange: FakeFileExchange;
  archiver: FakeArchiver;
  pdfRenderer: FakePdfRenderer;
  keyEvents: FakeKeyEvents;
  display: FakeDisplay;
}

export interface FakeServicesOptions {
  /** The true time. The default follows Jest's fake timers; a test without screens passes a virtual clock. */
  referenceClock?: Clock;
  clock?: FakeClockOptions;
  audioDevice?: FakeAudioDeviceOptions;
  /** The device that this one is a restart of. Its stored records and files carry over. */
  previousServices?: FakeServices;
}

export function createFakeServices(options: FakeServicesOptions = {}): FakeServices {
  const { referenceClock = createSystemClock(), previousServices } = options;
  const fileStore = previousServices?.fileStore ?? createFakeFileStore();
  return {
    clock: createFakeClock(referenceClock, options.clock),
    random: createFakeRandomSource(),
    appLifecycle: createFakeAppLifecycle(),
    network: createFakeNetwork(),
    haptics: createFakeHaptics(referenceClock),
    keepAwake: createFakeKeepAwake(),
    clipboard: createFakeClipboard(),
    systemUi: createFakeSystemUi(),
    keyValueStore: previousServices?.keyValueStore ?? createFakeKeyValueStore(),
    audioDevice: createFakeAudioDevice(referenceClock, options.audioDevice),
    microphone: createFakeMicrophone(referenceClock),
    socketFactory: createFakeSocketFactory(referenceClock),
    fileStore,
    fileExchange: createFakeFileExchange(fileStore),
    archiver: createFakeArchiver(fileStore),
    pdfRenderer: createFakePdfRenderer(referenceClock, fileStore),
    keyEvents: createFakeKeyEvents(),
    display: createFakeDisplay(),
  };
}
