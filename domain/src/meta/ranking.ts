import { TIERS, type Archetype, type MatchRecord, type Tier } from './meta.ts'

type DecidedRecord = Pick<MatchRecord, 'wins' | 'losses'>
export type UntieredArchetype = Omit<Archetype, 'tier'>

/** Matches at the prior win rate that are added to each record. */
export const PRIOR_MATCH_COUNT = 300
/** Below 50%, because rarely played archetypes lose more often than they win. */
export const DEFAULT_PRIOR_WIN_RATE = 48
/** The fraction of the ranking at which each tier ends. */
const TIER_END_FRACTIONS: Record<Tier, number> = { S: 1 / 8, A: 2 / 3, B: 1 }

const Z_95 = 1.96

function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10
}

/** Returns the win rate shrunk towards `priorWinRate`: the fewer the matches, the stronger the shrinkage. */
export function getAdjustedWinRate(record: DecidedRecord & { priorWinRate?: number }): number {
  const { wins, losses, priorWinRate = DEFAULT_PRIOR_WIN_RATE } = record
  return (100 * wins + priorWinRate * PRIOR_MATCH_COUNT) / (wins + losses + PRIOR_MATCH_COUNT)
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

function compareStrength(left: UntieredArchetype, right: UntieredArchetype): number {
  return getAdjustedWinRate(right) - getAdjustedWinRate(left) || (left.name + left.id < right.name + right.id ? -1 : 1)
}

/** Returns `archetypes` sorted by adjusted win rate, each with the tier of its position. */
export function assignTiers(archetypes: readonly UntieredArchetype[]): Archetype[] {
  return [...archetypes].sort(compareStrength).map((archetype, index) => ({
    ...archetype,
    tier: TIERS.find((tier) => index / archetypes.length < TIER_END_FRACTIONS[tier]) ?? 'B',
  }))
}

/** Returns `archetypes` sorted by their stored tier, then by adjusted win rate. */
export function rankArchetypes(archetypes: readonly Archetype[]): Archetype[] {
  return [...archetypes].sort(
    (left, right) => TIERS.indexOf(left.tier) - TIERS.indexOf(right.tier) || compareStrength(left, right),
  )
}
