import { fireEvent, render, screen, within } from "@testing-library/react-native";
import { ExpoRoot } from "expo-router";
import { getMockContext } from "expo-router/testing-library";
import { View } from "react-native";

import { OverlayProvider } from "@/components/OverlayProvider";
import { MetronomeScreen } from "@/features/metronome/MetronomeScreen";
import { AppProviders } from "@/features/shell/AppProviders";
import { SyncScreen } from "@/features/sync/SyncScreen";
import { createSystemClock } from "@/services/system/clock";
import { getAlignmentErrorsMs } from "@test/support/click-alignment";
import { advanceTime } from "@test/support/render-app";
import { createSyncServer, startSyncDevice } from "@test/support/sync-devices";

const DEVICE_OPTIONS = [
  { seed: "A", profileName: "wifi", clockDriftPpm: 40, audioDriftPpm: -30, outputLatencyMs: 24 },
  { seed: "B", profileName: "cellular", clockDriftPpm: -40, audioDriftPpm: 50, outputLatencyMs: 180 },
];

/** expo-router has one router per process, so both devices' screens share a route, each under its own providers. */
async function renderDevices() {
  const clock = createSystemClock();
  const server = createSyncServer(clock);
  const devices = await Promise.all(DEVICE_OPTIONS.map((options) => startSyncDevice(clock, server, options)));
  function BothDevices() {
    return devices.map(({ services, stores }, index) => (
      <View key={index} testID="device">
        <AppProviders services={services} stores={stores}>
          <OverlayProvider>
            <SyncScreen />
            <MetronomeScreen />
          </OverlayProvider>
        </AppProviders>
      </View>
    ));
  }
  render(<ExpoRoot context={getMockContext({ index: BothDevices })} location="/" />);
  await advanceTime(0);
  return screen.getAllByTestId("device").map((view, index) => ({ ...devices[index], screen: within(view) }));
}

async function pressButton(device, name, waitMs = 0) {
  fireEvent.press(device.screen.getByRole("button", { name }));
  await advanceTime(waitMs);
}

async function setTempo(device, text) {
  await pressButton(device, /BPM in \w+ notes/);
  fireEvent.changeText(device.screen.getByLabelText(/^Beats per minute/), text);
  await pressButton(device, "Set tempo", 300);
}

/** A hosts, B joins with the code on A's screen, and A starts at 100 BPM. */
async function startSession() {
  const [leader, member] = await renderDevices();
  await pressButton(leader, "Host session", 1000);
  await pressButton(member, "Join session");
  fireEvent.changeText(
    member.screen.getByLabelText("Join code"),
    leader.screen.getByLabelText(/^Join code /).props.children,
  );
  await pressButton(member, "Join", 1500);
  await setTempo(leader, "100");
  await pressButton(leader, "Play");
  return { leader, member };
}

function getRecordedTimesMs(device) {
  return device.services.audioDevice.getClickOnsets().map(({ timeMs }) => timeMs);
}

function getMaxErrorMs(leader, member) {
  return Math.max(
    ...getAlignmentErrorsMs(getRecordedTimesMs(leader), getRecordedTimesMs(member), 0, performance.now() - 100),
  );
}

/** The tempo of each interval in the recording, to the nearest 10 BPM. */
function getRecordedTempos(device) {
  const timesMs = getRecordedTimesMs(device);
  return timesMs.slice(1).map((timeMs, index) => 10 * Math.round(6000 / (timeMs - timesMs[index])));
}

test("check 11, sync start: B's controls are locked, and B's clicks fall within 10 ms of A's", async () => {
  const { leader, member } = await startSession();

  await advanceTime(3600);

  for (const name of ["Stop", "Increase tempo", "Decrease tempo", /BPM in \w+ notes/]) {
    expect(member.screen.getByRole("button", { name })).toBeDisabled();
  }
  expect(getRecordedTempos(member).slice(0, 4)).toEqual([100, 100, 100, 100]);
  expect(getMaxErrorMs(leader, member)).toBeLessThan(10);
});

test("check 12, sync tempo change: the member switches to 140 at the next bar line", async () => {
  const { leader, member } = await startSession();
  await advanceTime(1000);

  await setTempo(leader, "140");
  await advanceTime(300);
  expect(member.screen.getAllByText(/140.* at the next bar/)).not.toEqual([]);
  await advanceTime(3000);

  expect(getRecordedTempos(member).slice(0, 7)).toEqual([100, 100, 100, 100, 140, 140, 140]);
  expect(getMaxErrorMs(leader, member)).toBeLessThan(10);
});
