import { getDocument, GlobalWorkerOptions, type PDFDocumentProxy, PDFWorker } from "pdfjs-dist/legacy/build/pdf.mjs";

import { estimateAspectRatio, parseOutline, type PdfDocument } from "@/core/reader/pdf-document";

const ASSET_DIRECTORY = "/pdfjs";

type OutlineNodes = Awaited<ReturnType<PDFDocumentProxy["getOutline"]>>;

export function createPdfWorker(): PDFWorker {
  GlobalWorkerOptions.workerSrc = `${ASSET_DIRECTORY}/pdf.worker.min.mjs`;
  return new PDFWorker();
}

export function startDocumentLoad(url: string, worker: PDFWorker): ReturnType<typeof getDocument> {
  return getDocument({
    url,
    worker,
    wasmUrl: `${ASSET_DIRECTORY}/wasm/`,
    cMapUrl: `${ASSET_DIRECTORY}/cmaps/`,
    standardFontDataUrl: `${ASSET_DIRECTORY}/standard_fonts/`,
  });
}

async function findPageIndex(pdf: PDFDocumentProxy, destination: OutlineNodes[number]["dest"]): Promise<number> {
  const target = typeof destination === "string" ? await pdf.getDestination(destination) : destination;
  return pdf.getPageIndex(target?.[0]);
}

/** Converts to the tree that the phone's library reports. */
function resolveOutline(pdf: PDFDocumentProxy, nodes: OutlineNodes | null): Promise<unknown[]> {
  return Promise.all(
    (nodes ?? []).map(async ({ title, dest, items }) => ({
      title,
      pageIdx: await findPageIndex(pdf, dest).catch(() => -1),
      children: await resolveOutline(pdf, items),
    })),
  );
}

export async function describeDocument(pdf: PDFDocumentProxy): Promise<PdfDocument> {
  const { width, height } = (await pdf.getPage(1)).getViewport({ scale: 1 });
  return {
    pageCount: pdf.numPages,
    aspectRatio: estimateAspectRatio(width, height),
    outline: parseOutline(await resolveOutline(pdf, await pdf.getOutline()), pdf.numPages),
  };
}

/** Returns a new canvas of the given pixel size, with the page fitted and centred on white. */
export async function renderPage(
  pdf: PDFDocumentProxy,
  pageNumber: number,
  size: { width: number; height: number },
): Promise<HTMLCanvasElement> {
  const canvas = Object.assign(document.createElement("canvas"), size);
  const page = await pdf.getPage(Math.min(pageNumber, pdf.numPages));
  const { width, height } = page.getViewport({ scale: 1 });
  const scale = Math.min(size.width / width, size.height / height);
  const offsets = { offsetX: (size.width - width * scale) / 2, offsetY: (size.height - height * scale) / 2 };
  await page.render({ canvas, viewport: page.getViewport({ scale, ...offsets }) }).promise;
  return canvas;
}
