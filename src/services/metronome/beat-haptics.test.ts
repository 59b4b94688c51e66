import { createMetronomeHarness } from "@test/support/metronome-harness";

async function startHaptics(settings) {
  const harness = await createMetronomeHarness();
  harness.updateAppSettings({ haptics: true });
  await harness.startClick(settings);
  return { ...harness, listEffects: () => harness.services.haptics.playedEffects.map(({ effect }) => effect) };
}

test("the downbeat is heavy, and other accents are light", async () => {
  const { advanceTime, listEffects } = await startHaptics({ accents: ["accent", "normal", "accent", "mute"] });
  await advanceTime(1900);
  expect(listEffects()).toEqual(["heavy", "light"]);
});

test.each([
  ["the setting is off", ({ updateAppSettings }) => updateAppSettings({ haptics: false })],
  ["the app is in the background", ({ services }) => services.appLifecycle.setInForeground(false)],
])("no further pulse plays once %s", async (_name, disableHaptics) => {
  const harness = await startHaptics();
  await harness.advanceTime(100);
  disableHaptics(harness);
  await harness.advanceTime(2400);
  expect(harness.listEffects()).toEqual(["heavy"]);
});

test("accents 100 ms apart pulse on every second one", async () => {
  const { advanceTime, listEffects } = await startHaptics({ bpm: 600, beatsPerBar: 1 });
  await advanceTime(950);
  expect(listEffects()).toHaveLength(5);
});

test("a pulse that a JavaScript stall has delayed is skipped", async () => {
  const { advanceTime, audioDevice, services, listEffects } = await startHaptics();
  await advanceTime(1950);
  services.clock.suspendTimers();
  audioDevice.isTickBlocked = true;
  await advanceTime(200);

  services.clock.resumeTimers();
  await advanceTime(100);

  expect(listEffects()).toEqual(["heavy"]);
});
