import {
  buildHoldingOutput,
  buildInterpretationOutput,
  buildModelHolding,
  buildModelResponse,
  buildScenarioInput,
} from '@/test/fakeModel';
import { validateBatch } from './validateBatch';

const BHP = buildModelHolding();
const USD_RISES_4_PCT = [{ currency: 'USD', currentRate: '1.5', projectedRate: '1.56' }];

function validateOutputs(outputs: object[], holdings = [BHP]) {
  const input = buildScenarioInput({ holdings });
  const { interpretation } = buildInterpretationOutput(input);
  const response = buildModelResponse({ holdings: outputs });
  return validateBatch(response, { ...input, interpretation }, USD_RISES_4_PCT);
}

describe('validateBatch', () => {
  it('compounds the price change with the change of the exposure currency', () => {
    const output = buildHoldingOutput(BHP, { exposureCurrency: 'USD', priceChangePct: -22 });

    // 0.78 × 1.04 − 1
    expect(validateOutputs([output])).toMatchObject({
      value: [
        { priceChangePct: '-22', currencyChangePct: '4', pctChange: '-18.88', direction: 'down' },
      ],
    });
  });

  it('applies no currency change to an exposure in the base currency', () => {
    expect(validateOutputs([buildHoldingOutput(BHP, { priceChangePct: 0.4 })])).toMatchObject({
      value: [{ currencyChangePct: '0', pctChange: '0.4', direction: 'flat' }],
    });
  });

  it('ignores a total or direction from the model', () => {
    const output = { ...buildHoldingOutput(BHP), pctChange: 99, direction: 'up' };

    expect(validateOutputs([output])).toMatchObject({
      value: [{ pctChange: '-10', direction: 'down' }],
    });
  });

  it('takes the ticker and exchange from the input', () => {
    const holding = buildModelHolding({ ticker: 'BRK.B', exchange: 'NYSE' });
    const output = buildHoldingOutput(holding, { ticker: 'brk-b', exchange: 'nyse' });

    expect(validateOutputs([output], [holding])).toMatchObject({
      value: [{ ticker: 'BRK.B', exchange: 'NYSE' }],
    });
  });

  it('matches one ticker on two exchanges in any order', () => {
    const share = buildModelHolding({ ticker: 'SOL' });
    const coin = buildModelHolding({ ticker: 'SOL', exchange: 'Crypto' });
    const outputs = [buildHoldingOutput(coin, { priceChangePct: -60 }), buildHoldingOutput(share)];

    expect(validateOutputs(outputs, [share, coin])).toMatchObject({
      value: [
        { exchange: 'ASX', pctChange: '-10' },
        { exchange: 'Crypto', pctChange: '-60' },
      ],
    });
  });

  it.each([
    { priceChangePct: -100 },
    { priceChangePct: 500 },
    { confidence: 0 },
    { confidence: 100 },
    { assetName: null, benchmarkId: null },
  ])('accepts %j', (overrides) => {
    expect(validateOutputs([buildHoldingOutput(BHP, overrides)]).isValid).toBe(true);
  });

  it.each([
    [{ exposureCurrency: ' usd' }, { exposureCurrency: 'USD' }],
    [{ assetName: '' }, { assetName: null }],
    [{ evidence: ['It mines iron ore.', ' '] }, { evidence: ['It mines iron ore.'] }],
    [
      { thesisBreaks: Array(7).fill('Rates fall.') },
      { thesisBreaks: Array(6).fill('Rates fall.') },
    ],
  ])('normalises %j', (overrides, expected) => {
    expect(validateOutputs([buildHoldingOutput(BHP, overrides)])).toMatchObject({
      value: [expected],
    });
  });

  it.each([
    [{ priceChangePct: -100.1 }, 'priceChangePct'],
    [{ priceChangePct: 500.1 }, 'priceChangePct'],
    [{ priceChangePct: 490, exposureCurrency: 'USD' }, 'received 513.6'],
    [{ confidence: 101 }, 'confidence'],
    [{ confidence: 0.7 }, 'confidence'],
    [{ exposureCurrency: 'EUR' }, 'must be one of AUD, USD, received EUR'],
    [{ benchmarkId: 'audUsd' }, 'benchmarkId'],
    [{ why: '' }, 'why'],
    [{ evidence: [''] }, 'evidence'],
    [{ thesisBreaks: [] }, 'thesisBreaks'],
  ])('rejects %j', (overrides, expectedViolation) => {
    expect(validateOutputs([buildHoldingOutput(BHP, overrides)])).toEqual({
      isValid: false,
      violations: [expect.stringContaining(expectedViolation)],
    });
  });

  it.each([
    ['a missing holding', [], 'holdings: BHP@ASX must appear once, received 0'],
    ['a repeated holding', ['BHP', 'BHP'], 'holdings: BHP@ASX must appear once, received 2'],
    ['an extra holding', ['BHP', 'RIO'], 'holdings: RIO@ASX was not requested'],
  ])('rejects %s', (_name, tickers, expectedViolation) => {
    const outputs = tickers.map((ticker) => buildHoldingOutput(BHP, { ticker }));

    expect(validateOutputs(outputs)).toEqual({ isValid: false, violations: [expectedViolation] });
  });
});
