import { Decimal, type DecimalString } from '@/domain/decimal';
import { getHoldingKey } from '@/domain/portfolio/holding';
import { calculateChangePct, compoundChanges, getDirection } from '@/domain/percent';
import type { Assumptions, Projection } from '@/domain/result/result';
import {
  batchOutputSchema,
  MAX_CHANGE_PCT,
  MIN_CHANGE_PCT,
  type HoldingOutput,
} from '../model/outputSchemas';
import type { BatchInput, ModelHolding, ModelResponse } from '../model/scenarioModel';
import {
  createInvalidResult,
  findSetViolations,
  parseResponse,
  type Validation,
} from './validation';

const CHANGE_DECIMAL_PLACES = 6;

/** Returns the change against the base currency of every permitted `exposureCurrency`. */
function calculateCurrencyChanges(
  baseCurrency: string,
  exchangeRates: Assumptions['exchangeRates'],
): Map<string, DecimalString> {
  const changes = new Map([[baseCurrency, '0']]);
  for (const { currency, currentRate, projectedRate } of exchangeRates) {
    const changePct = calculateChangePct(currentRate, projectedRate);
    changes.set(currency, Decimal(changePct).round(CHANGE_DECIMAL_PLACES).toFixed());
  }
  return changes;
}

/** The ticker and exchange are the snapshot's, whatever the model's spelling. */
function buildProjection(
  { ticker, exchange }: ModelHolding,
  output: HoldingOutput,
  currencyChanges: Map<string, DecimalString>,
): Validation<Projection> {
  const path = `holdings: ${getHoldingKey(output)}`;
  const currencyChangePct = currencyChanges.get(output.exposureCurrency);
  if (currencyChangePct === undefined) {
    const currencies = [...currencyChanges.keys()].join(', ');
    return createInvalidResult([
      `${path} exposureCurrency must be one of ${currencies}, received ${output.exposureCurrency}`,
    ]);
  }

  const priceChangePct = Decimal(output.priceChangePct).round(CHANGE_DECIMAL_PLACES).toFixed();
  const pctChange = compoundChanges(priceChangePct, currencyChangePct);
  // Positive rates and a price change of at least -100 cannot compound to less than -100.
  if (Decimal(pctChange).gt(MAX_CHANGE_PCT)) {
    return createInvalidResult([
      `${path} priceChangePct compounded with the currency change must be in [${MIN_CHANGE_PCT}, ${MAX_CHANGE_PCT}], received ${pctChange}`,
    ]);
  }

  const direction = getDirection(pctChange);
  return {
    isValid: true,
    value: { ...output, ticker, exchange, priceChangePct, currencyChangePct, pctChange, direction },
  };
}

/** Validates one response of stage 2, and returns its projections in the order of the input. */
export function validateBatch(
  response: ModelResponse,
  input: BatchInput,
  exchangeRates: Assumptions['exchangeRates'],
): Validation<Projection[]> {
  const parsed = parseResponse(response, batchOutputSchema);
  if (!parsed.isValid) return parsed;

  const outputs = parsed.value.holdings;
  const currencyChanges = calculateCurrencyChanges(input.baseCurrency, exchangeRates);
  const violations = findSetViolations(
    'holdings',
    input.holdings.map(getHoldingKey),
    outputs.map(getHoldingKey),
  );

  const projections: Projection[] = [];
  for (const holding of input.holdings) {
    const output = outputs.find((entry) => getHoldingKey(entry) === getHoldingKey(holding));
    if (!output) continue;
    const projection = buildProjection(holding, output, currencyChanges);
    if (projection.isValid) projections.push(projection.value);
    else violations.push(...projection.violations);
  }
  return violations.length > 0
    ? createInvalidResult(violations)
    : { isValid: true, value: projections };
}
