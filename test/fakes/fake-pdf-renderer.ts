import { createElement, type ReactElement, useEffect, useEffectEvent, useImperativeHandle, useState } from "react";

import { A4_ASPECT_RATIO, type PdfDocument } from "@/core/reader/pdf-document";
import type { PageViewProps, PdfRenderer } from "@/services/reader/pdf-renderer";
import { UNMOUNT_DELAY_MS } from "@/services/reader/useRetainedPageViews";
import type { Clock } from "@/services/system/clock";

import type { FakeFileStore } from "./fake-file-store";

const FAKE_PDF_HEADER = "%PDF-1.7\n%fake\n";

/** The content of a file that the fake renderer opens. `label` only makes two files differ. */
export function createFakePdf(document: Partial<PdfDocument> & { label?: string } = {}): Buffer {
  const defaults: PdfDocument = { pageCount: 1, aspectRatio: A4_ASPECT_RATIO, outline: [] };
  return Buffer.from(FAKE_PDF_HEADER + JSON.stringify({ ...defaults, ...document }));
}

export function parseFakePdf(content: Buffer | undefined): PdfDocument | null {
  const text = content?.toString() ?? "";
  const isComplete = text.startsWith(FAKE_PDF_HEADER) && text.endsWith("}");
  return isComplete ? JSON.parse(text.slice(FAKE_PDF_HEADER.length)) : null;
}

export interface FakePdfRenderer extends PdfRenderer {
  /** From mount to `onLoad` or `onError`. */
  loadDurationMs: number;
  /** From the load, or a change of `page`, until the view's `drawnPage` prop holds that page. */
  renderDurationMs: number;
  mountCount: number;
  /** Each use that would reload or crash a phone's view. A test expects none. */
  violations: string[];
}

/** Each view is a host element with `testID` "page-view", its `fileUri`, and a `drawnPage` that is `null` while blank. */
export function createFakePdfRenderer(referenceClock: Clock, fileStore: FakeFileStore): FakePdfRenderer {
  const renderer: FakePdfRenderer = {
    loadDurationMs: 50,
    renderDurationMs: 100,
    mountCount: 0,
    violations: [],
    PageView,
  };

  function startView(fileUri: string, onResult: (document: PdfDocument | null) => void): () => void {
    renderer.mountCount += 1;
    const readDocument = (): void => onResult(parseFakePdf(fileStore.readUri(fileUri)));
    return referenceClock.startTimeout(readDocument, renderer.loadDurationMs);
  }

  function PageView({ ref, fileUri, page, pageCount, width, height, onLoad, onError }: PageViewProps): ReactElement {
    const [isLoaded, setIsLoaded] = useState(false);
    const [drawnPage, setDrawnPage] = useState<number | null>(null);
    const [renderStartTimesMs] = useState<number[]>([]);
    const frozenProps = JSON.stringify({ fileUri, pageCount, width, height });
    const [initialProps] = useState(frozenProps);

    const reportResult = useEffectEvent((document: PdfDocument | null) => {
      setIsLoaded(document !== null);
      if (document === null) onError();
      else onLoad(document);
    });
    useEffect(() => startView(fileUri, (document) => reportResult(document)), [fileUri]);

    useEffect(() => {
      if (!isLoaded) return;
      renderStartTimesMs.push(referenceClock.getMonotonicTimeMs());
      return referenceClock.startTimeout(() => setDrawnPage(page), renderer.renderDurationMs);
    }, [isLoaded, page, renderStartTimesMs]);

    useEffect(() => {
      if (frozenProps !== initialProps) renderer.violations.push(`Props changed to ${frozenProps}`);
    }, [frozenProps, initialProps]);

    useEffect(
      () => () => {
        const idleDurationMs = referenceClock.getMonotonicTimeMs() - Math.max(...renderStartTimesMs);
        if (idleDurationMs < UNMOUNT_DELAY_MS) renderer.violations.push(`Unmounted ${idleDurationMs} ms into a render`);
      },
      [renderStartTimesMs],
    );

    useImperativeHandle(ref, () => ({
      async captureImage() {
        const imageUri = `file:///cache/capture-${fileStore.externalFiles.size}.jpg`;
        fileStore.externalFiles.set(imageUri, Buffer.from(`JPEG of page ${drawnPage}`));
        return imageUri;
      },
    }));

    // A host element by name keeps React Native out of the tests that run without screens.
    return createElement("View", { testID: "page-view", fileUri, drawnPage: drawnPage === page ? page : null });
  }

  return renderer;
}
