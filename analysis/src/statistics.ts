import type { Interval } from '@deck/domain/analyses'
import { clamp, round, sumBy } from 'es-toolkit'

/** The half-width of an 80% interval, in standard deviations. */
export const Z_80 = 1.2816

export function toLogit(probability: number): number {
  return Math.log(probability / (1 - probability))
}

export function toProbability(logit: number): number {
  return 1 / (1 + Math.exp(-logit))
}

/** Converts a fraction to a rounded percentage. */
export function toPercentage(fraction: number, decimalCount = 0): number {
  // Adding 0 turns -0 into 0, which survives a round trip through JSON.
  return round(100 * fraction, decimalCount) + 0
}

/** Rounds to a whole percentage from 1 to 99, because no result is certain. */
export function toWinPercentage(probability: number): number {
  return clamp(toPercentage(probability), 1, 99)
}

export function toPercentageRange([low, high]: Interval): Interval {
  return [toPercentage(low, 1), toPercentage(high, 1)]
}

/** Returns 0 when `denominator` is 0. */
export function getRatio(numerator: number, denominator: number): number {
  return denominator === 0 ? 0 : numerator / denominator
}

export function getFraction<Item>(items: readonly Item[], predicate: (item: Item) => boolean): number {
  return getRatio(items.filter(predicate).length, items.length)
}

export function getWeightedMean<Item extends { weight: number }>(
  items: readonly Item[],
  getValue: (item: Item) => number,
): number {
  return getRatio(
    sumBy(items, (item) => item.weight * getValue(item)),
    sumBy(items, (item) => item.weight),
  )
}

/** Returns a copy of `items` sorted by `getValue`, highest first. Equal items keep their order. */
export function sortDescending<Item>(items: readonly Item[], getValue: (item: Item) => number): Item[] {
  return items
    .map((item) => ({ item, value: getValue(item) }))
    .sort((left, right) => right.value - left.value)
    .map(({ item }) => item)
}

export function listPairs<Item>(items: readonly Item[]): [Item, Item][] {
  return items.flatMap((first, index) => items.slice(index + 1).map((second): [Item, Item] => [first, second]))
}
