import type { FormatResults } from './evidence.ts'

/** Smaller records say little, and omitting them keeps the bundled file small. */
const MIN_RECORD_MATCH_COUNT = 100
const MIN_MATCHUP_MATCH_COUNT = 15

/** Returns the larger totals of `results`, and only the lists that they refer to. */
export function summarizeResults(results: FormatResults): FormatResults {
  if (results.matches.length > 0) throw new Error('Only archetype totals can be bundled, not single matches')
  const records = results.records.filter(({ wins, losses }) => wins + losses >= MIN_RECORD_MATCH_COUNT)
  const matchups = results.matchups.filter(
    ({ a, b, aWins, bWins }) => a !== b && aWins + bWins >= MIN_MATCHUP_MATCH_COUNT,
  )
  const listIndices = [...new Set([...records.map(({ list }) => list), ...matchups.flatMap(({ a, b }) => [a, b])])]
  const reindex = (listIndex: number) => listIndices.indexOf(listIndex)
  return {
    lists: listIndices.flatMap((listIndex) => results.lists[listIndex] ?? []),
    matches: [],
    records: records.map((record) => ({ ...record, list: reindex(record.list) })),
    matchups: matchups.map((matchup) => ({ ...matchup, a: reindex(matchup.a), b: reindex(matchup.b) })),
  }
}
