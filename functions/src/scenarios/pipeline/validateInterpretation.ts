import { Decimal } from '@/domain/decimal';
import { AppError } from '@/domain/errors';
import type { Assumptions } from '@/domain/result/result';
import { interpretationOutputSchema, type Interpretation } from '../model/outputSchemas';
import type { ModelResponse, ScenarioInput } from '../model/scenarioModel';
import { RATE_SIGNIFICANT_DIGITS } from './snapshots';
import { findRateViolation, type RatePair } from './validateRate';
import {
  createInvalidResult,
  findSetViolations,
  parseResponse,
  type Validation,
} from './validation';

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

/** Returns each projected rate with its current rate, in the order of the input. */
function pairRates(interpretation: Interpretation, input: ScenarioInput): RatePair[] {
  return input.exchangeRates.flatMap(({ currency, currentRate }) =>
    interpretation.exchangeRates
      .filter((rate) => rate.currency === currency)
      .map((rate) => ({ ...rate, currentRate })),
  );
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
    return createInvalidResult(['Exactly one of refusal and interpretation must be null']);
  }

  const interpretation = omitUnrequestedRates(output, input);
  const rates = pairRates(interpretation, input);
  const violations = [
    ...findSetViolations(
      'exchangeRates',
      input.exchangeRates.map(({ currency }) => currency),
      interpretation.exchangeRates.map(({ currency }) => currency),
    ),
    ...rates.flatMap((rate) => findRateViolation(rate, input.baseCurrency) ?? []),
  ];
  if (violations.length > 0) return createInvalidResult(violations);

  const assumptions: Assumptions = {
    title: interpretation.title,
    horizonDays: interpretation.horizonDays,
    marketMoves: interpretation.marketMoves.map((move) => ({
      ...move,
      change: Decimal(move.change).round(2).toFixed(),
    })),
    exchangeRates: rates.map(({ currency, currentRate, projectedRate }) => ({
      currency,
      currentRate: Decimal(currentRate).toFixed(),
      projectedRate: Decimal(projectedRate).prec(RATE_SIGNIFICANT_DIGITS).toFixed(),
    })),
    episodeIds: interpretation.episodeIds,
  };
  return { isValid: true, value: { interpretation, assumptions } };
}
