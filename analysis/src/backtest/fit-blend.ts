import { sumBy, zipObject } from 'es-toolkit'
import { applyWeights, getReliability, getStrengthVariance, getUntestedFraction } from '../estimator/blend.ts'
import { getEdge, MATCH_VARIANCE } from '../estimator/edge.ts'
import type { RatedDeck, Terms } from '../estimator/evidence-model.ts'
import type { BlendWeights } from '../estimator/weights.ts'
import { getRatio, getWeightedMean } from '../statistics.ts'
import { createNormalEquations, solveRidge } from './ridge.ts'
import type { TrainingRow } from './training-set.ts'

const PENALTY = 0.01
const MIN_VARIANCE = 0.05 ** 2
/** Even a much-played list gains or loses this much as the field adapts to it. */
const MIN_STRENGTH_VARIANCE = 0.1 ** 2
/** Unplayed lists have too few later matches to measure their error well, so it exceeds the above by at least this. */
const MIN_UNTESTED_EXTRA_VARIANCE = 0.15 ** 2

interface MatchupError extends TrainingRow {
  error: number
  samplingVariance: number
}

function fitTerms(
  rows: readonly TrainingRow[],
  names: readonly string[],
  getTarget: (row: TrainingRow) => number,
): Terms {
  const regressionRows = rows.map((row) => ({
    inputs: names.map((name) => row.terms[name]!),
    target: getTarget(row),
    weight: row.weight,
  }))
  return zipObject(
    names,
    solveRidge([createNormalEquations(regressionRows, names.length)], () => PENALTY),
  )
}

/** An unbiased estimate of the sampling variance of an `edge` that was measured on `count` outcomes. */
function getSamplingVariance(edge: number, count: number): number {
  return count > 1 ? (MATCH_VARIANCE - edge ** 2) / (count - 1) : MATCH_VARIANCE
}

/** Errors in different matchups of one deck covary by the error in its strength. */
function fitStrengthVariances(errors: readonly MatchupError[]): [tested: number, untested: number] {
  const errorsByDeck = new Map<RatedDeck, { error: number; weight: number }[]>()
  for (const { a, b, error, weight } of errors.filter(({ a, b }) => a !== b)) {
    errorsByDeck.set(a, [...(errorsByDeck.get(a) ?? []), { error, weight }])
    errorsByDeck.set(b, [...(errorsByDeck.get(b) ?? []), { error: -error, weight }])
  }
  const sumPairProducts = (values: number[]) =>
    sumBy(values, (value) => value) ** 2 - sumBy(values, (value) => value ** 2)
  const rows = [...errorsByDeck]
    .filter(([, deckErrors]) => deckErrors.length > 1)
    .map(([deck, deckErrors]) => {
      const pairWeight = sumPairProducts(deckErrors.map(({ weight }) => weight))
      return {
        inputs: [1 - getUntestedFraction(deck), getUntestedFraction(deck)],
        target: sumPairProducts(deckErrors.map(({ error, weight }) => weight * error)) / pairWeight,
        weight: Math.sqrt(pairWeight),
      }
    })
  const [tested = 0, untested = 0] = solveRidge([createNormalEquations(rows, 2)], () => PENALTY)
  const testedVariance = Math.max(tested, MIN_STRENGTH_VARIANCE)
  return [testedVariance, Math.max(untested, testedVariance + MIN_UNTESTED_EXTRA_VARIANCE)]
}

/** Fits the weights of the terms `names`, then what simulated games add to them, then the size of the remaining error. */
export function fitBlend(rows: readonly TrainingRow[], names: readonly string[]): BlendWeights {
  const simulatedRows = rows.filter(({ wins, losses }) => wins + losses > 1)
  const real = fitTerms(rows, names, ({ realEdge }) => realEdge)
  const simulated = fitTerms(simulatedRows, names, ({ wins, losses }) => getEdge(wins, losses))

  const residuals = simulatedRows.map((row) => {
    const [edge, gameCount] = [getEdge(row.wins, row.losses), row.wins + row.losses]
    const [simulatedResidual, realResidual] = [
      edge - applyWeights(simulated, row.terms),
      row.realEdge - applyWeights(real, row.terms),
    ]
    return {
      row,
      weight: row.weight,
      gameCount,
      simulatedResidual,
      realResidual,
      noise: getSamplingVariance(edge, gameCount),
    }
  })
  const residualVariance = Math.max(
    MIN_VARIANCE,
    getWeightedMean(residuals, ({ simulatedResidual, noise }) => simulatedResidual ** 2 - noise),
  )
  const signals = residuals.map((residual) => ({
    ...residual,
    signal: getReliability(residualVariance, residual.gameCount) * residual.simulatedResidual,
  }))
  const residualSlope = getRatio(
    getWeightedMean(signals, ({ signal, realResidual }) => signal * realResidual),
    getWeightedMean(signals, ({ signal }) => signal ** 2),
  )

  const errors = signals.map(({ row, signal, realResidual }) => ({
    ...row,
    error: realResidual - residualSlope * signal,
    samplingVariance: getSamplingVariance(row.realEdge, row.matchCount),
  }))
  const [testedStrengthVariance, untestedStrengthVariance] = fitStrengthVariances(errors)
  const strengthWeights = { testedStrengthVariance, untestedStrengthVariance }
  const matchupVariance = getWeightedMean(
    errors.filter(({ matchCount }) => matchCount > 1),
    ({ a, b, error, samplingVariance }) =>
      error ** 2 - samplingVariance - getStrengthVariance(strengthWeights, a) - getStrengthVariance(strengthWeights, b),
  )
  return {
    real,
    simulated,
    residualVariance,
    residualSlope,
    ...strengthWeights,
    matchupVariance: Math.max(matchupVariance, MIN_VARIANCE),
  }
}
