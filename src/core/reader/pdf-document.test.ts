import { A4_ASPECT_RATIO, estimateAspectRatio, parseOutline } from "./pdf-document";

test("an outline is flattened, with iOS's string indexes converted to pages", () => {
  const nodes = [{ title: " Allegro ", pageIdx: "0", children: [{ title: "Coda", pageIdx: 3 }] }];
  expect(parseOutline(nodes, 4)).toEqual([
    { title: "Allegro", page: 1, depth: 0 },
    { title: "Coda", page: 4, depth: 1 },
  ]);
});

test.each([-1, 4, "9223372036854775807", "none", undefined])(
  "a node with index %p is dropped and its children stay",
  (pageIdx) => {
    const nodes = [{ title: "Parts", pageIdx, children: [{ title: "Viola", pageIdx: 1 }] }];
    expect(parseOutline(nodes, 4)).toEqual([{ title: "Viola", page: 2, depth: 1 }]);
  },
);

test.each([undefined, "[{unparsed text"])("the table of contents %p is an empty outline", (nodes) => {
  expect(parseOutline(nodes, 4)).toEqual([]);
});

test.each([
  [612, 792, 612 / 792],
  [0, 0, A4_ASPECT_RATIO],
  [NaN, 792, A4_ASPECT_RATIO],
  [9000, 10, 2.5],
])("a size of %d x %d has aspect ratio %d", (width, height, expectedRatio) => {
  expect(estimateAspectRatio(width, height)).toBe(expectedRatio);
});
