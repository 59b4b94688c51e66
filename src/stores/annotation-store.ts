import { createStore, type StoreApi } from "zustand/vanilla";

import { type AnnotationStroke, createStrokePoint } from "@/core/reader/annotations";
import { eraseStrokes } from "@/core/reader/eraser";
import { normalizePoint } from "@/core/reader/scene";
import type { Services } from "@/services/services";
import { createAnnotationFiles } from "@/services/storage/annotation-files";

import { type AnnotationState, type PageAddress, type PageEdit, selectPageStrokes } from "./annotation-state";
import type { LibraryStore } from "./library-store";
import type { NoticeStore } from "./notice-store";

export type AnnotationStore = StoreApi<AnnotationState>;

interface AnnotationStoreDependencies {
  services: Pick<Services, "fileStore" | "random">;
  notices: NoticeStore;
  library: LibraryStore;
}

export function createAnnotationStore({ services, notices, library }: AnnotationStoreDependencies): AnnotationStore {
  const { showError } = notices.getState();
  const files = createAnnotationFiles(services.fileStore);
  const unsavedScoreIds = new Set<string>();
  // The library deletes the file, and a retried write must not bring it back.
  library.getState().subscribeToDeletions((scoreId) => unsavedScoreIds.delete(scoreId));

  return createStore<AnnotationState>((set, get) => {
    async function saveAnnotations(scoreId: string): Promise<void> {
      const annotations = get().annotationsByScoreId.get(scoreId);
      if (annotations === undefined) return;
      unsavedScoreIds.add(scoreId);
      try {
        await files.writeAnnotations(scoreId, annotations);
        if (annotations === get().annotationsByScoreId.get(scoreId)) unsavedScoreIds.delete(scoreId);
      } catch {
        showError("Your markings couldn't be saved. Free up some storage, then open this score again to keep them.");
      }
    }

    function setPageStrokes({ scoreId, page }: PageAddress, strokes: AnnotationStroke[]): void {
      const { annotationsByScoreId } = get();
      const annotations = { ...annotationsByScoreId.get(scoreId), [page]: strokes };
      set({ annotationsByScoreId: new Map(annotationsByScoreId).set(scoreId, annotations) });
    }

    function savePageStrokes(address: PageAddress, strokes: AnnotationStroke[]): void {
      setPageStrokes(address, strokes);
      void saveAnnotations(address.scoreId);
    }

    return {
      annotationsByScoreId: new Map(),
      tool: "pen",
      colours: { pen: "red", highlighter: "yellow" },
      draft: null,
      undoStack: [],
      redoStack: [],
      async loadAnnotations(scoreId) {
        if (unsavedScoreIds.has(scoreId)) void saveAnnotations(scoreId);
        if (get().annotationsByScoreId.has(scoreId)) return;
        const annotations = await files.readAnnotations(scoreId).catch(() => null);
        if (annotations === null) showError("The markings on this score couldn't be read. They haven't been changed.");
        // The existing entries come last, because one from a concurrent load may already hold a new stroke.
        else set({ annotationsByScoreId: new Map([[scoreId, annotations], ...get().annotationsByScoreId]) });
      },
      async startEditing(scoreId) {
        await get().loadAnnotations(scoreId);
        const isOwnEdit = (edit: PageEdit): boolean => edit.scoreId === scoreId;
        set({ undoStack: get().undoStack.filter(isOwnEdit), redoStack: get().redoStack.filter(isOwnEdit) });
        return get().annotationsByScoreId.has(scoreId);
      },
      releaseAnnotations() {
        get().cancelStroke();
        const unsavedEntries = [...get().annotationsByScoreId].filter(([scoreId]) => unsavedScoreIds.has(scoreId));
        set({ annotationsByScoreId: new Map(unsavedEntries), undoStack: [], redoStack: [] });
        unsavedScoreIds.forEach(saveAnnotations);
      },
      selectTool: (tool) => set({ tool }),
      selectColour: (tool, colour) => set({ colours: { ...get().colours, [tool]: colour } }),
      startStroke(address, pageRect, viewportPoint) {
        if (!get().annotationsByScoreId.has(address.scoreId)) return;
        set({ draft: { ...address, pageRect, points: [], strokesBefore: selectPageStrokes(get(), address) } });
        get().extendStroke(viewportPoint);
      },
      extendStroke(viewportPoint) {
        const { draft, tool } = get();
        if (draft === null) return;
        const point = createStrokePoint(normalizePoint(viewportPoint, draft.pageRect));
        set({ draft: { ...draft, points: [...draft.points, point] } });
        if (tool !== "eraser") return;
        const strokes = selectPageStrokes(get(), draft);
        const keptStrokes = eraseStrokes(strokes, draft.points.at(-1) ?? point, point, draft.pageRect);
        if (keptStrokes.length < strokes.length) setPageStrokes(draft, keptStrokes);
      },
      finishStroke() {
        const { draft, tool, colours, undoStack } = get();
        if (draft === null) return;
        set({ draft: null });
        const { scoreId, page, points, strokesBefore } = draft;
        const strokesAfter =
          tool === "eraser"
            ? selectPageStrokes(get(), draft)
            : [...strokesBefore, { id: services.random.createId(), tool, colour: colours[tool], points }];
        if (strokesAfter === strokesBefore) return;
        set({ undoStack: [...undoStack, { scoreId, page, strokesBefore, strokesAfter }], redoStack: [] });
        savePageStrokes(draft, strokesAfter);
      },
      cancelStroke() {
        const { draft } = get();
        if (draft !== null) setPageStrokes(draft, draft.strokesBefore);
        set({ draft: null });
      },
      undoEdit() {
        get().cancelStroke();
        const { undoStack, redoStack } = get();
        const edit = undoStack.at(-1);
        if (edit === undefined) return undefined;
        set({ undoStack: undoStack.slice(0, -1), redoStack: [...redoStack, edit] });
        savePageStrokes(edit, edit.strokesBefore);
        return edit;
      },
      redoEdit() {
        get().cancelStroke();
        const { undoStack, redoStack } = get();
        const edit = redoStack.at(-1);
        if (edit === undefined) return undefined;
        set({ undoStack: [...undoStack, edit], redoStack: redoStack.slice(0, -1) });
        savePageStrokes(edit, edit.strokesAfter);
        return edit;
      },
    };
  });
}
