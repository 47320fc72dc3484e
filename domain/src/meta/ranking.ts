import { TIERS, type Archetype, type MatchRecord, type Tier } from './meta.ts'

type DecidedRecord = Pick<MatchRecord, 'wins' | 'losses'>

/** Matches at 50% that are added to each record. Equivalent to a prior with a standard deviation of 2.2 points. */
export const PRIOR_MATCH_COUNT = 500
/** The lowest adjusted win rate of each tier. */
export const MIN_ADJUSTED_WIN_RATE: Record<Tier, number> = { S: 53, A: 50, B: 0 }

const Z_95 = 1.96

function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10
}

/** Returns the win rate shrunk towards 50%: the fewer the matches, the stronger the shrinkage. */
export function getAdjustedWinRate({ wins, losses }: DecidedRecord): number {
  return (100 * (wins + PRIOR_MATCH_COUNT / 2)) / (wins + losses + PRIOR_MATCH_COUNT)
}

export function getTier(record: DecidedRecord): Tier {
  return TIERS.find((tier) => getAdjustedWinRate(record) >= MIN_ADJUSTED_WIN_RATE[tier]) ?? 'B'
}

/** Returns the win rate over decided matches with its 95% Wilson score interval. */
export function summarizeRecord({ wins, losses }: DecidedRecord): Pick<Archetype, 'winRate' | 'range' | 'matchCount'> {
  const matchCount = wins + losses
  if (matchCount === 0) return { winRate: 50, range: [0, 100], matchCount }

  const zSquared = Z_95 ** 2
  const center = (wins + zSquared / 2) / (matchCount + zSquared)
  const margin = (Z_95 * Math.sqrt((wins * losses) / matchCount + zSquared / 4)) / (matchCount + zSquared)
  return {
    winRate: roundToTenth((100 * wins) / matchCount),
    range: [roundToTenth(100 * Math.max(0, center - margin)), roundToTenth(100 * (center + margin))],
    matchCount,
  }
}

/** Returns `archetypes` sorted by tier, then by adjusted win rate. */
export function rankArchetypes(archetypes: readonly Archetype[]): Archetype[] {
  return [...archetypes].sort(
    (left, right) =>
      TIERS.indexOf(left.tier) - TIERS.indexOf(right.tier) ||
      getAdjustedWinRate(right) - getAdjustedWinRate(left) ||
      (left.id < right.id ? -1 : 1),
  )
}
