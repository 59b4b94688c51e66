import { getAnnotationPath } from "@/core/library/file-layout";
import { ANNOTATION_FILE_FORMAT, type Annotations, createAnnotationEncoder } from "@/core/reader/annotations";
import { createTaskQueue } from "@/core/shared/task-queue";
import { decodeRecord } from "@/core/storage/record-format";

import type { FileStore } from "./file-store";

export interface AnnotationFiles {
  /** Rejects if the file exists and is invalid or from a newer version. */
  readAnnotations(scoreId: string): Promise<Annotations>;
  writeAnnotations(scoreId: string, annotations: Annotations): Promise<void>;
}

/** Runs the operations in call order, so that an older write never replaces a newer one. */
export function createAnnotationFiles(fileStore: FileStore): AnnotationFiles {
  const enqueueOperation = createTaskQueue();
  const encodeAnnotations = createAnnotationEncoder();
  return {
    async readAnnotations(scoreId) {
      const path = getAnnotationPath(scoreId);
      const text = await enqueueOperation(() => fileStore.readText(path));
      if (text === null) return {};
      const decoded = decodeRecord(ANNOTATION_FILE_FORMAT, text);
      if (decoded.status !== "valid") throw new Error(`File "${path}" has status "${decoded.status}"`);
      return decoded.data;
    },
    writeAnnotations: (scoreId, annotations) =>
      enqueueOperation(() => fileStore.writeText(getAnnotationPath(scoreId), encodeAnnotations(annotations))),
  };
}
