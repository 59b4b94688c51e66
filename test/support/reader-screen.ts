import { act, screen, within } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import type { Point, Size } from "@/core/reader/geometry";
import { createFakeServices, type FakeServices } from "@test/fakes/fake-services";

import { PHONE_PORTRAIT, storeReaderLibrary } from "./reader-library";
import { advanceTime, renderApp, type TestApp } from "./render-app";

/** Query options for the pages, which screen readers do not see. */
export const HIDDEN = { includeHiddenElements: true };
const FRAME_DURATION_MS = 100;
/** Long enough for the whole pool to load and render at the fake renderer's default speed. */
export const POOL_FILL_TIME_MS = 1000;

/** React renders only when an `act` ends, so timers that effects start need time to pass in steps. */
export async function advanceFrames(durationMs: number): Promise<void> {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += FRAME_DURATION_MS) await advanceTime(FRAME_DURATION_MS);
}

export function setWindowSize(size: Size): void {
  const dimensions = { ...size, scale: 3, fontScale: 1 };
  act(() => Dimensions.set({ window: dimensions, screen: dimensions }));
}

/** `path` follows "/reader/". Without `services`, the device holds the library of `storeReaderLibrary`. */
export async function renderReader(path: string, services?: FakeServices): Promise<TestApp> {
  setWindowSize(PHONE_PORTRAIT);
  const app = await renderApp({
    services: services ?? (await storeReaderLibrary(createFakeServices())),
    initialUrl: `/reader/${path}`,
  });
  await advanceFrames(POOL_FILL_TIME_MS);
  return app;
}

/** The page that each visible view has finished drawing, or `null` for a blank one. */
export function getDrawnPages(): (number | null)[] {
  return screen
    .queryAllByTestId("visible-page", HIDDEN)
    .map((element) => within(element).getByTestId("page-view", HIDDEN).props.drawnPage)
    .sort((first, second) => first - second);
}

export function getPageLabel(): string {
  return screen.getByRole("adjustable", { name: "Score" }).props["aria-valuetext"];
}

export async function tapPage(zone: "left" | "middle" | "right"): Promise<void> {
  const x = Dimensions.get("window").width * { left: 0.05, middle: 0.5, right: 0.95 }[zone];
  act(() => fireGestureHandler(getByGestureTestId("page-tap"), [{ x }, { x }]));
  await advanceTime(0);
}

export async function swipePage(translationX: number): Promise<void> {
  const events = [{ translationX: 0 }, { state: State.END, translationX }];
  act(() => fireGestureHandler(getByGestureTestId("page-pan"), events));
  await advanceTime(1);
}

export async function drawStroke(start: Point, end: Point): Promise<void> {
  const events = [{ state: State.BEGAN, ...start }, start, end, { state: State.END, ...end }];
  act(() => fireGestureHandler(getByGestureTestId("page-stroke"), events));
  await advanceTime(0);
}
