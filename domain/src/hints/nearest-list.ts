import type { Card, Catalogue } from '../cards/index.ts'
import type { DeckList } from '../decks/index.ts'
import { getArchetypeDeck, type Archetype } from '../meta/index.ts'
import { listCopies, subtractCopies } from './deck-copies.ts'

/** Unrelated decks share their Trainers, so a list counts as near only if the deck has this share of its Pokémon. */
const MIN_SHARED_POKEMON_FRACTION = 0.5

export interface ListDifference {
  archetype: Archetype
  sharedCardCount: number
  /** The copies that only the tier list has. */
  missingCopies: Card[]
  /** The copies that only the deck has. */
  extraCopies: Card[]
}

function countPokemon(copies: readonly Card[]): number {
  return copies.filter((card) => card.type === 'pokemon').length
}

/** Returns the related tier list that shares the most cards with `deck`. Ties go to the earlier of `archetypes`. */
export function findNearestList(
  deck: DeckList,
  archetypes: readonly Archetype[],
  catalogue: Catalogue,
): ListDifference | undefined {
  const copies = listCopies(deck, catalogue)
  let nearest: ListDifference | undefined
  for (const archetype of archetypes) {
    const tierCopies = listCopies(getArchetypeDeck(archetype), catalogue)
    const missingCopies = subtractCopies(tierCopies, copies)
    const sharedCardCount = tierCopies.length - missingCopies.length
    const isRelated = countPokemon(missingCopies) <= (1 - MIN_SHARED_POKEMON_FRACTION) * countPokemon(tierCopies)
    if (isRelated && sharedCardCount > (nearest?.sharedCardCount ?? 0)) {
      nearest = { archetype, sharedCardCount, missingCopies, extraCopies: subtractCopies(copies, tierCopies) }
    }
  }
  return nearest
}
