import type { PokemonType } from '@deck/domain/cards'
import type { Amount } from './amounts.ts'
import type { Condition } from './conditions.ts'
import type { Passive } from './passives.ts'
import type { CardFilter, CardZone, Picker, Selector, Side, SpecialCondition, Target } from './selectors.ts'

export type ControlStep =
  | { verb: 'require'; condition: Condition }
  | { verb: 'when'; condition: Condition; steps: readonly Step[]; otherwise: readonly Step[] }
  | { verb: 'flip'; heads: readonly Step[]; tails: readonly Step[] }
  | { verb: 'flipCoins'; count: Amount | 'untilTails' }
  | { verb: 'forceNextHeads' }
  | { verb: 'repeat'; count: Amount; steps: readonly Step[]; isOptional?: true }
  | { verb: 'choosePokemon'; target: Target }
  | { verb: 'chooseBranch'; branches: readonly (readonly Step[])[] }
  | { verb: 'optionally'; steps: readonly Step[] }
  | { verb: 'independently'; steps: readonly Step[] }
  | { verb: 'endTurn' }

/** An attack's steps run before its damage is done, except those inside `afterDamage`. */
export type AttackStep =
  | { verb: 'addDamage' | 'setDamage'; amount: Amount }
  | { verb: 'dealDamage'; target: Target; amount: Amount }
  | { verb: 'ignore'; what: 'weakness' | 'defenderEffects' }
  | { verb: 'cancelAttack' }
  | { verb: 'afterDamage'; steps: readonly Step[] }
  | { verb: 'allowCost'; condition: Condition; type: PokemonType; count: number }
  | { verb: 'attackAgain'; damage: number }

export type CopyStep =
  | { verb: 'copyAttack'; target: Target; needsEnergy?: true }
  | { verb: 'copyRandomAttack'; zones: readonly CardZone[] }
  | { verb: 'copySupporter'; zone: CardZone; cards: CardFilter }

export type Duration = 'thisTurn' | 'opponentNextTurn' | 'throughOpponentNextTurn' | 'ownNextTurn' | 'whileActive'

/** `attackModifiers` are boosts, Weakness, reductions and prevention. */
export type DamageModifiers = 'weakness' | 'attackModifiers'

export type PokemonStep =
  | { verb: 'hurt'; target: Target; amount: Amount; modifiedBy?: DamageModifiers }
  | { verb: 'heal'; target: Target; amount: Amount | 'all' }
  | { verb: 'lowerHpTo'; target: Target; amount: Amount }
  | { verb: 'moveDamage'; target: Target; to: Selector; amount: Amount | 'all' }
  | { verb: 'knockOut'; target: Target }
  | { verb: 'switchIn'; target: Target }
  | { verb: 'switchOut'; target: Target }
  | { verb: 'removeFromPlay'; target: Target; to: CardZone }
  | { verb: 'removeTools'; target: Target; to: CardZone; count: 1 | 'all' }

export type SpecialConditionStep =
  | {
      verb: 'inflict'
      target: Target
      conditions: readonly SpecialCondition[]
      poisonDamage?: number
      isDeepSleep?: true
    }
  | { verb: 'inflictRandom'; target: Target; conditions: readonly SpecialCondition[] }
  | { verb: 'cure'; target: Target; conditions: readonly SpecialCondition[] }
  | { verb: 'cureRandom'; target: Target }

export type EvolutionStep =
  | { verb: 'evolveFromDeck'; target: Target; cards?: CardFilter }
  | { verb: 'evolveSkippingStage'; target: Target }
  | { verb: 'devolve'; target: Target }

export type LastingStep =
  | { verb: 'affectPokemon' | 'affectSpot'; target: Target; duration: Duration; passive: Passive }
  | { verb: 'affectGame'; duration: Duration; passive: Passive }
  | { verb: 'disableRandomAttack'; target: Target; duration: Duration }

export interface EnergyMove {
  /** `discard` is the controller's pile as a source, and the Pokémon's owner's pile as a destination. */
  from: Target | 'discard'
  /** A destination with a pick is picked once, or once for each Energy if `isDistributed`. */
  to: Target | 'discard'
  count: Amount | 'all'
  types?: readonly PokemonType[]
  /** Otherwise the controller picks the Energy. */
  isRandom?: true
  isDistributed?: true
  hasDistinctTypes?: true
  /** With `isDistributed`: no Pokémon receives more than one Energy. */
  hasDistinctReceivers?: true
}

export type EnergyStep =
  | { verb: 'attachFromZone'; target: Target; type: PokemonType; count: Amount }
  | ({ verb: 'moveEnergy' } & EnergyMove)
  | { verb: 'attachRandomEnergy' | 'changeEnergyType'; target: Target; types: readonly PokemonType[] }
  | { verb: 'changeNextEnergy'; types: readonly PokemonType[] }
  | { verb: 'replaceZoneEnergy' }

export interface CardMove {
  /** Whose cards move. They stay on that player's side. */
  side: Side
  from: CardZone
  /** Limits the candidates to this many cards from the top of the deck. */
  top?: number
  to: CardZone | 'bench'
  cards?: CardFilter
  count: Amount | 'all'
  by: Picker
}

export type CardStep =
  | { verb: 'draw' | 'redrawHand'; side: Side; count: Amount }
  | ({ verb: 'moveCards' } & CardMove)
  | { verb: 'exchangeWithDeck'; give: CardFilter; take: CardFilter }
  | { verb: 'shuffleAwayFromEitherHand' }
  | { verb: 'rentCard'; name: string }
  | { verb: 'stealCard'; cards: CardFilter }
  | { verb: 'returnThisCard' }
  | { verb: 'discardThisTool' }
  | { verb: 'discardStadium' }

/** Steps that show hidden cards or change their order. */
export type HiddenCardStep =
  | { verb: 'lookAtDeck' | 'reorderDeck'; side: Side; count: Amount }
  | { verb: 'putTopCardOnBottom' }
  | { verb: 'shuffleDeck' }
  | { verb: 'revealOpponentHand' }
  | { verb: 'revealRandomCard' }
  | { verb: 'revealOpponentDeck' | 'revealFromHand'; cards: CardFilter }

export type Step =
  | ControlStep
  | AttackStep
  | CopyStep
  | PokemonStep
  | SpecialConditionStep
  | EvolutionStep
  | LastingStep
  | EnergyStep
  | CardStep
  | HiddenCardStep

export type Steps = Step | readonly Step[]

export const toSteps = (steps: Steps = []): readonly Step[] => [steps].flat()

/** In place of an attack's name: the attack that the script belongs to. */
export const THIS_ATTACK = '(this attack)'

export function bindAttackName(steps: readonly Step[], attackName: string): readonly Step[] {
  return JSON.parse(JSON.stringify(steps), (_key, value: unknown) =>
    value === THIS_ATTACK ? attackName : value,
  ) as Step[]
}
