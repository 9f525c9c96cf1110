import type { Page } from 'playwright-core';
import type { UserRecord } from '@/domain/account/account';
import { DAY_MS } from '@/domain/time';
import { buildFxRates, buildUnfinishedRun } from '../builders';
import { buildSampleHoldings, seedSamplePortfolio } from '../sampleData';
import { openApp } from '../support/browser';
import { seedUser } from '../support/emulators';
import { fillFields, pressButton } from './actions';
import { captureState, failCallable, stallCallable, stubCallable } from './capture';
import { buildExtremeHoldings, LONG_PORTFOLIO_NAME } from './sampleResults';

interface ComposerOptions {
  account?: Partial<UserRecord>;
  portfolios?: Parameters<typeof seedSamplePortfolio>[1][];
  preparePage?: (page: Page) => Promise<unknown>;
}

async function openComposer({ account, portfolios = [{}], preparePage }: ComposerOptions = {}) {
  const user = await seedUser(account);
  await Promise.all(portfolios.map((overrides) => seedSamplePortfolio(user.id, overrides)));
  return openApp({ user, path: '/scenario/new', preparePage });
}

async function analysePreset(page: Page) {
  await page.getByRole('radio', { name: 'Rate spike' }).click();
  await pressButton(page, 'Analyse');
}

/** Answers every poll of the run with `overrides`. */
function stubRun(page: Page, overrides: Parameters<typeof buildUnfinishedRun>[0]) {
  return page.route('**/getRun', (route) => {
    const id = route.request().postDataJSON().data.runId;
    const run = buildUnfinishedRun({ id, holdingCount: 6, ...overrides });
    return route.fulfill({
      headers: { 'access-control-allow-origin': '*' },
      json: { result: { run } },
    });
  });
}

describe('composer', () => {
  it('typical', async () => {
    const page = await openComposer({ account: { analysesUsed: 1 } });
    await page.getByText(/6 holdings · /).waitFor();
    await captureState(page, 'composer-empty');

    await page.getByRole('radio', { name: 'Rate spike' }).click();
    await captureState(page, 'composer');

    await fillFields(page, { Scenario: 'Oil' });
    await pressButton(page, 'Analyse');
    await captureState(page, 'composer-invalid', page.getByRole('textbox', { name: 'Scenario' }));

    await page.getByRole('link', { name: /back/i }).click();
    await captureState(page, 'composer-discard');
    await pressButton(page, 'Keep editing');

    await page.context().setOffline(true);
    await pressButton(page, 'Analyse');
    await captureState(page, 'composer-offline');
  });

  it('longest values', async () => {
    const page = await openComposer({
      account: { plan: 'pro', analysesUsed: 12 },
      portfolios: [
        { name: LONG_PORTFOLIO_NAME, holdings: buildExtremeHoldings() },
        { name: 'Everything', holdings: buildSampleHoldings(50), sortIndex: 1 },
        { name: 'Ideas', holdings: [], sortIndex: 2 },
      ],
    });
    await fillFields(page, {
      Scenario: 'Chip production in Taiwan stops for half a year. '.repeat(11),
    });
    await captureState(page, 'composer-too-long', page.getByRole('textbox', { name: 'Scenario' }));
    await fillFields(page, {
      Scenario: 'Chip production in Taiwan stops for half a year. '.repeat(10),
    });
    await captureState(
      page,
      'composer-extreme',
      page.getByRole('button', { name: /^Portfolio, / }),
    );

    await pressButton(page, /^Portfolio, /);
    await captureState(page, 'composer-portfolio-sheet');

    await page.getByRole('radio', { name: /^Ideas/ }).click();
    await page.getByRole('button', { name: 'Add a holding' }).waitFor();
    await captureState(page, 'composer-no-holdings');
  });

  const staleRates = buildFxRates({ fetchedAt: new Date(Date.now() - 3 * DAY_MS).toISOString() });

  it.each<[string, RegExp, ComposerOptions]>([
    ['no-portfolio', /Start with a portfolio/, { portfolios: [] }],
    ['quota-free', /No analyses left/, { account: { analysesUsed: 3 } }],
    ['quota-pro', /No analyses left/, { account: { plan: 'pro', analysesUsed: 100 } }],
    [
      'stale-rates',
      /stale/i,
      { preparePage: (page) => stubCallable(page, 'getFxRates', { fxRates: staleRates }) },
    ],
    [
      'missing-rates',
      /An exchange rate is missing/,
      { preparePage: (page) => stubCallable(page, 'getFxRates', { fxRates: null }) },
    ],
    ['loading', /New scenario/, { preparePage: (page) => stallCallable(page, 'sync') }],
    ['error', /Try again/, { preparePage: (page) => failCallable(page, 'sync', 'internal') }],
  ])('%s', async (name, expectedText, options) => {
    const page = await openComposer(options);
    await page.getByText(expectedText).last().waitFor();
    await captureState(page, `composer-${name}`);
  });
});

describe('running', () => {
  it('progress', async () => {
    const page = await openComposer({ preparePage: (page) => stallCallable(page, 'runScenario') });
    await analysePreset(page);
    await page.getByText('0 of 6').waitFor();
    await captureState(page, 'running-start');

    await stubRun(page, { title: 'Rate spike', projectedCount: 4 });
    await page.getByText('4 of 6').waitFor();
    await captureState(page, 'running');

    await stubRun(page, {
      portfolioName: LONG_PORTFOLIO_NAME,
      holdingCount: 50,
      projectedCount: 45,
    });
    await page.getByText('45 of 50').waitFor();
    await captureState(page, 'running-extreme');

    await failCallable(page, 'getRun', 'network');
    await page.getByText('Connection lost').waitFor();
    await captureState(page, 'running-connection-lost');
  });

  it('undelivered cancellation', async () => {
    const page = await openComposer({ preparePage: (page) => stallCallable(page, 'runScenario') });
    await stubRun(page, { title: 'Rate spike', projectedCount: 2 });
    await failCallable(page, 'cancelRun', 'network');
    await analysePreset(page);
    await page.getByText('2 of 6').waitFor();
    await pressButton(page, 'Cancel');
    await page.getByText('Not cancelled yet').waitFor();
    await captureState(page, 'running-not-cancelled');
  });

  it('each failure', async () => {
    const page = await openComposer();
    const failures = [
      ['invalid_output', 'That answer didn’t hold up'],
      ['refused', 'Scenario declined'],
      ['timeout', 'That took too long'],
      ['model_unavailable', 'The AI isn’t responding'],
      ['rate_limited', 'Time for a short break'],
      ['quota_exceeded', 'No analyses left'],
      ['run_in_progress', 'Another analysis is running'],
      ['missing_rate', 'Couldn’t value the portfolio'],
      ['portfolio_deleted', 'Portfolio not found'],
    ] as const;
    for (const [errorCode, title] of failures) {
      await failCallable(page, 'runScenario', errorCode);
      await analysePreset(page);
      await page.getByRole('heading', { name: title }).waitFor();
      await captureState(page, `running-${errorCode.replaceAll('_', '-')}`);
      await pressButton(page, 'Edit scenario');
    }
  });

  it('unknown run', async () => {
    const page = await openApp({ user: await seedUser(), path: '/scenario/running?runId=unknown' });
    await page.getByText('Nothing is running').waitFor();
    await captureState(page, 'running-none');
  });
});
