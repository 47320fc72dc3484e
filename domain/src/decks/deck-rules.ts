import { getSetCode, isBasicPokemon, type Catalogue } from '../cards/index.ts'
import { countCards, type DeckEntry, type DeckList } from './deck-list.ts'

export const DECK_SIZE = 20
export const MAX_COPIES_PER_NAME = 2
export const MAX_ENERGY_TYPES = 3
export const MAX_DECK_NAME_LENGTH = 30

export type DeckProblem =
  | { code: 'unknown_card'; cardId: string; setCode: string }
  | { code: 'wrong_card_count'; cardCount: number }
  | { code: 'too_many_copies'; name: string; copyCount: number }
  | { code: 'no_basic_pokemon' }
  | { code: 'wrong_energy_count'; energyCount: number }

/** Returns every rule that `entries` break, whatever their energy types. */
export function findCardProblems(entries: readonly DeckEntry[], catalogue: Catalogue): DeckProblem[] {
  const problems: DeckProblem[] = []
  const copiesByName = new Map<string, number>()
  let hasBasicPokemon = false

  for (const { cardId, count } of entries) {
    const card = catalogue.findCard(cardId)
    if (!card) {
      problems.push({ code: 'unknown_card', cardId, setCode: getSetCode(cardId) })
      continue
    }
    copiesByName.set(card.name, (copiesByName.get(card.name) ?? 0) + count)
    if (count > 0 && isBasicPokemon(card)) hasBasicPokemon = true
  }

  const cardCount = countCards(entries)
  if (cardCount !== DECK_SIZE) problems.push({ code: 'wrong_card_count', cardCount })
  for (const [name, copyCount] of copiesByName) {
    if (copyCount > MAX_COPIES_PER_NAME) problems.push({ code: 'too_many_copies', name, copyCount })
  }
  if (!hasBasicPokemon) problems.push({ code: 'no_basic_pokemon' })
  return problems
}

/** Returns every rule that `deck` breaks. A legal deck yields an empty array. */
export function findDeckProblems(deck: DeckList, catalogue: Catalogue): DeckProblem[] {
  const problems = findCardProblems(deck.cards, catalogue)
  const energyCount = new Set(deck.energyTypes).size
  if (energyCount < 1 || energyCount > MAX_ENERGY_TYPES) problems.push({ code: 'wrong_energy_count', energyCount })
  return problems
}

/** English text for the API and the command line. The app translates the code instead. */
export function describeDeckProblem(problem: DeckProblem): string {
  switch (problem.code) {
    case 'unknown_card':
      return `Unknown card ${problem.cardId}: update expansion ${problem.setCode}`
    case 'wrong_card_count':
      return `${DECK_SIZE} cards required, found ${problem.cardCount}`
    case 'too_many_copies':
      return `At most ${MAX_COPIES_PER_NAME} copies of ${problem.name}, found ${problem.copyCount}`
    case 'no_basic_pokemon':
      return 'At least one Basic Pokémon required'
    case 'wrong_energy_count':
      return `1 to ${MAX_ENERGY_TYPES} energy types required, found ${problem.energyCount}`
  }
}
