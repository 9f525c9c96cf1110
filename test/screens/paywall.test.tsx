import { openURL } from 'expo-linking';
import { act, screen, waitFor } from 'expo-router/testing-library';
import { createFakeBilling, type BillingMode } from '@/dev/fakeBilling';
import type { Plan } from '@/domain/account/account';
import { AppError } from '@/domain/errors';
import { getUserReference } from '@/functions/src/collections';
import { unavailableBilling, type Billing } from '@/lib/billing';
import { createDeferred } from '../support/deferred';
import { getAppFirestore, seedUser } from '../support/emulators';
import { pressButton, pressControl } from '../support/interactions';
import { interceptCallables } from '../support/interceptCallables';
import { renderApp } from '../support/renderApp';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openURL: jest.fn(async () => true),
}));

const SUBSCRIBE_LABEL = 'Subscribe for A$79.99 a year';

interface PaywallOptions {
  path?: string;
  plan?: Plan;
  mode?: BillingMode;
  /** Replaces methods of the fake store. */
  wrapBilling?: (billing: Billing) => Partial<Billing>;
}

async function renderPaywall({
  path = '/paywall',
  plan = 'free',
  mode = 'succeed',
  wrapBilling,
}: PaywallOptions = {}) {
  const user = await seedUser({ plan });
  const controls = { mode, isVerificationReachable: true };
  const interceptVerification = interceptCallables({
    verifyPurchase: (callServer) =>
      controls.isVerificationReachable
        ? callServer()
        : Promise.reject(new AppError('network', 'verifyPurchase is unreachable')),
  });
  const app = await renderApp({
    user,
    path,
    services: (defaults) => {
      const billing = createFakeBilling({ ...defaults, getMode: () => controls.mode });
      return {
        billing: { ...billing, ...wrapBilling?.(billing) },
        ...interceptVerification(defaults),
      };
    },
  });
  const userReference = getUserReference(getAppFirestore(), user.id);
  return { app, user, controls, readPlan: async () => (await userReference.get()).get('plan') };
}

/** Holds the store's payment sheet open until `completePayment` is called. */
async function renderWithOpenSheet() {
  const payment = createDeferred();
  const onPurchase = jest.fn(() => payment.promise);
  await renderPaywall({
    wrapBilling: ({ purchase }) => ({
      purchase: (...args) => onPurchase().then(() => purchase(...args)),
    }),
  });
  await pressButton(SUBSCRIBE_LABEL);
  return { onPurchase, completePayment: () => act(async () => payment.resolve()) };
}

