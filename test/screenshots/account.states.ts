import { openApp } from '../support/browser';
import { seedUser } from '../support/emulators';
import { createEmail } from '../support/signIn';
import { fillFields, pressButton, waitForText } from './actions';
import { captureState, failCallable, stallCallable } from './capture';

it('free plan and deletion', async () => {
  const user = await seedUser({ analysesUsed: 1, email: createEmail() });
  const page = await openApp({ user, path: '/account' });
  await waitForText(page, 'Free plan');
  await captureState(page, 'account');

  await pressButton(page, 'Sign out');
  await captureState(page, 'account-sign-out');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Delete account');
  await captureState(page, 'delete-account');

  await pressButton(page, 'Delete my account');
  await captureState(page, 'delete-account-confirmation');

  await failCallable(page, 'deleteAccount', 'network');
  await pressButton(page, 'Delete permanently');
  await waitForText(page, 'We couldn’t reach Squall');
  await captureState(page, 'delete-account-error');
});

it('quota reached and a long address', async () => {
  const email = `self-managed.superannuation.fund.${createEmail()}`;
  const user = await seedUser({ analysesUsed: 3, email });
  const page = await openApp({ user, path: '/account' });
  await waitForText(page, 'Free plan');
  await captureState(page, 'account-quota-reached');
});

it('subscriber with an unsent edit', async () => {
  const user = await seedUser({ plan: 'pro', analysesUsed: 12, email: createEmail() });
  const page = await openApp({ user, path: '/account' });
  await waitForText(page, 'Squall Pro');
  await captureState(page, 'account-pro');

  await page.getByRole('tab', { name: 'Portfolios' }).click();
  await page.context().setOffline(true);
  await pressButton(page, 'New');
  await fillFields(page, { Name: 'Growth' });
  await pressButton(page, 'Create portfolio');
  await waitForText(page, 'Add your stocks');
  await page.getByLabel(/back$/).last().click();
  await page.getByRole('tab', { name: 'Account' }).click();
  await pressButton(page, 'Sign out');
  await captureState(page, 'account-sign-out-unsent');
});

it('loading', async () => {
  const page = await openApp({
    user: await seedUser(),
    path: '/account',
    preparePage: (newPage) => stallCallable(newPage, 'sync'),
  });
  await page.getByRole('progressbar', { name: 'Loading your plan' }).waitFor();
  await captureState(page, 'account-loading');
});

it('load failure', async () => {
  const modes = { network: 'offline' } as const;
  const page = await openApp({ user: await seedUser(), path: '/account', modes });
  await waitForText(page, 'Couldn’t load your plan');
  await captureState(page, 'account-error');
});
