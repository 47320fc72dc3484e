import type { EvidenceKind, Terms } from './evidence-model.ts'
import fittedWeights from './weights.json' with { type: 'json' }

/** How the terms and simulated games combine for one kind of evidence. Variances are of edges. */
export interface BlendWeights {
  /** Predict the real edge from the terms. */
  real: Terms
  /** Predict the simulated edge from the terms. */
  simulated: Terms
  /** The variance of the part of the simulated edge that the terms do not predict, given unlimited games. */
  residualVariance: number
  /** The fraction of that part that appears in real matches. */
  residualSlope: number
  /** The variance of the error in the strength of a much-played list, and of one that resembles no played list. */
  testedStrengthVariance: number
  untestedStrengthVariance: number
  /** The variance of the error in a matchup, beyond the errors in the two strengths. */
  matchupVariance: number
}

/** General weights. None refers to a card or an archetype. */
export interface EstimatorWeights {
  /** Stands in for the style of the field when there is no evidence. */
  meanStyle: number[]
  /** Parallel to `listStyleTerms`. */
  style: number[]
  blends: Record<EvidenceKind, BlendWeights>
}

export const FITTED_WEIGHTS = fittedWeights as EstimatorWeights
