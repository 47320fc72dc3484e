import { sumBy } from 'es-toolkit'

export interface RaceRound {
  candidateCount: number
  /** The games of each candidate, those of earlier rounds included. */
  totalGameCount: number
}

/** An analysis is limited by games, never by time, so that every machine returns the same report. */
export interface GameBudget {
  /** The field against itself, once for each data version. */
  calibrationGameCount: number
  /** The deck against the field. At least the `totalGameCount` of the last race round. */
  fieldGameCount: number
  minGamesPerOpponent: number
  raceRounds: [RaceRound, ...RaceRound[]]
  finalistCount: number
  /** For each finalist, the games that each of the two lists plays on fresh seeds. */
  confirmationGameCount: number
  /** For each finalist without a clear gain, the games that each list plays against one opponent. */
  tradeOffGameCount: number
}

export const DEFAULT_BUDGET: GameBudget = {
  calibrationGameCount: 4000,
  fieldGameCount: 2200,
  minGamesPerOpponent: 60,
  raceRounds: [
    { candidateCount: 14, totalGameCount: 140 },
    { candidateCount: 7, totalGameCount: 400 },
  ],
  finalistCount: 4,
  confirmationGameCount: 700,
  tradeOffGameCount: 192,
}

/** Returns the approximate number of games that an analysis plays after calibration. */
export function countPlannedGames(budget: GameBudget): number {
  const raceGameCount = sumBy(budget.raceRounds, ({ candidateCount, totalGameCount }, roundIndex) => {
    return candidateCount * (totalGameCount - (budget.raceRounds[roundIndex - 1]?.totalGameCount ?? 0))
  })
  const finalistGameCount = 2 * (budget.confirmationGameCount + budget.tradeOffGameCount)
  return budget.fieldGameCount + raceGameCount + budget.finalistCount * finalistGameCount
}
