import { getSetCode, type Catalogue } from '../cards/index.ts'
import type { DeckEntry } from '../decks/index.ts'
import type { DeckReading } from './deck-reading.ts'

/**
 * Returns a function that selects the likeliest of several cards with one name. In order of precedence: the card of
 * the reference list that shares most Pokémon with `reading`, a card that can attack with the stated energy, a card
 * from the expansion of the other Pokémon, and the newest.
 */
export function createCandidateSelector(
  reading: DeckReading,
  referenceLists: readonly DeckEntry[][],
  catalogue: Catalogue,
): (candidates: string[]) => string {
  const listPokemonIds = (entries: DeckEntry[]) =>
    entries.flatMap(({ cardId }) => {
      const card = catalogue.findCard(cardId)
      return card?.type === 'pokemon' ? card.id : []
    })
  const knownIds = listPokemonIds(reading.cards)
  const possibleIds = new Set([...knownIds, ...reading.ambiguous.flatMap(({ candidates }) => candidates)])
  const sharedIdLists = referenceLists.map((entries) => listPokemonIds(entries).filter((id) => possibleIds.has(id)))

  function countSharedPokemon(cardId: string): number {
    return Math.max(0, ...sharedIdLists.filter((ids) => ids.includes(cardId)).map((ids) => ids.length))
  }

  function canAttack(cardId: string): boolean {
    const attacks = catalogue.findCard(cardId)?.attacks ?? []
    return attacks.some(({ cost }) =>
      cost.every((type) => type === 'colorless' || (reading.energyTypes?.includes(type) ?? true)),
    )
  }

  function countSameExpansion(cardId: string): number {
    return knownIds.filter((id) => getSetCode(id) === getSetCode(cardId)).length
  }

  function compareLikelihood(left: string, right: string): number {
    return (
      countSharedPokemon(left) - countSharedPokemon(right) ||
      Number(canAttack(left)) - Number(canAttack(right)) ||
      countSameExpansion(left) - countSameExpansion(right)
    )
  }

  return (candidates) => candidates.reduce((best, newer) => (compareLikelihood(newer, best) >= 0 ? newer : best))
}
