import { countDaysBetween, TREND_PERIOD_DAYS, type ShareTrend } from '@deck/domain/meta'
import { toPercentage } from '../statistics.ts'
import type { PlayedList } from './played-lists.ts'

const MIN_PERIOD_ENTRY_COUNT = 100
/** In standard errors of the difference between the two shares. */
const MIN_SIGNIFICANCE = 2

/** Entries in the last period of the results, and in the period before it. */
export interface PeriodEntryCounts {
  recent: number
  previous: number
}

export function countPeriodEntries(lists: readonly PlayedList[], lastDate: string): PeriodEntryCounts {
  const periodIndices = lists
    .flatMap(({ entryDates }) => entryDates)
    .map((date) => Math.floor(countDaysBetween(date, lastDate) / TREND_PERIOD_DAYS))
  const countPeriod = (periodIndex: number) => periodIndices.filter((index) => index === periodIndex).length
  return { recent: countPeriod(0), previous: countPeriod(1) }
}

/** Returns null unless the archetype's share changed by more than sampling error. */
export function findTrend(archetype: PeriodEntryCounts, field: PeriodEntryCounts): ShareTrend | null {
  if (Math.min(field.recent, field.previous) < MIN_PERIOD_ENTRY_COUNT) return null
  const recentShare = archetype.recent / field.recent
  const previousShare = archetype.previous / field.previous
  const pooledShare = (archetype.recent + archetype.previous) / (field.recent + field.previous)
  const standardError = Math.sqrt(pooledShare * (1 - pooledShare) * (1 / field.recent + 1 / field.previous))
  if (Math.abs(recentShare - previousShare) <= MIN_SIGNIFICANCE * standardError) return null
  return { previousShare: toPercentage(previousShare, 1), recentShare: toPercentage(recentShare, 1) }
}
