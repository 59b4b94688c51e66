import { defineConfig } from "@playwright/test";

import { getChromiumOptions } from "./dev/chromium";

export default defineConfig({
  testDir: "test/browser",
  globalSetup: "./test/browser/serve-preview.ts",
  // The audio tests run in real time, and would disturb each other.
  workers: 1,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: true,
  reporter: "list",
  use: {
    baseURL: process.env.PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    launchOptions: getChromiumOptions(),
  },
});
