import {
  CRYPTO_RALLY,
  CURRENCY_MOVE,
  GENERAL_SHOCK,
  MARKET_RALLY,
  METALS_SLUMP,
  OIL_SHOCK,
  OIL_SLUMP,
  PANDEMIC,
  PROPERTY_SLUMP,
  SHARE_SELL_OFF,
  TECHNOLOGY_SELL_OFF,
  TRADE_WAR,
} from './freeTextThemes';
import {
  CRYPTO_CRASH,
  GEOPOLITICAL_ESCALATION,
  INFLATION_SURGE,
  RATE_CUT,
  RATE_SPIKE,
  RECESSION,
} from './presetThemes';
import type { Theme } from './theme';

/** Captures a stated value of the Australian dollar, as in "AUD falls to 55 US cents". */
export const AUD_CENTS_PATTERN =
  /\b(?:AUD|Aussie|Australian dollar)\b.*?\b([3-9]\d) (?:US )?cents/i;

/** Captures a change, as in "falls 20%", but not a level, as in "falls to 2%". */
const CHANGE_PATTERN = /(?<!to |[\d.])([1-9]\d*(?:\.\d+)?) ?(?:%|per ?cent)/i;
/** These keep the most sensitive asset inside the range that the validator accepts. */
const MAX_FALL_PCT = 80;
const MAX_RISE_PCT = 100;

const FALL =
  'crash|collaps|hal[fv]|fall|drop|plung|slump|tank|burst|pop|lose|sell.?off|slow|stop|ban(s|ned)?\\b|hack|fail';
const RISE = 'doubl|tripl|spik|surg|soar|jump|ris(e|ing)|climb|rall(y|ies)|boom|gain';
const CRYPTO = 'crypto\\w*|bitcoin|btc|ether\\w*|stablecoin';

/** Matches "oil prices fall" and "a fall in oil". */
function createMovePattern(subject: string, move: string): RegExp {
  const wordGap = "(?:[\\w&’'-]+ ){0,3}";
  return new RegExp(
    `\\b(${subject}) ${wordGap}(${move})|\\b(${move})\\w* (in|of|on) ${wordGap}(${subject})\\b`,
    'i',
  );
}

/** The first theme whose pattern matches is used. */
const THEME_PATTERNS: readonly [RegExp, Theme][] = [
  [createMovePattern(CRYPTO, FALL), CRYPTO_CRASH],
  [createMovePattern(CRYPTO, RISE), CRYPTO_RALLY],
  [/\b(cut|lower|slash)\w* (\w+ ){0,3}rates?\b|\brates? (cut|fall|drop|are cut)/i, RATE_CUT],
  [
    /\b(rais|hik|lift)\w* (\w+ ){0,3}rates?\b|\b(rates?|yields?) (ris|jump|spik|hik|soar|surg|climb|go up)/i,
    RATE_SPIKE,
  ],
  [
    /\b(inflation (falls|eases|drops|cools)|(war|conflict) ends|peace deal|ceasefire)\b/i,
    MARKET_RALLY,
  ],
  [/inflation|cost of living|\bcpi\b/i, INFLATION_SURGE],
  [/\b(tariffs?|trade war)\b/i, TRADE_WAR],
  [
    /\b(wars?|conflict|inva[ds]\w+|blockade\w*|sanctions?|attacks?|geopolitic\w+)\b/i,
    GEOPOLITICAL_ESCALATION,
  ],
  [/\b(pandemic|lockdowns?)\b/i, PANDEMIC],
  [/recession|depression|unemployment|(financial|banking|debt) crisis/i, RECESSION],
  [createMovePattern('oil', FALL), OIL_SLUMP],
  [createMovePattern('oil', `${RISE}|embargo|shortage|shock`), OIL_SHOCK],
  [createMovePattern('tech\\w*|AI|nasdaq[-\\d]*|chips?|nvidia|NVDA', FALL), TECHNOLOGY_SELL_OFF],
  [createMovePattern('hous(e|ing)|home|property|real estate', FALL), PROPERTY_SLUMP],
  [createMovePattern('iron ore|copper|commodit\\w+|chin(a|ese)\\S*', FALL), METALS_SLUMP],
  [AUD_CENTS_PATTERN, CURRENCY_MOVE],
  [createMovePattern('shares|stocks?|markets?|S&P|ASX', FALL), SHARE_SELL_OFF],
  [/\b(crash|bubble|bear market)/i, SHARE_SELL_OFF],
  [createMovePattern('shares|stocks?|markets?|S&P|ASX', RISE), MARKET_RALLY],
  [/\b(rall(y|ies)|boom\w*|bull market|record highs?|breakthrough|recover\w+)\b/i, MARKET_RALLY],
];

/** Returns the size of the change that `text` states, in the direction of `defaultChangePct`. */
function parseChangePct(text: string, defaultChangePct: number): number {
  const statedPct = Number(CHANGE_PATTERN.exec(text)?.[1] ?? Math.abs(defaultChangePct));
  if (defaultChangePct < 0)
    return /\bhal[fv]/i.test(text) ? -50 : -Math.min(statedPct, MAX_FALL_PCT);
  return /\b(doubl|tripl)/i.test(text) ? MAX_RISE_PCT : Math.min(statedPct, MAX_RISE_PCT);
}

export function findTheme(scenario: string): Theme {
  const text = scenario.replace(/\s+/g, ' ');
  const theme = THEME_PATTERNS.find(([pattern]) => pattern.test(text))?.[1] ?? GENERAL_SHOCK;
  if (!theme.subject) return theme;
  const changePct = parseChangePct(text, theme.subject.changePct);
  return { ...theme, subject: { ...theme.subject, changePct } };
}
