import { fillFields, pressButton, waitForText } from './actions';
import { captureState } from './capture';
import { EXTREME_HOLDINGS, openPortfolio } from './portfolioData';

it('new holding', async () => {
  const { page } = await openPortfolio('');
  await pressButton(page, 'Add holding');
  await captureState(page, 'holding-new');

  await fillFields(page, { Ticker: 'BHP', Quantity: '0.123456789', 'Unit price': 'abc' });
  await pressButton(page, 'Save holding');
  await captureState(page, 'holding-invalid');

  await page.getByRole('combobox', { name: 'Exchange' }).selectOption('NASDAQ');
  await fillFields(page, { Ticker: 'AAPL', Quantity: '62', 'Unit price': '182.40' });
  await captureState(page, 'holding');

  await page.getByLabel(/back$/).last().click();
  await waitForText(page, 'Discard changes?');
  await captureState(page, 'holding-discard');
});

it('longest ticker and billions', async () => {
  const { page } = await openPortfolio('', { holdings: EXTREME_HOLDINGS });
  await pressButton(page, /^RELIANCE-EQ1 /);
  await captureState(page, 'holding-extreme');

  await fillFields(page, { 'Note (optional)': 'Bought before the split. '.repeat(9) });
  await pressButton(page, 'Save holding');
  await captureState(page, 'holding-note-too-long', page.getByText('Note (optional)'));
});

it('unknown holding', async () => {
  const { page } = await openPortfolio('/holding?holdingId=unknown');
  await waitForText(page, 'Holding not found');
  await captureState(page, 'holding-not-found');
});

it('price update', async () => {
  const { page } = await openPortfolio('/prices');
  await waitForText(page, 'Type over each price');
  await captureState(page, 'prices');

  await fillFields(page, {
    'Price of BHP on ASX in AUD': '0',
    'Price of VAS on ASX in AUD': '108.15',
    'Price of NVDA on NASDAQ in USD': '171',
  });
  await captureState(page, 'prices-edited');
});

it('price update with extreme values', async () => {
  const { page } = await openPortfolio('/prices', { holdings: EXTREME_HOLDINGS });
  await waitForText(page, 'Type over each price');
  await captureState(page, 'prices-extreme');
});

it('price update without holdings', async () => {
  const { page } = await openPortfolio('/prices', { holdings: [] });
  await waitForText(page, 'No prices to update');
  await captureState(page, 'prices-empty');
});
