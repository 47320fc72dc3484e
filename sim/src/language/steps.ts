import type { PokemonType } from '@deck/domain/cards'
import type { Amount } from './amounts.ts'
import type { Condition } from './conditions.ts'
import type { Passive } from './passives.ts'
import type { CardFilter, CardZone, Picker, Side, SpecialCondition, Target } from './selectors.ts'

export type ControlStep =
  | { verb: 'require'; condition: Condition }
  | { verb: 'when'; condition: Condition; steps: readonly Step[]; otherwise: readonly Step[] }
  | { verb: 'flip'; heads: readonly Step[]; tails: readonly Step[] }
  | { verb: 'flipCoins'; count: Amount | 'untilTails' }
  | { verb: 'forceNextHeads' }
  | { verb: 'repeat'; count: Amount; steps: readonly Step[] }
  | { verb: 'choosePokemon'; target: Target }
  | { verb: 'chooseBranch'; branches: readonly (readonly Step[])[] }
  | { verb: 'optionally'; steps: readonly Step[] }
  | { verb: 'endTurn' }

/** An attack's steps run before its damage is done, except those inside `afterDamage`. */
export type AttackStep =
  | { verb: 'addDamage' | 'setDamage'; amount: Amount }
  | { verb: 'dealDamage'; target: Target; amount: Amount }
  | { verb: 'ignore'; what: 'weakness' | 'defenderEffects' }
  | { verb: 'cancelAttack' }
  | { verb: 'afterDamage'; steps: readonly Step[] }

export type Duration = 'thisTurn' | 'opponentNextTurn' | 'throughOpponentNextTurn' | 'ownNextTurn' | 'whileActive'

export type PokemonStep =
  | { verb: 'hurt'; target: Target; amount: Amount; appliesWeakness?: true }
  | { verb: 'heal'; target: Target; amount: Amount | 'all' }
  | { verb: 'inflict'; target: Target; conditions: readonly SpecialCondition[]; poisonDamage?: number }
  | { verb: 'cure'; target: Target; conditions: readonly SpecialCondition[] }
  | { verb: 'knockOut'; target: Target }
  | { verb: 'switchIn'; target: Target }
  | { verb: 'switchOut'; target: Target }
  | { verb: 'removeFromPlay'; target: Target; to: CardZone }
  | { verb: 'removeTools'; target: Target; to: CardZone; count: 1 | 'all' }
  | { verb: 'evolveFromDeck'; target: Target; cards?: CardFilter }
  | { verb: 'evolveSkippingStage'; target: Target }
  | { verb: 'affectPokemon' | 'affectSpot'; target: Target; duration: Duration; passive: Passive }
  | { verb: 'affectGame'; duration: Duration; passive: Passive }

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
}

export type EnergyStep =
  | { verb: 'attachFromZone'; target: Target; type: PokemonType; count: Amount }
  | ({ verb: 'moveEnergy' } & EnergyMove)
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
  | { verb: 'shuffleDeck' }
  | { verb: 'revealOpponentHand' }
  | { verb: 'returnThisCard' }
  | { verb: 'discardThisTool' }
  | { verb: 'discardStadium' }

export type Step = ControlStep | AttackStep | PokemonStep | EnergyStep | CardStep

export type Steps = Step | readonly Step[]

export const toSteps = (steps: Steps = []): readonly Step[] => [steps].flat()
