import type { Card } from './card.ts'
import type { Catalogue } from './catalogue.ts'

/** Wraps `computeValue` so that it runs once for each object, and keeps the value only while the object is alive. */
export function memoizeByIdentity<Key extends object, Value>(computeValue: (key: Key) => Value) {
  const values = new WeakMap<Key, Value>()
  return (key: Key): Value => {
    if (!values.has(key)) values.set(key, computeValue(key))
    return values.get(key)!
  }
}

/** Wraps `buildIndex` so that it runs once for each catalogue, on first use. */
export function memoizeByCatalogue<Index>(buildIndex: (catalogue: Catalogue) => Index) {
  return memoizeByIdentity(buildIndex)
}

/** Wraps `computeValue` so that it runs once for each card, on first use. */
export function memoizeByCard<Value>(computeValue: (card: Card) => Value) {
  return memoizeByIdentity(computeValue)
}
