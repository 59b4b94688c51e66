import { screen } from "@testing-library/react-native";

import { COLORS } from "@/theme/colors";
import { advanceTime, pressControl } from "@test/support/render-app";
import { getDetectedNote, getNeedleCents, playTone, renderTuner } from "@test/support/tuner-screen";

test("check 4, tuner reading: 440 Hz shows A4 with a green needle within ±2 cents", async () => {
  const app = await renderTuner({ isPermitted: true });
  await playTone(app, 440);
  expect(getDetectedNote()).toBe("A 4");
  expect(screen.getByText("440.0 Hz")).toBeOnTheScreen();
  expect(Math.abs(getNeedleCents())).toBeLessThanOrEqual(2);
  expect(screen.getByTestId("needle")).toHaveStyle({ backgroundColor: COLORS.light.success });
});

test("check 5, microphone denied: an explanation and Open settings replace the gauge", async () => {
  const { services } = await renderTuner({ dialogResult: "denied" });
  expect(screen.getByText(/needs the microphone to hear your instrument/)).toBeOnTheScreen();
  expect(screen.queryByRole("meter", { name: "Needle" })).toBeNull();
  await pressControl("Open settings");
  expect(services.systemUi.appSettingsOpenCount).toBe(1);
});

test("allowing the microphone in the system's settings brings the gauge back", async () => {
  const app = await renderTuner({ dialogResult: "denied" });
  app.services.appLifecycle.setInForeground(false);
  await advanceTime(0);
  app.services.microphone.isPermitted = true;
  app.services.appLifecycle.setInForeground(true);
  await playTone(app, 440);
  expect(getDetectedNote()).toBe("A 4");
});
