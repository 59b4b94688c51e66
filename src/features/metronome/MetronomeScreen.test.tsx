import { act, fireEvent, screen } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import {
  closeSheet,
  getClickIntervalsMs,
  getShownBpm,
  renderMetronome,
  setTempo,
  startPlayback,
  typeInTempoField,
  typeTempo,
} from "@test/support/metronome-actions";
import { advanceTime, pressControl, renderApp } from "@test/support/render-app";

const DIAL_RADIUS = 130;

function getPointOnDial(degrees) {
  const radians = (degrees * Math.PI) / 180;
  return { x: DIAL_RADIUS * (1 + Math.sin(radians)), y: DIAL_RADIUS * (1 - Math.cos(radians)) };
}

function dragDial(anglesDegrees) {
  // The first two points begin and activate the gesture.
  const points = [anglesDegrees[0], ...anglesDegrees].map(getPointOnDial);
  act(() => fireGestureHandler(getByGestureTestId("tempo-dial"), points));
}

async function renderWithPreset(name) {
  const { stores } = await renderApp();
  await act(() => stores.presets.getState().createPreset(name));
}

async function savePreset(name) {
  await pressControl("Save preset");
  fireEvent.changeText(screen.getByLabelText("Name"), name);
  await pressControl("Save");
}

function enterSync(stores, role) {
  const sendState = jest.fn();
  act(() => stores.metronome.getState().enterSync({ role, getClockOffsetMs: () => 0, sendState }));
  return sendState;
}

describe("tempo", () => {
  test("each detent of the dial adds 1 BPM with a haptic", async () => {
    const { services } = await renderApp();
    dragDial([0, 7, 13, 19]);
    expect(getShownBpm()).toBe(123);
    expect(services.haptics.playedEffects).toHaveLength(3);
  });

  test("a second drag counts from its own first touch", async () => {
    await renderApp();
    dragDial([0, 7, 13]);
    dragDial([90, 97, 103]);
    expect(getShownBpm()).toBe(124);
  });

  test("a screen reader adjusts the dial", async () => {
    await renderApp();
    fireEvent(screen.getByRole("adjustable"), "accessibilityAction", { nativeEvent: { actionName: "decrement" } });
    expect(getShownBpm()).toBe(119);
  });

  test("typing 1, 2, 0 changes nothing until it is committed as 120", async () => {
    const { stores } = await renderMetronome({ bpm: 80 });

    await typeTempo("120");
    expect(stores.metronome.getState().settings.bpm).toBe(80);
    await pressControl("Set tempo");

    expect(getShownBpm()).toBe(120);
  });

  test("committing empty text leaves the tempo unchanged", async () => {
    await renderApp();
    await setTempo("");
    expect(getShownBpm()).toBe(120);
  });

  test("text that is not a number gets a message", async () => {
    await renderApp();
    await setTempo("fast");
    expect(screen.getByRole("alert")).toHaveTextContent("Enter a number, such as 120");
  });

  test("9/8 at dotted quarter = 72 plays 216 clicks a minute", async () => {
    const { services } = await renderMetronome({ beatsPerBar: 9, beatUnit: 8 });
    await typeTempo("");
    await pressControl("Dotted quarter", "radio");
    typeInTempoField("72");
    await pressControl("Set tempo");

    await startPlayback(services);
    await advanceTime(800);

    expect(screen.getByText("= 72")).toBeOnTheScreen();
    expect(getClickIntervalsMs(services).slice(0, 3)).toEqual([277.8, 277.8, 277.8]);
  });
});

test("choosing a sound plays it once", async () => {
  const { services } = await renderApp();
  await pressControl("Sound, Click");
  await pressControl("Cowbell", "radio");
  await advanceTime(1000);
  expect(services.audioDevice.getClickOnsets()).toHaveLength(1);
});

