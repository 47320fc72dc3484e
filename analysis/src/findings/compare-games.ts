import { partition } from 'es-toolkit'
import type { DeckProfile } from '../records/deck-profile.ts'
import type { GameRecord } from '../records/game-record.ts'
import { getRatio, toLogit, toPercentage, toProbability } from '../statistics.ts'

/** Stricter than usual, because an analysis makes dozens of comparisons. */
const MIN_Z_SCORE = 2.5

export interface RatedProfile extends DeckProfile {
  /** The estimator's win rate, as a probability. */
  winRate: number
}

export interface GameComparison {
  /** The first group's fraction of all games. */
  frequency: number
  /** The first group's win rate minus the second's, as a fraction. 0 when the difference is not significant. */
  effect: number
  /** Rounded percentages for a finding. */
  parameters: { frequency: number; winRate: number; otherWinRate: number }
}

function measureLogOdds(games: readonly GameRecord[]): { logOdds: number; variance: number } {
  const wins = games.filter((game) => game.result === 'win').length + 0.5
  const losses = games.filter((game) => game.result === 'loss').length + 0.5
  return { logOdds: Math.log(wins / losses), variance: 1 / wins + 1 / losses }
}

/** Compares two groups of `profile.games`. Both win rates get the correction that the overall win rate got. */
export function compareGames(profile: RatedProfile, games: GameRecord[], otherGames: GameRecord[]): GameComparison {
  const correction = toLogit(profile.winRate) - measureLogOdds(profile.games).logOdds
  const [first, second] = [measureLogOdds(games), measureLogOdds(otherGames)]
  const winRate = toProbability(first.logOdds + correction)
  const otherWinRate = toProbability(second.logOdds + correction)
  const zScore = (first.logOdds - second.logOdds) / Math.sqrt(first.variance + second.variance)
  const frequency = getRatio(games.length, profile.games.length)
  return {
    frequency,
    effect: Math.abs(zScore) >= MIN_Z_SCORE ? winRate - otherWinRate : 0,
    parameters: {
      frequency: toPercentage(frequency),
      winRate: toPercentage(winRate),
      otherWinRate: toPercentage(otherWinRate),
    },
  }
}

/** Compares the games that satisfy `predicate` with all others. */
export function splitGames(profile: RatedProfile, predicate: (game: GameRecord) => boolean): GameComparison {
  const [games, otherGames] = partition(profile.games, predicate)
  return compareGames(profile, games, otherGames)
}

export function splitByOpeningHand(profile: RatedProfile, cardId: string): GameComparison {
  return splitGames(profile, (game) => game.openingHandIds.includes(cardId))
}
