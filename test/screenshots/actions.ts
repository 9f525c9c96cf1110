import type { Page } from 'playwright-core';

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Replaces the text of each field, by label. */
export async function fillFields(page: Page, textsByLabel: Record<string, string>) {
  for (const [name, text] of Object.entries(textsByLabel)) {
    await page.getByRole('textbox', { name, exact: true }).fill(text);
  }
}

/** Ignores the screens beneath the current one, which stay in the document. */
export function waitForText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}
