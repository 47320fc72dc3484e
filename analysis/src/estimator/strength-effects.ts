import { meanBy } from 'es-toolkit'
import { getRatio } from '../statistics.ts'
import { addScaled, getDotProduct, getMeanVector } from './linear-algebra.ts'
import { createKernel, sumBySimilarity, type ListIndex, type ListLocation } from './list-index.ts'

// Prior standard deviations of effects on a list's strength, as edges.
const COPY_DEVIATION = 0.04
const ARCHETYPE_DEVIATION = 0.15
const VARIANT_DEVIATION = 0.06
const COVARIATE_DEVIATION = 0.1
/** The part of an archetype's strength in an earlier format that does not carry over. */
const FORMAT_DEVIATION = 0.3

const LIST_KERNEL = createKernel(
  (distance) => ARCHETYPE_DEVIATION ** 2 * Math.exp(-distance / 4) + VARIANT_DEVIATION ** 2 * Math.exp(-distance / 0.8),
)

// Each function below takes the dual weights of the observations, summed by list, and returns a posterior mean.

/** Strength is a sum over a list's copies, plus a term that similar lists share. */
export function createStrengthEffect(
  { copies, locations }: ListIndex,
  listWeights: Float64Array,
): (location: ListLocation) => number {
  const copyEffects = new Float64Array(copies.length)
  for (const [listIndex, { copyIndices }] of locations.entries()) {
    for (const copyIndex of copyIndices) copyEffects[copyIndex]! += COPY_DEVIATION ** 2 * listWeights[listIndex]!
  }
  return (location) =>
    location.copyIndices.reduce(
      (strength, copyIndex) => strength + (copyEffects[copyIndex] ?? 0),
      sumBySimilarity(LIST_KERNEL, location, listWeights),
    )
}

/**
 * Confounders explain results that must not be credited to cards: stronger players choose more conventional lists,
 * which `covariates` describe, and an earlier format had other opponents. The result is parallel to the lists.
 */
export function createConfounderModel(
  { lists }: ListIndex,
  covariates: number[][],
): (listWeights: Float64Array) => number[] {
  const means = getMeanVector(lists.map(({ weight }, index) => ({ weight, vector: covariates[index]! })))
  const deviations = means.map((mean, column) => Math.sqrt(meanBy(covariates, (row) => (row[column]! - mean) ** 2)))
  const scaledRows = covariates.map((row) =>
    row.map(
      (value, column) => COVARIATE_DEVIATION * getRatio(value - means[column]!, Math.max(deviations[column]!, 1)),
    ),
  )
  const groupKeys = lists.map(({ formatIndex, archetype }) => (formatIndex > 0 ? `${formatIndex}/${archetype}` : null))

  return (listWeights) => {
    const slopes = new Float64Array(means.length)
    const groupWeights = new Map<string | null, number>()
    for (const [index, key] of groupKeys.entries()) {
      addScaled(slopes, scaledRows[index]!, listWeights[index]!)
      if (key) groupWeights.set(key, (groupWeights.get(key) ?? 0) + listWeights[index]!)
    }
    return groupKeys.map(
      (key, index) => getDotProduct(scaledRows[index]!, slopes) + FORMAT_DEVIATION ** 2 * (groupWeights.get(key) ?? 0),
    )
  }
}
