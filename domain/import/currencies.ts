import { normaliseCurrencyCode } from '../currency';
import { getCurrencyName } from '../portfolio/currencyOptions';
import { isBareNumberText } from './numbers';

const CURRENCY_MARKS: readonly [RegExp, string][] = [
  [/GBp/, 'GBX'],
  [/\bpence\b|\(p\)|\d ?p$/i, 'GBX'],
  [/£/, 'GBP'],
  [/€/, 'EUR'],
  [/₹/, 'INR'],
  [/\bUS?\$/i, 'USD'],
  [/\bAU?\$/i, 'AUD'],
  [/\bCA?\$/i, 'CAD'],
  [/\bHK\$/i, 'HKD'],
  [/\bNZ\$/i, 'NZD'],
  [/\bSG?\$/i, 'SGD'],
];

/** Words that suggest the country of an account. They support a proposal, never a value. */
const CURRENCY_HINTS: readonly [RegExp, string][] = [
  [/\b(CHESS|HIN|Sydney Time)\b/i, 'AUD'],
  [/\b(ISA|SIPP)\b/, 'GBP'],
  [/\b(TFSA|RRSP)\b/, 'CAD'],
  [/\b(ET|EST|EDT|IRA|ROTH)\b/, 'USD'],
];

/** CHESS and issuer sponsorship are the two Australian share registers. */
const AUSTRALIAN_REGISTER_TITLE = /^(CHESS( sponsored)?|issuer sponsored)( holdings)?$/i;

/** Returns the currency of every holding under a section's title, when the title settles it. */
export function findSectionCurrency(title: string): string | undefined {
  return AUSTRALIAN_REGISTER_TITLE.test(title) ? 'AUD' : undefined;
}

/** Returns the currency when the whole of `text` is a currency code. */
export function parseCurrencyCode(text: string): string | null {
  const code = normaliseCurrencyCode(text);
  return getCurrencyName(code) ? code : null;
}

/** Returns the currency that a cell or heading names. A bare `$` or `¥` names none. */
export function findCurrency(text: string): string | null {
  if (isBareNumberText(text)) return null;
  const markedCurrency = CURRENCY_MARKS.find(([pattern]) => pattern.test(text))?.[1];
  const words = text.split(/[^a-z]+/i);
  return markedCurrency ?? words.map(parseCurrencyCode).find(Boolean) ?? null;
}

export function findCurrencyHint(text: string): string | null {
  return CURRENCY_HINTS.find(([pattern]) => pattern.test(text))?.[1] ?? null;
}
