import { act, fireEvent, screen } from "@testing-library/react-native";
import { getAnimatedStyle } from "react-native-reanimated";

import { COLORS } from "@/theme/colors";
import { advanceTime, pressControl } from "@test/support/render-app";
import { getDetectedNote, getNeedleCents, playTone, renderTuner, selectInstrument } from "@test/support/tuner-screen";

import { MAX_ANGLE_DEGREES } from "./gauge/gauge-geometry";

async function closeSheet() {
  await pressControl("Close");
  await advanceTime(400);
}

describe("readings", () => {
  test("a flat note has an amber needle and says which way to tune", async () => {
    await playTone(await renderTuner(), 435);
    expect(getNeedleCents()).toBe(-20);
    expect(screen.getByTestId("needle")).toHaveStyle({ backgroundColor: COLORS.light.warning });
    expect(screen.getByText("Tune up")).toBeOnTheScreen();
  });

  test("the needle turns to the reading, and fades out when the note ends", async () => {
    const app = await renderTuner();
    const getArmStyle = () => getAnimatedStyle(screen.getByTestId("needle-arm"));
    await playTone(app, 440 * 2 ** (25 / 1200));
    await advanceTime(300);
    expect(parseFloat(getArmStyle().transform[0].rotate)).toBeCloseTo(MAX_ANGLE_DEGREES / 2, 0);
    expect(getArmStyle().opacity).toBe(1);
    await playTone(app, 0, 300);
    await advanceTime(800);
    expect(getArmStyle().opacity).toBe(0);
  });

  test("the microphone stops on another tab, and reads again on return", async () => {
    const app = await renderTuner();
    await playTone(app, 440);
    expect(getDetectedNote()).toBe("A 4");
    await pressControl("Metronome", "tab");
    expect(app.services.microphone.listener).toBeNull();
    await pressControl("Tuner", "tab");
    await playTone(app, 330);
    expect(getDetectedNote()).toBe("E 4");
  });

  test("442 Hz is at 0 cents once A4 is set to 442", async () => {
    const app = await renderTuner();
    await pressControl("A4 = 440 Hz");
    await pressControl("442 Hz");
    await closeSheet();
    await playTone(app, 442);
    expect(getDetectedNote()).toBe("A 4");
    expect(screen.getByText("0.0 cents")).toBeOnTheScreen();
  });

  test("Try again recovers a microphone that had failed", async () => {
    const app = await renderTuner({ isUnavailable: true });
    expect(screen.getByText("The microphone isn't working")).toBeOnTheScreen();
    app.services.microphone.isUnavailable = false;
    await pressControl("Try again");
    await playTone(app, 440);
    expect(getDetectedNote()).toBe("A 4");
  });
});

describe("guitar", () => {
  let app;

  beforeEach(async () => {
    app = await renderTuner();
    await selectInstrument(/^Guitar · Standard/);
  });

  test("77.78 Hz is D♯2 on the E2 string, to be tuned up, without a tick", async () => {
    await playTone(app, 77.78, 1500);
    expect(getDetectedNote()).toBe("D sharp 2");
    expect(screen.getByText("Tune up")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "E 2 string, sounding" })).toBeOnTheScreen();
  });

  test("a slack string is locked, guided up to pitch and ticked", async () => {
    await playTone(app, 92.5);
    expect(screen.getByText("E2 string? If not, tap the right one")).toBeOnTheScreen();
    await pressControl("A 2 string");
    await advanceTime(100);
    expect(screen.getByText("3 semitones below the A2 string")).toBeOnTheScreen();
    await playTone(app, 110, 1500);
    expect(screen.getByRole("button", { name: "A 2 string, sounding, locked, tuned" })).toBeOnTheScreen();
  });
});

describe("B♭ instrument", () => {
  let app;

  beforeEach(async () => {
    app = await renderTuner();
    await selectInstrument(/^B♭ instrument/);
  });

  test("466.16 Hz is C5, sounding B♭4", async () => {
    await playTone(app, 466.16);
    expect(getDetectedNote()).toBe("C 5");
    expect(screen.getByText("Sounding B♭4")).toBeOnTheScreen();
  });

  test("466.16 Hz is Do in solfège", async () => {
    await pressControl("Tuner options");
    await pressControl(/^Solfège/, "radio");
    await closeSheet();
    await playTone(app, 466.16);
    expect(getDetectedNote()).toBe("Do 5");
  });

  test("the drone is chosen at written pitch", async () => {
    await pressControl("Drone");
    await pressControl("C", "radio");
    expect(screen.getByText("Sounding B♭3 · 233.1 Hz")).toBeOnTheScreen();
  });

  test("the drone outlasts its sheet, until it is stopped from the header", async () => {
    await pressControl("Drone");
    await pressControl("Play drone");
    await closeSheet();
    await pressControl("Stop drone");
    expect(app.stores.tuner.getState().isReferenceToneOn).toBe(false);
  });
});

describe("custom tunings", () => {
  const getStringLabels = () =>
    screen.queryAllByRole("button", { name: / string/ }).map((button) => button.props.accessibilityLabel);

  async function saveTuning() {
    await pressControl("Save");
    await advanceTime(400);
  }

  async function openStoredTuning() {
    const { stores } = await renderTuner();
    await act(async () => {
      await stores.tunings
        .getState()
        .saveTuning({ id: "diddley", name: "Diddley bow", strings: [{ note: "C", octave: 3 }] });
      stores.tuner.getState().updatePreferences({ instrumentId: "diddley" });
    });
    await pressControl(/^Instrument/);
    await pressControl("Edit Diddley bow");
  }

  test("a new tuning becomes the instrument", async () => {
    await renderTuner();
    await selectInstrument(/^Bass · 4-string/);
    await pressControl(/^Instrument/);
    await pressControl("New tuning");
    fireEvent.changeText(screen.getByLabelText("Name"), "Piccolo bass");
    await pressControl("Remove string 4");
    await pressControl("Add string");
    await saveTuning();
    expect(getStringLabels()).toEqual(["A 1 string", "D 2 string", "G 2 string", "C 3 string"]);
  });

  test("an edit changes the strings", async () => {
    await openStoredTuning();
    await pressControl("Decrease string 1");
    await saveTuning();
    expect(getStringLabels()).toEqual(["B 2 string"]);
  });

  test("a deletion is confirmed, and returns the tuner to chromatic", async () => {
    await openStoredTuning();
    await pressControl("Delete");
    await pressControl("Delete tuning");
    await advanceTime(400);
    expect(screen.getByRole("radio", { name: /^Chromatic/ })).toBeChecked();
  });
});
