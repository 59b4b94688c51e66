import { type Settings, settingsSchema } from "@/core/settings/settings";

import type { Collection } from "./repository";

export const SETTINGS_COLLECTION: Collection<Settings> = { name: "settings", schema: settingsSchema, migrations: [] };
