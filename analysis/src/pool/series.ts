import type { DeckList } from '@deck/domain/decks'
import type { MatchRecord } from '@deck/domain/meta'
import { Outcome, type PlayerName } from '@deck/sim'
import type { GameRecord } from '../records/game-record.ts'

/** Consecutive games between two decks. A game depends only on the decks, the players, `seed` and its index. */
export interface Series {
  /** The order of the entries fixes each card's slot in the shuffle. */
  decks: [DeckList, DeckList]
  /** Defaults to `standard` on both sides. */
  players?: [PlayerName, PlayerName]
  seed: number
  firstGameIndex?: number
  gameCount: number
  /** Whether to return a `GameRecord` of each game. */
  isRecorded?: boolean
}

export interface PlayedGames {
  /** In game order. */
  outcomes: Outcome[]
  /** In game order, from the first deck's side. Empty unless the series is recorded. */
  records: GameRecord[]
  decisionCount: number
}

/** Wins and losses are those of the first deck. */
export type SeriesResult = PlayedGames & MatchRecord

export function countOutcomes(outcomes: readonly Outcome[]): MatchRecord {
  const wins = outcomes.filter((outcome) => outcome === Outcome.FirstDeckWins).length
  const losses = outcomes.filter((outcome) => outcome === Outcome.SecondDeckWins).length
  return { wins, losses, ties: outcomes.length - wins - losses }
}
