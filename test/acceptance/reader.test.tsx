import { screen } from "@testing-library/react-native";

import { getDrawnPages, renderReader, tapPage } from "@test/support/reader-screen";
import { advanceTime, pressControl } from "@test/support/render-app";

test("check 9, reader tools: after fullscreen, the mini-bar starts the click and the page stays visible", async () => {
  const { services } = await renderReader("quartet");

  await pressControl("Fullscreen");
  expect(screen.queryAllByRole("button")).toEqual([]);
  expect(services.display.areSystemBarsHidden).toBe(true);

  await tapPage("middle");
  await pressControl("Start metronome");
  await advanceTime(2000);

  const [first, second, third] = services.audioDevice.getClickOnsets().map(({ timeMs }) => timeMs);
  expect(second - first).toBeCloseTo(500, 0);
  expect(third - second).toBeCloseTo(500, 0);
  expect(getDrawnPages()).toEqual([1]);
});
