import { createElement, type ReactElement, useEffect, useEffectEvent, useImperativeHandle, useState } from "react";

import { A4_ASPECT_RATIO, type PdfDocument } from "@/core/reader/pdf-document";
import type { PageViewProps, PdfRenderer } from "@/services/reader/pdf-renderer";
import { UNMOUNT_DELAY_MS } from "@/services/reader/useRetainedPageViews";
import type { CancelTimer, Clock } from "@/services/system/clock";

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
  /** Of one page. As on Android, all views share one lock, so a render waits for every earlier one. */
  renderDurationMs: number;
  mountCount: number;
  /** Each use that would reload or crash a phone's view. A test expects none. */
  violations: string[];
}

/**
 * Each view is a host element with `testID` "page-view" and the props `fileUri`, `mountIndex` and `drawnPage`, which is
 * `null` while the view is blank.
 */
export function createFakePdfRenderer(referenceClock: Clock, fileStore: FakeFileStore): FakePdfRenderer {
  const renderer: FakePdfRenderer = {
    loadDurationMs: 50,
    renderDurationMs: 100,
    mountCount: 0,
    violations: [],
    PageView,
  };

  let lockReleaseTimeMs = -Infinity;

  function startRender(onDrawn: () => void): CancelTimer {
    const timeMs = referenceClock.getMonotonicTimeMs();
    lockReleaseTimeMs = Math.max(lockReleaseTimeMs, timeMs) + renderer.renderDurationMs;
    return referenceClock.startTimeout(onDrawn, lockReleaseTimeMs - timeMs);
  }

  function countMount(): number {
    return renderer.mountCount++;
  }

  function startLoad(fileUri: string, onResult: (document: PdfDocument | null) => void): CancelTimer {
    const readDocument = (): void => onResult(parseFakePdf(fileStore.readUri(fileUri)));
    return referenceClock.startTimeout(readDocument, renderer.loadDurationMs);
  }

  function PageView({ ref, fileUri, page, pageCount, width, height, onLoad, onError }: PageViewProps): ReactElement {
    const [mountIndex] = useState(countMount);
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
    useEffect(() => startLoad(fileUri, (document) => reportResult(document)), [fileUri]);

    useEffect(() => {
      if (!isLoaded) return;
      renderStartTimesMs.push(referenceClock.getMonotonicTimeMs());
      return startRender(() => setDrawnPage(page));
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
    return createElement("View", {
      testID: "page-view",
      fileUri,
      mountIndex,
      drawnPage: drawnPage === page ? page : null,
    });
  }

  return renderer;
}
