import { clamp, sumBy } from 'es-toolkit'
import { getWeightedMean, toLogit } from '../statistics.ts'
import { getEdge, MATCH_VARIANCE, toWinRate } from './edge.ts'
import type { EvidenceModel, RatedDeck, Terms } from './evidence-model.ts'
import { getStyleEdge } from './style.ts'
import type { BlendWeights, EstimatorWeights } from './weights.ts'

/** The fraction of `residualVariance` that all matchups of one deck share. */
const SHARED_RESIDUAL_FRACTION = 0.5
/**
 * Tournament decks rarely simulate below these rates against one opponent, or against a whole field. The fitted slope
 * says nothing about that low end, so a further drop counts in full.
 */
const LOW_END_RATES = { matchup: 0.15, field: 0.3 }
const MIN_WIN_RATE = 0.005
/** Even games that are added to a simulated rate, so that a short losing streak does not reach the low end. */
const RATE_PRIOR_GAME_COUNT = 4
/** People exploit a deck that cannot function more than the simulator's player does, and a match has several games. */
const DEFECT_PENALTY = 0.5
/** The cost of a card that can do nothing. It is not fitted, because hardly any tournament list has one. */
const DEAD_COPY_EDGES = { real: -0.12, simulated: -0.15 }
/** With this many matches by similar lists, a list counts as half tested. */
const HALF_TESTED_MATCH_COUNT = 100

/** A deck's simulated games against one opponent. They may be none. */
export interface Matchup {
  opponent: RatedDeck
  weight: number
  wins: number
  losses: number
}

export function applyWeights(weights: Terms, terms: Terms): number {
  let sum = 0
  for (const name in weights) sum += weights[name]! * terms[name]!
  return sum
}

export function getUntestedFraction({ matchCount, defectSeverity }: RatedDeck): number {
  return Math.max(defectSeverity, HALF_TESTED_MATCH_COUNT / (HALF_TESTED_MATCH_COUNT + matchCount))
}

export function getStrengthVariance(
  weights: Pick<BlendWeights, 'testedStrengthVariance' | 'untestedStrengthVariance'>,
  deck: RatedDeck,
): number {
  const untestedFraction = getUntestedFraction(deck)
  return untestedFraction * weights.untestedStrengthVariance + (1 - untestedFraction) * weights.testedStrengthVariance
}

/** Returns the fraction of a residual, measured on `gameCount` games, that is expected to be signal. */
export function getReliability(variance: number, gameCount: number): number {
  return (variance * gameCount) / (variance * gameCount + MATCH_VARIANCE)
}

/** Returns what the fitted blend misses about a deck that almost never wins or cannot function. It is at most 0. */
function getLowEndCorrection(
  { defectSeverity }: RatedDeck,
  logit: number,
  simulatedLogit: number,
  fieldExcess = 0,
): number {
  const excess = Math.min(0, fieldExcess, simulatedLogit - toLogit(LOW_END_RATES.matchup))
  const defectCorrection = Math.min(excess, simulatedLogit - logit - DEFECT_PENALTY)
  return (1 - defectSeverity) * excess + defectSeverity * defectCorrection
}

function toSimulatedLogit(edge: number, gameCount: number): number {
  const rate = toWinRate((edge * gameCount) / (gameCount + RATE_PRIOR_GAME_COUNT))
  return toLogit(clamp(rate, MIN_WIN_RATE, 1 - MIN_WIN_RATE))
}

export type Blend = ReturnType<typeof createBlend>

export function createBlend(model: EvidenceModel, allWeights: EstimatorWeights) {
  const weights = allWeights.blends[model.kind]
  const sharedVariance = SHARED_RESIDUAL_FRACTION * weights.residualVariance
  const ownVariance = weights.residualVariance - sharedVariance

  /** `expectedEdge` is the prediction of the simulated games. Only their departure from it is news. */
  function predictWithoutGames(deck: RatedDeck, opponent: RatedDeck): { priorLogit: number; expectedEdge: number } {
    const style = getStyleEdge(allWeights.style, deck.style, opponent.style, model.meanStyle ?? allWeights.meanStyle)
    const terms = { ...model.getTerms(deck, opponent), style }
    const deadCopyCount = deck.deadCopyCount - opponent.deadCopyCount
    const correction = deck.correction - opponent.correction
    return {
      priorLogit: applyWeights(weights.real, terms) + DEAD_COPY_EDGES.real * deadCopyCount + correction,
      expectedEdge: applyWeights(weights.simulated, terms) + DEAD_COPY_EDGES.simulated * deadCopyCount,
    }
  }

  /** Returns the log-odds that `deck` wins a decided match, for each of `matchups`. */
  function estimateLogits(deck: RatedDeck, matchups: readonly Matchup[]): number[] {
    const rows = matchups.map(({ opponent, weight, wins, losses }) => {
      const { priorLogit, expectedEdge } = predictWithoutGames(deck, opponent)
      const gameCount = wins + losses
      const residual = getEdge(wins, losses) - expectedEdge
      return { opponent, priorLogit, expectedEdge, gameCount, residual, weight: gameCount > 0 ? weight : 0 }
    })
    // A matchup with few games borrows the residual of the deck's other matchups.
    const meanResidual = getWeightedMean(rows, ({ residual }) => residual)
    const totalGameCount = sumBy(rows, ({ gameCount }) => gameCount)
    const meanReliability = getReliability(sharedVariance + ownVariance / rows.length, totalGameCount)
    const fieldLogit = toSimulatedLogit(
      meanResidual + getWeightedMean(rows, ({ expectedEdge }) => expectedEdge),
      totalGameCount,
    )
    const fieldExcess = rows.length > 1 ? fieldLogit - toLogit(LOW_END_RATES.field) : 0

    return rows.map(({ opponent, priorLogit, expectedEdge, gameCount, residual }) => {
      const ownResidual = getReliability(ownVariance, gameCount) * (residual - meanResidual)
      const logit = priorLogit + weights.residualSlope * (meanReliability * meanResidual + ownResidual)
      const simulatedLogit = toSimulatedLogit(expectedEdge + meanResidual + ownResidual, totalGameCount)
      return (
        logit +
        getLowEndCorrection(deck, logit, simulatedLogit, fieldExcess) -
        getLowEndCorrection(opponent, -logit, -simulatedLogit)
      )
    })
  }

  function getMatchupVariance(deck: RatedDeck, opponent: RatedDeck): number {
    return getStrengthVariance(weights, deck) + getStrengthVariance(weights, opponent) + weights.matchupVariance
  }

  return {
    rateDeck: model.rateDeck,
    estimateLogits,
    getMatchupVariance,
    getStrengthVariance: (deck: RatedDeck) => getStrengthVariance(weights, deck),
  }
}
