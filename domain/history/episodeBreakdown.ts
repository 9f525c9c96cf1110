import { Decimal, type DecimalString } from '../decimal';
import { findBenchmark } from './episodes';
import type { BenchmarkedHolding, CoveredHolding, HistoricalReturn } from './history';
import { getHoldingKey } from '../portfolio/holding';
import { formatPercent, formatWeight } from '../percent';
import { calculateEffectPct } from '../result/projection';
import { compareMagnitudes } from '../result/resultHoldings';

export interface BreakdownRow {
  key: string;
  ticker: string;
  /** The exchange and the weight. */
  detail: string;
  explanation: string;
  /** The change in the base currency. Null for an omitted holding. */
  pct: DecimalString | null;
}

function describeMeasurement(holding: CoveredHolding, locale: string): string {
  const { benchmark, benchmarkChangePct, currencyChangePct, exposureCurrency } = holding;
  // Without a currency move, the benchmark's change is the row's own figure.
  if (currencyChangePct === null) return `${benchmark.label}\nCurrency move excluded`;
  if (Decimal(currencyChangePct).eq(0)) return benchmark.label;
  const benchmarkText = `${benchmark.label} ${formatPercent(benchmarkChangePct, locale)}`;
  return `${benchmarkText}\nCurrency (${exposureCurrency}) ${formatPercent(currencyChangePct, locale)}`;
}

function describeOmission({ benchmarkId }: BenchmarkedHolding): string {
  const benchmark = findBenchmark(benchmarkId);
  return benchmark ? `${benchmark.label}: no figure for this period` : 'No benchmark represents it';
}

/** Lists the covered holdings, largest effect first, and then the omitted ones. */
export function createBreakdownRows(
  { coveredHoldings, omittedHoldings }: HistoricalReturn,
  locale: string,
): BreakdownRow[] {
  function createRow(
    holding: BenchmarkedHolding,
    explanation: string,
    pct: DecimalString | null,
  ): BreakdownRow {
    const detail = `${holding.exchange} · ${formatWeight(holding.weightPct, locale)}`;
    return { key: getHoldingKey(holding), ticker: holding.ticker, detail, explanation, pct };
  }

  return [
    ...[...coveredHoldings]
      .sort((first, second) =>
        compareMagnitudes(calculateEffectPct(first), calculateEffectPct(second)),
      )
      .map((holding) =>
        createRow(holding, describeMeasurement(holding, locale), holding.pctChange),
      ),
    ...omittedHoldings.map((holding) => createRow(holding, describeOmission(holding), null)),
  ];
}
