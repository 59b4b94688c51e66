import { startReaderDevice } from "@test/support/reader-library";

import { selectPageStrokes } from "./annotation-state";

const ADDRESS = { scoreId: "quartet", page: 2 };
const FILE_PATH = "annotations/quartet.json";
const PAGE_RECT = { x: 0, y: 100, width: 400, height: 500 };

async function startEditing(previousServices?) {
  const device = await startReaderDevice(previousServices);
  await device.annotations.getState().startEditing(ADDRESS.scoreId);
  return device;
}

function startDrag({ annotations }, start, end) {
  annotations.getState().startStroke(ADDRESS, PAGE_RECT, start);
  annotations.getState().extendStroke(end);
}

async function drawLine(device, y) {
  startDrag(device, { x: 100, y }, { x: 300, y });
  device.annotations.getState().finishStroke();
  await device.clock.advanceTime(0);
}

function getStrokes({ annotations }) {
  return selectPageStrokes(annotations.getState(), ADDRESS);
}

async function getStoredStrokes({ services }) {
  return getStrokes(await startEditing(services));
}

function failWrites({ services }) {
  services.fileStore.onOperation = (operation) => {
    if (operation === "write") throw new Error("Storage is full");
  };
}

test("a stroke is stored relative to the page box as soon as it ends", async () => {
  const device = await startEditing();
  device.annotations.getState().selectTool("highlighter");
  await drawLine(device, 350);
  const points = [
    [0.25, 0.5],
    [0.75, 0.5],
  ];
  expect(await getStoredStrokes(device)).toMatchObject([{ tool: "highlighter", colour: "yellow", points }]);
});

test("a stroke that leaves the page stops at its edge", async () => {
  const device = await startEditing();
  startDrag(device, { x: 200, y: 350 }, { x: 900, y: 0 });
  device.annotations.getState().finishStroke();
  expect(getStrokes(device)[0].points[1]).toEqual([1, 0]);
});

test("undo is stored", async () => {
  const device = await startEditing();
  await drawLine(device, 200);
  await drawLine(device, 300);
  device.annotations.getState().undoEdit();
  expect(await getStoredStrokes(device)).toMatchObject([
    {
      points: [
        [0.25, 0.2],
        [0.75, 0.2],
      ],
    },
  ]);
});

test("redo restores an undone stroke", async () => {
  const device = await startEditing();
  await drawLine(device, 200);
  const strokes = getStrokes(device);
  device.annotations.getState().undoEdit();
  device.annotations.getState().redoEdit();
  expect(await getStoredStrokes(device)).toEqual(strokes);
});

test("a new stroke ends the chance to redo", async () => {
  const device = await startEditing();
  await drawLine(device, 200);
  device.annotations.getState().undoEdit();
  await drawLine(device, 300);
  expect(device.annotations.getState().redoEdit()).toBeUndefined();
});

describe("the eraser", () => {
  async function startErasingTwoOfThreeLines() {
    const device = await startEditing();
    for (const y of [200, 300, 500]) await drawLine(device, y);
    device.annotations.getState().selectTool("eraser");
    startDrag(device, { x: 200, y: 150 }, { x: 200, y: 350 });
    return device;
  }

  test("removes each stroke that it crosses, also between two touch samples", async () => {
    const device = await startErasingTwoOfThreeLines();
    device.annotations.getState().finishStroke();
    expect(await getStoredStrokes(device)).toMatchObject([
      {
        points: [
          [0.25, 0.8],
          [0.75, 0.8],
        ],
      },
    ]);
  });

  test("is undone in one step", async () => {
    const device = await startErasingTwoOfThreeLines();
    device.annotations.getState().finishStroke();
    device.annotations.getState().undoEdit();
    expect(getStrokes(device)).toHaveLength(3);
  });

  test("erases nothing if a second finger turns the touch into a pinch", async () => {
    const device = await startErasingTwoOfThreeLines();
    device.annotations.getState().cancelStroke();
    device.annotations.getState().finishStroke();
    expect(getStrokes(device)).toHaveLength(3);
  });
});

describe("storage failures", () => {
  test("a failed write is reported", async () => {
    const device = await startEditing();
    failWrites(device);
    await drawLine(device, 200);
    expect(device.notices.getState().notice.message).toMatch(/markings couldn't be saved/);
  });

  test("an unsaved stroke outlives the reader and is written when the score opens again", async () => {
    const device = await startEditing();
    failWrites(device);
    await drawLine(device, 200);
    device.annotations.getState().releaseAnnotations();
    await device.clock.advanceTime(0);
    device.services.fileStore.onOperation = () => {};
    await device.annotations.getState().loadAnnotations(ADDRESS.scoreId);
    expect(await getStoredStrokes(device)).toHaveLength(1);
  });

  test("an unsaved stroke does not bring back the file of a deleted score", async () => {
    const device = await startEditing();
    failWrites(device);
    await drawLine(device, 200);
    device.services.fileStore.onOperation = () => {};
    await device.library.getState().loadLibrary();
    await device.library.getState().deleteScores([ADDRESS.scoreId]);
    device.annotations.getState().releaseAnnotations();
    await device.clock.advanceTime(0);
    expect(device.services.fileStore.files.has(FILE_PATH)).toBe(false);
  });

  test.each([
    ["truncated", '{"version":1,"data":{"2":[{"id":"a",'],
    ["out-of-range", '{"version":1,"data":{"2":[{"id":"a","tool":"pen","colour":"red","points":[[2,0]]}]}}'],
    ["newer", '{"version":2,"data":{}}'],
  ])("a %s file is reported and never overwritten", async (_kind, text) => {
    const device = await startReaderDevice();
    device.services.fileStore.files.set(FILE_PATH, Buffer.from(text));
    expect(await device.annotations.getState().startEditing(ADDRESS.scoreId)).toBe(false);
    await drawLine(device, 200);
    expect(device.services.fileStore.files.get(FILE_PATH).toString()).toBe(text);
    expect(device.notices.getState().notice.message).toMatch(/couldn't be read/);
  });
});

test("the file goes with a deleted score", async () => {
  const device = await startEditing();
  await drawLine(device, 200);
  await device.library.getState().loadLibrary();
  await device.library.getState().deleteScores([ADDRESS.scoreId]);
  expect(device.services.fileStore.files.has(FILE_PATH)).toBe(false);
});
