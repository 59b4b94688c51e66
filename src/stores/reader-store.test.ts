import {
  createTestScore,
  PHONE_LANDSCAPE,
  PHONE_PORTRAIT,
  startReaderDevice,
  storeScore,
} from "@test/support/reader-library";

import { selectReaderData } from "./reader-data-slice";
import { selectScene } from "./reader-state";

const TRIMMED_ZOOM = { scale: 1.8, x: 0.4, y: 0.3 };
const CODA = { id: "coda", name: "Coda", page: 26 };

async function openReader(scoreId, setId?, device?) {
  device ??= await startReaderDevice();
  await device.reader.getState().openReader(scoreId, setId);
  return device;
}

function turnPages({ reader }, direction, count = 1) {
  for (let index = 0; index < count; index++) reader.getState().turnPage(direction, PHONE_PORTRAIT);
}

function getLocation({ reader }) {
  const { score, position } = reader.getState().session;
  return [score.id, position.page];
}

function getZoom({ reader }, viewport = PHONE_PORTRAIT) {
  return selectScene(reader.getState(), reader.getState().session, viewport).zoom;
}

async function restartDevice({ reader, clock, services }) {
  reader.getState().closeReader();
  await clock.advanceTime(1000);
  return startReaderDevice(services);
}

describe("one score", () => {
  test("reopens on the last page read", async () => {
    const device = await openReader("quartet");
    turnPages(device, 1, 4);
    expect(getLocation(await openReader("quartet", undefined, await restartDevice(device)))).toEqual(["quartet", 5]);
  });

  test("a lastPage beyond the page count opens the last page", async () => {
    const device = await startReaderDevice();
    await storeScore(device.services, createTestScore("shortened", 3, { lastPage: 9 }));
    expect(getLocation(await openReader("shortened", undefined, device))).toEqual(["shortened", 3]);
  });

  test.each([1, -1])("a 1-page score does not turn in direction %d", async (direction) => {
    const device = await openReader("prelude");
    turnPages(device, direction);
    expect(getLocation(device)).toEqual(["prelude", 1]);
  });

  test("no page turns while annotating", async () => {
    const device = await openReader("quartet");
    device.reader.getState().setMode("annotating");
    turnPages(device, 1);
    expect(getLocation(device)).toEqual(["quartet", 1]);
  });

  test("a turn does not load the linked preset over a changed tempo", async () => {
    const device = await openReader("gigue");
    device.metronome.getState().updateSettings({ bpm: 80 });
    turnPages(device, 1);
    expect(device.metronome.getState().settings.bpm).toBe(80);
  });

  test("closing during the load leaves the reader closed", async () => {
    const { reader } = await startReaderDevice();
    const opening = reader.getState().openReader("quartet");
    reader.getState().closeReader();
    await opening;
    expect(reader.getState().status).toBe("closed");
  });
});

describe("a set", () => {
  test("forward on the last page of piece 2 opens piece 3 on page 1, with its preset loaded and stopped", async () => {
    const device = await openReader("minuet", "recital");
    turnPages(device, 1, 2);
    expect(getLocation(device)).toEqual(["gigue", 1]);
    expect(device.metronome.getState()).toMatchObject({ presetId: "presto", settings: { bpm: 152 }, running: false });
  });

  test("back on page 1 opens the last page of the previous piece", async () => {
    const device = await openReader("gigue", "recital");
    turnPages(device, -1);
    expect(getLocation(device)).toEqual(["minuet", 2]);
  });

  test("forward stops on the last page of the last piece", async () => {
    const device = await openReader("gigue", "recital");
    turnPages(device, 1, 10);
    expect(getLocation(device)).toEqual(["gigue", 4]);
  });

  test("leaves each lastPage alone", async () => {
    const device = await openReader("gigue", "recital");
    turnPages(device, 1);
    expect(getLocation(await openReader("gigue", undefined, await restartDevice(device)))).toEqual(["gigue", 3]);
  });

  test("a playing leader sends the next preset for a bar line", async () => {
    const device = await openReader("minuet", "recital");
    const sentStates = [];
    const { enterSync, startPlayback } = device.metronome.getState();
    enterSync({ role: "leader", getClockOffsetMs: () => 0, sendState: (state) => sentStates.push(state) });
    startPlayback();
    await device.clock.advanceTime(3300);
    turnPages(device, 1, 2);
    await device.clock.advanceTime(500);

    const [start, change] = sentStates.slice(-2);
    const barDurationMs = (start.beatsPerBar * 60_000) / start.bpm;
    expect(change).toMatchObject({ bpm: 152, running: true });
    expect((change.startAt - start.startAt) / barDurationMs).toBeCloseTo(2);
  });

  test("a member keeps the leader's settings", async () => {
    const device = await startReaderDevice();
    device.metronome.getState().enterSync({ role: "member", getClockOffsetMs: () => 0, sendState() {} });
    await openReader("gigue", "recital", device);
    expect(device.metronome.getState().settings.bpm).toBe(120);
  });
});

