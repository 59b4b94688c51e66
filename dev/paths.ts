import { join, resolve } from "node:path";

export const PROJECT_DIRECTORY = resolve(__dirname, "..");
export const PREVIEW_DIRECTORY = join(PROJECT_DIRECTORY, "dev/preview");
export const PREVIEW_EXPORT_DIRECTORY = join(PREVIEW_DIRECTORY, "dist");
