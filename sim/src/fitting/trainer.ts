import type { RandomSource } from '../engine/random.ts'
import { FEATURE_NAMES } from '../players/evaluation/feature-names.ts'
import { WEIGHT_SCALE, type NetworkWeights } from '../players/evaluation/network.ts'
import type { PositionBuffer } from './position-buffer.ts'

const FEATURE_COUNT = FEATURE_NAMES.length
const BATCH_SIZE = 256
const MOMENTUM_DECAY = 0.9
const VARIANCE_DECAY = 0.999
const WEIGHT_DECAY = 0.1
const INITIAL_WEIGHT_RANGE = 0.1
/** The weight of a position's own error, beside that of the error in the difference within its pair. */
const LEVEL_SHARE = 0.15

function getLogitGradient(score: number, error: number, otherError: number): number {
  return LEVEL_SHARE * error + 4 * score * (1 - score) * (error - otherError)
}

/**
 * Fits the network with AdamW. A player only compares outcomes of one turn, so the loss is mostly the squared error of
 * the difference within a pair. A smaller cross-entropy term keeps the values calibrated.
 */
export class Trainer {
  private readonly unitCount: number
  private readonly random: RandomSource
  /** One row for each feature, then a row of biases and a row of output weights. */
  private readonly weights: Float64Array
  private readonly gradients: Float64Array
  private readonly momenta: Float64Array
  private readonly variances: Float64Array
  /** Steps are taken as if every feature were standardised by these. */
  private readonly means = new Float64Array(FEATURE_COUNT)
  private readonly deviations = new Float64Array(FEATURE_COUNT).fill(1)
  private readonly firstSums: Float64Array
  private readonly secondSums: Float64Array
  private stepCount = 0

  constructor({ biases, outputs, inputs }: NetworkWeights, random: RandomSource) {
    const rows = [...FEATURE_NAMES.map((name) => inputs[name] ?? biases.map(() => 0)), biases, outputs]
    this.unitCount = biases.length
    this.random = random
    this.weights = Float64Array.from(rows.flat(), (weight) => weight / WEIGHT_SCALE)
    this.gradients = new Float64Array(this.weights.length)
    this.momenta = new Float64Array(this.weights.length)
    this.variances = new Float64Array(this.weights.length)
    this.firstSums = new Float64Array(this.unitCount)
    this.secondSums = new Float64Array(this.unitCount)
  }

  exportWeights(): NetworkWeights {
    const getRow = (row: number) =>
      Array.from(this.weights.subarray(row * this.unitCount, (row + 1) * this.unitCount), (weight) =>
        Math.round(weight * WEIGHT_SCALE),
      )
    return {
      biases: getRow(FEATURE_COUNT),
      outputs: getRow(FEATURE_COUNT + 1),
      inputs: Object.fromEntries(FEATURE_NAMES.map((name, row) => [name, getRow(row)])),
    }
  }

  /** Measures the features in `buffer`, and gives random weights to the units that have no output weight. */
  prepare({ features, size }: PositionBuffer): void {
    const { weights, unitCount, means, deviations } = this
    for (let feature = 0; feature < FEATURE_COUNT; feature++) {
      let sum = 0
      let squareSum = 0
      let maximum = 1
      for (let position = 0; position < size; position++) {
        const value = features[position * FEATURE_COUNT + feature]!
        sum += value
        squareSum += value * value
        maximum = Math.max(maximum, value)
      }
      means[feature] = sum / size
      // The floor keeps the steps of rare features small.
      deviations[feature] = Math.max(maximum / 8, Math.sqrt(squareSum / size - (sum / size) ** 2))
    }
    const drawWeight = () => (INITIAL_WEIGHT_RANGE * this.random.nextSeed()) / 2 ** 31
    for (let unit = 0; unit < unitCount; unit++) {
      if (weights[(FEATURE_COUNT + 1) * unitCount + unit] !== 0) continue
      weights[(FEATURE_COUNT + 1) * unitCount + unit] = unit % 2 === 0 ? 0.2 : -0.2
      for (let feature = 0; feature < FEATURE_COUNT; feature++) this.moveInputWeight(feature, unit, drawWeight())
    }
  }

  /** Returns the mean squared error of the `positionCount` random positions that it learned from. */
  train(buffer: PositionBuffer, positionCount: number, learningRate: number): number {
    const batchCount = Math.ceil(positionCount / BATCH_SIZE)
    let squaredError = 0
    for (let batch = 0; batch < batchCount; batch++) {
      this.gradients.fill(0)
      for (let index = 0; index < BATCH_SIZE; index += 2) {
        squaredError += 2 * this.addPairGradient(buffer, 2 * this.random.nextBelow(buffer.size / 2))
      }
      this.takeStep(learningRate)
    }
    return squaredError / (batchCount * BATCH_SIZE)
  }

