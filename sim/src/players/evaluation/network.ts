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

/** Each element of `biases` and `inputs` holds the integers of two units: `first + second * PAIR_SCALE`. */
export interface CompiledWeights {
  biases: Float64Array
  outputs: Float64Array
  /** One row for each of `FEATURE_NAMES`. */
  inputs: Float64Array
}

/** A double holds two sums exactly while each stays below half of this, so one multiplication serves two units. */
const PAIR_SCALE = 2 ** 26
/** The pairs whose sums fit in registers. Rows are padded to a multiple of it. */
const BLOCK_PAIR_COUNT = 12
/** The features that one double covers, and that are compared at once. */
const GROUP_SIZE = 4
const GROUP_COUNT = Math.ceil(FEATURE_NAMES.length / GROUP_SIZE)
const FEATURE_INDEX_BITS = 10
const FEATURE_INDEX_MASK = (1 << FEATURE_INDEX_BITS) - 1

/** The unit count must be a multiple of this. */
export const UNIT_BLOCK_SIZE = 8

export function compileWeights({ biases, outputs, inputs }: NetworkWeights): CompiledWeights {
  const length = BLOCK_PAIR_COUNT * Math.ceil(biases.length / (2 * BLOCK_PAIR_COUNT))
  const packRow = (row: number[] = []) =>
    Array.from({ length }, (_, pair) => (row[2 * pair] ?? 0) + (row[2 * pair + 1] ?? 0) * PAIR_SCALE)
  return {
    biases: Float64Array.from(packRow(biases)),
    outputs: Float64Array.from(outputs, (weight) => weight / WEIGHT_SCALE ** 2),
    inputs: Float64Array.from(FEATURE_NAMES.flatMap((name) => packRow(inputs[name]))),
  }
}

/** A run of consecutive features. A feature keeps its value until it is set again. */
export class FeatureInputs {
  private readonly values: Int16Array

  constructor(network: Network, firstIndex: number) {
    this.values = network.features.subarray(firstIndex)
  }

  set(offset: number, value: number): void {
    this.values[offset] = value
  }
}

/** Scratch space of `computeLogit`: the change of a feature, above its index. */
const changes = new Int32Array(1 << FEATURE_INDEX_BITS)

/** Consecutive positions share most features, so the network updates its sums only for those that changed. */
export class Network {
  /** The memory of `features`. Equal groups that read as NaN count as changed, which is harmless. */
  private readonly groups = new Float64Array(GROUP_COUNT)
  private readonly previousGroups = new Float64Array(GROUP_COUNT)
  /** In the order of `FEATURE_NAMES`. Each must fit in 16 bits. */
  readonly features = new Int16Array(this.groups.buffer, 0, FEATURE_NAMES.length)
  private readonly previousFeatures = new Int16Array(this.previousGroups.buffer)
  private readonly paddedFeatures = new Int16Array(this.groups.buffer)
  private readonly weights: CompiledWeights
  private readonly sums: Float64Array

  constructor(weights: CompiledWeights) {
    this.weights = weights
    this.sums = weights.biases.slice()
  }

  /** Returns the log-odds of a win, in units of `1 / WEIGHT_SCALE`. */
  computeLogit(): number {
    const { sums } = this
    const changeCount = this.collectChanges()
    for (let pair = 0; pair < sums.length; pair += BLOCK_PAIR_COUNT) this.updateBlock(pair, changeCount)

    const { outputs } = this.weights
    let doubledLogit = 0
    for (let unit = 0; unit < outputs.length; unit += 2) {
      const second = Math.floor(sums[unit >> 1]! * (1 / PAIR_SCALE) + 0.5)
      const first = sums[unit >> 1]! - second * PAIR_SCALE
      // `sum + |sum|` is twice the rectified sum, without a branch.
      doubledLogit += (first + Math.abs(first)) * outputs[unit]! + (second + Math.abs(second)) * outputs[unit + 1]!
    }
    return (doubledLogit * (WEIGHT_SCALE / 2)) | 0
  }

  /** Fills `changes` and returns their count. */
  private collectChanges(): number {
    const { groups, previousGroups } = this
    let changeCount = 0
    for (let group = 0; group < GROUP_COUNT; group++) {
      if (groups[group] === previousGroups[group]) continue
      changeCount = this.collectChange(GROUP_SIZE * group, changeCount)
      changeCount = this.collectChange(GROUP_SIZE * group + 1, changeCount)
      changeCount = this.collectChange(GROUP_SIZE * group + 2, changeCount)
      changeCount = this.collectChange(GROUP_SIZE * group + 3, changeCount)
    }
    previousGroups.set(groups)
    return changeCount
  }

  /** Returns the new count. It has no branch, because the changes are unpredictable. */
  private collectChange(index: number, changeCount: number): number {
    const change = this.paddedFeatures[index]! - this.previousFeatures[index]!
    changes[changeCount] = (change << FEATURE_INDEX_BITS) | index
    return changeCount + +(change !== 0)
  }

  /** Unrolled, so that the sums stay in registers. */
  private updateBlock(firstPair: number, changeCount: number): void {
    const { sums } = this
    const { inputs } = this.weights
    let sum0 = 0,
      sum1 = 0,
      sum2 = 0,
      sum3 = 0,
      sum4 = 0,
      sum5 = 0,
      sum6 = 0,
      sum7 = 0,
      sum8 = 0,
      sum9 = 0,
      sum10 = 0,
      sum11 = 0
    for (let index = 0; index < changeCount; index++) {
      const row = (Math.imul(changes[index]! & FEATURE_INDEX_MASK, sums.length) + firstPair) & 0xffff
      const change = changes[index]! >> FEATURE_INDEX_BITS
      sum0 += change * inputs[row]!
      sum1 += change * inputs[row + 1]!
      sum2 += change * inputs[row + 2]!
      sum3 += change * inputs[row + 3]!
      sum4 += change * inputs[row + 4]!
      sum5 += change * inputs[row + 5]!
      sum6 += change * inputs[row + 6]!
      sum7 += change * inputs[row + 7]!
      sum8 += change * inputs[row + 8]!
      sum9 += change * inputs[row + 9]!
      sum10 += change * inputs[row + 10]!
      sum11 += change * inputs[row + 11]!
    }
    sums[firstPair]! += sum0
    sums[firstPair + 1]! += sum1
    sums[firstPair + 2]! += sum2
    sums[firstPair + 3]! += sum3
    sums[firstPair + 4]! += sum4
    sums[firstPair + 5]! += sum5
    sums[firstPair + 6]! += sum6
    sums[firstPair + 7]! += sum7
    sums[firstPair + 8]! += sum8
    sums[firstPair + 9]! += sum9
    sums[firstPair + 10]! += sum10
    sums[firstPair + 11]! += sum11
  }
}
