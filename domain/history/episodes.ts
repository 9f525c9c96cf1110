import table from './historicalEpisodes.json';

/** A measured market series: an index, a fund, a commodity, a yield or a currency. */
export interface Series {
  id: string;
  label: string;
  kind: string;
  currency: string;
  measure: string;
  instrument: string;
}

export interface Episode {
  id: string;
  name: string;
  presetKeys: string[];
  startDate: string;
  endDate: string;
  /** The change of each series by id, in its own `measure`; null where there is no data. */
  changes: Readonly<Record<string, number | null>>;
}

export const SERIES: readonly Series[] = table.series;
export const EPISODES: readonly Episode[] = table.episodes;

/** The series that can represent a holding. */
export const BENCHMARKS: readonly Series[] = SERIES.filter(
  ({ kind }) => kind !== 'yield' && kind !== 'currency',
);

export function findEpisode(episodeId: string): Episode | undefined {
  return EPISODES.find(({ id }) => id === episodeId);
}

export function findBenchmark(benchmarkId: string | null): Series | undefined {
  return BENCHMARKS.find(({ id }) => id === benchmarkId);
}
