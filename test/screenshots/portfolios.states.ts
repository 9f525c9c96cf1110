import { randomUUID } from 'node:crypto';
import { buildSampleHoldings, createAppServer, seedSamplePortfolio } from '../sampleData';
import { openApp } from '../support/browser';
import { seedUser } from '../support/emulators';
import { fillFields, pressButton, waitForText } from './actions';
import { captureState, failCallable, stallCallable, stubCallable } from './capture';
import { EXTREME_HOLDINGS, LONGEST_NAME, openPortfolio } from './portfolioData';

function buildLastRun(title: string, overallPct: string) {
  return { runId: randomUUID(), title, overallPct };
}

it('first portfolio', async () => {
  const page = await openApp({ user: await seedUser() });
  await waitForText(page, 'Add your first portfolio.');
  await captureState(page, 'portfolios-empty');

  await pressButton(page, 'New');
  await captureState(page, 'new-portfolio');

  await fillFields(page, { Name: `${LONGEST_NAME}!` });
  await captureState(page, 'new-portfolio-invalid');

  await pressButton(page, /^Base currency/);
  await captureState(page, 'currency-picker');
  await fillFields(page, { 'Search currencies': 'doubloon' });
  await captureState(page, 'currency-picker-no-match');
  await pressButton(page, 'Close');
  await page.getByRole('dialog').waitFor({ state: 'detached' });

  await fillFields(page, { Name: 'Long term' });
  await pressButton(page, 'Create portfolio');
  await waitForText(page, 'Add your stocks');
  await captureState(page, 'portfolio-empty');
});

it('several portfolios', async () => {
  const user = await seedUser({ plan: 'pro' });
  const holdings = buildSampleHoldings(50);
  await Promise.all([
    seedSamplePortfolio(user.id, { lastRun: buildLastRun('Rate spike', '-11.1') }),
    seedSamplePortfolio(user.id, {
      name: 'US growth',
      baseCurrency: 'USD',
      sortIndex: 1,
      holdings: holdings.filter(({ exchange }) => exchange === 'NASDAQ'),
      lastRun: buildLastRun('Rate cut', '5.4'),
    }),
    seedSamplePortfolio(user.id, {
      name: 'Crypto',
      sortIndex: 2,
      holdings: holdings.filter(({ assetType }) => assetType === 'crypto'),
    }),
  ]);
  const page = await openApp({ user });
  await waitForText(page, 'Exchange rates from');
  await captureState(page, 'portfolios');

  await page.context().setOffline(true);
  await waitForText(page, 'Offline.');
  await captureState(page, 'portfolios-offline');
});

it('longest name and billions', async () => {
  const user = await seedUser({ plan: 'pro' });
  await seedSamplePortfolio(user.id, {
    name: LONGEST_NAME,
    holdings: EXTREME_HOLDINGS,
    lastRun: buildLastRun('China stops buying Australian iron ore', '-100'),
  });
  await seedSamplePortfolio(user.id, { name: 'Ideas', sortIndex: 1, holdings: [] });
  const page = await openApp({ user });
  await waitForText(page, 'Exchange rates from');
  await captureState(page, 'portfolios-extreme');
});

it('loading', async () => {
  const page = await openApp({
    user: await seedUser(),
    preparePage: (newPage) => stallCallable(newPage, 'sync'),
  });
  await page.getByRole('progressbar', { name: 'Loading portfolios' }).waitFor();
  await captureState(page, 'portfolios-loading');
});

it('load failure', async () => {
  const page = await openApp({
    user: await seedUser(),
    preparePage: (newPage) => failCallable(newPage, 'sync', 'network'),
  });
  await waitForText(page, 'Couldn’t load your portfolios');
  await captureState(page, 'portfolios-error');

  await page.context().setOffline(true);
  await waitForText(page, 'Connect to the internet');
  await captureState(page, 'portfolios-offline-no-cache');
});

it('no exchange rates', async () => {
  const { page } = await openPortfolio('', undefined, {
    path: '/',
    preparePage: (newPage) => stubCallable(newPage, 'getFxRates', { fxRates: null }),
  });
  await waitForText(page, 'No exchange rates');
  await captureState(page, 'portfolios-no-rates');
});

it('an edit that keeps failing', async () => {
  const { page } = await openPortfolio('/holding');
  await fillFields(page, { Ticker: 'CSL', Quantity: '12', 'Unit price': '178.40' });
  await failCallable(page, 'sync', 'internal');
  await pressButton(page, 'Save holding');
  await waitForText(page, 'Still not syncing');
  await captureState(page, 'portfolios-queue-blocked');

  await pressButton(page, 'Discard oldest change');
  await waitForText(page, 'Discard 1 change?');
  await captureState(page, 'portfolios-discard-edit');
});

it('pending and rejected edits', async () => {
  const { page, user, portfolio } = await openPortfolio('/holding');
  await fillFields(page, { Ticker: 'CSL', Quantity: '12', 'Unit price': '178.40' });
  await failCallable(page, 'sync', 'network');
  await pressButton(page, 'Save holding');
  await waitForText(page, '1 change not synced yet');
  await captureState(page, 'portfolios-sync-failure');

  const deletion = {
    deviceId: randomUUID(),
    sequenceNumber: 1,
    updatedAt: new Date().toISOString(),
    edit: { kind: 'deletePortfolio', portfolioId: portfolio.id } as const,
  };
  await createAppServer().call(user.id, 'sync', {
    userId: user.id,
    cursor: null,
    mutations: [deletion],
  });
  await page.unrouteAll();
  await page.reload();
  await waitForText(page, 'Not saved');
  await captureState(page, 'portfolios-rejected-edit');
});
