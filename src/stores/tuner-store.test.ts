import { createTone } from "@dev/tone-signal";
import { createTunerHarness } from "@test/support/tuner-harness";
import { analyzeSignal, createSawtooth } from "@test/support/tuner-signals";

const OPEN_D = {
  id: "open-d",
  name: "Open D",
  strings: [
    { note: "D", octave: 2 },
    { note: "A", octave: 4 },
  ],
};
let tuner;
let closeTuner;

beforeEach(async () => {
  tuner = await createTunerHarness();
  closeTuner = await tuner.openTuner();
});

const getTunedIndexes = () => tuner.getState().stringProgress.tunedIndexes;

async function restartApp() {
  await tuner.advanceTime(500);
  tuner = await createTunerHarness(tuner.services);
  await tuner.openTuner();
}

describe("string progress", () => {
  beforeEach(async () => {
    tuner.getState().updatePreferences({ instrumentId: "violin" });
    await tuner.advanceTime(1000);
  });

  test("is kept when the note names or an unrelated setting change", () => {
    tuner.getState().updatePreferences({ noteNaming: "german" });
    tuner.stores.settings.getState().updateSettings({ volume: 0.1 });
    expect(getTunedIndexes()).toEqual([2]);
  });

  test.each([
    ["another instrument", () => tuner.getState().updatePreferences({ instrumentId: "viola" })],
    ["pure fifths", () => tuner.getState().updatePreferences({ pureFifths: true })],
    ["another A4", () => tuner.stores.settings.getState().updateSettings({ referenceA4: 442 })],
    ["closing the tuner", () => closeTuner()],
  ])("is cleared by %s", (_description, applyChange) => {
    applyChange();
    expect(getTunedIndexes()).toEqual([]);
  });
});

describe("drone", () => {
  async function getOutputHz() {
    await tuner.advanceTime(700);
    const output = tuner.services.audioDevice.renderOutput().slice(-24_000);
    const frames = analyzeSignal((timeS) => output[Math.round(timeS * 48_000)], { durationS: 0.5 });
    return frames.at(-1).reading?.frequencyHz ?? null;
  }

  beforeEach(() => {
    tuner.getState().updatePreferences({ instrumentId: "violin" });
    tuner.getState().setReferenceToneOn(true);
  });

  test("follows the reference A4", async () => {
    expect(await getOutputHz()).toBeCloseTo(440, 1);
    tuner.stores.settings.getState().updateSettings({ referenceA4: 415 });
    expect(await getOutputHz()).toBeCloseTo(415, 1);
  });

  test("moves to a tapped string, in pure fifths", async () => {
    tuner.getState().updatePreferences({ pureFifths: true });
    tuner.getState().toggleStringLock(3);
    expect(await getOutputHz()).toBeCloseTo(660, 1);
  });

  test("starts and ends without a click", async () => {
    await tuner.advanceTime(500);
    tuner.getState().setReferenceToneOn(false);
    await tuner.advanceTime(500);
    const output = tuner.services.audioDevice.renderOutput().map(Math.abs);
    const sounding = output.slice(output.findIndex(Boolean), output.findLastIndex(Boolean));
    const edgePeak = Math.max(...sounding.slice(0, 100), ...sounding.slice(-100));
    expect(edgePeak).toBeLessThan(0.1 * Math.max(...sounding));
  });

  test.each([
    ["its own tone", createSawtooth(440)],
    ["the harmonics that a distorting speaker adds", createSawtooth(440, 20)],
  ])("earns no tick from %s", async (_description, signal) => {
    tuner.microphone.signal = signal;
    await tuner.advanceTime(2500);
    expect(getTunedIndexes()).toEqual([]);
  });

  test.each([
    ["the tuner closes", () => closeTuner()],
    ["a call begins", () => tuner.services.audioDevice.emitEvent("interruption-began")],
    ["the headphones are unplugged", () => tuner.services.audioDevice.emitEvent("output-disconnected")],
  ])("stops when %s", async (_description, interrupt) => {
    await tuner.advanceTime(200);
    interrupt();
    expect([await getOutputHz(), tuner.getState().isReferenceToneOn]).toEqual([null, false]);
  });
});

describe("click through the speaker", () => {
  /** Adds a loud 1 kHz burst to `instrument`, 40 ms after each of the metronome's clicks. */
  async function startClick(settings, instrument) {
    const metronome = tuner.stores.metronome.getState();
    metronome.updateSettings(settings);
    metronome.togglePlayback();
    await tuner.advanceTime(400);
    const [first] = tuner.services.audioDevice.getClickOnsets();
    const intervalMs = 60_000 / settings.bpm;
    const beep = createTone(1000, { amplitude: 0.5 });
    tuner.microphone.signal = (timeS) =>
      instrument(timeS) + ((1000 * timeS - first.timeMs - 40) % intervalMs < 30 ? beep(timeS) : 0);
    await tuner.advanceTime(600);
  }

  async function collectLiveMidis() {
    const midis = new Set();
    const unsubscribe = tuner.stores.tuner.subscribe(() => midis.add(tuner.getLiveMidi()));
    await tuner.advanceTime(2000);
    unsubscribe();
    return [...midis];
  }

  test("leaves a held note on screen at 120 BPM", async () => {
    await startClick({ bpm: 120 }, createTone(440, { amplitude: 0.02 }));
    expect(await collectLiveMidis()).toEqual([69]);
  });

  test("shows no note by itself", async () => {
    await startClick({ bpm: 120 }, () => 0);
    expect(await collectLiveMidis()).toEqual([undefined]);
  });

  test("is not gated once wired headphones take it", async () => {
    tuner.stores.settings.getState().updateSettings({ outputRouteOverride: "wired" });
    tuner.stores.metronome.getState().updateSettings({ bpm: 600, subdivision: "sixteenth" });
    tuner.stores.metronome.getState().togglePlayback();
    expect(await collectLiveMidis()).toEqual([69]);
  });

  test("is given as the reason when it leaves no clean window", async () => {
    await startClick({ bpm: 400 }, createTone(440, { amplitude: 0.02 }));
    await tuner.advanceTime(2000);
    expect(tuner.getState().display).toMatchObject({ measurement: null, idleReason: "click" });
  });
});

describe("storage", () => {
  beforeEach(async () => {
    await tuner.stores.tunings.getState().saveTuning(OPEN_D);
    tuner.getState().updatePreferences({ instrumentId: OPEN_D.id, noteNaming: "flats" });
  });

  test("a custom tuning and the preferences survive a restart", async () => {
    await restartApp();
    expect(tuner.getState().setup).toMatchObject({ instrument: OPEN_D, noteNaming: "flats" });
  });

  test("deleting the selected tuning returns to chromatic", async () => {
    await tuner.stores.tunings.getState().deleteTuning(OPEN_D.id);
    expect(tuner.getState().setup.instrument.name).toBe("Chromatic");
  });

  test("a failed save is shown, and changes nothing", async () => {
    tuner.services.keyValueStore.onOperation = () => {
      throw new Error("Storage is full");
    };
    expect(await tuner.stores.tunings.getState().saveTuning({ ...OPEN_D, name: "Renamed" })).toBe(false);
    expect(tuner.stores.tunings.getState().tunings).toEqual([OPEN_D]);
    expect(tuner.stores.notices.getState().notice.message).toMatch(/couldn't be saved/);
  });
});
