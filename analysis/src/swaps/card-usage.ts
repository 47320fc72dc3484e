import type { Card } from '@deck/domain/cards'
import { getArchetypeDeck, type Archetype } from '@deck/domain/meta'
import { listCopies } from '../deck-cards.ts'
import { compareDecks } from '../similarity.ts'
import { getWeightedMean } from '../statistics.ts'
import type { ShortlistContext } from './swap-context.ts'

/** Lets the whole field speak for a deck that resembles no tournament list. */
const MIN_SIMILARITY = 0.003

/** How tournament lists use each card. */
export interface CardUsage {
  /** Returns the mean copies in tournament lists, weighted by similarity, minus the copies in the analysed deck. */
  getCopyDeficit(card: Card): number
  listArchetypes(card: Card): Archetype[]
}

export function createCardUsage({ profile: { deck, catalogue }, field }: ShortlistContext): CardUsage {
  const ownCopies = listCopies(deck, catalogue)
  const lists = field.map(({ archetype, weight }) => {
    const list = getArchetypeDeck(archetype)
    const { similarity } = compareDecks(deck, list, catalogue)
    return { archetype, copies: listCopies(list, catalogue), weight: weight * Math.max(similarity, MIN_SIMILARITY) }
  })
  const countCopies = (copies: Card[], card: Card) => copies.filter((copy) => copy === card).length

  return {
    getCopyDeficit: (card) =>
      getWeightedMean(lists, ({ copies }) => countCopies(copies, card)) - countCopies(ownCopies, card),
    listArchetypes: (card) => lists.filter(({ copies }) => copies.includes(card)).map(({ archetype }) => archetype),
  }
}
