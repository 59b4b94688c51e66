// The part of Web Audio that react-native-audio-api shares with the standard. Times are in seconds.

export interface SampleBuffer {
  readonly length: number;
  getChannelData(channelIndex: number): Float32Array;
}

export interface GraphNode {
  connect(destination: GraphNode): unknown;
  disconnect(): void;
}

export interface GainParameter {
  value: number;
  setValueAtTime(value: number, time: number): unknown;
  linearRampToValueAtTime(value: number, endTime: number): unknown;
}

export interface GainGraphNode extends GraphNode {
  readonly gain: GainParameter;
}

export interface SourceGraphNode extends GraphNode {
  buffer: SampleBuffer | null;
  loop: boolean;
  loopEnd: number;
  start(when: number, offset: number): void;
  stop(when: number): void;
}

export interface AudioGraph {
  /** Advances once per hardware buffer, and only while audio is rendered. */
  readonly currentTime: number;
  readonly sampleRate: number;
  readonly destination: GraphNode;
  resume(): Promise<unknown>;
  suspend(): Promise<unknown>;
  createBuffer(channelCount: number, frameCount: number, sampleRate: number): SampleBuffer;
  createBufferSource(): SourceGraphNode;
  createGain(): GainGraphNode;
}
