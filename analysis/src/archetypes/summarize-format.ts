import type { Catalogue } from '@deck/domain/cards'
import type { Archetype, MatchRecord, MetaResults } from '@deck/domain/meta'
import type { FormatResults } from '../evidence/index.ts'
import { toPercentage } from '../statistics.ts'
import { describeGroup, measureCardUsage, type ArchetypeCards } from './describe-group.ts'
import { getTitleKey, groupLists } from './group-lists.ts'
import { countEntries, listPlayedLists, sumRecords } from './played-lists.ts'
import { countPeriodEntries, findTrend } from './trend.ts'

export type ArchetypeSummary = ArchetypeCards & MatchRecord & Pick<Archetype, 'share' | 'trend'>

export interface FormatSummary extends Pick<
  MetaResults,
  'firstResultDate' | 'lastResultDate' | 'eventCount' | 'entryCount'
> {
  /** Every archetype that was played, most played first. */
  archetypes: ArchetypeSummary[]
}

export function summarizeFormat(results: FormatResults, catalogue: Catalogue): FormatSummary {
  const lists = listPlayedLists(results, catalogue)
  const dates = lists.flatMap(({ entryDates }) => entryDates).sort()
  const [firstResultDate, lastResultDate] = [dates[0], dates.at(-1)]
  if (!firstResultDate || !lastResultDate) throw new Error('The results contain no single match with a legal list')

  const fieldUsage = measureCardUsage(lists)
  const fieldPeriodEntries = countPeriodEntries(lists, lastResultDate)
  return {
    firstResultDate,
    lastResultDate,
    eventCount: new Set(results.matches.map(({ event }) => event)).size,
    entryCount: dates.length,
    archetypes: groupLists(lists, catalogue).map((group) => ({
      ...describeGroup(group, fieldUsage, catalogue),
      ...sumRecords(group.lists),
      share: toPercentage(countEntries(group.lists) / dates.length, 2),
      trend: findTrend(countPeriodEntries(group.lists, lastResultDate), fieldPeriodEntries),
    })),
  }
}

/** Returns `results` with each played list labelled by its group. */
export function labelResults(results: FormatResults, catalogue: Catalogue): FormatResults {
  const groups = groupLists(listPlayedLists(results, catalogue), catalogue)
  const labels = new Map(
    groups.flatMap(({ lists, signature }) => lists.map(({ index }) => [index, getTitleKey(signature)])),
  )
  const lists = results.lists.map((list, index) => ({ ...list, archetype: labels.get(index) ?? list.archetype }))
  return { ...results, lists }
}
