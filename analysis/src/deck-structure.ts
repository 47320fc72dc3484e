import { memoizeByCatalogue, type Attack, type Card, type Catalogue, type EnergyType } from '@deck/domain/cards'
import { groupBy } from 'es-toolkit'

export const RARE_CANDY_NAME = 'Rare Candy'

const getCardsByName = memoizeByCatalogue((catalogue) => groupBy(catalogue.cards, (card) => card.name))

export function listCardsNamed(name: string | null, catalogue: Catalogue): Card[] {
  return name === null ? [] : (getCardsByName(catalogue)[name] ?? [])
}

/** Returns the names of the earlier stages of `card`, the Basic Pokémon or Fossil first. */
export function listEarlierStageNames(card: Card, catalogue: Catalogue): string[] {
  const basicName = listCardsNamed(card.evolvesFrom, catalogue)[0]?.evolvesFrom
  return [basicName, card.evolvesFrom].filter((name) => typeof name === 'string')
}

/** Returns the earlier stages that `deckCards` lacks for `card`. Rare Candy stands in for a Stage 1. */
export function listMissingStageNames(card: Card, deckCards: readonly Card[], catalogue: Catalogue): string[] {
  const hasCardNamed = (name: string) => deckCards.some((deckCard) => deckCard.name === name)
  const stageNames = listEarlierStageNames(card, catalogue)
  const requiredNames = hasCardNamed(RARE_CANDY_NAME) ? stageNames.slice(0, 1) : stageNames
  return requiredNames.filter((name) => !hasCardNamed(name))
}

/** Returns the Evolutions among `deckCards` that lack an earlier stage. */
export function listStrandedCards(deckCards: readonly Card[], catalogue: Catalogue): Card[] {
  return deckCards.filter((card) => listMissingStageNames(card, deckCards, catalogue).length > 0)
}

export function listEvolutions(card: Card, candidates: readonly Card[], catalogue: Catalogue): Card[] {
  return candidates.filter((candidate) => listEarlierStageNames(candidate, catalogue).includes(card.name))
}

/** Returns the types in the cost of `attack` that are not among `energyTypes`. */
export function listMissingEnergyTypes(attack: Attack, energyTypes: readonly EnergyType[]): EnergyType[] {
  return [...new Set(attack.cost)].filter((type) => type !== 'colorless').filter((type) => !energyTypes.includes(type))
}

export function listPayableAttacks(card: Card, energyTypes: readonly EnergyType[]): Attack[] {
  return card.attacks.filter((attack) => listMissingEnergyTypes(attack, energyTypes).length === 0)
}
