import { memoizeByIdentity } from '@deck/domain/cards'
import { compileCondition } from '../../engine/compile/conditions.ts'
import { compileSelector } from '../../engine/compile/selectors.ts'
import {
  CardKind,
  type CompiledAttack,
  type CompiledCard,
  type CompiledCost,
  type Predicate,
  type Query,
} from '../../engine/compiled-card.ts'
import { toEnergyIndex } from '../../engine/indices.ts'
import { allOf, type Clause, type Condition, type Step, type TriggerEvent } from '../../language/index.ts'
import { estimateAttackDamage, type DamageEstimate } from './attack-estimate.ts'
import {
  addPassiveTraits,
  addTraits,
  createTraits,
  summarizeSteps,
  sumWorth,
  TRAITS,
  type EffectTraits,
  type Trait,
} from './effect-traits.ts'

/** The main purpose of a Trainer or an Ability. */
export const Role = {
  Evolution: 0,
  Charge: 1,
  Gust: 2,
  Repel: 3,
  Switch: 4,
  EnergyMove: 5,
  RetreatAid: 6,
  Damage: 7,
  Boost: 8,
  Redraw: 9,
  Draw: 10,
  Search: 11,
  Healing: 12,
  Guard: 13,
  Disruption: 14,
  Other: 15,
} as const

/** An effect has the role of the first of these traits that it has. */
const ROLES_BY_TRAIT: readonly (readonly [Trait, number])[] = [
  ['evolution', Role.Evolution],
  ['charge', Role.Charge],
  ['gust', Role.Gust],
  ['repel', Role.Repel],
  ['selfSwitch', Role.Switch],
  ['energyMove', Role.EnergyMove],
  ['zoneChange', Role.EnergyMove],
  ['retreatAid', Role.RetreatAid],
  ['activeDamage', Role.Damage],
  ['benchDamage', Role.Damage],
  ['conditionDamage', Role.Damage],
  ['boost', Role.Boost],
  ['redraw', Role.Redraw],
  ['draw', Role.Draw],
  ['search', Role.Search],
  ['healing', Role.Healing],
  ['guard', Role.Guard],
  ['counterDamage', Role.Guard],
  ['disruption', Role.Disruption],
  ['energyDenial', Role.Disruption],
]

/** An attack, or its stronger form with extra Energy. */
export interface AttackProfile extends DamageEstimate {
  nameId: number
  cost: CompiledCost
  energyCount: number
  /** The Energy that using it discards. */
  energyLoss: number
  /** The damage that its effects count as. */
  effectWorth: number
  traits: EffectTraits
  /** The Energy that it attaches, in tenths. */
  charge: number
  /** The chance that it stops the defender's next attack, in tenths. */
  denial: number
  /** Damage that reaches the Bench. */
  benchDamage: number
  /** The damage that the defender takes from its effects before its owner's next turn. */
  effectDamage: number
  /** Whether it evolves the attacker. */
  evolves: boolean
  /** Whether its damage can grow with the attacker's Energy. */
  countsEnergy: boolean
}

/** What an Ability or a Tool contributes in every round, as integers. */
export interface SupportProfile {
  worth: number
  activeDamage: number
  benchDamage: number
  counterDamage: number
  healing: number
  charge: number
  draw: number
  switchCount: number
  preventsDamage: boolean
  /** Null when it has no condition. */
  isEnabled: Predicate | null
}

/** What a player derives from the scripts of one card. */
export interface CardProfile {
  attacks: readonly AttackProfile[]
  /** Whether passing can be better than one of its attacks. */
  hasCostlyAttack: boolean
  /** Whether one of its attacks depends on Tools, and on a number of Pokémon. */
  countsTools: boolean
  countsPokemon: boolean
  /** Of the Ability or Trainer text. */
  traits: EffectTraits
  role: number
  /** Whether using it only adds cards to the hand. */
  isFreeDraw: boolean
  endsTurn: boolean
  chargesOnlySelf: boolean
  recyclesEnergy: boolean
  selfDamage: number
  needsActiveSpot: boolean
  /** Whether it can switch in an opponent's Pokémon that has no damage. */
  gustsUndamaged: boolean
  triggersWhenBenched: boolean
  triggersOnAttachment: boolean
  support: SupportProfile | null
  /** For a Tool: selects its holder if the Tool does anything for it. */
  selectServedHolder: Query | null
}

/** Returns `cost` plus the extra Energy that `condition` asks for, or null if it asks for none. */
function addExtraEnergy(cost: CompiledCost, condition: Condition): CompiledCost | null {
  if (condition.kind !== 'compare' || typeof condition.left === 'number') return null
  if (condition.left.kind !== 'extraEnergyCount' || typeof condition.right !== 'number') return null
  const extraType = toEnergyIndex(condition.left.type)
  const extraCount = condition.right
  const types = [...new Set([...cost.types, extraType])]
  const counts = types.map((type, index) => (cost.counts[index] ?? 0) + (type === extraType ? extraCount : 0))
  return { ...cost, types, counts }
}

function mentionsAny(parts: readonly (Step | Clause)[], terms: readonly string[]): boolean {
  const script = JSON.stringify(parts)
  return terms.some((term) => script.includes(`"${term}"`))
}

