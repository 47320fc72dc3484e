import type { Card, Catalogue } from '@deck/domain/cards'
import type { DeckList } from '@deck/domain/decks'

export function getCard(cardId: string, catalogue: Catalogue): Card {
  const card = catalogue.findCard(cardId)
  if (!card) throw new Error(`Card ${cardId} is not in catalogue version ${catalogue.version}`)
  return card
}

/** Returns the playable card of each copy, in slot order. */
export function listCopies(deck: DeckList, catalogue: Catalogue): Card[] {
  return deck.cards.flatMap(({ cardId, count }) => Array<Card>(count).fill(getCard(cardId, catalogue)))
}

export function listDistinctCards(deck: DeckList, catalogue: Catalogue): Card[] {
  return [...new Set(listCopies(deck, catalogue))]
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
