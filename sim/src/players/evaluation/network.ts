import { getLowestBit } from '../../engine/bits.ts'
import { BOARD_FEATURE_COUNT, FEATURE_NAMES, SIDE_FEATURE_COUNT } from './feature-names.ts'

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
  /** The second of each pair is divided by `PAIR_SCALE`, because its sum stays multiplied by it. */
  outputs: Float64Array
  /** One row for each of `FEATURE_NAMES`. */
  inputs: Float64Array
}

/** A double holds two sums exactly while each stays below half of this, so one multiplication serves two units. */
const PAIR_SCALE = 2 ** 26
/** Adding and then subtracting this rounds a double to the nearest multiple of `PAIR_SCALE`. */
const ROUNDING_OFFSET = 1.5 * 2 ** 52 * PAIR_SCALE
/** `applyChanges` is unrolled for this many units. */
export const UNIT_COUNT = 24
const PAIR_COUNT = UNIT_COUNT / 2
/** The features that one double covers, and that are compared at once. */
const GROUP_SIZE = 4
const GROUP_COUNT = Math.floor(BOARD_FEATURE_COUNT / GROUP_SIZE)
const FEATURE_INDEX_BITS = 10
const FEATURE_INDEX_MASK = (1 << FEATURE_INDEX_BITS) - 1

export function compileWeights({ biases, outputs, inputs }: NetworkWeights): CompiledWeights {
  if (biases.length !== UNIT_COUNT) throw new Error(`weights have ${biases.length} units, expected ${UNIT_COUNT}`)
  const packRow = (row: number[] = []) =>
    Array.from({ length: PAIR_COUNT }, (_, pair) => (row[2 * pair] ?? 0) + (row[2 * pair + 1] ?? 0) * PAIR_SCALE)
  return {
    biases: Float64Array.from(packRow(biases)),
    outputs: Float64Array.from(outputs, (weight, unit) => weight / WEIGHT_SCALE ** 2 / PAIR_SCALE ** (unit % 2)),
    inputs: Float64Array.from(FEATURE_NAMES.flatMap((name) => packRow(inputs[name]))),
  }
}

// A thread has one network, because V8 reads a constant typed array without the checks of one in a field.
// Consecutive positions share most features, so it updates its sums only for those that changed.

/** The present inputs, in the order of `FEATURE_NAMES`. Each must fit in 16 bits. */
const features = new Int16Array(FEATURE_NAMES.length)
const sums = new Float64Array(PAIR_COUNT)
const outputWeights = new Float64Array(UNIT_COUNT)
const inputWeights = new Float64Array(FEATURE_NAMES.length * PAIR_COUNT)
/** Element `row` of `pairN` is `inputWeights[row + N]`. The views are equally long, so they share one bounds check. */
const viewPair = (pair: number) => inputWeights.subarray(pair, inputWeights.length - PAIR_COUNT + 1 + pair)
const pair0 = viewPair(0)
const pair1 = viewPair(1)
const pair2 = viewPair(2)
const pair3 = viewPair(3)
const pair4 = viewPair(4)
const pair5 = viewPair(5)
const pair6 = viewPair(6)
const pair7 = viewPair(7)
const pair8 = viewPair(8)
const pair9 = viewPair(9)
const pair10 = viewPair(10)
const pair11 = viewPair(11)

/** What `sums` do not include yet: the change of a feature, above its index. */
const changes = new Int32Array(1 << FEATURE_INDEX_BITS)
const state = { changeCount: 0, weights: null as CompiledWeights | null }

/** The board features of one player, for `setBoardFeatures`. */
export const boardFeatures = new Int16Array(BOARD_FEATURE_COUNT)
const boardGroups = new Float64Array(boardFeatures.buffer, 0, GROUP_COUNT)
/** The previous `boardGroups` of each side. */
const previousGroups = new Float64Array(2 * GROUP_COUNT)

export const copyFeatures = (): Int16Array => features.slice()

/** A feature keeps its value until it is set again. Set it at most once between two calls of `computeLogit`. */
export function setFeature(index: number, value: number): void {
  state.changeCount = addChange(index, value, state.changeCount)
}

/** Returns the new count. It has no branch, because the changes are unpredictable. */
function addChange(index: number, value: number, changeCount: number): number {
  const change = value - features[index]!
  features[index] = value
  changes[changeCount] = (change << FEATURE_INDEX_BITS) | index
  return changeCount + +(change !== 0)
}

