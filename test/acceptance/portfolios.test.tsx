import { screen, within } from 'expo-router/testing-library';
import { buildHolding, buildPortfolio } from '../builders';
import { seedPortfolio } from '../seed';
import { getAppFirestore, seedUser } from '../support/emulators';
import { fillFields, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';

it('acceptance 1: a new account sees the empty state and no sample data', async () => {
  await renderApp({ user: await seedUser() });

  expect(await screen.findByText('Add your first portfolio.')).toBeOnTheScreen();
  expect(screen.queryByText(/\$|holding/)).toBeNull();
});

it('acceptance 3: 10 BHP at 45 AUD shows A$450.00 and a weight of 100%', async () => {
  await renderApp({ user: await seedUser() });
  await pressButton('New');
  await fillFields({ Name: 'Long term' });
  await pressButton('Create portfolio');

  await pressButton('Add holding');
  await fillFields({ Ticker: 'BHP', Quantity: '10', 'Unit price': '45' });
  await pressButton('Save holding');

  const row = within(await screen.findByRole('button', { name: 'BHP' }));
  expect(row.getByText('A$450.00')).toBeOnTheScreen();
  expect(row.getByText('100%')).toBeOnTheScreen();
});

it('acceptance 4: a US$100 holding shows A$150.00 when the FX cache holds AUD 1.5', async () => {
  const user = await seedUser();
  const holdings = [
    buildHolding({ ticker: 'NVDA', exchange: 'NASDAQ', unitPrice: '10', currency: 'USD' }),
  ];
  const portfolio = await seedPortfolio(getAppFirestore(), user.id, buildPortfolio({ holdings }));

  // The emulated functions fill the FX cache from dev/functions/fakeFxFeed.ts, where AUD is 1.5.
  await renderApp({ user, path: `/portfolio/${portfolio.id}` });

  const row = within(await screen.findByRole('button', { name: 'NVDA' }));
  expect(await row.findByText('A$150.00')).toBeOnTheScreen();
});
