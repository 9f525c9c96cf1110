import { screen, waitFor } from 'expo-router/testing-library';
import { buildPortfolio } from '../builders';
import { pressButton } from '../support/interactions';
import { renderPortfolioApp } from '../support/portfolioApp';

async function renderFreeUserWithPortfolio() {
  await renderPortfolioApp({ portfolios: [buildPortfolio({ name: 'Long term' })] });
  await screen.findByText('Long term');
}

it('acceptance 2: a free user with one portfolio taps New and sees the paywall', async () => {
  await renderFreeUserWithPortfolio();

  await pressButton('New');

  expect(await screen.findByRole('heading', { name: 'Squall Pro' })).toBeOnTheScreen();
  expect(screen.getByText('The free plan includes one portfolio.')).toBeOnTheScreen();
  expect(await screen.findAllByRole('radio')).toHaveLength(2);
});

it('returns to Portfolios after a purchase, where New opens the form at once', async () => {
  await renderFreeUserWithPortfolio();
  await pressButton('New');

  await pressButton('Subscribe for A$79.99 a year');
  await waitFor(() => expect(screen).toHavePathname('/'));
  await pressButton('New');

  expect(screen).toHavePathname('/portfolio/new');
});
