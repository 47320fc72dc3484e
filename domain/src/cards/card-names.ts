import type { Card } from './card.ts'
import type { Catalogue } from './catalogue.ts'
import { memoizeByCatalogue } from './memoize-by-catalogue.ts'
import { getTextKey } from './text-key.ts'

/** Returns the distinct keys of the card's names in all languages, English first. */
export function listNameKeys(card: Card): string[] {
  const names = new Set([card.name, ...Object.values(card.names)])
  return [...new Set([...names].map(getTextKey))]
}

const getCardsByNameKey = memoizeByCatalogue((catalogue) => {
  const cardsByNameKey = new Map<string, Card[]>()
  for (const card of catalogue.cards) {
    for (const key of listNameKeys(card)) cardsByNameKey.set(key, [...(cardsByNameKey.get(key) ?? []), card])
  }
  return cardsByNameKey
})

/** Returns the playable cards called `name`, in release order. An English name takes precedence over translations. */
export function findCardsByName(name: string, catalogue: Catalogue): Card[] {
  const key = getTextKey(name)
  const cards = getCardsByNameKey(catalogue).get(key) ?? []
  const englishMatches = cards.filter((card) => getTextKey(card.name) === key)
  return englishMatches.length > 0 ? englishMatches : cards
}
