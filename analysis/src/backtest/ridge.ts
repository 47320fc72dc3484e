import { addScaled, getDotProduct, solveLinearSystem, type Vector } from '../estimator/linear-algebra.ts'
import { getRatio } from '../statistics.ts'

export interface RegressionRow {
  inputs: Vector
  target: number
  weight: number
}

/** The weighted sums of a least-squares problem. Those of several data sets add up. */
export interface NormalEquations {
  /** The products of the inputs, row by row. */
  inputProducts: Float64Array
  targetProducts: Float64Array
}

function createEmptyEquations(size: number): NormalEquations {
  return { inputProducts: new Float64Array(size * size), targetProducts: new Float64Array(size) }
}

export function createNormalEquations(rows: readonly RegressionRow[], size: number): NormalEquations {
  const { inputProducts, targetProducts } = createEmptyEquations(size)
  for (const { inputs, target, weight } of rows) {
    addScaled(targetProducts, inputs, weight * target)
    for (let row = 0; row < size; row++) {
      const scale = weight * inputs[row]!
      for (let column = 0; column <= row; column++) inputProducts[row * size + column]! += scale * inputs[column]!
    }
  }
  for (let row = 0; row < size; row++) {
    for (let column = 0; column < row; column++)
      inputProducts[column * size + row] = inputProducts[row * size + column]!
  }
  return { inputProducts, targetProducts }
}

/** Ridge regression on standardized inputs. A `penalty` of 1 halves the weight of an input that is unlike all others. */
export function solveRidge(dataSets: readonly NormalEquations[], getPenalty: (inputIndex: number) => number): number[] {
  const size = dataSets[0]?.targetProducts.length ?? 0
  const { inputProducts, targetProducts } = createEmptyEquations(size)
  for (const dataSet of dataSets) {
    addScaled(inputProducts, dataSet.inputProducts, 1)
    addScaled(targetProducts, dataSet.targetProducts, 1)
  }
  const scales = targetProducts.map((_, index) => getRatio(1, Math.sqrt(inputProducts[index * size + index]!)))
  const applyScales = (vector: Vector) => scales.map((scale, index) => scale * vector[index]!)
  const multiply = (vector: Vector) => {
    const scaled = applyScales(vector)
    return scales.map(
      (scale, row) =>
        scale * getDotProduct(scaled, inputProducts.subarray(row * size)) + getPenalty(row) * vector[row]!,
    )
  }
  return [...applyScales(solveLinearSystem(multiply, applyScales(targetProducts)))]
}
