import type { Page } from "@playwright/test";

/** Presses the buttons with these accessible names, in order. */
export async function pressButtons(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await page.getByRole("button", { name, exact: true }).first().click();
}

export function waitForText(page: Page, text: string | RegExp): Promise<void> {
  return page.getByText(text).first().waitFor();
}
