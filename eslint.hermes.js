// What Node.js and browsers have but the phones' engine lacks, so that no test would notice its use.
// Checked against lib/VM/JSLib and doc/IntlAPIs.md of Hermes 250829098, and against Expo's polyfills.
const message = 'Hermes lacks this on iOS, Android or both.';

const MISSING_GLOBALS = [
  'AsyncDisposableStack',
  'Atomics',
  'Buffer',
  'crypto',
  'DisposableStack',
  'FinalizationRegistry',
  'Float16Array',
  'Iterator',
  'SharedArrayBuffer',
  'Temporal',
  'WebAssembly',
];
const MISSING_STATIC_MEMBERS = {
  Array: ['fromAsync'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ],
  JSON: ['isRawJSON', 'rawJSON'],
  Map: ['groupBy'],
  Math: ['f16round', 'sumPrecise'],
  Object: ['groupBy'],
  Promise: ['try'],
  RegExp: ['escape'],
  Uint8Array: ['fromBase64', 'fromHex'],
};
const MISSING_METHODS = [
  'formatRangeToParts',
  'formatToParts',
  'getOrInsert',
  'getOrInsertComputed',
  'toBase64',
  'toHex',
  'toSorted',
];
const MISSING_SYNTAX = [
  // Iterator helpers, as in `map.values().filter(…)`.
  'MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name!=next]',
  'MemberExpression[object.callee.property.name=matchAll][property.name!=next]',
  // Options of Intl.NumberFormat that are silently ignored.
  'Property[key.name=/^(compactDisplay|roundingIncrement|roundingMode|roundingPriority|signDisplay|trailingZeroDisplay)$/]',
  'Property[key.name=notation][value.value=/^(compact|engineering)$/]',
];

module.exports = {
  'no-restricted-globals': ['error', ...MISSING_GLOBALS.map((name) => ({ name, message }))],
  'no-restricted-properties': [
    'error',
    { property: 'localeCompare', message: 'Hermes builds a collator for every call. Use compareNames.' },
    ...MISSING_METHODS.map((property) => ({ property, message })),
    ...Object.entries(MISSING_STATIC_MEMBERS).flatMap(([object, properties]) =>
      properties.map((property) => ({ object, property, message })),
    ),
  ],
  'no-restricted-syntax': ['error', ...MISSING_SYNTAX.map((selector) => ({ selector, message }))],
};
