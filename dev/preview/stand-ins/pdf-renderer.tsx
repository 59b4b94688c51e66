import type { PDFDocumentProxy, PDFWorker } from "pdfjs-dist/legacy/build/pdf.mjs";
import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from "react";

import type { PdfDocument } from "@/core/reader/pdf-document";
import type { PageViewProps, PdfRenderer } from "@/services/reader/pdf-renderer";

import { createPdfWorker, describeDocument, renderPage, startDocumentLoad } from "./pdfjs-document";

/** `?renderDelayMs=3000` makes each page as slow as on an Android phone. */
export function createPreviewPdfRenderer(parameters: URLSearchParams): PdfRenderer {
  const renderDelayMs = Number(parameters.get("renderDelayMs"));
  let worker: PDFWorker | undefined;

  function getWorker(): PDFWorker {
    worker ??= createPdfWorker();
    return worker;
  }

  function PageView({ ref, fileUri, page, width, height, onLoad, onError }: PageViewProps): ReactElement {
    const containerRef = useRef<HTMLDivElement>(null);
    const [pdf, setPdf] = useState<PDFDocumentProxy | null>(null);
    const [drawnPage, setDrawnPage] = useState<number | null>(null);
    const reportLoad = useEffectEvent((pdfDocument: PdfDocument) => onLoad(pdfDocument));
    const reportError = useEffectEvent(() => onError());

    useEffect(() => {
      const loadingTask = startDocumentLoad(fileUri, getWorker());
      loadingTask.promise
        .then(async (loadedPdf) => {
          reportLoad(await describeDocument(loadedPdf));
          setPdf(loadedPdf);
        })
        .catch(() => loadingTask.destroyed || reportError());
      return () => void loadingTask.destroy();
    }, [fileUri]);

    useEffect(() => {
      if (pdf === null) return;
      const container = containerRef.current;
      let isCurrent = true;
      const timer = setTimeout(async () => {
        const size = { width: Math.round(width * devicePixelRatio), height: Math.round(height * devicePixelRatio) };
        // As on a phone, a page that fails to draw stays blank.
        const canvas = await renderPage(pdf, page, size).catch(() => null);
        if (!isCurrent || canvas === null) return;
        canvas.style.cssText = "display: block; width: 100%; height: 100%";
        container?.replaceChildren(canvas);
        setDrawnPage(page);
      }, renderDelayMs);
      return () => {
        isCurrent = false;
        clearTimeout(timer);
        container?.replaceChildren();
        setDrawnPage(null);
      };
    }, [pdf, page, width, height]);

    useImperativeHandle(ref, () => ({
      async captureImage() {
        if (pdf === null) throw new Error(`Capture of "${fileUri}" before its load`);
        return (await renderPage(pdf, page, { width: width * 2, height: height * 2 })).toDataURL("image/jpeg");
      },
    }));

    const style = { width, height, background: "white", pointerEvents: "none" } as const;
    return <div ref={containerRef} data-testid="page-view" data-drawn-page={drawnPage} style={style} />;
  }

  return { PageView };
}
