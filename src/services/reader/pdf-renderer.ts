export type PdfRenderer = object;
