import type { Card, Catalogue } from '../cards/index.ts'
import type { DeckList } from '../decks/index.ts'

/** Returns `deck` in the layout that tournament sites import: English names, Pokémon first and energy last. */
export function formatTextList(deck: DeckList, catalogue: Catalogue): string {
  function formatGroup(type: Card['type']): string {
    const lines = deck.cards.flatMap(({ cardId, count }) => {
      const card = catalogue.findCard(cardId)
      const printing = catalogue.findPrinting(cardId)
      return card?.type === type && printing ? `${count} ${card.name} ${printing.setCode} ${printing.number}` : []
    })
    return lines.join('\n')
  }

  const energyNames = deck.energyTypes.map((type) => type.charAt(0).toUpperCase() + type.slice(1))
  const groups = [formatGroup('pokemon'), formatGroup('trainer'), `Energy: ${energyNames.join(', ')}`]
  return groups.filter((group) => group !== '').join('\n\n')
}
