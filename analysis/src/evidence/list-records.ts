import type { EvidenceList, FormatResults } from './evidence.ts'

export interface ListRecord extends EvidenceList {
  wins: number
  losses: number
}

/** Returns the record of each list with a decided match. An archetype's record counts for its usual list. */
export function tallyListRecords({ lists, matches, records }: FormatResults): ListRecord[] {
  const tallies = lists.map((list) => ({ ...list, wins: 0, losses: 0 }))
  const addResults = (listIndex: number, wins: number, losses: number) => {
    const tally = tallies[listIndex]
    if (!tally) throw new Error(`List index ${listIndex} is out of range`)
    tally.wins += wins
    tally.losses += losses
  }
  for (const { list, wins, losses } of records) addResults(list, wins, losses)
  for (const { a, b, winner } of matches) {
    if (winner === 'tie') continue
    addResults(winner === 'a' ? a : b, 1, 0)
    addResults(winner === 'a' ? b : a, 0, 1)
  }
  return tallies.filter(({ wins, losses }) => wins + losses > 0)
}
