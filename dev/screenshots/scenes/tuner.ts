import type { Page } from "@playwright/test";

import type { Scene } from "../scene";

async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole("button", { name, exact: true }).last().click();
}

async function selectOption(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole("radio", { name, exact: true }).click();
}

function waitForText(page: Page, text: string): Promise<void> {
  return page.getByText(text).first().waitFor();
}

async function selectInstrument(page: Page, name: RegExp): Promise<void> {
  await pressButton(page, /^Instrument/);
  await selectOption(page, name);
}

async function openNewTuning(page: Page): Promise<void> {
  await pressButton(page, /^Instrument/);
  await pressButton(page, "New tuning");
}

export const scenes: Scene[] = [
  { name: "tuner-before-permission", path: "/tuner?microphone=dismissed" },
  { name: "tuner-denied", path: "/tuner?microphone=denied" },
  { name: "tuner-failed", path: "/tuner?microphone=failed" },
  { name: "tuner-too-quiet", path: "/tuner?tone=0", prepare: (page) => waitForText(page, "Too quiet") },
  { name: "tuner-in-tune", path: "/tuner?tone=440.3&vibrato=8", prepare: (page) => waitForText(page, "In tune") },
  {
    name: "tuner-guitar",
    path: "/tuner?tone=0,0,82.41,110,146.83,193.5&vibrato=6",
    async prepare(page) {
      await selectInstrument(page, /^Guitar · Standard/);
      await waitForText(page, "G3 string");
    },
  },
  {
    name: "tuner-locked-slack-string",
    path: "/tuner?tone=93",
    async prepare(page) {
      await selectInstrument(page, /^Guitar · 7-string/);
      await pressButton(page, /^A 2 string/);
    },
  },
  {
    name: "tuner-clarinet-with-drone",
    path: "/tuner?tone=469&vibrato=10",
    async prepare(page) {
      await selectInstrument(page, /^B♭ instrument/);
      await pressButton(page, "Drone");
      await selectOption(page, "C");
      await pressButton(page, "Close");
    },
  },
  {
    name: "tuner-solfege",
    path: "/tuner?tone=207",
    async prepare(page) {
      await selectInstrument(page, /^Guitar · Half step down/);
      await pressButton(page, "Tuner options");
      await selectOption(page, /^Solfège/);
      await pressButton(page, "Close");
    },
  },
  {
    name: "tuner-paused-for-click",
    path: "/?tone=440",
    async prepare(page) {
      await pressButton(page, /^Subdivision/);
      await selectOption(page, /^Quintuplets/);
      await pressButton(page, /BPM in/);
      await page.getByRole("textbox", { name: /^Beats per minute/ }).fill("200");
      await pressButton(page, "Set tempo");
      await pressButton(page, "Play");
      await page.getByRole("tab", { name: "Tuner" }).click();
      await selectInstrument(page, /^Cello/);
      await waitForText(page, "Paused for the click");
    },
  },
  { name: "tuner-instrument-sheet", path: "/tuner?tone=0", prepare: (page) => pressButton(page, /^Instrument/) },
  {
    name: "tuner-custom-tunings",
    path: "/tuner?tone=0",
    async prepare(page) {
      await openNewTuning(page);
      await page.getByRole("textbox", { name: "Name" }).fill("Open D for slide, down a whole tone");
      await pressButton(page, "Save");
      await pressButton(page, /^Instrument/);
    },
  },
  {
    name: "tuner-panel-denied",
    path: "/reader/canon-in-d?samples=1&microphone=denied",
    prepare: (page) => pressButton(page, "Tuner"),
  },
  {
    name: "tuner-panel-listening",
    path: "/reader/canon-in-d?samples=1&tone=0",
    prepare: (page) => pressButton(page, "Tuner"),
  },
  { name: "tuner-reference-pitch-sheet", path: "/tuner?tone=0", prepare: (page) => pressButton(page, /^A4 =/) },
  { name: "tuner-options-sheet", path: "/tuner?tone=0", prepare: (page) => pressButton(page, "Tuner options") },
  {
    name: "tuner-drone-sheet",
    path: "/tuner?tone=0",
    async prepare(page) {
      await selectInstrument(page, /^Violin/);
      await pressButton(page, "Drone");
    },
  },
  {
    name: "tuner-new-tuning-sheet",
    path: "/tuner?tone=0",
    async prepare(page) {
      await openNewTuning(page);
      await pressButton(page, "Save");
    },
  },
];
