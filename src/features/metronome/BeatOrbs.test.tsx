import { act, screen } from "@testing-library/react-native";
import { getAnimatedStyle } from "react-native-reanimated";

import { EMPTY_PRACTICE_PLAN } from "@/core/metronome/practice-plan";
import { ORB_STYLES } from "@/core/settings/settings";
import {
  advanceToTime,
  closeSheet,
  flushFrameCallbacks,
  getOrbLightStyle,
  renderMetronome,
  startPlayback,
} from "@test/support/metronome-actions";
import { advanceTime, pressControl, renderApp } from "@test/support/render-app";

/** Two frames, so that a frame has been drawn since the time that a test names. */
const FRAME_MARGIN_MS = 34;

function getStyle(testId) {
  return getAnimatedStyle(screen.getByTestId(testId, { includeHiddenElements: true }));
}

function getProgressText() {
  return screen.getByLabelText("Bar and elapsed time").props.jestAnimatedProps.value.text;
}

function countFrameCallbacks() {
  return globalThis._frameCallbackRegistry.activeFrameCallbacks.size;
}

afterEach(flushFrameCallbacks);

test.each(ORB_STYLES)("the %s style moves through a bar without a React render", async (orbStyle) => {
  const onRender = jest.fn();
  const { services, stores } = await renderApp({ onRender });
  act(() => stores.settings.getState().updateSettings({ orbStyle }));
  act(() => stores.metronome.getState().updateSettings({ bpm: 600 }));
  await startPlayback(services);
  const firstTransform = getStyle("beat-cue").transform;
  onRender.mockClear();

  await advanceTime(650);

  expect(getStyle("beat-cue").transform).not.toEqual(firstTransform);
  expect(onRender).not.toHaveBeenCalled();
});

test("frame callbacks run only while the click plays", async () => {
  const { services } = await renderApp();
  expect(countFrameCallbacks()).toBe(0);
  await startPlayback(services);
  expect(countFrameCallbacks()).toBeGreaterThan(0);

  await pressControl("Stop");
  await advanceTime(100);

  expect(countFrameCallbacks()).toBe(0);
});

test("on another tab only the floating bar follows the beat", async () => {
  const { services } = await renderApp();
  await startPlayback(services);
  await pressControl("Sync", "tab");
  await advanceTime(100);
  expect(countFrameCallbacks()).toBe(1);
});

test("with an audio delay of 200 ms, an orb lights 200 ms after its click is rendered", async () => {
  const { services, stores } = await renderApp();
  act(() => stores.settings.getState().updateSettings({ outputLatencyMs: { speaker: 200, wired: 0, bluetooth: 0 } }));
  const secondClickTimeMs = (await startPlayback(services)) + 500;

  await advanceToTime(secondClickTimeMs + 190);
  expect(getOrbLightStyle(2).opacity).toBe(0);
  await advanceToTime(secondClickTimeMs + 200 + FRAME_MARGIN_MS);

  expect(getOrbLightStyle(2).opacity).toBeCloseTo(1);
});

test("a silent bar shows no beat", async () => {
  const practice = { ...EMPTY_PRACTICE_PLAN, mutedBarCycle: { audibleBars: 1, mutedBars: 1 } };
  const { services } = await renderMetronome({ bpm: 600, practice });

  await advanceToTime((await startPlayback(services)) + 450);

  expect([getOrbLightStyle(1).opacity, getStyle("beat-cue").opacity, getProgressText()]).toEqual([0, 0, "Silent bar"]);
});

test("the bar count and elapsed time follow the click", async () => {
  const { services } = await renderMetronome({ bpm: 600 });
  await advanceToTime((await startPlayback(services)) + 1100);
  expect(getProgressText()).toBe("Bar 3 · 0:01");
});

test("the full-screen view flashes on the downbeat", async () => {
  const { services } = await renderMetronome({ bpm: 480 }, "/beat");
  const downbeatTimeMs = (await startPlayback(services)) + 500;

  await advanceToTime(downbeatTimeMs - FRAME_MARGIN_MS);
  expect(getStyle("downbeat-flash").opacity).toBe(0);
  await advanceToTime(downbeatTimeMs + FRAME_MARGIN_MS);

  expect(getStyle("downbeat-flash").opacity).toBeGreaterThan(0.5);
});

describe("accents", () => {
  test("pressing an orb cycles through accented, normal and muted", async () => {
    await renderApp();
    await pressControl("Beat 1, accented");
    await pressControl("Beat 1, normal");
    await pressControl("Beat 1, muted");
    expect(screen.getByRole("button", { name: "Beat 1, accented" })).toBeOnTheScreen();
  });

  test("7/8 as 2+2+3 is strongest on 1 and in the middle on 3 and 5", async () => {
    const { services } = await renderMetronome({ bpm: 600 });
    await pressControl("Time, 4/4");
    await pressControl("7/8");
    await pressControl("2+2+3");
    await closeSheet();

    await startPlayback(services);
    await advanceTime(500);

    const levels = services.audioDevice.getClickOnsets().map(({ level }) => level);
    const [strong, normal, middle] = levels;
    expect(levels.slice(0, 7)).toEqual([strong, normal, middle, normal, middle, normal, normal]);
    expect(strong).toBeGreaterThan(middle);
    expect(middle).toBeGreaterThan(normal);
  });
});
