import type { AudioGraph, GraphNode, SampleBuffer, SourceGraphNode } from "./audio-graph";

/** A source that is disconnected before the audio thread has finished it is never freed. */
const RELEASE_DELAY_SECONDS = 0.1;
/** Ahead of the largest hardware buffer, so that no part of a sound or a fade is skipped. */
const START_DELAY_SECONDS = 0.1;
const FADE_SECONDS = 0.04;

export interface LoopOptions {
  buffer: SampleBuffer;
  startFrame: number;
  /** The frame of `buffer` that plays at `startFrame`. */
  offsetFrameCount: number;
}

export interface ScheduledSource {
  /** Has no effect if the source already stops earlier. A frame before its start cancels it. */
  stopAtFrame(frame: number): void;
}

/** The sources and the volume. All frames are on the audio clock. */
export interface AudioOutput {
  readonly sampleRate: number;
  /** The node that every source feeds. */
  readonly volumeNode: GraphNode;
  /** The time up to which audio has been rendered. */
  getTimeMs(): number;
  createBuffer(frameCount: number): SampleBuffer;
  startLoop(options: LoopOptions): ScheduledSource;
  playOnce(samples: Float32Array): void;
  /** Loops `samples` with a fade at each end, until the returned function is called. */
  playFadedLoop(samples: Float32Array): () => void;
  /** Call only while the clock runs: a parameter drops writes that it cannot render. */
  setVolume(volume: number): void;
  releaseFinishedSources(): void;
}

interface SourceRecord {
  node: SourceGraphNode;
  destination: GraphNode;
  startFrame: number;
  endFrame: number;
}

export function createAudioOutput(graph: AudioGraph): AudioOutput {
  const { sampleRate } = graph;
  const records = new Set<SourceRecord>();
  const volumeNode = graph.createGain();
  volumeNode.connect(graph.destination);
  let appliedVolume = 1;

  /** The native library truncates a time to its frame, so the middle of the frame survives rounding errors. */
  const getFrameTime = (frame: number): number => (frame + 0.5) / sampleRate;
  const getFrame = (time: number): number => Math.round(time * sampleRate);
  const createBuffer = (frameCount: number): SampleBuffer => graph.createBuffer(1, frameCount, sampleRate);

  function copyToBuffer(samples: Float32Array): SampleBuffer {
    const buffer = createBuffer(samples.length);
    buffer.getChannelData(0).set(samples);
    return buffer;
  }

  function startSource(options: LoopOptions, loop: boolean, destination: GraphNode): ScheduledSource {
    const { buffer, startFrame, offsetFrameCount } = options;
    const node = graph.createBufferSource();
    node.buffer = buffer;
    node.loop = loop;
    // The default can be one frame short; a value beyond the end is clamped to the exact length.
    node.loopEnd = buffer.length / sampleRate + 1;
    node.connect(destination);
    node.start(getFrameTime(startFrame), offsetFrameCount === 0 ? 0 : getFrameTime(offsetFrameCount));

    const record = { node, destination, startFrame, endFrame: loop ? Infinity : startFrame + buffer.length };
    records.add(record);
    return {
      stopAtFrame(frame) {
        if (frame >= record.endFrame) return;
        record.endFrame = frame;
        // A stop at the start time still plays one frame; only a stop at 0 cancels.
        node.stop(frame <= startFrame ? 0 : getFrameTime(frame));
      },
    };
  }

  function playFadedLoop(samples: Float32Array): () => void {
    const fadeNode = graph.createGain();
    const startTime = graph.currentTime + START_DELAY_SECONDS;
    fadeNode.gain.value = 0;
    fadeNode.gain.setValueAtTime(0, startTime);
    fadeNode.gain.linearRampToValueAtTime(1, startTime + FADE_SECONDS);
    fadeNode.connect(volumeNode);
    const options = { buffer: copyToBuffer(samples), startFrame: getFrame(startTime), offsetFrameCount: 0 };
    const source = startSource(options, true, fadeNode);

    return () => {
      const fadeOutTime = Math.max(graph.currentTime + START_DELAY_SECONDS, startTime + FADE_SECONDS);
      fadeNode.gain.setValueAtTime(1, fadeOutTime);
      fadeNode.gain.linearRampToValueAtTime(0, fadeOutTime + FADE_SECONDS);
      source.stopAtFrame(getFrame(fadeOutTime + FADE_SECONDS));
    };
  }

  return {
    sampleRate,
    volumeNode,
    getTimeMs: () => graph.currentTime * 1000,
    createBuffer,
    startLoop: (options) => startSource(options, true, volumeNode),
    playOnce(samples) {
      const startFrame = getFrame(graph.currentTime + START_DELAY_SECONDS);
      startSource({ buffer: copyToBuffer(samples), startFrame, offsetFrameCount: 0 }, false, volumeNode);
    },
    playFadedLoop,
    setVolume(volume) {
      if (volume !== appliedVolume) volumeNode.gain.value = volume;
      appliedVolume = volume;
    },
    releaseFinishedSources() {
      const finishedFrame = getFrame(graph.currentTime - RELEASE_DELAY_SECONDS);
      for (const record of records) {
        if (Math.max(record.startFrame, record.endFrame) > finishedFrame) continue;
        records.delete(record);
        record.node.disconnect();
        // Frees the node's copy of the samples, which otherwise waits for a garbage collection.
        record.node.buffer = null;
        if (record.destination !== volumeNode) record.destination.disconnect();
      }
    },
  };
}
