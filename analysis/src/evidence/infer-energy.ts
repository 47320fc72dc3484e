import type { Catalogue, EnergyType } from '@deck/domain/cards'
import {
  findCardProblems,
  findDeckProblems,
  normalizeEntries,
  suggestEnergyTypes,
  type DeckEntry,
  type DeckList,
  type DeckProblem,
} from '@deck/domain/decks'
import { groupBy, maxBy, uniq } from 'es-toolkit'
import type { Evidence, EvidenceList } from './evidence.ts'
import { tallyListRecords } from './list-records.ts'

export type PartialDeck = Pick<EvidenceList, 'cards' | 'energyTypes'>

/** Like `findDeckProblems`, except that undeclared energy types are no problem. */
export function findListProblems({ cards, energyTypes }: PartialDeck, catalogue: Catalogue): DeckProblem[] {
  return energyTypes ? findDeckProblems({ cards, energyTypes }, catalogue) : findCardProblems(cards, catalogue)
}

/**
 * Returns a function that normalizes a list and fills in missing energy types: those that most played lists with the
 * same Pokémon declared, or else those that its attacks suggest.
 */
export function createDeckCompleter(
  { current, earlier }: Evidence,
  catalogue: Catalogue,
): (list: PartialDeck) => DeckList {
  const sortTypes = (types: EnergyType[]) => uniq(types).sort()
  const getPokemonKey = (cards: DeckEntry[]) =>
    normalizeEntries(cards, catalogue)
      .flatMap(({ cardId }) => (catalogue.findCard(cardId)?.type === 'pokemon' ? cardId : []))
      .join()
  const declarations = [current, ...earlier]
    .flatMap(tallyListRecords)
    .flatMap(({ cards, energyTypes }) =>
      energyTypes ? { key: getPokemonKey(cards), types: sortTypes(energyTypes) } : [],
    )
  const declarationsByKey = groupBy(declarations, ({ key }) => key)

  function inferEnergyTypes(cards: DeckEntry[]): EnergyType[] {
    const votes = Object.values(groupBy(declarationsByKey[getPokemonKey(cards)] ?? [], ({ types }) => types.join()))
    return maxBy(votes, ({ length }) => length)?.[0]?.types ?? suggestEnergyTypes(cards, catalogue)
  }

  return (list) => {
    const cards = normalizeEntries(list.cards, catalogue).filter(({ count }) => count > 0)
    return { cards, energyTypes: sortTypes(list.energyTypes ?? inferEnergyTypes(cards)) }
  }
}
