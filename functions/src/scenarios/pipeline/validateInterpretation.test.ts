import {
  buildInterpretationOutput,
  buildModelResponse,
  buildScenarioInput,
} from '@/test/fakeModel';
import { validateInterpretation } from './validateInterpretation';

const INPUT = buildScenarioInput();
const USD_RATE = { currency: 'USD', projectedRate: 1.56 };

function validateOverrides(overrides: object) {
  return validateInterpretation(
    buildModelResponse(buildInterpretationOutput(INPUT, overrides)),
    INPUT,
  );
}

describe('validateInterpretation', () => {
  it('pairs each projected rate with the current rate', () => {
    expect(validateOverrides({ exchangeRates: [USD_RATE] })).toMatchObject({
      value: {
        assumptions: {
          exchangeRates: [{ currency: 'USD', currentRate: '1.5', projectedRate: '1.56' }],
        },
      },
    });
  });

  it('lists a repeated episode once', () => {
    expect(validateOverrides({ episodeIds: ['rate-shock-2022', 'rate-shock-2022'] })).toMatchObject(
      {
        value: { assumptions: { episodeIds: ['rate-shock-2022'] } },
      },
    );
  });

  it.each([
    ['a missing rate', { exchangeRates: [] }, 'USD must appear once, received 0'],
    [
      'a repeated rate',
      { exchangeRates: [USD_RATE, USD_RATE] },
      'USD must appear once, received 2',
    ],
    [
      'an extra rate',
      { exchangeRates: [USD_RATE, { currency: 'EUR', projectedRate: 1 }] },
      'EUR was not requested',
    ],
    ['a rate of zero', { exchangeRates: [{ ...USD_RATE, projectedRate: 0 }] }, 'projectedRate'],
    [
      'a rate of 1e-200',
      { exchangeRates: [{ ...USD_RATE, projectedRate: 1e-200 }] },
      'within a factor',
    ],
    ['an invented episode', { episodeIds: ['tulip-mania-1637'] }, 'episodeIds'],
    ['a horizon of zero', { horizonDays: 0 }, 'horizonDays'],
    ['a blank title', { title: ' ' }, 'title'],
    [
      'seven market moves',
      { marketMoves: Array(7).fill({ label: 'Oil', change: 1, unit: 'percent' }) },
      'marketMoves',
    ],
  ])('rejects %s', (_name, overrides, expectedViolation) => {
    expect(validateOverrides(overrides)).toEqual({
      isValid: false,
      violations: [expect.stringContaining(expectedViolation)],
    });
  });

  it('rejects a response with neither a refusal nor an interpretation', () => {
    const response = buildModelResponse({ refusal: null, interpretation: null });

    expect(validateInterpretation(response, INPUT).isValid).toBe(false);
  });

  it('does not treat an empty refusal as a refusal', () => {
    const response = buildModelResponse({ ...buildInterpretationOutput(INPUT), refusal: '' });

    expect(validateInterpretation(response, INPUT).isValid).toBe(true);
  });
});