  /** Returns the mean squared error of the two positions. */
  private addPairGradient(buffer: PositionBuffer, first: number): number {
    const { firstSums, secondSums } = this
    const firstScore = this.predictScore(buffer, first, firstSums)
    const secondScore = this.predictScore(buffer, first + 1, secondSums)
    const firstError = firstScore - buffer.targets[first]!
    const secondError = secondScore - buffer.targets[first + 1]!
    this.addGradient(buffer, first, firstSums, getLogitGradient(firstScore, firstError, secondError))
    this.addGradient(buffer, first + 1, secondSums, getLogitGradient(secondScore, secondError, firstError))
    return (firstError ** 2 + secondError ** 2) / 2
  }

  /** Leaves the sum of each unit in `sums`. */
  private predictScore({ features }: PositionBuffer, position: number, sums: Float64Array): number {
    const { weights, unitCount } = this
    const featureRow = position * FEATURE_COUNT
    const biasRow = FEATURE_COUNT * unitCount
    const outputRow = biasRow + unitCount
    for (let unit = 0; unit < unitCount; unit++) sums[unit] = weights[biasRow + unit]!
    for (let feature = 0; feature < FEATURE_COUNT; feature++) {
      const value = features[featureRow + feature]!
      if (value !== 0) addScaledRow(sums, 0, weights, feature * unitCount, value, unitCount)
    }
    let logit = 0
    for (let unit = 0; unit < unitCount; unit++) logit += Math.max(0, sums[unit]!) * weights[outputRow + unit]!
    return 1 / (1 + Math.exp(-logit))
  }

  /** `sums` are from `predictScore`, and `error` is the gradient of the loss with respect to the logit. */
  private addGradient({ features }: PositionBuffer, position: number, sums: Float64Array, error: number): void {
    const { weights, gradients, unitCount } = this
    const featureRow = position * FEATURE_COUNT
    const biasRow = FEATURE_COUNT * unitCount
    const outputRow = biasRow + unitCount
    // From here on, `sums` holds the gradient of each unit's sum.
    for (let unit = 0; unit < unitCount; unit++) {
      gradients[outputRow + unit]! += error * Math.max(0, sums[unit]!)
      sums[unit] = sums[unit]! > 0 ? error * weights[outputRow + unit]! : 0
      gradients[biasRow + unit]! += sums[unit]!
    }
    for (let feature = 0; feature < FEATURE_COUNT; feature++) {
      const value = features[featureRow + feature]!
      if (value !== 0) addScaledRow(gradients, feature * unitCount, sums, 0, value, unitCount)
    }
  }

  private takeStep(learningRate: number): void {
    const { weights, gradients, unitCount } = this
    const biasRow = FEATURE_COUNT * unitCount
    this.stepCount++
    const rate =
      (learningRate * Math.sqrt(1 - VARIANCE_DECAY ** this.stepCount)) / (1 - MOMENTUM_DECAY ** this.stepCount)
    for (let feature = 0; feature < FEATURE_COUNT; feature++) {
      for (let unit = 0; unit < unitCount; unit++) {
        const index = feature * unitCount + unit
        const centredGradient = gradients[index]! - this.means[feature]! * gradients[biasRow + unit]!
        const decay = WEIGHT_DECAY * weights[index]! * this.deviations[feature]!
        this.moveInputWeight(feature, unit, -rate * (this.getDirection(index, centredGradient) + decay))
      }
    }
    for (let index = biasRow; index < weights.length; index++) {
      weights[index]! -= rate * this.getDirection(index, gradients[index]!)
    }
  }

  private getDirection(index: number, gradient: number): number {
    const momentum = (this.momenta[index] = MOMENTUM_DECAY * this.momenta[index]! + (1 - MOMENTUM_DECAY) * gradient)
    const variance = (this.variances[index] =
      VARIANCE_DECAY * this.variances[index]! + (1 - VARIANCE_DECAY) * gradient * gradient)
    return momentum / (Math.sqrt(variance) + 1e-8)
  }

  /** `change` applies to the standardised feature, so the unit's mean sum stays the same. */
  private moveInputWeight(feature: number, unit: number, change: number): void {
    const rawChange = change / this.deviations[feature]!
    this.weights[feature * this.unitCount + unit]! += rawChange
    this.weights[FEATURE_COUNT * this.unitCount + unit]! -= rawChange * this.means[feature]!
  }
}

/** `length` must be a multiple of 4. */
function addScaledRow(
  to: Float64Array,
  toOffset: number,
  from: Float64Array,
  fromOffset: number,
  scale: number,
  length: number,
): void {
  for (let index = 0; index < length; index += 4) {
    const toIndex = (toOffset + index) & 0xffff
    const fromIndex = (fromOffset + index) & 0xffff
    to[toIndex]! += scale * from[fromIndex]!
    to[toIndex + 1]! += scale * from[fromIndex + 1]!
    to[toIndex + 2]! += scale * from[fromIndex + 2]!
    to[toIndex + 3]! += scale * from[fromIndex + 3]!
  }
}
