import { solveLinearSystemAsync, type Vector, type Yielder } from './linear-algebra.ts'
import type { ListIndex } from './list-index.ts'
import { createMatchupModel } from './matchup-effects.ts'
import type { Observation } from './observations.ts'
import { createConfounderModel, createStrengthEffect } from './strength-effects.ts'

const TOLERANCE = 0.01

/**
 * Fits a Gaussian process in which the edge of a over b is strength(a) − strength(b) + matchup(a, b). Solves
 * (K + noise) × dualWeights = edges, where multiplying by K evaluates the effects that the weights imply.
 */
export async function fitResultsModel(
  index: ListIndex,
  observations: readonly Observation[],
  covariates: number[][],
  yieldControl?: Yielder,
) {
  const matchupModel = createMatchupModel(index.lists, observations)
  const getConfounders = createConfounderModel(index, covariates)

  function createEffects(dualWeights: Vector) {
    const listWeights = new Float64Array(index.lists.length)
    for (const [observationIndex, { a, b }] of observations.entries()) {
      listWeights[a]! += dualWeights[observationIndex]!
      listWeights[b]! -= dualWeights[observationIndex]!
    }
    return {
      getStrength: createStrengthEffect(index, listWeights),
      getMatchupEffect: matchupModel.createEffect(dualWeights, listWeights),
      confounders: getConfounders(listWeights),
    }
  }

  function multiplyByCovariance(dualWeights: Vector): Vector {
    const { getStrength, getMatchupEffect, confounders } = createEffects(dualWeights)
    const { listFeatures } = matchupModel
    const strengths = index.locations.map((location, listIndex) => getStrength(location) + confounders[listIndex]!)
    return observations.map(({ a, b, variance }, observationIndex) => {
      const edge = strengths[a]! - strengths[b]! + getMatchupEffect(listFeatures[a]!, listFeatures[b]!)
      return edge + variance * dualWeights[observationIndex]!
    })
  }

  const edges = observations.map(({ edge }) => edge)
  const dualWeights = await solveLinearSystemAsync([multiplyByCovariance, edges, TOLERANCE], yieldControl)
  const { getStrength, getMatchupEffect } = createEffects(dualWeights)
  return { getStrength, getMatchupEffect, getMatchupFeatures: matchupModel.getFeatures }
}
