import { cpSync } from "node:fs";
import { join, resolve } from "node:path";

export const PROJECT_DIRECTORY = resolve(__dirname, "..");
export const PREVIEW_DIRECTORY = join(PROJECT_DIRECTORY, "dev/preview");
export const PREVIEW_EXPORT_DIRECTORY = join(PREVIEW_DIRECTORY, "dist");

/** The environment for the Expo CLI, which then contacts no Expo service. */
export const EXPO_ENVIRONMENT = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };

/** pdf.js fetches these at run time, so the preview serves them as static files. */
export function copyPdfjsFiles(): void {
  const sourceDirectory = join(PROJECT_DIRECTORY, "node_modules/pdfjs-dist");
  const outputDirectory = join(PREVIEW_DIRECTORY, "public/pdfjs");
  for (const name of ["wasm", "cmaps", "standard_fonts"]) {
    cpSync(join(sourceDirectory, name), join(outputDirectory, name), { recursive: true });
  }
  cpSync(join(sourceDirectory, "legacy/build/pdf.worker.min.mjs"), join(outputDirectory, "pdf.worker.min.mjs"));
}
