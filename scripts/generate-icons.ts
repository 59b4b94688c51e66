import { chromium } from "@playwright/test";
import { readFileSync } from "node:fs";
import { join } from "node:path";

import { COLORS } from "@/theme/colors";
import { getChromiumOptions } from "@dev/chromium";

const ICON_DIRECTORY = join(__dirname, "../assets/icons");
const SIZE_PX = 1024;
/** Android's launchers and splash screen mask all but the central 61% of an image. */
const MASKED_SCALE = 0.66;

const ICONS = [
  { name: "icon", scale: 1, color: COLORS.dark.foregroundHigh, background: COLORS.dark.background },
  { name: "mark-on-dark", scale: MASKED_SCALE, color: COLORS.dark.foregroundHigh, background: "none" },
  { name: "mark-on-light", scale: MASKED_SCALE, color: COLORS.light.foregroundHigh, background: "none" },
];

async function generateIcons(): Promise<void> {
  const markSvg = readFileSync(join(ICON_DIRECTORY, "mark.svg"), "utf8");
  const browser = await chromium.launch(getChromiumOptions());
  const page = await browser.newPage({ viewport: { width: SIZE_PX, height: SIZE_PX } });
  for (const { name, scale, color, background } of ICONS) {
    await page.setContent(
      `<body style="margin:0;color:${color};background:${background}"><div style="display:grid;scale:${scale}">${markSvg}</div></body>`,
    );
    await page.screenshot({ path: join(ICON_DIRECTORY, `${name}.png`), omitBackground: background === "none" });
  }
  await browser.close();
}

void generateIcons();
