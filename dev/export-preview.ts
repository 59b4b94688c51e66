import { runExpo } from "./expo-cli";
import { PREVIEW_DIRECTORY, PREVIEW_EXPORT_DIRECTORY } from "./paths";
import { copyPdfjsFiles } from "./pdfjs-files";

copyPdfjsFiles();
// Unminified, the export is faster and its stack traces are readable.
runExpo(["export", "--platform", "web", "--no-minify", "--output-dir", PREVIEW_EXPORT_DIRECTORY, PREVIEW_DIRECTORY]);
console.log(`Exported the preview to ${PREVIEW_EXPORT_DIRECTORY}`);
