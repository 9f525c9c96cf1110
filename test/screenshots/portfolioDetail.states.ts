import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@/domain/time';
import { buildFxRates } from '../builders';
import { buildSampleHoldings } from '../sampleData';
import { fillFields, pressButton, waitForText } from './actions';
import { captureState, stallCallable, stubCallable } from './capture';
import { EXTREME_HOLDINGS, LONGEST_NAME, openPortfolio } from './portfolioData';

function buildAgedRates(ageMs: number) {
  return buildFxRates({
    fetchedAt: new Date(Date.now() - ageMs).toISOString(),
    attribution: { text: 'Rates by Example', url: 'https://rates.example.com' },
  });
}

it('detail, menu and settings', async () => {
  const { page } = await openPortfolio('');
  await waitForText(page, 'Exchange rates from');
  await captureState(page, 'portfolio');

  await pressButton(page, 'Portfolio options');
  await captureState(page, 'portfolio-menu');

  await pressButton(page, 'Delete portfolio');
  await waitForText(page, 'this can’t be undone');
  await captureState(page, 'portfolio-delete');

  await pressButton(page, 'Cancel');
  await pressButton(page, 'Portfolio options');
  await pressButton(page, 'Rename or change currency');
  await waitForText(page, 'Edit portfolio');
  await captureState(page, 'portfolio-settings');
});

it('offline edits', async () => {
  const { page } = await openPortfolio('');
  await waitForText(page, 'Exchange rates from');
  await page.context().setOffline(true);
  await pressButton(page, /^NVDA /);
  await fillFields(page, { Quantity: '70' });
  await pressButton(page, 'Save holding');
  await waitForText(page, '1 change will sync');
  await captureState(page, 'portfolio-pending-edit');

  await pressButton(page, /^BHP /);
  await pressButton(page, 'Delete holding');
  await waitForText(page, 'BHP deleted');
  await captureState(page, 'portfolio-undo');
});

it('one holding', async () => {
  const { page } = await openPortfolio('', { holdings: buildSampleHoldings(1) });
  await waitForText(page, 'Total value');
  await captureState(page, 'portfolio-1');
});

it('50 holdings', async () => {
  const { page } = await openPortfolio('', { holdings: buildSampleHoldings(50) });
  await waitForText(page, 'Exchange rates from');
  await captureState(page, 'portfolio-50');

  await pressButton(page, 'Add holding');
  await captureState(page, 'portfolio-50-limit');
});

it('longest name, longest ticker and billions', async () => {
  const { page } = await openPortfolio('', { name: LONGEST_NAME, holdings: EXTREME_HOLDINGS });
  await waitForText(page, 'Exchange rates from');
  await captureState(page, 'portfolio-extreme');
});

it.each([
  ['cached-rates', buildAgedRates(12 * HOUR_MS), 'Saved exchange rates'],
  ['stale-rates', buildAgedRates(50 * HOUR_MS), 'Stale rates'],
  ['missing-rate', buildFxRates({ rates: { USD: '1' } }), 'No exchange rate for AUD'],
  ['no-rates', null, 'No exchange rates'],
])('%s', async (name, fxRates, expectedText) => {
  const { page } = await openPortfolio(
    '',
    { holdings: buildSampleHoldings(2) },
    { preparePage: (newPage) => stubCallable(newPage, 'getFxRates', { fxRates }) },
  );
  await waitForText(page, expectedText);
  await captureState(page, `portfolio-${name}`);
});

it('loading', async () => {
  const { page } = await openPortfolio('', undefined, {
    preparePage: (newPage) => stallCallable(newPage, 'sync'),
  });
  await page.getByRole('progressbar', { name: 'Loading portfolio', exact: true }).waitFor();
  await captureState(page, 'portfolio-loading');
});

it('unknown portfolio', async () => {
  const { page } = await openPortfolio('', undefined, { path: `/portfolio/${randomUUID()}` });
  await waitForText(page, 'Portfolio not found');
  await captureState(page, 'portfolio-not-found');
});
