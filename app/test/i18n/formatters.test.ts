import { expect, test } from '@jest/globals'
import { createFormatters } from '../../src/i18n/formatters.ts'
import { i18n } from '../../src/i18n/i18n.ts'

const t = i18n.getFixedT('en', 'common')
const english = createFormatters('en-GB', t)
const MINUTE_MS = 60_000
const NOW = new Date(2026, 9, 20, 12).getTime()

test.each([
  ['en-GB', '52.4%'],
  ['de-DE', '52,4\u00a0%'],
])('formatPercent follows the conventions of %s', (locale, expected) => {
  expect(createFormatters(locale, t).formatPercent(52.44)).toBe(expected)
})

test.each([
  [2.14, '+2.1'],
  [-1, '−1.0'],
  [-0.04, '0.0'],
])('formatSigned(%d) is %s', (value, expected) => {
  expect(english.formatSigned(value)).toBe(expected)
})

test.each([
  [-2, 'just now'],
  [59, '59 min ago'],
  [150, '2 h ago'],
  [24 * 60, '1 day ago'],
  [3 * 24 * 60, '3 days ago'],
  [61 * 24 * 60, '20 Aug 2026'],
])('formatRelativeTime after %d minutes is "%s"', (minuteCount, expected) => {
  expect(english.formatRelativeTime(NOW - minuteCount * MINUTE_MS, NOW)).toBe(expected)
})

test.each([
  [0, '1 min'],
  [59.8, '1 h'],
  [290, '5 h'],
  [7 * 24 * 60, '7 days'],
])('formatDuration of %d minutes is "%s"', (minuteCount, expected) => {
  expect(english.formatDuration(minuteCount * MINUTE_MS)).toBe(expected)
})

test.each([
  [['Fire'], 'Fire'],
  [['Fire', 'Water'], 'Fire and Water'],
  [['Fire', 'Water', 'Metal'], 'Fire, Water and Metal'],
])('formatList(%j) is "%s"', (items, expected) => {
  expect(english.formatList(items)).toBe(expected)
})
