import { expect, test } from "@playwright/test";
import { rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { getChromiumOptions } from "@dev/chromium";
import { pressButtons, waitForText } from "@dev/page-actions";
import { createTone, renderSignal } from "@dev/tone-signal";

import { encodeWav } from "../../scripts/wav-file";

const SAMPLE_RATE_HZ = 48_000;
const WAV_PATH = join(tmpdir(), `attacca-tuner-${process.pid}.wav`);

test.use({
  launchOptions: getChromiumOptions([
    "--use-fake-device-for-media-stream",
    "--use-fake-ui-for-media-stream",
    `--use-file-for-fake-audio-capture=${WAV_PATH}`,
  ]),
});

/** Chromium loops the file: a guitar's A string, 31 cents flat for three seconds and then in tune for three. */
test.beforeAll(() => {
  const [flatTone, tunedTone] = [108, 110].map((frequencyHz) => createTone(frequencyHz, { harmonics: [0.3, 1, 0.6] }));
  const getSample = (timeS) => (timeS < 3 ? flatTone(timeS) : tunedTone(timeS));
  writeFileSync(WAV_PATH, encodeWav(renderSignal(getSample, SAMPLE_RATE_HZ, 6 * SAMPLE_RATE_HZ), SAMPLE_RATE_HZ));
});

test.afterAll(() => rmSync(WAV_PATH));

test("a string is tuned from the browser's microphone", async ({ page }) => {
  await page.goto("/tuner");
  await pressButtons(page, /^Instrument/);
  await page.getByRole("radio", { name: /^Guitar · Standard/ }).click();
  await waitForText(page, "108.0 Hz");
  await expect(page.getByText("Tune up")).toBeVisible();
  await page.getByRole("button", { name: "A 2 string, sounding, tuned" }).waitFor();
  await expect(page.getByRole("img", { name: "A 2", exact: true })).toBeVisible();
});
