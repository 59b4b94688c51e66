import { fireEvent, screen } from "@testing-library/react-native";

import type { FakeServices } from "@test/fakes/fake-services";

import { advanceTime, pressControl } from "./render-app";

/** Longer than a sheet's closing animation. */
const SHEET_CLOSE_MS = 300;

export function getShownBpm(): number {
  return screen.getByRole("slider", { name: "Tempo" }).props["aria-valuenow"];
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
  const timesMs = services.audioDevice.getClickOnsets().map(({ timeMs }) => timeMs);
  return timesMs.slice(1).map((timeMs, index) => Math.round(10 * (timeMs - (timesMs[index] ?? NaN))) / 10);
}
