export type Vector = ArrayLike<number>

const MAX_ITERATION_COUNT = 1000

export function getDotProduct(left: Vector, right: Vector): number {
  let sum = 0
  for (let index = 0; index < left.length; index++) sum += left[index]! * right[index]!
  return sum
}

/** Adds `scale * source` to `target` in place. */
export function addScaled(target: Float64Array, source: Vector, scale: number): void {
  for (let index = 0; index < target.length; index++) target[index]! += scale * source[index]!
}

export function getMeanVector(items: readonly { vector: Vector; weight: number }[]): number[] {
  const totalWeight = items.reduce((total, { weight }) => total + weight, 0)
  const mean = new Float64Array(items[0]?.vector.length ?? 0)
  for (const { vector, weight } of items) addScaled(mean, vector, weight / totalWeight)
  return [...mean]
}

/**
 * Solves `multiply(x) = target` by conjugate gradients, to a relative residual of `tolerance`. `multiply` applies a
 * symmetric positive definite matrix, which therefore never has to be stored. Yields after each iteration.
 */
function* iterateConjugateGradients(
  multiply: (vector: Vector) => Vector,
  target: Vector,
  tolerance = 1e-6,
): Generator<void, Float64Array> {
  const solution = new Float64Array(target.length)
  const residual = Float64Array.from(target)
  let direction = Float64Array.from(target)
  let squaredNorm = getDotProduct(residual, residual)
  const squaredLimit = squaredNorm * tolerance ** 2
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT && squaredNorm > squaredLimit; iteration++) {
    const product = multiply(direction)
    const stepSize = squaredNorm / getDotProduct(direction, product)
    addScaled(solution, direction, stepSize)
    addScaled(residual, product, -stepSize)
    const normRatio = getDotProduct(residual, residual) / squaredNorm
    direction = direction.map((value, index) => residual[index]! + normRatio * value)
    squaredNorm *= normRatio
    yield
  }
  return solution
}

type LinearSystem = Parameters<typeof iterateConjugateGradients>

export function solveLinearSystem(...system: LinearSystem): Float64Array {
  const iterator = iterateConjugateGradients(...system)
  let step = iterator.next()
  while (!step.done) step = iterator.next()
  return step.value
}

/** Awaited between the steps of a long computation, so that its caller can let other work run. */
export type Yielder = () => Promise<unknown>

export async function solveLinearSystemAsync(system: LinearSystem, yieldControl?: Yielder): Promise<Float64Array> {
  const iterator = iterateConjugateGradients(...system)
  for (;;) {
    await yieldControl?.()
    const step = iterator.next()
    if (step.done) return step.value
  }
}
