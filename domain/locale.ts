import { getSeparators } from './numberFormat';

interface DeviceLocale {
  languageTag: string;
  decimalSeparator: string | null;
}

/**
 * Returns the tag for numbers and dates. A phone's language can differ from its number format,
 * which decides the keypad: with `en-US`, a `1,234` typed on a German keypad would be read as 1234.
 */
export function selectLocale({ languageTag, decimalSeparator }: DeviceLocale): string {
  // Android appends regional preferences, such as `-u-mu-celsius`, which the app does not use.
  const locale = languageTag.replace(/-[ux]-.*/, '');
  const hasDecimalComma = getSeparators(locale).decimal === ',';
  if (decimalSeparator === ',' && !hasDecimalComma) return 'en-DE';
  return decimalSeparator === '.' && hasDecimalComma ? 'en-GB' : locale;
}
