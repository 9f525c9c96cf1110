import { Decimal, type DecimalString } from '../decimal';
import {
  calculateHistoricalReturn,
  getSimilarEpisodes,
  rankHistoricalReturns,
  type HistoricalReturn,
} from '../history/history';
import { describeCoverage } from '../history/historyText';
import type { Mix } from './mix';
import { calculateOverallPct } from './projection';
import type { ResultView } from './resultView';

export interface MixOutcome {
  title: string;
  isProjection: boolean;
  /** The new mix's coverage, when either mix is partly covered. */
  note: string | null;
  originalPct: DecimalString | null;
  newPct: DecimalString | null;
}

/** Applies the similar episodes or, when there are none, the worst episode that has a total. */
export function selectMixReturns(view: ResultView): HistoricalReturn[] {
  const episodes = getSimilarEpisodes(view.assumptions);
  if (episodes.length > 0)
    return episodes.map((episode) => calculateHistoricalReturn(view, episode));
  return rankHistoricalReturns(view)
    .filter(({ returnPct }) => returnPct !== null)
    .slice(0, 1);
}

/** Returns the projection, then each of `originalReturns`, for the original and the new weights. */
export function calculateMixOutcomes(
  view: ResultView,
  originalReturns: readonly HistoricalReturn[],
  mix: Mix,
  locale: string,
): MixOutcome[] {
  const projection: MixOutcome = {
    title: 'AI projection',
    isProjection: true,
    note: null,
    originalPct: view.overallPct,
    newPct: calculateOverallPct(mix.holdings),
  };
  const episodeOutcomes = originalReturns.map(({ episode, returnPct, coveragePct }): MixOutcome => {
    const newReturn = calculateHistoricalReturn(mix, episode);
    return {
      title: episode.name,
      isProjection: false,
      note: Decimal(coveragePct).lt(100) ? describeCoverage(newReturn, locale) : null,
      originalPct: returnPct,
      newPct: newReturn.returnPct,
    };
  });
  return [projection, ...episodeOutcomes];
}