describe("stored data", () => {
  test("zoom is kept across turns and restarts", async () => {
    const device = await openReader("quartet");
    device.reader.getState().applyZoom(TRIMMED_ZOOM, PHONE_PORTRAIT);
    turnPages(device, 1);
    expect(getZoom(await openReader("quartet", undefined, await restartDevice(device)))).toEqual(TRIMMED_ZOOM);
  });

  test("zoom belongs to one score", async () => {
    const device = await openReader("prelude", "recital");
    device.reader.getState().applyZoom(TRIMMED_ZOOM, PHONE_PORTRAIT);
    turnPages(device, 1);
    expect(getZoom(device).scale).toBe(1);
  });

  test("scrolling in the fit-width layout does not move the whole-page layout", async () => {
    const device = await openReader("quartet");
    device.reader.getState().applyZoom(TRIMMED_ZOOM, PHONE_PORTRAIT);
    device.reader.getState().applyZoom({ ...TRIMMED_ZOOM, y: 0.9 }, PHONE_LANDSCAPE);
    expect([getZoom(device, PHONE_LANDSCAPE).y, getZoom(device).y]).toEqual([0.9, 0.3]);
  });

  test("a renamed bookmark survives a restart", async () => {
    const device = await openReader("quartet");
    await device.reader.getState().saveBookmark("quartet", CODA);
    await device.reader.getState().saveBookmark("quartet", { ...CODA, name: "Finale" });
    const { reader } = await openReader("quartet", undefined, await restartDevice(device));
    expect(selectReaderData(reader.getState(), "quartet").bookmarks).toEqual([{ ...CODA, name: "Finale" }]);
  });

  test("a failed deletion is reported and keeps the bookmark", async () => {
    const { reader, services, notices } = await openReader("quartet");
    await reader.getState().saveBookmark("quartet", CODA);
    services.keyValueStore.onOperation = () => {
      throw new Error("Storage is full");
    };
    await reader.getState().deleteBookmark("quartet", CODA.id);
    expect(selectReaderData(reader.getState(), "quartet").bookmarks).toEqual([CODA]);
    expect(notices.getState().notice.message).toMatch(/bookmarks couldn't be saved/);
  });

  test("an unreadable record is reported for its own score only", async () => {
    const device = await startReaderDevice();
    device.services.keyValueStore.entries.set("reader-data/quartet", "{");
    await openReader("minuet", undefined, device);
    expect(device.notices.getState().notice).toBeNull();
    await openReader("quartet", undefined, device);
    expect(device.notices.getState().notice.message).toMatch(/bookmarks couldn't be read/);
  });

  test("the record goes with a deleted score, also if the reader was not opened since the launch", async () => {
    const device = await openReader("quartet");
    await device.reader.getState().saveBookmark("quartet", CODA);
    const { library, services, clock } = await restartDevice(device);
    await library.getState().loadLibrary();
    await library.getState().deleteScores(["quartet"]);
    await clock.advanceTime(0);
    expect(services.keyValueStore.entries.has("reader-data/quartet")).toBe(false);
  });

  test("deleting several scores lists the storage's keys once", async () => {
    const { library, services, clock } = await startReaderDevice();
    await library.getState().loadLibrary();
    const getKeys = jest.spyOn(services.keyValueStore, "getKeys");
    await library.getState().deleteScores(["quartet", "prelude", "minuet"]);
    await clock.advanceTime(0);
    expect(getKeys).toHaveBeenCalledTimes(1);
  });
});
