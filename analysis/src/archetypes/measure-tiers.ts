import { countDaysBetween, summarizeRecord, TIERS, type Archetype, type Tier } from '@deck/domain/meta'
import { isEqual, partition } from 'es-toolkit'
import type { FormatResults } from '../evidence/index.ts'
import { buildTierList } from './build-tier-list.ts'
import { createArchetypeFinder } from './group-lists.ts'
import { listPlayedLists, sumRecords, type PlayedList } from './played-lists.ts'
import type { SimulationContext } from './simulate-archetype.ts'

/** The later win rates of one tier, in percent, by three definitions of which later lists belong to it. */
export interface TierOutcome {
  tier: Tier
  archetypeCount: number
  /** Lists with the Pokémon of one of the tier's usual lists. */
  byCards: number
  /** Lists with the source's label of one of the tier's usual lists. */
  byLabel: number
  /** The usual lists alone. */
  byList: number
}

/** Builds a tier list from the first `dayCount` days of `results`, and scores it on the remaining days. */
export async function measureTiers(
  results: FormatResults,
  dayCount: number,
  context: SimulationContext,
): Promise<TierOutcome[]> {
  const { catalogue } = context
  const [firstDate = ''] = results.matches.map(({ date }) => date).sort()
  const [evidence, truth] = partition(results.matches, ({ date }) => countDaysBetween(firstDate, date) < dayCount)
  const { archetypes } = await buildTierList({ ...context, results: { ...results, matches: evidence } })

  const earlierLists = listPlayedLists({ ...results, matches: evidence }, catalogue)
  const findArchetype = createArchetypeFinder(archetypes, catalogue)
  const laterLists = listPlayedLists({ ...results, matches: truth }, catalogue)
  const getLabel = ({ index }: PlayedList) => results.lists[index]?.archetype
  const isUsualList = ({ cards }: PlayedList, members: Archetype[]) =>
    members.some(({ decklist }) => isEqual(decklist, cards))
  const getLaterWinRate = (isMember: (list: PlayedList) => boolean) =>
    summarizeRecord(sumRecords(laterLists.filter(isMember))).winRate

  return TIERS.map((tier) => {
    const members = archetypes.filter((archetype) => archetype.tier === tier)
    const labels = new Set(earlierLists.filter((list) => isUsualList(list, members)).map(getLabel))
    return {
      tier,
      archetypeCount: members.length,
      byCards: getLaterWinRate(({ cards }) => findArchetype(cards)?.tier === tier),
      byLabel: getLaterWinRate((list) => labels.has(getLabel(list))),
      byList: getLaterWinRate((list) => isUsualList(list, members)),
    }
  })
}
