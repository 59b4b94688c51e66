import type { Microphone } from "@/services/audio/microphone";
import { createSystemClock } from "@/services/system/clock";
import { createSignalMicrophone } from "@dev/signal-microphone";
import { createTone, type Signal } from "@dev/tone-signal";

const RAW_INPUT = { audio: { echoCancellation: false, noiseSuppression: false, autoGainControl: false } };
const TONE_DURATION_S = 2;

const PROCESSOR_NAME = "block-recorder";
/** Runs on the audio thread, and posts each render quantum to the page. */
const PROCESSOR_SOURCE = `registerProcessor("${PROCESSOR_NAME}", class extends AudioWorkletProcessor {
  process([[samples]]) {
    if (samples) this.port.postMessage(samples);
    return true;
  }
});`;

function stopStream(stream: MediaStream | undefined): void {
  for (const track of stream?.getTracks() ?? []) track.stop();
}

function createBrowserMicrophone(): Microphone {
  let stream: MediaStream | undefined;
  let context: AudioContext | undefined;

  return {
    hasPermission: async () => (await navigator.permissions.query({ name: "microphone" })).state === "granted",
    async requestPermission() {
      try {
        stopStream(await navigator.mediaDevices.getUserMedia(RAW_INPUT));
        return "granted";
      } catch (error) {
        if (error instanceof DOMException && error.name === "NotAllowedError") return "denied";
        throw error;
      }
    },
    async start(listener) {
      stream = await navigator.mediaDevices.getUserMedia(RAW_INPUT);
      for (const track of stream.getTracks()) track.onended = listener.onError;
      context = new AudioContext();
      const { sampleRate } = context;
      await context.audioWorklet.addModule(`data:text/javascript,${encodeURIComponent(PROCESSOR_SOURCE)}`);
      const recorder = new AudioWorkletNode(context, PROCESSOR_NAME, { numberOfOutputs: 0 });
      recorder.port.onmessage = ({ data }) => listener.onBlock(data, sampleRate);
      context.createMediaStreamSource(stream).connect(recorder);
    },
    async stop() {
      stopStream(stream);
      await context?.close();
      context = undefined;
    },
  };
}

/** Plays each frequency in turn from the first block, and then holds the last. */
function createToneSequence(frequenciesHz: number[], vibratoCents: number): Signal {
  const tones = frequenciesHz.map((frequencyHz) => createTone(frequencyHz, { vibratoCents }));
  let startTimeS: number | undefined;
  return (timeS) => {
    startTimeS ??= timeS;
    return tones[Math.min(tones.length - 1, Math.floor((timeS - startTimeS) / TONE_DURATION_S))]!(timeS);
  };
}

/**
 * The browser's microphone, unless a query parameter replaces it:
 * - `microphone=denied`, `dismissed` (the permission dialog gets no answer) or `failed`
 * - `tone=82.4,110` plays each frequency in Hz for 2 s and holds the last; `tone=0` is silence
 * - `vibrato=20` adds that many cents of vibrato to `tone`
 */
export function createPreviewMicrophone(parameters: URLSearchParams): Microphone {
  const mode = parameters.get("microphone");
  const frequenciesHz = parameters.get("tone")?.split(",").map(Number);
  if (mode === null && frequenciesHz === undefined) return createBrowserMicrophone();

  const signal = createToneSequence(frequenciesHz ?? [0], Number(parameters.get("vibrato")));
  const microphone = createSignalMicrophone(createSystemClock(), signal);
  if (mode === "failed") return { ...microphone, start: () => Promise.reject(new Error("microphone=failed")) };
  if (mode === "denied" || mode === "dismissed") {
    return { ...microphone, hasPermission: async () => false, requestPermission: async () => mode };
  }
  return microphone;
}
