import {
  opponentActive,
  type Amount,
  type Modifier,
  type Passive,
  type Selector,
  type SpecialCondition,
  type Step,
  type Target,
} from '../../language/index.ts'
import { toEnergyIndex } from '../../engine/indices.ts'
import { BURN_DAMAGE, DEFAULT_POISON_DAMAGE } from '../../engine/rules/special-conditions.ts'

/** The damage that one unit of each trait counts as, when attacks and Abilities are ranked against one another. */
const TRAIT_WORTH = {
  /** In HP. `activeDamage` leaves out an attack's own damage. */
  activeDamage: 1,
  benchDamage: 0.8,
  conditionDamage: 1.5,
  counterDamage: 0.6,
  selfDamage: -0.4,
  healing: 0.6,
  boost: 0.8,
  guard: 0.6,
  /** In Energy. */
  charge: 25,
  energyMove: 8,
  energyLoss: -8,
  energyDenial: 25,
  retreatAid: 8,
  /** In cards. */
  draw: 14,
  search: 14,
  cardLoss: -6,
  /** In uses. */
  redraw: 10,
  disruption: 12,
  evolution: 30,
  gust: 20,
  repel: 12,
  selfSwitch: 10,
  lock: 15,
  attackDenial: 45,
  zoneChange: 5,
  turnEnd: 0,
  other: 10,
} as const

export type Trait = keyof typeof TRAIT_WORTH
export const TRAITS = Object.keys(TRAIT_WORTH) as Trait[]

/** What an effect does on average, read from its script. */
export interface EffectTraits extends Record<Trait, number> {
  /** The Pokémon that can receive the Energy of `charge`. */
  chargeTarget: Selector | null
  /** The types of that Energy, if it comes from the Energy Zone. */
  chargeTypeMask: number
  /** Whether that Energy comes from the discard pile. */
  recyclesEnergy: boolean
}

const TYPICAL_COUNT = 2
const TYPICAL_DAMAGE = 60
const ATTACK_DENIAL: Partial<Record<SpecialCondition, number>> = { asleep: 0.5, confused: 0.5, paralyzed: 1 }

const NO_TRAITS = {
  ...Object.fromEntries(TRAITS.map((trait) => [trait, 0])),
  chargeTarget: null,
  chargeTypeMask: 0,
  recyclesEnergy: false,
} as EffectTraits

export const createTraits = (): EffectTraits => ({ ...NO_TRAITS })

export function sumWorth(traits: EffectTraits): number {
  return Math.round(TRAITS.reduce((total, trait) => total + TRAIT_WORTH[trait] * traits[trait], 0))
}

function guessAmount(amount: Amount | 'all', typicalAmount: number): number {
  if (typeof amount === 'number') return amount
  if (amount === 'all') return typicalAmount
  if (amount.kind === 'headsCount') return 1.25
  if (amount.kind !== 'product') return typicalAmount
  return guessAmount(amount.left, TYPICAL_COUNT) * guessAmount(amount.right, TYPICAL_COUNT)
}

const isOpposing = ({ group }: Selector) => group === 'opponent' || group === 'counterpart'

function countTargets({ group, spot, pick }: Target): number {
  if (pick) return pick.count
  return (group === 'own' || group === 'opponent' || group === 'all') && spot !== 'active' ? TYPICAL_COUNT : 1
}

function getDamageTrait(target: Target): Trait {
  if (target.group === 'self' || target.group === 'own') return 'selfDamage'
  return target.spot === 'active' || target.group === 'counterpart' ? 'activeDamage' : 'benchDamage'
}

