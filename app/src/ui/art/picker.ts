/** Returns one of `options`. The result depends on the order of calls, so reordering calls redraws every card. */
export type PickOption = <Option>(options: readonly Option[]) => Option

function hashFnv1a(text: string): number {
  let hash = 2166136261
  for (let index = 0; index < text.length; index++) hash = Math.imul(hash ^ text.charCodeAt(index), 16777619)
  return hash
}

/** Creates a deterministic picker: mulberry32 seeded with the FNV-1a hash of `seed`. */
export function createPicker(seed: string): PickOption {
  let state = hashFnv1a(seed)
  return (options) => {
    state = (state + 0x6d2b79f5) | 0
    let bits = Math.imul(state ^ (state >>> 15), 1 | state)
    bits = (bits + Math.imul(bits ^ (bits >>> 7), 61 | bits)) ^ bits
    return options[((bits ^ (bits >>> 14)) >>> 0) % options.length]!
  }
}
