import type { PokemonType } from '@deck/domain/cards'
import type { Amount } from './amounts.ts'
import { self, where, type PokemonFilter, type Selector, type Side } from './selectors.ts'

export type Comparison = 'atLeast' | 'atMost' | 'equal' | 'greater' | 'less'

export type Condition =
  | { kind: 'exists'; pokemon: Selector }
  | { kind: 'compare'; left: Amount; comparison: Comparison; right: Amount }
  | { kind: 'stadiumInPlay'; side?: Side }
  | { kind: 'firstTurn' }
  | { kind: 'supporterPlayed' }
  | { kind: 'knockedOutLastTurn'; type?: PokemonType }
  | { kind: 'attackUsedLastTurn'; attackName: string }
  | { kind: 'not'; condition: Condition }
  | { kind: 'allOf' | 'anyOf'; conditions: readonly Condition[] }

export const exists = (selector: Selector, filter: PokemonFilter = {}): Condition => ({
  kind: 'exists',
  pokemon: where(selector, filter),
})
export const compare = (left: Amount, comparison: Comparison, right: Amount): Condition => ({
  kind: 'compare',
  left,
  comparison,
  right,
})
export const isPositive = (amount: Amount): Condition => compare(amount, 'greater', 0)
export const not = (condition: Condition): Condition => ({ kind: 'not', condition })
export const allOf = (...conditions: Condition[]): Condition => ({ kind: 'allOf', conditions })
export const anyOf = (...conditions: Condition[]): Condition => ({ kind: 'anyOf', conditions })
/** One of the controller's Pokémon was Knocked Out by attack damage during the opponent's last turn. */
export const wasKnockedOutLastTurn = (type?: PokemonType): Condition => ({ kind: 'knockedOutLastTurn', type })
/** One of the controller's Pokémon used the attack in the controller's previous turn. */
export const wasUsedLastTurn = (attackName: string): Condition => ({ kind: 'attackUsedLastTurn', attackName })

export const selfIsActive = exists(self, { spot: 'active' })
export const selfIsBenched = exists(self, { spot: 'bench' })
export const stadiumIsInPlay: Condition = { kind: 'stadiumInPlay' }
export const opponentHasStadium: Condition = { kind: 'stadiumInPlay', side: 'opponent' }
/** The current turn is the controller's first. */
export const isFirstTurn: Condition = { kind: 'firstTurn' }
export const supporterWasPlayed: Condition = { kind: 'supporterPlayed' }
