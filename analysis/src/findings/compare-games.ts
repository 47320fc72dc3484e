import { partition } from 'es-toolkit'
import { isReadyByTurn, type DeckProfile, type MainAttack } from '../records/deck-profile.ts'
import type { GameRecord } from '../records/game-record.ts'
import { getFraction, getRatio, toLogit, toPercentage, toProbability, toWinPercentage } from '../statistics.ts'

/** Stricter than usual, because an analysis makes dozens of comparisons. */
const MIN_Z_SCORE = 2.5
/** A deck relies on an attack that is ready in this share of its wins. */
const MIN_RELIANCE = 0.5

export interface RatedGames {
  games: GameRecord[]
  /** The estimator's win rate, as a probability. */
  winRate: number
}

export type RatedProfile = DeckProfile & RatedGames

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

/** Compares two groups of `sample.games`. Both win rates get the correction that the overall win rate got. */
export function compareGames(sample: RatedGames, games: GameRecord[], otherGames: GameRecord[]): GameComparison {
  const correction = toLogit(sample.winRate) - measureLogOdds(sample.games).logOdds
  const [first, second] = [measureLogOdds(games), measureLogOdds(otherGames)]
  const winRate = toProbability(first.logOdds + correction)
  const otherWinRate = toProbability(second.logOdds + correction)
  const zScore = (first.logOdds - second.logOdds) / Math.sqrt(first.variance + second.variance)
  const frequency = getRatio(games.length, sample.games.length)
  return {
    frequency,
    effect: Math.abs(zScore) >= MIN_Z_SCORE ? winRate - otherWinRate : 0,
    parameters: {
      frequency: toPercentage(frequency),
      winRate: toWinPercentage(winRate),
      otherWinRate: toWinPercentage(otherWinRate),
    },
  }
}

/** Compares the games that satisfy `predicate` with all others. */
export function splitGames(sample: RatedGames, predicate: (game: GameRecord) => boolean): GameComparison {
  const [games, otherGames] = partition(sample.games, predicate)
  return compareGames(sample, games, otherGames)
}

/** Splits the games by whether `attack` was ready by `turn`. The effect is 0 for a deck that often wins without it. */
export function splitByReadiness(
  sample: RatedGames,
  attack: MainAttack,
  turn: number,
  isReady: boolean,
): GameComparison {
  const comparison = splitGames(sample, (game) => isReadyByTurn(game, attack, turn) === isReady)
  const wins = sample.games.filter(({ result }) => result === 'win')
  const isReliedOn = getFraction(wins, (game) => game.readyTurns.has(attack.key)) >= MIN_RELIANCE
  return isReliedOn ? comparison : { ...comparison, effect: 0 }
}
