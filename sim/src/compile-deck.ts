import { isBasicPokemon, memoizeByCatalogue, memoizeByIdentity, type Card, type Catalogue } from '@deck/domain/cards'
import { DECK_SIZE, type DeckList } from '@deck/domain/decks'
import { isCardSimulated, resolveCardEffects } from './cards/index.ts'
import { compileCard } from './engine/compile/compile-card.ts'
import type { CompiledDeck } from './engine/compiled-card.ts'
import { toEnergyIndex } from './engine/indices.ts'

function findBasicName(card: Card, catalogue: Catalogue): string | null {
  if (card.stage !== 'stage2') return null
  return catalogue.cards.find(({ name }) => name === card.evolvesFrom)?.evolvesFrom ?? null
}

const getCardCompiler = memoizeByCatalogue((catalogue) =>
  memoizeByIdentity((card: Card) => compileCard(card, findBasicName(card, catalogue), resolveCardEffects(card))),
)

/** Slots follow the order of `list.cards`, and luck follows slots: replace a card in place to compare two lists. */
export function compileDeck(list: DeckList, catalogue: Catalogue): CompiledDeck {
  const cards = list.cards.flatMap(({ cardId, count }) => {
    const card = catalogue.findCard(cardId)
    if (!card) throw new Error(`cardId ${cardId} is not in the catalogue`)
    return Array.from({ length: count }, () => card)
  })
  if (cards.length !== DECK_SIZE) throw new Error(`list has ${cards.length} cards, expected ${DECK_SIZE}`)
  if (!cards.some(isBasicPokemon)) throw new Error('list has no Basic Pokémon')
  if (list.energyTypes.length === 0) throw new Error('list.energyTypes is empty')
  const compiledCards = cards.map(getCardCompiler(catalogue))
  const rentalNames = new Set(compiledCards.flatMap((card) => card.rentalNames))
  const rentalCards = [...rentalNames].flatMap((name) => catalogue.cards.find((card) => card.name === name) ?? [])
  return {
    cards: compiledCards,
    rentalCards: rentalCards.map(getCardCompiler(catalogue)),
    energyTypes: [...new Set(list.energyTypes)].map(toEnergyIndex).sort((left, right) => left - right),
    unsimulatedCardIds: [...new Set(cards)].filter((card) => !isCardSimulated(card)).map((card) => card.id),
  }
}
