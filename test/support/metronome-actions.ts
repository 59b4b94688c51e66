import { act, fireEvent, screen } from "@testing-library/react-native";
import { getAnimatedStyle } from "react-native-reanimated";

import type { MetronomeSettings } from "@/core/metronome/metronome-settings";
import type { FakeServices } from "@test/fakes/fake-services";

import { getIntervalsMs } from "./metronome-harness";
import { advanceTime, pressControl, renderApp, type TestApp } from "./render-app";

/** Longer than a sheet's closing animation. */
const SHEET_CLOSE_MS = 300;

/** Starts the app with `settings`, which is quicker than entering them through the sheets. */
export async function renderMetronome(settings: Partial<MetronomeSettings>, initialUrl = "/"): Promise<TestApp> {
  const app = await renderApp({ initialUrl });
  act(() => app.stores.metronome.getState().updateSettings(settings));
  return app;
}

export function getShownBpm(): number {
  return screen.getByRole("adjustable", { name: "Tempo" }).props["aria-valuenow"];
}

/** Opens typed entry and enters `text` one keystroke at a time, without committing it. */
export async function typeTempo(text: string): Promise<void> {
  await pressControl(/BPM in \w+ notes/);
  typeInTempoField(text);
}

export function typeInTempoField(text: string): void {
  for (let length = 1; length <= text.length; length++) {
    fireEvent.changeText(screen.getByLabelText(/^Beats per minute/), text.slice(0, length));
  }
}

export async function setTempo(text: string): Promise<void> {
  await typeTempo(text);
  await pressControl("Set tempo");
  await advanceTime(SHEET_CLOSE_MS);
}

export async function closeSheet(): Promise<void> {
  await pressControl("Close");
  await advanceTime(SHEET_CLOSE_MS);
}

/** Returns the intervals between the clicks in the rendered audio, to 0.1 ms. */
export function getClickIntervalsMs(services: FakeServices): number[] {
  return getIntervalsMs(services.audioDevice.getClickOnsets()).map((intervalMs) => Number(intervalMs.toFixed(1)));
}

export function getOrbLightStyle(beatNumber: number): ReturnType<typeof getAnimatedStyle> {
  return getAnimatedStyle(screen.getByTestId(`orb-light-${beatNumber}`, { includeHiddenElements: true }));
}

/** Presses Play and returns the reference time at which the first click is heard, which is then in the past. */
export async function startPlayback(services: FakeServices): Promise<number> {
  await pressControl("Play");
  await advanceTime(300);
  const [firstClick] = services.audioDevice.getClickOnsets();
  if (firstClick === undefined) throw new Error("No click within 300 ms of Play");
  return firstClick.timeMs;
}

export function advanceToTime(referenceTimeMs: number): Promise<void> {
  return advanceTime(referenceTimeMs - performance.now());
}

/**
 * For `afterEach`. Reanimated unregisters a frame callback on a timer. If the next test's fake timers discard that
 * timer, the frame loop never starts again.
 */
export function flushFrameCallbacks(): void {
  jest.advanceTimersByTime(1);
}
