import type { ExternalFile, FileExchange } from "@/services/storage/file-exchange";
import type { FileStore } from "@/services/storage/file-store";

function createExternalFile(file: File): ExternalFile {
  return { uri: URL.createObjectURL(file), name: file.name, byteCount: file.size };
}

/** A file input stands in for the picker, a download for the share sheet, and a drop on the page for "Open in". */
export function createPreviewFileExchange(fileStore: FileStore): FileExchange {
  return {
    pickFiles({ type, allowsMultiple }) {
      const input = document.createElement("input");
      input.type = "file";
      input.accept = `.${type}`;
      input.multiple = allowsMultiple;
      return new Promise((resolve) => {
        input.onchange = () => resolve(Array.from(input.files ?? [], createExternalFile));
        input.oncancel = () => resolve([]);
        input.click();
      });
    },
    subscribeToIncomingFiles(listener) {
      const subscription = new AbortController();
      function handleDrop(event: DragEvent): void {
        event.preventDefault();
        for (const file of event.dataTransfer?.files ?? []) listener(createExternalFile(file));
      }
      document.addEventListener("dragover", (event) => event.preventDefault(), { signal: subscription.signal });
      document.addEventListener("drop", handleDrop, { signal: subscription.signal });
      return () => subscription.abort();
    },
    releaseFile: async ({ uri }) => URL.revokeObjectURL(uri),
    async shareFile(path) {
      const link = document.createElement("a");
      link.href = fileStore.getUri(path);
      link.download = path.replace(/.*\//, "");
      link.click();
    },
  };
}
