import type { Sector } from './sectors';

/** A kind of event. Its figures come from `episodeIds`, of which the first is the closest. */
export interface Theme {
  title: string;
  episodeIds: string[];
  /** False when the episodes only supply figures, and are not presented as similar. */
  hasSimilarEpisodes: boolean;
  /** Multiplies the size of the episodes' moves, except those of `subject`. */
  severity: number;
  /**
   * The market in which the event occurs. All moves are scaled, and reversed if necessary, so that
   * the first of `seriesIds` changes by `changePct`.
   */
  subject?: { label: string; seriesIds: [string, ...string[]]; changePct: number };
  /** How the event reaches each sector. `market` also serves the sectors that are omitted. */
  effects: Partial<Record<Sector, string>> & { market: string };
  reversal: string;
  risk: string;
}
