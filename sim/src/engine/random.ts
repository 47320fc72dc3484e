const GOLDEN_RATIO = 0x9e3779b9 | 0

/** Returns element `index` of the pseudo-random sequence `seed`, as a signed 32-bit integer. */
export function hashSeed(seed: number, index: number): number {
  let value = (seed + Math.imul(index + 1, GOLDEN_RATIO)) | 0
  value = Math.imul(value ^ (value >>> 16), 0x21f0aaad)
  value = Math.imul(value ^ (value >>> 15), 0x735a2d97)
  return value ^ (value >>> 15)
}

/** Maps a random 32-bit `value` to an integer from 0 to `bound - 1`. */
export function scaleRandom(value: number, bound: number): number {
  return (value >>> 1) % bound
}

/** A player's private randomness, independent of the luck of the game. */
export class RandomSource {
  private readonly seedAndIndex = new Int32Array(2)

  reset(seed: number): void {
    this.seedAndIndex[0] = seed
    this.seedAndIndex[1] = 0
  }

  nextSeed(): number {
    return hashSeed(this.seedAndIndex[0]!, this.seedAndIndex[1]!++)
  }

  nextBelow(bound: number): number {
    return scaleRandom(this.nextSeed(), bound)
  }
}
