import { screen, waitFor } from 'expo-router/testing-library';
import type { Holding } from '@/domain/portfolio/holding';
import { buildHolding, buildHoldings, buildPortfolio } from '../builders';
import { buildPastedLines, readSampleBytes } from '../imports';
import { fillFields, pressButton, pressControl } from '../support/interactions';
import { renderPortfolioApp } from '../support/portfolioApp';

async function openImport(holdings: Holding[] = []) {
  const portfolio = buildPortfolio({ holdings });
  const app = await renderPortfolioApp({
    portfolios: [portfolio],
    path: `/portfolio/${portfolio.id}`,
  });
  await pressButton(/^Import/);
  await screen.findByText('From your broker');
  return { app, readHoldings: () => app.readHoldings(portfolio.id) };
}

async function pasteRows(text) {
  await fillFields({ 'Or paste rows': text });
  await pressButton('Preview rows');
}

async function chooseFile(app, file) {
  jest.spyOn(app.services.filePicker, 'pickFile').mockResolvedValueOnce(file);
  await pressButton('Choose a file');
}

async function chooseOption(fieldLabel, optionLabel) {
  await pressButton(new RegExp(`^${fieldLabel}, `));
  await pressControl('radio', new RegExp(`^${optionLabel}`));
  await screen.findByRole('button', { name: `${fieldLabel}, ${optionLabel}` });
}

async function toggleRow(ticker) {
  await pressControl('checkbox', `Import ${ticker}`);
}

async function expectSaved(readHoldings, expected) {
  await waitFor(async () => expect(await readHoldings()).toMatchObject(expected));
}

it('imports the checked rows of a paste', async () => {
  const { readHoldings } = await openImport();

  await pasteRows('BHP.AX 10 45\nCBA.AX 2 158');
  await toggleRow('CBA');
  await pressButton('Import 1 holding');

  await expectSaved(readHoldings, [{ ticker: 'BHP', quantity: '10', unitPrice: '45' }]);
});

describe('the preview of a file', () => {
  async function previewSampleFile() {
    const { app, readHoldings } = await openImport();
    const readBytes = async () => readSampleBytes('schwab');
    await chooseFile(app, { name: 'schwab.csv', sizeBytes: 1408, readBytes });
    await screen.findByRole('button', { name: 'Import 4 holdings' });
    return { readHoldings };
  }

  it('shows the total in the base currency', async () => {
    await previewSampleFile();

    // (3,002 + 1,995 + 2,084.60 + 34,300) USD × 1.5
    expect(await screen.findByText('A$62,072.40')).toBeOnTheScreen();
  });

  it('lists the skipped rows', async () => {
    await previewSampleFile();

    expect(screen.getByText('Line 9 · Cash')).toBeOnTheScreen();
  });

  it('writes nothing', async () => {
    const { readHoldings } = await previewSampleFile();

    expect(await readHoldings()).toEqual([]);
  });
});

it('refuses a file over 2 MB without reading it', async () => {
  const { app } = await openImport();
  const readBytes = jest.fn();

  await chooseFile(app, { name: 'history.csv', sizeBytes: 3_000_000, readBytes });

  expect(await screen.findByText(/over 2 MB/)).toBeOnTheScreen();
  expect(readBytes).not.toHaveBeenCalled();
});

it('shows the previous values of a holding that a row updates', async () => {
  await openImport([buildHolding()]);

  await pasteRows('BHP 12 47.5');

  expect(await screen.findByText('Was 10 × 45.00 AUD')).toBeOnTheScreen();
});

it('updates a holding instead of duplicating it', async () => {
  const holding = buildHolding({ note: 'Core' });
  const { readHoldings } = await openImport([holding]);

  await pasteRows('BHP 12 47.5');
  await pressButton('Import 1 holding');

  await expectSaved(readHoldings, [
    { id: holding.id, note: 'Core', quantity: '12', unitPrice: '47.5' },
  ]);
});

it('imports offline and sends the holdings on reconnecting', async () => {
  const { app, readHoldings } = await openImport();
  await app.setOnline(false);

  await pasteRows('BHP.AX 10 45');
  await pressButton('Import 1 holding');
  await screen.findByText('Imported 1 holding');
  await app.setOnline(true);

  await expectSaved(readHoldings, [{ ticker: 'BHP' }]);
});

it('applies the chosen exchange to every row that lacks one', async () => {
  const { readHoldings } = await openImport();

  await pasteRows('KO 4 60\nLLY 1 900');
  await chooseOption('Exchange', 'NYSE');
  await pressButton('Import 2 holdings');

  const market = { exchange: 'NYSE', currency: 'USD' };
  await expectSaved(readHoldings, [market, market]);
});

it('imports a row once its missing price is entered', async () => {
  const { readHoldings } = await openImport();

  await pasteRows('Symbol,Quantity,Price\nBHP.AX,10,$');
  await pressButton(/Price missing/);
  await fillFields({ 'Unit price': '45' });
  await pressButton('Done');
  await pressButton('Import 1 holding');

  await expectSaved(readHoldings, [{ ticker: 'BHP', unitPrice: '45' }]);
});

it('lets the user pick unfamiliar columns', async () => {
  await openImport();

  await pasteRows('Thing,Now,How many\nBHP.AX,45,10');
  await chooseOption('Ticker', 'Thing');
  await chooseOption('Quantity', 'How many');
  await chooseOption('Current price', 'Now');
  await pressButton('Continue');

  expect(await screen.findByText('10 × 45.00 AUD')).toBeOnTheScreen();
});

it('asks about a number that can be read two ways', async () => {
  await openImport();

  await pasteRows('BHP.AX 1,500 45');
  await pressButton(/separates thousands/);

  expect(await screen.findByText('1,500 × 45.00 AUD')).toBeOnTheScreen();
});

describe('over 50 holdings', () => {
  it('proposes the 50 largest and states their share', async () => {
    await openImport();

    await pasteRows(buildPastedLines(60));

    // 1 − (1 + … + 10) / (1 + … + 60)
    expect(await screen.findByText(/97\.0% of the value/)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Import T1' })).not.toBeChecked();
    expect(screen.getByRole('button', { name: 'Import 50 holdings' })).toBeOnTheScreen();
  });

  it('blocks the import while existing and checked holdings exceed the limit', async () => {
    await openImport(buildHoldings(49));

    await pasteRows('BHP.AX 1 45\nCBA.AX 2 158');
    await toggleRow('BHP');

    expect(await screen.findByText(/Untick 1 new holding/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Import \d/ })).not.toBeOnTheScreen();
  });
});
