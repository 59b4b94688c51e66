import type { AudioGraph, GainGraphNode, GraphNode, SampleBuffer, SourceGraphNode } from "@/services/audio/audio-graph";

import { findSoundRuns, type SoundRun } from "./sound-runs";

interface GainEvent {
  frame: number;
  value: number;
  isRamp: boolean;
}

/** Everything that decides what one source has played. */
export interface PlayedSource {
  runs: SoundRun[];
  frameCount: number;
  /** `null` for a source that plays once. */
  loopFrameCount: number | null;
  startFrame: number;
  offsetFrame: number;
  stopFrame: number;
  isReleased: boolean;
  /** Released before the audio thread finished it, which the native library never frees. */
  isLeaked: boolean;
  getGain(frame: number): number;
}

interface FakeNode extends GraphNode {
  getGain(frame: number): number;
}

export interface FakeGraphOptions {
  sampleRate: number;
  getFrame(): number;
  setRunning(isRunning: boolean): void;
  onSourceStart(source: PlayedSource): void;
}

function interpolateGain(events: GainEvent[], frame: number): number {
  const index = events.findLastIndex((event) => event.frame <= frame);
  const previous = events[index] ?? { frame: 0, value: 1 };
  const next = events[index + 1];
  if (!next?.isRamp) return previous.value;
  return previous.value + ((next.value - previous.value) * (frame - previous.frame)) / (next.frame - previous.frame);
}

function createGainNode({ sampleRate, getFrame }: FakeGraphOptions): GainGraphNode & FakeNode {
  const events: GainEvent[] = [];
  let destination: FakeNode | undefined;
  return {
    gain: {
      get value() {
        return interpolateGain(events, getFrame());
      },
      set value(value) {
        events.push({ frame: getFrame(), value, isRamp: false });
      },
      setValueAtTime: (value, time) => events.push({ frame: time * sampleRate, value, isRamp: false }),
      linearRampToValueAtTime: (value, time) => events.push({ frame: time * sampleRate, value, isRamp: true }),
    },
    connect: (node: FakeNode) => (destination = node),
    disconnect() {},
    getGain: (frame) => interpolateGain(events, frame) * (destination?.getGain(frame) ?? 0),
  };
}

function createSourceNode({ sampleRate, getFrame, onSourceStart }: FakeGraphOptions): SourceGraphNode {
  /** Times are truncated, and a time in the past means now. */
  const getDueFrame = (time: number): number => Math.max(getFrame(), Math.floor(time * sampleRate));
  let destination: FakeNode | undefined;
  let played: PlayedSource | undefined;

  const node: SourceGraphNode = {
    buffer: null,
    loop: false,
    loopEnd: 0,
    connect: (target: FakeNode) => (destination = target),
    start(when, offset) {
      if (played || !node.buffer) throw new Error("start needs a buffer and can be called only once");
      if (when < 0 || offset < 0) throw new RangeError(`when ${when} and offset ${offset} must not be negative`);
      const frameCount = node.buffer.length;
      // The default loop end can be one frame short.
      const loopFrameCount = node.loopEnd > 0 ? Math.min(frameCount, node.loopEnd * sampleRate) : frameCount - 1;
      const startFrame = getDueFrame(when);
      played = {
        runs: findSoundRuns(node.buffer.getChannelData(0), sampleRate),
        frameCount,
        loopFrameCount: node.loop ? loopFrameCount : null,
        startFrame,
        offsetFrame: Math.floor(offset * sampleRate),
        stopFrame: node.loop ? Infinity : startFrame + frameCount,
        isReleased: false,
        isLeaked: false,
        getGain: (frame) => destination?.getGain(frame) ?? 0,
      };
      onSourceStart(played);
    },
    stop(when) {
      if (!played) throw new Error("stop needs an earlier start");
      if (played.stopFrame <= getFrame()) return;
      // The last call wins, and a stop at the start time still plays one frame.
      const isAtStart = Math.floor(when * sampleRate) === played.startFrame;
      played.stopFrame = getDueFrame(when) + (isAtStart ? 1 : 0);
    },
    disconnect() {
      if (!played) return;
      played.isReleased = true;
      played.isLeaked = getFrame() <= Math.max(played.startFrame, played.stopFrame);
      played.stopFrame = Math.min(played.stopFrame, getFrame());
    },
  };
  return node;
}

/** Records what is played, with the timing rules of react-native-audio-api. */
export function createFakeAudioGraph(options: FakeGraphOptions): AudioGraph {
  const destination: FakeNode = { connect() {}, disconnect() {}, getGain: () => 1 };
  return {
    get currentTime() {
      return options.getFrame() / options.sampleRate;
    },
    sampleRate: options.sampleRate,
    destination,
    resume: async () => options.setRunning(true),
    suspend: async () => options.setRunning(false),
    createBuffer(_channelCount, frameCount): SampleBuffer {
      const samples = new Float32Array(frameCount);
      return { length: frameCount, getChannelData: () => samples };
    },
    createBufferSource: () => createSourceNode(options),
    createGain: () => createGainNode(options),
  };
}
