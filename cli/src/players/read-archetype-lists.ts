import { readResults } from '@deck/analysis/evidence'
import { findDeckProblems, suggestEnergyTypes, type DeckList } from '@deck/domain/decks'
import { bundledCatalogue } from '@deck/server/bundled/catalogue'
import { groupBy } from 'es-toolkit'

/** Returns the legal lists in a format's `directory` by archetype, the archetype with the most lists first. */
export async function readArchetypeLists(directory: string): Promise<DeckList[][]> {
  const { lists } = await readResults(directory)
  const decks = lists
    .map((list) => ({ ...list, energyTypes: list.energyTypes ?? suggestEnergyTypes(list.cards, bundledCatalogue) }))
    .filter((deck) => findDeckProblems(deck, bundledCatalogue).length === 0)
  if (decks.length === 0) throw new Error(`${directory} has no legal list`)
  return Object.values(groupBy(decks, (deck) => deck.archetype)).sort((left, right) => right.length - left.length)
}
