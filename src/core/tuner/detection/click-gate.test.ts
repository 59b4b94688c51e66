import { readFileSync } from "node:fs";

import { SAMPLE_IDS } from "@/core/metronome/click-sounds";
import { createTone } from "@dev/tone-signal";
import {
  analyzeSignal,
  createNoise,
  createSawtooth,
  listNotes,
  mixSignals,
  switchSignal,
} from "@test/support/tuner-signals";

import { decodeWav } from "../../../../scripts/wav-file";

/** A small room: reflections from 20 dB down, with a reverberation time of half a second. */
const ECHOES = [0, 0.013, 0.029, 0.047, 0.071, 0.097, 0.127, 0.163, 0.199].map((delayS) => ({
  delayS,
  gain: delayS === 0 ? 1 : 0.1 * 1000 ** (-delayS / 0.5),
}));

/** Analyses `instrument` together with the bundled click, as the microphone hears it after `latencyMs`. */
function analyzeWithClick({
  instrument = () => 0,
  soundId = "beep",
  intervalMs = 500,
  latencyMs = 60,
  gain = 0.5,
  isGated = true,
}) {
  const { samples, sampleRate } = decodeWav(readFileSync(`assets/sounds/${soundId}.wav`));
  const clickTimesMs = Array.from({ length: 1500 / intervalMs }, (_, index) => 200 + index * intervalMs);
  function addClicks(recording) {
    for (const clickTimeMs of clickTimesMs) {
      for (const echo of ECHOES) {
        const startIndex = Math.round(((clickTimeMs + latencyMs) / 1000 + echo.delayS) * sampleRate);
        samples.forEach((sample, index) => (recording[startIndex + index] += gain * echo.gain * sample));
      }
    }
  }
  return analyzeSignal(mixSignals(instrument, createNoise(0.001)), {
    durationS: 1.7,
    alterSamples: addClicks,
    getClickTimesMs: (startMs, endMs) =>
      clickTimesMs.filter((timeMs) => isGated && timeMs >= startMs && timeMs < endMs),
  });
}

test("without the gate, a pitched click shows a note", () => {
  expect(listNotes(analyzeWithClick({ isGated: false }))).toContain("B5");
});

test.each(SAMPLE_IDS)("the %s sound alone shows no note at any rate", (soundId) => {
  for (const intervalMs of [500, 125, 83, 25]) {
    expect(listNotes(analyzeWithClick({ soundId, intervalMs }))).toEqual([null]);
  }
});

test.each([0, 120, 190])("a click alone shows no note when it arrives %d ms late", (latencyMs) => {
  expect(listNotes(analyzeWithClick({ latencyMs }))).toEqual([null]);
});

test.each([0.02, 0.15, 0.9])("a held note stays through a click of gain %d at 120 BPM", (gain) => {
  const instrument = createTone(440, { amplitude: 0.02 });
  expect(listNotes(analyzeWithClick({ instrument, gain }))).toEqual([null, "A4"]);
});

test("a loud pitched click does not replace the held note as a newer one", () => {
  const instrument = createTone(440, { amplitude: 0.02 });
  expect(listNotes(analyzeWithClick({ instrument, intervalMs: 250 }), 200)).toEqual(["A4"]);
});

test("a note that ends is not carried beyond one click", () => {
  const instrument = switchSignal(createTone(440), 0.6, () => 0);
  expect(listNotes(analyzeWithClick({ instrument, intervalMs: 250 }), 1200)).toEqual([null]);
});

test("sixteenths in headphones do not stop a new note", () => {
  const instrument = switchSignal(() => 0, 0.6, createSawtooth(196));
  expect(listNotes(analyzeWithClick({ instrument, intervalMs: 125, gain: 0 }), 800)).toEqual(["G3"]);
});

test("a note that is as loud as the click is read through sixteenths", () => {
  const instrument = switchSignal(() => 0, 0.6, createSawtooth(196));
  expect(listNotes(analyzeWithClick({ instrument, soundId: "click", intervalMs: 125, gain: 0.15 }), 900)).toEqual([
    "G3",
  ]);
});
