import type { Interval } from '@deck/domain/analyses'
import type { DeckList } from '@deck/domain/decks'
import type { Archetype } from '@deck/domain/meta'
import type { FieldGames } from '../field.ts'

/** A probability, or a difference of probabilities, with its 80% interval. */
export interface Estimate {
  value: number
  range: Interval
}

export interface DeckEstimate {
  /** The chance of winning a decided match against the tournament field. */
  winRate: Estimate
  /** The chance against each opponent, in field order. */
  matchups: Estimate[]
  /** Null when no tournament list is close to the deck. */
  evidence: { archetype: Archetype; sharedCardCount: number; matchCount: number } | null
}

/** Converts simulated games into predictions of real matches. */
export interface Estimator {
  estimateDeck(games: FieldGames): DeckEstimate
  /** Estimates the change of the win rate against the field. Both decks must have played the same schedule. */
  estimateGain(before: FieldGames, after: FieldGames): Estimate
  /** The part of the gain that tournament evidence predicts without any game. */
  predictGain(deck: DeckList, edited: DeckList): number
  /** Like `estimateGain`, for a schedule that covers one opponent. */
  estimateMatchupGain(before: FieldGames, after: FieldGames): Estimate
}
