import { FEATURE_NAMES } from '../players/evaluation/feature-names.ts'

export interface LabelledPosition {
  features: Int16Array
  /** The value that the network should give it. */
  target: number
}

/** The latest positions of self-play. Positions `2n` and `2n + 1` are two outcomes of the same turn. */
export class PositionBuffer {
  /** One row of `FEATURE_NAMES` for each position. */
  readonly features: Int16Array
  readonly targets: Float32Array
  /** All positions so far, including those that newer ones have replaced. */
  addedCount = 0

  constructor(pairCapacity: number) {
    this.features = new Int16Array(2 * pairCapacity * FEATURE_NAMES.length)
    this.targets = new Float32Array(2 * pairCapacity)
  }

  get size(): number {
    return Math.min(this.addedCount, this.targets.length)
  }

  addPair(first: LabelledPosition, second: LabelledPosition): void {
    for (const { features, target } of [first, second]) {
      const index = this.addedCount++ % this.targets.length
      this.features.set(features, index * FEATURE_NAMES.length)
      this.targets[index] = target
    }
  }
}
