import { FEATURE_NAMES } from './feature-names.ts'

/** Weights are integers in units of `1 / WEIGHT_SCALE`, so that incremental sums are exact. */
export const WEIGHT_SCALE = 1 << 16

/** A network with one hidden layer of rectified units. Every array has one element for each unit. */
export interface NetworkWeights {
  biases: number[]
  outputs: number[]
  /** By feature name. A missing feature has no effect. */
  inputs: Record<string, number[]>
}

export interface CompiledWeights {
  biases: Int32Array
  outputs: Float64Array
  /** One row for each of `FEATURE_NAMES`. */
  inputs: Int32Array
}

/** The unit count must be a multiple of this. */
export const UNIT_BLOCK_SIZE = 8

export function compileWeights({ biases, outputs, inputs }: NetworkWeights): CompiledWeights {
  return {
    biases: Int32Array.from(biases),
    outputs: Float64Array.from(outputs, (weight) => weight / WEIGHT_SCALE ** 2),
    inputs: Int32Array.from(FEATURE_NAMES.flatMap((name) => inputs[name] ?? biases.map(() => 0))),
  }
}

/** A run of consecutive features, which tells the network about each one that changes. */
export class FeatureInputs {
  private readonly network: Network
  private readonly firstIndex: number
  private readonly values: Int32Array

  constructor(network: Network, firstIndex: number) {
    this.network = network
    this.firstIndex = firstIndex
    this.values = network.features.subarray(firstIndex)
  }

  set(offset: number, value: number): void {
    if (this.values[offset] !== value) this.change(offset, value)
  }

  private change(offset: number, value: number): void {
    this.network.changeFeature(this.firstIndex + offset, value)
  }
}

/** Consecutive positions share most features, so the network updates its sums only for those that changed. */
export class Network {
  /** In the order of `FEATURE_NAMES`. */
  readonly features = new Int32Array(FEATURE_NAMES.length)
  private readonly weights: CompiledWeights
  private readonly sums: Int32Array
  /** Pairs of a row offset and the change of its feature. */
  private readonly changes = new Int32Array(2 * FEATURE_NAMES.length)
  private changeEnd = 0

  constructor(weights: CompiledWeights) {
    this.weights = weights
    this.sums = weights.biases.slice()
  }

  /** A feature may change once between two calls of `computeLogit`. */
  changeFeature(index: number, value: number): void {
    this.changes[this.changeEnd] = index * this.sums.length
    this.changes[this.changeEnd + 1] = value - this.features[index]!
    this.changeEnd += 2
    this.features[index] = value
  }

  /** Returns the log-odds of a win, in units of `1 / WEIGHT_SCALE`. */
  computeLogit(): number {
    const { sums, changeEnd } = this
    const unitCount = sums.length
    this.changeEnd = 0
    for (let unit = 0; unit < unitCount; unit += UNIT_BLOCK_SIZE) this.updateBlock(unit, changeEnd)

    const { outputs } = this.weights
    let logit = 0
    for (let unit = 0; unit < unitCount; unit++) logit += (sums[unit]! & ~(sums[unit]! >> 31)) * outputs[unit]!
    return (logit * WEIGHT_SCALE) | 0
  }

  /** Unrolled, so that the sums stay in registers. */
  private updateBlock(firstUnit: number, changeEnd: number): void {
    const { sums, changes } = this
    const { inputs } = this.weights
    let sum0 = 0,
      sum1 = 0,
      sum2 = 0,
      sum3 = 0,
      sum4 = 0,
      sum5 = 0,
      sum6 = 0,
      sum7 = 0
    for (let index = 0; index < changeEnd; index += 2) {
      const row = (changes[index]! + firstUnit) & 0xffff
      const change = changes[index + 1]!
      sum0 = (sum0 + Math.imul(change, inputs[row]!)) | 0
      sum1 = (sum1 + Math.imul(change, inputs[row + 1]!)) | 0
      sum2 = (sum2 + Math.imul(change, inputs[row + 2]!)) | 0
      sum3 = (sum3 + Math.imul(change, inputs[row + 3]!)) | 0
      sum4 = (sum4 + Math.imul(change, inputs[row + 4]!)) | 0
      sum5 = (sum5 + Math.imul(change, inputs[row + 5]!)) | 0
      sum6 = (sum6 + Math.imul(change, inputs[row + 6]!)) | 0
      sum7 = (sum7 + Math.imul(change, inputs[row + 7]!)) | 0
    }
    sums[firstUnit]! += sum0
    sums[firstUnit + 1]! += sum1
    sums[firstUnit + 2]! += sum2
    sums[firstUnit + 3]! += sum3
    sums[firstUnit + 4]! += sum4
    sums[firstUnit + 5]! += sum5
    sums[firstUnit + 6]! += sum6
    sums[firstUnit + 7]! += sum7
  }
}
