import { screen, within } from "@testing-library/react-native";

import { createTone } from "@dev/tone-signal";
import type { FakeMicrophone } from "@test/fakes/fake-microphone";
import { createFakeServices } from "@test/fakes/fake-services";

import { advanceTime, pressControl, renderApp, type TestApp } from "./render-app";

const SHEET_CLOSING_MS = 400;

export async function renderTuner(microphoneState: Partial<FakeMicrophone> = {}): Promise<TestApp> {
  const services = createFakeServices();
  Object.assign(services.microphone, microphoneState);
  const app = await renderApp({ services, initialUrl: "/tuner" });
  await advanceTime(200);
  return app;
}

export async function playTone({ services }: TestApp, frequencyHz: number, durationMs = 500): Promise<void> {
  services.microphone.signal = createTone(frequencyHz);
  await advanceTime(durationMs);
}

export async function selectInstrument(name: RegExp): Promise<void> {
  await pressControl(/^Instrument/);
  await pressControl(name, "radio");
  await advanceTime(SHEET_CLOSING_MS);
}

/** Returns the note as a screen reader says it: "B flat 4". */
export function getDetectedNote(): string | null {
  const note = screen.queryByTestId("detected-note");
  return note && within(note).getByRole("img").props["aria-label"];
}

export function getNeedleCents(): number {
  return screen.getByRole("meter", { name: "Needle" }).props["aria-valuenow"];
}
