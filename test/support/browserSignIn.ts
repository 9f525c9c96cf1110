import { randomUUID } from 'node:crypto';
import type { Page } from 'playwright-core';
import { getDevMailboxReference } from '@/dev/functions/devMailer';
import { getAppFirestore } from './emulators';

/** Asks for a code for a new address on the sign-in screen, and returns the code that was sent. */
export async function requestSignInCode(page: Page) {
  const email = `investor-${randomUUID().slice(0, 8)}@example.com`;
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByRole('textbox', { name: 'Sign-in code' }).waitFor();
  const mailbox = await getDevMailboxReference(getAppFirestore(), email).get();
  return { email, code: mailbox.get('code') as string };
}
