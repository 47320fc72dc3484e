import {
  ENERGY_TYPES,
  type Attack,
  type Card,
  type CardEffect,
  type Catalogue,
  type CostType,
  type EnergyType,
} from '../cards/index.ts'
import { listCopies } from '../hints/deck-copies.ts'
import { listEarlierStageNames, listFinalStages } from '../hints/deck-structure.ts'
import type { DeckEntry } from './deck-list.ts'
import { MAX_COPIES_PER_NAME, MAX_ENERGY_TYPES } from './deck-rules.ts'

/** The names of the scripts that attach Energy of a fixed type, and of those that do so only to their own Pokémon. */
const CHARGING_SCRIPT = /^(charge|distribute)/
const SELF_CHARGING_SCRIPT = /^chargeSelf/
/** The names of the scripts that are triggered by attaching Energy. */
const ATTACHMENT_TRIGGER_SCRIPT = /OnAttaching$/

/** With these, the result equals the declared types of 95% of tournament lists. */
const WEIGHTS = {
  /** Added to an attack's printed damage, for the value of its effect. */
  baseAttackValue: 40,
  attachmentTriggerValue: 80,
  ex: 1.5,
  /** A Pokémon with an Ability is often played for the Ability alone. */
  abilityHolder: 0.4,
  earlierStage: 0.5,
  /** For each Energy in the cost. An expensive attack is used less often. */
  costDiscount: 0.9,
  /** For each typed Energy in the cost and each type in the Energy Zone that the cost lacks. */
  mixedZoneDiscount: 0.75,
  extraTypeDiscount: 0.9,
  // How well a charging effect replaces the Energy Zone.
  ownAbilitySupply: 0.9,
  otherAbilitySupply: 0.5,
  attackSupply: 0.3,
}

function listEffectTypes(effect: CardEffect | null | undefined, scriptPattern: RegExp): unknown[] {
  if (!effect?.script || !scriptPattern.test(effect.script)) return []
  return [effect.parameters.energyType, effect.parameters.energyTypes].flat()
}

/** Returns how well the effects of `copies` supply `card` with Energy of `type`, from 0 to 1. */
export function getEnergySupply(card: Card, type: CostType, copies: readonly Card[], catalogue: Catalogue): number {
  const earlierStageNames = listEarlierStageNames(card, catalogue)
  const supplies = copies.map((source) => {
    const isOwnLine = source === card || earlierStageNames.includes(source.name)
    const isSupplier = (effect: CardEffect | null | undefined) =>
      listEffectTypes(effect, CHARGING_SCRIPT).includes(type) &&
      (isOwnLine || !listEffectTypes(effect, SELF_CHARGING_SCRIPT).includes(type))
    if (isSupplier(source.ability?.effect)) return isOwnLine ? WEIGHTS.ownAbilitySupply : WEIGHTS.otherAbilitySupply
    return source.attacks.some(({ effect }) => isSupplier(effect)) ? WEIGHTS.attackSupply : 0
  })
  return Math.max(...supplies)
}

/** Returns a function that values `card` under a selection of energy types. */
function createCardValuer(card: Card, copies: readonly Card[], catalogue: Catalogue) {
  const costTypes = [...new Set(card.attacks.flatMap(({ cost }) => cost))].filter((type) => type !== 'colorless')
  const supplies = new Map(costTypes.map((type) => [type, getEnergySupply(card, type, copies, catalogue)]))
  const triggerTypes = listEffectTypes(card.ability?.effect, ATTACHMENT_TRIGGER_SCRIPT)
  const weight =
    (card.isEx ? WEIGHTS.ex : 1) *
    (card.ability ? WEIGHTS.abilityHolder : 1) *
    (listFinalStages(copies, catalogue).includes(card) ? 1 : WEIGHTS.earlierStage)

  function getAttackValue({ cost, damage }: Attack, selection: EnergyType[]): number {
    // A type that the attack needs does not dilute the Energy Zone for it.
    const unneededTypeCount = selection.filter((type) => !cost.includes(type)).length
    const zoneReliability = WEIGHTS.mixedZoneDiscount ** unneededTypeCount
    let value = (damage + WEIGHTS.baseAttackValue) * WEIGHTS.costDiscount ** cost.length
    for (const type of cost) {
      if (type === 'colorless') continue
      const supply = supplies.get(type) ?? 0
      value *= supply + (1 - supply) * (selection.includes(type) ? zoneReliability : 0)
    }
    return value
  }

  return (selection: EnergyType[]) => {
    const attackValue = Math.max(0, ...card.attacks.map((attack) => getAttackValue(attack, selection)))
    const triggerFrequency = selection.filter((type) => triggerTypes.includes(type)).length / selection.length
    return weight * attackValue + triggerFrequency * WEIGHTS.attachmentTriggerValue
  }
}

function listLegalSelections(energyTypes: EnergyType[]): EnergyType[][] {
  let selections: EnergyType[][] = [[]]
  for (const type of energyTypes) selections = [...selections, ...selections.map((selection) => [...selection, type])]
  return selections.filter((selection) => selection.length > 0 && selection.length <= MAX_ENERGY_TYPES)
}

/**
 * Returns the 1 to 3 energy types that pay for most of the attacks that the deck's own effects do not power.
 * If every cost is Colorless, any type works: the result is a type of the deck's Pokémon, or else Grass.
 */
export function suggestEnergyTypes(entries: readonly DeckEntry[], catalogue: Catalogue): EnergyType[] {
  // An imported draft can state any count, and the cost grows with the cube of the number of copies.
  const cards = entries.map(({ cardId, count }) => ({ cardId, count: Math.min(count, MAX_COPIES_PER_NAME) }))
  const copies = listCopies({ cards }, catalogue).filter(({ type }) => type === 'pokemon')
  const valuers = copies.map((card) => createCardValuer(card, copies, catalogue))
  const costTypes = new Set(copies.flatMap((card) => card.attacks.flatMap((attack) => attack.cost)))
  const fallbackType = ENERGY_TYPES.find((type) => copies.some((card) => card.energyType === type)) ?? 'grass'

  let best = { selection: [fallbackType], score: 0 }
  for (const selection of listLegalSelections(ENERGY_TYPES.filter((type) => costTypes.has(type)))) {
    const score =
      valuers.reduce((total, getValue) => total + getValue(selection), 0) *
      WEIGHTS.extraTypeDiscount ** (selection.length - 1)
    if (score > best.score) best = { selection, score }
  }
  return best.selection
}
