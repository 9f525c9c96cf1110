import { createBarScale, type BarGeometry } from '../result/barChart';
import { Decimal, type DecimalString } from '../decimal';
import { findBenchmark, type Episode } from './episodes';
import {
  calculateHistoricalReturn,
  getSeriesChange,
  getSimilarEpisodes,
  isOppositeToHistory,
  MIN_COVERAGE_PCT,
  type HistoricalReturn,
} from './history';
import { formatMagnitude } from '../numberFormat';
import { formatWeight, getDirection } from '../percent';
import type { Projection } from '../result/result';
import { formatHoldingList, formatList } from '../result/resultText';
import type { ResultView } from '../result/resultView';
import { formatDuration, formatInstant } from '../textFormat';
import { DAY_MS } from '../time';

export const NO_SIMILAR_EPISODE_NOTE = 'The AI found no past episode similar to this scenario.';
export const NO_TOTAL_LABEL = 'No total';
export const NO_FIGURE_LABEL = 'No figure';
export const OPPOSITE_LABEL = 'Opposite to history';

/** One bar of a comparison between returns. */
export interface ReturnRow {
  key: string;
  title: string;
  details: string[];
  /** Null when coverage is too low for a total. */
  pct: DecimalString | null;
  bar: BarGeometry;
}

export interface BenchmarkHistory {
  /** Names the benchmark that represents the holding, or says that there is none. */
  summary: string;
  changes: { episodeId: string; label: string; pct: DecimalString | null }[];
  oppositeNote: string | null;
}

/** Formats an episode's calendar dates and duration: `3 Jan – 12 Oct 2022 · 9 months`. */
export function formatEpisodePeriod({ startDate, endDate }: Episode, locale: string): string {
  const options = { day: 'numeric', month: 'short', year: 'numeric', timeZone: 'UTC' } as const;
  const isSingleYear = startDate.slice(0, 4) === endDate.slice(0, 4);
  const start = formatInstant(
    startDate,
    locale,
    isSingleYear ? { ...options, year: undefined } : options,
  );
  const dayCount = (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
  return `${start} – ${formatInstant(endDate, locale, options)} · ${formatDuration(dayCount)}`;
}

/** States the coverage, which never rounds up to 100% or to the minimum for a total. */
export function describeCoverage(historicalReturn: HistoricalReturn, locale: string): string {
  const { coveragePct, returnPct } = historicalReturn;
  const limitPct = returnPct === null ? MIN_COVERAGE_PCT : 100;
  const isRoundedToLimit =
    Decimal(coveragePct).lt(limitPct) && Decimal(coveragePct).round(1).eq(limitPct);
  const coverage = isRoundedToLimit
    ? `just under ${formatMagnitude(String(limitPct), locale)}%`
    : formatWeight(coveragePct, locale);
  return returnPct === null ? `Covers ${coverage}, too little for a total` : `Covers ${coverage}`;
}

function describeExcludedCurrencies(returns: readonly HistoricalReturn[]): string | null {
  const currencies = [...new Set(returns.flatMap(({ excludedCurrencies }) => excludedCurrencies))];
  if (currencies.length === 0) return null;
  return `Currency moves are excluded for ${formatList(currencies)}, which our history doesn’t cover.`;
}

/** Explains what `returns` measure, with the cautions that apply to them. */
export function describeHistoryMethod(
  returns: readonly HistoricalReturn[],
  baseCurrency: string,
): string {
  const isPartlyCovered = returns.some(
    ({ returnPct, omittedHoldings }) => returnPct !== null && omittedHoldings.length > 0,
  );
  return [
    `Measured market moves during each period, in ${baseCurrency}.`,
    'A benchmark represents each holding, so this is not the holdings’ own history.',
    isPartlyCovered && 'A total describes only the part of the portfolio that it covers.',
    describeExcludedCurrencies(returns),
  ]
    .filter(Boolean)
    .join(' ');
}

function createEpisodeRow(
  historicalReturn: HistoricalReturn,
  view: ResultView,
  locale: string,
): Omit<ReturnRow, 'bar'> {
  const { episode, omittedHoldings, returnPct } = historicalReturn;
  const period = formatEpisodePeriod(episode, locale);
  const coverage = describeCoverage(historicalReturn, locale);
  const details =
    omittedHoldings.length === 0
      ? [`${period} · ${coverage}`]
      : [period, `${coverage} · Leaves out ${formatHoldingList(omittedHoldings, view.holdings)}`];
  return { key: episode.id, title: episode.name, details, pct: returnPct };
}

/** Returns the projection and each of `returns` as bars on one scale. A row's key is its episode id. */
export function createReturnRows(
  view: ResultView,
  returns: readonly HistoricalReturn[],
  locale: string,
): { projectionRow: ReturnRow; episodeRows: ReturnRow[] } {
  const rows = returns.map((historicalReturn) => createEpisodeRow(historicalReturn, view, locale));
  const getBar = createBarScale([view.overallPct, ...rows.flatMap(({ pct }) => pct ?? [])]);
  return {
    projectionRow: {
      key: 'projection',
      title: 'This projection',
      details: [`By the AI · ${formatDuration(view.assumptions.horizonDays)}`],
      pct: view.overallPct,
      bar: getBar(view.overallPct),
    },
    episodeRows: rows.map((row) => ({ ...row, bar: getBar(row.pct ?? '0') })),
  };
}

/** Returns the projection beside the similar episodes, with the note that belongs beneath them. */
export function createHistoryComparison(
  view: ResultView,
  locale: string,
): { projectionRow: ReturnRow; episodeRows: ReturnRow[]; note: string } {
  const returns = getSimilarEpisodes(view.assumptions).map((episode) =>
    calculateHistoricalReturn(view, episode),
  );
  const note =
    returns.length > 0
      ? describeHistoryMethod(returns, view.baseCurrency)
      : NO_SIMILAR_EPISODE_NOTE;
  return { ...createReturnRows(view, returns, locale), note };
}

function describeOpposition(projection: Projection, episodes: readonly Episode[]): string | null {
  if (!isOppositeToHistory(projection, episodes)) return null;
  const isRise = getDirection(projection.priceChangePct) === 'up';
  return `The AI projects a ${isRise ? 'rise' : 'fall'} in price, but this benchmark ${isRise ? 'fell' : 'rose'} during every similar episode measured.`;
}

/** Describes what a holding's benchmark did during `episodes`, in the benchmark's own currency. */
export function describeBenchmarkHistory(
  projection: Projection,
  episodes: readonly Episode[],
): BenchmarkHistory {
  const benchmark = findBenchmark(projection.benchmarkId);
  if (!benchmark) {
    const summary = 'No benchmark represents this holding, so the history leaves it out.';
    return { summary, changes: [], oppositeNote: null };
  }

  const summary = `A benchmark represents this holding: ${benchmark.label}, in ${benchmark.currency}.`;
  return {
    summary: episodes.length > 0 ? summary : `${summary} ${NO_SIMILAR_EPISODE_NOTE}`,
    changes: episodes.map((episode) => ({
      episodeId: episode.id,
      label: `During ${episode.name.replace(/^The /, 'the ')}`,
      pct: getSeriesChange(episode, benchmark.id),
    })),
    oppositeNote: describeOpposition(projection, episodes),
  };
}
