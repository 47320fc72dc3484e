import { DAY_MS } from '@deck/domain/time'
import type { FormatResults } from './evidence.ts'

/** Returns the date of each match in epoch milliseconds, earliest first. */
export function listMatchTimes({ matches }: FormatResults): number[] {
  return matches.map(({ date }) => Date.parse(date)).sort((left, right) => left - right)
}

/** Returns the start of the eighth day of results, in epoch milliseconds. */
export function getFirstWeekEnd(results: FormatResults): number {
  return (listMatchTimes(results)[0] ?? 0) + 7 * DAY_MS
}
