import type { PokemonType } from '@deck/domain/cards'
import type { Amount } from './amounts.ts'
import type { Condition } from './conditions.ts'
import { self, type Selector, type SpecialCondition } from './selectors.ts'
import { toSteps, type Step, type Steps } from './steps.ts'

/** Properties of a Pokémon whose modifiers add up. */
export const NUMERIC_STATS = [
  'hp',
  'retreatCost',
  'attackCost',
  'damageDealt',
  'damageTaken',
  'damageTakenOnHeads',
  'damagePreventedUpTo',
  'poisonDamage',
  'extraCoins',
  'extraRepeats',
  'extraPoints',
  'extraTools',
] as const

/** Properties that hold while any modifier grants them. A `cannotPlay…` lock binds the owner of its Active Pokémon. */
export const FLAG_STATS = [
  'noRetreatCost',
  'cannotRetreat',
  'cannotAttack',
  'attackDisabled',
  'attackNeedsHeads',
  'damagePrevented',
  'damagePreventedOnHeads',
  'firstDamagePrevented',
  'abilityDamagePrevented',
  'attackEffectsPrevented',
  'conditionImmunity',
  'noWeakness',
  'doubleWeakness',
  'noAbilities',
  'extraType',
  'doubleEnergy',
  'earlierAttacks',
  'earlyEvolution',
  'evolvesAs',
  'cannotEvolve',
  'cannotBeHealed',
  'cannotAttachFromZone',
  'cannotPlayItems',
  'cannotPlaySupporters',
  'cannotPlayStadiums',
  'cannotPlayTrainers',
  'survives',
  'survivesOnHeads',
  'noPointsOnHeads',
  'returnsToHandWhenKnockedOut',
  'mayReflipAttackCoins',
  'mayReflipTrainerCoins',
] as const

export type NumericStat = (typeof NUMERIC_STATS)[number]
export type FlagStat = (typeof FLAG_STATS)[number]

export interface ModifierOptions {
  when?: Condition
  /** For damage: the other Pokémon in the attack. */
  against?: Selector
  /** Limits the modifier to attacks of this name. */
  attackName?: string
  /** Required by `attackDisabled`: an index into the attacks of the top card. */
  attackIndex?: number
  /** Required by `attackCost`, `doubleEnergy` and `extraType`. */
  type?: PokemonType
  /** Limits `conditionImmunity`. */
  condition?: SpecialCondition
  /** Required by `evolvesAs`. */
  pokemonName?: string
  /** Further copies of the Ability on the same side, or of the lasting effect on the same Pokémon, do nothing. */
  doesNotStack?: true
}

/** Changes a property of every Pokémon in `scope` for as long as its source is in play. */
export interface Modifier extends ModifierOptions {
  kind: 'modifier'
  scope: Selector
  stat: NumericStat | FlagStat
  amount: Amount
}

/** In the last three, `counterpart` is the other Pokémon in the attack. Otherwise it is the event's subject. */
export const TRIGGER_EVENTS = [
  'ownTurnStart',
  'ownTurnEnd',
  'opponentTurnEnd',
  'anyTurnEnd',
  'checkup',
  'benchedFromHand',
  'evolvedFromHand',
  'energyAttachedFromZone',
  'retreated',
  'damagedByAttack',
  'knockedOutByAttack',
  'scoredKnockOut',
] as const
export type TriggerEvent = (typeof TRIGGER_EVENTS)[number]

/** Moments in a turn, which happen to all of a player's Pokémon at once. */
export const TIMED_EVENTS: readonly TriggerEvent[] = [
  'ownTurnStart',
  'ownTurnEnd',
  'opponentTurnEnd',
  'anyTurnEnd',
  'checkup',
]

/** Runs `steps` when `event` happens to a Pokémon in `scope` while `when` holds. */
export interface Trigger {
  kind: 'trigger'
  event: TriggerEvent
  scope: Selector
  when?: Condition
  /** Limits `energyAttachedFromZone`. */
  type?: PokemonType
  steps: readonly Step[]
}

export type Passive = Modifier | Trigger

/** Steps that a player starts: by playing an Item or Supporter, or by using an Ability or Stadium. */
export interface Activation {
  kind: 'activation'
  limit: 'oncePerTurn' | 'unlimited'
  steps: readonly Step[]
}

export type Clause = Passive | Activation

export const modify = (scope: Selector, stat: NumericStat, amount: Amount, options?: ModifierOptions): Modifier => ({
  kind: 'modifier',
  scope,
  stat,
  amount,
  ...options,
})
export const grant = (scope: Selector, stat: FlagStat, options?: ModifierOptions): Modifier => ({
  kind: 'modifier',
  scope,
  stat,
  amount: 1,
  ...options,
})
export const on = (
  event: TriggerEvent,
  steps: Steps,
  options?: Partial<Pick<Trigger, 'scope' | 'when' | 'type'>>,
): Trigger => ({ kind: 'trigger', event, scope: self, steps: toSteps(steps), ...options })
export const oncePerTurn = (...steps: Step[]): Activation => ({ kind: 'activation', limit: 'oncePerTurn', steps })
export const anyNumberOfTimes = (...steps: Step[]): Activation => ({ kind: 'activation', limit: 'unlimited', steps })
