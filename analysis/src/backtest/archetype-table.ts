import { groupBy, maxBy, sumBy } from 'es-toolkit'
import { getList, tallyListRecords, type EvidenceList, type FormatResults, type ListRecord } from '../evidence/index.ts'
import { listPairs, sortDescending } from '../statistics.ts'

const MAX_ARCHETYPE_COUNT = 100

/** Returns a function that counts the matches that the archetype of `winner` won against that of `loser`. */
export function createArchetypeTable(results: FormatResults): (winner: EvidenceList, loser: EvidenceList) => number {
  const winCounts = new Map<string, number>()
  const getKey = (winner: EvidenceList, loser: EvidenceList) => `${winner.archetype}\n${loser.archetype}`
  for (const match of results.matches) {
    if (match.winner === 'tie') continue
    const [a, b] = [getList(results, match.a), getList(results, match.b)]
    const key = match.winner === 'a' ? getKey(a, b) : getKey(b, a)
    winCounts.set(key, (winCounts.get(key) ?? 0) + 1)
  }
  return (winner, loser) => winCounts.get(getKey(winner, loser)) ?? 0
}

/** Converts matches to totals by label, the most played first. A label's usual list is the one with the most matches. */
export function aggregateMatches(results: FormatResults): FormatResults {
  const countMatches = ({ wins, losses }: ListRecord) => wins + losses
  const groups = Object.values(groupBy(tallyListRecords(results), ({ archetype }) => archetype))
  const archetypes = sortDescending(groups, (group) => sumBy(group, countMatches)).slice(0, MAX_ARCHETYPE_COUNT)
  const lists = archetypes.flatMap((group) => maxBy(group, countMatches) ?? [])
  const countWins = createArchetypeTable(results)
  return {
    lists,
    matches: [],
    records: archetypes.map((group, list) => ({
      list,
      share: sumBy(group, countMatches) / (2 * results.matches.length),
      wins: sumBy(group, ({ wins }) => wins),
      losses: sumBy(group, ({ losses }) => losses),
      ties: 0,
    })),
    matchups: listPairs([...lists.entries()])
      .map(([[a, aList], [b, bList]]) => ({ a, b, aWins: countWins(aList, bList), bWins: countWins(bList, aList) }))
      .filter(({ aWins, bWins }) => aWins + bWins > 0),
  }
}
