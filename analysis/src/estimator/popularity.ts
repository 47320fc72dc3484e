import type { Card } from '@deck/domain/cards'
import { sumBy } from 'es-toolkit'
import { createKernel, sumBySimilarity, type ListIndex, type ListLocation } from './list-index.ts'

export const ARCHETYPE_KERNEL = createKernel((distance) => Math.exp(-((distance / 3.5) ** 2)))
const VARIANT_KERNEL = createKernel((distance) => Math.exp(-distance / 1.3))
const TWIN_KERNEL = createKernel((distance) => Math.exp(-distance / 0.45))

/** About one entry in a week. Keeps the logarithm of a share finite. */
const MIN_LIST_SHARE = 0.0003
const MIN_CARD_SHARE = 0.002
/** The weight of overall card usage in the usage of similar lists, as a share of entries. */
const USAGE_PRIOR_SHARE = 0.0006
/** A card counts as rare below about these shares of similar lists and of all lists. */
const RARE_SHARES = { similar: 0.02, overall: 0.05 }
const NEGLIGIBLE_SIMILARITY = 0.01
/** Only a card that nearly all similar lists play counts as a staple. */
const STAPLE_EXPONENT = 8
const MIN_STAPLE_USAGE = 0.5

export type Popularity = ReturnType<ReturnType<typeof createPopularityMeter>>

/**
 * Returns a function that measures how conventional a list is. Players copy what wins, so this reflects more testing
 * than the recorded matches do.
 */
export function createPopularityMeter({ lists, locations, copies: playedCopies }: ListIndex) {
  const totalWeight = sumBy(lists, ({ weight }) => weight)
  const shares = Float64Array.from(lists, ({ weight }) => weight / totalWeight)

  function sumByCopy(getValue: (listIndex: number) => number): Float64Array {
    const sums = new Float64Array(playedCopies.length)
    for (let listIndex = 0; listIndex < lists.length; listIndex++) {
      const value = getValue(listIndex)
      if (value !== 0) for (const copyIndex of locations[listIndex]!.copyIndices) sums[copyIndex]! += value
    }
    return sums
  }
  const overallUsage = sumByCopy((listIndex) => shares[listIndex]!)

  return (copies: readonly Card[], location: ListLocation) => {
    const archetypeShare = sumBySimilarity(ARCHETYPE_KERNEL, location, shares)
    const similarUsage = sumByCopy((listIndex) => {
      const similarity = ARCHETYPE_KERNEL[location.distances[listIndex]!]!
      return similarity < NEGLIGIBLE_SIMILARITY ? 0 : similarity * shares[listIndex]!
    }).map(
      (share, copyIndex) =>
        (share + USAGE_PRIOR_SHARE * overallUsage[copyIndex]!) / (archetypeShare + USAGE_PRIOR_SHARE),
    )

    const usages = location.copyIndices.map((copyIndex, slot) => {
      const [overall, similar] = [overallUsage[copyIndex] ?? 0, similarUsage[copyIndex] ?? 0]
      const rarity = Math.exp(-similar / RARE_SHARES.similar - overall / RARE_SHARES.overall)
      return { type: copies[slot]!.type, overall, similar, rarity }
    })
    const pokemon = usages.filter(({ type }) => type === 'pokemon')
    const trainers = usages.filter(({ type }) => type === 'trainer')
    const missingStaples = similarUsage.filter(
      (usage, copyIndex) =>
        usage > MIN_STAPLE_USAGE &&
        playedCopies[copyIndex]!.type === 'trainer' &&
        !location.copyIndices.includes(copyIndex),
    )
    return {
      archetypeShare: Math.log(MIN_LIST_SHARE + archetypeShare),
      variantShare: Math.log(MIN_LIST_SHARE + sumBySimilarity(VARIANT_KERNEL, location, shares)),
      twinShare: Math.log(MIN_LIST_SHARE + sumBySimilarity(TWIN_KERNEL, location, shares)),
      pokemonUsage: sumBy(pokemon, ({ overall }) => Math.log(MIN_CARD_SHARE + overall)),
      trainerUsage: sumBy(trainers, ({ overall }) => Math.log(MIN_CARD_SHARE + overall)),
      unusualTrainers: sumBy(trainers, ({ similar }) => 1 - similar),
      rarePokemon: sumBy(pokemon, ({ rarity }) => rarity),
      rareTrainers: sumBy(trainers, ({ rarity }) => rarity),
      missingStaples: sumBy([...missingStaples], (usage) => usage ** STAPLE_EXPONENT),
    }
  }
}
