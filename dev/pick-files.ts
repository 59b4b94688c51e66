import type { FileChooser, Page } from "@playwright/test";
import { join } from "node:path";

export function getSamplePath(fileName: string): string {
  return join(__dirname, "samples", fileName);
}

/** Presses the button that opens the file picker, and chooses `files` there. */
export async function pickFiles(
  page: Page,
  buttonName: string,
  files: Parameters<FileChooser["setFiles"]>[0],
): Promise<void> {
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: buttonName }).click();
  await (await fileChooser).setFiles(files);
}
