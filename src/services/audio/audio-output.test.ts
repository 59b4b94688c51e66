import { createFakeAudioGraph } from "@test/fakes/fake-audio-graph";

import { createAudioOutput } from "./audio-output";

const SAMPLE_RATE = 48_000;

function createOutput() {
  const clock = { frame: 0 };
  const sources = [];
  const output = createAudioOutput(
    createFakeAudioGraph({
      sampleRate: SAMPLE_RATE,
      getFrame: () => clock.frame,
      setRunning() {},
      onSourceStart: (source) => sources.push(source),
    }),
  );
  const startLoop = (startFrame, offsetFrameCount = 0) =>
    output.startLoop({ buffer: output.createBuffer(1000), startFrame, offsetFrameCount });
  return { output, clock, sources, startLoop };
}

test("starts on the exact frame and offset, although the library truncates times", () => {
  const { sources, startLoop } = createOutput();
  const frames = Array.from({ length: 500 }, (_, index) => index);
  for (const frame of frames) startLoop(frame, frame);
  expect(sources.map(({ startFrame, offsetFrame }) => [startFrame, offsetFrame])).toEqual(
    frames.map((frame) => [frame, frame]),
  );
});

test("loops the whole buffer", () => {
  const { sources, startLoop } = createOutput();
  startLoop(0);
  expect(sources[0].loopFrameCount).toBe(1000);
});

test("never postpones a stop", () => {
  const { sources, startLoop } = createOutput();
  const source = startLoop(0);
  source.stopAtFrame(5000);
  source.stopAtFrame(9000);
  expect(sources[0].stopFrame).toBe(5000);
});

test("releases a cancelled source only after its start time, since the library leaks it before", () => {
  const { output, clock, sources, startLoop } = createOutput();
  startLoop(5 * SAMPLE_RATE).stopAtFrame(0);

  for (; clock.frame < 6 * SAMPLE_RATE; clock.frame += 4800) output.releaseFinishedSources();

  expect(sources[0]).toMatchObject({ isReleased: true, isLeaked: false });
});
