import type { TFunction } from 'i18next'
import { memoizeByArguments } from '../memoize-by-arguments.ts'

export type DateInput = Date | number | string

const MINUTE_MS = 60_000
const HOUR_MS = 60 * MINUTE_MS
const DAY_MS = 24 * HOUR_MS
const MAX_RELATIVE_TIME_MS = 30 * DAY_MS

// Constructing an Intl.NumberFormat costs far more than calling it, and list rows format on every render.
const getNumberFormat = memoizeByArguments(
  (locale: string, style: 'decimal' | 'percent', fractionDigits: number) =>
    new Intl.NumberFormat(locale, {
      style,
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    }),
)

/**
 * Hermes has no Intl.RelativeTimeFormat or Intl.ListFormat and, on iOS, no `signDisplay`,
 * so relative times, lists and signs are built here from translations.
 */
export function createFormatters(locale: string, t: TFunction<'common'>) {
  function formatNumber(value: number, fractionDigits = 0): string {
    return getNumberFormat(locale, 'decimal', fractionDigits).format(value)
  }

  /** `percentage` is in the range 0 to 100. */
  function formatPercent(percentage: number, fractionDigits = 1): string {
    return getNumberFormat(locale, 'percent', fractionDigits).format(percentage / 100)
  }

  /** A value that rounds to zero has no sign. */
  function formatSigned(value: number, fractionDigits = 1): string {
    const magnitude = formatNumber(Math.abs(value), fractionDigits)
    if (magnitude === formatNumber(0, fractionDigits)) return magnitude
    return `${value > 0 ? '+' : '−'}${magnitude}`
  }

  function formatDate(date: DateInput): string {
    return new Date(date).toLocaleDateString(locale, { day: 'numeric', month: 'short', year: 'numeric' })
  }

  function formatMonthDay(date: DateInput): string {
    return new Date(date).toLocaleDateString(locale, { day: 'numeric', month: 'short' })
  }

  function formatTime(date: DateInput): string {
    return new Date(date).toLocaleTimeString(locale, { hour: '2-digit', minute: '2-digit' })
  }

  function formatDateTime(date: DateInput): string {
    return t('time.dateTime', { date: formatDate(date), time: formatTime(date) })
  }

  /** Formats a past time. A time slightly in the future, from clock skew, reads as the present. */
  function formatRelativeTime(date: DateInput, now: number = Date.now()): string {
    const elapsedMs = now - new Date(date).getTime()
    if (elapsedMs < MINUTE_MS) return t('time.justNow')
    if (elapsedMs < HOUR_MS) return t('time.minutesAgo', { count: Math.floor(elapsedMs / MINUTE_MS) })
    if (elapsedMs < DAY_MS) return t('time.hoursAgo', { count: Math.floor(elapsedMs / HOUR_MS) })
    if (elapsedMs < MAX_RELATIVE_TIME_MS) return t('time.daysAgo', { count: Math.floor(elapsedMs / DAY_MS) })
    return formatDate(date)
  }

  /** Rounds `durationMs` to its largest unit, with a minimum of one minute. */
  function formatDuration(durationMs: number): string {
    const minuteCount = Math.max(1, Math.round(durationMs / MINUTE_MS))
    if (minuteCount < 60) return t('time.minutes', { count: minuteCount })
    if (durationMs < 2 * DAY_MS) return t('time.hours', { count: Math.round(durationMs / HOUR_MS) })
    return t('time.days', { count: Math.round(durationMs / DAY_MS) })
  }

  function formatList(items: readonly string[], type: 'conjunction' | 'disjunction' = 'conjunction'): string {
    if (items.length < 2) return items.join('')
    return t(`list.${type}`, { leading: items.slice(0, -1).join(t('list.separator')), last: items.at(-1) })
  }

  return {
    formatNumber,
    formatPercent,
    formatSigned,
    formatDate,
    formatMonthDay,
    formatTime,
    formatDateTime,
    formatRelativeTime,
    formatDuration,
    formatList,
  }
}

export type Formatters = ReturnType<typeof createFormatters>
