import { Decimal } from '@/domain/decimal';
import { AppError } from '@/domain/errors';
import type { Assumptions } from '@/domain/result/result';
import { interpretationOutputSchema, type Interpretation } from '../model/outputSchemas';
import type { ModelResponse, ScenarioInput } from '../model/scenarioModel';
import { RATE_SIGNIFICANT_DIGITS } from './snapshots';
import { createInvalid, findSetViolations, parseResponse, type Validation } from './validation';

/** Allows a hyperinflation, and bounds the length of the stored decimals. */
const MAX_RATE_FACTOR = 1000;

interface MarketView {
  interpretation: Interpretation;
  assumptions: Assumptions;
}

/** Models often add the base currency, or another that no holding needs. */
function omitUnrequestedRates(
  interpretation: Interpretation,
  input: ScenarioInput,
): Interpretation {
  const exchangeRates = interpretation.exchangeRates.filter((rate) =>
    input.exchangeRates.some(({ currency }) => currency === rate.currency),
  );
  return { ...interpretation, exchangeRates };
}

function pairRates(
  interpretation: Interpretation,
  input: ScenarioInput,
): Assumptions['exchangeRates'] {
  return input.exchangeRates.flatMap(({ currency, currentRate }) =>
    interpretation.exchangeRates
      .filter((rate) => rate.currency === currency)
      .map(({ projectedRate }) => ({
        currency,
        currentRate: Decimal(currentRate).toFixed(),
        projectedRate: Decimal(projectedRate).prec(RATE_SIGNIFICANT_DIGITS).toFixed(),
      })),
  );
}

function findRateViolations(exchangeRates: Assumptions['exchangeRates']): string[] {
  return exchangeRates.flatMap(({ currency, currentRate, projectedRate }) => {
    const factor = Decimal(projectedRate).div(currentRate);
    if (factor.lte(MAX_RATE_FACTOR) && factor.gte(1 / MAX_RATE_FACTOR)) return [];
    return `exchangeRates: projectedRate of ${currency} must be within a factor of ${MAX_RATE_FACTOR} of ${currentRate}`;
  });
}

/** Validates the response of stage 1. Throws `refused` when it is a refusal. */
export function validateInterpretation(
  response: ModelResponse,
  input: ScenarioInput,
): Validation<MarketView> {
  const parsed = parseResponse(response, interpretationOutputSchema);
  if (!parsed.isValid) return parsed;

  const { refusal, interpretation: output } = parsed.value;
  if (refusal && !output) throw new AppError('refused', 'The model refused the scenario');
  // With both, `refusal` can be a remark such as "I cannot give advice", so it decides nothing.
  if (refusal || !output) {
    return createInvalid(['Exactly one of refusal and interpretation must be null']);
  }

  const interpretation = omitUnrequestedRates(output, input);
  const exchangeRates = pairRates(interpretation, input);
  const violations = [
    ...findSetViolations(
      'exchangeRates',
      input.exchangeRates.map(({ currency }) => currency),
      interpretation.exchangeRates.map(({ currency }) => currency),
    ),
    ...findRateViolations(exchangeRates),
  ];
  if (violations.length > 0) return createInvalid(violations);

  const assumptions: Assumptions = {
    title: interpretation.title,
    horizonDays: interpretation.horizonDays,
    marketMoves: interpretation.marketMoves.map((move) => ({
      ...move,
      change: Decimal(move.change).round(2).toFixed(),
    })),
    exchangeRates,
    episodeIds: interpretation.episodeIds,
  };
  return { isValid: true, value: { interpretation, assumptions } };
}