function measureModifier({ stat, scope, amount }: Modifier): [Trait, number] {
  const size = Math.abs(guessAmount(amount, TYPICAL_COUNT))
  switch (stat) {
    case 'damageDealt':
      return [isOpposing(scope) ? 'guard' : 'boost', size]
    case 'hp':
    case 'damageTaken':
    case 'poisonDamage':
      return [isOpposing(scope) ? 'boost' : 'guard', size]
    case 'damagePrevented':
    case 'survives':
      return ['guard', TYPICAL_DAMAGE]
    case 'retreatCost':
      return isOpposing(scope) ? ['lock', 0.5] : ['retreatAid', size]
    case 'noRetreatCost':
      return ['retreatAid', TYPICAL_COUNT]
    case 'attackCost':
      return isOpposing(scope) ? ['lock', 1] : ['energyMove', size]
    case 'extraCoins':
    case 'extraRepeats':
      return ['boost', 15 * size]
    case 'damagePreventedOnHeads':
    case 'damageTakenOnHeads':
    case 'survivesOnHeads':
      return ['guard', TYPICAL_DAMAGE / 2]
    case 'doubleEnergy':
      return ['other', 4]
    case 'cannotAttack':
      return isOpposing(scope) ? ['attackDenial', 1] : ['energyLoss', TYPICAL_COUNT]
    case 'attackNeedsHeads':
      return ['attackDenial', 0.5]
    default:
      return [isOpposing(scope) ? 'lock' : 'other', 1]
  }
}

/** Returns the trait of a step that holds no other steps, and its size. */
function measureStep(step: Step): [Trait, number] {
  switch (step.verb) {
    case 'require':
    case 'flipCoins':
    case 'choosePokemon':
    case 'addDamage':
    case 'setDamage':
    case 'cancelAttack':
    case 'allowCost':
    case 'attackAgain':
    case 'copyAttack':
    case 'shuffleDeck':
    case 'lookAtDeck':
    case 'putTopCardOnBottom':
    case 'revealOpponentHand':
    case 'returnThisCard':
    case 'discardThisTool':
      return ['other', 0]
    case 'endTurn':
      return ['turnEnd', 1]
    case 'forceNextHeads':
      return ['boost', 20]
    case 'dealDamage':
    case 'hurt':
      return [getDamageTrait(step.target), guessAmount(step.amount, TYPICAL_DAMAGE) * countTargets(step.target)]
    case 'knockOut':
      return [isOpposing(step.target) ? 'activeDamage' : getDamageTrait(step.target), 2.5 * TYPICAL_DAMAGE]
    case 'lowerHpTo':
      return [getDamageTrait(step.target), TYPICAL_DAMAGE]
    case 'moveDamage':
      return [isOpposing(step.to) ? 'activeDamage' : 'healing', guessAmount(step.amount, TYPICAL_DAMAGE / 2)]
    case 'copyRandomAttack':
      return ['activeDamage', TYPICAL_DAMAGE]
    case 'rentCard':
    case 'stealCard':
      return ['draw', 1]
    case 'replaceZoneEnergy':
      return ['zoneChange', 1]
    case 'attachRandomEnergy':
      return ['charge', 1]
    case 'changeEnergyType':
    case 'changeNextEnergy':
      return ['energyDenial', 0.5]
    case 'disableRandomAttack':
      return ['attackDenial', 0.8]
    case 'heal':
      return ['healing', guessAmount(step.amount, TYPICAL_DAMAGE)]
    case 'cure':
    case 'cureRandom':
      return ['healing', 10]
    case 'switchIn':
    case 'switchOut':
      if (!isOpposing(step.target)) return ['selfSwitch', 1]
      return [step.verb === 'switchIn' ? 'gust' : 'repel', 1]
    case 'removeFromPlay':
      return isOpposing(step.target) ? ['repel', 4] : ['selfSwitch', 1]
    case 'evolveFromDeck':
    case 'evolveSkippingStage':
      return ['evolution', 1]
    case 'attachFromZone':
      return ['charge', guessAmount(step.count, TYPICAL_COUNT) * countTargets(step.target)]
    case 'moveEnergy': {
      const count = guessAmount(step.count, 3)
      if (step.from === 'discard') return ['charge', count]
      if (isOpposing(step.from)) return ['energyDenial', count]
      return [step.to === 'discard' ? 'energyLoss' : 'energyMove', count]
    }
    case 'draw':
      return step.side === 'own' ? ['draw', guessAmount(step.count, TYPICAL_COUNT)] : ['other', 0]
    case 'redrawHand':
      return [step.side === 'own' ? 'redraw' : 'disruption', 1]
    case 'moveCards':
      if (step.side === 'opponent') return ['disruption', 1]
      return [step.to === 'hand' || step.to === 'bench' ? 'search' : 'cardLoss', guessAmount(step.count, 1)]
    default:
      return ['other', 1]
  }
}

