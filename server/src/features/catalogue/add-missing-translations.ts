import type { Card } from '@deck/domain/cards'

/** Returns `cards` with each translated name that they lack and one of `sources` has for the same English name. */
export function addMissingTranslations(cards: Card[], sources: Pick<Card, 'name' | 'names'>[]): Card[] {
  const translationsByName = new Map<string, Card['names']>()
  for (const { name, names } of sources) translationsByName.set(name, { ...names, ...translationsByName.get(name) })
  return cards.map((card) => ({ ...card, names: { ...translationsByName.get(card.name), ...card.names } }))
}
