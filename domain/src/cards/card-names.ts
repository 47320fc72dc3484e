import type { Card } from './card.ts'
import type { Catalogue } from './catalogue.ts'
import { memoizeByCard, memoizeByCatalogue } from './memoize-by-catalogue.ts'
import { getTextKey } from './text-key.ts'

/** Returns the distinct keys of the card's names in all languages, English first. */
export const listNameKeys = memoizeByCard((card): readonly string[] => {
  const names = new Set([card.name, ...Object.values(card.names)])
  return [...new Set([...names].map(getTextKey))]
})

function groupCards(cards: Card[], listKeys: (card: Card) => readonly string[]): Map<string, Card[]> {
  const cardsByKey = new Map<string, Card[]>()
  for (const card of cards) {
    for (const key of listKeys(card)) cardsByKey.set(key, [...(cardsByKey.get(key) ?? []), card])
  }
  return cardsByKey
}

export const getCardsByNameKey = memoizeByCatalogue(({ cards }) => {
  const cardsByEnglishKey = groupCards(cards, (card) => [getTextKey(card.name)])
  return new Map([...groupCards(cards, listNameKeys), ...cardsByEnglishKey])
})

/** Returns the playable cards called `name`, in release order. An English name takes precedence over translations. */
export function findCardsByName(name: string, catalogue: Catalogue): Card[] {
  return getCardsByNameKey(catalogue).get(getTextKey(name))?.slice() ?? []
}
