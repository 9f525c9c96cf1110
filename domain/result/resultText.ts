import { countDecimalPlaces, Decimal, sumDecimals, type DecimalString } from '../decimal';
import { isFxStale } from '../fx';
import type { HoldingIdentity } from '../portfolio/holding';
import { formatMoney, formatMoneyChange } from '../money';
import { formatMagnitude, getSignPrefix } from '../numberFormat';
import {
  calculateChangePct,
  formatPercent,
  formatWeight,
  getDirection,
  type Direction,
} from '../percent';
import type { Assumptions, Projection } from './result';
import { getHoldingLabel } from './resultHoldings';
import type { ResultView } from './resultView';
import { formatDuration, formatInstant } from '../textFormat';

export const DISCLAIMER = 'Hypothetical. Not financial, investment, tax or legal advice.';

export const CONFIDENCE_NOTE =
  'Confidence is the AI’s own rating, from 0 to 100. It is not a probability.';

export const UNRECOGNISED_LABEL = 'Not recognised';

export const COMPOUNDING_NOTE = 'Price and currency changes multiply rather than add.';

export const UNRECOGNISED_NOTE =
  'The AI didn’t recognise this holding, so its figure is a general guess.';

const MAX_NAMED_HOLDING_COUNT = 5;
const RATE_SIGNIFICANT_DIGITS = 4;

export interface AssumptionItem {
  label: string;
  valueText: string;
  /** Null for a move in percentage points, which is neither a gain nor a loss. */
  direction: Direction | null;
}

/** Formats a signed change in percentage points: `+1.2 pts`. */
export function formatPoints(points: DecimalString, locale: string, decimalPlaces: number): string {
  const sign = getSignPrefix(points, decimalPlaces);
  return `${sign}${formatMagnitude(points, locale, decimalPlaces)} pts`;
}

