import { getRatio } from '../statistics.ts'

// An edge is 4 × (win rate − 0.5). Near 50% it equals the log-odds, and unlike them it is unbiased in small samples.

/** The variance of the edge that one match or game measures. */
export const MATCH_VARIANCE = 4

/** Returns 0 when nothing was decided. */
export function getEdge(wins: number, losses: number): number {
  return 2 * getRatio(wins - losses, wins + losses)
}

export function toWinRate(edge: number): number {
  return 0.5 + edge / 4
}
