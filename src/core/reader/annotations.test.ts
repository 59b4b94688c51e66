import { encodeRecord } from "@/core/storage/record-format";

import { ANNOTATION_FILE_FORMAT, createAnnotationEncoder, formatStrokePath } from "./annotations";

const PEN_STROKE = { id: 'a"1', tool: "pen", colour: "red", points: [[0.25, 0.5]] };
const HIGHLIGHTER_STROKE = {
  id: "b",
  tool: "highlighter",
  colour: "yellow",
  points: [
    [0, 0],
    [1, 0.5],
  ],
};

test("the encoder writes the same text as encodeRecord, also for strokes it has seen", () => {
  const encodeAnnotations = createAnnotationEncoder();
  for (const annotations of [{}, { 2: [PEN_STROKE] }, { 1: [], 2: [PEN_STROKE, HIGHLIGHTER_STROKE] }]) {
    expect(encodeAnnotations(annotations)).toBe(encodeRecord(ANNOTATION_FILE_FORMAT, annotations));
  }
});

test("the encoder refuses a stroke that could not be read back", () => {
  expect(() => createAnnotationEncoder()({ 1: [{ ...PEN_STROKE, points: [[NaN, 0]] }] })).toThrow();
});

test("a path runs from the first point to the last, scaled to the box", () => {
  expect(formatStrokePath(HIGHLIGHTER_STROKE.points, { width: 400, height: 600 })).toBe(
    "M0.0 0.0Q0.0 0.0 200.0 150.0Q400.0 300.0 400.0 300.0h0.1",
  );
});
