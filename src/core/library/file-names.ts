import { MAX_SCORE_TEXT_LENGTH } from "./score";
import { collapseWhitespace, truncateText } from "./text-keys";

const DEFAULT_TITLE = "Untitled score";
/** At three UTF-8 bytes a unit, the name stays within the 255 bytes that file systems allow. */
const MAX_SHARED_NAME_LENGTH = 80;

export function createTitleFromFileName(fileName: string): string {
  // iOS reports names in decomposed form, and browsers leave "%20" in a downloaded file's name.
  const baseName = fileName
    .normalize("NFC")
    .replace(/(\.pdf)+$/i, "")
    .replace(/_|%20/g, " ");
  // A hyphen separates words only in a name that has no other separator.
  const words = /\s/.test(baseName) ? baseName : baseName.replace(/-/g, " ");
  const title = collapseWhitespace(words).replace(/^[a-zà-ÿ]/, (letter) => letter.toUpperCase());
  return truncateText(title, MAX_SCORE_TEXT_LENGTH) || DEFAULT_TITLE;
}

/** Replaces the characters that a recipient's file system may refuse. */
export function createFileNameFromTitle(title: string): string {
  const baseName = collapseWhitespace(title.replace(/[/\\:*?"<>|]|^\.+/g, " "));
  return `${truncateText(baseName, MAX_SHARED_NAME_LENGTH) || DEFAULT_TITLE}.pdf`;
}
