import type { Score } from "@/core/library/score";
import type { Size } from "@/core/reader/geometry";
import type { Position } from "@/core/reader/layout";
import type { Direction } from "@/core/reader/page-turns";
import type { OutlineEntry } from "@/core/reader/pdf-document";
import { createScene, type Scene } from "@/core/reader/scene";
import type { Zoom } from "@/core/reader/zoom";

import { type ReaderDataSlice, selectReaderData } from "./reader-data-slice";

export interface ReaderSession {
  /** The set's scores in playing order, or the one open score. */
  scores: Score[];
  /** The member of `scores` that is shown. */
  score: Score;
  /** `null` unless a set is being played. */
  setName: string | null;
  position: Position;
}

export type FileError = "missing" | "unreadable";

export interface ReaderValues {
  status: "closed" | "loading" | "open" | "score-not-found" | "library-failed";
  /** Not `null` exactly while `status` is "open". */
  session: ReaderSession | null;
  /** `fullscreen` hides the toolbars and system bars. In `annotating`, one finger draws and no page turns. */
  mode: "toolbars" | "fullscreen" | "annotating";
  fileErrorsByScoreId: ReadonlyMap<string, FileError>;
  outlinesByScoreId: ReadonlyMap<string, OutlineEntry[]>;
}

interface ReaderActions {
  /** With a `setId`, plays that set from page 1 of `scoreId`. Otherwise opens the score on its `lastPage`. */
  openReader(scoreId: string, setId?: string): Promise<void>;
  /** Shows a session that was closed, without loading its preset again. */
  resumeSession(session: ReaderSession): void;
  closeReader(): void;
  turnPage(direction: Direction, viewport: Size): void;
  showPage(page: number): void;
  /** Jumps to page 1 of a member of the session's `scores`. */
  showScore(score: Score): void;
  /** Applies the zoom at which a gesture ended. */
  applyZoom(zoom: Zoom, viewport: Size): void;
  setMode(mode: ReaderValues["mode"]): void;
  reportOutline(scoreId: string, outline: OutlineEntry[]): void;
  reportUnreadableFile(scoreId: string): void;
  /** Tries the shown score's file again, which may have been replaced. */
  reloadScore(): void;
}

export type ReaderState = ReaderValues & ReaderActions & ReaderDataSlice;

export function selectScene(state: ReaderState, { score, position }: ReaderSession, viewport: Size): Scene {
  const scoreZoom = selectReaderData(state, score.id).zoom;
  return createScene({ score, position, layoutPreference: state.preferences.layout, viewport, scoreZoom });
}
