import type { Page } from "@playwright/test";

import { pressButtons, waitForText } from "../../page-actions";
import type { Scene } from "../scene";

const LONG_PRESET_NAME = "Bartók, Six Dances in Bulgarian Rhythm, No. 2, slow practice";
const BAR_DURATION_MS = 2000;

async function setTempo(page: Page, text: string): Promise<void> {
  await pressButtons(page, /BPM in/);
  await page.getByRole("textbox", { name: /^Beats per minute/ }).fill(text);
  await pressButtons(page, "Set tempo");
}

async function setSubdivision(page: Page, name: string): Promise<void> {
  await pressButtons(page, /^Subdivision/);
  await page.getByRole("radio", { name }).click();
}

async function savePreset(page: Page, name: string): Promise<void> {
  await pressButtons(page, /^Presets/, "Save current settings");
  if (await page.getByText("Save as a new preset").isVisible()) await pressButtons(page, "Save as a new preset");
  await page.getByRole("textbox", { name: "Name" }).fill(name);
  await pressButtons(page, "Save");
}

/** Leaves the last of three presets loaded and edited. */
async function savePresets(page: Page): Promise<void> {
  await savePreset(page, "Bach warm-up");
  await pressButtons(page, /^Time/, "3/4", "Close");
  await savePreset(page, "Waltz");
  await pressButtons(page, /^Time/, "7/8", "2+2+3", "Close");
  await savePreset(page, LONG_PRESET_NAME);
  await pressButtons(page, "Increase tempo");
}

async function turnOnPracticeTools(page: Page, ...names: string[]): Promise<void> {
  await pressButtons(page, "Practice");
  for (const name of names) await page.getByRole("switch", { name }).click();
}

async function playWithOrbStyle(page: Page, name: string): Promise<void> {
  await pressButtons(page, "Settings");
  await page.getByRole("radio", { name }).click();
  await pressButtons(page, "Back", "Play");
}

async function openAsMember(page: Page): Promise<void> {
  await pressButtons(page, "Join");
  await page.getByText("Following the leader").last().waitFor();
  await page.getByRole("tab", { name: "Metronome" }).click();
}

function createScene(name: string, prepare?: Scene["prepare"], path = "/"): Scene {
  return { name: `metronome-${name}`, path, prepare };
}

export const scenes: Scene[] = [
  createScene("stopped"),
  createScene("playing", async (page) => {
    await setSubdivision(page, "Triplets");
    await savePreset(page, "Bach warm-up");
    await pressButtons(page, "Play");
  }),
  createScene("bounce", (page) => playWithOrbStyle(page, "Bounce")),
  createScene("sweep", (page) => playWithOrbStyle(page, "Sweep")),
  createScene("compound", async (page) => {
    await pressButtons(page, /^Time/, "12/8", "3+3+3+3", "Close");
    await setTempo(page, "400");
    await pressButtons(page, "Beat 2, normal", "Play");
  }),
  createScene("16-beats", async (page) => {
    await pressButtons(page, /^Time/, "12/8", ...Array<string>(4).fill("Increase beats per bar"), "4+4+4+4", "Close");
    await setSubdivision(page, "Quintuplets");
    await setTempo(page, "600");
    await pressButtons(page, "Play");
  }),
  createScene("tempo-sheet", (page) => pressButtons(page, /^Time/, "6/8", "Close", /BPM in/)),
  createScene("tempo-invalid", (page) => setTempo(page, "fast")),
  createScene("meter-sheet", (page) => pressButtons(page, /^Time/, "7/8", "2+2+3")),
  createScene("subdivision-sheet", (page) => pressButtons(page, /^Subdivision/)),
  createScene("sound-sheet", (page) => pressButtons(page, /^Sound/)),
  createScene("practice-sheet", async (page) => {
    await turnOnPracticeTools(page, "Speed trainer", "Stop after");
    await pressButtons(page, "Play");
  }),
  createScene("practice-plan", async (page) => {
    await turnOnPracticeTools(page, "Count-in", "Speed trainer", "Silent bars", "Stop after");
    await pressButtons(page, "Close");
  }),
  createScene("silent-bar", async (page) => {
    await turnOnPracticeTools(page, "Silent bars");
    await pressButtons(page, "Decrease bars on", "Decrease bars on", ...Array<string>(9).fill("Increase bars off"));
    await pressButtons(page, "Close", "Play");
    await page.waitForTimeout(BAR_DURATION_MS);
  }),
  createScene("presets-empty", (page) => pressButtons(page, "Presets")),
  createScene("presets-unreadable", (page) => pressButtons(page, "Presets"), "/?storage=unreadable"),
  createScene("preset-edited", savePresets),
  createScene("presets-list", (page) => savePresets(page).then(() => pressButtons(page, /^Presets/))),
  createScene("preset-changes", (page) => savePresets(page).then(() => pressButtons(page, "Save preset"))),
  createScene("preset-menu", (page) =>
    savePresets(page).then(() => pressButtons(page, /^Presets/, "Options for Waltz")),
  ),
  createScene("preset-delete", async (page) => {
    await savePreset(page, LONG_PRESET_NAME);
    await pressButtons(page, /^Presets/, /^Options for/, "Delete");
  }),
  createScene("preset-name-missing", (page) => pressButtons(page, "Save preset", "Save")),
  createScene("fullscreen", (page) => pressButtons(page, "Play", "Full-screen beat")),
  createScene("fullscreen-stopped", (page) => pressButtons(page, "Full-screen beat")),
  createScene("floating-bar", async (page) => {
    await setSubdivision(page, "Triplets");
    await pressButtons(page, "Play");
    await page.getByRole("tab", { name: "Library" }).click();
  }),
  createScene(
    "audio-error",
    (page) => pressButtons(page, "Play").then(() => waitForText(page, "No sound")),
    "/?audio=failed",
  ),
  createScene("member", openAsMember, "/join/K7M4QX?syncPeers=leader&syncEvent=change"),
  createScene(
    "member-muted",
    (page) => openAsMember(page).then(() => pressButtons(page, "Mute")),
    "/join/K7M4QX?syncPeers=leader",
  ),
  createScene(
    "leader-stopping",
    async (page) => {
      await pressButtons(page, "Host session", "Open metronome");
      // One bar then lasts longer than the captures take.
      await pressButtons(page, /^Time/, "12/8", "Close");
      await setTempo(page, "50");
      await pressButtons(page, "Play");
      await page.getByText("Starting").waitFor({ state: "hidden" });
      await pressButtons(page, "Stop");
    },
    "/sync?syncPeers=members",
  ),
];