test("the speed trainer that the Practice sheet sets raises the shown tempo", async () => {
  await renderMetronome({ bpm: 480, beatsPerBar: 1 });
  await pressControl("Practice");
  await pressControl("Speed trainer", "switch");
  await pressControl("Increase BPM per step");
  await pressControl("Play");
  await closeSheet();

  await advanceTime(500);

  expect(getShownBpm()).toBe(485);
});

describe("presets", () => {
  test("an edited preset is marked until it is updated", async () => {
    await renderApp();
    await savePreset("Scales");
    await pressControl("Increase tempo");
    expect(screen.getByText("Edited")).toBeOnTheScreen();

    await pressControl("Save preset");
    await pressControl("Update “Scales”");

    expect(screen.queryByText("Edited")).toBeNull();
    expect(getShownBpm()).toBe(121);
  });

  test("choosing a preset loads it", async () => {
    await renderWithPreset("Scales");
    await pressControl("Increase tempo");
    await pressControl(/^Presets/);
    await pressControl(/^Scales/, "radio");
    expect(getShownBpm()).toBe(120);
  });

  test("a preset is renamed from its menu", async () => {
    await renderWithPreset("Scales");
    await pressControl(/^Presets/);
    await pressControl("Options for Scales");
    await pressControl("Rename");
    fireEvent.changeText(screen.getByLabelText("Name"), "Arpeggios");
    await pressControl("Save");
    expect(screen.getByRole("radio", { name: /^Arpeggios/ })).toBeOnTheScreen();
  });

  test("a preset is deleted after a confirmation", async () => {
    await renderWithPreset("Scales");
    await pressControl(/^Presets/);
    await pressControl("Options for Scales");
    await pressControl("Delete");
    await pressControl("Delete");
    expect(screen.getByText("No presets yet")).toBeOnTheScreen();
  });

  test("a failed save keeps the typed name", async () => {
    const { services } = await renderApp();
    services.keyValueStore.onOperation = () => {
      throw new Error("Storage is full");
    };
    await savePreset("Scales");
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Scales");
  });
});

describe("sync", () => {
  test("a member's controls are locked", async () => {
    const { stores } = await renderApp();
    enterSync(stores, "member");

    expect(screen.getByText("Following the leader")).toBeOnTheScreen();
    const enabledNames = screen
      .getAllByRole("button", { disabled: false })
      .map(({ props }) => props.accessibilityLabel);
    expect(enabledNames).toEqual(["Full-screen beat", "Settings", "Mute"]);
  });

  test("a member who mutes is offered a way back", async () => {
    const { stores } = await renderApp();
    enterSync(stores, "member");
    await pressControl("Mute");
    await pressControl("Muted here. Tap to unmute");
    expect(stores.metronome.getState().isMuted).toBe(false);
  });

  async function startAsLeader() {
    const { stores } = await renderApp();
    const sendState = enterSync(stores, "leader");
    await pressControl("Play");
    await advanceTime(1000);
    sendState.mockClear();
    return sendState;
  }

  test("a leader's drag is sent once and shown as pending", async () => {
    const sendState = await startAsLeader();
    dragDial([0, 31, 61, 91, 121]);
    await advanceTime(400);
    expect(sendState.mock.calls).toMatchObject([[{ bpm: 140 }]]);
    expect(screen.getByText("140 at the next bar")).toBeOnTheScreen();
  });

  test("a leader's Stop waits for the bar line and offers Stop now", async () => {
    await startAsLeader();
    await pressControl("Stop");
    expect(screen.getByText("Stopping at the next bar")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Stop now" })).toBeEnabled();
  });
});

test("after an audio error, trying again starts the click", async () => {
  const { services } = await renderApp();
  services.audioDevice.isActivationRefused = true;
  await pressControl("Play");
  await advanceTime(100);
  services.audioDevice.isActivationRefused = false;

  await pressControl("No sound. Tap to try again");
  await advanceTime(300);

  expect(services.audioDevice.getClickOnsets()).toHaveLength(1);
});
