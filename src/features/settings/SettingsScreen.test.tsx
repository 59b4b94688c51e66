import { screen } from "@testing-library/react-native";

import { createFakeServices } from "@test/fakes/fake-services";
import { advanceTime, pressControl, renderApp } from "@test/support/render-app";

test("opens from the gear icon of a tab", async () => {
  await renderApp();
  await pressControl("Settings");
  expect(screen.getByRole("heading", { name: "Settings" })).toBeOnTheScreen();
});

test("keeps a changed setting across a restart", async () => {
  const { services } = await renderApp({ initialUrl: "/settings" });
  await pressControl("Bounce", "radio");
  await advanceTime(1000);
  screen.unmount();
  await renderApp({ services: createFakeServices({ previousServices: services }), initialUrl: "/settings" });
  expect(screen.getByRole("radio", { name: "Bounce" })).toBeChecked();
});

test("shows a failed save", async () => {
  const { services } = await renderApp({ initialUrl: "/settings" });
  services.keyValueStore.onOperation = () => {
    throw new Error("Disk full");
  };
  await pressControl("Haptic accents", "switch");
  await advanceTime(1000);
  expect(screen.getByText(/Your settings couldn't be saved/)).toBeOnTheScreen();
});
