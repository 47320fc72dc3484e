import { readResults } from '@deck/analysis/evidence'
import { findDeckProblems, suggestEnergyTypes, type DeckList } from '@deck/domain/decks'
import { bundledCatalogue } from '@deck/server/bundled/catalogue'
import { groupBy } from 'es-toolkit'

/**
 * Returns the legal lists in a format's `directory` by archetype, the archetype with the most lists first. Each keeps
 * its first lists, as many as the square root of its count, so that rare archetypes keep a share of the games.
 */
export async function readArchetypeLists(directory: string): Promise<DeckList[][]> {
  const { lists } = await readResults(directory)
  const archetypes = Object.values(groupBy(lists, (list) => list.archetype))
    .sort((left, right) => right.length - left.length)
    .map((group) =>
      group
        .slice(0, Math.floor(Math.sqrt(group.length)))
        .map(({ cards, energyTypes }) => ({
          cards,
          energyTypes: energyTypes ?? suggestEnergyTypes(cards, bundledCatalogue),
        }))
        .filter((deck) => findDeckProblems(deck, bundledCatalogue).length === 0),
    )
    .filter((decks) => decks.length > 0)
  if (archetypes.length === 0) throw new Error(`${directory} has no legal list`)
  return archetypes
}
