import { screen } from "@testing-library/react-native";

import { createTone } from "@dev/tone-signal";
import { createFakeServices } from "@test/fakes/fake-services";
import { storeReaderLibrary } from "@test/support/reader-library";
import { advanceFrames, getDrawnPages, renderReader } from "@test/support/reader-screen";
import { advanceTime, pressControl, renderApp } from "@test/support/render-app";

describe("check 10, offline use", () => {
  let services;

  beforeEach(() => {
    services = createFakeServices();
    services.network.setOnline(false);
  });

  test("the metronome clicks", async () => {
    await renderApp({ services });
    await pressControl("Play");
    await advanceTime(1500);
    const [first, second] = services.audioDevice.getClickOnsets();
    expect(second.timeMs - first.timeMs).toBeCloseTo(500, 0);
  });

  test("the tuner shows the note", async () => {
    services.microphone.signal = createTone(440);
    await renderApp({ services, initialUrl: "/tuner" });
    await advanceFrames(1000);
    expect(screen.getByRole("img", { name: "A 4" })).toBeOnTheScreen();
  });

  test("the reader draws the page", async () => {
    await renderReader("quartet", await storeReaderLibrary(services));
    expect(getDrawnPages()).toEqual([1]);
  });

  test("the Sync tab shows the offline message", async () => {
    await renderApp({ services });
    await pressControl("Sync", "tab");
    expect(screen.getByText("Sync needs an internet connection")).toBeOnTheScreen();
  });
});
