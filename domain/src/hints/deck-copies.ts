import type { Card, Catalogue } from '../cards/index.ts'
import type { DeckEntry, DeckList } from '../decks/index.ts'

/** Returns the playable card of each copy, in slot order. Omits cards that are not in the catalogue. */
export function listCopies(deck: DeckList | { cards: readonly DeckEntry[] }, catalogue: Catalogue): Card[] {
  return deck.cards.flatMap(({ cardId, count }) => {
    const card = catalogue.findCard(cardId)
    return card ? Array<Card>(count).fill(card) : []
  })
}

export function countCopiesOf(card: Card, copies: readonly Card[]): number {
  return copies.filter((copy) => copy === card).length
}

/** Returns the multiset difference of `copies` and `subtrahend`. */
export function subtractCopies(copies: readonly Card[], subtrahend: readonly Card[]): Card[] {
  const remainder = [...copies]
  for (const card of subtrahend) {
    const index = remainder.lastIndexOf(card)
    if (index >= 0) remainder.splice(index, 1)
  }
  return remainder
}
