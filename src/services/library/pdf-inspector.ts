import type { PdfDocument } from "@/core/reader/pdf-document";

import type { Services } from "../services";

/** Long enough for a scan of several hundred megabytes on an old phone. */
export const LOAD_TIMEOUT_MS = 30_000;
/** No event reports that the page is drawn. */
export const CAPTURE_DELAY_MS = 1000;
const CAPTURE_TIMEOUT_MS = 5000;

/** Resolves to the URI of a JPEG of the page view, or to `null` if the view is gone. */
type CaptureImage = () => Promise<string | null>;

/** Asks the screen to mount a page view, which is the only way in which the platform opens a PDF. */
export interface InspectionRequest {
  key: string;
  fileUri: string;
  reportLoad(document: PdfDocument, captureImage: CaptureImage): void;
  reportError(): void;
}

interface Inspection {
  document: PdfDocument;
  /** `null` if the capture failed, which never decides whether the PDF is valid. */
  thumbnailUri: string | null;
}

export interface PdfInspector {
  /** Resolves to `null` if the PDF does not open in time or the inspection is cancelled. One call at a time. */
  inspectPdf(path: string): Promise<Inspection | null>;
  cancelInspection(): void;
}

export function createPdfInspector(
  { clock, fileStore, random }: Pick<Services, "clock" | "fileStore" | "random">,
  onRequestChange: (request: InspectionRequest | null) => void,
): PdfInspector {
  let cancelLoad: (() => void) | undefined;

  function loadDocument(path: string): Promise<{ document: PdfDocument; captureImage: CaptureImage } | null> {
    return new Promise((resolve) => {
      const cancelTimeout = clock.startTimeout(() => resolve(null), LOAD_TIMEOUT_MS);
      function reportError(): void {
        cancelTimeout();
        resolve(null);
      }
      function reportLoad(document: PdfDocument, captureImage: CaptureImage): void {
        cancelTimeout();
        resolve(document.pageCount > 0 ? { document, captureImage } : null);
      }
      cancelLoad = reportError;
      onRequestChange({ key: random.createId(), fileUri: fileStore.getUri(path), reportLoad, reportError });
    });
  }

  async function captureThumbnail(captureImage: CaptureImage): Promise<string | null> {
    await new Promise<void>((resolve) => clock.startTimeout(resolve, CAPTURE_DELAY_MS));
    return new Promise((resolve) => {
      const cancelTimeout = clock.startTimeout(() => resolve(null), CAPTURE_TIMEOUT_MS);
      captureImage()
        .then(resolve, () => resolve(null))
        .finally(cancelTimeout);
    });
  }

  return {
    async inspectPdf(path) {
      const loaded = await loadDocument(path);
      const inspection = loaded && {
        document: loaded.document,
        thumbnailUri: await captureThumbnail(loaded.captureImage),
      };
      onRequestChange(null);
      return inspection;
    },
    cancelInspection: () => cancelLoad?.(),
  };
}
