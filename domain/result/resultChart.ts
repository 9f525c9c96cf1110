import { createBarScale, type BarGeometry } from './barChart';
import { getHoldingKey } from '../portfolio/holding';
import { formatMoneyChange } from '../money';
import { formatPercent, type Direction } from '../percent';
import { calculateEffectPct } from './projection';
import { compareMagnitudes, getHoldingLabel } from './resultHoldings';
import { formatPoints } from './resultText';
import type { ResultHolding, ResultView } from './resultView';

/** `effect` is weight × change; `change` is the holding's own change. */
export type ChartMetric = 'effect' | 'change';

export const CHART_METRIC_LABELS: Readonly<Record<ChartMetric, string>> = {
  effect: 'Effect on portfolio',
  change: 'Change by holding',
};

export interface ChartRow {
  key: string;
  label: string;
  valueText: string;
  direction: Direction;
  bar: BarGeometry;
}

/** Formats the effect as an amount, or in percentage points for a view without amounts. */
function formatEffect(holding: ResultHolding, baseCurrency: string, locale: string): string {
  return holding.changeAmount === undefined
    ? formatPoints(calculateEffectPct(holding), locale, 2)
    : formatMoneyChange(holding.changeAmount, baseCurrency, locale);
}

/** Returns one row for each holding, longest bar first. */
export function createChartRows(view: ResultView, metric: ChartMetric, locale: string): ChartRow[] {
  const isEffect = metric === 'effect';
  const entries = view.holdings
    .map((holding) => ({
      holding,
      value: isEffect ? calculateEffectPct(holding) : holding.pctChange,
    }))
    .sort((first, second) => compareMagnitudes(first.value, second.value));
  const getBar = createBarScale(entries.map(({ value }) => value));

  return entries.map(({ holding, value }) => ({
    key: getHoldingKey(holding),
    label: getHoldingLabel(holding, view.holdings),
    valueText: isEffect
      ? formatEffect(holding, view.baseCurrency, locale)
      : formatPercent(value, locale),
    direction: holding.direction,
    bar: getBar(value),
  }));
}
