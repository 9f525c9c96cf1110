import { findBenchmark } from '@/domain/history/episodes';
import type { HoldingOutput } from '@/functions/src/scenarios/model/outputSchemas';
import type { BatchInput, ModelHolding } from '@/functions/src/scenarios/model/scenarioModel';
import { describeAsset, type Asset } from './assets';
import { convertToChangePct, estimateLogReturn, listObservations } from './estimates';
import { SECTORS } from './sectors';
import type { Theme } from './theme';
import { findTheme } from './themes';

const UNRECOGNISED_CONFIDENCE = 15;
/** The fraction of a non-US stock's move that follows its industry and not its home index. */
const INDUSTRY_FRACTION = 0.7;

/** Returns the series that the figure mainly follows: for a non-US stock, its industry's. */
function getDriverId({ benchmarkId, sector }: Asset, { assetType }: ModelHolding): string {
  const hasHomeIndex = assetType === 'stock' && findBenchmark(benchmarkId)?.kind === 'region';
  const followsIndustry = hasHomeIndex && sector !== 'market';
  return benchmarkId === null || followsIndustry ? SECTORS[sector].seriesId : benchmarkId;
}

function describeHistory(theme: Theme, seriesId: string): string[] {
  const [closest] = listObservations(theme, seriesId);
  const series = findBenchmark(seriesId);
  if (!theme.hasSimilarEpisodes || !closest || !series) return [];
  const movement = `${closest.change < 0 ? 'fell' : 'rose'} ${Math.abs(closest.change).toFixed(1)}%`;
  return [`${series.label} ${movement} during ${closest.episode.name.replace(/^The /, 'the ')}.`];
}

/** Rises with the share of episodes that moved the same way, and falls with sensitivity. */
function calculateConfidence(
  theme: Theme,
  asset: Asset,
  driverId: string,
  changePct: number,
): number {
  if (asset.name === null) return UNRECOGNISED_CONFIDENCE;
  const observations = theme.hasSimilarEpisodes ? listObservations(theme, driverId) : [];
  const agreeingCount = observations.filter(({ change }) => change * changePct > 0).length;
  const agreement = agreeingCount / Math.max(1, observations.length);
  const cryptoPenalty = asset.sector === 'crypto' ? 12 : 0;
  return Math.round(52 + 34 * agreement - 12 * asset.sensitivity - cryptoPenalty);
}

export function projectHolding(holding: ModelHolding, input: BatchInput): HoldingOutput {
  const theme = findTheme(input.scenario);
  const asset = describeAsset(holding);
  const sector = SECTORS[asset.sector];
  const driverId = getDriverId(asset, holding);

  const estimateSeries = (seriesId: string): number =>
    estimateLogReturn(theme, seriesId, input.interpretation.horizonDays);
  const logReturn =
    INDUSTRY_FRACTION * estimateSeries(driverId) +
    (1 - INDUSTRY_FRACTION) * estimateSeries(asset.benchmarkId ?? driverId);
  const priceChangePct = convertToChangePct(asset.sensitivity * logReturn);
  const hasUsdRate = input.exchangeRates.some(({ currency }) => currency === 'USD');
  const isUsdAvailable = hasUsdRate || input.baseCurrency === 'USD';

  return {
    ticker: holding.ticker,
    exchange: holding.exchange,
    assetName: asset.name,
    benchmarkId: asset.benchmarkId,
    exposureCurrency: asset.followsUsDollar && isUsdAvailable ? 'USD' : holding.currency,
    why: `${asset.description} ${theme.effects[asset.sector] ?? theme.effects.market}`,
    evidence: [...describeHistory(theme, driverId), sector.trait],
    thesisBreaks: [priceChangePct < 0 ? sector.upside : sector.downside, theme.reversal],
    priceChangePct,
    confidence: calculateConfidence(theme, asset, driverId, priceChangePct),
  };
}
