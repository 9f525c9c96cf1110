import { findEpisode, type Episode } from '@/domain/history/episodes';
import { DAY_MS } from '@/domain/time';
import type { Theme } from './theme';

/** The closest episode counts this many times as much as each of the others. */
const CLOSEST_EPISODE_WEIGHT = 4;

interface Observation {
  episode: Episode;
  change: number;
}

function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

/** Returns the series' change in each of the theme's episodes that has one, the closest first. */
export function listObservations({ episodeIds }: Theme, seriesId: string): Observation[] {
  return episodeIds.flatMap((episodeId) => {
    const episode = findEpisode(episodeId);
    const change = episode?.changes[seriesId];
    return episode && typeof change === 'number' ? { episode, change } : [];
  });
}

/** Returns the weighted mean of `convertChange` over the episodes, each scaled to the horizon. */
function calculateScaledMean(
  theme: Theme,
  seriesId: string,
  horizonDays: number,
  convertChange: (change: number) => number,
): number {
  let weightedSum = 0;
  let totalWeight = 0;
  listObservations(theme, seriesId).forEach(({ episode, change }, index) => {
    const durationDays = (Date.parse(episode.endDate) - Date.parse(episode.startDate)) / DAY_MS;
    const weight = index === 0 ? CLOSEST_EPISODE_WEIGHT : 1;
    weightedSum +=
      weight * convertChange(change) * Math.min(1, Math.sqrt(horizonDays / durationDays));
    totalWeight += weight;
  });
  return totalWeight === 0 ? 0 : weightedSum / totalWeight;
}

function convertToLogReturn(changePct: number): number {
  return Math.log1p(changePct / 100);
}

/** Returns the factor between a series' mean move in the episodes and its projected move. */
function calculateMultiplier(theme: Theme, seriesId: string, horizonDays: number): number {
  const { subject, severity } = theme;
  if (!subject) return severity;
  const subjectMean = calculateScaledMean(
    theme,
    subject.seriesIds[0],
    horizonDays,
    convertToLogReturn,
  );
  const subjectFactor = convertToLogReturn(subject.changePct) / subjectMean;
  return subject.seriesIds.includes(seriesId) ? subjectFactor : subjectFactor * severity;
}

/** Returns a log return, which can be multiplied by any sensitivity without passing −100%. */
export function estimateLogReturn(theme: Theme, seriesId: string, horizonDays: number): number {
  const mean = calculateScaledMean(theme, seriesId, horizonDays, convertToLogReturn);
  return mean * calculateMultiplier(theme, seriesId, horizonDays);
}

export function convertToChangePct(logReturn: number): number {
  return roundToTenth(Math.expm1(logReturn) * 100);
}

/** Returns the change of the US 10-year yield, in percentage points. */
export function estimateYieldChange(theme: Theme, horizonDays: number): number {
  const seriesId = 'usTenYearYield';
  const mean = calculateScaledMean(
    theme,
    seriesId,
    horizonDays,
    (basisPoints) => basisPoints / 100,
  );
  return roundToTenth(mean * calculateMultiplier(theme, seriesId, horizonDays));
}
