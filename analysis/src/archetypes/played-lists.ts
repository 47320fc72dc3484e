import type { Catalogue } from '@deck/domain/cards'
import { findCardProblems, normalizeEntries } from '@deck/domain/decks'
import type { MatchRecord } from '@deck/domain/meta'
import { groupBy, minBy, sumBy } from 'es-toolkit'
import type { EvidenceList, FormatResults } from '../evidence/index.ts'

/** A tournament list with its results. */
export interface PlayedList extends Omit<EvidenceList, 'archetype'>, MatchRecord {
  /** The index in `FormatResults.lists`. */
  index: number
  /** The ISO date of each tournament entry with this list. */
  entryDates: string[]
}

export function isLegalList({ cards }: Pick<EvidenceList, 'cards'>, catalogue: Catalogue): boolean {
  return findCardProblems(cards, catalogue).length === 0
}

export function countEntries(lists: readonly PlayedList[]): number {
  return sumBy(lists, ({ entryDates }) => entryDates.length)
}

export function sumRecords(records: readonly MatchRecord[]): MatchRecord {
  return {
    wins: sumBy(records, ({ wins }) => wins),
    losses: sumBy(records, ({ losses }) => losses),
    ties: sumBy(records, ({ ties }) => ties),
  }
}

/** Returns the legal lists of `results` that played a match. */
export function listPlayedLists({ lists, matches }: FormatResults, catalogue: Catalogue): PlayedList[] {
  const sidesByList = groupBy(
    matches.flatMap((match) => (['a', 'b'] as const).map((side) => ({ match, side }))),
    ({ match, side }) => match[side],
  )

  return lists.flatMap((list, index) => {
    const sides = sidesByList[index]
    if (!sides || !isLegalList(list, catalogue)) return []
    const ties = sides.filter(({ match }) => match.winner === 'tie').length
    const wins = sides.filter(({ match, side }) => match.winner === side).length
    // Matches name no player. Each appearance in the list's first round of an event is one entry.
    const entryDates = Object.values(groupBy(sides, ({ match }) => match.event)).flatMap((eventSides) => {
      const firstRound = minBy(eventSides, ({ match }) => match.round)?.match.round
      return eventSides.filter(({ match }) => match.round === firstRound).map(({ match }) => match.date)
    })
    const cards = normalizeEntries(list.cards, catalogue).filter(({ count }) => count > 0)
    return [{ index, cards, energyTypes: list.energyTypes, entryDates, wins, ties, losses: sides.length - wins - ties }]
  })
}
