// Removes what Node has and Hermes lacks, so that code which leans on it fails here as it would on a phone.
const MISSING: [object, string[]][] = [
  [Array, ['fromAsync']],
  [Array.prototype, ['toSorted']],
  [Intl, ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter']],
  [Intl, ['supportedValuesOf']],
  [Intl.DateTimeFormat.prototype, ['formatRange']],
  [Intl.NumberFormat.prototype, ['formatToParts', 'formatRange']],
  [globalThis, ['BroadcastChannel', 'crypto', 'FinalizationRegistry', 'WebAssembly']],
];

for (const [owner, names] of MISSING) for (const name of names) Reflect.deleteProperty(owner, name);
