import { createStore, type StoreApi } from "zustand/vanilla";

import { getSetScores } from "@/core/library/performance-set";
import type { Score } from "@/core/library/score";
import { getPageStart, type Position } from "@/core/reader/layout";
import { getEntryPosition, turnPosition } from "@/core/reader/page-turns";
import { clamp } from "@/core/shared/clamp";

import type { LibraryState } from "./library-store";
import type { PresetStore } from "./preset-store";
import { createReaderDataSlice, type ReaderDataDependencies, selectReaderData } from "./reader-data-slice";
import { type FileError, type ReaderSession, type ReaderState, type ReaderValues, selectScene } from "./reader-state";

export type ReaderStore = StoreApi<ReaderState>;

interface ReaderStoreDependencies extends ReaderDataDependencies {
  presets: PresetStore;
}

const CLOSED_VALUES: ReaderValues = {
  status: "closed",
  session: null,
  mode: "toolbars",
  fileErrorsByScoreId: new Map(),
  outlinesByScoreId: new Map(),
};

function getClampedPosition(page: number, score: Score): Position {
  return getPageStart(clamp(page, 1, score.pageCount));
}

function createSession({ scores, sets }: LibraryState, scoreId: string, setId?: string): ReaderSession | null {
  const score = scores.get(scoreId);
  if (score === undefined) return null;
  const performanceSet = setId === undefined ? undefined : sets.get(setId);
  if (!performanceSet?.scoreIds.includes(scoreId)) {
    return { scores: [score], score, setName: null, position: getClampedPosition(score.lastPage, score) };
  }
  return {
    scores: getSetScores(performanceSet, scores),
    score,
    setName: performanceSet.name,
    position: getPageStart(1),
  };
}

export function createReaderStore(dependencies: ReaderStoreDependencies): ReaderStore {
  const { library, presets } = dependencies;
  let openCount = 0;

  function getMissingFileErrors(): Map<string, FileError> {
    return new Map([...library.getState().missingFileScoreIds].map((scoreId) => [scoreId, "missing"]));
  }

  /** Reads the library, because the link can change during a session. */
  function applyLinkedPreset(scoreId: string): void {
    const presetId = library.getState().scores.get(scoreId)?.presetId;
    if (presetId) presets.getState().applyPreset(presetId);
  }

  return createStore<ReaderState>((set, get, store) => {
    function showSession(session: ReaderSession): void {
      const { score, setName, position } = session;
      const isNewScore = score.id !== get().session?.score.id;
      set({ status: "open", session });
      if (isNewScore) applyLinkedPreset(score.id);
      if (setName === null) library.getState().saveReadingPosition(score.id, position.page);
    }

    return {
      ...createReaderDataSlice(dependencies)(set, get, store),
      ...CLOSED_VALUES,
      async openReader(scoreId, setId) {
        const openNumber = ++openCount;
        set({ ...CLOSED_VALUES, status: "loading" });
        await Promise.all([library.getState().loadLibrary(), get().loadReaderData(scoreId)]);
        if (openNumber !== openCount || get().status !== "loading") return;

        const session = createSession(library.getState(), scoreId, setId);
        set({ fileErrorsByScoreId: getMissingFileErrors() });
        if (session !== null) showSession(session);
        else set({ status: library.getState().status === "failed" ? "library-failed" : "score-not-found" });
      },
      resumeSession: (session) => set({ status: "open", session, fileErrorsByScoreId: getMissingFileErrors() }),
      closeReader() {
        set(CLOSED_VALUES);
        void library.getState().flushReadingPosition();
      },
      turnPage(direction, viewport) {
        const { session, mode, fileErrorsByScoreId } = get();
        if (session === null || mode === "annotating") return;
        const { scores, score } = session;
        const scene = selectScene(get(), session, viewport);
        const hasPages = !fileErrorsByScoreId.has(score.id);
        const position = hasPages ? turnPosition(scene, session.position, direction, score.pageCount) : null;
        if (position !== null) return showSession({ ...session, position });

        const adjacentScore = scores[scores.indexOf(score) + direction];
        if (adjacentScore === undefined) return;
        const page = direction === 1 ? 1 : adjacentScore.pageCount;
        showSession({ ...session, score: adjacentScore, position: getEntryPosition(page, direction, scene.layout) });
      },
      showPage(page) {
        const { session } = get();
        if (session !== null) showSession({ ...session, position: getClampedPosition(page, session.score) });
      },
      showScore(score) {
        const { session } = get();
        if (session !== null) showSession({ ...session, score, position: getPageStart(1) });
      },
      applyZoom(zoom, viewport) {
        const { session, saveZoom } = get();
        if (session === null) return;
        const scoreId = session.score.id;
        if (selectScene(get(), session, viewport).layout !== "fit-width") return saveZoom(scoreId, zoom);
        // Here the vertical offset is the reading position, which the other layouts must not inherit.
        set({ session: { ...session, position: { ...session.position, scrollFraction: zoom.y } } });
        saveZoom(scoreId, { ...zoom, y: selectReaderData(get(), scoreId).zoom.y });
      },
      setMode: (mode) => set({ mode }),
      reportOutline(scoreId, outline) {
        set({ outlinesByScoreId: new Map(get().outlinesByScoreId).set(scoreId, outline) });
      },
      reportUnreadableFile(scoreId) {
        set({ fileErrorsByScoreId: new Map(get().fileErrorsByScoreId).set(scoreId, "unreadable") });
      },
      reloadScore() {
        const { session } = get();
        const score = session && library.getState().scores.get(session.score.id);
        if (!session || !score) return;
        const scores = session.scores.map((member) => (member === session.score ? score : member));
        set({ fileErrorsByScoreId: getMissingFileErrors() });
        showSession({ ...session, scores, score, position: getClampedPosition(session.position.page, score) });
      },
    };
  });
}
