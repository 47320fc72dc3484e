import catalogueData from '@deck/data/catalogue.json' with { type: 'json' }
import metaData from '@deck/data/meta.json' with { type: 'json' }
import { createCatalogue } from '@deck/domain/cards'
import { getArchetypeDeck } from '@deck/domain/meta'
import { BENCHMARK_PAIRS } from '../../bench/benchmark-decks.ts'

export const catalogue = createCatalogue(catalogueData)

export const tournamentLists = [...metaData.archetypes.map(getArchetypeDeck), ...BENCHMARK_PAIRS.flat()]

/** `reference` is a name and an id, such as `Snorlax A1-211`, or a name that only one card has. */
export function findCard(reference) {
  const matches = catalogue.cards
    .filter(({ name }) => reference.startsWith(name))
    .filter(({ name, id }) => reference === name || reference === `${name} ${id}`)
  if (matches.length !== 1) throw new Error(`reference "${reference}" matches ${matches.length} cards`)
  return matches[0]
}
