export interface RaceRound {
  candidateCount: number
  /** The games of each candidate, those of earlier rounds included. */
  totalGameCount: number
}

export interface TradeOffBudget {
  candidateCount: number
  /** The games of each candidate against the target opponent. */
  selectionGameCount: number
  /** The games that the best candidate and the unchanged list each play against that opponent on fresh seeds. */
  matchupGameCount: number
  fieldGameCount: number
}

/** An analysis is limited by games, never by time, so that every machine returns the same report. */
export interface GameBudget {
  /** Approximate. What the earlier steps leave of it is spent on confirmations and trade-offs. */
  totalGameCount: number
  /** The field against itself, once for each data version. */
  calibrationGameCount: number
  /** The deck against the field. More than the `totalGameCount` of the last race round. */
  fieldGameCount: number
  minGamesPerOpponent: number
  raceRounds: [RaceRound, ...RaceRound[]]
  /** The games that each of the two lists plays in a direction check. */
  directionGameCount: number
  /** The fewest games on which a gain is measured. */
  minConfirmationGameCount: number
  tradeOff: TradeOffBudget
}

export const DEFAULT_BUDGET: GameBudget = {
  totalGameCount: 6500,
  calibrationGameCount: 4000,
  fieldGameCount: 1200,
  minGamesPerOpponent: 32,
  raceRounds: [
    { candidateCount: 10, totalGameCount: 60 },
    { candidateCount: 4, totalGameCount: 180 },
  ],
  directionGameCount: 90,
  minConfirmationGameCount: 400,
  tradeOff: { candidateCount: 4, selectionGameCount: 80, matchupGameCount: 260, fieldGameCount: 500 },
}

export function countRaceGames({ raceRounds }: GameBudget): number {
  return Math.max(...raceRounds.map(({ totalGameCount }) => totalGameCount))
}
