import type { BillingMode } from '@/dev/fakeBilling';
import { openApp } from '../support/browser';
import { seedUser } from '../support/emulators';
import { pressButton, waitForText } from './actions';
import { captureState, failCallable } from './capture';

async function openPaywall(billing: BillingMode, reason = 'quota_exceeded') {
  return openApp({ user: await seedUser(), path: `/paywall?reason=${reason}`, modes: { billing } });
}

it('plans, restore and offline', async () => {
  const page = await openPaywall('succeed');
  await waitForText(page, 'Save 33%');
  await captureState(page, 'paywall');

  await page.getByRole('link', { name: 'Restore purchases' }).click();
  await waitForText(page, 'no subscription to restore');
  await captureState(page, 'paywall-nothing-to-restore');

  await page.context().setOffline(true);
  await waitForText(page, 'Reconnect to subscribe');
  await captureState(page, 'paywall-offline');
});

it('slow store', async () => {
  const page = await openPaywall('slow', 'portfolio_limit');
  await waitForText(page, 'Loading prices');
  await captureState(page, 'paywall-loading');

  await pressButton(page, /^Subscribe for/);
  await captureState(page, 'paywall-purchasing');
});

it.each<[BillingMode, string]>([
  ['cancel', 'Purchase cancelled'],
  ['pending', 'Waiting for the store'],
  ['fail', 'The purchase didn’t go through'],
])('purchase outcome %s', async (billing, expectedText) => {
  const page = await openPaywall(billing, 'upgrade');
  await pressButton(page, /^Subscribe for/);
  await waitForText(page, expectedText);
  await captureState(page, `paywall-${billing}`);
});

it('unverified purchase', async () => {
  const page = await openPaywall('succeed');
  await failCallable(page, 'verifyPurchase', 'network');
  await pressButton(page, /^Subscribe for/);
  await waitForText(page, 'Your payment is safe');
  await captureState(page, 'paywall-unverified');
});

it('store unavailable', async () => {
  const page = await openPaywall('unavailable');
  await waitForText(page, 'The store isn’t available');
  await captureState(page, 'paywall-store-unavailable');
});

it('subscriber', async () => {
  const page = await openApp({ user: await seedUser({ plan: 'pro' }), path: '/paywall' });
  await waitForText(page, 'You have Pro');
  await captureState(page, 'paywall-pro');
});
