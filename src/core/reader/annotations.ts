import { z } from "zod";

import { clamp } from "@/core/shared/clamp";
import type { RecordFormat } from "@/core/storage/record-format";

import type { Point, Size } from "./geometry";

const STROKE_TOOLS = ["pen", "highlighter"] as const;
const STROKE_COLOURS = ["red", "blue", "green", "black", "yellow"] as const;
/** A ten-thousandth of an A4 page is 0.03 mm. */
const COORDINATE_STEP_COUNT = 10_000;

export type StrokeTool = (typeof STROKE_TOOLS)[number];
export type StrokeColour = (typeof STROKE_COLOURS)[number];
export type AnnotationTool = StrokeTool | "eraser";
/** In the 0-1 coordinates of the page box, from its top-left corner. */
export type StrokePoint = readonly [x: number, y: number];

export const TOOL_COLOURS: Record<StrokeTool, StrokeColour[]> = {
  pen: ["red", "blue", "green", "black"],
  highlighter: ["yellow", "green", "blue", "red"],
};

/** As fractions of the page width. */
export const STROKE_WIDTHS: Record<StrokeTool, number> = { pen: 0.0035, highlighter: 0.024 };

function isCoordinate(value: unknown): boolean {
  return typeof value === "number" && value >= 0 && value <= 1;
}

function isStrokePoint(value: unknown): boolean {
  return Array.isArray(value) && value.length === 2 && isCoordinate(value[0]) && isCoordinate(value[1]);
}

const annotationStrokeSchema = z.object({
  id: z.string(),
  tool: z.enum(STROKE_TOOLS),
  colour: z.enum(STROKE_COLOURS),
  // A file holds tens of thousands of points, and a schema for each would be slow on a phone.
  points: z.custom<StrokePoint[]>((value) => Array.isArray(value) && value.length > 0 && value.every(isStrokePoint)),
});

/** The strokes of one score by 1-based page, each list in drawing order. */
const annotationsSchema = z.record(z.string().regex(/^[1-9]\d*$/), z.array(annotationStrokeSchema));

export type AnnotationStroke = z.infer<typeof annotationStrokeSchema>;
export type Annotations = z.infer<typeof annotationsSchema>;

export const ANNOTATION_FILE_FORMAT: RecordFormat<Annotations> = { schema: annotationsSchema, migrations: [] };

/**
 * Returns a function with the result of `encodeRecord` that serialises each stroke only once. Every stroke rewrites
 * the score's file, and serialising thousands again would delay the next stroke.
 */
export function createAnnotationEncoder(): (annotations: Annotations) => string {
  const version = ANNOTATION_FILE_FORMAT.migrations.length + 1;
  const strokeTexts = new WeakMap<AnnotationStroke, string>();

  function encodeStroke(stroke: AnnotationStroke): string {
    const text = strokeTexts.get(stroke) ?? JSON.stringify(annotationStrokeSchema.parse(stroke));
    strokeTexts.set(stroke, text);
    return text;
  }

  return (annotations) => {
    const pages = Object.entries(annotations).map(
      ([page, strokes]) => `"${page}":[${strokes.map(encodeStroke).join()}]`,
    );
    return `{"version":${version},"data":{${pages.join()}}}`;
  };
}

function roundCoordinate(value: number): number {
  return Math.round(clamp(value, 0, 1) * COORDINATE_STEP_COUNT) / COORDINATE_STEP_COUNT;
}

export function createStrokePoint({ x, y }: Point): StrokePoint {
  return [roundCoordinate(x), roundCoordinate(y)];
}

/** SVG path data for a box of `size`, with curves through the midpoints between touch samples. */
export function formatStrokePath(points: readonly StrokePoint[], size: Size): string {
  const formatPoint = (x: number, y: number): string =>
    `${(x * size.width).toFixed(1)} ${(y * size.height).toFixed(1)}`;
  const commands = points.map(([x, y], index) => {
    const [nextX, nextY] = points[index + 1] ?? [x, y];
    const start = index === 0 ? `M${formatPoint(x, y)}` : "";
    return `${start}Q${formatPoint(x, y)} ${formatPoint((x + nextX) / 2, (y + nextY) / 2)}`;
  });
  // Not every renderer draws the cap of a path without length, which is what a dot would be.
  return `${commands.join("")}h0.1`;
}
