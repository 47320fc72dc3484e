import { memoizeByCatalogue, type Attack, type Card, type Catalogue, type EnergyType } from '../cards/index.ts'

const SKIP_STAGE_SCRIPT = 'evolveBasicToStage2'
const EVOLVE_AS_SCRIPT = 'evolveAsAnotherPokemon'

export const getCardsByName = memoizeByCatalogue((catalogue) => {
  const cardsByName = new Map<string | null, Card[]>()
  for (const card of catalogue.cards) cardsByName.set(card.name, [...(cardsByName.get(card.name) ?? []), card])
  return cardsByName
})

export function listCardsNamed(name: string | null, catalogue: Catalogue): Card[] {
  return getCardsByName(catalogue).get(name) ?? []
}

export function isRareCandy(card: Card): boolean {
  return card.effect?.script === SKIP_STAGE_SCRIPT
}

/** Whether `card` can evolve into a Pokémon that evolves from `name`. Eevee ex, for example, counts as Eevee. */
function canEvolveAs(card: Card, name: string): boolean {
  const effect = card.ability?.effect
  return card.name === name || (effect?.script === EVOLVE_AS_SCRIPT && [effect.parameters.names].flat().includes(name))
}

/** Returns the names of the earlier stages of `card`, the Basic Pokémon or Fossil first. */
export function listEarlierStageNames({ evolvesFrom }: Card, catalogue: Catalogue): string[] {
  if (evolvesFrom === null) return []
  const basicName = listCardsNamed(evolvesFrom, catalogue)[0]?.evolvesFrom
  return basicName ? [basicName, evolvesFrom] : [evolvesFrom]
}

/** Returns the earlier stages that `deckCards` lacks for `card`. Rare Candy replaces a Stage 1. */
export function listMissingStageNames(card: Card, deckCards: readonly Card[], catalogue: Catalogue): string[] {
  const stageNames = listEarlierStageNames(card, catalogue)
  const requiredNames = stageNames.length > 1 && deckCards.some(isRareCandy) ? stageNames.slice(0, 1) : stageNames
  return requiredNames.filter((name) => !deckCards.some((deckCard) => canEvolveAs(deckCard, name)))
}

/** Returns the later stages of `card` among `candidates`. */
export function listEvolutions(card: Card, candidates: readonly Card[], catalogue: Catalogue): Card[] {
  return candidates.filter((candidate) =>
    listEarlierStageNames(candidate, catalogue).some((name) => canEvolveAs(card, name)),
  )
}

/** Returns the Pokémon and Fossils from which no other of `deckCards` evolves. */
export function listFinalStages(deckCards: readonly Card[], catalogue: Catalogue): Card[] {
  return deckCards
    .filter((card) => card.type === 'pokemon' || card.trainerKind === 'fossil')
    .filter((card) => listEvolutions(card, deckCards, catalogue).length === 0)
}

/** Returns the types in the costs of `attacks` that are not among `energyTypes`. */
export function listMissingEnergyTypes(attacks: readonly Attack[], energyTypes: readonly EnergyType[]): EnergyType[] {
  return [...new Set(attacks.flatMap(({ cost }) => cost))]
    .filter((type) => type !== 'colorless')
    .filter((type) => !energyTypes.includes(type))
}

export function listPayableAttacks(card: Card, energyTypes: readonly EnergyType[]): Attack[] {
  return card.attacks.filter(({ cost }) => cost.every((type) => type === 'colorless' || energyTypes.includes(type)))
}
