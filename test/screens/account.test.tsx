import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import { act, screen, waitFor } from 'expo-router/testing-library';
import type { UserRecord } from '@/domain/account/account';
import { AppError } from '@/domain/errors';
import { getUserReference } from '@/functions/src/collections';
import type { AppServices } from '@/lib/services';
import { buildPortfolio, TEST_TIMESTAMP } from '../builders';
import { seedPortfolio } from '../seed';
import { getAppFirestore, seedUser } from '../support/emulators';
import { fillFields, pressButton, pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openURL: jest.fn(async () => true),
}));

async function openAccount(userOverrides: Partial<UserRecord> = {}) {
  const user = await seedUser(userOverrides);
  await seedPortfolio(getAppFirestore(), user.id, buildPortfolio());
  const app = await renderApp({ user, path: '/account' });
  await screen.findByText(user.email);
  return { app, user };
}

function findSignInScreen() {
  return screen.findByRole('heading', { name: 'Sign in to Squall' });
}

async function listUserKeys({ storage }: AppServices, userId: string) {
  return (await storage.getAllKeys()).filter((key) => key.includes(userId));
}

async function hasUserRecord(userId: string) {
  return (await getUserReference(getAppFirestore(), userId).get()).exists;
}

describe('the plan', () => {
  it('shows a free user’s quota and its reset date', async () => {
    await openAccount({ analysesUsed: 2, quotaResetAt: '2099-02-15T00:00:00.000Z' });

    expect(screen.getByRole('heading', { name: 'Free plan' })).toBeOnTheScreen();
    expect(screen.getByText('2 of 3 analyses used')).toBeOnTheScreen();
    expect(screen.getByText(/^1 left · resets 1[45] Feb 2099/)).toBeOnTheScreen();
  });

  it('shows a subscriber’s quota and no upgrade', async () => {
    await openAccount({ plan: 'pro', analysesUsed: 12 });

    expect(screen.getByText('12 of 100 analyses used')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Upgrade to Pro' })).toBeNull();
  });

  it('offers a retry when it has never loaded', async () => {
    await renderApp({ user: await seedUser(), path: '/account', isOnline: false });

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});

it.each([
  ['Upgrade to Pro', '/paywall?reason=upgrade'],
  ['Shared links', '/links'],
])('%s opens %s', async (name, expectedPath) => {
  await openAccount();

  await pressButton(name);

  expect(screen).toHavePathnameWithParams(expectedPath);
});

it.each([
  ['Terms of use', /\/terms$/],
  ['Privacy policy', /\/privacy$/],
  ['Manage subscription', /\/account\/subscriptions$/],
])('%s opens its web page', async (name, expectedUrl) => {
  await openAccount();

  await pressControl('link', name);

  expect(openURL).toHaveBeenLastCalledWith(expect.stringMatching(expectedUrl));
});

describe('Restore purchases', () => {
  it('says when there is nothing to restore', async () => {
    await openAccount();

    await pressButton('Restore purchases');

    expect(await screen.findByText(/no subscription to restore/)).toBeOnTheScreen();
  });

  it('shows the restored plan', async () => {
    const { app, user } = await openAccount();
    await app.services.billing.purchase('pro_annual', user.id);

    await pressButton('Restore purchases');

    expect(await screen.findByRole('heading', { name: 'Squall Pro' })).toBeOnTheScreen();
  });

  it('says when the store is unavailable', async () => {
    const { app } = await openAccount();
    const error = new AppError('store_unavailable', 'Simulated failure');
    jest.spyOn(app.services.billing, 'restore').mockRejectedValue(error);

    await pressButton('Restore purchases');

    expect(await screen.findByText('The store isn’t available right now.')).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  it('removes the user’s data from the device', async () => {
    const { app, user } = await openAccount();
    await waitFor(async () => expect(await listUserKeys(app.services, user.id)).not.toEqual([]));

    await pressButton('Sign out');
    await pressButton('Sign out of Squall');

    await findSignInScreen();
    expect(await listUserKeys(app.services, user.id)).toEqual([]);
  });

  it('warns about an unsent edit', async () => {
    const { app } = await openAccount({ plan: 'pro' });
    await app.setOnline(false);
    await act(async () => router.push('/portfolio/new'));
    await fillFields({ Name: 'Growth' });
    await pressButton('Create portfolio');
    await screen.findByText(/Add holding/);
    await act(async () => router.dismissTo('/account'));

    await pressButton('Sign out');

    expect(await screen.findByText('Lose 1 unsent change?')).toBeOnTheScreen();
  });
});

describe('account deletion', () => {
  async function openDeletion() {
    const context = await openAccount();
    await pressButton('Delete account');
    return context;
  }

  async function confirmDeletion() {
    await pressButton('Delete my account');
    await pressButton('Delete permanently');
  }

  it('says that store billing continues', async () => {
    await openDeletion();

    expect(await screen.findByText('Store billing continues')).toBeOnTheScreen();
  });

  it('removes the account from the server and the device', async () => {
    const { app, user } = await openDeletion();

    await confirmDeletion();

    await screen.findByText('Your account has been deleted.');
    await findSignInScreen();
    expect(await hasUserRecord(user.id)).toBe(false);
    expect(await listUserKeys(app.services, user.id)).toEqual([]);
  });

  it('succeeds on a second attempt after a network failure', async () => {
    const { app, user } = await openDeletion();
    const { api } = app.services;
    const callFunction = api.call;
    const callSpy = jest.spyOn(api, 'call').mockImplementation(async (name, input) => {
      if (name === 'deleteAccount') throw new AppError('network', 'No response');
      return callFunction(name, input);
    });
    await confirmDeletion();
    await screen.findByText(/We couldn’t reach Squall/);
    callSpy.mockRestore();

    await confirmDeletion();

    await findSignInScreen();
    expect(await hasUserRecord(user.id)).toBe(false);
  });

  it('is completed at launch after an interruption', async () => {
    const user = await seedUser({ deletionStartedAt: TEST_TIMESTAMP });

    await renderApp({ user });

    await findSignInScreen();
    expect(await hasUserRecord(user.id)).toBe(false);
  });

  it('is unavailable offline', async () => {
    const { app } = await openDeletion();
    await app.setOnline(false);

    await pressButton('Delete my account');

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  });
});
