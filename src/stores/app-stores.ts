import { createAudioSession } from "@/services/audio/audio-session";
import type { Services } from "@/services/services";

import { createAnnotationStore, type AnnotationStore } from "./annotation-store";
import { createBackupStore, type BackupStore } from "./backup-store";
import { createImportStore, type ImportStore } from "./import-store";
import { createLibraryStore, type LibraryStore } from "./library-store";
import { createMetronomeStore, type MetronomeStore } from "./metronome-store";
import { createNoticeStore, type NoticeStore } from "./notice-store";
import { createPresetStore, type PresetStore } from "./preset-store";
import { createReaderStore, type ReaderStore } from "./reader-store";
import { createSettingsStore, type SettingsStore } from "./settings-store";
import { createSyncStore, type SyncStore } from "./sync-store";
import { createTunerStore, type TunerStore } from "./tuner-store";
import { createTuningStore, type TuningStore } from "./tuning-store";

export interface AppStores {
  notices: NoticeStore;
  settings: SettingsStore;
  metronome: MetronomeStore;
  presets: PresetStore;
  tunings: TuningStore;
  tuner: TunerStore;
  library: LibraryStore;
  imports: ImportStore;
  reader: ReaderStore;
  annotations: AnnotationStore;
  sync: SyncStore;
  backup: BackupStore;
}

/** Creates the state of one device. Each store depends only on those above it. */
export function createAppStores(services: Services): AppStores {
  const audioSession = createAudioSession(services);
  const notices = createNoticeStore();
  const settings = createSettingsStore({ services, notices });
  const metronome = createMetronomeStore({ services, notices, settings, audioSession });
  const presets = createPresetStore({ services, notices, metronome });
  const tunings = createTuningStore({ services, notices });
  const tuner = createTunerStore({ services, notices, settings, audioSession, metronome, tunings });
  const library = createLibraryStore({ services, notices, presets });
  const imports = createImportStore({ services, notices, library });
  const reader = createReaderStore({ services, notices, library, presets });
  const annotations = createAnnotationStore({ services, notices, library });
  const sync = createSyncStore({ services, notices, audioSession, metronome });
  const backup = createBackupStore({ services, notices, settings, presets, tunings, tuner, library });
  return { notices, settings, metronome, presets, tunings, tuner, library, imports, reader, annotations, sync, backup };
}

/** Loads what the Metronome tab shows. The other features load their own data when they first open. */
export async function loadStartupData(stores: AppStores): Promise<void> {
  await stores.settings.getState().loadSettings();
  await Promise.all([stores.metronome.getState().loadMetronome(), stores.presets.getState().loadPresets()]);
  void stores.sync.getState().restoreSession();
}