/** Returns the mask of the `groups` that differ from those of `previous` at `firstIndex`. */
function findChangedGroups(groups: Float64Array, previous: Float64Array, firstIndex: number): number {
  let changedGroups = 0
  for (let group = GROUP_COUNT - 1; group >= 0; group--) {
    // Equal groups that read as NaN count as changed, which is harmless.
    changedGroups = (changedGroups << 1) | +(groups[group] !== previous[firstIndex + group])
  }
  return changedGroups
}

/** Sets the board features of `side`, 0 for `own` and 1 for `opponent`, to `boardFeatures`. */
export function setBoardFeatures(side: number): void {
  const firstGroup = side === 0 ? 0 : GROUP_COUNT
  const firstIndex = side === 0 ? 0 : SIDE_FEATURE_COUNT
  const changedGroups = findChangedGroups(boardGroups, previousGroups, firstGroup)
  let { changeCount } = state
  for (let rest = changedGroups; rest !== 0; rest &= rest - 1) {
    const group = getLowestBit(rest)
    previousGroups[firstGroup + group] = boardGroups[group]!
    const offset = GROUP_SIZE * group
    const index = firstIndex + offset
    changeCount = addChange(index, boardFeatures[offset]!, changeCount)
    changeCount = addChange(index + 1, boardFeatures[offset + 1]!, changeCount)
    changeCount = addChange(index + 2, boardFeatures[offset + 2]!, changeCount)
    changeCount = addChange(index + 3, boardFeatures[offset + 3]!, changeCount)
  }
  state.changeCount = changeCount
  for (let offset = GROUP_SIZE * GROUP_COUNT; offset < BOARD_FEATURE_COUNT; offset++) {
    setFeature(firstIndex + offset, boardFeatures[offset]!)
  }
}

function loadWeights(weights: CompiledWeights): void {
  state.weights = weights
  inputWeights.set(weights.inputs)
  outputWeights.set(weights.outputs)
  sums.set(weights.biases)
  const values = copyFeatures()
  features.fill(0)
  state.changeCount = 0
  values.forEach((value, index) => setFeature(index, value))
}

/** Unrolled, so that the sums stay in registers. */
function applyChanges(): void {
  const { changeCount } = state
  let sum0 = sums[0]!
  let sum1 = sums[1]!
  let sum2 = sums[2]!
  let sum3 = sums[3]!
  let sum4 = sums[4]!
  let sum5 = sums[5]!
  let sum6 = sums[6]!
  let sum7 = sums[7]!
  let sum8 = sums[8]!
  let sum9 = sums[9]!
  let sum10 = sums[10]!
  let sum11 = sums[11]!
  for (let index = 0; index < changeCount; index++) {
    const row = (changes[index]! & FEATURE_INDEX_MASK) * PAIR_COUNT
    const change = changes[index]! >> FEATURE_INDEX_BITS
    sum0 += change * pair0[row]!
    sum1 += change * pair1[row]!
    sum2 += change * pair2[row]!
    sum3 += change * pair3[row]!
    sum4 += change * pair4[row]!
    sum5 += change * pair5[row]!
    sum6 += change * pair6[row]!
    sum7 += change * pair7[row]!
    sum8 += change * pair8[row]!
    sum9 += change * pair9[row]!
    sum10 += change * pair10[row]!
    sum11 += change * pair11[row]!
  }
  sums[0] = sum0
  sums[1] = sum1
  sums[2] = sum2
  sums[3] = sum3
  sums[4] = sum4
  sums[5] = sum5
  sums[6] = sum6
  sums[7] = sum7
  sums[8] = sum8
  sums[9] = sum9
  sums[10] = sum10
  sums[11] = sum11
  state.changeCount = 0
}

/** Returns the log-odds of a win for the present features, in units of `1 / WEIGHT_SCALE`. */
export function computeLogit(weights: CompiledWeights): number {
  if (weights !== state.weights) loadWeights(weights)
  applyChanges()
  let doubledLogit = 0
  for (let pair = 0; pair < PAIR_COUNT; pair++) {
    const second = sums[pair]! + ROUNDING_OFFSET - ROUNDING_OFFSET
    const first = sums[pair]! - second
    // `sum + |sum|` is twice the rectified sum, without a branch.
    doubledLogit +=
      (first + Math.abs(first)) * outputWeights[2 * pair]! + (second + Math.abs(second)) * outputWeights[2 * pair + 1]!
  }
  return (doubledLogit * (WEIGHT_SCALE / 2)) | 0
}
