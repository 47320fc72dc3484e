import type { Catalogue } from './catalogue.ts'

/** Wraps `buildIndex` so that it runs once for each catalogue, on first use. */
export function memoizeByCatalogue<Index>(buildIndex: (catalogue: Catalogue) => Index) {
  const indexes = new WeakMap<Catalogue, Index>()
  return (catalogue: Catalogue): Index => {
    const index = indexes.get(catalogue) ?? buildIndex(catalogue)
    indexes.set(catalogue, index)
    return index
  }
}
