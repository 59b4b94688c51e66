import { fireEvent, screen } from "@testing-library/react-native";

import { getThumbnailPath } from "@/core/library/file-layout";
import type { Score } from "@/core/library/score";
import { createLibraryStorage } from "@/services/library/library-storage";
import { CAPTURE_DELAY_MS } from "@/services/library/pdf-inspector";
import type { FakeDocument } from "@test/fakes/fake-file-exchange";
import { createFakePdf } from "@test/fakes/fake-pdf-renderer";
import { createFakeServices, type FakeServices } from "@test/fakes/fake-services";

import { PHONE_PORTRAIT } from "./reader-library";
import { advanceFrames, setWindowSize } from "./reader-screen";
import { advanceTime, pressControl, renderApp, type TestApp } from "./render-app";
import { buildScore } from "./score-builder";

/** Enough for one file's page view to load and be captured. */
export const FILE_IMPORT_DURATION_MS = CAPTURE_DELAY_MS + 300;

/** A device that holds these scores, each with its title as its id, and a set for each entry of `sets`. */
export async function createLibraryDevice(
  scores: (Pick<Score, "title"> & Partial<Score>)[],
  sets: Record<string, string[]> = {},
): Promise<FakeServices> {
  const services = createFakeServices();
  const storage = createLibraryStorage(services);
  await storage.loadContents();
  for (const fields of scores) {
    const score = buildScore({ id: fields.title, ...fields });
    services.fileStore.files.set(score.fileUri, createFakePdf({ pageCount: score.pageCount }));
    services.fileStore.files.set(getThumbnailPath(score.id), Buffer.from("JPEG"));
    await storage.saveScore(score);
  }
  for (const [name, scoreIds] of Object.entries(sets)) {
    await storage.saveSet({ id: name, name, createdAt: "2026-01-01T00:00:00.000Z", scoreIds });
  }
  return services;
}

export async function renderLibrary(services?: FakeServices, initialUrl = "/library"): Promise<TestApp> {
  setWindowSize(PHONE_PORTRAIT);
  const app = await renderApp({ services, initialUrl });
  await advanceTime(0);
  return app;
}

export async function importDocuments({ services }: TestApp, ...documents: FakeDocument[]): Promise<void> {
  services.fileExchange.setNextSelection(documents);
  await pressControl("Import PDF");
  await advanceFrames(documents.length * FILE_IMPORT_DURATION_MS);
}

export async function typeText(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}

function getItemIndex(element: ReturnType<typeof screen.getByTestId>): number {
  return element.props.index ?? (element.parent && getItemIndex(element.parent));
}

/** In the order on screen, which differs from the tree's because the lists recycle and position their items. */
export function getListedTitles(): string[] {
  return screen
    .queryAllByTestId("score-title")
    .sort((first, second) => getItemIndex(first) - getItemIndex(second))
    .map((title) => title.props.children);
}
