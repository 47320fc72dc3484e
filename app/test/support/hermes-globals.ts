// Removes what Hermes lacks, so that a test fails when the app or one of its libraries depends on it.
const MISSING_PROPERTIES = [
  [Intl, ['DisplayNames', 'DurationFormat', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter']],
  [Intl.NumberFormat.prototype, ['formatRange', 'formatToParts']],
  [Intl.DateTimeFormat.prototype, ['formatRange']],
  [Array.prototype, ['toSorted']],
]

for (const [owner, names] of MISSING_PROPERTIES) {
  for (const name of names) delete owner[name]
}
