import { screen, waitFor } from 'expo-router/testing-library';
import { seedUser } from '../support/emulators';
import { renderApp } from '../support/renderApp';

it('opens the disclaimer on first launch', async () => {
  await renderApp();

  await waitFor(() => expect(screen).toHavePathname('/disclaimer'));
});

it('opens sign-in once the disclaimer is accepted', async () => {
  await renderApp({ hasAcceptedDisclaimer: true });

  await waitFor(() => expect(screen).toHavePathname('/sign-in'));
});

it('opens a linked tab for a signed-in user', async () => {
  await renderApp({ user: await seedUser(), path: '/account' });

  await waitFor(() => expect(screen).toHaveSegments(['(app)', '(tabs)', 'account']));
});

it('calls functions as the same user after a restart', async () => {
  const user = await seedUser();
  const app = await renderApp({ user });

  await app.restart();
  await screen.findByText('Add your first portfolio.');

  const request = { userId: user.id, cursor: null, mutations: [] };
  expect((await app.services.api.call('sync', request)).account.id).toBe(user.id);
});
