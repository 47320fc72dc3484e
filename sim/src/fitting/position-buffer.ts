import { FEATURE_NAMES } from '../players/evaluation/feature-names.ts'

/** The latest positions of self-play, each with the value that the network should give it. */
export class PositionBuffer {
  /** One row of `FEATURE_NAMES` for each position. */
  readonly features: Int16Array
  readonly targets: Float32Array
  /** All positions so far, including those that newer ones have replaced. */
  addedCount = 0

  constructor(capacity: number) {
    this.features = new Int16Array(capacity * FEATURE_NAMES.length)
    this.targets = new Float32Array(capacity)
  }

  get size(): number {
    return Math.min(this.addedCount, this.targets.length)
  }

  add(features: Int16Array, target: number): void {
    const index = this.addedCount++ % this.targets.length
    this.features.set(features, index * FEATURE_NAMES.length)
    this.targets[index] = target
  }
}
