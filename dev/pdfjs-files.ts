import { cpSync } from "node:fs";
import { join } from "node:path";

import { PREVIEW_DIRECTORY, PROJECT_DIRECTORY } from "./paths";

/** pdf.js fetches these at run time, so the preview serves them as static files. */
export function copyPdfjsFiles(): void {
  const sourceDirectory = join(PROJECT_DIRECTORY, "node_modules/pdfjs-dist");
  const outputDirectory = join(PREVIEW_DIRECTORY, "public/pdfjs");
  for (const name of ["wasm", "cmaps", "standard_fonts"]) {
    cpSync(join(sourceDirectory, name), join(outputDirectory, name), { recursive: true });
  }
  cpSync(join(sourceDirectory, "legacy/build/pdf.worker.min.mjs"), join(outputDirectory, "pdf.worker.min.mjs"));
}