/** Joins `items` as `A, B and C`. */
export function formatList(items: readonly string[]): string {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} and ${items[items.length - 1]}`;
}

/** Names `holdings`, which are among `allHoldings`. A long list ends with a count of the rest. */
export function formatHoldingList(
  holdings: readonly HoldingIdentity[],
  allHoldings: readonly HoldingIdentity[],
): string {
  const labels = holdings.map((holding) => getHoldingLabel(holding, allHoldings));
  const remainingCount = labels.length - MAX_NAMED_HOLDING_COUNT;
  return remainingCount > 1
    ? formatList([...labels.slice(0, MAX_NAMED_HOLDING_COUNT), `${remainingCount} others`])
    : formatList(labels);
}

/** Formats an instant with its year and time zone, because a result is kept and shared. */
function formatFullDateTime(timestamp: string, locale: string): string {
  const date = formatInstant(timestamp, locale, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });
  const time = formatInstant(timestamp, locale, {
    hour: 'numeric',
    minute: '2-digit',
    timeZoneName: 'short',
  });
  return `${date}, ${time}`;
}

/** Returns the line beneath the overall figure: `−A$45.00` and `over 3 months, to A$405.00`. */
export function describeOutcome(
  { amounts, assumptions, baseCurrency }: ResultView,
  locale: string,
): { amountText: string | null; horizonText: string } {
  const horizon = `over ${formatDuration(assumptions.horizonDays)}`;
  if (!amounts) return { amountText: null, horizonText: `${horizon}, in ${baseCurrency}` };

  const projectedValue = Decimal(amounts.totalValue).plus(amounts.overallAmount).toFixed();
  return {
    amountText: formatMoneyChange(amounts.overallAmount, baseCurrency, locale),
    horizonText: `${horizon}, to ${formatMoney(projectedValue, baseCurrency, locale)}`,
  };
}

/** States the share of the portfolio that the model did not recognise, or returns null. */
export function describeUnrecognisedShare({ holdings }: ResultView, locale: string): string | null {
  const unrecognised = holdings.filter(({ assetName }) => assetName === null);
  if (unrecognised.length === 0) return null;

  const sharePct =
    unrecognised.length === holdings.length
      ? '100'
      : sumDecimals(unrecognised.map(({ weightPct }) => weightPct)).toFixed();
  const names = formatHoldingList(unrecognised, holdings);
  return `The AI didn’t recognise ${formatWeight(sharePct, locale)} of this portfolio (${names}), so that part is a general guess.`;
}

/** Splits a holding's change into its price and currency parts. */
export function getChangeParts(
  projection: Projection,
  baseCurrency: string,
): { label: string; pct: DecimalString }[] {
  return [
    { label: 'Price', pct: projection.priceChangePct },
    { label: 'Currency', pct: projection.currencyChangePct },
    { label: `In ${baseCurrency}`, pct: projection.pctChange },
  ];
}

/** Explains why the parts do not sum to the whole, which needs a currency move. */
export function describeCompounding({ currencyChangePct }: Projection): string | null {
  return Decimal(currencyChangePct).eq(0) ? null : COMPOUNDING_NOTE;
}

function describeMarketMove(
  { label, change, unit }: Assumptions['marketMoves'][number],
  locale: string,
): AssumptionItem {
  if (unit === 'percent') {
    return { label, valueText: formatPercent(change, locale), direction: getDirection(change) };
  }
  const decimalPlaces = countDecimalPlaces(change) > 1 ? 2 : 1;
  return { label, valueText: formatPoints(change, locale, decimalPlaces), direction: null };
}

/** Lists the market moves, then the projected move of each exchange rate. */
export function describeAssumptions(view: ResultView, locale: string): AssumptionItem[] {
  const currencyMoves = view.assumptions.exchangeRates.map((rate) => ({
    label: `${rate.currency} vs ${view.baseCurrency}`,
    change: calculateChangePct(rate.currentRate, rate.projectedRate),
    unit: 'percent' as const,
  }));
  return [...view.assumptions.marketMoves, ...currencyMoves].map((move) =>
    describeMarketMove(move, locale),
  );
}

export function formatRate(rate: DecimalString, locale: string): string {
  const leadingZeroCount = Math.max(0, -Decimal(rate).e - 1);
  return formatMagnitude(rate, locale, RATE_SIGNIFICANT_DIGITS + leadingZeroCount);
}

/** Lists each rate that was used, `1 USD = 1.5000 AUD`, with `AI assumes 1.5600`. */
export function describeExchangeRates(
  { assumptions, baseCurrency }: ResultView,
  locale: string,
): { currency: string; currentText: string; projectedText: string }[] {
  return assumptions.exchangeRates.map(({ currency, currentRate, projectedRate }) => ({
    currency,
    currentText: `1 ${currency} = ${formatRate(currentRate, locale)} ${baseCurrency}`,
    projectedText: `AI assumes ${formatRate(projectedRate, locale)}`,
  }));
}

/** States when the rates were fetched, or why there are none. */
export function describeFxSource({ assumptions, fxSource }: ResultView, locale: string): string {
  if (!fxSource) return 'No exchange rates were available, so currency moves are not included.';
  if (assumptions.exchangeRates.length === 0) return 'No exchange rates were needed.';
  return `Fetched ${formatFullDateTime(fxSource.fetchedAt, locale)}.`;
}

/** Warns when the rates were already stale at the time of the run, or returns null. */
export function describeStaleRates(view: ResultView): string | null {
  const { assumptions, fxSource, createdAt } = view;
  const hasStaleRates =
    fxSource && assumptions.exchangeRates.length > 0 && isFxStale(fxSource, new Date(createdAt));
  return hasStaleRates ? 'Stale rates: they were over a day old when this analysis ran.' : null;
}

export function describeProvenance({ modelId, createdAt }: ResultView, locale: string): string {
  return `Projected by ${modelId} on ${formatFullDateTime(createdAt, locale)}.`;
}