function createAttackProfile(attack: CompiledAttack, cost: CompiledCost, assumedCondition?: Condition): AttackProfile {
  const traits = summarizeSteps(attack.steps)
  const { damage, getDamage, deviation } = estimateAttackDamage(attack, assumedCondition)
  // Damage to a Pokémon of the attacker's choice is already part of the estimate.
  const uncountedBenchDamage = Math.max(traits.benchDamage / 4, traits.benchDamage - (damage - attack.damage))
  return {
    damage,
    getDamage,
    deviation,
    nameId: attack.nameId,
    cost,
    energyCount: cost.counts.reduce((total, count) => total + count, cost.colorlessCount),
    energyLoss: Math.round(traits.energyLoss),
    effectWorth: sumWorth({ ...traits, benchDamage: traits.benchDamage && uncountedBenchDamage }) | 0,
    traits,
    charge: Math.round(10 * traits.charge),
    denial: Math.round(10 * traits.attackDenial),
    benchDamage: Math.round(traits.benchDamage),
    effectDamage: Math.round(traits.conditionDamage + traits.activeDamage),
    evolves: traits.evolution > 0,
    countsEnergy: getDamage !== null && mentionsAny(attack.steps, ['energyCount', 'energyTypeCount', 'previousResult']),
  }
}

function createAttackProfiles(attack: CompiledAttack): AttackProfile[] {
  const strongerForms = attack.steps.flatMap((step) => {
    const cost = step.verb === 'when' && addExtraEnergy(attack.cost, step.condition)
    return cost ? createAttackProfile(attack, cost, step.condition) : []
  })
  return [createAttackProfile(attack, attack.cost), ...strongerForms]
}

const MAJOR_DAMAGE = 60

function isCostly({ steps, damage }: CompiledAttack): boolean {
  const { selfDamage, energyLoss, energyMove, cardLoss, selfSwitch, redraw, repel } = summarizeSteps(steps)
  return (
    energyLoss > 1 ||
    selfDamage + energyMove + cardLoss + selfSwitch + redraw + repel > 0 ||
    (energyLoss > 0 && damage < MAJOR_DAMAGE)
  )
}

function listConditions(clause: Clause): Condition[] {
  if (clause.kind !== 'activation') return clause.when ? [clause.when] : []
  return clause.steps.flatMap((step) => (step.verb === 'require' ? step.condition : []))
}

function isRecurring(clause: Clause): boolean {
  if (clause.kind !== 'trigger') return true
  return clause.event !== 'benchedFromHand' && clause.event !== 'evolvedFromHand' && clause.when?.kind !== 'firstTurn'
}

function summarizeClauses(clauses: readonly Clause[]): EffectTraits {
  const traits = createTraits()
  for (const clause of clauses) {
    if (clause.kind === 'activation') addTraits(traits, clause.steps, 1)
    else addPassiveTraits(traits, clause, 1)
  }
  return traits
}

function createSupportProfile(clauses: readonly Clause[]): SupportProfile | null {
  if (clauses.length === 0) return null
  const traits = summarizeClauses(clauses)
  const conditions = listConditions(clauses[0]!)
  return {
    worth: Math.max(0, sumWorth(traits)),
    activeDamage: Math.round(traits.activeDamage + traits.conditionDamage),
    benchDamage: Math.round(traits.benchDamage),
    counterDamage: Math.round(traits.counterDamage) | 0,
    healing: Math.round(traits.healing),
    charge: Math.round(traits.charge),
    draw: Math.round(traits.draw + traits.search),
    switchCount: Math.round(traits.selfSwitch),
    preventsDamage: clauses.some((clause) => clause.kind === 'modifier' && clause.stat === 'damagePrevented'),
    isEnabled: conditions.length > 0 ? compileCondition(allOf(...conditions)) : null,
  }
}

function createCardProfile(card: CompiledCard): CardProfile {
  const traits = summarizeClauses(card.clauses)
  const presentTraits = TRAITS.filter((trait) => traits[trait] > 0)
  const hasTrigger = (event: TriggerEvent) =>
    card.clauses.some((clause) => clause.kind === 'trigger' && clause.event === event)
  const toolPassive = card.kind === CardKind.Tool && card.clauses.find((clause) => clause.kind !== 'activation')
  return {
    attacks: card.attacks.flatMap(createAttackProfiles),
    hasCostlyAttack: card.attacks.some(isCostly),
    countsTools: card.attacks.some((attack) => mentionsAny(attack.steps, ['tool', 'tools'])),
    countsPokemon: card.attacks.some((attack) => mentionsAny(attack.steps, ['pokemonCount'])),
    traits,
    role: ROLES_BY_TRAIT.find(([trait]) => traits[trait] > 0)?.[1] ?? Role.Other,
    isFreeDraw: presentTraits.length > 0 && presentTraits.every((trait) => trait === 'draw' || trait === 'search'),
    endsTurn: traits.turnEnd > 0,
    chargesOnlySelf: traits.chargeTarget?.group === 'self',
    recyclesEnergy: traits.recyclesEnergy,
    selfDamage: Math.round(traits.selfDamage),
    needsActiveSpot: card.clauses
      .flatMap(listConditions)
      .some((test) => test.kind === 'exists' && test.pokemon.group === 'self' && test.pokemon.spot === 'active'),
    gustsUndamaged: traits.gust > 0 && !mentionsAny(card.clauses, ['isDamaged']),
    triggersWhenBenched: hasTrigger('benchedFromHand'),
    triggersOnAttachment: hasTrigger('energyAttachedFromZone'),
    support: card.kind === CardKind.Fossil ? null : createSupportProfile(card.clauses.filter(isRecurring)),
    selectServedHolder: toolPassive ? compileSelector(toolPassive.scope) : null,
  }
}

export const getCardProfile = memoizeByIdentity(createCardProfile)
