import {
  getGrade,
  getScore,
  MIN_RECOMMENDATION_COUNT,
  RECOMMENDATION_LIMIT,
  type AnalysisReport,
  type EstimateBasis,
  type Recommendation,
} from '@deck/domain/analyses'
import { isCardSimulated } from '@deck/sim'
import { zipWith } from 'es-toolkit'
import type { DeckEstimate } from './estimator/index.ts'
import type { FieldGames } from './field.ts'
import type { RatedProfile } from './findings/compare-games.ts'
import { createFinding } from './findings/create-finding.ts'
import { describeMatchup } from './findings/matchups.ts'
import { findPlayTips } from './findings/play-tips.ts'
import { measureSetupCurve, selectFeaturedCardIds } from './findings/setup.ts'
import { findSynergies } from './findings/synergies.ts'
import { findWeaknesses } from './findings/weaknesses.ts'
import { toPercentage, toPercentageRange } from './statistics.ts'

interface Measurements {
  baseline: FieldGames
  estimate: DeckEstimate
  profile: RatedProfile
  swaps: Recommendation[]
  gameCount: number
}

function describeBasis({ evidence }: DeckEstimate, gameCount: number): EstimateBasis {
  if (!evidence)
    return { matchCount: 0, nearestArchetype: null, summary: createFinding('basis_simulation', { gameCount }) }
  const { archetype, matchCount, sharedCardCount } = evidence
  return {
    matchCount,
    nearestArchetype: { id: archetype.id, name: archetype.name, sharedCardCount },
    summary: createFinding('basis_tournaments', { matchCount, gameCount, sharedCardCount, archetype: archetype.name }),
  }
}

export function describeDeck(
  measurements: Measurements,
): Omit<AnalysisReport, 'seed' | 'engineVersion' | 'dataVersion'> {
  const { baseline, estimate, profile, swaps, gameCount } = measurements
  const matchups = zipWith(baseline.opponents, estimate.matchups, (games, matchupEstimate) => ({
    ...games,
    estimate: matchupEstimate,
  }))
  const winRate = toPercentage(estimate.winRate.value, 1)
  const score = getScore(winRate)
  const playTips = findPlayTips(profile, matchups).slice(0, MIN_RECOMMENDATION_COUNT)

  return {
    score,
    grade: getGrade(score),
    winRate,
    range: toPercentageRange(estimate.winRate.range),
    basis: describeBasis(estimate, gameCount),
    synergies: findSynergies(profile),
    weaknesses: findWeaknesses(profile, matchups),
    recommendations: [...swaps, ...playTips].slice(0, RECOMMENDATION_LIMIT.pro),
    matchups: matchups.map(describeMatchup),
    setup: measureSetupCurve(profile),
    featuredCardIds: selectFeaturedCardIds(profile),
    unsimulatedCardIds: profile.cards.filter(({ card }) => !isCardSimulated(card)).map(({ card }) => card.id),
    gameCount,
  }
}
