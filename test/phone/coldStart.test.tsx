import { getLinkingURL } from 'expo-linking';
import { screen, waitFor } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import { pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { seedUserWithLink } from '../support/savedResultFixtures';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  getLinkingURL: jest.fn(),
}));

const HOLDING_NAME = /ASX · BHP Group/;

/** expo-router reads the URL from expo-linking on iOS, and from React Native on Android. */
function launchFromUrl(url, options) {
  jest.mocked(getLinkingURL).mockReturnValue(url);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
  return renderApp({ ...options, path: null });
}

it.each([
  'https://squall.example/s/TOKEN',
  'https://squall.example/s/TOKEN/?utm_source=chat',
  'squall://s/TOKEN',
])('shows the result at %s on a first launch', async (urlTemplate) => {
  const { token } = await seedUserWithLink();

  await launchFromUrl(urlTemplate.replace('TOKEN', token), {});

  expect(await screen.findByRole('button', { name: HOLDING_NAME })).toBeOnTheScreen();
});

it('leads a signed-in user from the result to their portfolios', async () => {
  const { user, token } = await seedUserWithLink();
  await launchFromUrl(`https://squall.example/s/${token}`, { user });
  await screen.findByRole('button', { name: HOLDING_NAME });

  await pressButton('Get the app');

  await waitFor(() => expect(screen).toHavePathname('/'));
});
