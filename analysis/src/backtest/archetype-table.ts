import { getList, type EvidenceList, type FormatResults } from '../evidence/index.ts'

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
