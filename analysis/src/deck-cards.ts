import type { Card, Catalogue } from '@deck/domain/cards'

export function getCard(cardId: string, catalogue: Catalogue): Card {
  const card = catalogue.findCard(cardId)
  if (!card) throw new Error(`Card ${cardId} is not in catalogue version ${catalogue.version}`)
  return card
}
