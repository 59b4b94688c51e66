import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Linking, Platform } from "react-native";

import { isIncomingFileUrl } from "@/core/library/incoming-url";
import type { ExchangedFileType, FileExchange } from "@/services/storage/file-exchange";

const FILE_TYPES: Record<ExchangedFileType, { mimeType: string; UTI: string }> = {
  pdf: { mimeType: "application/pdf", UTI: "com.adobe.pdf" },
  zip: { mimeType: "application/zip", UTI: "public.zip-archive" },
};
/** Mail and chat apps often save a file under another type than its own. */
const PICKER_MIME_TYPES: Record<ExchangedFileType, string[]> = {
  pdf: [FILE_TYPES.pdf.mimeType, "application/octet-stream"],
  zip: [FILE_TYPES.zip.mimeType, "application/x-zip-compressed", "application/octet-stream"],
};
const UNKNOWN_FILE_NAME = "Untitled score.pdf";

/** iOS puts its copies in the app's own `Documents/Inbox` ("Open in") and `tmp/<bundle id>-Inbox` (the picker). */
function isSystemCopy(uri: string): boolean {
  const containerName = Paths.document.uri.split("/").filter(Boolean).at(-2);
  // The container is compared by name, because iOS reports its path both with and without a `/private` prefix.
  const [, parentName] = /([^/]+)\/(?:Documents\/|tmp\/[^/]+-)Inbox\/[^/]+$/.exec(uri) ?? [];
  return Platform.OS === "ios" && parentName === containerName;
}

/** A `content:` URL can end in a document id such as `primary:Etude.pdf` or `msf:1234`. */
function getIncomingFileName(url: string): string {
  const { name } = new File(url);
  return url.startsWith("content:") ? (/[^:]+\.pdf$/i.exec(name)?.[0] ?? UNKNOWN_FILE_NAME) : name;
}

function deleteSystemCopy(uri: string): void {
  try {
    if (isSystemCopy(uri)) new File(uri).delete();
  } catch {
    // A leftover costs only space, and the next launch tries again.
  }
}

/** Resolves to the URL that launched the app, and deletes the copies that a kill has left from earlier launches. */
async function readLaunchUrl(): Promise<string | null> {
  const inbox = new Directory(Paths.document, "Inbox");
  const copies = inbox.exists ? inbox.list() : [];
  const url = await Linking.getInitialURL();
  const launchFileName = url !== null && isIncomingFileUrl(url) ? new File(url).name : null;
  for (const { name, uri } of copies) if (name !== launchFileName) deleteSystemCopy(uri);
  return url;
}

export function createNativeFileExchange(): FileExchange {
  let hasSubscribed = false;
  let lastInitialUrl: string | null = null;

  /** Android can start a new activity, with a new initial URL, in a runtime that has already reported one. */
  async function readNewInitialUrl(): Promise<string | null> {
    const urlRead = hasSubscribed ? Linking.getInitialURL() : readLaunchUrl();
    hasSubscribed = true;
    const url = await urlRead;
    if (url === lastInitialUrl) return null;
    lastInitialUrl = url;
    return url;
  }

  return {
    async pickFiles({ type, allowsMultiple }) {
      const { assets } = await getDocumentAsync({
        type: PICKER_MIME_TYPES[type],
        multiple: allowsMultiple,
        // With a cache copy, one unreadable file rejects the whole selection.
        copyToCacheDirectory: false,
      });
      return (assets ?? []).map(({ uri, name, size }) => ({ uri, name, byteCount: size ?? null }));
    },
    subscribeToIncomingFiles(listener) {
      function handleUrl(url: string | null): void {
        if (url !== null && isIncomingFileUrl(url)) {
          listener({ uri: url, name: getIncomingFileName(url), byteCount: null });
        }
      }
      void readNewInitialUrl().then(handleUrl);
      const subscription = Linking.addEventListener("url", ({ url }) => handleUrl(url));
      return () => subscription.remove();
    },
    releaseFile: async ({ uri }) => deleteSystemCopy(uri),
    shareFile: (path, type) => shareAsync(new File(Paths.document, path).uri, FILE_TYPES[type]),
  };
}
