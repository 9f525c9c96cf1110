import { getMajorCurrency } from '../currency';
import { Decimal, sumDecimals, type DecimalString } from '../decimal';
import { EPISODES, findBenchmark, findEpisode, type Episode, type Series } from './episodes';
import type { HoldingIdentity } from '../portfolio/holding';
import { calculateChangePct, compoundChanges, getDirection } from '../percent';
import { calculateOverallPct } from '../result/projection';
import type { Assumptions, Projection } from '../result/result';

export const MIN_COVERAGE_PCT = 50;

export interface BenchmarkedHolding extends HoldingIdentity {
  weightPct: DecimalString;
  benchmarkId: string | null;
  exposureCurrency: string;
}

/** The weights to which an episode is applied. A `ResultView` is one. */
export interface Allocation {
  baseCurrency: string;
  holdings: readonly BenchmarkedHolding[];
  /** Cash in the base currency: covered by every episode, with a return of 0. */
  cashPct?: DecimalString;
}

interface ExposureChange {
  benchmark: Series;
  benchmarkChangePct: DecimalString;
  /** Null when the table lacks the exposure currency or the base currency. */
  currencyChangePct: DecimalString | null;
  /** The two changes compounded. */
  pctChange: DecimalString;
}

export type CoveredHolding = BenchmarkedHolding & ExposureChange;

export interface HistoricalReturn {
  episode: Episode;
  /** The weighted mean of the covered part. Null when coverage is under `MIN_COVERAGE_PCT`. */
  returnPct: DecimalString | null;
  coveragePct: DecimalString;
  coveredHoldings: CoveredHolding[];
  /** Holdings with no benchmark, or whose benchmark has no figure in this episode. */
  omittedHoldings: BenchmarkedHolding[];
  /** Currencies that a covered holding depends on and that the table lacks. */
  excludedCurrencies: string[];
}

/** Returns a series' change during `episode`, or null when the table has no figure. */
export function getSeriesChange(episode: Episode, seriesId: string | null): DecimalString | null {
  const change = seriesId === null ? null : episode.changes[seriesId];
  return typeof change === 'number' ? Decimal(change).toFixed() : null;
}

/** Returns the US dollar value of `currency` at the end of `episode`, where the start is 100. */
function getUsdIndex(episode: Episode, currency: string): DecimalString | null {
  if (currency === 'USD') return '100';
  const changePct = getSeriesChange(episode, `${getMajorCurrency(currency).toLowerCase()}Usd`);
  return changePct === null ? null : Decimal(changePct).plus(100).toFixed();
}

/** Returns the move of `currency` against `baseCurrency`, or null when the table lacks either. */
function calculateCurrencyChangePct(
  episode: Episode,
  currency: string,
  baseCurrency: string,
): DecimalString | null {
  if (currency === baseCurrency) return '0';
  const usdIndex = getUsdIndex(episode, currency);
  const baseUsdIndex = getUsdIndex(episode, baseCurrency);
  if (usdIndex === null || baseUsdIndex === null) return null;
  return calculateChangePct(baseUsdIndex, usdIndex);
}

function measureExposure(
  { benchmarkId, exposureCurrency }: BenchmarkedHolding,
  episode: Episode,
  baseCurrency: string,
): ExposureChange | null {
  const benchmark = findBenchmark(benchmarkId);
  const benchmarkChangePct = getSeriesChange(episode, benchmarkId);
  if (!benchmark || benchmarkChangePct === null) return null;

  const currencyChangePct = calculateCurrencyChangePct(episode, exposureCurrency, baseCurrency);
  const pctChange =
    currencyChangePct === null
      ? benchmarkChangePct
      : compoundChanges(benchmarkChangePct, currencyChangePct);
  return { benchmark, benchmarkChangePct, currencyChangePct, pctChange };
}

/** Decimal division is slow on Hermes, so each benchmark and currency pair is measured once. */
function measureHoldings(
  holdings: readonly BenchmarkedHolding[],
  episode: Episode,
  baseCurrency: string,
): (CoveredHolding | null)[] {
  const changesByExposure = new Map<string, ExposureChange | null>();
  return holdings.map((holding) => {
    const key = `${holding.benchmarkId}:${holding.exposureCurrency}`;
    const change = changesByExposure.get(key) ?? measureExposure(holding, episode, baseCurrency);
    changesByExposure.set(key, change);
    return change && { ...holding, ...change };
  });
}

function sumWeights(holdings: readonly BenchmarkedHolding[]): Decimal {
  return sumDecimals(holdings.map(({ weightPct }) => weightPct));
}

/**
 * Applies `episode` to the weights. The return is divided by the covered weight, because dividing
 * by the whole would count each omitted holding as a return of 0.
 */
export function calculateHistoricalReturn(
  { baseCurrency, holdings, cashPct = '0' }: Allocation,
  episode: Episode,
): HistoricalReturn {
  const measurements = measureHoldings(holdings, episode, baseCurrency);
  const coveredHoldings = measurements.filter((measurement) => measurement !== null);
  const omittedHoldings = holdings.filter((_, index) => measurements[index] === null);

  // The rounded weights of a shared result need not total 100.
  const coveredWeight = sumWeights(coveredHoldings).plus(cashPct);
  const totalWeight = coveredWeight.plus(sumWeights(omittedHoldings));
  const coveragePct = coveredWeight.times(100).div(totalWeight).round(20);
  const returnPct = coveragePct.lt(MIN_COVERAGE_PCT)
    ? null
    : Decimal(calculateOverallPct(coveredHoldings)).times(100).div(coveredWeight).round(20);

  const excludedCurrencies = coveredHoldings
    .filter(({ currencyChangePct }) => currencyChangePct === null)
    .flatMap(({ exposureCurrency }) => [exposureCurrency, baseCurrency])
    .filter((currency) => getUsdIndex(episode, currency) === null);

  return {
    episode,
    returnPct: returnPct && returnPct.toFixed(),
    coveragePct: coveragePct.toFixed(),
    coveredHoldings,
    omittedHoldings,
    excludedCurrencies: [...new Set(excludedCurrencies)],
  };
}

/** Applies every episode and orders them worst first. Episodes without a total come last. */
export function rankHistoricalReturns(allocation: Allocation): HistoricalReturn[] {
  return EPISODES.map((episode) => calculateHistoricalReturn(allocation, episode)).sort(
    ({ returnPct: first }, { returnPct: second }) =>
      first === null || second === null
        ? Number(first === null) - Number(second === null)
        : Decimal(first).cmp(second),
  );
}

/** Returns the episodes that the model judged similar to the scenario. */
export function getSimilarEpisodes({ episodeIds }: Pick<Assumptions, 'episodeIds'>): Episode[] {
  return [...new Set(episodeIds)].flatMap((episodeId) => findEpisode(episodeId) ?? []);
}

/**
 * Tells whether the projected price change is opposite to the benchmark's change in every one of
 * `episodes` that has a figure. A flat change is opposite to nothing.
 */
export function isOppositeToHistory(
  { benchmarkId, priceChangePct }: Pick<Projection, 'benchmarkId' | 'priceChangePct'>,
  episodes: readonly Episode[],
): boolean {
  const direction = getDirection(priceChangePct);
  const oppositeDirection = direction === 'up' ? 'down' : 'up';
  const changes = episodes.flatMap((episode) => getSeriesChange(episode, benchmarkId) ?? []);
  return (
    direction !== 'flat' &&
    changes.length > 0 &&
    changes.every((change) => getDirection(change) === oppositeDirection)
  );
}
