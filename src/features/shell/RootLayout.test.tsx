import { screen } from "@testing-library/react-native";

import { createFakeServices } from "@test/fakes/fake-services";
import { advanceTime, pressControl, renderApp } from "@test/support/render-app";

test("an unknown link leads back to the metronome", async () => {
  await renderApp({ initialUrl: "/no-such-screen" });
  await pressControl("Open metronome");
  expect(screen.getByRole("heading", { name: "Metronome" })).toBeOnTheScreen();
});

test("a screen that fails to render can be retried", async () => {
  const consoleError = jest.spyOn(console, "error").mockImplementation(() => {});
  const services = createFakeServices();
  const subscribe = jest.spyOn(services.fileExchange, "subscribeToIncomingFiles").mockImplementation(() => {
    throw new Error("Adapter failed");
  });
  await renderApp({ services });
  expect(screen.getByRole("heading", { name: "Something went wrong" })).toBeOnTheScreen();

  subscribe.mockRestore();
  await pressControl("Try again");
  expect(screen.getByRole("heading", { name: "Metronome" })).toBeOnTheScreen();
  consoleError.mockRestore();
});

test("start-up reads only what the Metronome tab needs", async () => {
  const services = createFakeServices();
  services.keyValueStore.entries.set("scores/a", "{}");
  const getEntries = jest.spyOn(services.keyValueStore, "getEntries");
  await renderApp({ services });
  await advanceTime(5000);
  expect(getEntries.mock.calls.flat(2)).toEqual([]);
});
