import {
  createFinding,
  getGrade,
  getScore,
  type AnalysisReport,
  type EstimateBasis,
  type Recommendation,
} from '@deck/domain/analyses'
import { isCardSimulated } from '@deck/sim'
import type { DeckEstimate } from './estimator/index.ts'
import { describeMatchup } from './findings/matchups.ts'
import { measureSetupCurve, selectFeaturedCardIds } from './findings/setup.ts'
import { findSynergies } from './findings/synergies.ts'
import { findWeaknesses } from './findings/weaknesses.ts'
import { toPercentage, toPercentageRange } from './statistics.ts'
import type { DeckStudy } from './study-deck.ts'
import { combineEdits } from './swaps/edit-deck.ts'

type DeckDescription = Omit<AnalysisReport, 'seed' | 'engineVersion' | 'dataVersion'>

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
  { estimate, profile, matchups, catalogue }: DeckStudy,
  recommendations: Recommendation[],
  gameCount: number,
): DeckDescription {
  const improvements = recommendations.filter(({ kind }) => kind === 'improvement')
  const removedIds = combineEdits(improvements).changes.map(({ remove }) => remove)
  const winRate = toPercentage(estimate.winRate.value, 1)
  const score = getScore(winRate)

  return {
    score,
    grade: getGrade(score),
    winRate,
    range: toPercentageRange(estimate.winRate.range),
    basis: describeBasis(estimate, gameCount),
    synergies: findSynergies(profile, removedIds),
    weaknesses: findWeaknesses(profile, matchups),
    recommendations,
    matchups: matchups.map((matchup) => describeMatchup(matchup, catalogue)),
    setup: measureSetupCurve(profile),
    featuredCardIds: selectFeaturedCardIds(profile),
    unsimulatedCardIds: profile.cards.filter(({ card }) => !isCardSimulated(card)).map(({ card }) => card.id),
    gameCount,
  }
}
