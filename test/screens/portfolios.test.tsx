import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { RefreshControl } from 'react-native';
import { HOUR_MS } from '@/domain/time';
import { buildFxRates, buildHolding, buildHoldings, buildPortfolio } from '../builders';
import { fillFields, pressButton, pressControl } from '../support/interactions';
import { getPastTimestamp, renderPortfolioApp } from '../support/portfolioApp';

const usdHolding = buildHolding({ ticker: 'NVDA', exchange: 'NASDAQ', currency: 'USD' });
const mixedPortfolio = buildPortfolio({ holdings: [buildHolding(), usdHolding] });

function renderDetail(portfolio, options = {}) {
  return renderPortfolioApp({
    portfolios: [portfolio],
    path: `/portfolio/${portfolio.id}`,
    ...options,
  });
}

function getRowTickers() {
  return screen.getAllByText(/^T\d+$/).map(({ props }) => props.children);
}

async function runRowAction(ticker, actionName) {
  const row = await screen.findByRole('button', { name: ticker });
  await act(async () => fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } }));
}

describe('Portfolios list', () => {
  it('shows the total in the base currency', async () => {
    await renderPortfolioApp({ portfolios: [mixedPortfolio] });

    // 450 AUD + 450 USD × 1.5
    expect(await screen.findByText('A$1,125.00')).toBeOnTheScreen();
  });

  it('shows the last run', async () => {
    const lastRun = { runId: randomUUID(), title: 'Rate spike', overallPct: '-10.2' };

    await renderPortfolioApp({ portfolios: [buildPortfolio({ lastRun })] });

    expect(await screen.findByRole('button', { name: /Last run: Rate spike/ })).toHaveTextContent(
      /−10\.2%/,
    );
  });

  it('leads a free user who has a portfolio from New to the paywall', async () => {
    await renderPortfolioApp({ portfolios: [buildPortfolio()] });

    await pressButton('New');

    expect(screen).toHavePathnameWithParams('/paywall?reason=portfolio_limit');
  });

  it('leads a subscriber who has a portfolio from New to the form', async () => {
    await renderPortfolioApp({ portfolios: [buildPortfolio()], plan: 'pro' });

    await pressButton('New');

    expect(screen).toHavePathname('/portfolio/new');
  });

  it('does not claim to be empty when it is offline without a cache', async () => {
    await renderPortfolioApp({ portfolios: [buildPortfolio()], isOnline: false });

    expect(await screen.findByText(/^Connect to the internet/)).toBeOnTheScreen();
    expect(screen.queryByText('Add your first portfolio.')).toBeNull();
  });

  it('shows the cached portfolios after an offline restart', async () => {
    const app = await renderPortfolioApp({ portfolios: [buildPortfolio()] });
    await screen.findByText('A$450.00');
    await app.setOnline(false);

    await app.restart();

    expect(await screen.findByText('A$450.00')).toBeOnTheScreen();
  });

  it('fetches the changes of another device on pull to refresh', async () => {
    const app = await renderPortfolioApp();
    await screen.findByText('Add your first portfolio.');
    await app.editOnOtherDevice({
      kind: 'createPortfolio',
      portfolioId: randomUUID(),
      name: 'From the tablet',
      baseCurrency: 'AUD',
    });

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

    expect(await screen.findByText('From the tablet')).toBeOnTheScreen();
  });

  it('asks for a name for a new portfolio', async () => {
    await renderPortfolioApp({ path: '/portfolio/new' });

    await pressButton('Create portfolio');

    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  });
});

