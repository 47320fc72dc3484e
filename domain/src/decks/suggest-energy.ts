import { ENERGY_TYPES, type Attack, type Card, type Catalogue, type EnergyType } from '../cards/index.ts'
import type { DeckEntry } from './deck-list.ts'
import { MAX_ENERGY_TYPES } from './deck-rules.ts'

/** Stands in for the printed damage of an attack whose value lies in its effect. */
const MIN_ATTACK_VALUE = 40
/** A Pokémon with an Ability is often played for the Ability alone. */
const ABILITY_HOLDER_WEIGHT = 0.3
const EX_WEIGHT = 2
/** An attack with this cost or more is usually powered by an effect instead of the Energy Zone. */
const HIGH_COST = 4
const HIGH_COST_WEIGHT = 0.6
/** Each additional type makes the Energy Zone less reliable, so it must add this share of attack value. */
const EXTRA_TYPE_PENALTY = 0.9

function getAttackValue(attack: Attack, energyTypes: EnergyType[]): number {
  const typedCost = attack.cost.filter((type) => type !== 'colorless')
  const isEnabledByTypes = typedCost.length > 0 && typedCost.every((type) => energyTypes.includes(type))
  if (!isEnabledByTypes) return 0
  return Math.max(attack.damage, MIN_ATTACK_VALUE) * (attack.cost.length >= HIGH_COST ? HIGH_COST_WEIGHT : 1)
}

function getCardValue(card: Card, energyTypes: EnergyType[]): number {
  const bestAttackValue = Math.max(0, ...card.attacks.map((attack) => getAttackValue(attack, energyTypes)))
  return bestAttackValue * (card.ability ? ABILITY_HOLDER_WEIGHT : 1) * (card.isEx ? EX_WEIGHT : 1)
}

function listLegalSelections(energyTypes: EnergyType[]): EnergyType[][] {
  let selections: EnergyType[][] = [[]]
  for (const type of energyTypes) selections = [...selections, ...selections.map((selection) => [...selection, type])]
  return selections.filter((selection) => selection.length > 0 && selection.length <= MAX_ENERGY_TYPES)
}

/**
 * Returns the 1 to 3 energy types that pay for most of the deck's attacks.
 * If every cost is Colorless, any type works: the result is a type of the deck's Pokémon, or else Grass.
 */
export function suggestEnergyTypes(entries: readonly DeckEntry[], catalogue: Catalogue): EnergyType[] {
  const cards = entries.flatMap(({ cardId, count }) => {
    const card = catalogue.findCard(cardId)
    return card ? [{ card, count }] : []
  })
  const costTypes = new Set(cards.flatMap(({ card }) => card.attacks.flatMap((attack) => attack.cost)))
  const fallbackType = ENERGY_TYPES.find((type) => cards.some(({ card }) => card.energyType === type)) ?? 'grass'

  let best = { selection: [fallbackType], score: 0 }
  for (const selection of listLegalSelections(ENERGY_TYPES.filter((type) => costTypes.has(type)))) {
    const value = cards.reduce((total, { card, count }) => total + count * getCardValue(card, selection), 0)
    const score = value / (1 + EXTRA_TYPE_PENALTY * (selection.length - 1))
    if (score > best.score) best = { selection, score }
  }
  return best.selection
}
