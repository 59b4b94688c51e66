import type { ComponentType, Ref } from "react";

import type { PdfDocument } from "@/core/reader/pdf-document";

export interface PageViewHandle {
  /** Resolves to the URI of a temporary JPEG of the view. The image is blank if the page is not drawn yet. */
  captureImage(): Promise<string>;
}

/** Only `page` and the callbacks may change after mount. */
export interface PageViewProps {
  ref?: Ref<PageViewHandle>;
  /** An absolute URI from the file store. */
  fileUri: string;
  /** 1-based. */
  page: number;
  /** Omitted while it is unknown, as during an import. */
  pageCount?: number;
  width: number;
  height: number;
  /** Can be called more than once, and does not mean that the page is drawn. */
  onLoad(document: PdfDocument): void;
  /** The file is missing, corrupt or needs a password. */
  onError(): void;
}

export interface PdfRenderer {
  /** Draws one page, fitted on white, and ignores touches. Mount it through `useRetainedPageViews`. */
  PageView: ComponentType<PageViewProps>;
}
