import type {
  Annotations,
  AnnotationStroke,
  AnnotationTool,
  StrokeColour,
  StrokePoint,
  StrokeTool,
} from "@/core/reader/annotations";
import type { Point, Rect } from "@/core/reader/geometry";

const NO_STROKES: AnnotationStroke[] = [];

export interface PageAddress {
  scoreId: string;
  page: number;
}

/** One undoable change to the strokes of a page. */
export interface PageEdit extends PageAddress {
  strokesBefore: AnnotationStroke[];
  strokesAfter: AnnotationStroke[];
}

/** The movement of a finger that has not lifted yet. */
interface StrokeDraft extends PageAddress {
  /** The page box, relative to the viewport. */
  pageRect: Rect;
  points: StrokePoint[];
  strokesBefore: AnnotationStroke[];
}

export interface AnnotationState {
  /** A score is absent until its file has been read, and cannot be drawn on meanwhile. */
  annotationsByScoreId: ReadonlyMap<string, Annotations>;
  tool: AnnotationTool;
  colours: Record<StrokeTool, StrokeColour>;
  draft: StrokeDraft | null;
  undoStack: PageEdit[];
  redoStack: PageEdit[];
  /** An unreadable file is reported and left as it is. */
  loadAnnotations(scoreId: string): Promise<void>;
  /** Resolves to whether the score can be drawn on, and drops the history of any other score. */
  startEditing(scoreId: string): Promise<boolean>;
  /** Frees what is saved, so that the next load sees a restored file, and retries the writes that failed. */
  releaseAnnotations(): void;
  selectTool(tool: AnnotationTool): void;
  selectColour(tool: StrokeTool, colour: StrokeColour): void;
  startStroke(address: PageAddress, pageRect: Rect, viewportPoint: Point): void;
  extendStroke(viewportPoint: Point): void;
  /** Applies the draft and writes the score's file. */
  finishStroke(): void;
  cancelStroke(): void;
  /** Returns the edit that was reverted, if there was one. */
  undoEdit(): PageEdit | undefined;
  redoEdit(): PageEdit | undefined;
}

export function selectPageStrokes(state: AnnotationState, { scoreId, page }: PageAddress): AnnotationStroke[] {
  return state.annotationsByScoreId.get(scoreId)?.[page] ?? NO_STROKES;
}
