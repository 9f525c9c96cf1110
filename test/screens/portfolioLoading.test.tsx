import { screen, waitFor } from 'expo-router/testing-library';
import { AppError } from '@/domain/errors';
import { buildPortfolio } from '../builders';
import { seedPortfolio } from '../seed';
import { getAppFirestore, seedUser } from '../support/emulators';
import { neverRespond } from '../support/fakeRunApi';
import { fillFields, pressButton } from '../support/interactions';
import { interceptCallables } from '../support/interceptCallables';
import { renderApp } from '../support/renderApp';

const portfolio = buildPortfolio();
const detailPath = `/portfolio/${portfolio.id}`;

/** Returns the controls, whose `syncMode` decides how each later `sync` call ends. */
async function renderWithSyncMode(syncMode: 'succeed' | 'fail' | 'stall', path = '/') {
  const user = await seedUser();
  await seedPortfolio(getAppFirestore(), user.id, portfolio);
  const controls = { syncMode };
  await renderApp({
    user,
    path,
    services: interceptCallables({
      sync(callServer) {
        if (controls.syncMode === 'succeed') return callServer();
        if (controls.syncMode === 'stall') return neverRespond();
        throw new AppError('network', 'sync is unreachable');
      },
    }),
  });
  return controls;
}

async function renderWithUnsentEdit() {
  const controls = await renderWithSyncMode('succeed', `${detailPath}/settings`);
  await fillFields({ Name: 'Retirement' });
  controls.syncMode = 'fail';
  await pressButton('Save changes');
  return controls;
}

it.each([
  ['Loading portfolios', '/'],
  ['Loading portfolio', detailPath],
])('shows the skeleton "%s" during the first sync', async (name, path) => {
  await renderWithSyncMode('stall', path);

  expect(await screen.findByRole('progressbar', { name })).toBeOnTheScreen();
});

it.each([
  ['Couldn’t load your portfolios', '/'],
  ['Couldn’t load your portfolio', detailPath],
])('says "%s" after a failed first sync', async (name, path) => {
  await renderWithSyncMode('fail', path);

  expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
});

it('loads the portfolios on Try again', async () => {
  const controls = await renderWithSyncMode('fail');
  await screen.findByText('Couldn’t load your portfolios');
  controls.syncMode = 'succeed';

  await pressButton('Try again');

  expect(await screen.findByText('A$450.00')).toBeOnTheScreen();
});

it('counts the unsent edits after a failed sync', async () => {
  await renderWithUnsentEdit();

  expect(await screen.findByText('1 change not synced yet')).toBeOnTheScreen();
});

it('removes the sync failure banner after Sync now succeeds', async () => {
  const controls = await renderWithUnsentEdit();
  await screen.findByText('1 change not synced yet');
  controls.syncMode = 'succeed';

  await pressButton('Sync now');

  await waitFor(() => expect(screen.queryByRole('button', { name: 'Sync now' })).toBeNull());
});
