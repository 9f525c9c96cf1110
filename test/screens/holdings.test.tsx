import { screen, userEvent, waitFor, within } from 'expo-router/testing-library';
import { DAY_MS } from '@/domain/time';
import { buildHolding, buildPortfolio } from '../builders';
import { buildUpsertEdit } from '../editBuilders';
import { fillFields, pressButton, pressControl } from '../support/interactions';
import { getPastTimestamp, renderPortfolioApp } from '../support/portfolioApp';

const OLD_TIMESTAMP = getPastTimestamp(21 * DAY_MS);
const portfolio = buildPortfolio({
  holdings: [
    buildHolding({ priceUpdatedAt: OLD_TIMESTAMP }),
    buildHolding({ ticker: 'CBA', priceUpdatedAt: OLD_TIMESTAMP }),
  ],
});
const detailPath = `/portfolio/${portfolio.id}`;

function renderDetail() {
  return renderPortfolioApp({ portfolios: [portfolio], path: detailPath });
}

async function addHolding(ticker) {
  await pressButton('Add holding');
  await fillFields({ Ticker: ticker, Quantity: '2', 'Unit price': '80' });
  await pressButton('Save holding');
}

describe('Holding editor', () => {
  it('refuses a listing that is already held', async () => {
    await renderDetail();

    await addHolding(' bhp ');

    expect(screen.getByText('Already in portfolio.')).toBeOnTheScreen();
  });

  it('shows an error when its field loses focus', async () => {
    await renderDetail();
    await pressButton('Add holding');

    await userEvent.type(screen.getByLabelText('Quantity'), '0');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a number greater than 0.');
  });

  it('shows the value, conversion and weight while the user types', async () => {
    await renderDetail();
    await pressButton('Add holding');

    await pressControl('radio', 'Crypto');
    await fillFields({ Quantity: '0.5', 'Unit price': '400' });

    // 200 USD × 1.5 = 300 AUD, of 1,200 AUD
    expect(screen.getByText('US$200.00')).toBeOnTheScreen();
    expect(screen.getByText('A$300.00')).toBeOnTheScreen();
    expect(screen.getByText('25.0%')).toBeOnTheScreen();
  });

  it('saves an edited quantity and returns to the portfolio', async () => {
    await renderDetail();
    await pressButton('BHP');

    await fillFields({ Quantity: '20' });
    await pressButton('Save holding');

    expect(await screen.findByRole('button', { name: 'A$900.00' })).toHaveTextContent(/^BHP/);
  });

  it('deletes the holding', async () => {
    await renderDetail();
    await pressButton('BHP');

    await pressButton('Delete holding');

    expect(await screen.findByText('BHP deleted')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'BHP' })).toBeNull();
  });
});

describe('price update', () => {
  it('keeps the age of an unchanged price', async () => {
    await renderDetail();
    await pressButton('Update prices');

    await fillFields({ 'Price of BHP on ASX in AUD': '50' });
    await pressButton('Save prices');

    expect(await screen.findByText('A$950.00')).toBeOnTheScreen();
    expect(screen.getByText('Oldest price entered 3 weeks ago')).toBeOnTheScreen();
  });

  it('confirms every price when none has changed', async () => {
    await renderDetail();
    await pressButton('Update prices');

    await pressButton('Confirm prices are current');

    expect(await screen.findByText('Prices entered today')).toBeOnTheScreen();
  });

  it('confirms the other prices on request', async () => {
    await renderDetail();
    await pressButton('Update prices');
    await fillFields({ 'Price of BHP on ASX in AUD': '50' });

    await userEvent.press(screen.getByRole('checkbox'));
    await pressButton('Save prices');

    expect(await screen.findByText('Prices entered today')).toBeOnTheScreen();
  });

  it('stays open while a price is invalid', async () => {
    await renderDetail();
    await pressButton('Update prices');

    await fillFields({ 'Price of CBA on ASX in AUD': '0' });
    await pressButton('Save prices');

    expect(screen.getByText('Enter a number greater than 0.')).toBeOnTheScreen();
    expect(screen).toHavePathname(`${detailPath}/prices`);
  });
});

describe('offline edits', () => {
  async function addHoldingOffline(app) {
    await app.setOnline(false);
    await addHolding('WES');
    await screen.findByRole('button', { name: 'WES' });
  }

  async function renderWithQueuedEdit() {
    const app = await renderDetail();
    await screen.findByText('A$900.00');
    await addHoldingOffline(app);
    return app;
  }

  async function renderWithRejectedEdit() {
    const app = await renderDetail();
    await screen.findByText('A$900.00');
    await app.editOnOtherDevice(buildUpsertEdit(portfolio.id, buildHolding({ ticker: 'WES' })));
    await addHoldingOffline(app);
    await app.setOnline(true);
    await screen.findByText('Not saved. Already in portfolio.');
  }

  it('marks an edit that waits to be sent', async () => {
    await renderWithQueuedEdit();

    expect(
      within(screen.getByRole('button', { name: 'WES' })).getByLabelText('Not synced yet'),
    ).toBeOnTheScreen();
    expect(screen.getByText(/1 change will sync/)).toBeOnTheScreen();
  });

  it('removes the mark after reconnecting', async () => {
    const app = await renderWithQueuedEdit();

    await app.setOnline(true);

    await waitFor(() => expect(screen.queryByLabelText('Not synced yet')).toBeNull());
    expect(await app.readHoldings(portfolio.id)).toHaveLength(3);
  });

  it('shows the content of a rejected edit', async () => {
    await renderWithRejectedEdit();

    expect(screen.getByText(/WES on ASX: 2 × 80\.00/)).toBeOnTheScreen();
  });

  it('removes a rejected edit when it is dismissed', async () => {
    await renderWithRejectedEdit();

    await pressButton('Dismiss');

    await waitFor(() => expect(screen.queryByText(/^Not saved/)).toBeNull());
  });

  it('reports a queued edit that cannot be read', async () => {
    const app = await renderWithQueuedEdit();
    const { storage } = app.services;
    const queueKey = (await storage.getAllKeys()).find((key) => key.includes('/queue/'));
    await storage.setItem(queueKey, '{"truncated');

    await app.restart();

    expect(await screen.findByText('Some changes were lost')).toBeOnTheScreen();
  });
});