/** Rewrites a passive that an opponent's Pokémon holds, whose `self` is that Pokémon, from the controller's side. */
function aimAtOpponent(passive: Passive): Passive {
  return JSON.parse(JSON.stringify(passive), (_key, value: Selector | null) =>
    value?.group === 'self' ? opponentActive : value,
  ) as Passive
}

function addStepTraits(traits: EffectTraits, step: Step, share: number): void {
  switch (step.verb) {
    case 'when':
      return addTraits(traits, [...step.steps, ...step.otherwise], share / 2)
    case 'flip':
      return addTraits(traits, [...step.heads, ...step.tails], share / 2)
    case 'chooseBranch':
      return addTraits(traits, step.branches.flat(), share / step.branches.length)
    case 'repeat':
      return addTraits(traits, step.steps, share * guessAmount(step.count, TYPICAL_COUNT))
    case 'optionally':
    case 'independently':
    case 'afterDamage':
      return addTraits(traits, step.steps, share)
    case 'affectPokemon':
    case 'affectSpot':
      return addPassiveTraits(traits, isOpposing(step.target) ? aimAtOpponent(step.passive) : step.passive, share)
    case 'affectGame':
      return addPassiveTraits(traits, step.passive, share)
    case 'exchangeWithDeck':
      traits.search += share
      traits.cardLoss += share
      return
    case 'inflictRandom':
      return addStepTraits(traits, { ...step, verb: 'inflict' }, share / step.conditions.length)
    case 'inflict':
      for (const condition of isOpposing(step.target) ? step.conditions : []) {
        if (condition === 'poisoned') traits.conditionDamage += share * (step.poisonDamage ?? DEFAULT_POISON_DAMAGE)
        if (condition === 'burned') traits.conditionDamage += share * BURN_DAMAGE
        traits.attackDenial += share * (ATTACK_DENIAL[condition] ?? 0)
      }
      return
    default: {
      const [trait, size] = measureStep(step)
      traits[trait] += share * size
      if (step.verb === 'attachFromZone') {
        traits.chargeTarget = step.target
        traits.chargeTypeMask |= 1 << toEnergyIndex(step.type)
      }
      if (step.verb !== 'moveEnergy' || step.from !== 'discard' || step.to === 'discard') return
      traits.chargeTarget = step.to
      traits.recyclesEnergy = true
    }
  }
}

/** `share` is how often `steps` run for each use of their effect. */
export function addTraits(traits: EffectTraits, steps: readonly Step[], share: number): void {
  for (const step of steps) addStepTraits(traits, step, share)
}

export function addPassiveTraits(traits: EffectTraits, passive: Passive, share: number): void {
  if (passive.kind === 'modifier') {
    const [trait, size] = measureModifier(passive)
    traits[trait] += share * size
  } else if (passive.event === 'damagedByAttack' || passive.event === 'knockedOutByAttack') {
    const frequency = passive.event === 'damagedByAttack' ? 1 : 0.5
    traits.counterDamage += share * frequency * sumWorth(summarizeSteps(passive.steps))
  } else {
    const frequency = passive.event === 'anyTurnEnd' || passive.event === 'checkup' ? 2 : 1
    addTraits(traits, passive.steps, share * frequency)
  }
}

export function summarizeSteps(steps: readonly Step[]): EffectTraits {
  const traits = createTraits()
  addTraits(traits, steps, 1)
  return traits
}
