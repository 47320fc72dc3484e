import type { Catalogue, EnergyType } from '../cards/index.ts'

export interface DeckEntry {
  /** The id of any printing of the card. */
  cardId: string
  count: number
}

/** Cards and energy types, not yet checked against the deck rules. */
export interface DeckList {
  cards: DeckEntry[]
  energyTypes: EnergyType[]
}

export function countCards(entries: readonly DeckEntry[]): number {
  return entries.reduce((total, entry) => total + entry.count, 0)
}

/** Merges printings into playable cards and sorts by id, so that lists that play identically are equal. */
export function normalizeEntries(entries: readonly DeckEntry[], catalogue: Catalogue): DeckEntry[] {
  const countsByCardId = new Map<string, number>()
  for (const { cardId, count } of entries) {
    const baseId = catalogue.findCard(cardId)?.id ?? cardId
    countsByCardId.set(baseId, (countsByCardId.get(baseId) ?? 0) + count)
  }
  return [...countsByCardId]
    .map(([cardId, count]) => ({ cardId, count }))
    .sort((left, right) => (left.cardId < right.cardId ? -1 : 1))
}

/** Returns a key that two lists share exactly when they play identically. */
export function getDeckKey(deck: DeckList, catalogue: Catalogue): string {
  const cards = normalizeEntries(deck.cards, catalogue).map(({ cardId, count }) => `${count}x${cardId}`)
  return `${cards.join(',')}|${[...deck.energyTypes].sort().join(',')}`
}
