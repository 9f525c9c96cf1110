// Node and Chromium implement all of these, so no test reveals that a phone does not.
// See doc/IntlAPIs.md and doc/Features.md in facebook/hermes, and src/winter in expo.
const message = 'Not dependable in Hermes, the JavaScript engine on iOS and Android.';

const UNSUPPORTED_GLOBALS = [
  'Buffer',
  'CompressionStream',
  'crypto',
  'DecompressionStream',
  'document',
  'Iterator',
  'localStorage',
  'structuredClone',
  'Temporal',
];
const UNSUPPORTED_METHODS = ['throwIfAborted', 'toReversed', 'toSorted', 'toSpliced'];
const UNSUPPORTED_SET_METHODS = [
  'difference',
  'isDisjointFrom',
  'isSubsetOf',
  'isSupersetOf',
  'symmetricDifference',
];
const UNSUPPORTED_INTL_METHODS = ['formatToParts', 'formatRange', 'formatRangeToParts'];
const UNSUPPORTED_STATIC_MEMBERS = {
  // React Native's AbortSignal is a polyfill, to which Expo adds only `timeout` and `any`.
  AbortSignal: ['abort'],
  signal: ['reason'],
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
  Promise: ['try', 'withResolvers'],
  RegExp: ['escape'],
};

const UNSUPPORTED_SYNTAX = [
  // Intl options
  'Property[key.name="notation"][value.value="compact"]',
  'Property[key.name=/^(signDisplay|compactDisplay|roundingMode|numberingSystem)$/]',
  'Property[key.name=/^(dateStyle|timeStyle|dayPeriod|fractionalSecondDigits)$/]',
  'Property[key.name="timeZoneName"][value.value=/Offset|Generic/]',
  // iOS throws for some valid zone names, such as Asia/Kolkata.
  'Property[key.name="timeZone"][value.value!="UTC"]',
  // Expo's TextDecoder throws for every encoding but UTF-8.
  'NewExpression[callee.name="TextDecoder"] > Literal[value!=/^utf-?8$/i]',
  // The polyfill of AbortController drops the reason.
  'CallExpression[callee.property.name="abort"][arguments.length>0]',
  'Literal[regex.flags=/v/]',
  // Iterator helpers, as in `map.values().filter(...)`
  'MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name!="next"]',
];

module.exports = {
  'no-restricted-globals': ['error', ...UNSUPPORTED_GLOBALS.map((name) => ({ name, message }))],
  'no-restricted-properties': [
    'error',
    ...[...UNSUPPORTED_METHODS, ...UNSUPPORTED_SET_METHODS, ...UNSUPPORTED_INTL_METHODS].map(
      (property) => ({
        property,
        message,
      }),
    ),
    ...Object.entries(UNSUPPORTED_STATIC_MEMBERS).flatMap(([object, properties]) =>
      properties.map((property) => ({ object, property, message })),
    ),
  ],
  'no-restricted-syntax': [
    'error',
    ...UNSUPPORTED_SYNTAX.map((selector) => ({ selector, message })),
  ],
};
