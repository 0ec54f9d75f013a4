/** Runs in the page before the app, so that code which would fail on Hermes fails here too. */
export function removeFeaturesMissingFromHermes() {
  const iteratorPrototype = Object.getPrototypeOf(Object.getPrototypeOf([].values()));
  const missingFeatures = [
    [Array.prototype, ['toSorted']],
    [Array, ['fromAsync']],
    [Object, ['groupBy']],
    [Map, ['groupBy']],
    [Uint8Array, ['fromBase64', 'fromHex']],
    [Uint8Array.prototype, ['toBase64', 'toHex']],
    [
      iteratorPrototype,
      [
        'map',
        'filter',
        'take',
        'drop',
        'flatMap',
        'reduce',
        'toArray',
        'forEach',
        'some',
        'every',
        'find',
      ],
    ],
    [
      Intl,
      ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames', 'Locale'],
    ],
    [Intl.DateTimeFormat.prototype, ['formatRange']],
    [Intl.NumberFormat.prototype, ['formatRange', 'formatToParts']],
    [globalThis, ['Temporal', 'FinalizationRegistry']],
  ];
  for (const [owner, names] of missingFeatures) {
    for (const name of names) Reflect.deleteProperty(owner, name);
  }
}
