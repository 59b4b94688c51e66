import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { ExpoRoot } from "expo-router";
import { getMockContext } from "expo-router/testing-library";
import { Profiler } from "react";

import { AppProviders } from "@/features/shell/AppProviders";
import { type AppStores, createAppStores, loadStartupData } from "@/stores/app-stores";
import { createFakeServices, type FakeServices } from "@test/fakes/fake-services";

export interface TestApp {
  services: FakeServices;
  stores: AppStores;
}

interface RenderAppOptions {
  services?: FakeServices;
  initialUrl?: string;
  /** Called for each React commit. */
  onRender?: () => void;
}

/** Starts the whole app on its real routes, as `Root` does. */
export async function renderApp({
  services = createFakeServices(),
  initialUrl = "/",
  onRender = () => {},
}: RenderAppOptions = {}): Promise<TestApp> {
  const stores = createAppStores(services);
  await loadStartupData(stores);
  // expo-router's renderRouter would reinstall the fake timers, and so drop those that the fakes have started.
  render(
    <AppProviders services={services} stores={stores}>
      <Profiler id="app" onRender={onRender}>
        <ExpoRoot context={getMockContext("./app")} location={initialUrl} />
      </Profiler>
    </AppProviders>,
  );
  await advanceTime(0);
  return { services, stores };
}

/** Advances Jest's fake timers, which every fake device follows. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Presses the control with this accessible name, and lets the resulting promises settle. */
export async function pressControl(name: string | RegExp, role = "button"): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}
