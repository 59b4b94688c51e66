import { analyzeSignal, getMaxCentsError } from "@test/support/tuner-signals";

import { getFrequencyHz, MAX_MIDI, MIN_MIDI } from "./pitch";
import { renderReferenceTone } from "./reference-tone";

describe.each([MIN_MIDI, 69, MAX_MIDI])("the loop of MIDI note %d", (midi) => {
  const samples = renderReferenceTone(getFrequencyHz(midi, 440), 48_000);

  test("is in tune", () => {
    const frames = analyzeSignal((timeS) => samples[Math.round(timeS * 48_000) % samples.length]);
    expect(getMaxCentsError(frames, 500)).toBeLessThan(0.3);
  });

  test("crosses its seam with the slope that it starts with", () => {
    expect(samples[0] - samples.at(-1)).toBeCloseTo(samples[1] - samples[0], 5);
  });

  test("peaks at a quarter of full scale", () => {
    expect(Math.max(...samples)).toBeCloseTo(0.25);
  });
});
