// Without the property access, `getLowestBit` is short enough for V8 to inline it everywhere.
const { clz32 } = Math

/** Returns the index of the lowest set bit, or -1 for 0. `mask &= mask - 1` clears that bit. */
export function getLowestBit(mask: number): number {
  return 31 - clz32(mask & -mask)
}

export function countBits(mask: number): number {
  const pairs = mask - ((mask >> 1) & 0x55555555)
  const nibbles = (pairs & 0x33333333) + ((pairs >> 2) & 0x33333333)
  return Math.imul((nibbles + (nibbles >> 4)) & 0x0f0f0f0f, 0x01010101) >> 24
}

export function hasBit(mask: number, index: number): boolean {
  return ((mask >> index) & 1) !== 0
}

export function assignBit(mask: number, index: number, isSet: boolean): number {
  return isSet ? mask | (1 << index) : mask & ~(1 << index)
}

/** Allocates, so it is for tests and reports, not for play. */
export function listBits(mask: number): number[] {
  const indices = []
  for (let rest = mask; rest !== 0; rest &= rest - 1) indices.push(getLowestBit(rest))
  return indices
}
