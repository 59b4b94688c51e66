import { pressButtons } from "../../page-actions";
import type { Scene } from "../scene";

export const scenes: Scene[] = [
  { name: "settings", path: "/settings" },
  {
    name: "settings-about",
    path: "/settings",
    prepare: (page) => page.getByRole("button", { name: "Open-source licences" }).scrollIntoViewIfNeeded(),
  },
  { name: "settings-licences", path: "/licences" },
  {
    name: "settings-licence-text",
    path: "/licences",
    prepare: (page) => pressButtons(page, /^@expo-google-fonts\/geist-mono/),
  },
  {
    name: "settings-save-failed",
    path: "/settings?storage=full",
    async prepare(page) {
      await page.getByRole("switch", { name: "Haptic accents" }).click();
      await page.getByRole("alert").waitFor();
    },
  },
];
