import { EPISODES } from '@/domain/history/episodes';
import { MAX_CHANGE_PCT, MIN_CHANGE_PCT } from '../model/outputSchemas';
import { COMMON_RULES } from './commonRules';
import { formatEpisodeTable } from './episodeTable';

export const PROJECTION_TASK = `# Task: project the holdings
Project each entry of "holdings" over "horizonDays", consistently with the market moves and exchange rates in "interpretation". The entries may be only part of the portfolio. Return exactly one projection for each, and no others.

- ticker, exchange: copied from the input. Together they identify the asset: one ticker can mean different assets on two exchanges.
- assetName: the asset's usual short name, or null when you do not recognise this ticker on this exchange. Never guess. For an unrecognised asset, say so in "why" and project a typical asset of its type on its exchange.
- benchmarkId: the series in the episode table that best represents the holding, never a yield or a currency.
  - A US stock: its US sector.
  - A non-US stock: its home index, or its US sector when the table has no index for its country.
  - A fund: what it tracks. A global share fund is sp500.
  - Crypto: bitcoin or ether for those coins and the funds that hold them.
  - null when no series represents it.
- exposureCurrency: the currency that drives its value. It must be "baseCurrency" or a currency in "exchangeRates". It is usually the holding's own currency. It is USD, whatever the price is quoted in, for crypto, gold and an unhedged US or global fund, provided that USD is available. For a currency-hedged fund it is the currency that the fund is hedged to.
- why: one or two sentences, at most 45 words, on how this event reaches this asset: what it sells, owns or owes. A sentence that would fit any asset is not enough.
- evidence: two points of at most 25 words each. Use a figure from the episode table where one applies, naming its series and its episode, and a lasting fact about the asset.
- thesisBreaks: two specific developments, at most 15 words each, that would make this projection wrong.
- priceChangePct: the change of its price in exposureCurrency, from ${MIN_CHANGE_PCT} to ${MAX_CHANGE_PCT}; -12.5 is a fall of 12.5%. Leave out the move of exposureCurrency against the base currency, which the app adds. Keep a figure that the scenario states for this asset. Allow for the scenario being milder, harsher, shorter or longer than the episodes.
- confidence: an integer from 0 to 100 that rates your reasoning. It is not a probability.
  - 80 to 100: the scenario sets the price almost mechanically.
  - 60 to 79: a clear cause, and the episodes agree.
  - 40 to 59: opposing forces, or the episodes disagree.
  - 20 to 39: an indirect link, or little evidence.
  - 0 to 19: an unrecognised asset.`;

/** Returns the stage 2 prompt, with the figures of the episodes that stage 1 selected. */
export function buildProjectionPrompt(episodeIds: readonly string[]): string {
  const episodes = EPISODES.filter(({ id }) => episodeIds.includes(id));
  return [COMMON_RULES, PROJECTION_TASK, formatEpisodeTable(episodes)].join('\n\n');
}
