import type { Page } from "@playwright/test";

import { pressButtons, waitForText } from "../../page-actions";
import type { Scene } from "../scene";

async function selectOption(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole("radio", { name, exact: true }).click();
}

async function selectInstrument(page: Page, name: RegExp): Promise<void> {
  await pressButtons(page, /^Instrument/);
  await selectOption(page, name);
}

export const scenes: Scene[] = [
  { name: "tuner-before-permission", path: "/tuner?microphone=dismissed" },
  { name: "tuner-denied", path: "/tuner?microphone=denied" },
  { name: "tuner-failed", path: "/tuner?microphone=failed" },
  {
    name: "tuner-busy",
    path: "/tuner?microphone=failed&audio=failed",
    prepare: (page) => waitForText(page, "is busy"),
  },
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
      await pressButtons(page, /^A 2 string/);
    },
  },
  {
    name: "tuner-clarinet-with-drone",
    path: "/tuner?tone=469&vibrato=10",
    async prepare(page) {
      await selectInstrument(page, /^B♭ instrument/);
      await pressButtons(page, "Drone");
      await selectOption(page, "C");
      await pressButtons(page, "Close");
    },
  },
  {
    name: "tuner-solfege",
    path: "/tuner?tone=184",
    async prepare(page) {
      await selectInstrument(page, /^Guitar · Half step down/);
      await pressButtons(page, "Tuner options");
      await selectOption(page, /^Solfège/);
      await pressButtons(page, "Close");
    },
  },
  {
    name: "tuner-paused-for-click",
    path: "/?tone=440",
    async prepare(page) {
      await pressButtons(page, /^Subdivision/);
      await selectOption(page, /^Quintuplets/);
      await pressButtons(page, /BPM in/);
      await page.getByRole("textbox", { name: /^Beats per minute/ }).fill("200");
      await pressButtons(page, "Set tempo", "Play");
      await page.getByRole("tab", { name: "Tuner" }).click();
      await selectInstrument(page, /^Cello/);
      await waitForText(page, "Paused for the click");
    },
  },
  { name: "tuner-instrument-sheet", path: "/tuner?tone=0", prepare: (page) => pressButtons(page, /^Instrument/) },
  {
    name: "tuner-custom-tunings",
    path: "/tuner?tone=0",
    async prepare(page) {
      await pressButtons(page, /^Instrument/, "New tuning");
      await page.getByRole("textbox", { name: "Name" }).fill("Open D for slide, down a whole tone");
      await pressButtons(page, "Save", /^Instrument/);
    },
  },
  {
    name: "tuner-panel-denied",
    path: "/reader/canon-in-d?samples=1&microphone=denied",
    prepare: (page) => pressButtons(page, "Tuner"),
  },
  {
    name: "tuner-panel-listening",
    path: "/reader/canon-in-d?samples=1&tone=0",
    prepare: (page) => pressButtons(page, "Tuner"),
  },
  { name: "tuner-reference-pitch-sheet", path: "/tuner?tone=0", prepare: (page) => pressButtons(page, /^A4 =/) },
  { name: "tuner-options-sheet", path: "/tuner?tone=0", prepare: (page) => pressButtons(page, "Tuner options") },
  {
    name: "tuner-drone-sheet",
    path: "/tuner?tone=0",
    async prepare(page) {
      await selectInstrument(page, /^Violin/);
      await pressButtons(page, "Drone");
    },
  },
  {
    name: "tuner-new-tuning-sheet",
    path: "/tuner?tone=0",
    prepare: (page) => pressButtons(page, /^Instrument/, "New tuning", "Save"),
  },
];
