import {
  buildInterpretationOutput,
  buildModelResponse,
  buildScenarioInput,
} from '@/test/fakeModel';
import { validateInterpretation } from './validateInterpretation';

const INPUT = buildScenarioInput();
const OIL_MOVE = { label: 'Oil', change: 1, unit: 'percent' };
const EPISODE_IDS = ['rate-shock-2022', 'yield-spike-2023', 'taper-tantrum-2013'];
const USD_RATE = { currency: 'USD', strongerCurrency: 'USD', changePct: 4, projectedRate: 1.56 };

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

  it.each([
    ['a repeated episode', 'episodeIds', [...EPISODE_IDS, ...EPISODE_IDS], EPISODE_IDS],
    ['a fourth episode', 'episodeIds', [...EPISODE_IDS, 'covid-crash-2020'], EPISODE_IDS],
    ['a seventh market move', 'marketMoves', Array(7).fill(OIL_MOVE), Array(6).fill(OIL_MOVE)],
    [
      'an extra rate',
      'exchangeRates',
      [USD_RATE, { currency: 'AUD', strongerCurrency: null, changePct: 0, projectedRate: 1 }],
      [USD_RATE],
    ],
    [
      'a lower-case currency',
      'exchangeRates',
      [{ ...USD_RATE, currency: 'usd', strongerCurrency: 'usd' }],
      [USD_RATE],
    ],
  ])('normalises %s', (_name, key, value, expectedValue) => {
    expect(validateOverrides({ [key]: value })).toMatchObject({
      value: { interpretation: { [key]: expectedValue } },
    });
  });

  it.each([
    ['a missing rate', { exchangeRates: [] }, 'USD must appear once, received 0'],
    [
      'a repeated rate',
      { exchangeRates: [USD_RATE, USD_RATE] },
      'USD must appear once, received 2',
    ],
    ['a rate of zero', { exchangeRates: [{ ...USD_RATE, projectedRate: 0 }] }, 'projectedRate'],
    [
      'a rate of 1e-200',
      { exchangeRates: [{ ...USD_RATE, projectedRate: 1e-200 }] },
      'within a factor',
    ],
    ['an inverted rate', { exchangeRates: [{ ...USD_RATE, projectedRate: 0.641 }] }, 'inverted'],
    ['an invented episode', { episodeIds: ['tulip-mania-1637'] }, 'episodeIds'],
    ['a horizon of zero', { horizonDays: 0 }, 'horizonDays'],
    ['a blank title', { title: ' ' }, 'title'],
  ])('rejects %s', (_name, overrides, expectedViolation) => {
    expect(validateOverrides(overrides)).toEqual({
      isValid: false,
      violations: [expect.stringContaining(expectedViolation)],
    });
  });

  it.each([
    ['neither a refusal nor an interpretation', { refusal: null, interpretation: null }],
    ['both', { ...buildInterpretationOutput(INPUT), refusal: 'I cannot give advice.' }],
  ])('asks for a repair of a response with %s', (_name, output) => {
    expect(validateInterpretation(buildModelResponse(output), INPUT)).toEqual({
      isValid: false,
      violations: ['Exactly one of refusal and interpretation must be null'],
    });
  });

  it.each(['', ' ', undefined])('does not treat refusal %j as a refusal', (refusal) => {
    const response = buildModelResponse({ ...buildInterpretationOutput(INPUT), refusal });

    expect(validateInterpretation(response, INPUT).isValid).toBe(true);
  });

  it('throws refused for a refusal that omits the interpretation key', () => {
    const response = buildModelResponse({ refusal: 'The text is abusive.' });

    expect(() => validateInterpretation(response, INPUT)).toThrow(
      expect.objectContaining({ code: 'refused' }),
    );
  });
});
