import type { Browser } from "@playwright/test";

/** The left edge, top edge and width of each capture: dark then light, in the order of `WINDOWS`. */
const FRAMES = [
  [10, 10, 390],
  [410, 10, 390],
  [810, 10, 320],
  [1140, 10, 320],
  [10, 864, 720],
  [740, 864, 720],
  [10, 1207, 720],
  [740, 1207, 720],
];

/** Writes one image that holds every capture of a scene. */
export async function writeContactSheet(browser: Browser, images: Buffer[], outputPath: string): Promise<void> {
  const page = await browser.newPage({ viewport: { width: 1470, height: 1720 } });
  const elements = FRAMES.map(
    ([left, top, width], index) =>
      `<img src="data:image/png;base64,${images[index]?.toString("base64")}" style="position:absolute;left:${left}px;top:${top}px;width:${width}px">`,
  );
  await page.setContent(`<body style="background:#777">${elements.join("")}</body>`);
  await page.screenshot({ path: outputPath });
  await page.close();
}
