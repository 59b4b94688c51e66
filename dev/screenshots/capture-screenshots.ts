import { type Browser, chromium } from "@playwright/test";
import { mkdirSync, readdirSync } from "node:fs";
import { join } from "node:path";
import { parseArgs } from "node:util";

import { getChromiumOptions } from "../chromium";
import { PROJECT_DIRECTORY } from "../paths";
import { startPreviewServer } from "../preview-server";
import { writeContactSheet } from "./contact-sheet";
import type { Scene } from "./scene";
import { WINDOWS } from "./windows";

const OUTPUT_DIRECTORY = join(PROJECT_DIRECTORY, "screenshots");
const SCENE_DIRECTORY = join(__dirname, "scenes");
const COLOR_SCHEMES = ["dark", "light"] as const;
/** Longer than a sheet's animation and the layout passes after a resize. */
const SETTLE_TIME_MS = 700;

const { values: options } = parseArgs({
  options: {
    filter: { type: "string", default: "" },
    "font-scale": { type: "string" },
    workers: { type: "string", default: "2" },
    "skip-export": { type: "boolean", default: false },
  },
});

async function loadScenes(): Promise<Scene[]> {
  const modules = await Promise.all(
    readdirSync(SCENE_DIRECTORY).map((fileName) => import(join(SCENE_DIRECTORY, fileName))),
  );
  return modules
    .flatMap((module): Scene[] => module.scenes)
    .filter(({ name }) => new RegExp(options.filter).test(name));
}

async function captureScene(browser: Browser, baseURL: string, scene: Scene): Promise<void> {
  const page = await browser.newPage({
    baseURL,
    viewport: WINDOWS[0].size,
    deviceScaleFactor: 1.5,
    colorScheme: "dark",
  });
  page.setDefaultTimeout(20_000);
  page.on("pageerror", (error) => console.error(`${scene.name}: ${error.stack}`));
  const devtools = await page.context().newCDPSession(page);
  try {
    const url = new URL(scene.path, baseURL);
    if (options["font-scale"]) url.searchParams.set("fontScale", options["font-scale"]);
    await page.goto(url.href);
    await page.getByRole("heading").or(page.getByRole("button")).first().waitFor();
    await scene.prepare?.(page);
    const images: Buffer[] = [];
    for (const { size, insets } of WINDOWS) {
      await devtools.send("Emulation.setSafeAreaInsetsOverride", { insets });
      await page.setViewportSize(size);
      await page.waitForTimeout(SETTLE_TIME_MS);
      for (const colorScheme of COLOR_SCHEMES) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(SETTLE_TIME_MS / 4);
        const fileName = `${scene.name}-${size.width}x${size.height}-${colorScheme}.png`;
        images.push(await page.screenshot({ path: join(OUTPUT_DIRECTORY, fileName) }));
      }
    }
    await writeContactSheet(browser, images, join(OUTPUT_DIRECTORY, "overview", `${scene.name}.png`));
  } finally {
    await page.close();
  }
}

async function captureScreenshots(): Promise<void> {
  if (!options["skip-export"]) await import("../export-preview");
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const server = await startPreviewServer();
  const browser = await chromium.launch(getChromiumOptions());
  const pendingScenes = await loadScenes();

  async function capturePendingScenes(): Promise<void> {
    for (let scene = pendingScenes.shift(); scene; scene = pendingScenes.shift()) {
      try {
        await captureScene(browser, server.url, scene);
        console.log(`Captured ${scene.name}`);
      } catch (error) {
        console.error(`Scene "${scene.name}" failed:`, error);
        process.exitCode = 1;
      }
    }
  }

  await Promise.all(Array.from({ length: Number(options.workers) }, capturePendingScenes));
  await browser.close();
  server.close();
}

void captureScreenshots();
