import type { Card } from '@deck/domain/cards'
import { DECK_SIZE } from '@deck/domain/decks'
import { sumBy } from 'es-toolkit'
import type { Vector } from './linear-algebra.ts'
import type { PlayedList } from './observations.ts'

/** Pokémon define a deck, whereas most decks share their Trainers. */
const UNITS_BY_CARD_TYPE = { pokemon: 3, trainer: 1 }
const UNITS_PER_SWAP = 2 * UNITS_BY_CARD_TYPE.pokemon

/** A list's position among the played lists. */
export interface ListLocation {
  /** Parallel to the list's copies: an index into `ListIndex.copies`, or -1 if no played list has the copy. */
  copyIndices: number[]
  /** The distance to each played list, as an index into a kernel. */
  distances: Uint8Array
}

export interface ListIndex<List = PlayedList> {
  lists: readonly List[]
  /** The card of each distinct copy that is played. The first and second copy of a card are distinct. */
  copies: readonly Card[]
  /** Parallel to `lists`. */
  locations: readonly ListLocation[]
  locateList(copies: readonly Card[]): ListLocation
}

/** Tabulates `getSimilarity` of a distance, where replacing a Pokémon counts as 1 and a Trainer as 1/3. */
export function createKernel(getSimilarity: (distance: number) => number): Float64Array {
  return Float64Array.from({ length: DECK_SIZE * UNITS_PER_SWAP + 1 }, (_, units) =>
    getSimilarity(units / UNITS_PER_SWAP),
  )
}

/** Returns the sum of `values`, which are parallel to the played lists, weighted by their similarity to a list. */
export function sumBySimilarity(kernel: Float64Array, { distances }: ListLocation, values: Vector): number {
  let sum = 0
  for (let index = 0; index < distances.length; index++) sum += kernel[distances[index]!]! * values[index]!
  return sum
}

function listCopyKeys(copies: readonly Card[]): string[] {
  return copies.map((card, slot) => `${card.id}/${copies.indexOf(card) === slot ? 1 : 2}`)
}

function countUnits(copies: readonly Card[]): number {
  return sumBy(copies, ({ type }) => UNITS_BY_CARD_TYPE[type])
}

export function createListIndex<List extends { copies: Card[] }>(lists: readonly List[]): ListIndex<List> {
  const postingsByKey = new Map<string, { copyIndex: number; card: Card; listIndices: number[] }>()
  for (const [listIndex, { copies }] of lists.entries()) {
    for (const [slot, key] of listCopyKeys(copies).entries()) {
      const postings = postingsByKey.get(key) ?? { copyIndex: postingsByKey.size, card: copies[slot]!, listIndices: [] }
      postings.listIndices.push(listIndex)
      postingsByKey.set(key, postings)
    }
  }
  const unitCounts = Uint8Array.from(lists, ({ copies }) => countUnits(copies))

  function locateList(copies: readonly Card[]): ListLocation {
    const unitCount = countUnits(copies)
    const distances = unitCounts.map((otherCount) => unitCount + otherCount)
    const copyIndices = listCopyKeys(copies).map((key) => {
      const postings = postingsByKey.get(key)
      if (!postings) return -1
      const sharedUnitCount = 2 * UNITS_BY_CARD_TYPE[postings.card.type]
      for (const listIndex of postings.listIndices) distances[listIndex]! -= sharedUnitCount
      return postings.copyIndex
    })
    return { copyIndices, distances }
  }

  return {
    lists,
    copies: [...postingsByKey.values()].map(({ card }) => card),
    locations: lists.map(({ copies }) => locateList(copies)),
    locateList,
  }
}