describe('Portfolio detail', () => {
  it('disables Run scenario without holdings', async () => {
    await renderDetail(buildPortfolio({ holdings: [] }));

    expect(await screen.findByRole('button', { name: 'Run scenario' })).toBeDisabled();
  });

  it('opens the composer for the portfolio', async () => {
    await renderDetail(mixedPortfolio);

    await pressButton('Run scenario');

    expect(screen).toHavePathnameWithParams(`/scenario/new?portfolioId=${mixedPortfolio.id}`);
  });

  it('reports an unknown portfolio', async () => {
    await renderPortfolioApp({ path: `/portfolio/${randomUUID()}` });

    expect(await screen.findByText('Portfolio not found')).toBeOnTheScreen();
  });

  it('names the limit when a 51st holding is added', async () => {
    await renderDetail(buildPortfolio({ holdings: buildHoldings(50) }));

    await pressButton('Add holding');

    expect(await screen.findByText('A portfolio can have up to 50 holdings.')).toBeOnTheScreen();
  });

  it.each([
    ['moveUp', ['T2', 'T1', 'T3']],
    ['moveDown', ['T1', 'T3', 'T2']],
    ['delete', ['T1', 'T3']],
  ])('applies the screen-reader action %s', async (actionName, expectedTickers) => {
    await renderDetail(buildPortfolio({ holdings: buildHoldings(3) }));

    await runRowAction('T2', actionName);

    await waitFor(() => expect(getRowTickers()).toEqual(expectedTickers));
  });

  it('restores a deleted holding at its index on Undo', async () => {
    const portfolio = buildPortfolio({ holdings: buildHoldings(3) });
    const app = await renderDetail(portfolio);
    await runRowAction('T2', 'delete');
    await waitFor(async () => expect(await app.readHoldings(portfolio.id)).toHaveLength(2));

    await pressButton('Undo');

    await waitFor(async () =>
      expect(await app.readHoldings(portfolio.id)).toMatchObject([
        { ticker: 'T1' },
        { ticker: 'T2' },
        { ticker: 'T3' },
      ]),
    );
  });

  it('converts the total after a change of base currency', async () => {
    await renderDetail(buildPortfolio());
    await pressButton('Portfolio options');
    await pressButton('Rename or change currency');

    await pressButton(/^Base currency/);
    await pressControl('radio', 'USD · US dollar');
    await pressButton('Save changes');

    await screen.findByText('Total value · USD');
    expect(screen.getByRole('button', { name: 'BHP' })).toHaveTextContent(/US\$300\.00/);
  });

  it('renames the portfolio', async () => {
    const portfolio = buildPortfolio();
    await renderDetail(portfolio, { path: `/portfolio/${portfolio.id}/settings` });

    await fillFields({ Name: '  Retirement ' });
    await pressButton('Save changes');

    expect(await screen.findByText('Retirement')).toBeOnTheScreen();
  });

  it('deletes the portfolio after a confirmation', async () => {
    await renderDetail(buildPortfolio());
    await pressButton('Portfolio options');
    await pressButton('Delete portfolio');

    await pressButton('Delete');

    expect(await screen.findByText('Add your first portfolio.')).toBeOnTheScreen();
  });
});

describe('exchange rates', () => {
  it('credits the feed', async () => {
    const attribution = { text: 'Rates by Example', url: 'https://rates.example.com' };

    await renderDetail(mixedPortfolio, { fxRates: buildFxRates({ attribution }) });

    expect(await screen.findByRole('link', { name: 'Rates by Example' })).toBeOnTheScreen();
  });

  it('dates cached rates without a warning', async () => {
    const fxRates = buildFxRates({ fetchedAt: getPastTimestamp(12 * HOUR_MS) });

    await renderDetail(mixedPortfolio, { fxRates });

    expect(await screen.findByText(/^Saved exchange rates from/)).toBeOnTheScreen();
    expect(screen.queryByText('Stale rates')).toBeNull();
  });

  it('uses rates older than a day, with a warning', async () => {
    const fxRates = buildFxRates({ fetchedAt: getPastTimestamp(25 * HOUR_MS) });

    await renderDetail(mixedPortfolio, { fxRates });

    expect(await screen.findByText('Stale rates')).toBeOnTheScreen();
    expect(screen.getByText('A$1,125.00')).toBeOnTheScreen();
  });

  it('gives a mixed portfolio a reason in place of a total without rates', async () => {
    await renderDetail(mixedPortfolio, { fxRates: null });

    expect(await screen.findByText('No exchange rates')).toBeOnTheScreen();
    expect(screen.getByText('No total yet')).toBeOnTheScreen();
  });

  it('values a single-currency portfolio without rates', async () => {
    await renderPortfolioApp({ portfolios: [buildPortfolio()], fxRates: null });

    expect(await screen.findByText('A$450.00')).toBeOnTheScreen();
    expect(screen.queryByText('No exchange rates')).toBeNull();
  });
});
