// Node and Chromium implement all of these, so no test reveals that a phone does not.
// See doc/IntlAPIs.md and doc/Features.md in facebook/hermes.
const message = 'Not dependable in Hermes, the JavaScript engine on iOS and Android.';

const UNSUPPORTED_GLOBALS = ['Buffer', 'crypto', 'structuredClone', 'localStorage', 'document'];
const UNSUPPORTED_METHODS = ['toSorted', 'toReversed', 'toSpliced'];
const UNSUPPORTED_INTL_METHODS = ['formatToParts', 'formatRange', 'formatRangeToParts'];
const UNSUPPORTED_STATIC_MEMBERS = {
  Array: ['fromAsync'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ],
  Map: ['groupBy'],
  Object: ['groupBy'],
};

module.exports = {
  'no-restricted-globals': ['error', ...UNSUPPORTED_GLOBALS.map((name) => ({ name, message }))],
  'no-restricted-properties': [
    'error',
    ...[...UNSUPPORTED_METHODS, ...UNSUPPORTED_INTL_METHODS].map((property) => ({
      property,
      message,
    })),
    ...Object.entries(UNSUPPORTED_STATIC_MEMBERS).flatMap(([object, properties]) =>
      properties.map((property) => ({ object, property, message })),
    ),
  ],
  'no-restricted-syntax': [
    'error',
    { selector: 'Property[key.name="notation"][value.value="compact"]', message },
    { selector: 'Property[key.name=/^(signDisplay|compactDisplay|roundingMode)$/]', message },
  ],
};
