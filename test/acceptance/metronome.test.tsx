import { fireEvent, screen } from "@testing-library/react-native";

import { COLORS } from "@/theme/colors";
import {
  advanceToTime,
  flushFrameCallbacks,
  getClickIntervalsMs,
  getOrbLightStyle,
  getShownBpm,
  renderMetronome,
  setTempo,
  startPlayback,
} from "@test/support/metronome-actions";
import { advanceTime, pressControl, renderApp } from "@test/support/render-app";

async function playTriplets() {
  const { services } = await renderApp();
  await pressControl("Subdivision, None");
  await pressControl("Triplets", "radio");
  return { services, startTimeMs: await startPlayback(services) };
}

afterEach(flushFrameCallbacks);

test("check 1, tempo range: a typed 700 is clamped to 600, and the clicks come every 100 ms", async () => {
  const { services } = await renderApp();

  await setTempo("700");
  await pressControl("Play");
  await advanceTime(1500);

  expect(getShownBpm()).toBe(600);
  expect(getClickIntervalsMs(services).slice(0, 10)).toEqual(Array(10).fill(100));
});

test("check 2, triplets: each beat of 500 ms has three clicks", async () => {
  const { services } = await playTriplets();
  await advanceTime(2000);
  expect(getClickIntervalsMs(services).slice(0, 12)).toEqual(Array(12).fill(166.7));
});

test("check 2, triplets: beat 1 is the loudest click of its bar", async () => {
  const { services } = await playTriplets();
  await advanceTime(2000);

  const [downbeatLevel, ...otherLevels] = services.audioDevice
    .getClickOnsets()
    .slice(0, 12)
    .map(({ level }) => level);

  expect(otherLevels).toHaveLength(11);
  expect(downbeatLevel).toBeGreaterThan(Math.max(...otherLevels));
});

test("check 2, triplets: the first orb lights in the accent colour on beat 1", async () => {
  const { startTimeMs } = await playTriplets();

  await advanceToTime(startTimeMs + 2030);

  expect(getOrbLightStyle(1)).toMatchObject({ backgroundColor: COLORS.light.primary, opacity: expect.closeTo(1) });
  expect(getOrbLightStyle(2)).toMatchObject({ backgroundColor: COLORS.light.foregroundHigh, opacity: 0 });
});

test("check 3, tap tempo: four taps 500 ms apart read 120", async () => {
  await renderMetronome({ bpm: 80 });

  for (let tapCount = 0; tapCount < 4; tapCount++) {
    fireEvent(screen.getByRole("button", { name: "Tap tempo" }), "pressIn");
    await advanceTime(500);
  }

  expect(screen.getByText("120")).toBeOnTheScreen();
});
