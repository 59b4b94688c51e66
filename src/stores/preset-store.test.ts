import { createFakeServices } from "@test/fakes/fake-services";
import { createVirtualClock } from "@test/fakes/virtual-clock";

import { createAppStores, loadStartupData } from "./app-stores";

async function startDevice(previousServices?) {
  const services = createFakeServices({ referenceClock: createVirtualClock(), previousServices });
  const stores = createAppStores(services);
  await loadStartupData(stores);
  return {
    services,
    getPresets: stores.presets.getState,
    getMetronome: stores.metronome.getState,
    getNotice: () => stores.notices.getState().notice,
  };
}

/** Saves "Waltz" at 90 BPM in 3/4, and then moves the metronome to 140 BPM. */
async function startDeviceWithPreset() {
  const device = await startDevice();
  device.getMetronome().updateSettings({ bpm: 90, beatsPerBar: 3 });
  await device.getPresets().createPreset("Waltz");
  device.getMetronome().updateSettings({ bpm: 140 });
  return { ...device, preset: device.getPresets().presets[0] };
}

function failStorage(services) {
  services.keyValueStore.onOperation = () => {
    throw new Error("Storage failed");
  };
}

test("a preset keeps its practice plan through a restart", async () => {
  const { services, getMetronome, getPresets } = await startDevice();
  const practice = { ...getMetronome().settings.practice, tempoRamp: { endBpm: 160, stepBpm: 4, intervalBars: 4 } };
  getMetronome().updateSettings({ practice });
  await getPresets().createPreset("Scales");

  const restarted = await startDevice(services);

  expect(restarted.getPresets().presets).toMatchObject([{ name: "Scales", practice }]);
});

test("presets are sorted by name, with numbers in numeric order", async () => {
  const { getPresets } = await startDevice();
  for (const name of ["Etude 10", "adagio", "Etude 2"]) await getPresets().createPreset(name);
  expect(getPresets().presets.map(({ name }) => name)).toEqual(["adagio", "Etude 2", "Etude 10"]);
});

test("applying a preset restores its settings without starting playback", async () => {
  const { getMetronome, getPresets, preset } = await startDeviceWithPreset();
  getPresets().applyPreset(preset.id);
  expect(getMetronome()).toMatchObject({ settings: { bpm: 90, beatsPerBar: 3 }, presetId: preset.id, running: false });
});

test("applying a preset is ignored for a member", async () => {
  const { getMetronome, getPresets, preset } = await startDeviceWithPreset();
  getMetronome().enterSync({ role: "member", getClockOffsetMs: () => 0, sendState() {} });
  getPresets().applyPreset(preset.id);
  expect(getMetronome().settings.bpm).toBe(140);
});

test("updating a preset replaces its settings and keeps its id and name", async () => {
  const { getPresets, preset } = await startDeviceWithPreset();
  await getPresets().updatePreset(preset);
  expect(getPresets().presets).toEqual([{ ...preset, bpm: 140 }]);
});

test("renaming a preset keeps its settings", async () => {
  const { getPresets, preset } = await startDeviceWithPreset();
  await getPresets().renamePreset(preset, "Minuet");
  expect(getPresets().presets).toEqual([{ ...preset, name: "Minuet" }]);
});

test("deleting the loaded preset unloads it and keeps the metronome's settings", async () => {
  const { getMetronome, getPresets, preset } = await startDeviceWithPreset();
  await getPresets().deletePreset(preset.id);
  expect(getMetronome()).toMatchObject({ presetId: null, settings: { bpm: 140, beatsPerBar: 3 } });
});

test("a deletion is reported to subscribers", async () => {
  const { getPresets, preset } = await startDeviceWithPreset();
  const listener = jest.fn();
  getPresets().subscribeToDeletions(listener);
  await getPresets().deletePreset(preset.id);
  expect(listener.mock.calls).toEqual([[preset.id]]);
});

test.each([
  ["save", (presets) => presets.createPreset("Jig")],
  ["deletion", (presets) => presets.deletePreset(presets.presets[0].id)],
])("a failed %s is shown and changes nothing", async (_name, runAction) => {
  const { services, getPresets, getNotice, preset } = await startDeviceWithPreset();
  failStorage(services);

  expect(await runAction(getPresets())).toBe(false);

  expect(getPresets().presets).toEqual([preset]);
  expect(getNotice().kind).toBe("error");
});

test("an unreadable record fails the load and leaves the other presets usable", async () => {
  const { services, preset } = await startDeviceWithPreset();
  services.keyValueStore.entries.set("presets/damaged", "{");

  const restarted = await startDevice(services);

  expect(restarted.getPresets()).toMatchObject({ loadStatus: "failed", presets: [preset] });
});
