import type { Scene } from "../scene";

export const scenes: Scene[] = [
  { name: "settings", path: "/settings" },
  {
    name: "settings-save-failed",
    path: "/settings?storage=full",
    async prepare(page) {
      await page.getByRole("switch", { name: "Haptic accents" }).click();
      await page.getByRole("alert").waitFor();
    },
  },
];
