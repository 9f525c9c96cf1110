import { router } from 'expo-router';
import { act, screen, userEvent } from 'expo-router/testing-library';
import { seedUser } from '../support/emulators';
import { renderApp } from '../support/renderApp';

function findAgreeButton() {
  return screen.findByRole('button', { name: 'I understand and agree' });
}

it.each(['/', '/scenarios', '/saved', '/account', '/sign-in', '/delete-account'])(
  'acceptance 12: a first launch at %s shows the disclaimer and no tabs',
  async (path) => {
    await renderApp({ path });

    expect(await findAgreeButton()).toBeOnTheScreen();
    expect(screen.queryByText('Portfolios')).toBeNull();
  },
);

it('acceptance 12: a link that arrives while the disclaimer is open does not leave it', async () => {
  await renderApp();
  await findAgreeButton();

  await act(async () => router.navigate('/account'));

  expect(screen).toHavePathname('/disclaimer');
});

it('acceptance 12: a restart does not skip the disclaimer', async () => {
  const app = await renderApp();
  await findAgreeButton();

  await app.restart('/account');

  expect(await findAgreeButton()).toBeOnTheScreen();
});

it('acceptance 12: a signed-in user reaches the tabs only after accepting', async () => {
  await renderApp({ user: await seedUser(), hasAcceptedDisclaimer: false, path: '/account' });
  const agreeButton = await findAgreeButton();
  expect(screen.queryByText('Scenarios')).toBeNull();

  await userEvent.press(agreeButton);

  expect(await screen.findByText(/Add your first portfolio/)).toBeOnTheScreen();
});

it('names the AI provider and the data that it receives', async () => {
  await renderApp({
    services: ({ config }) => ({ config: { ...config, aiProviderName: 'Example AI' } }),
  });

  expect(
    await screen.findByText(/You agree to send your scenario, tickers and weights to Example AI/),
  ).toBeOnTheScreen();
});

it('opens sign-in after a restart once the disclaimer is accepted', async () => {
  const app = await renderApp();
  await userEvent.press(await findAgreeButton());

  await app.restart();

  expect(await screen.findByRole('heading', { name: 'Sign in to Squall' })).toBeOnTheScreen();
});