describe('offer', () => {
  it("shows the store's prices and the saving, with the annual plan selected", async () => {
    await renderPaywall();
    const name = 'Annual, A$79.99 a year, Save 33%, A$6.67 a month';
    expect(await screen.findByRole('radio', { name })).toBeChecked();
    expect(screen.getByRole('radio', { name: /^Monthly, A\$9.99 a month/ })).not.toBeChecked();
  });

  it.each([
    ['portfolio_limit', 'The free plan includes one portfolio.'],
    ['quota_exceeded', 'You’ve used this month’s 3 free analyses.'],
    ['upgrade', 'Test more scenarios on more portfolios.'],
  ])('explains reason %s', async (reason, expectedText) => {
    await renderPaywall({ path: `/paywall?reason=${reason}` });
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('shows a placeholder while the plans load', async () => {
    await renderPaywall({ wrapBilling: () => ({ getPlans: () => new Promise(() => {}) }) });
    expect(await screen.findByRole('progressbar', { name: 'Loading plans' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Loading prices…' })).toBeDisabled();
  });

  it.each([
    ['the release build', unavailableBilling],
    ['a store without plans', { getPlans: async () => [] }],
  ])('reports the store as unavailable for %s', async (_description, billing) => {
    await renderPaywall({ wrapBilling: () => billing });
    expect(await screen.findByText('The store isn’t available')).toBeOnTheScreen();
  });

  it('loads the plans on Try again once the store is available', async () => {
    const { controls } = await renderPaywall({ mode: 'unavailable' });
    await screen.findByText('The store isn’t available');
    controls.mode = 'succeed';
    await pressButton('Try again');
    expect(await screen.findByRole('button', { name: SUBSCRIBE_LABEL })).toBeOnTheScreen();
  });

  it('offers a subscriber the store settings instead of a second subscription', async () => {
    await renderPaywall({ plan: 'pro' });
    await pressButton('Manage subscription');
    expect(openURL).toHaveBeenLastCalledWith(expect.stringMatching(/\/account\/subscriptions$/));
    expect(screen.queryByRole('radio')).toBeNull();
  });

  it.each(['Terms', 'Privacy'])('links to %s', async (name) => {
    const { app } = await renderPaywall();
    await pressControl('link', name);
    expect(openURL).toHaveBeenLastCalledWith(
      `${app.services.config.publicBaseUrl}/${name.toLowerCase()}`,
    );
  });
});

describe('purchase', () => {
  it('buys the selected plan for the signed-in user', async () => {
    const purchase = jest.fn(async () => ({ status: 'cancelled' as const }));
    const { user } = await renderPaywall({ wrapBilling: () => ({ purchase }) });
    await pressControl('radio', /^Monthly/);
    await pressButton('Subscribe for A$9.99 a month');
    expect(purchase).toHaveBeenCalledWith('pro_monthly', user.id);
  });

  it('ignores a second tap while purchasing', async () => {
    const { onPurchase } = await renderWithOpenSheet();
    await pressButton('Completing your purchase…');
    expect(onPurchase).toHaveBeenCalledTimes(1);
  });

  it('does not navigate when it completes after the paywall was closed', async () => {
    const { completePayment } = await renderWithOpenSheet();
    await pressButton('Close');
    await pressButton('New');
    await completePayment();
    await screen.findByText('Welcome to Squall Pro.');
    expect(screen).toHavePathname('/portfolio/new');
  });

  it.each<[BillingMode, RegExp]>([
    ['cancel', /^Purchase cancelled/],
    ['pending', /^Your payment needs approval/],
    ['fail', /^The purchase didn’t go through/],
  ])('stays on the free plan and explains mode %s', async (mode, expectedText) => {
    const { readPlan } = await renderPaywall({ mode });
    await pressButton(SUBSCRIBE_LABEL);
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(await readPlan()).toBe('free');
  });

  it('is not offered again while a payment awaits approval', async () => {
    await renderPaywall({ mode: 'pending' });
    await pressButton(SUBSCRIBE_LABEL);
    await screen.findByRole('button', { name: 'Done' });
    expect(screen.queryByRole('button', { name: SUBSCRIBE_LABEL })).not.toBeOnTheScreen();
  });

  it('is not started while offline', async () => {
    const purchase = jest.fn();
    const { app } = await renderPaywall({ wrapBilling: () => ({ purchase }) });
    await app.setOnline(false);
    await pressButton(SUBSCRIBE_LABEL);
    expect(screen.getByText(/Reconnect to subscribe/)).toBeOnTheScreen();
    expect(purchase).not.toHaveBeenCalled();
  });
});

describe('payment whose verification failed', () => {
  async function renderUnverifiedPayment() {
    const paywall = await renderPaywall();
    paywall.controls.isVerificationReachable = false;
    await pressButton(SUBSCRIBE_LABEL);
    await screen.findByText('Your payment is safe');
    paywall.controls.isVerificationReachable = true;
    return paywall;
  }

  it('offers no second purchase', async () => {
    await renderUnverifiedPayment();
    expect(screen.queryByRole('button', { name: SUBSCRIBE_LABEL })).toBeNull();
  });

  it('is verified on request', async () => {
    const { readPlan } = await renderUnverifiedPayment();
    await pressButton('Switch on Pro');
    await waitFor(() => expect(screen).toHavePathname('/'));
    expect(await readPlan()).toBe('pro');
  });

  it('is resent at the next launch', async () => {
    const { app } = await renderUnverifiedPayment();
    await app.restart('/paywall');
    expect(await screen.findByText('You have Pro')).toBeOnTheScreen();
  });

  it('is resent on reconnect', async () => {
    const { app } = await renderUnverifiedPayment();
    await app.setOnline(false);
    await app.setOnline(true);
    expect(await screen.findByText('You have Pro')).toBeOnTheScreen();
  });
});

describe('restore', () => {
  it('says when there is nothing to restore', async () => {
    await renderPaywall();
    await pressControl('link', 'Restore purchases');
    expect(await screen.findByText(/no subscription to restore/)).toBeOnTheScreen();
  });

  it("grants Pro from the store account's subscription and closes the paywall", async () => {
    const { app, user, readPlan } = await renderPaywall();
    await app.services.billing.purchase('pro_annual', user.id);
    await pressControl('link', 'Restore purchases');
    await waitFor(() => expect(screen).toHavePathname('/'));
    expect(await readPlan()).toBe('pro');
  });

  it('says when the subscription belongs to another account', async () => {
    const { app } = await renderPaywall();
    await app.services.billing.purchase('pro_annual', (await seedUser()).id);
    await pressControl('link', 'Restore purchases');
    expect(await screen.findByText(/belongs to another Squall account/)).toBeOnTheScreen();
  });
});
