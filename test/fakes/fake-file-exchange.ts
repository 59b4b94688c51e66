import { randomUUID } from "node:crypto";

import { createEmitter } from "@/core/shared/emitter";
import type { ExternalFile, FileExchange } from "@/services/storage/file-exchange";

import type { FakeFileStore } from "./fake-file-store";

export interface FakeDocument {
  name: string;
  content: Buffer | string;
  /** The size that the provider reports. The default is that of `content`. */
  byteCount?: number | null;
}

export interface FakeFileExchange extends FileExchange {
  /** Sets what the user chooses in the next picker. Without it, the user cancels. */
  setNextSelection(documents: FakeDocument[]): void;
  /** Sends a document from another app with "Open in". */
  sendIncomingFile(document: FakeDocument): void;
  sharedFiles: { name: string; content: Buffer }[];
}

export function createFakeFileExchange(fileStore: FakeFileStore): FakeFileExchange {
  const incomingFiles = createEmitter<ExternalFile>();
  const sharedFiles: FakeFileExchange["sharedFiles"] = [];
  let nextSelection: FakeDocument[] = [];

  function createExternalFile({ name, content, byteCount = content.length }: FakeDocument): ExternalFile {
    const uri = `content://documents/${randomUUID()}`;
    fileStore.externalFiles.set(uri, Buffer.from(content));
    return { uri, name, byteCount };
  }

  return {
    sharedFiles,
    setNextSelection(documents) {
      nextSelection = [...documents];
    },
    sendIncomingFile: (document) => incomingFiles.emit(createExternalFile(document)),
    pickFiles: async () => nextSelection.splice(0).map(createExternalFile),
    subscribeToIncomingFiles: incomingFiles.subscribe,
    async releaseFile({ uri }) {
      fileStore.externalFiles.delete(uri);
    },
    async shareFile(path) {
      const content = fileStore.files.get(path);
      if (content === undefined) throw new Error(`File "${path}" does not exist`);
      sharedFiles.push({ name: path.replace(/.*\//, ""), content });
    },
  };
}
