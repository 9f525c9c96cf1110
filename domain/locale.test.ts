import { selectLocale } from './locale';
import { formatMoney, parseDecimalInput } from './money';

it.each([
  ['en-AU', '.', 'en-AU'],
  ['fr-FR', ',', 'fr-FR'],
  ['fr-FR', null, 'fr-FR'],
  ['en-US-u-fw-mon-mu-celsius', '.', 'en-US'],
])('keeps the language of %s with separator %j', (languageTag, decimalSeparator, expected) => {
  expect(selectLocale({ languageTag, decimalSeparator })).toBe(expected);
});

it.each([
  ['en-US', ',', '1,234'],
  ['de-DE', '.', '1.234'],
])(
  'reads the decimals of a %s phone whose keypad has %j',
  (languageTag, decimalSeparator, text) => {
    expect(parseDecimalInput(text, selectLocale({ languageTag, decimalSeparator }))).toBe('1.234');
  },
);

it.each(['en-US-u-va-posix', 'ar-EG', 'fa-IR'])(
  'formats money in %s with Latin separators',
  (locale) => {
    expect(formatMoney('1234.5', 'AUD', locale)).toBe('A$1,234.50');
  },
);
