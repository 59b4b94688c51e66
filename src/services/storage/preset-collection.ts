import { type MetronomePreset, presetSchema } from "@/core/metronome/preset";

import type { Collection } from "./repository";

export const PRESET_COLLECTION: Collection<MetronomePreset> = { name: "presets", schema: presetSchema, migrations: [] };
