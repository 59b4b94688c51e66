import type { Score } from "@/core/library/score";
import { CAPTURE_DELAY_MS, type InspectionRequest } from "@/services/library/pdf-inspector";
import { type AppStores, createAppStores, loadStartupData } from "@/stores/app-stores";
import type { LibraryState } from "@/stores/library-store";
import type { FakeDocument } from "@test/fakes/fake-file-exchange";
import { createFakePdf, parseFakePdf } from "@test/fakes/fake-pdf-renderer";
import { createFakeServices, type FakeServices } from "@test/fakes/fake-services";
import { createVirtualClock, type VirtualClock } from "@test/fakes/virtual-clock";

/** Longer than the import of every batch that a test uses. */
const BATCH_DURATION_MS = 10 * CAPTURE_DELAY_MS;

/** The stores of one launch, without screens. */
export interface LibraryHarness {
  services: FakeServices;
  stores: AppStores;
  clock: VirtualClock;
  /** Stands in for the page view that `ImportHost` mounts. Replace it to simulate another result. */
  handleInspection(request: InspectionRequest): void;
  getLibrary(): LibraryState;
  getScore(title: string): Score;
  getTitles(): string[];
  /** Picks `documents`, and runs until the import shows a prompt or ends. */
  importDocuments(...documents: FakeDocument[]): Promise<void>;
  /** Imports a distinct PDF for each title, dismisses the result, and returns the ids. */
  addScores(...titles: string[]): Promise<string[]>;
  /** Launches the app again on the same storage, and waits for any recovery. */
  restart(): Promise<LibraryHarness>;
}

export const CORRUPT_PDF: FakeDocument = { name: "Corrupt.pdf", content: "%PDF-1.7 truncated" };

export function createPdfDocument(title: string, pageCount = 3): FakeDocument {
  return { name: `${title}.pdf`, content: createFakePdf({ pageCount, label: title }) };
}

export async function launchLibrary(previousServices?: FakeServices): Promise<LibraryHarness> {
  const clock = createVirtualClock();
  const services = createFakeServices({ referenceClock: clock, previousServices });
  const stores = createAppStores(services);
  const { fileStore, fileExchange } = services;

  async function captureImage(): Promise<string> {
    fileStore.externalFiles.set("file:///cache/capture.jpg", Buffer.from("JPEG"));
    return "file:///cache/capture.jpg";
  }

  const harness: LibraryHarness = {
    services,
    stores,
    clock,
    handleInspection(request) {
      const document = parseFakePdf(fileStore.readUri(request.fileUri));
      if (document === null) request.reportError();
      else request.reportLoad(document, captureImage);
    },
    getLibrary: stores.library.getState,
    getScore(title) {
      const score = [...harness.getLibrary().scores.values()].find((candidate) => candidate.title === title);
      if (score === undefined) throw new Error(`No score has the title "${title}"`);
      return score;
    },
    getTitles: () => Array.from(harness.getLibrary().scores.values(), ({ title }) => title).sort(),
    async importDocuments(...documents) {
      fileExchange.setNextSelection(documents);
      void stores.imports.getState().pickAndImportFiles();
      await clock.advanceTime(BATCH_DURATION_MS);
    },
    async addScores(...titles) {
      await harness.importDocuments(...titles.map((title) => createPdfDocument(title)));
      stores.imports.getState().answerPrompt("dismiss");
      return titles.map((title) => harness.getScore(title).id);
    },
    restart: () => launchLibrary(services),
  };

  stores.imports.subscribe(({ inspectionRequest }, previousState) => {
    if (inspectionRequest && inspectionRequest !== previousState.inspectionRequest) {
      harness.handleInspection(inspectionRequest);
    }
  });
  await loadStartupData(stores);
  await harness.getLibrary().loadLibrary();
  await clock.advanceTime(BATCH_DURATION_MS);
  return harness;
}
