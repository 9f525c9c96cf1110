import { readFileSync } from 'node:fs';
import { buildPortfolio } from '@/test/builders';
import { parseOrThrow, readSample, summariseImport } from '@/test/imports';
import { createPreview } from './preview';

function readExpected(name) {
  return JSON.parse(readFileSync(`test/fixtures/imports/${name}.expected.json`, 'utf8'));
}

/** These files state every exchange and currency of their expected result. */
const EXPLICIT_SAMPLES = ['degiro', 'hargreaves-lansdown', 'interactive-brokers', 'trading212'];
/** These only imply some of them, so the importer returns null and the preview proposes a value. */
const IMPLICIT_SAMPLES = ['commsec', 'fidelity', 'schwab', 'stake-aus', 'yahoo-finance'];

it.each(EXPLICIT_SAMPLES)('reads %s exactly', (name) => {
  expect(summariseImport(readSample(name))).toEqual(readExpected(name));
});

describe.each(IMPLICIT_SAMPLES)('%s', (name) => {
  const expected = readExpected(name);

  it('reports the skipped rows', () => {
    expect(summariseImport(readSample(name)).skippedRows).toEqual(expected.skippedRows);
  });

  it('gives the expected value or null for every field', () => {
    const { holdings } = summariseImport(readSample(name));
    const completedHoldings = holdings.map((holding, index) => ({
      ...holding,
      exchange: holding.exchange ?? expected.holdings[index].exchange,
      currency: holding.currency ?? expected.holdings[index].currency,
    }));

    expect(completedHoldings).toEqual(expected.holdings);
  });

  it('proposes the expected holdings for an Australian portfolio', () => {
    const { rows } = createPreview({
      parsedImport: parseOrThrow(readSample(name)),
      portfolio: buildPortfolio({ holdings: [], baseCurrency: 'AUD' }),
      fxRates: null,
      answers: {},
      corrections: {},
    });

    expect(rows.map(({ draft }) => draft)).toMatchObject(
      expected.holdings.map((holding) => ({ ...holding, exchange: holding.exchange ?? 'NASDAQ' })),
    );
  });
});
