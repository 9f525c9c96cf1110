import { act, waitFor } from 'expo-router/testing-library';
import { AppState } from 'react-native';
import { getUserReference } from '@/functions/src/collections';
import { buildPortfolio } from '../builders';
import { seedPortfolio } from '../seed';
import { getAppFirestore, seedUser } from '../support/emulators';
import { renderApp } from '../support/renderApp';

function enterForeground() {
  const listeners = jest.mocked(AppState.addEventListener).mock.calls;
  return act(async () => listeners.forEach(([, listener]) => listener('active')));
}

it('signs out and clears only that user’s keys on finding the account deleted', async () => {
  const user = await seedUser();
  const portfolio = await seedPortfolio(getAppFirestore(), user.id, buildPortfolio());
  const { storage, session } = (await renderApp({ user })).services;
  const listUserKeys = async () =>
    (await storage.getAllKeys()).filter((key) => key.startsWith('user/'));
  const onUserChange = jest.fn();
  session.subscribe(onUserChange);
  await storage.setItem('user/other/queue/1', '{}');
  await waitFor(async () =>
    expect(await listUserKeys()).toContain(`user/${user.id}/portfolio/${portfolio.id}`),
  );

  await getUserReference(getAppFirestore(), user.id).delete();
  await enterForeground();

  await waitFor(() => expect(onUserChange).toHaveBeenLastCalledWith(null));
  expect(await listUserKeys()).toEqual(['user/other/queue/1']);
});
