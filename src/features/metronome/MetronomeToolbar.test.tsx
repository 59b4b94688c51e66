import { act, render, screen } from "@testing-library/react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { OverlayProvider } from "@/components/OverlayProvider";
import { AppProviders } from "@/features/shell/AppProviders";
import { createAppStores } from "@/stores/app-stores";
import { createFakeServices } from "@test/fakes/fake-services";
import { closeSheet } from "@test/support/metronome-actions";
import { advanceTime, pressControl } from "@test/support/render-app";

import { MetronomeToolbar } from "./MetronomeToolbar";

const METRICS = { frame: { x: 0, y: 0, width: 390, height: 844 }, insets: { top: 0, right: 0, bottom: 0, left: 0 } };

function renderToolbar(variant) {
  const services = createFakeServices();
  const stores = createAppStores(services);
  render(
    <AppProviders services={services} stores={stores}>
      <SafeAreaProvider initialMetrics={METRICS}>
        <OverlayProvider>
          <MetronomeToolbar variant={variant} />
        </OverlayProvider>
      </SafeAreaProvider>
    </AppProviders>,
  );
  return { ...stores.metronome.getState(), syncStore: stores.sync };
}

test("the floating bar stops the click and then disappears", async () => {
  const { startPlayback } = renderToolbar("floating");
  act(startPlayback);
  await advanceTime(300);

  await pressControl("Stop metronome");
  await advanceTime(100);

  expect(screen.queryByText("120 BPM")).toBeNull();
});

test.each(["floating", "reader"])("the %s toolbar says when a sync session is reconnecting", async (variant) => {
  const { startPlayback, syncStore } = renderToolbar(variant);
  await act(async () => startPlayback());
  act(() => syncStore.setState({ status: "reconnecting" }));
  expect(screen.getByText("Reconnecting")).toBeOnTheScreen();
});

test("no control in the reader can take the focus from a pedal", () => {
  renderToolbar("reader");
  expect(screen.getAllByRole("button").map(({ props }) => props.focusable)).toEqual([false, false, false, false]);
});

test("every control in the reader is locked for a member", () => {
  const { enterSync } = renderToolbar("reader");
  act(() => enterSync({ role: "member", getClockOffsetMs: () => 0, sendState() {} }));
  expect(screen.getAllByRole("button", { disabled: true })).toHaveLength(4);
});

test("closing a sheet that the reader's menu opened returns to the menu", async () => {
  renderToolbar("reader");
  await pressControl(/^Metronome settings/);
  await pressControl("Time, 4/4");
  await pressControl("7/8");

  await closeSheet();

  expect(screen.getByRole("button", { name: "Time, 7/8" })).toBeOnTheScreen();
});
