import { randomUUID } from 'node:crypto';
import type { Page } from 'playwright-core';
import { getDevMailboxReference } from '@/dev/functions/devMailer';
import { getAppFirestore } from './emulators';

export function createEmail() {
  return `investor-${randomUUID().slice(0, 8)}@example.com`;
}

/** Gives a device a client address of its own, as Cloud Run does, so tests share no rate limit. */
export function createClientHeaders() {
  return { 'x-forwarded-for': `2001:db8::${randomUUID().slice(9, 23).replaceAll('-', ':')}` };
}

/** Returns the latest code that the emulated functions sent to `email`. */
export async function readSignInCode(email: string): Promise<string> {
  return (await getDevMailboxReference(getAppFirestore(), email).get()).get('code');
}

/** Submits a new address on the browser preview's sign-in screen, and returns it with its code. */
export async function requestSignInCode(page: Page) {
  const email = createEmail();
  await page.setExtraHTTPHeaders(createClientHeaders());
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByRole('textbox', { name: 'Sign-in code' }).waitFor();
  return { email, code: await readSignInCode(email) };
}
