const NODE_ONLY_APIS: [owner: object, names: string[]][] = [
  [Array, ['fromAsync']],
  [Array.prototype, ['toSorted']],
  [Intl, ['DisplayNames', 'DurationFormat', 'ListFormat', 'Locale']],
  [Intl, ['PluralRules', 'RelativeTimeFormat', 'Segmenter', 'supportedValuesOf']],
  [Intl.NumberFormat.prototype, ['formatRange', 'formatRangeToParts', 'formatToParts']],
];

/** Deletes built-ins that Hermes lacks on either platform, so that a use fails in Jest as on a phone. */
export function restrictToHermesApis() {
  for (const [owner, names] of NODE_ONLY_APIS) {
    for (const name of names) Reflect.deleteProperty(owner, name);
  }
}
